package mailbox

import (
	"context"
	"crypto/rand"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

const authorizationLifetime = 30 * time.Minute

// authorization is an OAuth flow that a user has started and not completed.
type authorization struct {
	State        string `gorm:"primaryKey"`
	UserID       uuid.UUID
	Provider     model.Provider
	CodeVerifier string
	TeamID       *uuid.UUID
	// MailboxID is set when the flow reconnects a mailbox.
	MailboxID *uuid.UUID
	// SharedAddress is the Microsoft 365 shared mailbox that the user opens as a delegate.
	SharedAddress string
	CreatedAt     time.Time
}

func (authorization) TableName() string { return "oauth_authorizations" }

// ListOAuthProviders returns the providers that the deployer has configured.
func (service *Service) ListOAuthProviders() []model.Provider {
	return slices.Sorted(maps.Keys(service.providers))
}

// StartAuthorization returns the URL of the provider's consent page.
func (service *Service) StartAuthorization(ctx context.Context, userID uuid.UUID, request api.OAuthAuthorizationRequest) (string, error) {
	db := service.DB.WithContext(ctx)
	reconnected, err := checkAuthorizationTarget(db, userID, request)
	if err != nil {
		return "", err
	}
	sharedAddress, err := getSharedAddress(request, reconnected)
	if err != nil {
		return "", err
	}
	provider, err := service.getProvider(model.Provider(request.Provider))
	if err != nil {
		return "", err
	}

	if err := db.Delete(&authorization{}, "created_at < ?", service.Clock.Now().Add(-authorizationLifetime)).Error; err != nil {
		return "", fmt.Errorf("delete expired authorizations: %w", err)
	}
	started := authorization{
		State:         rand.Text(),
		UserID:        userID,
		Provider:      model.Provider(request.Provider),
		CodeVerifier:  oauth.GenerateVerifier(),
		TeamID:        request.TeamID,
		MailboxID:     request.MailboxID,
		SharedAddress: sharedAddress,
	}
	if request.MailboxID != nil {
		started.TeamID = reconnected.TeamID
	}
	if err := db.Create(&started).Error; err != nil {
		return "", fmt.Errorf("store authorization of user %s: %w", userID, err)
	}
	return provider.BuildAuthorizationURL(started.State, started.CodeVerifier, reconnected.SMTP.Username), nil
}

// checkAuthorizationTarget returns the mailbox that request reconnects, or the zero Mailbox when
// it connects a new one.
func checkAuthorizationTarget(db *gorm.DB, userID uuid.UUID, request api.OAuthAuthorizationRequest) (model.Mailbox, error) {
	if request.MailboxID == nil {
		return model.Mailbox{}, checkNewMailbox(db, userID, newOwner(userID, request.TeamID), "")
	}
	mailbox, err := findManagedMailbox(db, userID, *request.MailboxID)
	if err == nil && mailbox.Provider != model.Provider(request.Provider) {
		err = apperror.NewInvalidField("provider", api.ErrorCodeInvalidValue, "the mailbox's provider is %s", mailbox.Provider)
	}
	return mailbox, err
}

func getSharedAddress(request api.OAuthAuthorizationRequest, reconnected model.Mailbox) (string, error) {
	switch {
	case reconnected.IsDelegated:
		return reconnected.Address, nil
	case request.MailboxID != nil, request.SharedAddress == nil, *request.SharedAddress == "":
		return "", nil
	case request.Provider != api.OAuthProviderOutlook:
		return "", apperror.NewInvalidField("sharedAddress", api.ErrorCodeInvalidValue, "requires provider outlook")
	default:
		return input.ParseAddress("sharedAddress", *request.SharedAddress)
	}
}

// consumeAuthorization answers alike for an unknown, used or expired state and for another user's.
func (service *Service) consumeAuthorization(ctx context.Context, userID uuid.UUID, state string) (authorization, error) {
	var started authorization
	result := service.DB.WithContext(ctx).Clauses(clause.Returning{}).Delete(&started, "state = ? AND user_id = ?", state, userID)
	if result.Error != nil {
		return authorization{}, fmt.Errorf("consume authorization of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 || service.Clock.Since(started.CreatedAt) > authorizationLifetime {
		return authorization{}, apperror.New(api.ErrorCodeOAuthExpired, "state is unknown, used or older than %s", authorizationLifetime)
	}
	return started, nil
}

func (service *Service) getProvider(name model.Provider) (*oauth.Provider, error) {
	provider, isConfigured := service.providers[name]
	if !isConfigured {
		return nil, apperror.New(api.ErrorCodeProviderNotConfigured, "this deployment has no client ID for provider %s", name)
	}
	return provider, nil
}
