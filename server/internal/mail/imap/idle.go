package imap

import (
	goimap "github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

// Idle calls wait while the server may push changes of the selected IMAP mailbox. The channels signal
// a change since the last Select, and the end of the connection. Without the IDLE capability no change
// is pushed, so wait must also end by a timer.
func (client *Client) Idle(wait func(changed, closed <-chan struct{})) error {
	if !client.capabilities.Has(goimap.CapIdle) || client.isIdleRejected {
		wait(client.changes, client.protocol.Closed())
		return nil
	}
	err := client.runIdle(wait)
	if client.isIdleRejected = IsRejected(err); client.isIdleRejected {
		return nil
	}
	return err
}

func (client *Client) runIdle(wait func(changed, closed <-chan struct{})) error {
	var command *imapclient.IdleCommand
	err := client.run("start IDLE", func() (err error) {
		command, err = client.protocol.Idle()
		return err
	})
	if err != nil {
		return err
	}
	wait(client.changes, client.protocol.Closed())
	return client.run("end IDLE", func() error {
		if err := command.Close(); err != nil {
			return err
		}
		return command.Wait()
	})
}

func (client *Client) signalChange() {
	select {
	case client.changes <- struct{}{}:
	default:
	}
}

func (client *Client) discardChange() {
	select {
	case <-client.changes:
	default:
	}
}
