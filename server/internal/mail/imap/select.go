package imap

import (
	"fmt"

	goimap "github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

// Selection is the state of an IMAP mailbox at the time when it was selected.
type Selection struct {
	UIDValidity uint32
	// NextUID is greater than the UID of every message present.
	NextUID      UID
	MessageCount int
}

// Status is a comparable value that differs after an IMAP mailbox has changed. Without CONDSTORE it
// misses the flag changes that leave the number of unseen messages as it was.
type Status struct {
	selection     Selection
	unseenCount   uint32
	highestModSeq uint64
}

// Select makes mailbox the subject of the commands that follow, and discards the change that Idle would signal.
func (client *Client) Select(mailbox Mailbox) (Selection, error) {
	client.discardChange()
	// The role stands for the name, which is the user's content and must stay out of logs.
	err := client.run(fmt.Sprintf("select %s mailbox", mailbox.Role), func() error {
		data, err := client.protocol.Select(mailbox.Name, nil).Wait()
		if err != nil {
			return err
		}
		client.selectedRole = mailbox.Role
		client.selection = Selection{UIDValidity: data.UIDValidity, NextUID: max(data.UIDNext, 1), MessageCount: int(data.NumMessages)}
		if data.UIDNext == 0 && data.NumMessages > 0 {
			return client.deriveNextUID()
		}
		return nil
	})
	return client.selection, err
}

// deriveNextUID serves 163 and other servers whose SELECT response has no UIDNEXT.
func (client *Client) deriveNextUID() error {
	lastMessage := goimap.SeqSetNum(uint32(client.selection.MessageCount))
	messages, err := client.protocol.Fetch(lastMessage, &goimap.FetchOptions{UID: true}).Collect()
	for _, message := range messages {
		client.selection.NextUID = message.UID + 1
	}
	return err
}

// GetStatuses returns the Status of each name in one round trip. It omits those that the server rejects.
func (client *Client) GetStatuses(names []string) (map[string]Status, error) {
	options := &goimap.StatusOptions{
		UIDValidity: true, UIDNext: true, NumMessages: true, NumUnseen: true,
		HighestModSeq: client.capabilities.Has(goimap.CapCondStore),
	}
	statuses := make(map[string]Status, len(names))
	err := client.run("get status of IMAP mailboxes", func() error {
		commands := make([]*imapclient.StatusCommand, len(names))
		for index, name := range names {
			commands[index] = client.protocol.Status(name, options)
		}
		for index, command := range commands {
			data, err := command.Wait()
			if err != nil && !IsRejected(err) {
				return err
			}
			if err == nil && data.NumMessages != nil && data.NumUnseen != nil {
				selection := Selection{UIDValidity: data.UIDValidity, NextUID: data.UIDNext, MessageCount: int(*data.NumMessages)}
				statuses[names[index]] = Status{selection: selection, unseenCount: *data.NumUnseen, highestModSeq: data.HighestModSeq}
			}
		}
		return nil
	})
	return statuses, err
}
