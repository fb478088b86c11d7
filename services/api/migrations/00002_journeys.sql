-- +goose Up
-- The fill factors leave room for heap-only updates, which every upload performs.
CREATE TABLE journeys (
    user_id               uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    start_date            date NOT NULL,
    calendar              jsonb NOT NULL,
    -- Every write to a journey, its days or its batch ids compares and increments revision.
    revision              bigint NOT NULL,
    -- The last revision that wrote a date other than open_date.
    history_revision      bigint NOT NULL,
    -- The remaining columns are caches. open_date is the user's today at the last write, and the
    -- four totals are the replay of every date before it.
    premium_periods       jsonb NOT NULL,
    last_recorded_date    date NOT NULL,
    open_date             date NOT NULL,
    open_goal             integer NOT NULL,
    open_count            integer NOT NULL,
    current_streak        integer NOT NULL,
    best_streak           integer NOT NULL,
    freezes_held          integer NOT NULL CHECK (freezes_held BETWEEN 0 AND 2),
    consecutive_completed integer NOT NULL
) WITH (fillfactor = 80);

CREATE TABLE day_records (
    user_id      uuid NOT NULL REFERENCES journeys ON DELETE CASCADE,
    date         date NOT NULL,
    goal         integer NOT NULL,
    count        integer NOT NULL CHECK (count BETWEEN 0 AND 1000000),
    status       text NOT NULL,
    freeze_limit integer NOT NULL,
    revision     bigint NOT NULL,
    completed_at timestamptz,
    updated_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, date)
) WITH (fillfactor = 90);

-- Rows are never expired, because a resend can be arbitrarily late.
CREATE TABLE tap_batches (
    user_id uuid NOT NULL REFERENCES journeys ON DELETE CASCADE,
    id      uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE tap_batches, day_records, journeys;
