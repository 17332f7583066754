-- +goose Up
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
