-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind            text NOT NULL,
    cause_id        uuid NOT NULL,
    mailbox_id      uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    thread_id       uuid REFERENCES threads ON DELETE CASCADE,
    draft_id        uuid REFERENCES drafts ON DELETE CASCADE,
    actor_user_id   uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL,
    delivered_at    timestamptz,
    is_relayed      boolean NOT NULL,
    acknowledged_at timestamptz,
    UNIQUE (user_id, cause_id)
);
CREATE INDEX notifications_thread_id ON notifications (thread_id);
CREATE INDEX notifications_mailbox_id ON notifications (mailbox_id);
CREATE INDEX notifications_draft_id ON notifications (draft_id) WHERE draft_id IS NOT NULL;
CREATE INDEX notifications_undelivered ON notifications (cause_id) WHERE delivered_at IS NULL;
CREATE INDEX notifications_actor_user_id ON notifications (actor_user_id) WHERE actor_user_id IS NOT NULL;
