-- +goose Up
CREATE TABLE imap_mailboxes (
    id           uuid PRIMARY KEY,
    mailbox_id   uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    name         text NOT NULL,
    role         text NOT NULL,
    uid_validity bigint NOT NULL,
    UNIQUE (mailbox_id, name)
);
