package rulebased

import (
	"cmp"
	"context"
	"regexp"
	"strings"

	"dunlin/server/internal/ai"
)

var wordPattern = regexp.MustCompile(`[\p{L}’']+`)

// SuggestReplies implements ai.Provider.
func (provider *Provider) SuggestReplies(_ context.Context, request ai.SuggestionRequest) ([]ai.Suggestion, error) {
	sourceText := cmp.Or(findMainMessage(request.Thread).Text, request.Instruction)
	words := provider.getLexicon(provider.detectLanguage(request.Thread.Subject + "\n" + sourceText))
	greeting, closing := provider.buildSalutations(words, request)
	answers, isQuestionAnswered := words.answerQuestions(request.OpenQuestions)
	placeholders := strings.NewReplacer(
		"[answers]", answers,
		"[question]", strings.Join(request.OpenQuestions, " "),
		"[instruction]", words.rewriteInstruction(request.Instruction),
	)

	var suggestions []ai.Suggestion
	for _, selected := range words.selectTemplates(request) {
		text := strings.Join(strings.Fields(placeholders.Replace(selected.Text)), " ")
		suggestion := ai.Suggestion{Label: selected.Label, Body: greeting + "\n\n" + text + "\n\n" + closing}
		if strings.Contains(selected.Text, "[answers]") {
			suggestion.IsQuestionAnswered = isQuestionAnswered
		}
		suggestions = append(suggestions, suggestion)
	}
	return suggestions, nil
}

func (words lexicon) selectTemplates(request ai.SuggestionRequest) []template {
	switch {
	case request.Instruction != "":
		return words.Drafts
	case request.Kind == ai.SuggestionKindNudge:
		return words.Nudges
	case len(request.OpenQuestions) == 0:
		return words.Acknowledgements
	default:
		return words.Replies
	}
}

// answerQuestions agrees to each question that a rule can turn into a statement, or else to the first.
func (words lexicon) answerQuestions(questions []string) (text string, isQuestionAnswered []bool) {
	var answers []string
	for _, question := range questions {
		answer, isMatched := rewriteSentence(question, words.AnswerRules)
		if isMatched {
			answer = wordPattern.ReplaceAllStringFunc(answer, func(word string) string { return cmp.Or(words.Pronouns[word], word) })
			answers = append(answers, capitalizeSentence(answer))
		}
		isQuestionAnswered = append(isQuestionAnswered, isMatched)
	}
	if len(answers) == 0 {
		return words.Confirmation, []bool{true}
	}
	return strings.Join(answers, " "), isQuestionAnswered
}

// rewriteInstruction turns "tell her that I am late" into "I am late."
func (words lexicon) rewriteInstruction(instruction string) string {
	sentence, _ := rewriteSentence(strings.TrimRight(instruction, ". "), words.InstructionRules)
	if !sentenceEndPattern.MatchString(sentence) {
		sentence += sentenceEndPattern.FindString(words.Confirmation)
	}
	return capitalizeSentence(sentence)
}
