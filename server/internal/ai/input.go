package ai

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"dunlin/server/internal/mail/quote"
	"dunlin/server/internal/model"
)

// MaxInputLength is the number of characters of email that one model call may carry.
const MaxInputLength = 8000

const (
	maxSubjectLength = 200
	maxSenderLength  = 120
)

var (
	// The tail of a long URL is tracking data that costs many tokens and tells a model nothing.
	longURLPattern    = regexp.MustCompile(`(https?://[!-;=?-~]{100})[!-;=?-~]+`)
	blankLinesPattern = regexp.MustCompile(`\n{3,}`)
)

// BuildThread converts messages, oldest first, to model input of at most MaxInputLength characters.
// The oldest text is dropped first.
func BuildThread(subject string, messages []model.Message) Thread {
	thread := Thread{Subject: shortenLine(subject, maxSubjectLength)}
	remainingLength := MaxInputLength - utf8.RuneCountInString(thread.Subject)
	for index, message := range slices.Backward(messages) {
		sender := formatSender(message.Sender)
		if remainingLength -= utf8.RuneCountInString(sender); remainingLength <= 0 {
			break
		}
		text := GetOwnText(message)
		if index == len(messages)-1 {
			// Within one email the new text is on top, and any older text that it carries is below.
			text = KeepPrefix(text, remainingLength)
		} else {
			text = keepSuffix(text, remainingLength)
		}
		remainingLength -= utf8.RuneCountInString(text)
		thread.Messages = append(thread.Messages, Message{
			From:        sender,
			IsFromUser:  message.Direction == model.DirectionOut,
			IsAutomatic: message.IsAutomatic,
			Text:        text,
		})
	}
	slices.Reverse(thread.Messages)
	return thread
}

// GetOwnText returns a message's visible text without its quoted history. A forward keeps the
// email that it carries, because the thread has no other copy of it.
func GetOwnText(message model.Message) string {
	text := quote.GetVisibleText(message.BodyText, message.BodyHTML)
	if !quote.IsForwardSubject(message.Subject) {
		text = quote.RemoveHistory(text)
	}
	return longURLPattern.ReplaceAllString(collapseWhitespace(removeControlCharacters(text)), "${1}"+ellipsis)
}

func collapseWhitespace(text string) string {
	var collapsed strings.Builder
	for line := range strings.Lines(text) {
		collapsed.WriteString(strings.Join(strings.Fields(line), " ") + "\n")
	}
	return strings.TrimSpace(blankLinesPattern.ReplaceAllString(collapsed.String(), "\n\n"))
}

func formatSender(sender model.Address) string {
	return model.Address{Name: shortenLine(sender.Name, maxSenderLength), Address: shortenLine(sender.Address, maxSenderLength)}.FormatText()
}
