package ai

import (
	"errors"
	"fmt"
	"net/url"
	"slices"
	"time"
)

// The values of Config.ResponseFormat.
const (
	responseFormatJSONSchema = "json_schema"
	responseFormatJSONObject = "json_object"
	responseFormatNone       = "none"
)

// The values of Config.TokenLimitField.
const (
	tokenLimitFieldMaxTokens           = "max_tokens"
	tokenLimitFieldMaxCompletionTokens = "max_completion_tokens"
)

// Config locates an OpenAI-compatible endpoint and describes what it accepts.
type Config struct {
	BaseURL         string        `env:"AI_BASE_URL,notEmpty"`
	Model           string        `env:"AI_MODEL,notEmpty"`
	APIKey          string        `env:"AI_API_KEY"`
	ResponseFormat  string        `env:"AI_RESPONSE_FORMAT" envDefault:"json_schema"`
	TokenLimitField string        `env:"AI_TOKEN_LIMIT_FIELD" envDefault:"max_tokens"`
	TokenLimit      int           `env:"AI_TOKEN_LIMIT" envDefault:"2000"`
	ReasoningEffort string        `env:"AI_REASONING_EFFORT"`
	Concurrency     int           `env:"AI_CONCURRENCY" envDefault:"8"`
	Timeout         time.Duration `env:"AI_TIMEOUT" envDefault:"45s"`
}

// Validate returns an error that names the first invalid variable.
func (config Config) Validate() error {
	responseFormats := []string{responseFormatJSONSchema, responseFormatJSONObject, responseFormatNone}
	tokenLimitFields := []string{tokenLimitFieldMaxTokens, tokenLimitFieldMaxCompletionTokens}
	baseURL, err := url.Parse(config.BaseURL)
	switch {
	case err != nil || baseURL.Host == "" || (baseURL.Scheme != "https" && baseURL.Scheme != "http"):
		return errors.New("AI_BASE_URL is not an absolute HTTP or HTTPS URL")
	case !slices.Contains(responseFormats, config.ResponseFormat):
		return fmt.Errorf("AI_RESPONSE_FORMAT is %q, expected one of %q", config.ResponseFormat, responseFormats)
	case !slices.Contains(tokenLimitFields, config.TokenLimitField):
		return fmt.Errorf("AI_TOKEN_LIMIT_FIELD is %q, expected one of %q", config.TokenLimitField, tokenLimitFields)
	case config.TokenLimit < 1:
		return fmt.Errorf("AI_TOKEN_LIMIT is %d, expected at least 1", config.TokenLimit)
	case config.Concurrency < 1:
		return fmt.Errorf("AI_CONCURRENCY is %d, expected at least 1", config.Concurrency)
	case config.Timeout <= 0:
		return fmt.Errorf("AI_TIMEOUT is %s, expected a positive duration", config.Timeout)
	}
	return nil
}
