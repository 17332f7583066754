-- +goose Up
CREATE TABLE drafts (
    id             uuid PRIMARY KEY,
    author_user_id uuid NOT NULL REFERENCES users,
    mailbox_id     uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    thread_id      uuid REFERENCES threads ON DELETE SET NULL
);
