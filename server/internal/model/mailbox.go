package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Provider is the kind of service that hosts a mailbox.
type Provider string

// The values of Provider.
const (
	ProviderGmail   Provider = "gmail"
	ProviderOutlook Provider = "outlook"
	ProviderIMAP    Provider = "imap"
)

// SyncState is the state of a mailbox's connection.
type SyncState string

// The values of SyncState.
const (
	SyncStateSyncing   SyncState = "syncing"
	SyncStateOK        SyncState = "ok"
	SyncStateAuthError SyncState = "authError"
	SyncStateError     SyncState = "error"
)

// ServerSettings locates an IMAP or SMTP server. A false UseTLS means mandatory STARTTLS.
type ServerSettings struct {
	Host     string
	Port     int
	UseTLS   bool
	Username string
}

// Mailbox is a connected email account.
type Mailbox struct {
	ID uuid.UUID
	Owner
	ConnectedBy  *uuid.UUID
	Provider     Provider
	Address      string
	Label        string
	SenderName   string
	Signature    string
	Aliases      List[string]
	AIEnabled    bool `gorm:"column:ai_enabled"`
	CanSend      bool
	IMAP         ServerSettings `gorm:"embedded;embeddedPrefix:imap_"`
	SMTP         ServerSettings `gorm:"embedded;embeddedPrefix:smtp_"`
	OAuthSubject string         `gorm:"column:oauth_subject"`
	// IsDelegated marks a Microsoft 365 shared mailbox, opened with the account of a delegate.
	IsDelegated bool
	// ConnectionID changes each time a user supplies credentials.
	ConnectionID uuid.UUID
	// EncryptedCredentials is nil once the credentials are erased.
	EncryptedCredentials []byte
	// RevocableCredentials keeps a removed mailbox's tokens for the purge job, which revokes them.
	RevocableCredentials []byte
	SyncState            SyncState
	SyncErrorCode        string
	SyncedCount          int
	TotalCount           int
	FirstSyncCompletedAt *time.Time
	LastSyncAt           *time.Time
	CreatedAt            time.Time
	// RemovedAt hides the mailbox from every access scope until the purge job deletes it.
	RemovedAt *time.Time
}

// HasAddress reports whether the lower-case address is the mailbox's own or one of its aliases.
func (mailbox Mailbox) HasAddress(address string) bool {
	return address == mailbox.Address || slices.Contains(mailbox.Aliases, address)
}
