-- +goose Up
-- An empty category or priority leaves that field to the model.
CREATE TABLE sorting_rules (
    id             uuid PRIMARY KEY,
    owner_user_id  uuid REFERENCES users ON DELETE CASCADE,
    team_id        uuid REFERENCES teams ON DELETE CASCADE,
    sender_address text NOT NULL,
    category       text NOT NULL,
    priority       text NOT NULL,
    created_at     timestamptz NOT NULL,
    UNIQUE (owner_user_id, sender_address),
    UNIQUE (team_id, sender_address),
    CHECK (num_nonnulls(owner_user_id, team_id) = 1)
);

-- What the model found in a message. An automatic reply resets a thread's follow-up, which is then
-- computed again from this row without another model call.
CREATE TABLE message_questions (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    questions  jsonb NOT NULL
);

CREATE INDEX threads_triage_due_at ON threads (triage_due_at) WHERE triage_due_at IS NOT NULL;
CREATE INDEX threads_follow_up_due_at ON threads (follow_up_due_at) WHERE follow_up_due_at IS NOT NULL;
CREATE INDEX threads_follow_up_snooze_until ON threads (follow_up_snooze_until) WHERE follow_up_snooze_until IS NOT NULL;
