package rulebased

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/rivo/uniseg"

	"dunlin/server/internal/ai"
)

const (
	maxSalutationWordCount = 6
	// minWrappedLineLength is the length from which a line is taken to be wrapped by a mail client.
	minWrappedLineLength = 55
)

var (
	urlPattern          = regexp.MustCompile(`[<(]?https?://\S+`)
	questionMarkPattern = regexp.MustCompile(`[?？؟]["”»)!]*$`)
	sentenceEndPattern  = regexp.MustCompile(`[.!?…。！？؟।]["”»)]*$`)
)

// listSentences returns the sentences between an email's greeting and its sign-off, without courtesies.
func (words lexicon) listSentences(text string) []string {
	var sentences []string
	for line := range strings.Lines(unwrapLines(urlPattern.ReplaceAllString(text, ""))) {
		if len(sentences) > 0 && (strings.TrimSpace(line) == "--" || words.isClosing(line)) {
			break
		}
		for state := -1; line != ""; {
			var sentence string
			sentence, line, state = uniseg.FirstSentenceInString(line, state)
			if len(sentences) == 0 {
				sentence = words.removeGreeting(sentence)
			}
			if ai.CountWords(sentence) > 1 && !words.hasKeyword(sentence, words.Keywords.Courtesy) {
				sentences = append(sentences, capitalizeSentence(strings.Trim(sentence, "-*• \n")))
			}
		}
	}
	return sentences
}

// listQuestions returns the sentences that end in a question mark or contain a request phrase.
func (words lexicon) listQuestions(text string) []string {
	var questions []string
	for _, sentence := range words.listSentences(text) {
		if words.isQuestion(sentence) {
			questions = append(questions, sentence)
		}
	}
	return questions
}

func (words lexicon) isQuestion(sentence string) bool {
	return questionMarkPattern.MatchString(sentence) || words.hasKeyword(sentence, words.Keywords.Request)
}

func (words lexicon) isClosing(line string) bool {
	return ai.CountWords(line) <= maxSalutationWordCount && words.startsWithKeyword(line, words.Keywords.Closing)
}

// removeGreeting keeps the rest of a sentence such as "Hi Sam, the keys are here."
func (words lexicon) removeGreeting(sentence string) string {
	greeting, rest, _ := strings.Cut(sentence, ",")
	if ai.CountWords(greeting) <= maxSalutationWordCount && words.startsWithKeyword(greeting, words.Keywords.Greeting) {
		return rest
	}
	return sentence
}

func unwrapLines(text string) string {
	var unwrapped strings.Builder
	for line := range strings.Lines(text) {
		line = strings.TrimSpace(line)
		if utf8.RuneCountInString(line) >= minWrappedLineLength && !sentenceEndPattern.MatchString(line) {
			unwrapped.WriteString(line + " ")
		} else {
			unwrapped.WriteString(line + "\n")
		}
	}
	return unwrapped.String()
}

func capitalizeSentence(sentence string) string {
	_, size := utf8.DecodeRuneInString(sentence)
	return strings.ToTitle(sentence[:size]) + sentence[size:]
}
