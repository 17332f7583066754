// Package fakeai provides canned language models for tests: Provider for the in-process server, and
// Handler for the production binary.
package fakeai

import (
	"context"
	"slices"
	"sync"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
)

// The default results.
const (
	Summary     = "Canned summary."
	ToneProfile = "Warm and brief."
)

// behavior is what a call does. A call keeps the behavior that was set when it started.
type behavior struct {
	triageResult ai.TriageResult
	questions    []string
	suggestions  []ai.Suggestion
	toneProfile  string
	err          error
	released     chan struct{}
}

// Provider is an ai.Provider that records its calls. It is safe for concurrent use.
type Provider struct {
	mutex    sync.Mutex
	behavior behavior
	inputs   []any
}

// NewProvider returns a Provider that answers with NewTriageResult, NewSuggestions and no questions.
func NewProvider() *Provider {
	return &Provider{behavior: behavior{triageResult: NewTriageResult(), suggestions: NewSuggestions(), toneProfile: ToneProfile}}
}

// NewTriageResult returns the default triage result: work, normal priority, no questions.
func NewTriageResult() ai.TriageResult {
	return ai.TriageResult{
		Language:  "en",
		Summary:   Summary,
		Questions: []string{},
		Category:  model.CategoryWork,
		Reason:    "Canned reason.",
		Priority:  model.PriorityNormal,
	}
}

// NewSuggestions returns the default suggestions.
func NewSuggestions() []ai.Suggestion {
	return []ai.Suggestion{
		{Label: "Agree", Body: "Yes, that works for me."},
		{Label: "Ask first", Body: "Could you tell me more?"},
		{Label: "Decline", Body: "Sorry, I can't this time."},
	}
}

// SetTriageResult sets the result of later TriageThread calls.
func (provider *Provider) SetTriageResult(result ai.TriageResult) {
	provider.updateBehavior(func(next *behavior) { next.triageResult = result })
}

// SetQuestions sets the result of later DetectQuestion calls.
func (provider *Provider) SetQuestions(questions ...string) {
	provider.updateBehavior(func(next *behavior) { next.questions = questions })
}

// SetSuggestions sets the result of later SuggestReplies calls.
func (provider *Provider) SetSuggestions(suggestions ...ai.Suggestion) {
	provider.updateBehavior(func(next *behavior) { next.suggestions = suggestions })
}

// SetToneProfile sets the result of later DescribeTone calls.
func (provider *Provider) SetToneProfile(toneProfile string) {
	provider.updateBehavior(func(next *behavior) { next.toneProfile = toneProfile })
}

// SetError makes later calls fail with err, or succeed again when err is nil.
func (provider *Provider) SetError(err error) {
	provider.updateBehavior(func(next *behavior) { next.err = err })
}

// BlockCalls makes later calls wait until release is called or their context ends.
func (provider *Provider) BlockCalls() (release func()) {
	released := make(chan struct{})
	provider.updateBehavior(func(next *behavior) { next.released = released })
	return sync.OnceFunc(func() { close(released) })
}

// UnblockNewCalls lets later calls through, while those that are blocked keep waiting.
func (provider *Provider) UnblockNewCalls() {
	provider.updateBehavior(func(next *behavior) { next.released = nil })
}

// ListInputs returns the ai.TriageRequest, ai.Thread, ai.SuggestionRequest or ai.ToneRequest of each
// call that has started, oldest first.
func (provider *Provider) ListInputs() []any {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	return slices.Clone(provider.inputs)
}

// TriageThread implements ai.Provider.
func (provider *Provider) TriageThread(ctx context.Context, request ai.TriageRequest) (ai.TriageResult, error) {
	current, err := provider.handleCall(ctx, request)
	return current.triageResult, err
}

// DetectQuestion implements ai.Provider.
func (provider *Provider) DetectQuestion(ctx context.Context, thread ai.Thread) ([]string, error) {
	current, err := provider.handleCall(ctx, thread)
	return current.questions, err
}

// SuggestReplies implements ai.Provider.
func (provider *Provider) SuggestReplies(ctx context.Context, request ai.SuggestionRequest) ([]ai.Suggestion, error) {
	current, err := provider.handleCall(ctx, request)
	return current.suggestions, err
}

// DescribeTone implements ai.Provider.
func (provider *Provider) DescribeTone(ctx context.Context, request ai.ToneRequest) (string, error) {
	current, err := provider.handleCall(ctx, request)
	return current.toneProfile, err
}

func (provider *Provider) updateBehavior(update func(*behavior)) {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	update(&provider.behavior)
}

func (provider *Provider) handleCall(ctx context.Context, input any) (behavior, error) {
	provider.mutex.Lock()
	provider.inputs = append(provider.inputs, input)
	current := provider.behavior
	provider.mutex.Unlock()

	if current.released != nil {
		select {
		case <-current.released:
		case <-ctx.Done():
			return behavior{}, ctx.Err()
		}
	}
	return current, current.err
}
