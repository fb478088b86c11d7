// Package nudge records nudges from friends and groups, and delivers them by socket and push.
package nudge

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/journey"
	"sahar/api/internal/platform"
	"sahar/api/internal/push"
	"sahar/api/internal/rules"
)

// Service implements the nudge operations.
type Service struct {
	platform.Dependencies
	Pusher push.Sender
}

// Recorded is a stored nudge that awaits Deliver.
type Recorded struct {
	contract.Nudge
	ToUserID uuid.UUID
	IsSeen   bool
	IsPushed bool
}

// A muted nudge is stored as seen and pushed. So is the push of a group's second nudge on a date.
const recordStatement = `
	INSERT INTO nudges (id, from_user_id, to_user_id, group_id, recipient_date, sent_at, is_seen, is_pushed)
	SELECT gen_random_uuid(), @senderID, users.id, @groupID, recipient.date, @now, mute.is_muted,
		mute.is_muted OR EXISTS (
			SELECT FROM nudges WHERE to_user_id = users.id AND recipient_date = recipient.date AND group_id = @groupID)
	FROM json_to_recordset(@recipients) AS recipient (id uuid, date date)
	JOIN users ON users.id = recipient.id,
	LATERAL (SELECT users.nudges_muted OR EXISTS (
		SELECT FROM group_members WHERE group_id = @groupID AND user_id = users.id AND is_muted) AS is_muted) mute
	WHERE NOT EXISTS (
		SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((@senderID, users.id), (users.id, @senderID)))
	ORDER BY users.id
	ON CONFLICT (from_user_id, recipient_date, to_user_id) DO NOTHING
	RETURNING id, to_user_id, sent_at, is_seen, is_pushed,
		(SELECT display_name FROM users WHERE users.id = from_user_id) AS from_display_name,
		(SELECT name FROM groups WHERE groups.id = group_id) AS group_name`

// Record stores one nudge for each candidate who is not the sender, done, blocked or already nudged
// by the sender on the candidate's date. With a groupID, the caller holds that group's lock.
func Record(
	db *gorm.DB, now time.Time, senderID uuid.UUID, groupID *uuid.UUID, candidates []journey.Progress,
) ([]Recorded, error) {
	type recipient struct {
		ID   uuid.UUID  `json:"id"`
		Date rules.Date `json:"date"`
	}
	recipients := []recipient{}
	for _, candidate := range candidates {
		if !candidate.IsCompleted && candidate.UserID != senderID {
			recipients = append(recipients, recipient{candidate.UserID, candidate.Today})
		}
	}
	return database.QueryRows[Recorded](db, recordStatement, database.Params{
		"senderID": senderID, "groupID": groupID, "now": now, "recipients": database.JSON{Data: recipients},
	})
}

// NudgeFriend nudges a friend who has not completed their today.
func (s *Service) NudgeFriend(ctx context.Context, senderID, friendID uuid.UUID) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	friends, err := journey.ListProgress(db, now,
		`SELECT friend_id FROM friendships WHERE user_id = ? AND friend_id = ?`, senderID, friendID)
	switch {
	case err != nil:
		return err
	case len(friends) == 0:
		return apperr.New(apperr.NotFound, "toUserId %s is not a friend", friendID)
	case friends[0].IsCompleted:
		return apperr.New(apperr.AlreadyCompleted, "toUserId %s has completed their today", friendID)
	}
	nudges, err := Record(db, now, senderID, nil, friends)
	if err != nil {
		return err
	}
	if len(nudges) == 0 {
		return apperr.New(apperr.AlreadyNudged, "the caller has already nudged toUserId %s on that user's today",
			friendID)
	}
	s.Deliver(ctx, nudges)
	return nil
}

// ListUnseen returns the unseen nudges of the user's today, oldest first.
func (s *Service) ListUnseen(ctx context.Context, userID uuid.UUID) (contract.NudgeList, error) {
	db := s.DB.WithContext(ctx)
	calendar, err := journey.GetCalendar(db, userID)
	if err != nil {
		return contract.NudgeList{}, err
	}
	nudges, err := database.QueryRows[contract.Nudge](db, `
		SELECT nudges.id, sent_at, users.display_name AS from_display_name, groups.name AS group_name
		FROM nudges JOIN users ON users.id = from_user_id LEFT JOIN groups ON groups.id = group_id
		WHERE to_user_id = ? AND recipient_date = ? AND NOT is_seen ORDER BY sent_at, nudges.id`,
		userID, calendar.GetToday(s.Now()))
	return contract.NudgeList{Nudges: nudges}, err
}

// MarkSeen ignores ids that are not nudges to userID.
func (s *Service) MarkSeen(ctx context.Context, userID uuid.UUID, nudgeIDs []uuid.UUID) error {
	return s.DB.WithContext(ctx).Exec(`UPDATE nudges SET is_seen = true WHERE to_user_id = ? AND id IN ?`,
		userID, nudgeIDs).Error
}
