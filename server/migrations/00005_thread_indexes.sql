-- +goose Up
-- A page of a list is one range of one of these indexes per mailbox. A filter that few threads
-- pass has an index of its own, so that its last page does not read the whole mailbox.
CREATE INDEX threads_by_date ON threads (mailbox_id, last_message_at DESC, id DESC);
CREATE INDEX threads_by_status ON threads (mailbox_id, status, last_message_at DESC, id DESC);
CREATE INDEX threads_by_category ON threads (mailbox_id, category, last_message_at DESC, id DESC)
    WHERE category <> 'other';
CREATE INDEX threads_high_priority ON threads (mailbox_id, last_message_at DESC, id DESC)
    WHERE status = 'open' AND priority = 'high';
CREATE INDEX threads_with_outgoing ON threads (mailbox_id, last_message_at DESC, id DESC) WHERE has_outgoing;
CREATE INDEX threads_by_follow_up_state ON threads (mailbox_id, follow_up_state, last_message_at DESC, id DESC)
    WHERE follow_up_state <> 'none';
CREATE INDEX threads_by_assignee ON threads (assignee_user_id, mailbox_id, status, last_message_at DESC, id DESC)
    WHERE assignee_user_id IS NOT NULL;
-- The tab counts are index-only scans.
CREATE INDEX threads_unread ON threads (mailbox_id, priority, category, assignee_user_id)
    WHERE status = 'open' AND NOT is_read;
CREATE INDEX threads_snooze_until ON threads (snooze_until) WHERE snooze_until IS NOT NULL;

CREATE INDEX search_documents_thread_id ON search_documents (thread_id);
CREATE INDEX search_documents_mailbox_id ON search_documents (mailbox_id);
CREATE INDEX search_documents_terms ON search_documents USING gin (terms);
