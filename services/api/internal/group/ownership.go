package group

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/billing"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/nudge"
	"sahar/api/internal/platform"
)

// CreateGroup creates a group that userID owns. It is the only group operation that needs Premium.
func (s *Service) CreateGroup(ctx context.Context, userID uuid.UUID, typedName string) (contract.Group, error) {
	name, err := input.ParseGroupName(typedName)
	if err != nil {
		return contract.Group{}, err
	}
	db, groupID := s.DB.WithContext(ctx), uuid.New()
	entitlement, err := billing.FindEntitlement(db, userID, s.Now())
	if err != nil {
		return contract.Group{}, err
	}
	if entitlement == nil {
		return contract.Group{}, apperr.New(apperr.PremiumRequired, "the caller has no active Premium period")
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := database.LockUsers(tx, userID); err != nil {
			return err
		}
		code, err := generateUnusedInviteCode(tx)
		if err != nil {
			return err
		}
		err = tx.Exec(`INSERT INTO groups (id, name, owner_id, invite_code, created_at) VALUES (?, ?, ?, ?, ?)`,
			groupID, name, userID, code, s.Now()).Error
		if err != nil {
			return err
		}
		return s.addMember(tx, groupID, userID)
	})
	if err != nil {
		return contract.Group{}, err
	}
	s.Hub.Publish(platform.NewGroupChanged(groupID), userID)
	return s.GetGroup(ctx, userID, groupID)
}

func generateUnusedInviteCode(tx *gorm.DB) (string, error) {
	for {
		code := input.GenerateInviteCode()
		isUsed, err := database.QueryValue[bool](tx, `SELECT EXISTS (SELECT FROM groups WHERE invite_code = ?)`, code)
		if err != nil || !isUsed {
			return code, err
		}
	}
}

// RenameGroup changes the group's name.
func (s *Service) RenameGroup(
	ctx context.Context, userID, groupID uuid.UUID, typedName string,
) (contract.Group, error) {
	name, err := input.ParseGroupName(typedName)
	if err != nil {
		return contract.Group{}, err
	}
	err = s.changeGroup(ctx, userID, groupID, contract.RoleOwner, func(tx *gorm.DB, _ membership) error {
		return tx.Exec(`UPDATE groups SET name = ? WHERE id = ?`, name, groupID).Error
	})
	if err != nil {
		return contract.Group{}, err
	}
	return s.GetGroup(ctx, userID, groupID)
}

// RotateInviteCode replaces the invite code. Removed members are not barred from the new one.
func (s *Service) RotateInviteCode(ctx context.Context, userID, groupID uuid.UUID) (contract.Group, error) {
	err := s.changeGroup(ctx, userID, groupID, contract.RoleOwner, func(tx *gorm.DB, _ membership) error {
		code, err := generateUnusedInviteCode(tx)
		if err != nil {
			return err
		}
		return tx.Exec(`
			WITH unbarred AS (DELETE FROM group_removals WHERE group_id = @groupID)
			UPDATE groups SET invite_code = @code WHERE id = @groupID`,
			database.Params{"groupID": groupID, "code": code}).Error
	})
	if err != nil {
		return contract.Group{}, err
	}
	return s.GetGroup(ctx, userID, groupID)
}

// TransferGroup makes the member newOwnerID the owner.
func (s *Service) TransferGroup(ctx context.Context, userID, groupID, newOwnerID uuid.UUID) error {
	return s.changeGroup(ctx, userID, groupID, contract.RoleOwner, func(tx *gorm.DB, group membership) error {
		if err := group.checkMember(newOwnerID); err != nil {
			return err
		}
		return tx.Exec(`UPDATE groups SET owner_id = ? WHERE id = ?`, newOwnerID, groupID).Error
	})
}

// DeleteGroup deletes the group, its memberships and its photo.
func (s *Service) DeleteGroup(ctx context.Context, userID, groupID uuid.UUID) error {
	err := s.changeGroup(ctx, userID, groupID, contract.RoleOwner, deleteGroup)
	if err == nil {
		s.EnqueuePhotoPurge(ctx)
	}
	return err
}

func deleteGroup(tx *gorm.DB, group membership) error {
	if err := discardPhoto(tx, group.ID, group.PhotoVersion); err != nil {
		return err
	}
	if err := nudge.WithdrawFromGroup(tx, group.ID, group.MemberIDs...); err != nil {
		return err
	}
	return tx.Exec(`DELETE FROM groups WHERE id = ?`, group.ID).Error
}

// ReleaseOwnedGroups prepares the deletion of userID: each group that they own passes to its
// longest-standing member, or is deleted if there is none. Call EnqueuePhotoPurge after the commit.
func ReleaseOwnedGroups(tx *gorm.DB, userID uuid.UUID) error {
	// Locking the user's other groups too keeps a concurrent transfer from making them an owner.
	err := tx.Exec(`
		SELECT FROM groups WHERE id IN (SELECT group_id FROM group_members WHERE user_id = ?)
		ORDER BY id FOR NO KEY UPDATE`, userID).Error
	if err != nil {
		return err
	}
	err = tx.Exec(`
		UPDATE groups SET owner_id = coalesce((
			SELECT user_id FROM group_members WHERE group_id = groups.id AND user_id <> owner_id
			ORDER BY joined_at, user_id LIMIT 1
		), owner_id) WHERE owner_id = ?`, userID).Error
	if err != nil {
		return err
	}
	emptyGroups, err := database.QueryRows[membership](tx, `SELECT id, photo_version FROM groups WHERE owner_id = ?`,
		userID)
	if err != nil {
		return err
	}
	for _, group := range emptyGroups {
		if err := deleteGroup(tx, group); err != nil {
			return err
		}
	}
	return nil
}
