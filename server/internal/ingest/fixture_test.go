package ingest

import (
	"cmp"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/platform/storage"
	"dunlin/server/test/testinfra"
)

const (
	ownAddress   = "mara@studio.example"
	otherAddress = "priya@client.example"
)

// email is a test message whose Message-ID and subject are its id.
type email struct {
	id         string
	references []string
	age        time.Duration
	// deliveryAge is the age of the INTERNALDATE, whereas age is that of the Date header.
	deliveryAge time.Duration
	isOwn       bool
	// content replaces the body. It starts with further header lines or with the blank line.
	content string
}

const attachmentContent = "Content-Type: application/pdf\r\nContent-Disposition: attachment; filename=offer.pdf\r\n\r\n%PDF"

type fixture struct {
	*Service
	t       *testing.T
	mailbox model.Mailbox
	sources map[imap.Role]IMAPMailbox
	lastUID imap.UID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{Service: NewService(testinfra.New(t), Config{BackfillLimit: 1000}), t: t}
	f.switchToNewMailbox()
	return f
}

func (f *fixture) switchToNewMailbox() {
	user := model.User{ID: model.NewID(), Email: uuid.NewString()}
	f.mailbox = model.Mailbox{
		ID: model.NewID(), Owner: model.Owner{OwnerUserID: &user.ID}, Address: ownAddress, AIEnabled: true, EncryptedCredentials: []byte{1},
	}
	require.NoError(f.t, f.DB.Create(&user).Error)
	require.NoError(f.t, f.DB.Create(&f.mailbox).Error)
	f.sources = map[imap.Role]IMAPMailbox{}
}

func (f *fixture) getSource(role imap.Role) IMAPMailbox {
	if _, exists := f.sources[role]; !exists {
		source := IMAPMailbox{ID: model.NewID(), MailboxID: f.mailbox.ID, Mailbox: imap.Mailbox{Name: string(role), Role: role}}
		require.NoError(f.t, f.DB.Create(&source).Error)
		f.sources[role] = source
	}
	return f.sources[role]
}

func (f *fixture) buildRaw(message email) []byte {
	sender, recipient := "Priya <"+otherAddress+">", ownAddress
	if message.isOwn {
		sender, recipient = recipient, sender
	}
	raw := fmt.Sprintf("From: %s\r\nTo: %s\r\nSubject: %s\r\nMessage-ID: <%[3]s@test>\r\nDate: %s\r\n",
		sender, recipient, message.id, f.Clock.Now().Add(-message.age).Format(time.RFC1123Z))
	if len(message.references) > 0 {
		raw += "References: <" + strings.Join(message.references, "@test> <") + "@test>\r\n"
	}
	return []byte(raw + cmp.Or(message.content, "\r\nHello."))
}

func (f *fixture) buildFetched(message email) imap.Message {
	f.lastUID++
	raw := f.buildRaw(message)
	return imap.Message{UID: f.lastUID, Content: raw, Size: int64(len(raw)), ReceivedAt: f.Clock.Now().Add(-message.deliveryAge)}
}

func (f *fixture) buildHeader(message email) imap.Message {
	fetched := f.buildFetched(message)
	fetched.Content = []byte(strings.SplitAfter(string(fetched.Content), "\r\n\r\n")[0])
	return fetched
}

func (f *fixture) storeEmails(role imap.Role, isBacklog bool, emails ...email) error {
	fetched := sliceutil.Map(emails, func(message email) FetchedMessage {
		if role.IsDiscarded() {
			return FetchedMessage{Message: f.buildHeader(message), Notice: NoticeHeadersOnly}
		}
		return FetchedMessage{Message: f.buildFetched(message)}
	})
	batch, err := f.PrepareBatch(f.t.Context(), f.getSource(role), fetched, isBacklog)
	require.NoError(f.t, err)
	return f.StoreBatch(f.t.Context(), batch)
}

func (f *fixture) receiveEmails(role imap.Role, emails ...email) {
	f.t.Helper()
	require.NoError(f.t, f.storeEmails(role, false, emails...))
}

func (f *fixture) importEmails(role imap.Role, emails ...email) {
	f.t.Helper()
	require.NoError(f.t, f.storeEmails(role, true, emails...))
}

func (f *fixture) loadMessages() []model.Message {
	var messages []model.Message
	require.NoError(f.t, f.DB.Preload("Attachments").Order("id").Find(&messages, "mailbox_id = ?", f.mailbox.ID).Error)
	return messages
}

func (f *fixture) queryThread(emailID string) *gorm.DB {
	return f.DB.Model(&model.Thread{}).Where("id IN (SELECT thread_id FROM messages WHERE mailbox_id = ? AND subject = ?)", f.mailbox.ID, emailID)
}

func (f *fixture) loadThread(emailID string) model.Thread {
	f.t.Helper()
	var thread model.Thread
	require.NoError(f.t, f.queryThread(emailID).Take(&thread).Error)
	return thread
}

func (f *fixture) updateThread(emailID string, values model.Thread) {
	require.NoError(f.t, f.queryThread(emailID).Updates(values).Error)
}

func (f *fixture) listObjectKeys() []string {
	keys, err := f.Storage.ListKeys(f.t.Context(), storage.GetMailboxPrefix(f.mailbox.ID))
	require.NoError(f.t, err)
	return keys
}
