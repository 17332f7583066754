package mailbox

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// AuthorizationResponse holds the parameters of the provider's redirect (RFC 6749 section 4.1.2).
type AuthorizationResponse struct {
	State            string
	Code             string
	Error            string
	ErrorDescription string
}

// CompleteAuthorization connects or reconnects the mailbox that the user has authorized.
func (service *Service) CompleteAuthorization(ctx context.Context, userID uuid.UUID, response AuthorizationResponse) (View, error) {
	started, err := service.consumeAuthorization(ctx, userID, response.State)
	if err != nil {
		return View{}, err
	}
	grant, err := service.obtainGrant(ctx, started, response)
	if err != nil {
		return View{}, err
	}
	if started.MailboxID != nil {
		return service.reconnectWithGrant(ctx, started, grant)
	}
	tested, err := service.checkGrant(ctx, started, grant)
	if err != nil {
		return View{}, err
	}
	address := cmp.Or(started.SharedAddress, grant.Addresses[0])
	return service.insertMailbox(ctx, userID, newOwner(userID, started.TeamID), address, tested)
}

func (service *Service) reconnectWithGrant(ctx context.Context, started authorization, grant oauth.Grant) (View, error) {
	mailbox, err := findManagedMailbox(service.DB.WithContext(ctx), started.UserID, *started.MailboxID)
	if err != nil {
		return View{}, err
	}
	// Any delegate may reconnect a shared mailbox; the IMAP login proves the access.
	if !mailbox.IsDelegated && grant.Subject != mailbox.OAuthSubject {
		return View{}, apperror.New(api.ErrorCodeOAuthAccountMismatch, "the authorized account is not that of mailbox %s", mailbox.ID)
	}
	tested, err := service.checkGrant(ctx, started, grant)
	if err != nil {
		return View{}, err
	}
	return service.replaceConnection(ctx, started.UserID, mailbox, tested)
}

func (service *Service) obtainGrant(ctx context.Context, started authorization, response AuthorizationResponse) (oauth.Grant, error) {
	if response.Error != "" || response.Code == "" {
		return oauth.Grant{}, service.convertOAuthError(ctx, started, oauth.ClassifyError(response.Error, response.ErrorDescription))
	}
	provider, err := service.getProvider(started.Provider)
	if err != nil {
		return oauth.Grant{}, err
	}
	grant, err := provider.ExchangeCode(ctx, response.Code, started.CodeVerifier)
	if err != nil {
		return oauth.Grant{}, service.convertOAuthError(ctx, started, err)
	}
	return grant, nil
}

func (service *Service) convertOAuthError(ctx context.Context, started authorization, err error) error {
	code := api.ErrorCodeOAuthFailed
	switch {
	case errors.Is(err, oauth.ErrCancelled):
		code = api.ErrorCodeOAuthCancelled
	case errors.Is(err, oauth.ErrAdminApprovalRequired):
		code = api.ErrorCodeOAuthAdminApprovalRequired
	case errors.Is(err, oauth.ErrScopeMissing):
		code = api.ErrorCodeOAuthScopeMissing
	case errors.Is(err, oauth.ErrGrantInvalid):
		code = api.ErrorCodeOAuthExpired
	case errors.Is(err, oauth.ErrClientInvalid):
		code = api.ErrorCodeProviderNotConfigured
	}
	if code == api.ErrorCodeOAuthFailed || code == api.ErrorCodeProviderNotConfigured {
		service.Logger.ErrorContext(ctx, "OAuth authorization failed", "provider", started.Provider, "error", err)
	}
	return apperror.New(code, "authorization with provider %s failed", started.Provider).WithCause(err)
}

// checkGrant logs in to both servers. A delegate opens IMAP under the shared address, but submits
// under their own.
func (service *Service) checkGrant(ctx context.Context, started authorization, grant oauth.Grant) (connection, error) {
	tested := connection{
		provider:     started.Provider,
		secret:       credential.NewOAuthSecret(grant.Tokens, service.Clock.Now()),
		oauthSubject: grant.Subject,
		isDelegated:  started.SharedAddress != "" && !slices.Contains(grant.Addresses, started.SharedAddress),
	}
	imapUsernames := grant.Addresses
	if tested.isDelegated {
		imapUsernames = []string{started.SharedAddress}
	}
	var err error
	if tested.imap, err = service.findLogin(ctx, imapProtocol, grant.IMAP, tested.secret, imapUsernames); err != nil {
		return connection{}, err
	}
	tested.smtp, err = service.findLogin(ctx, smtpProtocol, grant.SMTP, tested.secret, grant.Addresses)
	if mail.GetCause(err) == mail.CauseProtocolDisabled {
		return tested, nil
	}
	tested.canSend = true
	return tested, err
}

// findLogin tries usernames in order until the server recognizes one, and returns the settings and
// the result of the last attempt.
func (service *Service) findLogin(ctx context.Context, serverProtocol protocol, server mail.Endpoint, secret credential.Secret, usernames []string) (model.ServerSettings, error) {
	settings := model.ServerSettings{Host: server.Host, Port: server.Port, UseTLS: server.UseTLS}
	var err error
	for _, username := range usernames {
		settings.Username = username
		err = serverProtocol.checkLogin(ctx, service.dialer, secret.NewEndpoint(settings))
		if mail.GetCause(err) != mail.CauseAuthentication {
			break
		}
	}
	return settings, err
}
