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
    is_delegated            boolean NOT NULL,
    connection_id           uuid NOT NULL,
    encrypted_credentials   bytea,
    revocable_credentials   bytea,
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
CREATE INDEX mailboxes_connected_by ON mailboxes (connected_by);
CREATE INDEX mailboxes_removed_at ON mailboxes (removed_at) WHERE removed_at IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (default_mailbox_id) REFERENCES mailboxes ON DELETE SET NULL;
CREATE INDEX users_default_mailbox_id ON users (default_mailbox_id);

-- An OAuth flow between the consent page's URL and its completion.
CREATE TABLE oauth_authorizations (
    state          text PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider       text NOT NULL,
    code_verifier  text NOT NULL,
    team_id        uuid REFERENCES teams ON DELETE CASCADE,
    mailbox_id     uuid REFERENCES mailboxes ON DELETE CASCADE,
    shared_address text NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX oauth_authorizations_user_id ON oauth_authorizations (user_id);
CREATE INDEX oauth_authorizations_team_id ON oauth_authorizations (team_id);
CREATE INDEX oauth_authorizations_mailbox_id ON oauth_authorizations (mailbox_id);
