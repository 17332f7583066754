package mailserver

import (
	"errors"
	"maps"
	"slices"
)

// ErrDropConnection closes the connection without a response when an IMAPHook returns it.
var ErrDropConnection = errors.New("drop connection")

// IMAPHook runs before each LOGIN (which stands for AUTHENTICATE too), LIST, STATUS, SELECT, CREATE,
// APPEND, SEARCH, FETCH, FETCH HEADER, FETCH BODY, STORE, COPY, MOVE, EXPUNGE and IDLE. It may block
// to simulate a hang. An *imap.Error that it returns becomes the command's response.
type IMAPHook func(command string) error

// SetIMAPHook replaces the account's hook; nil removes it.
func (account *Account) SetIMAPHook(hook IMAPHook) {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.imapHook = hook
}

// StartIMAPOutage drops the account's current and future connections until the hook is replaced.
func (account *Account) StartIMAPOutage() {
	account.SetIMAPHook(func(string) error { return ErrDropConnection })
	account.DropIMAPConnections()
}

// DropIMAPConnections closes the connections that are logged in to the account.
func (account *Account) DropIMAPConnections() {
	for _, session := range account.listSessions() {
		_ = session.connection.NetConn().Close()
	}
}

// CountIMAPConnections returns the number of connections that are logged in to the account.
func (account *Account) CountIMAPConnections() int {
	return len(account.listSessions())
}

// ChangeUIDValidity invalidates the UIDs of all the account's IMAP mailboxes.
func (account *Account) ChangeUIDValidity() {
	account.uidValidityOffset.Add(1)
	account.DropIMAPConnections()
}

func (account *Account) listSessions() []*imapSession {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	return slices.Collect(maps.Keys(account.sessions))
}

func (session *imapSession) runHook(command string) error {
	session.account.mutex.Lock()
	hook := session.account.imapHook
	session.account.mutex.Unlock()
	if hook == nil || session.isMaster {
		return nil
	}
	err := hook(command)
	if errors.Is(err, ErrDropConnection) {
		_ = session.connection.NetConn().Close()
	}
	return err
}
