-- +goose Up
CREATE INDEX threads_by_status ON threads (mailbox_id, status, last_message_at DESC, id DESC);
CREATE INDEX threads_by_assignee ON threads (assignee_user_id) WHERE assignee_user_id IS NOT NULL;
CREATE INDEX threads_snooze_until ON threads (snooze_until) WHERE snooze_until IS NOT NULL;

CREATE INDEX search_documents_thread_id ON search_documents (thread_id);
CREATE INDEX search_documents_terms ON search_documents USING gin (terms);
