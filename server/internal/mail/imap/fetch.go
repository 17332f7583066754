package imap

import (
	"fmt"
	"io"
	"slices"
	"time"

	goimap "github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

// Section is the part of a message that Fetch returns as Content.
type Section string

// The values of Section.
const (
	SectionNone   Section = "metadata"
	SectionHeader Section = "header"
	SectionAll    Section = "content"
)

// Message is a message of the selected IMAP mailbox.
type Message struct {
	UID        UID
	IsSeen     bool
	ReceivedAt time.Time
	// Size is that of the whole message. Exchange reports an estimate.
	Size    int64
	Content []byte
}

// Fetch returns the messages in the order of uids, with Content cut off at maxContentSize, and marks
// none as seen. It omits those that the server does not deliver. With an error it returns the
// messages that arrived complete.
func (client *Client) Fetch(uids []UID, section Section, maxContentSize int64) ([]Message, error) {
	messagesByUID := make(map[UID]Message, len(uids))
	err := client.run(fmt.Sprintf("fetch %s of %d messages from UID %d", section, len(uids), uids[0]), func() error {
		command := client.protocol.Fetch(goimap.UIDSetNum(uids...), newFetchOptions(section))
		for data := command.Next(); data != nil; data = command.Next() {
			message, err := readMessage(data, maxContentSize)
			if err != nil {
				// Closing the command would read the literal again, in a race with go-imap's reader.
				client.Close()
				return err
			}
			// go-imap mistakes an unsolicited flag update for the response.
			if !message.ReceivedAt.IsZero() && (section == SectionNone || message.Content != nil) {
				messagesByUID[message.UID] = message
			}
		}
		return command.Close()
	})

	messages := make([]Message, 0, len(messagesByUID))
	for _, uid := range uids {
		if message, exists := messagesByUID[uid]; exists {
			messages = append(messages, message)
		}
	}
	return messages, err
}

func newFetchOptions(section Section) *goimap.FetchOptions {
	options := &goimap.FetchOptions{UID: true, Flags: true, InternalDate: true, RFC822Size: true}
	switch section {
	case SectionNone:
	case SectionHeader:
		options.BodySection = []*goimap.FetchItemBodySection{{Peek: true, Specifier: goimap.PartSpecifierHeader}}
	case SectionAll:
		options.BodySection = []*goimap.FetchItemBodySection{{Peek: true}}
	}
	return options
}

func readMessage(data *imapclient.FetchMessageData, maxContentSize int64) (message Message, err error) {
	for item := data.Next(); item != nil; item = data.Next() {
		switch item := item.(type) {
		case imapclient.FetchItemDataUID:
			message.UID = item.UID
		case imapclient.FetchItemDataFlags:
			message.IsSeen = slices.Contains(item.Flags, goimap.FlagSeen)
		case imapclient.FetchItemDataInternalDate:
			message.ReceivedAt = item.Time
		case imapclient.FetchItemDataRFC822Size:
			message.Size = item.Size
		case imapclient.FetchItemDataBodySection:
			if message.Content, err = readLiteral(item.Literal, maxContentSize); err != nil {
				return Message{}, err
			}
		}
	}
	return message, nil
}

// readLiteral bounds memory by maxSize, because the server chooses a literal's size.
func readLiteral(literal goimap.LiteralReader, maxSize int64) ([]byte, error) {
	if literal == nil {
		return nil, nil
	}
	content := make([]byte, min(literal.Size(), maxSize))
	if _, err := io.ReadFull(literal, content); err != nil {
		return nil, fmt.Errorf("read literal of %d bytes: %w", literal.Size(), err)
	}
	return content, nil
}
