package mailserver

import (
	"slices"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
)

// idleFlushDelay is how soon after IDLE begins the updates that preceded it are sent.
const idleFlushDelay = 50 * time.Millisecond

// imapSession adds hooks, LIST attributes and a changeable UIDVALIDITY to imapmemserver's session.
type imapSession struct {
	*imapmemserver.UserSession

	server     *Server
	connection *imapserver.Conn
	account    *Account
	isMaster   bool
}

func (session *imapSession) List(writer *imapserver.ListWriter, _ string, _ []string, _ *imap.ListOptions) error {
	if err := session.runHook("LIST"); err != nil {
		return err
	}
	session.account.mutex.Lock()
	imapMailboxes := slices.Clone(session.account.imapMailboxes)
	session.account.mutex.Unlock()
	for _, imapMailbox := range imapMailboxes {
		data := imap.ListData{Mailbox: imapMailbox.Name, Delim: '/'}
		if imapMailbox.Attribute != "" && !session.server.isHidden(imap.CapSpecialUse) {
			data.Attrs = []imap.MailboxAttr{imapMailbox.Attribute}
		}
		if err := writer.WriteList(&data); err != nil {
			return err
		}
	}
	return nil
}

func (session *imapSession) Create(name string, _ *imap.CreateOptions) error {
	if err := session.runHook("CREATE"); err != nil {
		return err
	}
	return session.account.createIMAPMailbox(IMAPMailbox{Name: name})
}

func (session *imapSession) Delete(name string) error {
	account := session.account
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.imapMailboxes = slices.DeleteFunc(account.imapMailboxes, func(other IMAPMailbox) bool { return other.Name == name })
	return session.UserSession.Delete(name)
}

func (session *imapSession) Select(name string, options *imap.SelectOptions) (*imap.SelectData, error) {
	if err := session.runHook("SELECT"); err != nil {
		return nil, err
	}
	data, err := session.UserSession.Select(name, options)
	if err == nil {
		data.UIDValidity += session.account.uidValidityOffset.Load()
	}
	return data, err
}

func (session *imapSession) Status(name string, options *imap.StatusOptions) (*imap.StatusData, error) {
	if err := session.runHook("STATUS"); err != nil {
		return nil, err
	}
	data, err := session.UserSession.Status(name, options)
	if err == nil {
		data.UIDValidity += session.account.uidValidityOffset.Load()
	}
	return data, err
}

func (session *imapSession) Append(name string, reader imap.LiteralReader, options *imap.AppendOptions) (*imap.AppendData, error) {
	if err := session.runHook("APPEND"); err != nil {
		return nil, err
	}
	data, err := session.UserSession.Append(name, reader, options)
	if err == nil {
		data.UIDValidity += session.account.uidValidityOffset.Load()
	}
	return data, err
}

func (session *imapSession) Search(kind imapserver.NumKind, criteria *imap.SearchCriteria, options *imap.SearchOptions) (*imap.SearchData, error) {
	if err := session.runHook("SEARCH"); err != nil {
		return nil, err
	}
	return session.UserSession.Search(kind, criteria, options)
}

func (session *imapSession) Fetch(writer *imapserver.FetchWriter, numbers imap.NumSet, options *imap.FetchOptions) error {
	command := "FETCH"
	if len(options.BodySection) > 0 {
		command = "FETCH BODY"
		if options.BodySection[0].Specifier == imap.PartSpecifierHeader {
			command = "FETCH HEADER"
		}
	}
	if err := session.runHook(command); err != nil {
		return err
	}
	return session.UserSession.Fetch(writer, numbers, options)
}

func (session *imapSession) Store(writer *imapserver.FetchWriter, numbers imap.NumSet, flags *imap.StoreFlags, options *imap.StoreOptions) error {
	if err := session.runHook("STORE"); err != nil {
		return err
	}
	return session.UserSession.Store(writer, numbers, flags, options)
}

func (session *imapSession) Expunge(writer *imapserver.ExpungeWriter, uids *imap.UIDSet) error {
	if err := session.runHook("EXPUNGE"); err != nil {
		return err
	}
	return session.UserSession.Expunge(writer, uids)
}

func (session *imapSession) Copy(numbers imap.NumSet, destination string) (*imap.CopyData, error) {
	if err := session.runHook("COPY"); err != nil {
		return nil, err
	}
	// COPYUID is optional, and imapserver writes a malformed one when no message matches.
	_, err := session.UserSession.Copy(numbers, destination)
	return nil, err
}

// Move is composed of the basic commands, because imapmemserver's reports each EXPUNGE twice.
func (session *imapSession) Move(_ *imapserver.MoveWriter, numbers imap.NumSet, destination string) error {
	if err := session.runHook("MOVE"); err != nil {
		return err
	}
	data, err := session.UserSession.Copy(numbers, destination)
	if err != nil {
		return err
	}
	flags := imap.StoreFlags{Op: imap.StoreFlagsAdd, Silent: true, Flags: []imap.Flag{imap.FlagDeleted}}
	if err := session.UserSession.Store(nil, data.SourceUIDs, &flags, nil); err != nil {
		return err
	}
	return session.UserSession.Expunge(nil, &data.SourceUIDs)
}

// Idle also sends the updates that were queued before it began, which imapmemserver holds back.
func (session *imapSession) Idle(writer *imapserver.UpdateWriter, stop <-chan struct{}) error {
	if err := session.runHook("IDLE"); err != nil {
		return err
	}
	result := make(chan error, 1)
	go func() { result <- session.UserSession.Idle(writer, stop) }()
	for delay := idleFlushDelay; ; delay *= 2 {
		select {
		case err := <-result:
			return err
		case <-time.After(delay):
			// A write error also ends IDLE.
			_ = session.Poll(writer, true)
		}
	}
}
