package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/ai"
	"dunlin/server/test/fakeai"
)

const (
	requestLine   = `{"text": "Can you call me?", "containsRequest": true, "category": "work"}` + "\n"
	statementLine = `{"text": "All done.", "containsRequest": false, "category": "personal"}` + "\n"
)

func mustParseExamples(t *testing.T, content string) []example {
	t.Helper()
	examples, err := parseExamples([]byte(content))
	require.NoError(t, err)
	return examples
}

func TestParseExamplesReadsFileSavedOnWindows(t *testing.T) {
	content := "\ufeff" + strings.ReplaceAll(requestLine+"\n"+statementLine, "\n", "\r\n")

	assert.Equal(t, mustParseExamples(t, requestLine+statementLine), mustParseExamples(t, content))
}

func TestParseExamplesNamesTheInvalidLine(t *testing.T) {
	for line, expected := range map[string]string{
		`{"text": "Hi"}`:            `line 2: "containsRequest" is missing`,
		`{"containsRequest": true}`: `line 2: "text" is missing`,
		`{"text": `:                 "line 2: expected one JSON object per line",
		"{\"text\": \"caf\xe9\"}":   "line 2: text is not valid UTF-8",
		`{"text": "Hi", "containsRequest": true, "priority": "top"}`: `line 2: unknown priority "top"`,
	} {
		_, err := parseExamples([]byte(requestLine + line))

		assert.ErrorContains(t, err, expected)
	}
}

func TestSampleExamplesCoversFileSortedByLabel(t *testing.T) {
	examples := mustParseExamples(t, strings.Repeat(requestLine, 5)+strings.Repeat(statementLine, 5))

	assert.Equal(t, mustParseExamples(t, requestLine+statementLine), sampleExamples(examples, 2))
}

func TestReportScoresEachLabel(t *testing.T) {
	provider := fakeai.NewProvider()
	provider.SetTriageResult(ai.TriageResult{Category: "work", Questions: []string{"Can you call me?"}})
	examples := mustParseExamples(t, requestLine+strings.Repeat(statementLine, 3))

	scores, err := evaluator{provider: provider, concurrency: 2}.scoreExamples(t.Context(), examples)

	require.NoError(t, err)
	assert.Equal(t, `Request accuracy    25.0%  (1 of 4)
Request precision   25.0%  (1 of 4)
Request recall     100.0%  (1 of 1)
Category accuracy   25.0%  (1 of 4)
`, scores.formatTable())
}

func TestOutgoingOptionScoresQuestionDetection(t *testing.T) {
	provider := fakeai.NewProvider()
	provider.SetQuestions("Can you call me?")

	scores, err := evaluator{provider: provider, concurrency: 1, isOutgoing: true}.scoreExamples(t.Context(), mustParseExamples(t, requestLine))

	require.NoError(t, err)
	assert.Equal(t, ratio{correctCount: 1, totalCount: 1}, scores.requestRecall)
}

func TestEvaluationFailsWhenNoCallSucceeds(t *testing.T) {
	provider := fakeai.NewProvider()
	provider.SetError(&ai.StatusError{StatusCode: 401})

	_, err := evaluator{provider: provider, concurrency: 1}.scoreExamples(t.Context(), mustParseExamples(t, requestLine+statementLine))

	assert.EqualError(t, err, "the first 2 model calls failed: model endpoint returned status 401")
}
