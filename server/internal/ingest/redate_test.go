package ingest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
)

func TestDelayedMailBecomesTheLastMessageOfItsThread(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "prompt", references: []string{"root"}, age: time.Minute})

	f.receiveEmails(imap.RoleInbox, email{id: "delayed", references: []string{"root"}, age: time.Hour})

	assert.Equal(t, f.loadMessages()[1].ID, f.loadThread("delayed").LastMessageID)
}

func TestNewMailFollowsMailFromAFastClock(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "fast", age: -10 * time.Minute})

	f.receiveEmails(imap.RoleInbox, email{id: "new", references: []string{"fast"}})

	assert.Equal(t, f.loadMessages()[1].ID, f.loadThread("new").LastMessageID)
}

func TestReplyFollowsTheMailFromAFastClockThatItAnswers(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "fast", age: -10 * time.Minute})

	f.receiveEmails(imap.RoleSent, email{id: "reply", references: []string{"fast"}, isOwn: true})

	assert.Equal(t, f.loadMessages()[1].ID, f.loadThread("reply").LastMessageID)
}

func TestReplyThatIsSyncedLateStaysBeforeLaterMail(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail, secondEmail)

	f.receiveEmails(imap.RoleSent, email{id: "reply", references: []string{"first"}, isOwn: true, age: time.Minute})

	assert.Equal(t, f.loadMessages()[1].ID, f.loadThread("reply").LastMessageID)
}

func TestMailDeliveredDuringASyncOutageFollowsALaterReply(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.mailbox).Update("last_sync_at", f.Clock.Now().Add(-2*time.Hour)).Error)
	f.receiveEmails(imap.RoleSent, email{id: "reply", references: []string{"root"}, isOwn: true})

	f.receiveEmails(imap.RoleInbox, email{id: "unseen", references: []string{"root"}, age: time.Hour, deliveryAge: time.Hour})

	assert.Equal(t, f.loadMessages()[1].ID, f.loadThread("unseen").LastMessageID)
}

func TestMailThatTheUserHasAnsweredKeepsItsDate(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleSent, email{id: "answer", references: []string{"question"}, isOwn: true})

	f.receiveEmails(imap.RoleInbox, email{id: "question", age: time.Minute, deliveryAge: time.Minute})

	assert.Equal(t, f.Clock.Now().Add(-time.Minute), f.loadMessages()[1].SentAt.UTC())
}

func TestOldMailThatIsCopiedToTheInboxKeepsItsDate(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.mailbox).Update("last_sync_at", f.Clock.Now()).Error)
	f.receiveEmails(imap.RoleInbox, email{id: "newer", references: []string{"root"}})

	f.receiveEmails(imap.RoleInbox, email{id: "older", references: []string{"root"}, age: time.Hour, deliveryAge: time.Hour})

	assert.Equal(t, f.Clock.Now().Add(-time.Hour), f.loadMessages()[1].SentAt.UTC())
}

func TestImportedMailKeepsItsDate(t *testing.T) {
	f := newFixture(t)
	f.importEmails(imap.RoleInbox, email{id: "newer", references: []string{"older"}, age: time.Minute})

	f.importEmails(imap.RoleInbox, email{id: "older", age: time.Hour})

	assert.Equal(t, f.Clock.Now().Add(-time.Hour), f.loadMessages()[1].SentAt.UTC())
}
