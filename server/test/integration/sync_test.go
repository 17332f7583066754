package integration

import (
	"sync"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/test/harness"
	"dunlin/server/test/syncsuite"
)

// inMemoryProvider is a syncsuite.Provider on the harness's mail server.
type inMemoryProvider struct {
	server        *mailserver.Server
	imapMailboxes []mailserver.IMAPMailbox
}

func (provider inMemoryProvider) CreateAccount(address string) mail.Endpoint {
	return provider.server.AddAccount(address, harness.AccountPassword, provider.imapMailboxes...).GetIMAPEndpoint()
}

func (provider inMemoryProvider) OpenClient(address string) (*imapclient.Client, error) {
	return provider.getAccount(address).OpenClient()
}

func (provider inMemoryProvider) ChangeUIDValidity(address string) error {
	provider.getAccount(address).ChangeUIDValidity()
	return nil
}

func (provider inMemoryProvider) getAccount(address string) *mailserver.Account {
	account, _ := provider.server.FindAccount(address)
	return account
}

func TestSyncSuiteOnInMemoryServer(t *testing.T) {
	t.Parallel()
	syncsuite.Run(t, func(h *harness.Harness, profile syncsuite.Profile) syncsuite.Provider {
		config := mailserver.Config{CheckAccessToken: func(username, token string) bool { return syncsuite.FindTokenOwner(token) == username }}
		if profile.IsMinimal {
			config.HiddenCapabilities = []imap.Cap{imap.CapMove, imap.CapUIDPlus, imap.CapIdle, imap.CapSpecialUse}
		}
		harness.WithMailServer(config)(h)
		return inMemoryProvider{h.MailServer, profile.ListIMAPMailboxes()}
	})
}

// syncFixture is for the sync tests that need the in-memory server's hooks.
type syncFixture struct {
	*syncsuite.Fixture
	account *mailserver.Account

	mutex         sync.Mutex
	commandCounts map[string]int
}

func newSyncFixture(t *testing.T, h *harness.Harness, imapMailboxes ...mailserver.IMAPMailbox) *syncFixture {
	provider := inMemoryProvider{h.MailServer, imapMailboxes}
	f := &syncFixture{Fixture: syncsuite.NewFixture(t, h, provider, syncsuite.StandardProfile)}
	f.account = provider.getAccount(f.Address)
	f.interceptCommand("", nil)
	return f
}

// interceptCommand resets the command counts, and calls intercept with the number of each call of command.
func (f *syncFixture) interceptCommand(command string, intercept func(callNumber int) error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.commandCounts = map[string]int{}
	f.account.SetIMAPHook(func(received string) error {
		f.mutex.Lock()
		f.commandCounts[received]++
		callNumber := f.commandCounts[received]
		f.mutex.Unlock()
		if received != command {
			return nil
		}
		return intercept(callNumber)
	})
}

func (f *syncFixture) failCommand(command string, err error) {
	f.interceptCommand(command, func(int) error { return err })
}

func (f *syncFixture) dropConnectionAt(command string, faultyCallNumber int) {
	f.interceptCommand(command, func(callNumber int) error {
		if callNumber == faultyCallNumber {
			return mailserver.ErrDropConnection
		}
		return nil
	})
}

func (f *syncFixture) countCommands(command string) int {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.commandCounts[command]
}

func newIMAPRefusal(code imap.ResponseCode, text string) error {
	return &imap.Error{Type: imap.StatusResponseTypeNo, Code: code, Text: text}
}
