// Package ai is the boundary to the language model: what is sent to it, how it is called, and what
// is accepted from it. Email is data: the model has no tools, and WithValidation checks its output.
package ai

import (
	"context"

	"dunlin/server/internal/model"
)

// Provider is a language model. Each method makes one model call and never retries.
type Provider interface {
	// TriageThread sorts and summarizes a thread, and lists the questions of its last message.
	TriageThread(ctx context.Context, request TriageRequest) (TriageResult, error)
	// DetectQuestion lists what the thread's last message asks of its recipient.
	DetectQuestion(ctx context.Context, thread Thread) ([]string, error)
	// SuggestReplies writes SuggestionCount alternative bodies.
	SuggestReplies(ctx context.Context, request SuggestionRequest) ([]Suggestion, error)
	// DescribeTone derives a tone profile from emails that the user wrote.
	DescribeTone(ctx context.Context, request ToneRequest) (string, error)
}

// Thread is the part of a conversation that a model may read. BuildThread creates it.
type Thread struct {
	Subject string `json:"subject"`
	// Messages are in chronological order.
	Messages []Message `json:"messages,omitempty"`
}

// Message is the visible text of one email, without its quoted history.
type Message struct {
	// From is "Name <address>", or the address alone.
	From        string `json:"from"`
	IsFromUser  bool   `json:"fromUser,omitempty"`
	IsAutomatic bool   `json:"automatic,omitempty"`
	Text        string `json:"text"`
}

// Signals are facts about the newest incoming message, taken from headers and the mailbox's history.
type Signals struct {
	IsMailingList      bool `json:"mailingList"`
	IsAutomatic        bool `json:"automatic"`
	HasWrittenToSender bool `json:"userHasWrittenToSender"`
}

// TriageRequest is the input of Provider.TriageThread.
type TriageRequest struct {
	Signals Signals `json:"signals"`
	Thread  Thread  `json:"thread"`
}

// TriageResult is the output of Provider.TriageThread.
type TriageResult struct {
	// Language is the BCP 47 tag of the email, in which the other texts are written.
	Language  string         `json:"language"`
	Summary   string         `json:"summary"`
	Questions []string       `json:"questions"`
	Category  model.Category `json:"category"`
	Reason    string         `json:"reason"`
	Priority  model.Priority `json:"priority"`
}

// SuggestionKind is the kind of email to write.
type SuggestionKind string

// The values of SuggestionKind.
const (
	SuggestionKindReply    SuggestionKind = "reply"
	SuggestionKindNudge    SuggestionKind = "nudge"
	SuggestionKindNewEmail SuggestionKind = "newEmail"
)

// SuggestionRequest is the input of Provider.SuggestReplies.
type SuggestionRequest struct {
	Kind          SuggestionKind `json:"-"`
	UserName      string         `json:"userName,omitempty"`
	RecipientName string         `json:"recipientName,omitempty"`
	ToneProfile   string         `json:"toneProfile,omitempty"`
	Instruction   string         `json:"instruction,omitempty"`
	OpenQuestions []string       `json:"openQuestions,omitempty"`
	Thread        Thread         `json:"thread"`
}

// Suggestion is one body that the user may pick.
type Suggestion struct {
	// Label names the approach in a few words.
	Label string `json:"label"`
	Body  string `json:"body"`
	// IsQuestionAnswered has one element for each of SuggestionRequest.OpenQuestions.
	IsQuestionAnswered []bool `json:"answered"`
}

// ToneRequest is the input of Provider.DescribeTone.
type ToneRequest struct {
	// Locale is the language in which the user reads and edits the profile.
	Locale  string   `json:"locale"`
	Samples []string `json:"samples"`
}
