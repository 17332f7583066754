-- +goose Up
CREATE TABLE sorting_rules (
    id             uuid PRIMARY KEY,
    owner_user_id  uuid REFERENCES users ON DELETE CASCADE,
    team_id        uuid REFERENCES teams ON DELETE CASCADE,
    sender_address text NOT NULL,
    category       text NOT NULL,
    priority       text NOT NULL,
    created_at     timestamptz NOT NULL,
    CHECK (num_nonnulls(owner_user_id, team_id) = 1)
);

CREATE INDEX threads_triage_due_at ON threads (triage_due_at) WHERE triage_due_at IS NOT NULL;
CREATE INDEX threads_follow_up_due_at ON threads (follow_up_due_at) WHERE follow_up_due_at IS NOT NULL;
