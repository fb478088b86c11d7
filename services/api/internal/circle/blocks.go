package circle

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/nudge"
	"sahar/api/internal/platform"
)

// ListBlocks returns the users that userID has blocked, sorted by name.
func (s *Service) ListBlocks(ctx context.Context, userID uuid.UUID) (contract.BlockList, error) {
	users, err := database.QueryRows[contract.BlockedUser](s.DB.WithContext(ctx), `
		SELECT id, display_name FROM blocks JOIN users ON users.id = blocked_id
		WHERE blocker_id = ? ORDER BY lower(display_name), id`, userID)
	return contract.BlockList{Users: users}, err
}

// BlockUser removes the pair's friendship, requests and undelivered nudges, and prevents new ones.
func (s *Service) BlockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	if blockedID == userID {
		return apperr.New(apperr.InvalidRequest, "userId %s is the caller", blockedID)
	}
	var wereFriends, hadRequest bool
	err := s.lockPair(ctx, userID, blockedID, func(tx *gorm.DB) (err error) {
		if wereFriends, err = deleteFriendship(tx, userID, blockedID); err != nil {
			return err
		}
		if hadRequest, err = withdrawRequests(tx, userID, blockedID); err != nil {
			return err
		}
		if err := nudge.WithdrawBetweenUsers(tx, userID, blockedID); err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO blocks (blocker_id, blocked_id) VALUES (?, ?) ON CONFLICT DO NOTHING`,
			userID, blockedID).Error
	})
	if err == nil && (wereFriends || hadRequest) {
		s.Hub.Publish(platform.CircleChanged, userID, blockedID)
	}
	return err
}

// withdrawRequests deletes the pair's open requests. A declined one is only hidden, to keep its cooldown.
func withdrawRequests(tx *gorm.DB, userID, otherID uuid.UUID) (hadRequest bool, err error) {
	return database.QueryValue[bool](tx, `
		WITH deleted AS (
			DELETE FROM friend_requests
			WHERE (requester_id, addressee_id) IN `+bothDirections+` AND declined_at IS NULL RETURNING id
		), hidden AS (
			UPDATE friend_requests SET is_canceled = true
			WHERE (requester_id, addressee_id) IN `+bothDirections+` AND declined_at IS NOT NULL RETURNING id
		)
		SELECT EXISTS (SELECT FROM deleted) OR EXISTS (SELECT FROM hidden)`, newPairParams(userID, otherID))
}

// UnblockUser removes a block. The friendship does not return.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Exec(`DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?`,
		userID, blockedID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperr.New(apperr.NotFound, "user %s is not blocked", blockedID)
	}
	return result.Error
}
