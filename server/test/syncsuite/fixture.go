package syncsuite

import (
	"net"
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/dev/standin"
	"dunlin/server/internal/model"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/tcpproxy"
	"dunlin/server/test/testinfra"
)

// Fixture is a signed-in user whose account at the provider is not connected yet.
type Fixture struct {
	*apiclient.Client
	Profile
	Harness *harness.Harness
	// Proxy carries Dunlin's IMAP connections, but not those of OtherClient.
	Proxy       *tcpproxy.Proxy
	OtherClient OtherClient
	Address     string
	MailboxID   uuid.UUID

	provider Provider
	creation api.MailboxCreation
}

// NewFixture creates a user and an empty account.
func NewFixture(t *testing.T, h *harness.Harness, provider Provider, profile Profile) *Fixture {
	address := uuid.NewString() + "@studio.example"
	imapEndpoint := provider.CreateAccount(address)
	smtpAccount, exists := h.MailServer.FindAccount(address)
	if !exists {
		smtpAccount = h.MailServer.AddAccount(address, imapEndpoint.Password)
	}
	proxy := tcpproxy.Start(t, net.JoinHostPort(imapEndpoint.Host, strconv.Itoa(imapEndpoint.Port)))
	imapEndpoint.Port = int(proxy.Address.Port())
	return &Fixture{
		Client:      apiclient.New(t, h.URL, nil).SignIn(address, func() string { return h.ReadSignInCode(address) }),
		Profile:     profile,
		Harness:     h,
		Proxy:       proxy,
		OtherClient: OtherClient{t: t, provider: provider, address: address, clock: h.Clock},
		Address:     address,
		provider:    provider,
		creation:    standin.NewMailboxCreation(imapEndpoint, smtpAccount.GetSMTPEndpoint()),
	}
}

// StartFirstSync connects the account until the test ends.
func (f *Fixture) StartFirstSync() {
	f.T.Helper()
	f.MailboxID = apiclient.Call[api.Mailbox](f.Client, http.MethodPost, "/mailboxes", f.creation).ID
	f.T.Cleanup(func() { f.QueryMailbox().Update("encrypted_credentials", nil) })
}

// Connect returns when the first sync is complete and the watcher runs.
func (f *Fixture) Connect() {
	f.T.Helper()
	f.StartFirstSync()
	f.WaitForSyncState(f.MailboxID, api.SyncStateOk)
	f.runSync()
}

// ConnectWithThread connects an account that has one email in imapMailbox.
func (f *Fixture) ConnectWithThread(imapMailbox string) api.Thread {
	f.T.Helper()
	f.OtherClient.AppendEmail(imapMailbox, harness.Email{Subject: Subject, MessageID: MessageID, Body: body})
	f.Connect()
	return f.WaitForThread(Subject)
}

// RequestSync is a pull to refresh.
func (f *Fixture) RequestSync() {
	f.T.Helper()
	f.RequireSuccess(http.MethodPost, "/mailbox-syncs", nil)
}

// WaitForFullSync returns after a sync that began after the call. The first one may have begun before.
func (f *Fixture) WaitForFullSync() {
	f.T.Helper()
	f.runSync()
	f.runSync()
}

func (f *Fixture) runSync() {
	f.T.Helper()
	require.NoError(f.T, f.QueryMailbox().Update("last_sync_at", nil).Error)
	f.RequestSync()
	testinfra.WaitUntil(f.T, "a sync has completed", func() bool {
		var mailbox model.Mailbox
		require.NoError(f.T, f.QueryMailbox().Take(&mailbox).Error)
		return mailbox.LastSyncAt != nil
	})
}

// QueryMailbox selects the mailbox's row.
func (f *Fixture) QueryMailbox() *gorm.DB {
	return f.Harness.DB.Model(&model.Mailbox{}).Where("id = ?", f.MailboxID)
}

// SetStatus changes a thread's status as the user.
func (f *Fixture) SetStatus(thread api.Thread, status api.ThreadStatus) {
	f.T.Helper()
	f.UpdateThread(thread.ID, api.ThreadUpdate{Status: &status})
}

// The email of ConnectWithThread.
const (
	Subject   = "Contract"
	MessageID = "contract@client.example"
	body      = "Please countersign."
)

// HasStatus is a condition for WaitForThread.
func HasStatus(status api.ThreadStatus) func(api.Thread) bool {
	return func(thread api.Thread) bool { return thread.Status == status }
}

func hasReadState(isRead bool) func(api.Thread) bool {
	return func(thread api.Thread) bool { return thread.IsRead == isRead }
}

func hasMessageCount(count int) func(api.Thread) bool {
	return func(thread api.Thread) bool { return thread.MessageCount == count }
}
