package integration

import (
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

func listMailboxes(client *apiclient.Client) []api.Mailbox {
	return apiclient.Get[api.MailboxList](client, "/mailboxes").Items
}

func addMailAccount(h *harness.Harness, address string) api.MailboxCreation {
	return harness.NewMailboxCreation(h.MailServer.AddAccount(address, harness.AccountPassword))
}

// reserveClosedPort returns a port that refuses connections. It is the local end of a connection
// to the mail server, so that no parallel test can listen on it.
func reserveClosedPort(h *harness.Harness) int {
	dialer := net.Dialer{LocalAddr: &net.TCPAddr{IP: net.ParseIP(mailserver.Host)}}
	connection, err := dialer.Dial("tcp", net.JoinHostPort(mailserver.Host, strconv.Itoa(h.MailServer.SMTPPort)))
	require.NoError(h.T, err)
	h.T.Cleanup(func() { _ = connection.Close() })
	return int(netip.MustParseAddrPort(connection.LocalAddr().String()).Port())
}

func TestMailboxConnectsWithPastedSettingsOverSTARTTLS(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	mara := h.SignIn("mara@studio.example")
	creation := addMailAccount(h, "mara@studio.example")
	creation.Address, creation.Username, creation.Password = " Mara@Studio.Example ", "mara@studio.example ", creation.Password+"\n"
	creation.IMAPHost, creation.IMAPPort, creation.UseTLS = "imap://127.0.0.1/", h.MailServer.IMAPStartTLSPort, false
	creation.SMTPHost, creation.SMTPPort, creation.SMTPUseTLS = " 127.0.0.1 ", h.MailServer.SMTPStartTLSPort, false

	created := apiclient.Call[api.Mailbox](mara, http.MethodPost, "/mailboxes", creation)

	assert.Equal(t, "mara@studio.example", created.Address)
	assert.Equal(t, api.SyncStateSyncing, created.SyncState)
	mara.WaitForSyncState(created.ID, api.SyncStateOk)
}

func TestFailedConnectionTestNamesTheCauseAndTheField(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	mara := h.SignIn("mara@studio.example")
	valid := addMailAccount(h, "mara@studio.example")
	closedPort := reserveClosedPort(h)

	for _, testCase := range []struct {
		field  string
		code   api.ErrorCode
		change func(*api.MailboxCreation)
	}{
		{"address", api.ErrorCodeInvalidEmail, func(c *api.MailboxCreation) { c.Address = "mara" }},
		{"imapHost", api.ErrorCodeInvalidHost, func(c *api.MailboxCreation) { c.IMAPHost = "not a host" }},
		{"imapHost", api.ErrorCodeIMAPUnreachable, func(c *api.MailboxCreation) { c.IMAPPort = closedPort }},
		{"useTls", api.ErrorCodeIMAPTLSFailed, func(c *api.MailboxCreation) { c.IMAPPort = h.MailServer.IMAPStartTLSPort }},
		{"password", api.ErrorCodeIMAPAuthFailed, func(c *api.MailboxCreation) { c.Password = "wrong" }},
		{"smtpHost", api.ErrorCodeSMTPUnreachable, func(c *api.MailboxCreation) { c.SMTPPort = closedPort }},
		{"smtpUseTls", api.ErrorCodeSMTPTLSFailed, func(c *api.MailboxCreation) { c.SMTPPort = h.MailServer.SMTPStartTLSPort }},
		{"password", api.ErrorCodeSMTPAuthFailed, func(c *api.MailboxCreation) { c.SMTPUsername = new("nobody") }},
	} {
		creation := valid
		testCase.change(&creation)

		actual := mara.RequireError(http.MethodPost, "/mailboxes", creation)

		assert.Equal(t, map[string]api.ErrorCode{testCase.field: testCase.code}, actual.Fields)
	}
	assert.Empty(t, listMailboxes(mara))
}

func TestMailServerOutsideTheAllowedNetworksIsRefused(t *testing.T) {
	t.Parallel()
	h := harness.Start(t, func(h *harness.Harness) { h.Dependencies.MailDialer.AllowedNetworks = nil })

	actual := h.SignIn("mara@studio.example").RequireError(http.MethodPost, "/mailboxes", addMailAccount(h, "mara@studio.example"))

	assert.Equal(t, api.ErrorCodeIMAPHostNotAllowed, actual.Code)
}

func TestMailboxPasswordIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)

	var stored model.Mailbox
	require.NoError(t, f.DB.Take(&stored).Error)

	assert.NotContains(t, string(stored.EncryptedCredentials), harness.AccountPassword)
	assert.Empty(t, f.ListTablesContaining(harness.AccountPassword))
}

func TestMailboxCannotBeConnectedTwice(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	creation := harness.NewMailboxCreation(f.mailbox.Account)
	creation.Address = "MARA@studio.example"

	assert.Equal(t, api.ErrorCodeMailboxAlreadyConnected, f.client.RequireError(http.MethodPost, "/mailboxes", creation).Code)
}

func TestSimultaneousConnectionsStopAtTenMailboxes(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	mara := h.SignIn("mara@studio.example")

	statuses := make(chan int)
	for index := range 12 {
		creation := addMailAccount(h, fmt.Sprintf("mara%d@studio.example", index))
		go func() { statuses <- mara.Send(http.MethodPost, "/mailboxes", creation).Status }()
	}

	countByStatus := map[int]int{}
	for range 12 {
		countByStatus[<-statuses]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusConflict: 2}, countByStatus)
}

func TestReconnectingWithANewPasswordResumesSync(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.mailbox.Account.SetPassword("changed")
	f.mailbox.Account.DropIMAPConnections()
	f.advanceClockUntil("the mailbox has an authError", func() bool { return listMailboxes(f.client)[0].SyncState == api.SyncStateAuthError })

	f.client.RequireSuccess(http.MethodPut, f.getMailboxPath()+"/connection", harness.NewMailboxCreation(f.mailbox.Account))

	assert.Nil(t, f.client.WaitForSyncState(f.mailbox.ID, api.SyncStateOk).SyncErrorCode)
	f.mailbox.ReceiveEmail(harness.Email{Subject: "After reconnecting"})
}

func TestFailedReconnectionKeepsTheWorkingCredentials(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	settings := harness.NewMailboxCreation(f.mailbox.Account)
	settings.Password = "wrong"

	f.client.RequireError(http.MethodPut, f.getMailboxPath()+"/connection", settings)
	f.client.SendDraft(f.newInput())

	assert.Len(t, f.mailbox.Account.ListSubmissions(), 1)
}

func TestRestartWithANewKeyRotatesCredentials(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	newKey := encryption.Key{2}
	newKeyring, err := encryption.NewKeyring([]encryption.Key{newKey})
	require.NoError(t, err)

	f.StopServer()
	f.Config.EncryptionKeys = append([]encryption.Key{newKey}, f.Config.EncryptionKeys...)
	f.StartServer()

	testinfra.WaitUntil(t, "the new key alone decrypts the credentials", func() bool {
		var stored model.Mailbox
		require.NoError(t, f.DB.Take(&stored).Error)
		_, _, err := newKeyring.Decrypt(stored.EncryptedCredentials, stored.ID[:])
		return err == nil
	})
}
