-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    email             text NOT NULL UNIQUE,
    display_name      text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 30),
    friend_code       text NOT NULL UNIQUE,
    language          text NOT NULL DEFAULT 'en',
    sharing           text NOT NULL DEFAULT 'progress',
    nudges_muted      boolean NOT NULL DEFAULT false,
    reminder_settings jsonb NOT NULL DEFAULT '{"reminders": [], "skipIfDone": true}',
    created_at        timestamptz NOT NULL
);

-- One row per signed-in device. Deleting the row revokes both of its tokens.
CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token    text UNIQUE,
    push_platform text,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- key is a SHA-256 digest, so the table holds no address or user id in plain text.
CREATE TABLE rate_limits (
    key        text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limits, sign_in_codes, sessions, users;
