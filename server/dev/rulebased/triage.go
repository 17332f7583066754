package rulebased

import (
	"cmp"
	"context"
	"errors"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
)

const minSummaryWordCount = 4

var noReplySenderPattern = regexp.MustCompile(`(?i)\b(no[-_.]?reply|do[-_.]?not[-_.]?reply|notifications?|alerts?|mailer-daemon)@`)

// features are the facts about a thread that the category and priority rules read.
type features struct {
	ai.Signals
	subject, text string
	hasQuestions  bool
}

// TriageThread implements ai.Provider.
func (provider *Provider) TriageThread(_ context.Context, request ai.TriageRequest) (ai.TriageResult, error) {
	thread := request.Thread
	if len(thread.Messages) == 0 {
		return ai.TriageResult{}, errors.New("thread has no messages")
	}
	newestMessage, mainMessage := thread.Messages[len(thread.Messages)-1], findMainMessage(thread)
	languageTag := provider.detectLanguage(thread.Subject + "\n" + newestMessage.Text)
	words := provider.getLexicon(languageTag)

	facts := features{Signals: request.Signals, subject: thread.Subject, text: mainMessage.Text}
	facts.IsAutomatic = mainMessage.IsAutomatic || noReplySenderPattern.MatchString(mainMessage.From)
	facts.IsMailingList = facts.IsMailingList && !mainMessage.IsFromUser
	result := ai.TriageResult{
		Language: languageTag,
		Summary:  cmp.Or(words.selectSummary(newestMessage.Text), thread.Subject, newestMessage.Text, newestMessage.From, "…"),
		Category: words.selectCategory(facts),
	}
	if !facts.IsAutomatic && !facts.IsMailingList {
		result.Questions = words.listQuestions(mainMessage.Text)
	}
	facts.hasQuestions = len(result.Questions) > 0 && !mainMessage.IsFromUser
	result.Priority, result.Reason = words.selectPriority(facts, result.Category)
	return result, nil
}

// DetectQuestion implements ai.Provider.
func (provider *Provider) DetectQuestion(_ context.Context, thread ai.Thread) ([]string, error) {
	text := findMainMessage(thread).Text
	return provider.getLexicon(provider.detectLanguage(text)).listQuestions(text), nil
}

// findMainMessage returns the last message that a person wrote, or else the newest one.
func findMainMessage(thread ai.Thread) ai.Message {
	mainMessage := ai.Message{IsAutomatic: true}
	for _, message := range thread.Messages {
		if mainMessage.IsAutomatic || !message.IsAutomatic {
			mainMessage = message
		}
	}
	return mainMessage
}

func (words lexicon) selectCategory(facts features) model.Category {
	// A keyword in the subject counts twice.
	getScore := func(keywords []string) int {
		return 2*words.countKeywords(facts.subject, keywords) + words.countKeywords(facts.text, keywords)
	}
	financeScore, workScore := getScore(words.Keywords.Finance), getScore(words.Keywords.Work)
	switch {
	case words.hasKeyword(facts.subject, words.Keywords.Finance):
		return model.CategoryFinance
	case facts.IsMailingList && !words.hasKeyword(facts.subject, words.Keywords.Notification):
		return model.CategoryNewsletter
	case financeScore >= 2 && financeScore > workScore:
		return model.CategoryFinance
	case facts.IsAutomatic || facts.IsMailingList:
		return model.CategoryNotification
	case getScore(words.Keywords.Personal) > workScore:
		return model.CategoryPersonal
	case workScore > 0:
		return model.CategoryWork
	default:
		return model.CategoryOther
	}
}

func (words lexicon) selectPriority(facts features, category model.Category) (priority model.Priority, reason string) {
	text := facts.subject + "\n" + facts.text
	switch {
	case category == model.CategoryNewsletter:
		return model.PriorityLow, words.Reasons.Bulk
	case words.hasKeyword(text, words.Keywords.Urgent):
		return model.PriorityHigh, words.Reasons.Urgent
	case category == model.CategoryNotification:
		return model.PriorityLow, words.Reasons.Automatic
	case !facts.hasQuestions:
		return model.PriorityNormal, words.Reasons.Information
	case words.hasKeyword(text, words.Keywords.Deadline):
		return model.PriorityHigh, words.Reasons.Deadline
	case facts.HasWrittenToSender:
		return model.PriorityHigh, words.Reasons.Known
	default:
		return model.PriorityNormal, words.Reasons.Question
	}
}

// selectSummary returns the first of the sentences that suit a summary best, or "" when there is none.
func (words lexicon) selectSummary(text string) string {
	sentences := words.listSentences(text)
	if len(sentences) == 0 {
		return ""
	}
	return slices.MinFunc(sentences, func(left, right string) int { return words.rankSummary(left) - words.rankSummary(right) })
}

// rankSummary is lowest for a complete statement. Questions rank after it, since they are listed anyway.
func (words lexicon) rankSummary(sentence string) int {
	switch {
	case ai.CountWords(sentence) < minSummaryWordCount:
		return 4
	case !sentenceEndPattern.MatchString(sentence):
		return 3
	case utf8.RuneCountInString(sentence) > ai.MaxSummaryLength:
		return 2
	case words.isQuestion(sentence) || strings.HasSuffix(sentence, "!"):
		return 1
	default:
		return 0
	}
}
