// Package search turns mail into PostgreSQL tsvector literals, and typed text into the tsquery
// literals that match them. The terms are made here because PostgreSQL's parser keeps accents, reads
// an address or a run of Chinese as one word, and would use the database's CPU during a first sync.
package search

import (
	"strings"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
)

const (
	// maxIndexedTextSize is how many bytes of each text are searchable.
	maxIndexedTextSize = 500_000
	// maxDocumentSize keeps a literal well below PostgreSQL's limit of 1 MB for a tsvector.
	maxDocumentSize = 100_000
	// textSizePerTerm is the typical number of bytes of prose for each distinct term.
	textSizePerTerm = 10
)

// BuildDocument returns the tsvector literal of a message's people, subject, attachment names and body.
func BuildDocument(message mime.Message) string {
	texts := []string{message.Subject}
	for _, addresses := range [][]mail.Address{{message.From}, message.To, message.Cc, message.Bcc} {
		for _, address := range addresses {
			texts = append(texts, address.Name, address.Address)
		}
	}
	for _, attachment := range message.Attachments {
		if !attachment.IsInline {
			texts = append(texts, attachment.Name)
		}
	}
	texts = append(texts, message.VisibleText)
	if message.BodyText != message.VisibleText {
		texts = append(texts, message.BodyText)
	}
	return BuildVector(texts...)
}

// BuildVector returns the distinct terms of texts as a tsvector literal. When they do not all fit,
// the earlier ones are kept. A term never contains a quote or a backslash.
func BuildVector(texts ...string) string {
	textSize := 0
	for _, text := range texts {
		textSize = min(textSize+len(text), maxDocumentSize)
	}
	var vector strings.Builder
	vector.Grow(textSize)
	isIncluded := make(map[string]bool, textSize/textSizePerTerm)
	for _, text := range texts {
		for word := range splitWords(text[:min(len(text), maxIndexedTextSize)]) {
			for term := range word.splitTerms() {
				if isIncluded[term] {
					continue
				}
				if vector.Len()+len(term)+len("'' ") > maxDocumentSize {
					return vector.String()
				}
				isIncluded[term] = true
				vector.WriteByte('\'')
				vector.WriteString(term)
				vector.WriteString("' ")
			}
		}
	}
	return vector.String()
}
