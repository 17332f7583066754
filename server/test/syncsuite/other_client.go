package syncsuite

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

// OtherClient is a second mail program of the user. Its changes apply to all messages of an IMAP mailbox.
type OtherClient struct {
	t        *testing.T
	provider Provider
	address  string
	clock    clockwork.Clock
}

// Run calls commands on a new connection.
func (other OtherClient) Run(commands func(*imapclient.Client) error) {
	other.t.Helper()
	client, err := other.provider.OpenClient(other.address)
	require.NoError(other.t, err)
	defer client.Close()
	require.NoError(other.t, commands(client))
}

// AppendEmail stores email as received at its Date, which defaults to now.
func (other OtherClient) AppendEmail(imapMailbox string, email harness.Email, flags ...imap.Flag) {
	other.t.Helper()
	email.To, email.Date = cmp.Or(email.To, other.address), cmp.Or(email.Date, other.clock.Now())
	other.AppendRaw(imapMailbox, email.BuildRaw(), email.Date, flags...)
}

// AppendRaw stores any bytes.
func (other OtherClient) AppendRaw(imapMailbox string, raw []byte, receivedAt time.Time, flags ...imap.Flag) {
	other.t.Helper()
	other.Run(func(client *imapclient.Client) error {
		command := client.Append(imapMailbox, int64(len(raw)), &imap.AppendOptions{Time: receivedAt, Flags: flags})
		_, writeErr := command.Write(raw)
		closeErr := command.Close()
		_, err := command.Wait()
		return errors.Join(writeErr, closeErr, err)
	})
}

// StoreFlag adds or removes flag.
func (other OtherClient) StoreFlag(imapMailbox string, operation imap.StoreFlagsOp, flag imap.Flag) {
	other.t.Helper()
	other.runSelected(imapMailbox, func(client *imapclient.Client) error {
		return client.Store(imap.UIDSet{{Start: 1}}, &imap.StoreFlags{Op: operation, Flags: []imap.Flag{flag}}, nil).Close()
	})
}

// CopyMessages leaves source as it is.
func (other OtherClient) CopyMessages(source, destination string) {
	other.t.Helper()
	other.runSelected(source, func(client *imapclient.Client) error {
		_, err := client.Copy(imap.UIDSet{{Start: 1}}, destination).Wait()
		return err
	})
}

// MoveMessages empties source.
func (other OtherClient) MoveMessages(source, destination string) {
	other.t.Helper()
	other.CopyMessages(source, destination)
	other.ExpungeMessages(source)
}

// ExpungeMessages deletes permanently.
func (other OtherClient) ExpungeMessages(imapMailbox string) {
	other.t.Helper()
	other.StoreFlag(imapMailbox, imap.StoreFlagsAdd, imap.FlagDeleted)
	other.runSelected(imapMailbox, func(client *imapclient.Client) error { return client.Expunge().Close() })
}

// ListMessages omits the messages that are flagged \Deleted.
func (other OtherClient) ListMessages(imapMailbox string) (messages []mailserver.Message) {
	other.t.Helper()
	other.Run(func(client *imapclient.Client) (err error) {
		messages, err = mailserver.FetchMessages(client, imapMailbox)
		return err
	})
	return slices.DeleteFunc(messages, func(message mailserver.Message) bool { return message.IsDeleted })
}

// WaitForMessageCount waits until ListMessages returns expectedCount messages.
func (other OtherClient) WaitForMessageCount(imapMailbox string, expectedCount int) {
	other.t.Helper()
	testinfra.WaitUntil(other.t, fmt.Sprintf("%s has %d messages", imapMailbox, expectedCount), func() bool {
		return len(other.ListMessages(imapMailbox)) == expectedCount
	})
}

// WaitForSeenFlag waits for a message whose \Seen flag is as expected.
func (other OtherClient) WaitForSeenFlag(imapMailbox string, expected bool) {
	other.t.Helper()
	testinfra.WaitUntil(other.t, fmt.Sprintf(`\Seen in %s is %t`, imapMailbox, expected), func() bool {
		return slices.ContainsFunc(other.ListMessages(imapMailbox), func(message mailserver.Message) bool { return message.IsSeen == expected })
	})
}

func (other OtherClient) runSelected(imapMailbox string, commands func(*imapclient.Client) error) {
	other.t.Helper()
	other.Run(func(client *imapclient.Client) error {
		if _, err := client.Select(imapMailbox, nil).Wait(); err != nil {
			return err
		}
		return commands(client)
	})
}
