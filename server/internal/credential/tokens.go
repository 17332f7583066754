package credential

import (
	"context"
	"errors"
	"fmt"
	"time"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
)

// minAccessTokenLifetime is what a token needs left to open a session, which ends when it expires.
const minAccessTokenLifetime = 10 * time.Minute

func (store *Store) getValidSecret(ctx context.Context, mailbox model.Mailbox) (Secret, error) {
	secret, err := store.decryptSecret(mailbox.ID, mailbox.EncryptedCredentials)
	if err != nil {
		return Secret{}, &mail.ConnectionError{Cause: mail.CauseAuthentication, Err: err}
	}
	if secret.RefreshToken == "" || store.Clock.Until(secret.ExpiresAt) >= minAccessTokenLifetime {
		return secret, nil
	}
	return store.refreshSecret(ctx, mailbox, secret.RefreshToken)
}

// refreshSecret takes no lock: Microsoft rotates the refresh token without revoking the previous
// one and Google does not rotate it, so concurrent refreshes are harmless.
func (store *Store) refreshSecret(ctx context.Context, mailbox model.Mailbox, refreshToken string) (Secret, error) {
	provider, err := store.getProvider(mailbox)
	if err != nil {
		return Secret{}, err
	}
	tokens, err := provider.RefreshTokens(ctx, refreshToken)
	if errors.Is(err, oauth.ErrGrantInvalid) || errors.Is(err, oauth.ErrAdminApprovalRequired) {
		return Secret{}, &mail.ConnectionError{Cause: mail.CauseAuthentication, Err: err}
	}
	if errors.Is(err, oauth.ErrRateLimited) {
		return Secret{}, &mail.ConnectionError{Cause: mail.CauseThrottled, Err: err}
	}
	if errors.Is(err, oauth.ErrClientInvalid) {
		store.Logger.ErrorContext(ctx, "the provider rejects the OAuth client ID or secret", "provider", mailbox.Provider)
	}
	if err != nil {
		return Secret{}, err
	}
	secret := NewOAuthSecret(tokens, store.Clock.Now())
	return secret, store.saveSecret(ctx, mailbox, secret)
}

// RevokeGrant ends the provider's grant for a removed mailbox. Revoking ends every token of the
// account, so it is skipped while another mailbox is connected to that account.
func (store *Store) RevokeGrant(ctx context.Context, mailbox model.Mailbox) error {
	if len(mailbox.RevocableCredentials) == 0 {
		return nil
	}
	var connectedCount int64
	err := store.DB.WithContext(ctx).Model(&model.Mailbox{}).
		Where("provider = ? AND oauth_subject = ? AND encrypted_credentials IS NOT NULL", mailbox.Provider, mailbox.OAuthSubject).
		Count(&connectedCount).Error
	if err != nil {
		return fmt.Errorf("count mailboxes that share the grant of mailbox %s: %w", mailbox.ID, err)
	}
	if connectedCount > 0 {
		return nil
	}
	provider, err := store.getProvider(mailbox)
	if err != nil {
		return err
	}
	secret, err := store.decryptSecret(mailbox.ID, mailbox.RevocableCredentials)
	if err != nil {
		return err
	}
	return provider.RevokeToken(ctx, secret.RefreshToken)
}

func (store *Store) getProvider(mailbox model.Mailbox) (*oauth.Provider, error) {
	provider, isConfigured := store.providers[mailbox.Provider]
	if !isConfigured {
		return nil, fmt.Errorf("provider %q of mailbox %s has no client ID", mailbox.Provider, mailbox.ID)
	}
	return provider, nil
}
