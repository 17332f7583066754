package credential

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/model"
)

const rotationScanBatchSize = 500

// FindOutdatedMailboxIDs returns the mailboxes whose credentials need a key other than the first.
func (store *Store) FindOutdatedMailboxIDs(ctx context.Context) ([]uuid.UUID, error) {
	var batch []model.Mailbox
	var mailboxIDs []uuid.UUID
	err := store.DB.WithContext(ctx).Select("id", "encrypted_credentials").Where("encrypted_credentials IS NOT NULL").
		FindInBatches(&batch, rotationScanBatchSize, func(*gorm.DB, int) error {
			for _, mailbox := range batch {
				// Credentials that no key decrypts are reported by their next use.
				if _, needsRotation, _ := store.keyring.Decrypt(mailbox.EncryptedCredentials, mailbox.ID[:]); needsRotation {
					mailboxIDs = append(mailboxIDs, mailbox.ID)
				}
			}
			return nil
		}).Error
	if err != nil {
		return nil, fmt.Errorf("scan credentials for outdated keys: %w", err)
	}
	return mailboxIDs, nil
}

// RotateKey encrypts a mailbox's credentials with the first key, unless they change meanwhile.
func (store *Store) RotateKey(ctx context.Context, mailboxID uuid.UUID) error {
	var mailbox model.Mailbox
	if err := store.DB.WithContext(ctx).Find(&mailbox, "id = ?", mailboxID).Error; err != nil {
		return fmt.Errorf("load mailbox %s: %w", mailboxID, err)
	}
	if len(mailbox.EncryptedCredentials) == 0 {
		return nil
	}
	plaintext, _, err := store.keyring.Decrypt(mailbox.EncryptedCredentials, mailboxID[:])
	if err != nil {
		return fmt.Errorf("decrypt credentials of mailbox %s: %w", mailboxID, err)
	}
	err = store.DB.WithContext(ctx).Model(&model.Mailbox{}).
		Where("id = ? AND encrypted_credentials = ?", mailboxID, mailbox.EncryptedCredentials).
		Update("encrypted_credentials", store.keyring.Encrypt(plaintext, mailboxID[:])).Error
	if err != nil {
		return fmt.Errorf("save rotated credentials of mailbox %s: %w", mailboxID, err)
	}
	return nil
}
