-- +goose Up
CREATE TABLE teams (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX teams_created_by ON teams (created_by);

-- An invitation is addressed by email; user_id is set when it is accepted.
CREATE TABLE memberships (
    id         uuid PRIMARY KEY,
    team_id    uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id    uuid REFERENCES users ON DELETE CASCADE,
    email      text NOT NULL,
    role       text NOT NULL,
    status     text NOT NULL,
    invited_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    joined_at  timestamptz,
    UNIQUE (email, team_id)
);
CREATE INDEX memberships_team_id ON memberships (team_id);
CREATE INDEX memberships_user_id ON memberships (user_id);
CREATE INDEX memberships_invited_by ON memberships (invited_by);

CREATE TABLE invitation_counts (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    day        date NOT NULL,
    sent_count integer NOT NULL,
    PRIMARY KEY (user_id, day)
);
