package syncsuite

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/tcpproxy"
	"dunlin/server/test/testinfra"
)

// recoveryTests cover lost connections and invalidated state.
var recoveryTests = map[string]func(*testing.T, *Fixture){
	"outage is shown as an error until it ends": func(t *testing.T, f *Fixture) {
		f.Connect()

		f.Proxy.SetMode(tcpproxy.Down)
		assert.Equal(t, new(api.ErrorCodeIMAPUnreachable), f.WaitForSyncState(f.MailboxID, api.SyncStateError).SyncErrorCode)
		f.Proxy.SetMode(tcpproxy.Up)
		assert.Nil(t, f.WaitForSyncState(f.MailboxID, api.SyncStateOk).SyncErrorCode)
	},

	"changes made during an outage are applied after it": func(_ *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(inbox)

		f.runDuringOutage(func() {
			f.UpdateThread(thread.ID, api.ThreadUpdate{IsRead: new(true), Status: new(api.ThreadStatusArchived)})
		})

		f.AssertMoved(inbox, f.Archive, api.ThreadStatusArchived)
		f.OtherClient.WaitForSeenFlag(f.Archive, true)
	},

	"changes follow a message that another client moved during an outage": func(_ *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(inbox)

		f.runDuringOutage(func() {
			f.OtherClient.MoveMessages(inbox, f.Archive)
			f.UpdateThread(thread.ID, api.ThreadUpdate{IsRead: new(true), Status: new(api.ThreadStatusTrashed)})
		})

		f.AssertMoved(f.Archive, f.Trash, api.ThreadStatusTrashed)
		f.OtherClient.WaitForSeenFlag(f.Trash, true)
	},

	"mail from an outage arrives after it": func(_ *testing.T, f *Fixture) {
		f.Connect()

		f.runDuringOutage(func() { f.OtherClient.AppendEmail(inbox, harness.Email{Subject: Subject}) })

		f.WaitForThread(Subject)
	},

	"UIDVALIDITY change keeps each thread with its overrides": func(t *testing.T, f *Fixture) {
		f.UpdateThread(f.ConnectWithThread(inbox).ID, api.ThreadUpdate{
			Category: new(api.CategoryFinance), Status: new(api.ThreadStatusSnoozed), SnoozeUntil: new(f.Harness.Clock.Now().Add(time.Hour)),
		})
		expected := f.WaitForThread(Subject, apiclient.IsTriaged)

		f.changeUIDValidity()

		assert.Equal(t, []api.Thread{expected}, f.ListThreads(""))
	},

	"UIDVALIDITY change does not hide a removal": func(t *testing.T, f *Fixture) {
		f.ConnectWithThread(inbox)
		f.Proxy.SetMode(tcpproxy.Down)
		f.OtherClient.ExpungeMessages(inbox)

		f.changeUIDValidity()

		assert.Equal(t, api.ThreadStatusArchived, f.WaitForThread(Subject).Status)
	},

	"pending change survives a UIDVALIDITY change": func(_ *testing.T, f *Fixture) {
		thread := f.ConnectWithThread(inbox)
		f.Proxy.SetMode(tcpproxy.Down)
		f.SetStatus(thread, api.ThreadStatusArchived)

		f.changeUIDValidity()

		f.AssertMoved(inbox, f.Archive, api.ThreadStatusArchived)
	},

	"sync logs in with XOAUTH2": func(_ *testing.T, f *Fixture) {
		f.Connect()

		f.replaceAccessToken(accessTokenPrefix + f.Address)

		f.OtherClient.AppendEmail(inbox, harness.Email{Subject: Subject})
		f.WaitForThread(Subject)
	},

	"rejected XOAUTH2 token asks for a reconnect": func(_ *testing.T, f *Fixture) {
		f.Connect()

		f.replaceAccessToken("revoked")

		f.WaitForSyncState(f.MailboxID, api.SyncStateAuthError)
	},
}

func (f *Fixture) runDuringOutage(action func()) {
	f.Proxy.SetMode(tcpproxy.Down)
	action()
	f.Proxy.SetMode(tcpproxy.Up)
}

// changeUIDValidity returns when INBOX has been imported again.
func (f *Fixture) changeUIDValidity() {
	f.runDuringOutage(func() { require.NoError(f.T, f.provider.ChangeUIDValidity(f.Address)) })
	f.WaitForFullSync()
	testinfra.WaitUntil(f.T, "the import is complete", func() bool {
		var remainingCount int64
		query := f.Harness.DB.Model(&ingest.IMAPMailbox{}).Where("mailbox_id = ? AND NOT is_imported", f.MailboxID)
		require.NoError(f.T, query.Count(&remainingCount).Error)
		return remainingCount == 0
	})
}

// replaceAccessToken leaves the mailbox without a password, as if it had been connected by OAuth.
func (f *Fixture) replaceAccessToken(accessToken string) {
	keyring, err := encryption.NewKeyring(f.Harness.Config.EncryptionKeys)
	require.NoError(f.T, err)
	ciphertext, err := credential.NewStore(f.Harness.Infrastructure, keyring, nil).EncryptSecret(f.MailboxID, credential.Secret{AccessToken: accessToken})
	require.NoError(f.T, err)
	f.runDuringOutage(func() {
		require.NoError(f.T, f.QueryMailbox().Updates(map[string]any{"encrypted_credentials": ciphertext, "connection_id": uuid.New()}).Error)
	})
}
