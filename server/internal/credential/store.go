// Package credential keeps each mailbox's password or OAuth tokens encrypted, and turns them into
// logins for its mail servers.
package credential

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/encryption"
)

var errErased = errors.New("the credentials are erased")

// Secret is the plaintext of model.Mailbox.EncryptedCredentials: a password, or OAuth tokens.
type Secret struct {
	Password     string    `json:"password,omitempty"`
	RefreshToken string    `json:"refreshToken,omitempty"`
	AccessToken  string    `json:"accessToken,omitempty"`
	IssuedAt     time.Time `json:"issuedAt,omitzero"`
	ExpiresAt    time.Time `json:"expiresAt,omitzero"`
}

// NewOAuthSecret returns the Secret for tokens that were issued at issuedAt.
func NewOAuthSecret(tokens oauth.Tokens, issuedAt time.Time) Secret {
	return Secret{
		RefreshToken: tokens.RefreshToken,
		AccessToken:  tokens.AccessToken,
		IssuedAt:     issuedAt,
		ExpiresAt:    issuedAt.Add(tokens.AccessTokenLifetime),
	}
}

// NewEndpoint returns the login to server with this secret.
func (secret Secret) NewEndpoint(server model.ServerSettings) mail.Endpoint {
	return mail.Endpoint{
		Host:        server.Host,
		Port:        server.Port,
		UseTLS:      server.UseTLS,
		Username:    server.Username,
		Password:    secret.Password,
		AccessToken: secret.AccessToken,
	}
}

// Store reads and writes the credentials of mailboxes.
type Store struct {
	platform.Infrastructure
	keyring   *encryption.Keyring
	providers oauth.Providers
}

// NewStore returns a Store. providers may be nil when no mailbox uses OAuth.
func NewStore(infrastructure platform.Infrastructure, keyring *encryption.Keyring, providers oauth.Providers) *Store {
	return &Store{Infrastructure: infrastructure, keyring: keyring, providers: providers}
}

// GetIMAPEndpoint returns the login to the mailbox's IMAP server. It can refresh an access token,
// so it must be called outside any transaction. Erased or revoked credentials give a
// *mail.ConnectionError with mail.CauseAuthentication.
func (store *Store) GetIMAPEndpoint(ctx context.Context, mailbox model.Mailbox) (mail.Endpoint, error) {
	secret, err := store.getValidSecret(ctx, mailbox)
	return secret.NewEndpoint(mailbox.IMAP), err
}

// GetSMTPEndpoint is GetIMAPEndpoint for the mailbox's SMTP server.
func (store *Store) GetSMTPEndpoint(ctx context.Context, mailbox model.Mailbox) (mail.Endpoint, error) {
	secret, err := store.getValidSecret(ctx, mailbox)
	return secret.NewEndpoint(mailbox.SMTP), err
}

// EncryptSecret returns a ciphertext that decrypts only for the mailbox with mailboxID.
func (store *Store) EncryptSecret(mailboxID uuid.UUID, secret Secret) ([]byte, error) {
	plaintext, err := json.Marshal(secret)
	if err != nil {
		return nil, fmt.Errorf("encode credentials of mailbox %s: %w", mailboxID, err)
	}
	return store.keyring.Encrypt(plaintext, mailboxID[:]), nil
}

func (store *Store) decryptSecret(mailboxID uuid.UUID, ciphertext []byte) (Secret, error) {
	if len(ciphertext) == 0 {
		return Secret{}, errErased
	}
	plaintext, _, err := store.keyring.Decrypt(ciphertext, mailboxID[:])
	if err != nil {
		return Secret{}, fmt.Errorf("decrypt credentials of mailbox %s: %w", mailboxID, err)
	}
	var secret Secret
	if err := json.Unmarshal(plaintext, &secret); err != nil {
		return Secret{}, fmt.Errorf("decode credentials of mailbox %s: %w", mailboxID, err)
	}
	return secret, nil
}

func (store *Store) saveSecret(ctx context.Context, mailbox model.Mailbox, secret Secret) error {
	ciphertext, err := store.EncryptSecret(mailbox.ID, secret)
	if err != nil {
		return err
	}
	err = querySameConnection(store.DB.WithContext(ctx), mailbox).
		Where("encrypted_credentials IS NOT NULL").Update("encrypted_credentials", ciphertext).Error
	if err != nil {
		return fmt.Errorf("save credentials of mailbox %s: %w", mailbox.ID, err)
	}
	return nil
}

// querySameConnection selects the mailbox unless it was reconnected or removed after it was loaded.
func querySameConnection(db *gorm.DB, mailbox model.Mailbox) *gorm.DB {
	return db.Model(&model.Mailbox{}).
		Where("id = ? AND connection_id = ? AND removed_at IS NULL", mailbox.ID, mailbox.ConnectionID)
}
