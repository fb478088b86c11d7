-- +goose Up
-- One row per verified trial, purchase or renewal of a store subscription.
CREATE TABLE purchases (
    subscription_id  text NOT NULL,
    purchased_at     timestamptz NOT NULL,
    expires_at       timestamptz NOT NULL,
    product_id       text NOT NULL,
    in_trial         boolean NOT NULL,
    signed_at        timestamptz NOT NULL,
    is_reminder_sent boolean NOT NULL DEFAULT false,
    PRIMARY KEY (subscription_id, purchased_at)
);
CREATE INDEX ON purchases (expires_at) WHERE in_trial AND NOT is_reminder_sent;

-- The interval during which a subscription belongs to an account. NULL means unbounded.
CREATE TABLE subscription_holders (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    subscription_id text NOT NULL,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    starts_at       timestamptz,
    ends_at         timestamptz
);
CREATE UNIQUE INDEX ON subscription_holders (subscription_id) WHERE ends_at IS NULL;
CREATE INDEX ON subscription_holders (subscription_id, user_id);
CREATE INDEX ON subscription_holders (user_id);

CREATE VIEW premium_periods AS
SELECT holders.user_id, purchases.subscription_id, purchases.purchased_at, purchases.product_id,
       purchases.in_trial,
       greatest(purchases.purchased_at, holders.starts_at) AS starts_at,
       least(purchases.expires_at, holders.ends_at) AS ends_at
FROM subscription_holders holders
JOIN purchases USING (subscription_id)
WHERE greatest(purchases.purchased_at, holders.starts_at)
    < least(purchases.expires_at, holders.ends_at);

-- +goose Down
DROP VIEW premium_periods;
DROP TABLE subscription_holders, purchases;
