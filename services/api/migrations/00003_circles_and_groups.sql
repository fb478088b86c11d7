-- +goose Up
-- A friendship is two rows, one for each direction.
CREATE TABLE friendships (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    friend_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, friend_id),
    CHECK (user_id <> friend_id)
);
CREATE INDEX ON friendships (friend_id);

-- A declined request is kept to enforce the cooldown, also after its requester cancels it.
CREATE TABLE friend_requests (
    id           uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    declined_at  timestamptz,
    is_canceled  boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    UNIQUE (requester_id, addressee_id),
    CHECK (requester_id <> addressee_id)
);
CREATE INDEX ON friend_requests (addressee_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE groups (
    id            uuid PRIMARY KEY,
    name          text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    owner_id      uuid NOT NULL REFERENCES users,
    invite_code   text NOT NULL UNIQUE,
    photo_version uuid,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON groups (owner_id);

CREATE TABLE group_members (
    group_id  uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_muted  boolean NOT NULL DEFAULT false,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_members (user_id);

-- Users barred from the group's current invite code.
CREATE TABLE group_removals (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_removals (user_id);

-- Bucket keys that await deletion, so that an outage of the bucket or Redis leaves no photo behind.
CREATE TABLE discarded_photos (
    key text PRIMARY KEY
);

CREATE TABLE nudges (
    id             uuid PRIMARY KEY,
    from_user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    group_id       uuid REFERENCES groups ON DELETE SET NULL,
    recipient_date date NOT NULL,
    is_seen        boolean NOT NULL,
    is_pushed      boolean NOT NULL DEFAULT false,
    sent_at        timestamptz NOT NULL,
    UNIQUE (from_user_id, recipient_date, to_user_id)
);
CREATE INDEX ON nudges (to_user_id, recipient_date);
CREATE INDEX ON nudges (group_id) WHERE group_id IS NOT NULL;

-- One row per use of "Nudge all not done", on the sender's date.
CREATE TABLE group_nudges (
    group_id    uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sender_date date NOT NULL,
    PRIMARY KEY (group_id, user_id, sender_date)
);
CREATE INDEX ON group_nudges (user_id);

-- +goose Down
DROP TABLE group_nudges, nudges, discarded_photos, group_removals, group_members, groups, blocks,
    friend_requests, friendships;
