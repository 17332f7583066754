package ingest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

func TestSameBytesAreStoredOnce(t *testing.T) {
	f := newFixture(t)

	f.receiveEmails(imap.RoleInbox, email{id: "offer"}, email{id: "offer"})
	f.receiveEmails(imap.RoleCustom, email{id: "offer"})

	assert.Len(t, f.loadMessages(), 1)
}

func TestDifferentBodiesUnderOneHeaderAreBothStored(t *testing.T) {
	f := newFixture(t)

	f.receiveEmails(imap.RoleInbox, email{id: "scan", content: "\r\nPage 1"})
	f.receiveEmails(imap.RoleInbox, email{id: "scan", content: "\r\nPage 2"})

	assert.Len(t, f.loadMessages(), 2)
}

func TestMovedMessageIsRecognizedByItsHeader(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "moved"})
	headers := []imap.Message{f.buildHeader(email{id: "moved"}), f.buildHeader(email{id: "new"})}

	unknown, err := f.LinkMovedMessages(t.Context(), f.getSource(imap.RoleArchive), headers)

	require.NoError(t, err)
	assert.Equal(t, headers[1:], unknown)
}

func TestRepeatedHeaderInOneIMAPMailboxIsNotTakenForAMove(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "scan", content: "\r\nPage 1"})
	headers := []imap.Message{f.buildHeader(email{id: "scan", content: "\r\nPage 2"})}

	unknown, err := f.LinkMovedMessages(t.Context(), f.getSource(imap.RoleInbox), headers)

	require.NoError(t, err)
	assert.Equal(t, headers, unknown)
}

func TestMessageKnownByHeaderGetsItsContent(t *testing.T) {
	f := newFixture(t)
	offer := email{id: "offer", content: attachmentContent}
	f.receiveEmails(imap.RoleJunk, offer)

	f.receiveEmails(imap.RoleInbox, offer)

	messages := f.loadMessages()
	require.Len(t, messages, 1)
	assert.Empty(t, messages[0].Notice)
	assert.Len(t, messages[0].Attachments, 1)
}

func TestAttachmentIsStoredInTheBucket(t *testing.T) {
	f := newFixture(t)

	f.receiveEmails(imap.RoleInbox, email{id: "offer", content: attachmentContent})

	content, err := f.Storage.ReadObject(t.Context(), f.loadMessages()[0].Attachments[0].StorageKey)
	require.NoError(t, err)
	assert.Equal(t, "%PDF", string(content))
}

func TestNothingIsStoredForADisconnectedMailbox(t *testing.T) {
	for column, value := range map[string]any{"removed_at": time.Now(), "encrypted_credentials": nil} {
		t.Run(column, func(t *testing.T) {
			f := newFixture(t)
			require.NoError(t, f.DB.Model(&f.mailbox).Update(column, value).Error)

			require.ErrorIs(t, f.storeEmails(imap.RoleInbox, false, email{id: "late"}), ErrMailboxDisconnected)

			assert.Empty(t, f.loadMessages())
		})
	}
}

func TestThreadFieldsAreDerivedFromAllMessages(t *testing.T) {
	f := newFixture(t)

	f.importEmails(imap.RoleSent, email{id: "answer", references: []string{"question"}, isOwn: true, content: "\r\nYes."})
	f.importEmails(imap.RoleInbox, email{id: "question", age: time.Hour, content: attachmentContent})

	thread, priya := f.loadThread("answer"), model.Address{Name: "Priya", Address: otherAddress}
	assert.Equal(t, "question", thread.Subject)
	assert.Equal(t, "Yes.", thread.Snippet)
	assert.Equal(t, priya, thread.Correspondent)
	assert.Equal(t, model.List[model.Address]{priya, {Address: ownAddress}}, thread.Participants)
	assert.Equal(t, f.Clock.Now(), thread.LastMessageAt.UTC())
	assert.True(t, thread.HasAttachments)
	assert.True(t, thread.HasOutgoing)
}

func TestSpamThatCitesAThreadIsNotItsNewestMessage(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)

	f.receiveEmails(imap.RoleJunk, secondEmail)

	assert.Equal(t, f.loadMessages()[0].ID, f.loadThread("second").LastMessageID)
}

func TestParticipantRowSpansTheThread(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "question", age: time.Hour})

	f.receiveEmails(imap.RoleSent, email{id: "answer", references: []string{"question"}, isOwn: true})

	var participants []model.ThreadParticipant
	require.NoError(t, f.DB.Find(&participants).Error)
	require.Len(t, participants, 1)
	assert.Equal(t, otherAddress, participants[0].Address)
	assert.True(t, participants[0].IsWrittenTo)
	assert.Equal(t, time.Hour, participants[0].LastSeenAt.Sub(participants[0].FirstSeenAt))
}

func TestChooseSentAt(t *testing.T) {
	now := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	lastWeek, yesterday, nextCentury := now.AddDate(0, 0, -7), now.AddDate(0, 0, -1), now.AddDate(100, 0, 0)
	testCases := map[string]struct{ headerDate, receivedAt, expected time.Time }{
		"plausible date":           {lastWeek, yesterday, lastWeek},
		"missing date":             {time.Time{}, yesterday, yesterday},
		"Unix epoch":               {time.Unix(0, 0), yesterday, yesterday},
		"date after the arrival":   {yesterday, lastWeek, lastWeek},
		"both dates in the future": {nextCentury, nextCentury, now},
		"missing arrival time":     {lastWeek, time.Unix(0, 0), lastWeek},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, chooseSentAt(testCase.headerDate, testCase.receivedAt, now))
		})
	}
}
