//go:build conformance

package conformance

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/test/dovecot"
	"dunlin/server/test/harness"
	"dunlin/server/test/syncsuite"
)

type dovecotProvider struct{ *dovecot.Server }

func (provider dovecotProvider) CreateAccount(address string) mail.Endpoint {
	return provider.GetIMAPEndpoint(address)
}

func (provider dovecotProvider) ChangeUIDValidity(address string) error {
	return provider.SetUIDValidity(address, mailserver.Inbox, 42)
}

func TestSyncSuiteOnDovecot(t *testing.T) {
	syncsuite.Run(t, func(h *harness.Harness, profile syncsuite.Profile) syncsuite.Provider {
		config := dovecot.Config{Certificate: h.MailServer.Certificate, IMAPMailboxes: profile.ListIMAPMailboxes(), FindTokenOwner: syncsuite.FindTokenOwner}
		if profile.IsMinimal {
			config.Capabilities = "IMAP4rev1"
		}
		server, err := dovecot.Start(config)
		require.NoError(h.T, err)
		h.T.Cleanup(func() { assert.NoError(h.T, server.Close()) })
		return dovecotProvider{server}
	})
}
