package notification

import (
	"cmp"

	"dunlin/server/internal/i18n"
	"dunlin/server/internal/model"
)

// Alert is a notification with its text in the user's locale.
type Alert struct {
	model.Notification
	Title string
	Body  string
}

const alertColumns = `notifications.*,
	(SELECT address FROM mailboxes WHERE id = notifications.mailbox_id) AS mailbox_address,
	(SELECT display_name FROM users WHERE id = notifications.actor_user_id) AS actor_name,
	(SELECT COALESCE(correspondent->>'name', correspondent->>'address') FROM threads WHERE id = notifications.thread_id) AS sender_name,
	COALESCE(
		(SELECT subject FROM drafts WHERE id = notifications.draft_id),
		(SELECT subject FROM threads WHERE id = notifications.thread_id)
	) AS subject`

// alertRow is the result of alertColumns.
type alertRow struct {
	model.Notification
	MailboxAddress string
	ActorName      string
	SenderName     string
	Subject        string
}

func renderAlert(translator i18n.Translator, row alertRow) Alert {
	return Alert{Notification: row.Notification, Title: renderTitle(translator, row.Kind), Body: renderBody(translator, row)}
}

// renderTitle names the kind only, so the title can pass through the push relay.
func renderTitle(translator i18n.Translator, kind model.NotificationKind) string {
	return translator.Translate("notification."+string(kind), nil)
}

func renderBody(translator i18n.Translator, row alertRow) string {
	subject := cmp.Or(row.Subject, translator.Translate("notification.noSubject", nil))
	switch row.Kind {
	case model.NotificationKindAssigned, model.NotificationKindMentioned:
		return cmp.Or(row.ActorName, translator.Translate("notification.formerMember", nil)) + " · " + subject
	case model.NotificationKindAssignedThreadMessage, model.NotificationKindPriorityMail, model.NotificationKindSnoozeEnded:
		return row.SenderName + " · " + subject
	case model.NotificationKindReconnectRequired:
		return row.MailboxAddress
	default:
		return subject
	}
}
