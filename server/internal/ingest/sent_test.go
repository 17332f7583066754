package ingest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

var (
	submittedOffer = email{id: "offer", isOwn: true, content: attachmentContent}
	// outlookCopy is submittedOffer after Outlook.com has replaced its Message-ID.
	outlookCopy = email{id: "replaced", isOwn: true, content: "X-Microsoft-Original-Message-ID: <offer@test>\r\n" + attachmentContent}
	draftID     = uuid.UUID{1}
)

func (f *fixture) storeSentOffer(threadID *uuid.UUID) model.Message {
	sent := SentMessage{MailboxID: f.mailbox.ID, DraftID: draftID, ThreadID: threadID, Raw: f.buildRaw(submittedOffer)}
	message, err := f.StoreSentMessage(f.t.Context(), sent)
	require.NoError(f.t, err)
	return message
}

func (f *fixture) assertOneSentOffer() {
	messages := f.loadMessages()
	require.Len(f.t, messages, 1)
	assert.Equal(f.t, &draftID, messages[0].DraftID)
	assert.Equal(f.t, []string{messages[0].Attachments[0].StorageKey}, f.listObjectKeys())
}

func TestStoringASentMessageTwiceKeepsOne(t *testing.T) {
	f := newFixture(t)

	f.storeSentOffer(nil)
	f.storeSentOffer(nil)

	f.assertOneSentOffer()
}

func TestSentCopyWithAddedHeadersMatchesByMessageID(t *testing.T) {
	f := newFixture(t)
	f.storeSentOffer(nil)

	f.receiveEmails(imap.RoleSent, email{id: "offer", isOwn: true, content: "Received: by smtp.example\r\n" + attachmentContent})

	f.assertOneSentOffer()
}

func TestSentCopyMatchesByItsOriginalMessageID(t *testing.T) {
	f := newFixture(t)
	f.storeSentOffer(nil)

	f.receiveEmails(imap.RoleSent, outlookCopy)

	f.assertOneSentOffer()
}

func TestSentCopyThatWasSyncedFirstTakesTheDraftID(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleSent, outlookCopy)

	f.storeSentOffer(nil)

	f.assertOneSentOffer()
}

func TestReplyToAReplacedMessageIDJoinsTheThread(t *testing.T) {
	f := newFixture(t)
	sent := f.storeSentOffer(nil)
	f.receiveEmails(imap.RoleSent, outlookCopy)

	f.receiveEmails(imap.RoleInbox, email{id: "answer", references: []string{outlookCopy.id}})

	assert.Equal(t, sent.ThreadID, f.loadThread("answer").ID)
}

func TestSentMessageJoinsItsThreadWithoutReferences(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "question"})
	threadID := f.loadThread("question").ID

	assert.Equal(t, threadID, f.storeSentOffer(&threadID).ThreadID)
}

func TestIncomingMailWithOurMessageIDIsNotASentCopy(t *testing.T) {
	f := newFixture(t)
	f.storeSentOffer(nil)

	f.receiveEmails(imap.RoleCustom, email{id: "offer"})

	assert.Len(t, f.loadMessages(), 2)
}
