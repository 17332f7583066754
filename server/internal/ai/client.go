package ai

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"golang.org/x/sync/semaphore"
)

// Client is the Provider for an OpenAI-compatible chat-completions endpoint.
type Client struct {
	config       Config
	endpointURL  string
	httpClient   *http.Client
	requestSlots *semaphore.Weighted
}

// NewClient returns an error when config is invalid. It does not contact the endpoint.
func NewClient(config Config) (*Client, error) {
	if err := config.Validate(); err != nil {
		return nil, err
	}
	endpointURL, err := url.JoinPath(config.BaseURL, "chat/completions")
	if err != nil {
		return nil, fmt.Errorf("append path to AI_BASE_URL: %w", err)
	}
	return &Client{
		config:      config,
		endpointURL: endpointURL,
		httpClient: &http.Client{
			Timeout: config.Timeout,
			// A redirect would send mail to a host that the deployer did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
		requestSlots: semaphore.NewWeighted(int64(config.Concurrency)),
	}, nil
}

// TriageThread implements Provider.
func (client *Client) TriageThread(ctx context.Context, request TriageRequest) (TriageResult, error) {
	var result TriageResult
	err := client.requestCompletion(ctx, newTriagePrompt(), request, &result)
	return result, err
}

// DetectQuestion implements Provider.
func (client *Client) DetectQuestion(ctx context.Context, thread Thread) ([]string, error) {
	var output struct {
		Questions []string `json:"questions"`
	}
	if err := client.requestCompletion(ctx, newQuestionPrompt(), thread, &output); err != nil {
		return nil, err
	}
	if output.Questions == nil {
		return nil, fmt.Errorf("%w: questions is missing", ErrInvalidOutput)
	}
	return output.Questions, nil
}

// SuggestReplies implements Provider.
func (client *Client) SuggestReplies(ctx context.Context, request SuggestionRequest) ([]Suggestion, error) {
	var output struct {
		Suggestions []Suggestion `json:"suggestions"`
	}
	err := client.requestCompletion(ctx, newSuggestionPrompt(request.Kind), request, &output)
	return output.Suggestions, err
}

// DescribeTone implements Provider.
func (client *Client) DescribeTone(ctx context.Context, request ToneRequest) (string, error) {
	var output struct {
		ToneProfile string `json:"toneProfile"`
	}
	err := client.requestCompletion(ctx, newTonePrompt(), request, &output)
	return output.ToneProfile, err
}
