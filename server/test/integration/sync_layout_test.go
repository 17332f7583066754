package integration

import (
	"errors"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/syncsuite"
)

const gmailAllMail = "[Gmail]/All Mail"

// newGmailFixture has one email that carries labels, which Gmail shows as copies in IMAP mailboxes.
func newGmailFixture(t *testing.T, labels ...string) *syncFixture {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t),
		mailserver.IMAPMailbox{Name: "[Gmail]", Attribute: imap.MailboxAttrNoSelect},
		mailserver.IMAPMailbox{Name: gmailAllMail, Attribute: imap.MailboxAttrAll},
		mailserver.IMAPMailbox{Name: "Clients"},
	)
	for _, label := range append(labels, gmailAllMail) {
		f.OtherClient.AppendEmail(label, harness.Email{Subject: syncsuite.Subject, MessageID: syncsuite.MessageID})
	}
	return f
}

func TestGmailMessageWithSeveralLabelsIsDownloadedOnce(t *testing.T) {
	f := newGmailFixture(t, mailserver.Inbox, "Clients")

	f.Connect()

	assert.Equal(t, 1, f.WaitForThread(syncsuite.Subject).MessageCount)
	assert.Equal(t, 1, f.countCommands("FETCH BODY"))
}

func TestGmailArchivesByMoveAndNeverByExpunge(t *testing.T) {
	f := newGmailFixture(t, mailserver.Inbox)
	f.Connect()

	f.SetStatus(f.WaitForThread(syncsuite.Subject), api.ThreadStatusArchived)

	f.OtherClient.WaitForMessageCount(mailserver.Inbox, 0)
	assert.Equal(t, 1, f.countCommands("MOVE"))
	assert.Zero(t, f.countCommands("EXPUNGE")+f.countCommands("CREATE"))
}

func TestGmailMessageStaysInAllMailWhenItReturnsToTheInbox(t *testing.T) {
	f := newGmailFixture(t)
	f.Connect()

	f.SetStatus(f.WaitForThread(syncsuite.Subject), api.ThreadStatusOpen)

	f.OtherClient.WaitForMessageCount(mailserver.Inbox, 1)
	f.WaitForFullSync()
	assert.Len(t, f.OtherClient.ListMessages(gmailAllMail), 1)
}

func TestGmailMailThatIsFirstSeenInAllMailIsTriaged(t *testing.T) {
	f := newGmailFixture(t)
	f.Connect()
	raw := harness.Email{Subject: "Between two steps of a poll", Date: f.Harness.Clock.Now()}.BuildRaw()

	f.interceptCommand("LIST", func(callNumber int) error {
		if callNumber > 1 {
			return nil
		}
		return errors.Join(f.account.Append(mailserver.Inbox, raw, time.Time{}), f.account.Append(gmailAllMail, raw, time.Time{}))
	})
	f.RequestSync()

	f.WaitForThread("Between two steps of a poll", apiclient.IsTriaged)
}

func TestGmailDraftInAllMailIsNotSynced(t *testing.T) {
	f := newGmailFixture(t)
	f.OtherClient.AppendEmail(gmailAllMail, harness.Email{Subject: "Unfinished"}, imap.FlagDraft)

	f.Connect()

	assert.Len(t, f.ListThreads(""), 1)
}

func TestSyncCreatesAMissingArchive(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t), mailserver.IMAPMailbox{Name: "Clients"})

	f.SetStatus(f.ConnectWithThread(mailserver.Inbox), api.ThreadStatusArchived)

	f.OtherClient.WaitForMessageCount(mailserver.Inbox, 0)
	f.AssertMoved(mailserver.Inbox, mailserver.Archive, api.ThreadStatusArchived)
}

func TestSyncDoesNotDownloadAMovedMessageAgain(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t))
	f.ConnectWithThread(mailserver.Inbox)

	f.OtherClient.MoveMessages(mailserver.Inbox, mailserver.Archive)
	f.WaitForFullSync()

	assert.Equal(t, 1, f.countCommands("FETCH BODY"))
}

func TestSyncForgetsTheCopiesInADeletedIMAPMailbox(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithPolling))
	f.ConnectWithThread(mailserver.Archive)
	f.OtherClient.CopyMessages(mailserver.Archive, mailserver.Trash)

	f.OtherClient.Run(func(client *imapclient.Client) error { return client.Delete(mailserver.Archive).Wait() })

	f.WaitForThread(syncsuite.Subject, syncsuite.HasStatus(api.ThreadStatusTrashed))
}
