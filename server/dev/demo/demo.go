// Package demo holds the model-written demo mail. Each file in accounts is named for an address and
// lists that account's conversations; the fields are those of conversation and email below.
package demo

import (
	"embed"
	"fmt"
	"io/fs"
	"path"
	"slices"
	"strings"
	"time"

	"go.yaml.in/yaml/v3"
)

//go:embed accounts attachments html
var dataFiles embed.FS

// Message is a raw email and its location on the demo mail server.
type Message struct {
	// Account is the address of the account that holds the message.
	Account string
	// IMAPMailbox is INBOX, Sent or Archive.
	IMAPMailbox string
	IsSeen      bool
	SentAt      time.Time
	Raw         []byte
}

type account struct {
	Address       string `yaml:"-"`
	Name          string
	Conversations []conversation
}

type conversation struct {
	Subject string
	// With is the other party, as "Name <address>".
	With     string
	Cc       string
	Archived bool
	// Emails are oldest first. Each one replies to the one before it.
	Emails []email
}

type email struct {
	// DaysAgo and Ago add up to the email's age.
	DaysAgo int `yaml:"daysAgo"`
	Ago     time.Duration
	Sent    bool
	Unread  bool
	Headers map[string]string
	Text    string
	// HTML names a file in the html directory.
	HTML string
	// Attachments and InlineImages name files in the attachments directory. An inline image's
	// Content-ID is its name.
	Attachments  []string
	InlineImages []string `yaml:"inlineImages"`
}

// LoadMessages returns the mail of all demo accounts, dated relative to now, oldest first.
func LoadMessages(now time.Time) ([]Message, error) {
	filePaths, err := fs.Glob(dataFiles, "accounts/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list demo accounts: %w", err)
	}
	var messages []Message
	for _, filePath := range filePaths {
		accountMessages, err := loadAccountMessages(filePath, now)
		if err != nil {
			return nil, fmt.Errorf("load %s: %w", filePath, err)
		}
		messages = append(messages, accountMessages...)
	}
	slices.SortStableFunc(messages, func(left, right Message) int { return left.SentAt.Compare(right.SentAt) })
	return messages, nil
}

func loadAccountMessages(filePath string, now time.Time) ([]Message, error) {
	content, err := dataFiles.ReadFile(filePath)
	if err != nil {
		return nil, err
	}
	owner := account{Address: strings.TrimSuffix(path.Base(filePath), ".yaml")}
	if err := yaml.Unmarshal(content, &owner); err != nil {
		return nil, err
	}
	var messages []Message
	for _, thread := range owner.Conversations {
		threadMessages, err := buildMessages(owner, thread, now)
		if err != nil {
			return nil, fmt.Errorf("build conversation %q: %w", thread.Subject, err)
		}
		messages = append(messages, threadMessages...)
	}
	return messages, nil
}
