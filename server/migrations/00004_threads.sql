-- +goose Up
CREATE TABLE threads (
    id                     uuid PRIMARY KEY,
    mailbox_id             uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
    subject                text NOT NULL,
    correspondent          jsonb NOT NULL,
    participants           jsonb NOT NULL,
    snippet                text NOT NULL,
    last_message_id        uuid NOT NULL,
    last_message_at        timestamptz NOT NULL,
    message_count          integer NOT NULL,
    has_attachments        boolean NOT NULL,
    has_outgoing           boolean NOT NULL,
    is_read                boolean NOT NULL,
    status                 text NOT NULL,
    snooze_until           timestamptz,
    assignee_user_id       uuid REFERENCES users ON DELETE SET NULL,
    category               text NOT NULL,
    priority               text NOT NULL,
    is_category_manual     boolean NOT NULL,
    is_priority_manual     boolean NOT NULL,
    is_priority_from_rule  boolean NOT NULL,
    priority_reason        text NOT NULL,
    summary                text NOT NULL,
    summary_lang           text NOT NULL,
    open_questions         jsonb NOT NULL,
    triage_state           text NOT NULL,
    triage_due_at          timestamptz,
    triage_attempt_count   integer NOT NULL,
    is_backlog             boolean NOT NULL,
    follow_up_state        text NOT NULL,
    follow_up_since        timestamptz,
    follow_up_due_at       timestamptz,
    follow_up_snooze_until timestamptz
);

-- Maps the ID of a merged thread to the thread that absorbed it.
CREATE TABLE thread_aliases (
    id        uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE
);
CREATE INDEX thread_aliases_thread_id ON thread_aliases (thread_id);

-- One row per Message-ID that a thread's messages have or cite. The ID hashes it with the mailbox ID.
CREATE TABLE thread_keys (
    id        uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX thread_keys_thread_id ON thread_keys (thread_id);

CREATE TABLE messages (
    id                        uuid PRIMARY KEY,
    mailbox_id                uuid NOT NULL,
    -- Deferred because a new thread's row is derived from its stored messages.
    thread_id                 uuid NOT NULL REFERENCES threads ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    content_hash              bytea NOT NULL,
    header_hash               bytea,
    size                      bigint NOT NULL DEFAULT 0,
    provider_message_id       text NOT NULL,
    alternate_message_ids     jsonb NOT NULL DEFAULT '[]',
    referenced_message_ids    jsonb NOT NULL,
    draft_id                  uuid,
    direction                 text NOT NULL,
    sender                    jsonb NOT NULL,
    to_recipients             jsonb NOT NULL,
    cc_recipients             jsonb NOT NULL,
    reply_to                  jsonb NOT NULL,
    subject                   text NOT NULL,
    snippet                   text NOT NULL,
    body_text                 text COMPRESSION lz4 NOT NULL,
    body_html                 text COMPRESSION lz4 NOT NULL,
    notice                    text NOT NULL,
    is_read                   boolean NOT NULL,
    is_automatic              boolean NOT NULL,
    is_bulk                   boolean NOT NULL,
    bounced_recipients        jsonb NOT NULL,
    unsubscribe_url           text NOT NULL,
    has_one_click_unsubscribe boolean NOT NULL,
    sent_at                   timestamptz NOT NULL,
    created_at                timestamptz NOT NULL,
    UNIQUE (content_hash, mailbox_id)
);
CREATE INDEX messages_thread_id ON messages (thread_id, sent_at);
CREATE INDEX messages_header_hash ON messages (header_hash, mailbox_id);

CREATE TABLE attachments (
    id          uuid PRIMARY KEY,
    message_id  uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    part_index  integer NOT NULL,
    name        text NOT NULL,
    mime        text NOT NULL,
    size        bigint NOT NULL,
    content_id  text NOT NULL,
    is_inline   boolean NOT NULL,
    storage_key text NOT NULL
);
CREATE INDEX attachments_message_id ON attachments (message_id);

-- One row per other party of a thread. Contacts and recipient suggestions are read from it.
CREATE TABLE thread_participants (
    thread_id     uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    mailbox_id    uuid NOT NULL,
    address       text COLLATE "C" NOT NULL,
    name          text COLLATE "C" NOT NULL,
    is_written_to boolean NOT NULL,
    first_seen_at timestamptz NOT NULL,
    last_seen_at  timestamptz NOT NULL,
    PRIMARY KEY (thread_id, address)
);
-- The rows of one address are spread over the whole table, so this index holds every column.
CREATE INDEX thread_participants_address
    ON thread_participants (mailbox_id, address, name, is_written_to DESC, last_seen_at DESC)
    INCLUDE (thread_id, first_seen_at);

CREATE TABLE search_documents (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    mailbox_id uuid NOT NULL,
    thread_id  uuid NOT NULL,
    terms      tsvector COMPRESSION lz4 NOT NULL
);
