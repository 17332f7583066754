-- +goose Up
CREATE TABLE imap_mailboxes (
    id            uuid PRIMARY KEY,
    mailbox_id    uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    name          text NOT NULL,
    role          text NOT NULL,
    uid_validity  bigint NOT NULL,
    next_uid      bigint NOT NULL,
    backlog_uid   bigint NOT NULL,
    backlog_count integer NOT NULL,
    is_imported   boolean NOT NULL,
    UNIQUE (mailbox_id, name)
);

-- Locations under an earlier UIDVALIDITY stay until the import has matched their messages again, so
-- that no thread leaves the inbox in between.
CREATE TABLE locations (
    imap_mailbox_id uuid NOT NULL REFERENCES imap_mailboxes ON DELETE CASCADE,
    uid_validity    bigint NOT NULL,
    uid             bigint NOT NULL,
    message_id      uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    is_seen         boolean NOT NULL,
    PRIMARY KEY (imap_mailbox_id, uid_validity, uid)
);
CREATE INDEX locations_message_id ON locations (message_id);

CREATE TABLE pending_moves (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    mailbox_id uuid NOT NULL,
    role       text NOT NULL
);
CREATE INDEX pending_moves_mailbox_id ON pending_moves (mailbox_id);

CREATE TABLE pending_flags (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    mailbox_id uuid NOT NULL,
    is_seen    boolean NOT NULL
);
CREATE INDEX pending_flags_mailbox_id ON pending_flags (mailbox_id);

CREATE TABLE sync_failures (
    mailbox_id    uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    task_name     text NOT NULL,
    failure_count integer NOT NULL,
    error_code    text NOT NULL,
    retry_at      timestamptz NOT NULL,
    PRIMARY KEY (mailbox_id, task_name)
);
