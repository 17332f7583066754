package mailserver

import (
	"bytes"
	"fmt"
	"net"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"

	"dunlin/server/internal/mail"
)

// The names of INBOX and the StandardMailboxes.
const (
	Inbox   = "INBOX"
	Sent    = "Sent"
	Archive = "Archive"
	Trash   = "Trash"
	Junk    = "Junk"
)

// IMAPMailbox is a mailbox to create, with the attribute that LIST reports for it, if any.
type IMAPMailbox struct {
	Name      string
	Attribute imap.MailboxAttr
}

// StandardMailboxes returns the layout of an ordinary provider.
func StandardMailboxes() []IMAPMailbox {
	return []IMAPMailbox{
		{Sent, imap.MailboxAttrSent},
		{Archive, imap.MailboxAttrArchive},
		{Trash, imap.MailboxAttrTrash},
		{Junk, imap.MailboxAttrJunk},
	}
}

// Account is one user's mail.
type Account struct {
	Address string

	server            *Server
	user              *imapmemserver.User
	uidValidityOffset atomic.Uint32

	mutex         sync.Mutex
	password      string
	imapMailboxes []IMAPMailbox
	imapHook      IMAPHook
	sessions      map[*imapSession]struct{}
	smtpState
}

func newAccount(server *Server, address, password string, imapMailboxes []IMAPMailbox) *Account {
	account := &Account{
		Address:  address,
		server:   server,
		user:     imapmemserver.NewUser(address, ""),
		password: password,
		sessions: map[*imapSession]struct{}{},
	}
	for _, imapMailbox := range append([]IMAPMailbox{{Name: Inbox}}, imapMailboxes...) {
		// The only possible error is a repeated name.
		_ = account.createIMAPMailbox(imapMailbox)
	}
	return account
}

// SetPassword takes effect at the next login.
func (account *Account) SetPassword(password string) {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.password = password
}

// GetPassword returns the current password.
func (account *Account) GetPassword() string {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	return account.password
}

func (account *Account) hasPassword(password string) bool {
	return password != "" && password == account.GetPassword()
}

// GetIMAPEndpoint returns the account's settings for the implicit TLS listener.
func (account *Account) GetIMAPEndpoint() mail.Endpoint {
	return mail.Endpoint{Host: Host, Port: account.server.IMAPPort, UseTLS: true, Username: account.Address, Password: account.GetPassword()}
}

// Append stores raw in an IMAP mailbox. A zero receivedAt means now.
func (account *Account) Append(imapMailbox string, raw []byte, receivedAt time.Time, flags ...imap.Flag) error {
	if _, err := account.user.Append(imapMailbox, bytes.NewReader(raw), &imap.AppendOptions{Time: receivedAt, Flags: flags}); err != nil {
		return fmt.Errorf("append to %q of %s: %w", imapMailbox, account.Address, err)
	}
	return nil
}

// ListMessages returns the messages of an IMAP mailbox, oldest first.
func (account *Account) ListMessages(imapMailbox string) ([]Message, error) {
	client, err := account.OpenClient()
	if err != nil {
		return nil, err
	}
	defer client.Close()
	return FetchMessages(client, imapMailbox)
}

// OpenClient logs in as another mail client of the user. The IMAP hook does not apply to it.
func (account *Account) OpenClient() (*imapclient.Client, error) {
	server := account.server
	address := net.JoinHostPort(Host, strconv.Itoa(server.IMAPPort))
	return DialClient(address, server.NewDialer().NewTLSConfig(Host), account.Address, server.masterPassword)
}

func (account *Account) createIMAPMailbox(imapMailbox IMAPMailbox) error {
	if err := account.user.Create(imapMailbox.Name, nil); err != nil {
		return err
	}
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.imapMailboxes = append(account.imapMailboxes, imapMailbox)
	return nil
}
