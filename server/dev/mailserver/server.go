// Package mailserver is an in-memory mail provider on loopback, for the dev entry and for tests.
package mailserver

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"net"
	"net/netip"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-imap/v2"

	"dunlin/server/internal/mail"
)

// Host is the only address on which the server listens.
const Host = "127.0.0.1"

// Config describes a Server. A port of 0 selects a free one.
type Config struct {
	IMAPPort         int
	IMAPStartTLSPort int
	SMTPPort         int
	SMTPStartTLSPort int
	// CheckAccessToken reports whether an XOAUTH2 token is valid for username. Nil rejects every token.
	CheckAccessToken func(username, accessToken string) bool
	// HiddenCapabilities may name MOVE, UIDPLUS, IDLE and SPECIAL-USE.
	HiddenCapabilities []imap.Cap
}

// Server holds the accounts and their listeners.
type Server struct {
	// Config has the ports that were actually bound.
	Config
	Certificate Certificate

	// masterPassword logs in to any account and bypasses its IMAP hook.
	masterPassword string
	closers        []io.Closer

	mutex    sync.Mutex
	accounts map[string]*Account
}

// Start listens for IMAP and SMTP connections until Close is called.
func Start(config Config) (*Server, error) {
	certificate, err := NewCertificate()
	if err != nil {
		return nil, err
	}
	server := &Server{Config: config, Certificate: certificate, masterPassword: rand.Text(), accounts: map[string]*Account{}}
	if err := errors.Join(server.startIMAP(), server.startSMTP()); err != nil {
		return nil, errors.Join(err, server.Close())
	}
	return server, nil
}

// Close stops the listeners and closes their connections.
func (server *Server) Close() error {
	var errs []error
	for _, closer := range server.closers {
		if err := closer.Close(); !errors.Is(err, net.ErrClosed) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}

// NewDialer returns a dialer that reaches the server and trusts its certificate.
func (server *Server) NewDialer() mail.Dialer {
	return mail.Dialer{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix(Host + "/32")}, RootCAs: server.Certificate.RootCAs}
}

// AddAccount creates or replaces the account whose username is address. It has INBOX and
// imapMailboxes, which default to StandardMailboxes. An empty password permits XOAUTH2 only.
func (server *Server) AddAccount(address, password string, imapMailboxes ...IMAPMailbox) *Account {
	if imapMailboxes == nil {
		imapMailboxes = StandardMailboxes()
	}
	account := newAccount(server, address, password, imapMailboxes)
	account.uidValidityOffset.Store(uint32(time.Now().Unix()))

	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.accounts[strings.ToLower(address)] = account
	return account
}

// FindAccount looks up an account by its address, ignoring case.
func (server *Server) FindAccount(address string) (*Account, bool) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	account, exists := server.accounts[strings.ToLower(address)]
	return account, exists
}

// listen binds *port, and replaces a 0 with the port that the system chose.
func (server *Server) listen(port *int) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(Host, strconv.Itoa(*port)))
	if err != nil {
		return nil, fmt.Errorf("listen on mail port %d: %w", *port, err)
	}
	*port = int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	server.closers = append(server.closers, listener)
	return listener, nil
}
