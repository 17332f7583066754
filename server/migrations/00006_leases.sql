-- +goose Up
CREATE TABLE leases (
    name       text PRIMARY KEY,
    holder_id  uuid NOT NULL,
    expires_at timestamptz NOT NULL
);
