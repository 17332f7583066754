package mailserver

import (
	"crypto/tls"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

// Message is an email as the provider holds it.
type Message struct {
	UID        imap.UID
	Raw        []byte
	ReceivedAt time.Time
	IsSeen     bool
	IsDeleted  bool
}

// DialClient logs in to any IMAP server over implicit TLS.
func DialClient(address string, tlsConfig *tls.Config, username, password string) (*imapclient.Client, error) {
	client, err := imapclient.DialTLS(address, &imapclient.Options{TLSConfig: tlsConfig})
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", address, err)
	}
	if err := client.Login(username, password).Wait(); err != nil {
		return nil, errors.Join(fmt.Errorf("log in as %s: %w", username, err), client.Close())
	}
	return client, nil
}

// FetchMessages selects imapMailbox on client and returns its messages, oldest first.
func FetchMessages(client *imapclient.Client, imapMailbox string) ([]Message, error) {
	selected, err := client.Select(imapMailbox, nil).Wait()
	if err != nil {
		return nil, fmt.Errorf("select %q: %w", imapMailbox, err)
	}
	if selected.NumMessages == 0 {
		return nil, nil
	}
	section := &imap.FetchItemBodySection{Peek: true}
	options := &imap.FetchOptions{UID: true, Flags: true, InternalDate: true, BodySection: []*imap.FetchItemBodySection{section}}
	buffers, err := client.Fetch(imap.UIDSet{{Start: 1}}, options).Collect()
	if err != nil {
		return nil, fmt.Errorf("fetch from %q: %w", imapMailbox, err)
	}
	messages := make([]Message, len(buffers))
	for index, buffer := range buffers {
		messages[index] = Message{
			UID:        buffer.UID,
			Raw:        buffer.FindBodySection(section),
			ReceivedAt: buffer.InternalDate,
			IsSeen:     slices.ContainsFunc(buffer.Flags, matchFlag(imap.FlagSeen)),
			IsDeleted:  slices.ContainsFunc(buffer.Flags, matchFlag(imap.FlagDeleted)),
		}
	}
	return messages, nil
}

func matchFlag(expected imap.Flag) func(imap.Flag) bool {
	return func(flag imap.Flag) bool { return strings.EqualFold(string(flag), string(expected)) }
}
