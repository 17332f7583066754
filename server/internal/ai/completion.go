package ai

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
)

const maxResponseSize = 1 << 20

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
	Refusal string `json:"refusal,omitempty"`
}

type chatCompletion struct {
	Choices []struct {
		Message      chatMessage `json:"message"`
		FinishReason string      `json:"finish_reason"`
	} `json:"choices"`
}

// requestCompletion makes one model call and decodes the model's JSON object into output.
func (client *Client) requestCompletion(ctx context.Context, task prompt, input, output any) error {
	requestBody, err := client.buildRequestBody(task, input)
	if err != nil {
		return fmt.Errorf("encode %s request: %w", task.name, err)
	}
	responseBody, err := client.sendRequest(ctx, requestBody)
	if err != nil {
		return fmt.Errorf("request %s completion: %w", task.name, err)
	}
	if err := decodeCompletion(responseBody, output); err != nil {
		return fmt.Errorf("decode %s completion: %w", task.name, err)
	}
	return nil
}

// buildRequestBody passes input as JSON, so that no text in an email can end its own field.
func (client *Client) buildRequestBody(task prompt, input any) (string, error) {
	encodedInput, err := encodeJSON(input)
	if err != nil {
		return "", err
	}
	body := map[string]any{
		"model":    client.config.Model,
		"messages": []chatMessage{{Role: "system", Content: task.instructions}, {Role: "user", Content: encodedInput}},
	}
	body[client.config.TokenLimitField] = client.config.TokenLimit
	if client.config.ReasoningEffort != "" {
		body["reasoning_effort"] = client.config.ReasoningEffort
	}
	switch client.config.ResponseFormat {
	case responseFormatJSONSchema:
		body["response_format"] = map[string]any{
			"type":        responseFormatJSONSchema,
			"json_schema": map[string]any{"name": task.name, "strict": true, "schema": json.RawMessage(task.schema)},
		}
	case responseFormatJSONObject:
		body["response_format"] = map[string]any{"type": responseFormatJSONObject}
	}
	return encodeJSON(body)
}

// encodeJSON leaves <, > and & unescaped, because their escapes cost tokens.
func encodeJSON(value any) (string, error) {
	var encoded strings.Builder
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(value)
	return strings.TrimSpace(encoded.String()), err
}

func (client *Client) sendRequest(ctx context.Context, body string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.endpointURL, strings.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if client.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+client.config.APIKey)
	}

	if err := client.requestSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer client.requestSlots.Release(1)
	response, err := client.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseSize))
	if err != nil {
		return nil, fmt.Errorf("read response body: %w", err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, newStatusError(response, responseBody)
	}
	return responseBody, nil
}

// decodeCompletion wraps no JSON error, because its text can quote mail content.
func decodeCompletion(responseBody []byte, output any) error {
	var completion chatCompletion
	if json.Unmarshal(responseBody, &completion) != nil || len(completion.Choices) == 0 {
		return fmt.Errorf("%w: response body is not a chat completion", ErrInvalidOutput)
	}
	switch choice := completion.Choices[0]; {
	case choice.FinishReason == "length":
		return fmt.Errorf("%w: truncated at AI_TOKEN_LIMIT", ErrInvalidOutput)
	case choice.FinishReason == "content_filter" || choice.Message.Refusal != "":
		return fmt.Errorf("%w: refused by the model", ErrInvalidOutput)
	case json.NewDecoder(strings.NewReader(skipPreamble(choice.Message.Content))).Decode(output) != nil:
		return fmt.Errorf("%w: content does not match the schema", ErrInvalidOutput)
	}
	return nil
}

// skipPreamble drops the reasoning or code fence that some models put before the JSON object.
func skipPreamble(content string) string {
	if strings.HasPrefix(strings.TrimSpace(content), "{") {
		return content
	}
	if _, answer, hasReasoning := strings.Cut(content, "</think>"); hasReasoning {
		content = answer
	}
	return content[max(0, strings.IndexByte(content, '{')):]
}
