-- +goose Up
CREATE TABLE comments (
    id             uuid PRIMARY KEY,
    thread_id      uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    author_user_id uuid REFERENCES users ON DELETE SET NULL,
    text           text NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX comments_thread_id ON comments (thread_id, created_at);
CREATE INDEX comments_author_user_id ON comments (author_user_id);

CREATE TABLE activities (
    id               uuid PRIMARY KEY,
    thread_id        uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    kind             text NOT NULL,
    actor_user_id    uuid REFERENCES users ON DELETE SET NULL,
    assignee_user_id uuid REFERENCES users ON DELETE SET NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX activities_thread_id ON activities (thread_id, created_at);
CREATE INDEX activities_actor_user_id ON activities (actor_user_id);
CREATE INDEX activities_assignee_user_id ON activities (assignee_user_id);
