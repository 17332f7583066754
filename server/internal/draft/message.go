package draft

import (
	"context"
	"fmt"
	"slices"
	"time"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// maxReferenceCount bounds the References header of a long thread.
const maxReferenceCount = 20

// sender is how the author appears to recipients.
type sender struct {
	Name   string
	Locale string
}

// buildMessage returns the draft as an email dated submittedAt, with the content of its files.
func (service *Service) buildMessage(ctx context.Context, draft Draft, submittedAt time.Time) (smtp.Message, error) {
	author, err := service.loadSender(ctx, draft)
	if err != nil {
		return smtp.Message{}, err
	}
	message := smtp.Message{
		MessageID: draft.ProviderMessageID,
		Date:      submittedAt.UTC(),
		From:      mail.Address{Name: author.Name, Address: draft.FromAddress},
		To:        sliceutil.Map(draft.ToRecipients, convertAddress),
		Cc:        sliceutil.Map(draft.CcRecipients, convertAddress),
		Bcc:       sliceutil.Map(draft.BccRecipients, convertAddress),
		Subject:   draft.Subject,
		Text:      draft.Body,
	}
	if draft.SourceMessageID != nil {
		var source model.Message
		if err := service.DB.WithContext(ctx).Preload("Attachments").Take(&source, "id = ?", draft.SourceMessageID).Error; err != nil {
			return smtp.Message{}, fmt.Errorf("load source message %s: %w", draft.SourceMessageID, err)
		}
		message.InReplyTo, message.References = source.ProviderMessageID, listReferences(source)
		message.Text, message.HTML = appendQuote(draft.Content, source, service.Catalog.GetTranslator(author.Locale))
	}
	message.Attachments, err = service.readAttachments(ctx, draft.listFiles())
	return message, err
}

func (service *Service) loadSender(ctx context.Context, draft Draft) (sender, error) {
	var author sender
	err := service.DB.WithContext(ctx).Raw(`
		SELECT COALESCE(NULLIF(mailboxes.sender_name, ''), teams.name, users.display_name) AS name, users.locale
		FROM users, mailboxes LEFT JOIN teams ON teams.id = mailboxes.team_id
		WHERE users.id = ? AND mailboxes.id = ?`, draft.AuthorUserID, draft.MailboxID,
	).Take(&author).Error
	if err != nil {
		return sender{}, fmt.Errorf("load sender of draft %s: %w", draft.ID, err)
	}
	return author, nil
}

// listReferences follows RFC 5322 section 3.6.4, keeping the root and the newest ancestors.
func listReferences(parent model.Message) []string {
	references := slices.Concat(parent.ReferencedMessageIDs, []string{parent.ProviderMessageID})
	if excessCount := len(references) - maxReferenceCount; excessCount > 0 {
		references = slices.Delete(references, 1, 1+excessCount)
	}
	return references
}

func (service *Service) readAttachments(ctx context.Context, files []model.Attachment) ([]smtp.Attachment, error) {
	attachments := make([]smtp.Attachment, len(files))
	for index, file := range files {
		content, err := service.Storage.ReadObject(ctx, file.StorageKey)
		if err != nil {
			return nil, err
		}
		attachments[index] = smtp.Attachment{Name: file.Name, Mime: file.Mime, Content: content}
		if file.IsInline {
			attachments[index].ContentID = file.ContentID
		}
	}
	return attachments, nil
}

func convertAddress(address model.Address) mail.Address { return mail.Address(address) }
