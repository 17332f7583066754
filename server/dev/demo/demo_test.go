package demo_test

import (
	"maps"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/demo"
	"dunlin/server/dev/rulebased"
	"dunlin/server/internal/ai"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/model"
)

func loadMessages(t *testing.T, now time.Time) []demo.Message {
	t.Helper()
	messages, err := demo.LoadMessages(now)
	require.NoError(t, err)
	require.NotEmpty(t, messages)
	return messages
}

// triageInbox returns the rule-based result for the newest inbox message with each subject.
func triageInbox(t *testing.T) map[string]ai.TriageResult {
	t.Helper()
	provider, err := rulebased.NewProvider()
	require.NoError(t, err)
	results := map[string]ai.TriageResult{}
	for _, message := range loadMessages(t, time.Now()) {
		if message.IMAPMailbox != "INBOX" {
			continue
		}
		parsed := mime.Parse(message.Raw)
		stored := model.Message{Sender: model.Address(parsed.From), BodyText: parsed.BodyText, BodyHTML: parsed.BodyHTML, IsAutomatic: parsed.IsAutomatic}
		results[parsed.Subject], err = provider.TriageThread(t.Context(), ai.TriageRequest{
			Signals: ai.Signals{IsMailingList: parsed.IsBulk, IsAutomatic: parsed.IsAutomatic},
			Thread:  ai.BuildThread(parsed.Subject, []model.Message{stored}),
		})
		require.NoError(t, err)
	}
	return results
}

func TestMessagesParseCompletely(t *testing.T) {
	for _, message := range loadMessages(t, time.Now()) {
		parsed := mime.Parse(message.Raw)

		assert.Empty(t, parsed.Notice, parsed.Subject)
		assert.NotEmpty(t, parsed.Snippet, parsed.Subject)
	}
}

func TestMessagesAreDatedWithinTheLastMonth(t *testing.T) {
	now := time.Date(2031, time.March, 5, 9, 41, 0, 0, time.UTC)

	for _, message := range loadMessages(t, now) {
		assert.WithinRange(t, mime.Parse(message.Raw).Date, now.AddDate(0, -1, 0), now)
	}
}

func TestMessagesNameOnlyExampleDomains(t *testing.T) {
	hostPattern := regexp.MustCompile(`(?:@|://)[\w.-]*\w`)

	for _, message := range loadMessages(t, time.Now()) {
		parsed := mime.Parse(message.Raw)
		for _, text := range []string{parsed.From.Address, parsed.To[0].Address, parsed.UnsubscribeURL, parsed.BodyText, parsed.BodyHTML} {
			for _, host := range hostPattern.FindAllString(text, -1) {
				assert.Regexp(t, `\.example$`, host)
			}
		}
	}
}

func TestInboxCoversEveryCategory(t *testing.T) {
	categories := map[model.Category]bool{}
	for _, result := range triageInbox(t) {
		categories[result.Category] = true
	}

	expected := []model.Category{"personal", "work", "newsletter", "notification", "finance", "other"}
	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(categories)))
}

func TestInboxCoversNineLanguages(t *testing.T) {
	languages := map[string]bool{}
	for _, result := range triageInbox(t) {
		languages[result.Language] = true
	}

	expected := []string{"en", "de", "fr", "es", "it", "pt", "nl", "ja", "ar"}
	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(languages)))
}
