package circle

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/platform"
	"sahar/api/internal/ratelimit"
)

const (
	maxFriends      = 100
	declineCooldown = 7 * 24 * time.Hour

	// A declined request appears open to its requester during the cooldown, so that they are not told.
	appearsOpenCondition = `(declined_at IS NULL OR declined_at > @cooldownStart)`
)

type pairState struct {
	IsBlocked          bool
	AreFriends         bool
	HasIncomingRequest bool
	// HasOutgoingRequest includes a declined request during its cooldown.
	HasOutgoingRequest bool
	IsOutgoingCanceled bool
	FriendCount        int
	OtherFriendCount   int
}

const pairStateQuery = `
	WITH outgoing AS (
		SELECT is_canceled FROM friend_requests
		WHERE requester_id = @userID AND addressee_id = @otherID AND ` + appearsOpenCondition + `
	)
	SELECT
		EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ` + bothDirections + `) AS is_blocked,
		EXISTS (SELECT FROM friendships WHERE user_id = @userID AND friend_id = @otherID) AS are_friends,
		EXISTS (SELECT FROM friend_requests WHERE requester_id = @otherID AND addressee_id = @userID
			AND NOT is_canceled AND ` + appearsOpenCondition + `) AS has_incoming_request,
		EXISTS (SELECT FROM outgoing) AS has_outgoing_request,
		EXISTS (SELECT FROM outgoing WHERE is_canceled) AS is_outgoing_canceled,
		(SELECT count(*) FROM friendships WHERE user_id = @userID) AS friend_count,
		(SELECT count(*) FROM friendships WHERE user_id = @otherID) AS other_friend_count`

func (s *Service) loadPairState(tx *gorm.DB, userID, otherID uuid.UUID) (pairState, error) {
	params := newPairParams(userID, otherID)
	params["cooldownStart"] = s.Now().Add(-declineCooldown)
	return database.QueryValue[pairState](tx, pairStateQuery, params)
}

// RequestFriend sends a request to the owner of typedCode, or accepts the one that they sent.
func (s *Service) RequestFriend(
	ctx context.Context, userID uuid.UUID, typedCode string,
) (contract.FriendRequestResult, error) {
	other, err := s.findUserByCode(s.DB.WithContext(ctx), userID, input.NormalizeCode(typedCode))
	if err != nil {
		return contract.FriendRequestResult{}, err
	}
	result := contract.FriendRequestResult{
		Status:      contract.FriendRequestResultStatusPending,
		DisplayName: other.DisplayName,
	}
	notifiedIDs := []uuid.UUID{userID, other.ID}
	err = s.lockPair(ctx, userID, other.ID, func(tx *gorm.DB) error {
		pair, err := s.loadPairState(tx, userID, other.ID)
		switch {
		case err != nil:
			return err
		case other.ID == userID:
			return apperr.New(apperr.SelfRequest, "friendCode is the caller's own code").WithField("friendCode")
		case pair.IsBlocked:
			return newCodeNotFoundError(other.FriendCode)
		case pair.AreFriends:
			return apperr.New(apperr.AlreadyFriends, "user %s is already a friend", other.ID).WithField("friendCode")
		case pair.HasIncomingRequest:
			result.Status = contract.FriendRequestResultStatusAccepted
			return s.createFriendship(tx, userID, other.ID, pair)
		case pair.IsOutgoingCanceled:
			// Still declined: the request reappears for the requester only.
			notifiedIDs = []uuid.UUID{userID}
			return tx.Exec(`UPDATE friend_requests SET is_canceled = false WHERE requester_id = ? AND addressee_id = ?`,
				userID, other.ID).Error
		case pair.HasOutgoingRequest:
			return apperr.New(apperr.AlreadyRequested, "a request for friendCode %q is open", other.FriendCode).
				WithField("friendCode")
		case pair.FriendCount >= maxFriends:
			return newFriendLimitError()
		}
		return tx.Exec(`
			INSERT INTO friend_requests (id, requester_id, addressee_id, created_at) VALUES (?, ?, ?, ?)
			ON CONFLICT (requester_id, addressee_id) DO UPDATE
			SET id = excluded.id, created_at = excluded.created_at, declined_at = NULL, is_canceled = false`,
			uuid.New(), userID, other.ID, s.Now()).Error
	})
	if err != nil {
		return contract.FriendRequestResult{}, err
	}
	s.Hub.Publish(platform.CircleChanged, notifiedIDs...)
	return result, nil
}

type codeOwner struct {
	ID          uuid.UUID
	DisplayName string
	FriendCode  string
}

