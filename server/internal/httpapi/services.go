package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/auth"
	"dunlin/server/internal/comment"
	"dunlin/server/internal/contact"
	"dunlin/server/internal/deletion"
	"dunlin/server/internal/draft"
	"dunlin/server/internal/mailbox"
	"dunlin/server/internal/notification"
	"dunlin/server/internal/platform/events"
	"dunlin/server/internal/reply"
	"dunlin/server/internal/team"
	"dunlin/server/internal/thread"
	"dunlin/server/internal/triage"
	"dunlin/server/internal/user"
)

// Services are the domain services behind the routes.
type Services struct {
	CheckReadiness func(context.Context) error
	Events         *events.Bus

	Auth          *auth.Service
	Comments      *comment.Service
	Contacts      *contact.Service
	Deletions     *deletion.Service
	Drafts        *draft.Service
	Mailboxes     *mailbox.Service
	Notifications *notification.Service
	Replies       *reply.Service
	Teams         *team.Service
	Threads       *thread.Service
	Triage        *triage.Service
	Users         *user.Service
}

// handlers implements the generated interface by embedding one handler per resource.
type handlers struct {
	authHandler
	commentHandler
	contactHandler
	draftHandler
	healthHandler
	mailboxHandler
	notificationHandler
	oauthHandler
	suggestionHandler
	teamHandler
	threadHandler
	triageHandler
	userHandler
}

func newHandlers(services Services, appLinkBase string) api.StrictServerInterface {
	return handlers{
		authHandler{auth: services.Auth},
		commentHandler{comments: services.Comments},
		contactHandler{contacts: services.Contacts},
		draftHandler{drafts: services.Drafts},
		healthHandler{checkReadiness: services.CheckReadiness},
		mailboxHandler{mailboxes: services.Mailboxes},
		notificationHandler{notifications: services.Notifications},
		oauthHandler{mailboxes: services.Mailboxes, appLinkBase: appLinkBase},
		suggestionHandler{replies: services.Replies},
		teamHandler{teams: services.Teams},
		threadHandler{threads: services.Threads},
		triageHandler{triage: services.Triage},
		userHandler{users: services.Users, deletions: services.Deletions},
	}
}
