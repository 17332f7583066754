-- +goose Up
-- A contact has a row only once it is edited; until then it is derived from thread_participants.
CREATE TABLE contacts (
    id            uuid PRIMARY KEY,
    owner_user_id uuid REFERENCES users ON DELETE CASCADE,
    team_id       uuid REFERENCES teams ON DELETE CASCADE,
    name          text NOT NULL,
    emails        jsonb NOT NULL,
    organization  text NOT NULL,
    note          text NOT NULL,
    CHECK (num_nonnulls(owner_user_id, team_id) = 1)
);
CREATE INDEX contacts_owner_user_id ON contacts (owner_user_id);
CREATE INDEX contacts_team_id ON contacts (team_id);