func (s *Service) findUserByCode(db *gorm.DB, userID uuid.UUID, code string) (owner codeOwner, err error) {
	err = ratelimit.LimitCodeLookup(db, s.Now(), userID, func() error {
		var isFound bool
		owner, isFound, err = database.QueryRow[codeOwner](db, `
			SELECT id, display_name, friend_code FROM users JOIN journeys ON journeys.user_id = users.id
			WHERE friend_code = ?`, code)
		if err == nil && !isFound {
			return newCodeNotFoundError(code)
		}
		return err
	})
	return owner, err
}

// AcceptRequest creates the friendship if both sides are below maxFriends.
func (s *Service) AcceptRequest(ctx context.Context, userID, requestID uuid.UUID) error {
	requesterID, err := findIncomingRequester(s.DB.WithContext(ctx), userID, requestID)
	if err != nil {
		return err
	}
	return s.changePair(ctx, userID, requesterID, func(tx *gorm.DB) error {
		// The request may have been canceled before the lock was granted.
		if _, err := findIncomingRequester(tx, userID, requestID); err != nil {
			return err
		}
		pair, err := s.loadPairState(tx, userID, requesterID)
		if err != nil {
			return err
		}
		return s.createFriendship(tx, userID, requesterID, pair)
	})
}

// DeclineRequest hides the request from its addressee and starts the cooldown.
func (s *Service) DeclineRequest(ctx context.Context, userID, requestID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Exec(
		`UPDATE friend_requests SET declined_at = ? WHERE id = ? AND addressee_id = ? AND declined_at IS NULL`,
		s.Now(), requestID, userID)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return newRequestNotFoundError(requestID)
	}
	s.Hub.Publish(platform.CircleChanged, userID)
	return nil
}

// CancelRequest withdraws an outgoing request. A declined one is only hidden, to keep its cooldown.
func (s *Service) CancelRequest(ctx context.Context, userID, requestID uuid.UUID) error {
	notifiedIDs, err := database.QueryRows[uuid.UUID](s.DB.WithContext(ctx), `
		WITH deleted AS (
			DELETE FROM friend_requests WHERE id = @id AND requester_id = @userID AND declined_at IS NULL RETURNING *
		), hidden AS (
			UPDATE friend_requests SET is_canceled = true
			WHERE id = @id AND requester_id = @userID AND declined_at IS NOT NULL AND NOT is_canceled RETURNING *
		)
		SELECT unnest(ARRAY[requester_id, addressee_id]) FROM deleted UNION SELECT requester_id FROM hidden`,
		database.Params{"id": requestID, "userID": userID})
	if err == nil && len(notifiedIDs) == 0 {
		return newRequestNotFoundError(requestID)
	}
	s.Hub.Publish(platform.CircleChanged, notifiedIDs...)
	return err
}

func findIncomingRequester(db *gorm.DB, userID, requestID uuid.UUID) (uuid.UUID, error) {
	request, isFound, err := database.QueryRow[struct{ RequesterID uuid.UUID }](db,
		`SELECT requester_id FROM friend_requests WHERE id = ? AND addressee_id = ? AND declined_at IS NULL`, requestID,
		userID)
	if err == nil && !isFound {
		return uuid.Nil, newRequestNotFoundError(requestID)
	}
	return request.RequesterID, err
}

func (s *Service) createFriendship(tx *gorm.DB, userID, otherID uuid.UUID, pair pairState) error {
	if pair.FriendCount >= maxFriends {
		return newFriendLimitError()
	}
	if pair.OtherFriendCount >= maxFriends {
		return apperr.New(apperr.TheirFriendLimit, "the other user has the maximum of %d friends", maxFriends)
	}
	err := tx.Exec(`DELETE FROM friend_requests WHERE (requester_id, addressee_id) IN `+bothDirections,
		newPairParams(userID, otherID)).Error
	if err != nil {
		return err
	}
	now := s.Now()
	return tx.Exec(`INSERT INTO friendships (user_id, friend_id, created_at) VALUES (?, ?, ?), (?, ?, ?)`,
		userID, otherID, now, otherID, userID, now).Error
}

func newCodeNotFoundError(code string) error {
	return apperr.New(apperr.FriendCodeNotFound, "no user has friendCode %.16q", code).WithField("friendCode")
}

func newRequestNotFoundError(requestID uuid.UUID) error {
	return apperr.New(apperr.NotFound, "the caller has no open friend request %s", requestID)
}

func newFriendLimitError() error {
	return apperr.New(apperr.FriendLimit, "the caller has the maximum of %d friends", maxFriends)
}
