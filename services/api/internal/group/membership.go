package group

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/nudge"
	"sahar/api/internal/platform"
	"sahar/api/internal/ratelimit"
)

const (
	maxMembers       = 50
	maxGroupsPerUser = 10
)

type invite struct {
	GroupID   uuid.UUID
	Name      string
	MemberIDs []uuid.UUID `gorm:"serializer:json;column:member_ids"`
}

// loadInvite treats a code that userID is barred from as unknown.
func loadInvite(db *gorm.DB, userID uuid.UUID, typedCode string) (invite, error) {
	code := input.NormalizeCode(typedCode)
	group, isFound, err := database.QueryRow[invite](db, `
		SELECT id AS group_id, name,
			(SELECT json_agg(user_id) FROM group_members WHERE group_id = groups.id) AS member_ids
		FROM groups WHERE invite_code = ?
			AND NOT EXISTS (SELECT FROM group_removals WHERE group_id = groups.id AND user_id = ?)`, code, userID)
	if err == nil && !isFound {
		err = apperr.New(apperr.InviteCodeNotFound, "no group admits the caller with inviteCode %.16q", code).
			WithField("inviteCode")
	}
	return group, err
}

func (s *Service) lookUpInvite(ctx context.Context, userID uuid.UUID, typedCode string) (group invite, err error) {
	db := s.DB.WithContext(ctx)
	err = ratelimit.LimitCodeLookup(db, s.Now(), userID, func() error {
		group, err = loadInvite(db, userID, typedCode)
		return err
	})
	return group, err
}

// PreviewGroup describes the group behind an invite code.
func (s *Service) PreviewGroup(ctx context.Context, userID uuid.UUID, typedCode string) (contract.GroupPreview, error) {
	group, err := s.lookUpInvite(ctx, userID, typedCode)
	preview := contract.GroupPreview{
		Name:        group.Name,
		MemberCount: len(group.MemberIDs),
		IsFull:      len(group.MemberIDs) >= maxMembers,
	}
	if slices.Contains(group.MemberIDs, userID) {
		preview.GroupID = &group.GroupID
	}
	return preview, err
}

// JoinGroup adds userID to the group behind an invite code. A member gets the group again.
func (s *Service) JoinGroup(ctx context.Context, userID uuid.UUID, typedCode string) (contract.Group, error) {
	group, err := s.lookUpInvite(ctx, userID, typedCode)
	if err != nil {
		return contract.Group{}, err
	}
	var notifiedIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUsers(tx, userID); err != nil {
			return err
		}
		if err := lockGroup(tx, group.GroupID); err != nil {
			return err
		}
		// The members or the code may have changed before the lock was granted.
		group, err = loadInvite(tx, userID, typedCode)
		if err != nil || slices.Contains(group.MemberIDs, userID) {
			return err
		}
		if len(group.MemberIDs) >= maxMembers {
			return apperr.New(apperr.GroupFull, "the group has the maximum of %d members", maxMembers)
		}
		notifiedIDs = append(slices.Clone(group.MemberIDs), userID)
		return s.addMember(tx, group.GroupID, userID)
	})
	if err != nil {
		return contract.Group{}, err
	}
	s.Hub.Publish(platform.NewGroupChanged(group.GroupID), notifiedIDs...)
	return s.GetGroup(ctx, userID, group.GroupID)
}

// addMember enforces maxGroupsPerUser. The caller holds the user's lock.
func (s *Service) addMember(tx *gorm.DB, groupID, userID uuid.UUID) error {
	groupCount, err := database.QueryValue[int](tx, `SELECT count(*) FROM group_members WHERE user_id = ?`, userID)
	if err != nil {
		return err
	}
	if groupCount >= maxGroupsPerUser {
		return apperr.New(apperr.GroupLimit, "the caller belongs to the maximum of %d groups", maxGroupsPerUser)
	}
	return tx.Exec(`INSERT INTO group_members (group_id, user_id, joined_at) VALUES (?, ?, ?)`,
		groupID, userID, s.Now()).Error
}

// LeaveGroup removes a member other than the owner.
func (s *Service) LeaveGroup(ctx context.Context, userID, groupID uuid.UUID) error {
	return s.changeGroup(ctx, userID, groupID, contract.RoleMember, func(tx *gorm.DB, group membership) error {
		return deleteMember(tx, group, userID)
	})
}

// RemoveMember removes memberID and bars them from the current invite code.
func (s *Service) RemoveMember(ctx context.Context, userID, groupID, memberID uuid.UUID) error {
	return s.changeGroup(ctx, userID, groupID, contract.RoleOwner, func(tx *gorm.DB, group membership) error {
		if err := deleteMember(tx, group, memberID); err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO group_removals (group_id, user_id) VALUES (?, ?)`, groupID, memberID).Error
	})
}

func deleteMember(tx *gorm.DB, group membership, memberID uuid.UUID) error {
	if err := group.checkMember(memberID); err != nil {
		return err
	}
	if memberID == group.OwnerID {
		return apperr.New(apperr.OwnerCannotLeave, "user %s owns group %s", memberID, group.ID)
	}
	if err := nudge.WithdrawFromGroup(tx, group.ID, memberID); err != nil {
		return err
	}
	return tx.Exec(`DELETE FROM group_members WHERE group_id = ? AND user_id = ?`, group.ID, memberID).Error
}

func (m membership) checkMember(userID uuid.UUID) error {
	if !slices.Contains(m.MemberIDs, userID) {
		return apperr.New(apperr.NotFound, "userId %s is not a member of group %s", userID, m.ID)
	}
	return nil
}
