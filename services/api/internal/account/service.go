// Package account manages a user's profile, settings and deletion.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/auth"
	"sahar/api/internal/billing"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/group"
	"sahar/api/internal/input"
	"sahar/api/internal/journey"
	"sahar/api/internal/platform"
	"sahar/api/internal/rules"
)

// deletionLockKey serializes account deletions. The cascades of two related users delete the same
// rows in opposite orders, which deadlocks.
const deletionLockKey = "account deletion"

// Service implements the account operations.
type Service struct {
	platform.Dependencies
	Groups *group.Service
}

type userRow struct {
	Email       string
	DisplayName string
	FriendCode  string
	Language    contract.Language
	Sharing     contract.Sharing
	NudgesMuted bool
	Calendar    *rules.Calendar `gorm:"serializer:json"`
}

func loadUser(db *gorm.DB, userID uuid.UUID) (user userRow, err error) {
	err = db.Raw(`
		SELECT email, display_name, friend_code, language, sharing, nudges_muted, calendar
		FROM users LEFT JOIN journeys ON journeys.user_id = users.id WHERE users.id = ?`, userID).Take(&user).Error
	return user, err
}

// GetAccount returns the user's account.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (contract.Account, error) {
	db := s.DB.WithContext(ctx)
	user, err := loadUser(db, userID)
	if err != nil {
		return contract.Account{}, err
	}
	timeZone := time.UTC.String()
	if user.Calendar != nil {
		timeZone = user.Calendar.GetRequestedZone().String()
	}
	entitlement, err := billing.FindEntitlement(db, userID, s.Now())
	return contract.Account{
		ID:          userID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		FriendCode:  user.FriendCode,
		InviteURL:   s.PublicURL + "/invite/friend/" + user.FriendCode,
		TimeZone:    timeZone,
		IsPremium:   entitlement != nil,
		Entitlement: entitlement,
		Language:    user.Language,
		Sharing:     user.Sharing,
		NudgesMuted: user.NudgesMuted,
	}, err
}

// UpdateAccount applies all of the changes or none.
func (s *Service) UpdateAccount(
	ctx context.Context, session auth.Session, changes contract.AccountChanges,
) (contract.Account, error) {
	var audience platform.Audience
	var journeyRevision int64
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if audience, err = updateUser(tx, session.UserID, changes); err != nil || changes.TimeZone == nil {
			return err
		}
		zone, err := input.ParseTimeZone(*changes.TimeZone)
		if err != nil {
			return err
		}
		journeyRevision, err = journey.RequestZone(tx, session.UserID, zone, s.Now())
		return err
	})
	if err != nil {
		return contract.Account{}, err
	}
	audience.PublishChange(s.Hub)
	s.Hub.PublishToOtherSessions(platform.AccountChanged, session)
	if journeyRevision > 0 {
		s.Hub.PublishToOtherSessions(platform.NewJourneyChanged(journeyRevision), session)
	}
	return s.GetAccount(ctx, session.UserID)
}

// updateUser returns the users who can see the difference.
func updateUser(
	tx *gorm.DB, userID uuid.UUID, changes contract.AccountChanges,
) (audience platform.Audience, err error) {
	previous, err := loadUser(tx, userID)
	if err != nil {
		return audience, err
	}
	if changes.DisplayName != nil {
		displayName, err := input.ParseDisplayName(*changes.DisplayName)
		if err != nil {
			return audience, err
		}
		changes.DisplayName = &displayName
	}
	current, err := database.QueryValue[userRow](tx, `
		UPDATE users SET display_name = coalesce(?, display_name), language = coalesce(?, language),
			sharing = coalesce(?, sharing), nudges_muted = coalesce(?, nudges_muted)
		WHERE id = ? RETURNING display_name, sharing`,
		changes.DisplayName, changes.Language, changes.Sharing, changes.NudgesMuted, userID)
	switch {
	case err != nil:
	case current.DisplayName != previous.DisplayName:
		audience, err = platform.LoadAudience(tx, userID)
	case current.Sharing != previous.Sharing:
		audience.CircleIDs, err = database.QueryRows[uuid.UUID](tx,
			`SELECT friend_id FROM friendships WHERE user_id = ?`, userID)
	}
	return audience, err
}

// DeleteAccount hands over the user's groups, deletes every row of the user and ends all sessions.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	var audience platform.Audience
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := database.LockKey(tx, deletionLockKey); err != nil {
			return err
		}
		if err := database.LockUsers(tx, userID); err != nil {
			return err
		}
		if err := group.ReleaseOwnedGroups(tx, userID); err != nil {
			return err
		}
		if err := billing.DeletePurchases(tx, userID); err != nil {
			return err
		}
		if audience, err = platform.LoadAudience(tx, userID); err != nil {
			return err
		}
		// Every other table cascades from users.
		return tx.Exec(`
			WITH deleted AS (DELETE FROM users WHERE id = ? RETURNING email)
			DELETE FROM sign_in_codes USING deleted WHERE sign_in_codes.email = deleted.email`, userID).Error
	})
	if err != nil {
		return err
	}
	s.Hub.CloseUser(userID)
	audience.PublishChange(s.Hub)
	s.Groups.EnqueuePhotoPurge(ctx)
	return nil
}
