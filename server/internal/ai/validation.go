package ai

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/language"

	"dunlin/server/api"
	"dunlin/server/internal/model"
)

// Limits on a model's output. Lengths are in characters.
const (
	SuggestionCount  = 3
	MaxSummaryLength = 140

	maxSuggestionWordCount = 120
	maxToneProfileLength   = 2000
	maxSuggestionLength    = 2000
	maxLabelLength         = 40
	maxReasonLength        = 200
	maxQuestionLength      = 200
	maxQuestionCount       = 5
)

// ErrInvalidOutput reports model output that is truncated, refused, malformed or against the rules.
var ErrInvalidOutput = errors.New("invalid model output")

// WithValidation returns a Provider that repairs harmless deviations in provider's output, such as
// an over-long summary, and returns ErrInvalidOutput for the others.
func WithValidation(provider Provider) Provider { return validatingProvider{provider} }

type validatingProvider struct{ provider Provider }

func (validator validatingProvider) TriageThread(ctx context.Context, request TriageRequest) (TriageResult, error) {
	output, err := validator.provider.TriageThread(ctx, request)
	if err != nil {
		return TriageResult{}, err
	}
	result := TriageResult{
		Language:  normalizeLanguageTag(output.Language),
		Summary:   shortenLine(output.Summary, MaxSummaryLength),
		Questions: normalizeQuestions(output.Questions),
		Category:  normalizeEnumValue(output.Category),
		Reason:    shortenLine(output.Reason, maxReasonLength),
		Priority:  normalizeEnumValue(output.Priority),
	}
	switch {
	case !api.Category(result.Category).Valid():
		return TriageResult{}, fmt.Errorf("%w: unknown category", ErrInvalidOutput)
	case !api.Priority(result.Priority).Valid():
		return TriageResult{}, fmt.Errorf("%w: unknown priority", ErrInvalidOutput)
	case result.Summary == "":
		return TriageResult{}, fmt.Errorf("%w: summary is empty", ErrInvalidOutput)
	}
	return result, nil
}

func (validator validatingProvider) DetectQuestion(ctx context.Context, thread Thread) ([]string, error) {
	questions, err := validator.provider.DetectQuestion(ctx, thread)
	if err != nil {
		return nil, err
	}
	return normalizeQuestions(questions), nil
}

func (validator validatingProvider) SuggestReplies(ctx context.Context, request SuggestionRequest) ([]Suggestion, error) {
	outputs, err := validator.provider.SuggestReplies(ctx, request)
	if err != nil {
		return nil, err
	}
	var suggestions []Suggestion
	for _, output := range outputs {
		suggestion := Suggestion{
			Label:              shortenLine(output.Label, maxLabelLength),
			Body:               limitWords(normalizeText(output.Body, maxSuggestionLength), maxSuggestionWordCount),
			IsQuestionAnswered: make([]bool, len(request.OpenQuestions)),
		}
		copy(suggestion.IsQuestionAnswered, output.IsQuestionAnswered)
		if suggestion.Body != "" {
			suggestions = append(suggestions, suggestion)
		}
	}
	if len(suggestions) < SuggestionCount {
		return nil, fmt.Errorf("%w: %d suggestions, expected %d", ErrInvalidOutput, len(suggestions), SuggestionCount)
	}
	return suggestions[:SuggestionCount], nil
}

func (validator validatingProvider) DescribeTone(ctx context.Context, request ToneRequest) (string, error) {
	output, err := validator.provider.DescribeTone(ctx, request)
	if err != nil {
		return "", err
	}
	toneProfile := normalizeText(output, maxToneProfileLength)
	if toneProfile == "" {
		return "", fmt.Errorf("%w: tone profile is empty", ErrInvalidOutput)
	}
	return toneProfile, nil
}

func normalizeText(text string, maxLength int) string {
	return KeepPrefix(strings.TrimSpace(removeControlCharacters(text)), maxLength)
}

func normalizeEnumValue[T model.Category | model.Priority](value T) T {
	return T(strings.ToLower(strings.TrimSpace(string(value))))
}

// normalizeLanguageTag returns "" for a value that is not a BCP 47 tag.
func normalizeLanguageTag(value string) string {
	tag, err := language.Parse(strings.TrimSpace(value))
	if err != nil || tag.IsRoot() {
		return ""
	}
	return tag.String()
}

func normalizeQuestions(outputs []string) []string {
	var questions []string
	for _, output := range outputs {
		question := shortenLine(output, maxQuestionLength)
		if question != "" && len(questions) < maxQuestionCount && !slices.Contains(questions, question) {
			questions = append(questions, question)
		}
	}
	return questions
}
