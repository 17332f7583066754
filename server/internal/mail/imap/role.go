package imap

import (
	"slices"
	"strings"

	goimap "github.com/emersion/go-imap/v2"
)

// Role is the purpose of an IMAP mailbox.
type Role string

// The values of Role.
const (
	RoleInbox   Role = "inbox"
	RoleSent    Role = "sent"
	RoleArchive Role = "archive"
	// RoleAllMail is Gmail's archive, which also holds the messages of INBOX and Sent.
	RoleAllMail Role = "all"
	// RoleCustom is an IMAP mailbox that the user created.
	RoleCustom Role = "custom"
	RoleTrash  Role = "trash"
	RoleJunk   Role = "junk"
	// roleIgnored holds drafts, copies of mail that is stored elsewhere, or no mail at all.
	roleIgnored Role = "ignored"
)

// IsDiscarded reports whether the role is Trash or Junk.
func (role Role) IsDiscarded() bool { return role == RoleTrash || role == RoleJunk }

// syncOrder lists the roles by how soon the user needs their mail.
var syncOrder = []Role{RoleInbox, RoleSent, RoleAllMail, RoleArchive, RoleCustom, RoleTrash, RoleJunk}

var rolesByAttribute = map[goimap.MailboxAttr]Role{
	goimap.MailboxAttrSent:        RoleSent,
	goimap.MailboxAttrArchive:     RoleArchive,
	goimap.MailboxAttrAll:         RoleAllMail,
	goimap.MailboxAttrTrash:       RoleTrash,
	goimap.MailboxAttrJunk:        RoleJunk,
	goimap.MailboxAttrDrafts:      roleIgnored,
	goimap.MailboxAttrFlagged:     roleIgnored,
	goimap.MailboxAttrImportant:   roleIgnored,
	goimap.MailboxAttrNoSelect:    roleIgnored,
	goimap.MailboxAttrNonExistent: roleIgnored,
}

// namesByRole serves servers without SPECIAL-USE. A missing IMAP mailbox is created under the first name.
var namesByRole = map[Role][]string{
	RoleSent: {
		"Sent", "Sent Items", "Sent Messages", "Sent Mail", "Gesendet", "Gesendete Elemente", "Gesendete Objekte",
		"Envoyés", "Éléments envoyés", "Enviados", "Elementos enviados", "Itens Enviados", "Posta inviata", "Verzonden",
		"Verzonden items", "Wysłane", "Elementy wysłane", "Skickat", "Sendt", "Lähetetyt", "Odeslané", "Gönderilmiş Öğeler",
		"Отправленные", "Надіслані", "已发送", "已发送邮件", "寄件備份", "送信済み", "送信済みアイテム", "보낸 편지함",
	},
	RoleArchive: {
		"Archive", "Archives", "Archiv", "Archivo", "Archivio", "Archief", "Archiwum", "Arkiv", "Arkisto", "Arquivo",
		"Arquivo Morto", "Arşiv", "Архив", "Архів", "归档", "存档", "封存", "アーカイブ", "보관함",
	},
	RoleTrash: {
		"Trash", "Bin", "Deleted", "Deleted Items", "Deleted Messages", "Papierkorb", "Gelöscht", "Gelöschte Elemente",
		"Corbeille", "Éléments supprimés", "Papelera", "Elementos eliminados", "Lixeira", "Itens Excluídos", "Cestino",
		"Posta eliminata", "Prullenbak", "Verwijderde items", "Kosz", "Papperskorg", "Roskakori", "Koš", "Çöp Kutusu",
		"Корзина", "Удаленные", "Кошик", "已删除", "已删除邮件", "垃圾桶", "ゴミ箱", "削除済みアイテム", "휴지통", "지운 편지함",
	},
	RoleJunk: {
		"Junk", "Spam", "Junk Email", "Junk E-mail", "Junk Mail", "Bulk", "Bulk Mail", "Spamverdacht", "Junk-E-Mail",
		"Indésirables", "Courrier indésirable", "Correo no deseado", "Lixo Eletrônico", "Posta indesiderata",
		"Ongewenste e-mail", "Skräppost", "Roskaposti", "Спам", "Нежелательная почта", "垃圾邮件", "垃圾郵件", "迷惑メール", "정크 메일",
	},
	roleIgnored: {
		"Drafts", "Draft", "Outbox", "Entwürfe", "Postausgang", "Brouillons", "Borradores", "Rascunhos", "Bozze", "Concepten",
		"Wersje robocze", "Utkast", "Luonnokset", "Koncepty", "Taslaklar", "Черновики", "Чернетки", "草稿", "草稿箱", "下書き", "임시 보관함",
	},
}

func findRoleByAttribute(entry *goimap.ListData) Role {
	for _, attribute := range entry.Attrs {
		if role, exists := rolesByAttribute[attribute]; exists {
			return role
		}
	}
	return ""
}

// findRoleByName accepts only top-level names and children of INBOX: "Clients/Trash" is the user's own.
func findRoleByName(entry *goimap.ListData) Role {
	name := strings.TrimPrefix(entry.Mailbox, getInboxPrefix(entry))
	for role, names := range namesByRole {
		if slices.ContainsFunc(names, func(known string) bool { return strings.EqualFold(known, name) }) {
			return role
		}
	}
	return RoleCustom
}

func getInboxPrefix(entry *goimap.ListData) string { return inboxName + string(entry.Delim) }
