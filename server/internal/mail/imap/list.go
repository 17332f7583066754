package imap

import (
	"cmp"
	"slices"
	"strings"

	goimap "github.com/emersion/go-imap/v2"
)

const (
	inboxName       = "INBOX"
	gmailCapability = "X-GM-EXT-1"
)

// Exchange lists items other than mail in top-level folders with these names.
var (
	exchangeCalendarNames = []string{"Calendar", "Kalender", "Calendrier", "Calendario", "Calendário", "Agenda", "Kalendarz", "Календарь", "日历", "予定表"}
	exchangeContactsNames = []string{"Contacts", "Kontakte", "Kontakter", "Contactos", "Contatti", "Contatos", "Contactpersonen", "Kontakty", "Контакты", "联系人", "連絡先"}
	exchangeDataNames     = slices.Concat(exchangeCalendarNames, exchangeContactsNames, []string{
		"Tasks", "Aufgaben", "Tâches", "Tareas", "Attività", "Tarefas", "Taken", "Zadania", "Задачи", "任务", "タスク",
		"Notes", "Notizen", "Notas", "Notities", "Notatki", "Заметки", "Journal", "Sync Issues", "Synchronisierungsprobleme",
	})
)

// Mailbox is an IMAP mailbox that holds mail.
type Mailbox struct {
	Name string
	Role Role
}

// ListMailboxes returns the IMAP mailboxes to sync: INBOX first, then Sent, the archive, the user's
// own, Trash and Junk. The first of each role is the one to move mail to.
func (client *Client) ListMailboxes() ([]Mailbox, error) {
	var entries []*goimap.ListData
	err := client.run("list IMAP mailboxes", func() (err error) {
		entries, err = client.protocol.List("", "*", nil).Collect()
		return classifyListError(err)
	})
	if err != nil {
		return nil, err
	}
	client.namespacePrefix = findNamespacePrefix(entries)
	return classifyMailboxes(entries, client.capabilities.Has(gmailCapability)), nil
}

// CreateMailbox creates the IMAP mailbox for RoleSent, RoleArchive, RoleTrash or RoleJunk.
func (client *Client) CreateMailbox(role Role) error {
	name := client.namespacePrefix + namesByRole[role][0]
	return client.run("create "+name, func() error {
		if err := client.protocol.Create(name, nil).Wait(); err != nil {
			return err
		}
		// Some clients show subscribed IMAP mailboxes only.
		if err := client.protocol.Subscribe(name).Wait(); !IsRejected(err) {
			return err
		}
		return nil
	})
}

func classifyMailboxes(entries []*goimap.ListData, hasGmailCapability bool) []Mailbox {
	mailboxes := []Mailbox{{Name: inboxName, Role: RoleInbox}}
	var unmarked []Mailbox
	isListed := map[string]bool{inboxName: true}
	for _, entry := range removeExchangeData(entries) {
		if isListed[entry.Mailbox] {
			continue
		}
		isListed[entry.Mailbox] = true
		switch role := findRoleByAttribute(entry); {
		case role == "":
			unmarked = append(unmarked, Mailbox{Name: entry.Mailbox, Role: findRoleByName(entry)})
		// Outside Gmail, \All is a read-only view.
		case role != RoleAllMail || hasGmailCapability || strings.HasPrefix(entry.Mailbox, "[Gmail]"):
			mailboxes = append(mailboxes, Mailbox{Name: entry.Mailbox, Role: role})
		}
	}
	// Gmail's unmarked IMAP mailboxes are labels, whose messages are in All Mail too.
	if !slices.ContainsFunc(mailboxes, func(mailbox Mailbox) bool { return mailbox.Role == RoleAllMail }) {
		mailboxes = append(mailboxes, unmarked...)
	}
	mailboxes = slices.DeleteFunc(mailboxes, func(mailbox Mailbox) bool { return mailbox.Role == roleIgnored })
	slices.SortStableFunc(mailboxes, func(left, right Mailbox) int {
		return cmp.Compare(slices.Index(syncOrder, left.Role), slices.Index(syncOrder, right.Role))
	})
	return mailboxes
}

// removeExchangeData recognizes Exchange by its Calendar and Contacts folders.
func removeExchangeData(entries []*goimap.ListData) []*goimap.ListData {
	hasAnyName := func(names []string) bool {
		return slices.ContainsFunc(entries, func(entry *goimap.ListData) bool { return slices.Contains(names, entry.Mailbox) })
	}
	if !hasAnyName(exchangeCalendarNames) || !hasAnyName(exchangeContactsNames) {
		return entries
	}
	return slices.DeleteFunc(entries, func(entry *goimap.ListData) bool {
		topLevelName, _, _ := strings.Cut(entry.Mailbox, string(entry.Delim))
		return slices.Contains(exchangeDataNames, topLevelName)
	})
}

// findNamespacePrefix returns "INBOX." for the servers that keep every IMAP mailbox below INBOX.
func findNamespacePrefix(entries []*goimap.ListData) string {
	prefix := ""
	for _, entry := range entries {
		if entry.Mailbox == inboxName {
			continue
		}
		if prefix = getInboxPrefix(entry); !strings.HasPrefix(entry.Mailbox, prefix) {
			return ""
		}
	}
	return prefix
}
