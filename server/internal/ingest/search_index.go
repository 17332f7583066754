package ingest

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxSharedDocumentSize keeps a row of several messages well below the 1 MB limit of a tsvector.
const maxSharedDocumentSize = 200_000

type searchDocument struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	MailboxID uuid.UUID
	ThreadID  uuid.UUID
	Terms     string
}

// indexMessages lets the messages of one thread share a row, so that the words which a reply quotes
// enter the index once. A search finds threads, not messages.
func (update *mailboxUpdate) indexMessages(messages []*preparedMessage) error {
	var documents []*searchDocument
	documentsByThreadID := map[uuid.UUID]*searchDocument{}
	for _, message := range messages {
		document := documentsByThreadID[message.ThreadID]
		if document != nil && len(document.Terms) < maxSharedDocumentSize {
			document.Terms += " " + message.searchDocument
			continue
		}
		document = &searchDocument{MessageID: message.ID, MailboxID: message.MailboxID, ThreadID: message.ThreadID, Terms: message.searchDocument}
		documentsByThreadID[message.ThreadID] = document
		documents = append(documents, document)
	}
	return insertRows(update.tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "message_id"}},
		DoUpdates: clause.Assignments(map[string]any{"terms": gorm.Expr("search_documents.terms || excluded.terms")}),
	}), documents)
}
