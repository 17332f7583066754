package syncsuite

import (
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

const inbox = mailserver.Inbox

// inboundTests cover what happens at the provider and must show in Dunlin.
var inboundTests = map[string]func(*testing.T, *Fixture){
	"first sync derives each status from the IMAP mailbox": func(t *testing.T, f *Fixture) {
		expected := map[string]api.ThreadStatus{
			inbox: api.ThreadStatusOpen, f.Sent: api.ThreadStatusArchived, f.Archive: api.ThreadStatusArchived,
			f.Trash: api.ThreadStatusTrashed, f.Junk: api.ThreadStatusSpam,
		}
		for imapMailbox := range expected {
			f.OtherClient.AppendEmail(imapMailbox, harness.Email{Subject: imapMailbox})
		}

		f.StartFirstSync()
		f.WaitForSyncState(f.MailboxID, api.SyncStateOk)

		actual := map[string]api.ThreadStatus{}
		for _, thread := range f.ListThreads("") {
			actual[thread.Subject] = thread.Status
		}
		assert.Equal(t, expected, actual)
	},

	"mail in a new IMAP mailbox becomes searchable": func(t *testing.T, f *Fixture) {
		f.Connect()
		f.OtherClient.Run(func(client *imapclient.Client) error { return client.Create("Clients/Müller", nil).Wait() })
		f.OtherClient.AppendEmail("Clients/Müller", harness.Email{Subject: Subject, Body: body})

		f.RequestSync()

		f.WaitForThread(Subject, HasStatus(api.ThreadStatusArchived))
		assert.Len(t, f.ListThreads("query=countersign"), 1)
	},

	"new mail arrives without a request": func(_ *testing.T, f *Fixture) {
		f.Connect()

		f.OtherClient.AppendEmail(inbox, harness.Email{Subject: Subject})

		f.WaitForThread(Subject, apiclient.IsTriaged)
	},

	"sync marks nothing as read": func(t *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)

		assert.False(t, f.OtherClient.ListMessages(inbox)[0].IsSeen)
	},

	"read state follows another client": func(_ *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)

		f.OtherClient.StoreFlag(inbox, imap.StoreFlagsAdd, imap.FlagSeen)
		f.WaitForThread(Subject, hasReadState(true))
		f.OtherClient.StoreFlag(inbox, imap.StoreFlagsDel, imap.FlagSeen)
		f.WaitForThread(Subject, hasReadState(false))
	},

	"status follows another client": func(_ *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)
		moveAndExpect := func(source, destination string, expected api.ThreadStatus) {
			f.OtherClient.MoveMessages(source, destination)
			f.RequestSync()
			f.WaitForThread(Subject, HasStatus(expected), hasMessageCount(1))
		}

		moveAndExpect(inbox, f.Archive, api.ThreadStatusArchived)
		moveAndExpect(f.Archive, f.Junk, api.ThreadStatusSpam)
		moveAndExpect(f.Junk, f.Trash, api.ThreadStatusTrashed)
		moveAndExpect(f.Trash, inbox, api.ThreadStatusOpen)
	},

	"expunged mail stays as an archived thread": func(_ *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)

		f.OtherClient.ExpungeMessages(inbox)

		f.WaitForThread(Subject, HasStatus(api.ThreadStatusArchived), hasReadState(false))
	},

	"mail flagged as deleted leaves the inbox until the flag is removed": func(_ *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)

		f.OtherClient.StoreFlag(inbox, imap.StoreFlagsAdd, imap.FlagDeleted)
		f.WaitForThread(Subject, HasStatus(api.ThreadStatusArchived))
		f.OtherClient.StoreFlag(inbox, imap.StoreFlagsDel, imap.FlagDeleted)
		f.WaitForThread(Subject, HasStatus(api.ThreadStatusOpen))
	},

	"reply from another client joins the thread": func(t *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)

		f.OtherClient.AppendEmail(f.Sent, harness.Email{From: f.Address, To: "priya@client.example", InReplyTo: MessageID})
		f.RequestSync()

		assert.True(t, f.WaitForThread(Subject, hasMessageCount(2)).HasOutgoing)
	},

	"reply reopens an archived thread": func(_ *testing.T, f *Fixture) {
		f.ConnectWithThread(f.Archive)

		f.OtherClient.AppendEmail(inbox, harness.Email{InReplyTo: MessageID})

		f.WaitForThread(Subject, HasStatus(api.ThreadStatusOpen))
	},

	"different emails with one Message-ID both appear": func(_ *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)

		f.OtherClient.AppendEmail(inbox, harness.Email{Subject: Subject, MessageID: MessageID, Body: "Please disregard."})

		f.WaitForThread(Subject, hasMessageCount(2))
	},

	"absurd date gives way to the time of arrival": func(t *testing.T, f *Fixture) {
		receivedAt := f.Harness.Clock.Now().Add(-48 * time.Hour)
		headers := map[string]string{"Date": "Thu, 01 Jan 2099 00:00:00 +0000"}
		f.OtherClient.AppendEmail(inbox, harness.Email{Subject: Subject, Date: receivedAt, Headers: headers})

		f.Connect()

		assert.Equal(t, receivedAt, f.WaitForThread(Subject).LastMessageAt.UTC())
	},

	"malformed emails do not stop the sync": func(t *testing.T, f *Fixture) {
		malformed := []string{
			"no header at all",
			"Subject: \xff\xfe\x00\r\n\r\n\x00\xc3",
			"Subject: Truncated\r\nContent-Type: multipart/mixed; boundary=part\r\n\r\n--part\r\nContent-Type",
		}
		for _, raw := range malformed {
			f.OtherClient.AppendRaw(inbox, []byte(raw), f.Harness.Clock.Now())
		}

		f.ConnectWithThread(inbox)

		assert.Len(t, f.ListThreads(""), len(malformed)+1)
	},

	"Trash is synced by header only": func(t *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(f.Trash)

		assert.Equal(t, new(api.MessageNoticeHeadersOnly), f.GetThread(thread.ID).Messages[0].Notice)
	},
}
