// Package group manages groups, their members, invites and photos.
package group

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/journey"
	"sahar/api/internal/nudge"
	"sahar/api/internal/photo"
	"sahar/api/internal/platform"
	"sahar/api/internal/rules"
)

const memberIDsQuery = `SELECT user_id FROM group_members WHERE group_id = ?`

// Service implements the group operations.
type Service struct {
	platform.Dependencies
	Nudges         *nudge.Service
	PhotoStore     *photo.Store
	PhotoProcessor *photo.Processor
}

// membership is a group as one of its members sees it.
type membership struct {
	ID           uuid.UUID
	Name         string
	OwnerID      uuid.UUID
	InviteCode   string
	PhotoVersion *uuid.UUID
	IsMuted      bool
	NudgeDates   []rules.Date `gorm:"serializer:json"`
	MemberIDs    []uuid.UUID  `gorm:"serializer:json;column:member_ids"`
}

func (m membership) getRole(userID uuid.UUID) contract.Role {
	if userID == m.OwnerID {
		return contract.RoleOwner
	}
	return contract.RoleMember
}

const membershipsQuery = `
	SELECT id, name, owner_id, invite_code, photo_version, is_muted,
		(SELECT json_agg(sender_date) FROM group_nudges
			WHERE group_id = groups.id AND user_id = own.user_id AND sender_date >= ?) AS nudge_dates,
		(SELECT json_agg(user_id) FROM group_members WHERE group_id = groups.id) AS member_ids
	FROM group_members own JOIN groups ON groups.id = own.group_id WHERE own.user_id = ?`

// loadMembership fails with not_found for a non-member, and with forbidden for a member who lacks requiredRole.
func loadMembership(
	db *gorm.DB, now time.Time, userID, groupID uuid.UUID, requiredRole contract.Role,
) (membership, error) {
	group, isMember, err := database.QueryRow[membership](db, membershipsQuery+` AND groups.id = ?`,
		rules.GetEarliestToday(now), userID, groupID)
	switch {
	case err != nil:
	case !isMember:
		err = apperr.New(apperr.NotFound, "the caller is not a member of group %s", groupID)
	case requiredRole == contract.RoleOwner && group.OwnerID != userID:
		err = apperr.New(apperr.Forbidden, "the caller is not the owner of group %s", groupID)
	}
	return group, err
}

func lockGroup(tx *gorm.DB, groupID uuid.UUID) error {
	return tx.Exec(`SELECT FROM groups WHERE id = ? FOR NO KEY UPDATE`, groupID).Error
}

type groupChange func(tx *gorm.DB, group membership) error

// runLocked runs change in a transaction that holds the group's lock, after checking the caller's role.
func (s *Service) runLocked(
	ctx context.Context, userID, groupID uuid.UUID, requiredRole contract.Role, change groupChange,
) (group membership, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockGroup(tx, groupID); err != nil {
			return err
		}
		if group, err = loadMembership(tx, s.Now(), userID, groupID, requiredRole); err != nil {
			return err
		}
		return change(tx, group)
	})
	return group, err
}

// changeGroup is runLocked, followed by an event to everyone who was a member before the change.
func (s *Service) changeGroup(
	ctx context.Context, userID, groupID uuid.UUID, requiredRole contract.Role, change groupChange,
) error {
	group, err := s.runLocked(ctx, userID, groupID, requiredRole, change)
	if err == nil {
		s.Hub.Publish(platform.NewGroupChanged(groupID), group.MemberIDs...)
	}
	return err
}

// ListGroups returns the user's groups, sorted by name, in two queries.
func (s *Service) ListGroups(ctx context.Context, userID uuid.UUID) (contract.GroupList, error) {
	db, now := s.DB.WithContext(ctx), s.Now()
	groups, err := database.QueryRows[membership](db, membershipsQuery+` ORDER BY lower(name), id`,
		rules.GetEarliestToday(now), userID)
	if err != nil {
		return contract.GroupList{}, err
	}
	members, err := journey.ListProgress(db, now, `
		SELECT DISTINCT member.user_id FROM group_members own JOIN group_members member USING (group_id)
		WHERE own.user_id = ?`, userID)
	isCompleted := make(map[uuid.UUID]bool, len(members))
	for _, member := range members {
		isCompleted[member.UserID] = member.IsCompleted
	}
	summaries := make([]contract.GroupSummary, len(groups))
	for index, group := range groups {
		summaries[index] = contract.GroupSummary{
			ID:           group.ID,
			Name:         group.Name,
			Role:         group.getRole(userID),
			MemberCount:  len(group.MemberIDs),
			PhotoVersion: group.PhotoVersion,
		}
		for _, memberID := range group.MemberIDs {
			if isCompleted[memberID] {
				summaries[index].CompletedCount++
			}
		}
	}
	return contract.GroupList{Groups: summaries}, err
}

// GetGroup returns the group with each member's own today, in two queries.
func (s *Service) GetGroup(ctx context.Context, userID, groupID uuid.UUID) (contract.Group, error) {
	db, now := s.DB.WithContext(ctx), s.Now()
	group, err := loadMembership(db, now, userID, groupID, contract.RoleMember)
	if err != nil {
		return contract.Group{}, err
	}
	members, err := journey.ListProgress(db, now, memberIDsQuery, groupID)
	detail := contract.Group{
		ID:             group.ID,
		Name:           group.Name,
		InviteCode:     group.InviteCode,
		InviteURL:      s.PublicURL + "/invite/group/" + group.InviteCode,
		Role:           group.getRole(userID),
		IsMuted:        group.IsMuted,
		HasNudgedToday: group.hasNudgedOn(findToday(members, userID)),
		PhotoVersion:   group.PhotoVersion,
		Members:        make([]contract.GroupMember, len(members)),
	}
	for index, member := range members {
		detail.Members[index] = contract.GroupMember{
			ID:          member.UserID,
			DisplayName: member.DisplayName,
			Role:        group.getRole(member.UserID),
			IsCompleted: member.IsCompleted,
		}
	}
	return detail, err
}
