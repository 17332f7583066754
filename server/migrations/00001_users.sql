-- +goose Up
CREATE TABLE users (
    id                       uuid PRIMARY KEY,
    email                    text NOT NULL,
    display_name             text NOT NULL,
    locale                   text NOT NULL,
    tone_profile             text NOT NULL DEFAULT '',
    summaries_enabled        boolean NOT NULL DEFAULT true,
    default_mailbox_id       uuid,
    muted_notification_kinds jsonb NOT NULL DEFAULT '[]',
    created_at               timestamptz NOT NULL,
    deletion_requested_at    timestamptz
);
-- A deletion request releases the address at once.
CREATE UNIQUE INDEX users_email ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX users_deleted ON users (id) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sign_in_codes (
    id                   uuid PRIMARY KEY,
    email_hash           bytea NOT NULL,
    code_hash            bytea NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    created_at           timestamptz NOT NULL,
    consumed_at          timestamptz
);
CREATE INDEX sign_in_codes_email_hash ON sign_in_codes (email_hash);
CREATE INDEX sign_in_codes_created_at ON sign_in_codes (created_at);

CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token    text NOT NULL DEFAULT '',
    push_platform text NOT NULL DEFAULT '',
    created_at    timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_push_token ON sessions USING hash (push_token) WHERE push_token <> '';
