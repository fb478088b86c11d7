package nudge

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/database"
	"sahar/api/internal/rules"
)

const cleanupInterval = time.Hour

// A withdrawn nudge is neither listed nor pushed. Its row remains, so it still counts toward the limits.
const withdrawStatement = `UPDATE nudges SET is_seen = true, is_pushed = true WHERE NOT (is_seen AND is_pushed) AND `

// WithdrawBetweenUsers withdraws the nudges that either user sent to the other.
func WithdrawBetweenUsers(tx *gorm.DB, userID, otherID uuid.UUID) error {
	return tx.Exec(withdrawStatement+`(from_user_id, to_user_id) IN ((?, ?), (?, ?))`,
		userID, otherID, otherID, userID).Error
}

// WithdrawFromGroup withdraws the group's nudges to recipientIDs, whose membership is ending.
func WithdrawFromGroup(tx *gorm.DB, groupID uuid.UUID, recipientIDs ...uuid.UUID) error {
	return tx.Exec(withdrawStatement+`group_id = ? AND to_user_id IN ?`, groupID, recipientIDs).Error
}

// DeleteExpired deletes the nudges whose date has ended in every zone. No limit or list reads them,
// and the privacy page promises their deletion within three days.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		WITH expired_group_nudges AS (DELETE FROM group_nudges WHERE sender_date < @earliestToday)
		DELETE FROM nudges WHERE recipient_date < @earliestToday`,
		database.Params{"earliestToday": rules.GetEarliestToday(s.Now())}).Error
}
