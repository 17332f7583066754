package app

import (
	"slices"

	"dunlin/server/internal/auth"
	"dunlin/server/internal/comment"
	"dunlin/server/internal/config"
	"dunlin/server/internal/contact"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/deletion"
	"dunlin/server/internal/draft"
	"dunlin/server/internal/httpapi"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mailbox"
	"dunlin/server/internal/mailsync"
	"dunlin/server/internal/notification"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/reply"
	"dunlin/server/internal/systemmail"
	"dunlin/server/internal/team"
	"dunlin/server/internal/thread"
	"dunlin/server/internal/triage"
	"dunlin/server/internal/user"
)

// wireServices is the one place that calls the services' constructors.
func (app *App) wireServices(settings config.Config, dependencies Dependencies) error {
	catalog, err := i18n.LoadCatalog()
	if err != nil {
		return err
	}
	keyring, err := encryption.NewKeyring(settings.EncryptionKeys)
	if err != nil {
		return err
	}

	infrastructure := app.Infrastructure
	links := systemmail.Links{PublicURL: settings.PublicURL, AppLinkBase: dependencies.AppLinkBase}
	systemEmails := systemmail.NewSender(dependencies.SystemMailer, catalog, links)
	credentials := credential.NewStore(infrastructure, keyring, dependencies.OAuthProviders)
	ingestion := ingest.NewService(infrastructure, settings.Ingest)
	mailSync := mailsync.NewService(infrastructure, settings.Sync, dependencies.MailDialer, credentials, ingestion)
	mailboxes := mailbox.NewService(infrastructure, credentials, dependencies.MailDialer, dependencies.OAuthProviders)
	teams := team.NewService(infrastructure, systemEmails, mailboxes)
	drafts := draft.NewService(infrastructure, draft.Dependencies{
		Credentials: credentials,
		Dialer:      dependencies.MailDialer,
		Ingest:      ingestion,
		SentMailbox: mailSync,
		Catalog:     catalog,
	})
	services := httpapi.Services{
		CheckReadiness: app.checkReadiness,
		Events:         app.Events,
		Auth:           auth.NewService(infrastructure, settings.JWTSecret, systemEmails, dependencies.GenerateSignInCode),
		Comments:       comment.NewService(infrastructure),
		Contacts:       contact.NewService(infrastructure),
		Deletions:      deletion.NewService(infrastructure, mailboxes, teams),
		Drafts:         drafts,
		Mailboxes:      mailboxes,
		Notifications:  notification.NewService(infrastructure, catalog, settings.PushRelay),
		Replies:        reply.NewService(infrastructure, dependencies.AI),
		Teams:          teams,
		Threads:        thread.NewService(infrastructure, dependencies.UnsubscribeTransport),
		Triage:         triage.NewService(infrastructure, dependencies.AI),
		Users:          user.NewService(infrastructure),
	}
	jobs := slices.Concat(
		mailSync.ListJobs(),
		services.Deletions.ListJobs(),
		services.Drafts.ListJobs(),
		services.Mailboxes.ListJobs(),
		services.Notifications.ListJobs(),
		services.Teams.ListJobs(),
		services.Threads.ListJobs(),
		services.Triage.ListJobs(),
	)

	app.Services = services
	app.worker = queue.NewWorker(settings.Worker, app.redis, jobs, app.Logger, app.metrics)
	app.Handler, err = httpapi.NewRouter(services, httpapi.Options{
		AppLinkBase:           dependencies.AppLinkBase,
		TrustedProxies:        settings.TrustedProxies,
		AllowedOrigins:        dependencies.AllowedOrigins,
		AuthRequestsPerMinute: settings.AuthRequestsPerMinute,
		Logger:                app.Logger,
		Metrics:               app.metrics,
	})
	return err
}
