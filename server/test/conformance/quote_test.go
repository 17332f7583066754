//go:build conformance

package conformance

import (
	"cmp"
	"slices"
	"strings"
	"testing"

	"dunlin/server/test/harness"
)

type quoteExpectation struct {
	ID                string
	Text              string
	ExpectedReplyText string
}

func TestQuoteRemovalKeepsNewText(t *testing.T) {
	expectations := readRecords[quoteExpectation](t, "quoted-replies.jsonl")
	var rawMessages [][]byte
	for _, expected := range expectations {
		rawMessages = append(rawMessages, harness.Email{MessageID: expected.ID, Subject: "Re: Plans", Body: expected.Text}.BuildRaw())
	}

	messages := getMessagesByID(startEnvironment(t).syncInbox(rawMessages))

	kept, removed := &score{t: t, name: "replies whose new text is kept"}, &score{t: t, name: "replies whose history is removed"}
	for _, expected := range expectations {
		message := messages[expected.ID]
		actual := *cmp.Or(message.NewText, &message.BodyText)
		kept.recordCheck(isSubsequence(listUnquotedWords(expected.ExpectedReplyText), strings.Fields(actual)), "%s: new text is lost", expected.ID)
		removed.recordCheck(isSubsequence(listWordsBeforeSignature(actual), strings.Fields(expected.ExpectedReplyText)), "%s: text remains", expected.ID)
	}
	kept.assertPercentage(98)
	removed.assertPercentage(85)
}

func listUnquotedWords(text string) []string {
	var words []string
	for line := range strings.Lines(text) {
		if !strings.HasPrefix(line, ">") {
			words = append(words, strings.Fields(line)...)
		}
	}
	return words
}

func listWordsBeforeSignature(text string) []string {
	var words []string
	for line := range strings.Lines(text) {
		if strings.TrimSpace(line) == "--" {
			break
		}
		words = append(words, strings.Fields(line)...)
	}
	return words
}

func isSubsequence(words, sequence []string) bool {
	for _, word := range words {
		index := slices.Index(sequence, word)
		if index < 0 {
			return false
		}
		sequence = sequence[index+1:]
	}
	return true
}
