package ai_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/ai"
	"dunlin/server/test/fakeai"
)

func validateTriageResult(t *testing.T, output ai.TriageResult) (ai.TriageResult, error) {
	provider := fakeai.NewProvider()
	provider.SetTriageResult(output)
	return ai.WithValidation(provider).TriageThread(t.Context(), ai.TriageRequest{})
}

func validateSuggestions(t *testing.T, bodies ...string) ([]ai.Suggestion, error) {
	var outputs []ai.Suggestion
	for _, body := range bodies {
		outputs = append(outputs, ai.Suggestion{Body: body})
	}
	provider := fakeai.NewProvider()
	provider.SetSuggestions(outputs...)
	return ai.WithValidation(provider).SuggestReplies(t.Context(), ai.SuggestionRequest{})
}

func TestHarmlessDeviationsAreRepaired(t *testing.T) {
	actual, err := validateTriageResult(t, ai.TriageResult{
		Category: "Work ", Priority: "HIGH", Language: "pt_br", Summary: "Two\nlines\x00", Questions: []string{"When?", " ", "When?"},
	})

	require.NoError(t, err)
	assert.Equal(t, ai.TriageResult{Category: "work", Priority: "high", Language: "pt-BR", Summary: "Two lines", Questions: []string{"When?"}}, actual)
}

func TestLongSummaryIsShortened(t *testing.T) {
	for summary, expected := range map[string]string{
		strings.Repeat("語", 140):     strings.Repeat("語", 140),
		strings.Repeat("語", 141):     strings.Repeat("語", 139) + "…",
		strings.Repeat("words ", 40): strings.Repeat("words ", 22) + "words…",
		strings.Repeat("👍🏽", 80):     strings.Repeat("👍🏽", 69) + "…",
	} {
		actual, err := validateTriageResult(t, ai.TriageResult{Category: "work", Priority: "low", Summary: summary})

		require.NoError(t, err)
		assert.Equal(t, expected, actual.Summary)
	}
}

func TestInvalidTriageResultIsRejected(t *testing.T) {
	for _, output := range []ai.TriageResult{
		{Category: "spam", Priority: "low", Summary: "Text"},
		{Category: "work", Priority: "urgent", Summary: "Text"},
		{Category: "work", Priority: "low", Summary: " "},
	} {
		_, err := validateTriageResult(t, output)

		assert.ErrorIs(t, err, ai.ErrInvalidOutput)
	}
}

func TestTooFewSuggestionsAreRejected(t *testing.T) {
	_, err := validateSuggestions(t, "Yes.", "No.", " ")

	assert.ErrorIs(t, err, ai.ErrInvalidOutput)
}

func TestExtraSuggestionsAreDropped(t *testing.T) {
	actual, err := validateSuggestions(t, "Yes.", "No.", "Maybe.", "Later.")

	require.NoError(t, err)
	assert.Len(t, actual, ai.SuggestionCount)
}

func TestSuggestionIsLimitedTo120Words(t *testing.T) {
	const sevenWords, fiveJapaneseWords = "This sentence has exactly seven short words. ", "明日の会議に参加する。"
	for body, expected := range map[string]string{
		strings.Repeat(sevenWords, 20):         strings.TrimSpace(strings.Repeat(sevenWords, 17)),
		strings.Repeat(fiveJapaneseWords, 30):  strings.Repeat(fiveJapaneseWords, 24),
		"Hi,\n" + strings.Repeat("word ", 200): "Hi,\n" + strings.Repeat("word ", 118) + "word…",
	} {
		actual, err := validateSuggestions(t, body, "No.", "Maybe.")

		require.NoError(t, err)
		assert.Equal(t, expected, actual[0].Body)
	}
}

func TestToneProfileIsLimitedTo2000Characters(t *testing.T) {
	provider := fakeai.NewProvider()
	provider.SetToneProfile(strings.Repeat("é", 3000))

	actual, err := ai.WithValidation(provider).DescribeTone(t.Context(), ai.ToneRequest{})

	require.NoError(t, err)
	assert.Equal(t, strings.Repeat("é", 2000), actual)
}

func TestCountWords(t *testing.T) {
	for text, expected := range map[string]int{
		"":                         0,
		"It’s a well-known fact !": 4,
		"مع أطيب التحيات":          3,
		"내일 회의에 참석합니다":             3,
		"明天开会":                     2,
		"PDFを送ります":                 4,
		"ขอบคุณสำหรับอีเมลของคุณ": 5,
	} {
		assert.Equal(t, expected, ai.CountWords(text), text)
	}
}
