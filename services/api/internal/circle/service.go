// Package circle manages friendships, friend requests and blocks.
package circle

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/journey"
	"sahar/api/internal/platform"
	"sahar/api/internal/rules"
)

// Service implements the circle operations.
type Service struct {
	platform.Dependencies
}

const requestsQuery = `
	SELECT requests.id, users.id AS user_id, display_name, addressee_id = @userID AS is_incoming
	FROM friend_requests requests
	JOIN users ON users.id = CASE WHEN addressee_id = @userID THEN requester_id ELSE addressee_id END
	WHERE (addressee_id = @userID AND declined_at IS NULL)
		OR (requester_id = @userID AND NOT is_canceled AND ` + appearsOpenCondition + `)
	ORDER BY lower(display_name), users.id`

type requestRow struct {
	contract.IncomingRequest
	IsIncoming bool
}

type sentNudge struct {
	ToUserID      uuid.UUID
	RecipientDate rules.Date
}

// GetCircle returns the user's friends and open requests in three queries.
func (s *Service) GetCircle(ctx context.Context, userID uuid.UUID) (contract.Circle, error) {
	db, now := s.DB.WithContext(ctx), s.Now()
	circle := contract.Circle{
		Friends:          []contract.Friend{},
		IncomingRequests: []contract.IncomingRequest{},
		OutgoingRequests: []contract.OutgoingRequest{},
	}
	friends, err := journey.ListProgress(db, now, `SELECT friend_id FROM friendships WHERE user_id = ?`, userID)
	if err != nil {
		return circle, err
	}
	sentNudges, err := database.QueryRows[sentNudge](db,
		`SELECT to_user_id, recipient_date FROM nudges WHERE from_user_id = ? AND recipient_date >= ?`,
		userID, rules.GetEarliestToday(now))
	if err != nil {
		return circle, err
	}
	for _, friend := range friends {
		view := friend.DescribeForFriends()
		circle.Friends = append(circle.Friends, contract.Friend{
			ID: view.ID, DisplayName: view.DisplayName, Status: view.Status,
			Count: view.Count, Goal: view.Goal, CurrentStreak: view.CurrentStreak,
			IsNudged: slices.Contains(sentNudges, sentNudge{friend.UserID, friend.Today}),
		})
	}
	requests, err := database.QueryRows[requestRow](db, requestsQuery,
		database.Params{"userID": userID, "cooldownStart": now.Add(-declineCooldown)})
	for _, request := range requests {
		if request.IsIncoming {
			circle.IncomingRequests = append(circle.IncomingRequests, request.IncomingRequest)
		} else {
			circle.OutgoingRequests = append(circle.OutgoingRequests,
				contract.OutgoingRequest{ID: request.ID, DisplayName: request.DisplayName})
		}
	}
	return circle, err
}

// RemoveFriend ends the friendship for both sides.
func (s *Service) RemoveFriend(ctx context.Context, userID, friendID uuid.UUID) error {
	return s.changePair(ctx, userID, friendID, func(tx *gorm.DB) error {
		wereFriends, err := deleteFriendship(tx, userID, friendID)
		if err == nil && !wereFriends {
			return apperr.New(apperr.NotFound, "user %s is not a friend", friendID)
		}
		return err
	})
}

// changePair runs change with both users locked, and tells them to refetch after the commit.
func (s *Service) changePair(ctx context.Context, userID, otherID uuid.UUID, change func(tx *gorm.DB) error) error {
	if err := s.lockPair(ctx, userID, otherID, change); err != nil {
		return err
	}
	s.Hub.Publish(platform.CircleChanged, userID, otherID)
	return nil
}

// lockPair runs change in a transaction with both users locked.
func (s *Service) lockPair(ctx context.Context, userID, otherID uuid.UUID, change func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUsers(tx, userID, otherID); err != nil {
			return err
		}
		return change(tx)
	})
}

// bothDirections lists the pair of newPairParams in each order, for an SQL IN clause.
const bothDirections = `((@userID, @otherID), (@otherID, @userID))`

func newPairParams(userID, otherID uuid.UUID) database.Params {
	return database.Params{"userID": userID, "otherID": otherID}
}

func deleteFriendship(tx *gorm.DB, userID, otherID uuid.UUID) (wereFriends bool, err error) {
	result := tx.Exec(`DELETE FROM friendships WHERE (user_id, friend_id) IN `+bothDirections,
		newPairParams(userID, otherID))
	return result.RowsAffected > 0, result.Error
}
