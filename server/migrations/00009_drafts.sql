-- +goose Up
-- The message references have no foreign key: a draft outlives a source message in another mailbox,
-- and must then fail instead of leaving without its quote.
CREATE TABLE drafts (
    id                       uuid PRIMARY KEY,
    author_user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mailbox_id               uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    thread_id                uuid REFERENCES threads ON DELETE SET NULL,
    kind                     text NOT NULL,
    origin                   text NOT NULL,
    source_message_id        uuid,
    last_seen_message_id     uuid,
    forwarded_attachment_ids jsonb NOT NULL,
    from_address             text NOT NULL,
    to_recipients            jsonb NOT NULL,
    cc_recipients            jsonb NOT NULL,
    bcc_recipients           jsonb NOT NULL,
    subject                  text NOT NULL,
    body                     text COMPRESSION lz4 NOT NULL,
    saved_at                 timestamptz NOT NULL,
    send_state               text NOT NULL,
    submission_id            uuid NOT NULL,
    provider_message_id      text NOT NULL,
    send_at                  timestamptz,
    due_at                   timestamptz,
    attempt_count            integer NOT NULL,
    next_attempt_at          timestamptz,
    submitted_at             timestamptz,
    is_accepted              boolean NOT NULL,
    ignores_other_replies    boolean NOT NULL,
    error_code               text NOT NULL,
    rejected_recipients      jsonb NOT NULL,
    updated_at               timestamptz NOT NULL
);
CREATE INDEX drafts_author_user_id ON drafts (author_user_id, send_state);
CREATE INDEX drafts_mailbox_id ON drafts (mailbox_id);
CREATE INDEX drafts_thread_id ON drafts (thread_id);
CREATE INDEX drafts_pending ON drafts (mailbox_id) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE draft_uploads (
    draft_id    uuid NOT NULL REFERENCES drafts ON DELETE CASCADE,
    id          uuid NOT NULL,
    position    bigint GENERATED ALWAYS AS IDENTITY,
    name        text NOT NULL,
    mime        text NOT NULL,
    size        bigint NOT NULL,
    storage_key text NOT NULL,
    PRIMARY KEY (draft_id, id)
);
