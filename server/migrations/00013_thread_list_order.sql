-- +goose Up
ALTER TABLE threads
    ADD COLUMN is_last_message_outgoing boolean NOT NULL DEFAULT false,
    ADD COLUMN returned_at timestamptz,
    -- The sort key of every list: a thread that returns from a snooze is listed as if it were new.
    ADD COLUMN listed_at timestamptz GENERATED ALWAYS AS (GREATEST(last_message_at, returned_at)) STORED;

DROP INDEX threads_by_date, threads_by_status, threads_by_category, threads_high_priority,
    threads_with_outgoing, threads_by_follow_up_state, threads_by_assignee;

UPDATE threads SET is_last_message_outgoing = true
FROM messages WHERE messages.id = threads.last_message_id AND messages.direction = 'out';

CREATE INDEX threads_by_date ON threads (mailbox_id, listed_at DESC, id DESC);
CREATE INDEX threads_by_status ON threads (mailbox_id, status, listed_at DESC, id DESC);
CREATE INDEX threads_by_category ON threads (mailbox_id, category, listed_at DESC, id DESC)
    WHERE category <> 'other';
CREATE INDEX threads_high_priority ON threads (mailbox_id, listed_at DESC, id DESC)
    WHERE status = 'open' AND priority = 'high';
CREATE INDEX threads_with_outgoing ON threads (mailbox_id, listed_at DESC, id DESC) WHERE has_outgoing;
CREATE INDEX threads_by_follow_up_state ON threads (mailbox_id, follow_up_state, listed_at DESC, id DESC)
    WHERE follow_up_state <> 'none';
CREATE INDEX threads_by_assignee ON threads (assignee_user_id, mailbox_id, status, listed_at DESC, id DESC)
    WHERE assignee_user_id IS NOT NULL;
