package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/harness"
	"dunlin/server/test/syncsuite"
	"dunlin/server/test/tcpproxy"
	"dunlin/server/test/testinfra"
)

var withoutIMAPMove = harness.WithMailServer(mailserver.Config{HiddenCapabilities: []imap.Cap{imap.CapMove}})

func TestSyncDeletesNothingWhenTheCopyIsRefused(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, withoutIMAPMove))
	thread := f.ConnectWithThread(mailserver.Inbox)
	f.failCommand("COPY", newIMAPRefusal(imap.ResponseCodeOverQuota, "Quota exceeded"))

	f.SetStatus(thread, api.ThreadStatusArchived)
	f.WaitForFullSync()

	assert.Positive(t, f.countCommands("COPY"))
	assert.Len(t, f.OtherClient.ListMessages(mailserver.Inbox), 1)
}

func TestSyncKeepsARefusedChangeUntilItSucceeds(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithPolling))
	thread := f.ConnectWithThread(mailserver.Inbox)
	f.failCommand("MOVE", newIMAPRefusal(imap.ResponseCodeOverQuota, "Quota exceeded"))

	f.SetStatus(thread, api.ThreadStatusArchived)
	f.WaitForFullSync()

	assert.Equal(t, api.ThreadStatusArchived, f.WaitForThread(syncsuite.Subject).Status)
	f.account.SetIMAPHook(nil)
	f.AssertMoved(mailserver.Inbox, mailserver.Archive, api.ThreadStatusArchived)
}

func TestSyncDeliversNewMailWhileAChangeKeepsFailing(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t))
	f.failCommand("MOVE", mailserver.ErrDropConnection)
	f.SetStatus(f.ConnectWithThread(mailserver.Inbox), api.ThreadStatusArchived)

	f.OtherClient.AppendEmail(mailserver.Inbox, harness.Email{Subject: "Later"})

	f.WaitForThread("Later")
}

func TestSyncDoesNotRepeatTheCopyOfAnInterruptedMove(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, withoutIMAPMove))
	thread := f.ConnectWithThread(mailserver.Inbox)
	f.dropConnectionAt("STORE", 1)

	f.SetStatus(thread, api.ThreadStatusArchived)

	f.AssertMoved(mailserver.Inbox, mailserver.Archive, api.ThreadStatusArchived)
}

func TestSyncSendsNoCommandThatTheServerDoesNotAdvertise(t *testing.T) {
	t.Parallel()
	config := mailserver.Config{HiddenCapabilities: []imap.Cap{imap.CapMove, imap.CapUIDPlus, imap.CapIdle}}
	f := newSyncFixture(t, harness.Start(t, harness.WithMailServer(config)))

	f.SetStatus(f.ConnectWithThread(mailserver.Inbox), api.ThreadStatusArchived)

	f.AssertMoved(mailserver.Inbox, mailserver.Archive, api.ThreadStatusArchived)
	for _, command := range []string{"MOVE", "EXPUNGE", "IDLE"} {
		assert.Zero(t, f.countCommands(command), command)
	}
}

func TestSyncPollsWhenIdleIsRefused(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithPolling))
	f.failCommand("IDLE", newIMAPRefusal("", "IDLE is not allowed"))
	f.Connect()

	f.OtherClient.AppendEmail(mailserver.Inbox, harness.Email{Subject: syncsuite.Subject})

	f.WaitForThread(syncsuite.Subject)
	f.WaitForFullSync()
	assert.Equal(t, 1, f.countCommands("IDLE"))
}

func TestSyncReplacesASilentConnection(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithPolling, func(h *harness.Harness) { h.Config.Sync.ResponseTimeout = time.Second }))
	f.Connect()

	f.Proxy.SetMode(tcpproxy.Silent)
	testinfra.WaitUntil(t, "the watcher gives up", func() bool { return f.account.CountIMAPConnections() == 0 })
	f.Proxy.SetMode(tcpproxy.Up)

	f.OtherClient.AppendEmail(mailserver.Inbox, harness.Email{Subject: syncsuite.Subject})
	f.WaitForThread(syncsuite.Subject)
}

func TestSyncReportsThrottlingAsAnErrorAndNotAnAuthError(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t))
	f.Connect()

	f.failCommand("LOGIN", newIMAPRefusal(imap.ResponseCodeAlert, "Account exceeded command or bandwidth limits. (Failure)"))
	f.account.DropIMAPConnections()

	assert.Equal(t, new(api.ErrorCodeProviderThrottled), f.WaitForSyncState(f.MailboxID, api.SyncStateError).SyncErrorCode)
}

func TestSyncStoresTheHeaderOfAMessageThatTheProviderCannotDeliver(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithPolling))
	f.failCommand("FETCH BODY", newIMAPRefusal("", "The requested message could not be converted"))

	thread := f.ConnectWithThread(mailserver.Inbox)

	assert.Equal(t, new(api.MessageNoticeUnparsable), f.GetThread(thread.ID).Messages[0].Notice)
}

func TestSyncFetchesAMessageAgainThatItCouldNotList(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithPolling))
	f.Connect()
	f.failCommand("FETCH HEADER", newIMAPRefusal("", "Some messages could not be FETCHed"))
	f.OtherClient.AppendEmail(mailserver.Inbox, harness.Email{Subject: syncsuite.Subject})
	f.WaitForFullSync()

	f.account.SetIMAPHook(nil)

	f.WaitForThread(syncsuite.Subject)
}

func TestSyncDisconnectsFromARemovedMailbox(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, syncsuite.WithoutPolling))
	f.Connect()

	f.RequireSuccess(http.MethodDelete, "/mailboxes/"+f.MailboxID.String(), nil)

	testinfra.WaitUntil(t, "no connection is left", func() bool { return f.account.CountIMAPConnections() == 0 })
}
