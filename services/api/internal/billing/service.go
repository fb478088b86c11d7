// Package billing turns verified store receipts into Premium periods.
package billing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/journey"
	"sahar/api/internal/platform"
	"sahar/api/internal/rules"
)

// Service implements receipts and the trial reminder.
type Service struct {
	platform.Dependencies
	Verifier Verifier
}

// FindEntitlement returns the subscription that makes userID Premium at now, or nil.
func FindEntitlement(db *gorm.DB, userID uuid.UUID, now time.Time) (*contract.Entitlement, error) {
	entitlement, isFound, err := database.QueryRow[contract.Entitlement](db, `
		SELECT product_id, ends_at AS expires_at, in_trial FROM premium_periods
		WHERE user_id = @userID AND starts_at <= @now AND ends_at > @now ORDER BY ends_at DESC LIMIT 1`,
		database.Params{"userID": userID, "now": now})
	if !isFound {
		return nil, err
	}
	return &entitlement, err
}

// DeletePurchases prepares the deletion of userID. It keeps the purchases of a subscription that
// another account has held, because that account's past periods derive from them.
func DeletePurchases(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		DELETE FROM purchases USING subscription_holders own
		WHERE own.user_id = ? AND purchases.subscription_id = own.subscription_id AND NOT EXISTS (
			SELECT FROM subscription_holders other
			WHERE other.subscription_id = own.subscription_id AND other.user_id <> own.user_id)`,
		userID).Error
}

// SubmitReceipt records the receipt's purchase and makes userID the holder of its subscription.
func (s *Service) SubmitReceipt(
	ctx context.Context, userID uuid.UUID, submission contract.ReceiptSubmission,
) (entitlement contract.Entitlement, err error) {
	purchase, err := s.Verifier.VerifyReceipt(ctx, submission.Receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return entitlement, apperr.New(apperr.InvalidReceipt, "%v", err).WithField("receipt")
	}
	if err != nil {
		return entitlement, apperr.New(apperr.StoreUnavailable, "the store could not verify the receipt").WithCause(err)
	}
	now, revisionsByUserID := s.Now(), map[uuid.UUID]int64{}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var affectedIDs []uuid.UUID
		entitlement, affectedIDs, err = recordPurchase(tx, userID, purchase, submission.KeepHolder, now)
		if err != nil {
			return err
		}
		for _, affectedID := range affectedIDs {
			if revisionsByUserID[affectedID], err = refreshJourney(tx, affectedID, now); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return entitlement, err
	}
	for affectedID, revision := range revisionsByUserID {
		if revision > 0 {
			s.Hub.Publish(platform.AccountChanged, affectedID)
			s.Hub.Publish(platform.NewJourneyChanged(revision), affectedID)
		}
	}
	return entitlement, nil
}

type subscriptionState struct {
	IsKnown bool
	// HadLapsed means that every stored purchase expired before the submitted one began.
	HadLapsed bool
	HolderID  *uuid.UUID
}

const subscriptionStateQuery = `
	SELECT count(*) > 0 AS is_known, (max(expires_at) < @PurchasedAt) IS TRUE AS had_lapsed,
		(SELECT user_id FROM subscription_holders
			WHERE subscription_id = @SubscriptionID AND ends_at IS NULL) AS holder_id
	FROM purchases WHERE subscription_id = @SubscriptionID`

const purchaseStatement = `
	INSERT INTO purchases AS stored (subscription_id, purchased_at, expires_at, product_id, in_trial, signed_at)
	VALUES (@SubscriptionID, @PurchasedAt, @ExpiresAt, @ProductID, @InTrial, @SignedAt)
	ON CONFLICT (subscription_id, purchased_at) DO UPDATE SET
		expires_at = CASE WHEN excluded.signed_at > stored.signed_at
			THEN excluded.expires_at ELSE stored.expires_at END,
		signed_at = greatest(excluded.signed_at, stored.signed_at)
	RETURNING product_id, expires_at, in_trial`

// recordPurchase returns the stored purchase and the users whose periods may have changed.
func recordPurchase(
	tx *gorm.DB, userID uuid.UUID, purchase Purchase, keepHolder bool, now time.Time,
) (entitlement contract.Entitlement, affectedIDs []uuid.UUID, err error) {
	if err := database.LockKey(tx, purchase.SubscriptionID); err != nil {
		return entitlement, nil, err
	}
	state, err := database.QueryValue[subscriptionState](tx, subscriptionStateQuery, purchase)
	if err != nil {
		return entitlement, nil, err
	}
	affectedIDs = []uuid.UUID{userID}
	isHolder := state.HolderID != nil && *state.HolderID == userID
	if state.HolderID != nil && !isHolder {
		affectedIDs = append(affectedIDs, *state.HolderID)
	}
	if err := database.LockUsers(tx, affectedIDs...); err != nil {
		return entitlement, nil, err
	}
	if entitlement, err = database.QueryValue[contract.Entitlement](tx, purchaseStatement, purchase); err != nil {
		return entitlement, nil, err
	}
	switch {
	case isHolder:
	case !state.IsKnown:
		err = assignHolder(tx, purchase.SubscriptionID, userID, nil)
	case keepHolder:
		err = apperr.New(apperr.InvalidReceipt, "keepHolder is true and the caller does not hold the subscription").
			WithField("receipt")
	case state.HadLapsed:
		// A new purchase rather than a restore, so no part of its period belongs to the previous holder.
		err = assignHolder(tx, purchase.SubscriptionID, userID, &purchase.PurchasedAt)
	case entitlement.ExpiresAt.After(now):
		err = assignHolder(tx, purchase.SubscriptionID, userID, &now)
	default:
		err = apperr.New(apperr.InvalidReceipt, "receipt has expired and was used by another account").
			WithField("receipt")
	}
	return entitlement, affectedIDs, err
}

// assignHolder moves the subscription to userID at startsAt. The first holder has a nil startsAt,
// so that their periods start at the purchase instants.
func assignHolder(tx *gorm.DB, subscriptionID string, userID uuid.UUID, startsAt *time.Time) error {
	err := tx.Exec(`UPDATE subscription_holders SET ends_at = ? WHERE subscription_id = ? AND ends_at IS NULL`,
		startsAt, subscriptionID).Error
	if err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO subscription_holders (subscription_id, user_id, starts_at) VALUES (?, ?, ?)`,
		subscriptionID, userID, startsAt).Error
}

// refreshJourney copies the user's periods, with adjacent ones merged, into their journey.
func refreshJourney(tx *gorm.DB, userID uuid.UUID, now time.Time) (revision int64, err error) {
	periods, err := database.QueryRows[rules.Period](tx, `
		SELECT lower(period) AS starts_at, upper(period) AS ends_at
		FROM unnest((SELECT range_agg(tstzrange(starts_at, ends_at)) FROM premium_periods WHERE user_id = ?)) period`,
		userID)
	if err != nil {
		return 0, err
	}
	return journey.ReplacePremiumPeriods(tx, userID, periods, now)
}
