package group

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/journey"
	"sahar/api/internal/nudge"
	"sahar/api/internal/platform"
	"sahar/api/internal/rules"
)

// NudgeGroup nudges every member who is not done, once per sender's date.
func (s *Service) NudgeGroup(ctx context.Context, userID, groupID uuid.UUID) (contract.GroupNudgeResult, error) {
	var nudges []nudge.Recorded
	_, err := s.runLocked(ctx, userID, groupID, contract.RoleMember, func(tx *gorm.DB, group membership) error {
		now := s.Now()
		members, err := journey.ListProgress(tx, now, memberIDsQuery, groupID)
		if err != nil {
			return err
		}
		today := findToday(members, userID)
		if group.hasNudgedOn(today) {
			return apperr.New(apperr.AlreadyNudged, "the caller has already nudged group %s on %s", groupID, today)
		}
		if nudges, err = nudge.Record(tx, now, userID, &groupID, members); err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO group_nudges (group_id, user_id, sender_date) VALUES (?, ?, ?)`,
			groupID, userID, today).Error
	})
	if err != nil {
		return contract.GroupNudgeResult{}, err
	}
	s.Nudges.Deliver(ctx, nudges)
	return contract.GroupNudgeResult{NudgedCount: len(nudges)}, nil
}

// MuteGroup sets whether the group's nudges reach userID.
func (s *Service) MuteGroup(ctx context.Context, userID, groupID uuid.UUID, isMuted bool) error {
	_, err := s.runLocked(ctx, userID, groupID, contract.RoleMember, func(tx *gorm.DB, _ membership) error {
		return tx.Exec(`UPDATE group_members SET is_muted = ? WHERE group_id = ? AND user_id = ?`,
			isMuted, groupID, userID).Error
	})
	if err == nil {
		s.Hub.Publish(platform.NewGroupChanged(groupID), userID)
	}
	return err
}

func (m membership) hasNudgedOn(date rules.Date) bool {
	return slices.Contains(m.NudgeDates, date)
}

// findToday returns the zero date if userID is not among members.
func findToday(members []journey.Progress, userID uuid.UUID) rules.Date {
	for _, member := range members {
		if member.UserID == userID {
			return member.Today
		}
	}
	return 0
}
