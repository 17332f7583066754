// Package syncsuite holds the sync tests that must pass against every IMAP server. The integration
// tests run them on the in-memory server, and the conformance tests on Dovecot.
package syncsuite

import (
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2/imapclient"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/test/harness"
)

const accessTokenPrefix = "token-for-"

// Provider is the IMAP server under test.
type Provider interface {
	// CreateAccount returns the login to an account that has the IMAP mailboxes of the Profile.
	CreateAccount(address string) mail.Endpoint
	OpenClient(address string) (*imapclient.Client, error)
	// ChangeUIDValidity applies at least to INBOX.
	ChangeUIDValidity(address string) error
}

// Profile is a kind of provider.
type Profile struct {
	Name string
	// IsMinimal stands for no MOVE, UIDPLUS, IDLE, CONDSTORE or SPECIAL-USE.
	IsMinimal                  bool
	Sent, Archive, Trash, Junk string
}

// The profiles on which the suite runs.
var (
	StandardProfile = Profile{Name: "standard", Sent: mailserver.Sent, Archive: mailserver.Archive, Trash: mailserver.Trash, Junk: mailserver.Junk}
	MinimalProfile  = Profile{Name: "minimal", IsMinimal: true, Sent: "Éléments envoyés", Archive: "Архив", Trash: "Papierkorb", Junk: "迷惑メール"}
)

// ListIMAPMailboxes returns what an account has beside INBOX.
func (profile Profile) ListIMAPMailboxes() []mailserver.IMAPMailbox {
	if !profile.IsMinimal {
		return mailserver.StandardMailboxes()
	}
	return []mailserver.IMAPMailbox{{Name: profile.Sent}, {Name: profile.Archive}, {Name: profile.Trash}, {Name: profile.Junk}}
}

// FindTokenOwner returns the address that an XOAUTH2 token of the suite is valid for, or "".
func FindTokenOwner(accessToken string) string {
	_, address, _ := strings.Cut(accessToken, accessTokenPrefix)
	return address
}

// WithPolling makes the watcher poll often.
func WithPolling(h *harness.Harness) { h.Config.Sync.PollInterval = 300 * time.Millisecond }

// WithoutPolling leaves IDLE and sync requests as the only triggers of a sync.
func WithoutPolling(h *harness.Harness) { h.Config.Sync.PollInterval = time.Hour }

// Run runs the suite for each Profile. startProvider is called before the harness starts its server.
func Run(t *testing.T, startProvider func(*harness.Harness, Profile) Provider) {
	for _, profile := range []Profile{StandardProfile, MinimalProfile} {
		t.Run(profile.Name, func(t *testing.T) {
			var provider Provider
			h := harness.Start(t, func(h *harness.Harness) {
				provider = startProvider(h, profile)
				h.Config.AuthRequestsPerMinute = 1000
				if profile.IsMinimal {
					WithPolling(h)
				} else {
					WithoutPolling(h)
				}
			})
			for _, tests := range []map[string]func(*testing.T, *Fixture){inboundTests, outboundTests, recoveryTests} {
				for name, test := range tests {
					t.Run(name, func(t *testing.T) {
						t.Parallel()
						test(t, NewFixture(t, h, provider, profile))
					})
				}
			}
		})
	}
}
