package fakeai

import (
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"

	"dunlin/server/internal/ai"
)

// Handler serves canned chat completions and records the requests. The zero value is ready to use:
// pass it to httptest.NewServer and set AI_BASE_URL to that server's URL.
type Handler struct {
	mutex         sync.Mutex
	requestBodies []string
}

// cannedOutput has the fields of every prompt's schema, so one answer serves all requests.
type cannedOutput struct {
	ai.TriageResult
	Suggestions []ai.Suggestion `json:"suggestions"`
	ToneProfile string          `json:"toneProfile"`
}

// ListRequestBodies returns the JSON body of each request, oldest first.
func (handler *Handler) ListRequestBodies() []string {
	handler.mutex.Lock()
	defer handler.mutex.Unlock()
	return slices.Clone(handler.requestBodies)
}

func (handler *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if request.Method != http.MethodPost || !strings.HasSuffix(request.URL.Path, "/chat/completions") {
		http.NotFound(writer, request)
		return
	}
	body, err := io.ReadAll(request.Body)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	handler.mutex.Lock()
	handler.requestBodies = append(handler.requestBodies, string(body))
	handler.mutex.Unlock()

	content, err := json.Marshal(cannedOutput{NewTriageResult(), NewSuggestions(), ToneProfile})
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	WriteCompletion(writer, string(content))
}

// WriteCompletion responds with a finished chat completion whose message is content.
func WriteCompletion(writer http.ResponseWriter, content string) {
	writer.Header().Set("Content-Type", "application/json")
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"object": "chat.completion",
		"choices": []any{map[string]any{
			"message":       map[string]string{"role": "assistant", "content": content},
			"finish_reason": "stop",
		}},
	})
}
