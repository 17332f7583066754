-- +goose Up
-- The owner references do not cascade: a mailbox is purged first, together with its S3 objects.
CREATE TABLE mailboxes (
    id                      uuid PRIMARY KEY,
    owner_user_id           uuid REFERENCES users,
    team_id                 uuid REFERENCES teams,
    connected_by            uuid REFERENCES users ON DELETE SET NULL,
    provider                text NOT NULL,
    address                 text NOT NULL,
    label                   text NOT NULL,
    sender_name             text NOT NULL DEFAULT '',
    signature               text NOT NULL DEFAULT '',
    aliases                 jsonb NOT NULL DEFAULT '[]',
    ai_enabled              boolean NOT NULL,
    can_send                boolean NOT NULL,
    imap_host               text NOT NULL,
    imap_port               integer NOT NULL,
    imap_use_tls            boolean NOT NULL,
    imap_username           text NOT NULL,
    smtp_host               text NOT NULL,
    smtp_port               integer NOT NULL,
    smtp_use_tls            boolean NOT NULL,
    smtp_username           text NOT NULL,
    oauth_subject           text NOT NULL DEFAULT '',
    encrypted_credentials   bytea,
    sync_state              text NOT NULL,
    sync_error_code         text NOT NULL DEFAULT '',
    synced_count            integer NOT NULL DEFAULT 0,
    total_count             integer NOT NULL DEFAULT 0,
    first_sync_completed_at timestamptz,
    last_sync_at            timestamptz,
    created_at              timestamptz NOT NULL,
    removed_at              timestamptz,
    CHECK (num_nonnulls(owner_user_id, team_id) = 1)
);
CREATE UNIQUE INDEX mailboxes_owner_address ON mailboxes (COALESCE(owner_user_id, team_id), address)
    WHERE removed_at IS NULL;
CREATE INDEX mailboxes_owner_user_id ON mailboxes (owner_user_id);
CREATE INDEX mailboxes_team_id ON mailboxes (team_id);

ALTER TABLE users ADD FOREIGN KEY (default_mailbox_id) REFERENCES mailboxes ON DELETE SET NULL;
