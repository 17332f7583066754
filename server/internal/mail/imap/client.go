// Package imap is the IMAP client adapter. It sends IMAP4rev1 commands only, and hides the
// differences between providers from package mailsync.
package imap

import (
	"context"
	"fmt"
	"time"

	goimap "github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"dunlin/server/internal/mail"
)

const testResponseTimeout = 15 * time.Second

// UID identifies a message within one IMAP mailbox and UIDVALIDITY.
type UID = goimap.UID

// Client is one authenticated connection. It is not safe for concurrent use.
type Client struct {
	protocol     *imapclient.Client
	connection   *timeoutConnection
	capabilities goimap.CapSet
	changes      chan struct{}
	// namespacePrefix starts the name of each IMAP mailbox that the client creates.
	namespacePrefix string
	isIdleRejected  bool
	selectedRole    Role
	selection       Selection
}

// Connect logs in to endpoint. The connection closes when ctx ends, or when the server stays silent
// for responseTimeout during a command. mail.GetCause classifies every error of the Client.
func Connect(ctx context.Context, dialer mail.Dialer, endpoint mail.Endpoint, responseTimeout time.Duration) (*Client, error) {
	connection, err := dialer.Dial(ctx, endpoint)
	if err != nil {
		return nil, err
	}
	client := &Client{connection: newTimeoutConnection(ctx, connection, responseTimeout), changes: make(chan struct{}, 1)}
	err = client.run("log in", func() error {
		if err := client.startProtocol(dialer, endpoint); err != nil {
			return err
		}
		return client.logIn(endpoint)
	})
	if err != nil {
		client.Close()
		return nil, err
	}
	return client, nil
}

// TestConnection logs in and selects INBOX, because some providers refuse an account only then.
func TestConnection(ctx context.Context, dialer mail.Dialer, endpoint mail.Endpoint) error {
	client, err := Connect(ctx, dialer, endpoint, testResponseTimeout)
	if err != nil {
		return err
	}
	defer client.Close()
	_, err = client.Select(Mailbox{Name: inboxName, Role: RoleInbox})
	return err
}

// Close drops the connection. It sends no CLOSE, which would expunge other clients' \Deleted messages.
func (client *Client) Close() {
	_ = client.connection.Close()
}

func (client *Client) startProtocol(dialer mail.Dialer, endpoint mail.Endpoint) error {
	options := &imapclient.Options{
		TLSConfig: dialer.NewTLSConfig(endpoint.Host),
		// These handlers run on the reader goroutine or hold it up, so they must never block.
		UnilateralDataHandler: &imapclient.UnilateralDataHandler{
			Expunge: func(uint32) { client.signalChange() },
			Mailbox: func(*imapclient.UnilateralDataMailbox) { client.signalChange() },
			Fetch: func(message *imapclient.FetchMessageData) {
				_, _ = readMessage(message, 0)
				client.signalChange()
			},
		},
	}
	if endpoint.UseTLS {
		client.protocol = imapclient.New(client.connection, options)
		return client.protocol.WaitGreeting()
	}
	protocol, err := imapclient.NewStartTLS(client.connection, options)
	if err != nil {
		return &mail.ConnectionError{Cause: mail.CauseTLS, Err: err}
	}
	client.protocol = protocol
	return nil
}

// run executes the commands of one operation under the response timeout.
func (client *Client) run(operation string, sendCommands func() error) error {
	client.connection.startTimeout()
	defer client.connection.stopTimeout()
	err := sendCommands()
	if err == nil {
		return nil
	}
	if client.connection.hasTimedOut.Load() {
		err = fmt.Errorf("no response for %s: %w", client.connection.timeout, err)
	}
	return fmt.Errorf("%s: %w", operation, classifyError(err))
}
