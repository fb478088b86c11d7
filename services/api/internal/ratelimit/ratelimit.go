// Package ratelimit counts hits in fixed windows. The counters are in PostgreSQL, so all instances
// share them and they work while Redis is down.
package ratelimit

import (
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/database"
)

// Limit allows Subject at most MaxHits hits in a Window that starts at its first hit.
type Limit struct {
	Name    string
	Subject string
	MaxHits int
	Window  time.Duration
}

func (l Limit) hashKey() string {
	digest := sha256.Sum256([]byte(l.Name + "\x00" + l.Subject))
	return hex.EncodeToString(digest[:])
}

// A window also restarts if it ends more than two windows ahead, which means that the clock moved back.
const hitStatement = `
	INSERT INTO rate_limits AS stored (key, hit_count, expires_at) VALUES (@key, 1, @expiresAt)
	ON CONFLICT (key) DO UPDATE SET
		hit_count = CASE WHEN stored.expires_at BETWEEN @now AND @horizon
			THEN stored.hit_count + 1 ELSE 1 END,
		expires_at = CASE WHEN stored.expires_at BETWEEN @now AND @horizon
			THEN stored.expires_at ELSE excluded.expires_at END
	RETURNING hit_count`

// Consume records one hit on every limit. If one is exhausted, it records none and fails with code.
func Consume(db *gorm.DB, now time.Time, code apperr.Code, limits ...Limit) error {
	return db.Transaction(func(tx *gorm.DB) error {
		for _, limit := range limits {
			hitCount, err := database.QueryValue[int](tx, hitStatement, database.Params{
				"key":       limit.hashKey(),
				"now":       now,
				"expiresAt": now.Add(limit.Window),
				"horizon":   now.Add(2 * limit.Window),
			})
			if err != nil {
				return err
			}
			if hitCount > limit.MaxHits {
				return apperr.New(code, "%s are limited to %d in %s", limit.Name, limit.MaxHits, limit.Window)
			}
		}
		return nil
	})
}

// Refund takes back a hit that should not count. Consuming first and refunding afterwards keeps
// concurrent requests within the limit.
func Refund(db *gorm.DB, limits ...Limit) error {
	for _, limit := range limits {
		err := db.Exec(`UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = ? AND hit_count > 0`,
			limit.hashKey()).Error
		if err != nil {
			return err
		}
	}
	return nil
}

// DeleteExpired deletes the counters whose window has ended.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Exec(`DELETE FROM rate_limits WHERE expires_at < ?`, now).Error
}

// LimitCodeLookup runs lookup, and counts its failure toward the limit that friend codes and invite
// codes share.
func LimitCodeLookup(db *gorm.DB, now time.Time, userID uuid.UUID, lookup func() error) error {
	limit := Limit{Name: "failed code lookups", Subject: userID.String(), MaxHits: 30, Window: time.Hour}
	if err := Consume(db, now, apperr.RateLimited, limit); err != nil {
		return err
	}
	if err := lookup(); err != nil {
		return err
	}
	return Refund(db, limit)
}
