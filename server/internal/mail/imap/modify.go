package imap

import (
	"errors"
	"fmt"
	"slices"
	"time"

	goimap "github.com/emersion/go-imap/v2"
)

// appendChunkSize lets a slow upload extend the response timeout as it progresses.
const appendChunkSize = 64 << 10

// SetSeen adds or removes \Seen.
func (client *Client) SetSeen(uids []UID, isSeen bool) error {
	operation := goimap.StoreFlagsDel
	if isSeen {
		operation = goimap.StoreFlagsAdd
	}
	return client.storeFlag(uids, operation, goimap.FlagSeen)
}

// Copy returns once the server has confirmed the copies.
func (client *Client) Copy(uids []UID, destination Mailbox) error {
	return client.run(fmt.Sprintf("copy %d messages to %s mailbox", len(uids), destination.Role), func() error {
		_, err := client.protocol.Copy(goimap.UIDSetNum(uids...), destination.Name).Wait()
		return err
	})
}

// HasAtomicMove reports whether Move is one command. Otherwise a fault can leave both copies behind.
func (client *Client) HasAtomicMove() bool {
	return client.capabilities.Has(goimap.CapMove)
}

// Move deletes no message before its copy is confirmed. go-imap's own fallback does not wait for that.
func (client *Client) Move(uids []UID, destination Mailbox) error {
	if !client.HasAtomicMove() {
		if err := client.Copy(uids, destination); err != nil {
			return err
		}
		return client.Delete(uids)
	}
	return client.run(fmt.Sprintf("move %d messages to %s mailbox", len(uids), destination.Role), func() error {
		_, err := client.protocol.Move(goimap.UIDSetNum(uids...), destination.Name).Wait()
		return err
	})
}

// Delete removes messages of which a copy exists. Without UIDPLUS it only flags them, because a plain
// EXPUNGE would also remove the messages that other clients have flagged (RFC 4315 section 2.1).
func (client *Client) Delete(uids []UID) error {
	if err := client.storeFlag(uids, goimap.StoreFlagsAdd, goimap.FlagDeleted); err != nil || !client.capabilities.Has(goimap.CapUIDPlus) {
		return err
	}
	return client.run(fmt.Sprintf("expunge %d messages", len(uids)), func() error {
		return client.protocol.UIDExpunge(goimap.UIDSetNum(uids...)).Close()
	})
}

// Append stores raw in destination as a seen message.
func (client *Client) Append(destination Mailbox, raw []byte, receivedAt time.Time) error {
	return client.run(fmt.Sprintf("append %d bytes to %s mailbox", len(raw), destination.Role), func() error {
		options := &goimap.AppendOptions{Flags: []goimap.Flag{goimap.FlagSeen}, Time: receivedAt}
		command := client.protocol.Append(destination.Name, int64(len(raw)), options)
		var writeErr error
		for chunk := range slices.Chunk(raw, appendChunkSize) {
			if _, writeErr = command.Write(chunk); writeErr != nil {
				break
			}
		}
		closeErr := command.Close()
		_, err := command.Wait()
		return errors.Join(err, writeErr, closeErr)
	})
}

func (client *Client) storeFlag(uids []UID, operation goimap.StoreFlagsOp, flag goimap.Flag) error {
	return client.run(fmt.Sprintf("store %s on %d messages", flag, len(uids)), func() error {
		flags := &goimap.StoreFlags{Op: operation, Silent: true, Flags: []goimap.Flag{flag}}
		return client.protocol.Store(goimap.UIDSetNum(uids...), flags, nil).Close()
	})
}
