package syncsuite

import (
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

// outboundTests cover what the user does in Dunlin and must reach the provider.
var outboundTests = map[string]func(*testing.T, *Fixture){
	"read state reaches the provider": func(_ *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(inbox)

		for _, isRead := range []bool{true, false} {
			f.UpdateThread(thread.ID, api.ThreadUpdate{IsRead: &isRead})
			f.OtherClient.WaitForSeenFlag(inbox, isRead)
		}
	},

	"archive moves the message": func(_ *testing.T, f *Fixture) {
		f.SetStatus(f.ConnectWithThread(inbox), api.ThreadStatusArchived)

		f.AssertMoved(inbox, f.Archive, api.ThreadStatusArchived)
	},

	"delete moves the message": func(_ *testing.T, f *Fixture) {
		f.SetStatus(f.ConnectWithThread(f.Archive), api.ThreadStatusTrashed)

		f.AssertMoved(f.Archive, f.Trash, api.ThreadStatusTrashed)
	},

	"report spam moves the message": func(_ *testing.T, f *Fixture) {
		f.SetStatus(f.ConnectWithThread(inbox), api.ThreadStatusSpam)

		f.AssertMoved(inbox, f.Junk, api.ThreadStatusSpam)
	},

	"return to the inbox moves the message": func(_ *testing.T, f *Fixture) {
		f.SetStatus(f.ConnectWithThread(f.Archive), api.ThreadStatusOpen)

		f.AssertMoved(f.Archive, inbox, api.ThreadStatusOpen)
	},

	"sent mail stays in Sent when it goes to the inbox": func(t *testing.T, f *Fixture) {
		f.SetStatus(f.ConnectWithThread(f.Sent), api.ThreadStatusOpen)

		f.OtherClient.WaitForMessageCount(inbox, 1)
		assert.Len(t, f.OtherClient.ListMessages(f.Sent), 1)
	},

	"mail that leaves Junk gets its body": func(t *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(f.Junk)

		f.SetStatus(thread, api.ThreadStatusOpen)

		f.AssertMoved(f.Junk, inbox, api.ThreadStatusOpen)
		assert.Contains(t, f.GetThread(thread.ID).Messages[0].BodyText, body)
	},

	"the last of several quick changes wins": func(_ *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(inbox)

		for _, status := range []api.ThreadStatus{api.ThreadStatusTrashed, api.ThreadStatusOpen, api.ThreadStatusSpam, api.ThreadStatusArchived} {
			f.SetStatus(thread, status)
		}

		f.AssertMoved(inbox, f.Archive, api.ThreadStatusArchived)
	},

	"archive does not expunge what another client flagged": func(t *testing.T, f *Fixture) {
		f.OtherClient.AppendEmail(inbox, harness.Email{Subject: "Flagged"}, imap.FlagDeleted)
		f.SetStatus(f.ConnectWithThread(inbox), api.ThreadStatusArchived)
		f.WaitForFullSync()

		f.OtherClient.StoreFlag(inbox, imap.StoreFlagsDel, imap.FlagDeleted)

		assert.Contains(t, string(f.OtherClient.ListMessages(inbox)[0].Raw), "Flagged")
	},

	"reply and its Sent copy are one message": func(t *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(inbox)

		f.SendDraft(apiclient.NewReplyInput(thread))
		f.Harness.Clock.Advance(time.Minute)

		f.OtherClient.WaitForMessageCount(f.Sent, 1)
		f.WaitForFullSync()
		assert.Len(t, f.GetThread(thread.ID).Messages, 2)
	},

	"a late Sent copy of the provider replaces ours": func(t *testing.T, f *Fixture) {
		providerCopy := f.sendAndWaitForSentCopy()

		f.OtherClient.AppendRaw(f.Sent, providerCopy, f.Harness.Clock.Now(), imap.FlagSeen)
		f.WaitForFullSync()

		messages := f.OtherClient.ListMessages(f.Sent)
		require.Len(t, messages, 1)
		assert.Equal(t, providerCopy, messages[0].Raw)
	},

	"only our own Sent copy is deleted": func(t *testing.T, f *Fixture) {
		providerCopy := f.sendAndWaitForSentCopy()

		for range 2 {
			f.OtherClient.AppendRaw(f.Sent, providerCopy, f.Harness.Clock.Now(), imap.FlagSeen)
		}
		f.WaitForFullSync()

		assert.Len(t, f.OtherClient.ListMessages(f.Sent), 2)
	},

	"our Sent copy stays when another client duplicates it": func(t *testing.T, f *Fixture) {
		f.sendAndWaitForSentCopy()

		f.OtherClient.AppendRaw(f.Sent, f.OtherClient.ListMessages(f.Sent)[0].Raw, f.Harness.Clock.Now(), imap.FlagSeen)
		f.WaitForFullSync()

		assert.Len(t, f.OtherClient.ListMessages(f.Sent), 2)
	},
}

// sendAndWaitForSentCopy returns the bytes that the SMTP server received.
func (f *Fixture) sendAndWaitForSentCopy() []byte {
	f.T.Helper()
	f.Connect()
	f.SendDraft(apiclient.NewDraftInput(f.MailboxID))
	f.Harness.Clock.Advance(time.Minute)
	f.OtherClient.WaitForMessageCount(f.Sent, 1)
	smtpAccount, _ := f.Harness.MailServer.FindAccount(f.Address)
	return smtpAccount.ListSubmissions()[0].Raw
}

// AssertMoved checks that the one email went from source to destination, and that a later sync keeps its status.
func (f *Fixture) AssertMoved(source, destination string, expected api.ThreadStatus) {
	f.T.Helper()
	f.OtherClient.WaitForMessageCount(destination, 1)
	f.WaitForFullSync()
	assert.Empty(f.T, f.OtherClient.ListMessages(source))
	assert.Len(f.T, f.OtherClient.ListMessages(destination), 1)
	thread := f.WaitForThread(Subject)
	assert.Equal(f.T, expected, thread.Status)
	assert.Equal(f.T, 1, thread.MessageCount)
}
