package draft

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

const (
	maxRecipientCount = 100
	// maxRecipientNameLength keeps a name that was copied from received mail within a header line.
	maxRecipientNameLength = 200
)

func parseContent(db *gorm.DB, userID uuid.UUID, draftInput api.DraftInput) (Content, error) {
	mailbox, err := model.FindAccessibleMailbox(db, userID, draftInput.MailboxID)
	if err != nil {
		return Content{}, err
	}
	content := Content{
		MailboxID: mailbox.ID,
		Kind:      getKind(draftInput),
		Origin:    draftInput.Origin,
		Subject:   smtp.ToSingleLine(draftInput.Subject),
		Body:      draftInput.Body,
	}
	if content.FromAddress, err = parseFromAddress(mailbox, draftInput.FromAddress); err != nil {
		return Content{}, err
	}
	if err := content.setRecipients(draftInput); err != nil {
		return Content{}, err
	}
	if content.Kind != api.DraftKindNew {
		if err := content.setSource(db, userID, draftInput); err != nil {
			return Content{}, err
		}
	}
	return content, nil
}

func getKind(draftInput api.DraftInput) api.DraftKind {
	switch {
	case draftInput.Kind != nil:
		return *draftInput.Kind
	case draftInput.ThreadID != nil:
		return api.DraftKindReply
	default:
		return api.DraftKindNew
	}
}

func parseFromAddress(mailbox model.Mailbox, typedAddress *string) (string, error) {
	if typedAddress == nil {
		return mailbox.Address, nil
	}
	address, err := input.ParseAddress("fromAddress", *typedAddress)
	if err == nil && !mailbox.HasAddress(address) {
		err = apperror.NewInvalidField("fromAddress", api.ErrorCodeInvalidValue, "must be the mailbox's address or one of its aliases")
	}
	return address, err
}

func (content *Content) setRecipients(draftInput api.DraftInput) (err error) {
	if recipientCount := len(draftInput.To) + len(draftInput.Cc) + len(draftInput.Bcc); recipientCount > maxRecipientCount {
		return apperror.New(api.ErrorCodeTooManyRecipients, "%d recipients exceed the limit of %d", recipientCount, maxRecipientCount)
	}
	if content.ToRecipients, err = parseRecipients("to", draftInput.To); err != nil {
		return err
	}
	if content.CcRecipients, err = parseRecipients("cc", draftInput.Cc); err != nil {
		return err
	}
	content.BccRecipients, err = parseRecipients("bcc", draftInput.Bcc)
	return err
}

func parseRecipients(field string, typedRecipients []api.Address) (model.List[model.Address], error) {
	recipients := make(model.List[model.Address], len(typedRecipients))
	for index, typed := range typedRecipients {
		address, err := input.ParseAddress(field, typed.Address)
		if err != nil {
			return nil, err
		}
		recipients[index].Address = address
		if typed.Name != nil {
			name := []rune(smtp.ToSingleLine(*typed.Name))
			recipients[index].Name = string(name[:min(len(name), maxRecipientNameLength)])
		}
	}
	return recipients, nil
}
