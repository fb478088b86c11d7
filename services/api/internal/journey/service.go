// Package journey stores each user's daily counts and derives statuses, streaks and freezes.
package journey

import (
	"context"

	"gorm.io/gorm"

	"sahar/api/internal/auth"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/platform"
	"sahar/api/internal/rules"
)

// Service implements onboarding and tap uploads.
type Service struct {
	platform.Dependencies
	Auth *auth.Service
}

// CreateJourney completes onboarding with today as day 1. A repeat changes nothing.
func (s *Service) CreateJourney(
	ctx context.Context,
	session auth.Session,
	request contract.Onboarding,
) (contract.Journey, error) {
	displayName, err := input.ParseDisplayName(request.DisplayName)
	if err != nil {
		return contract.Journey{}, err
	}
	zone, err := input.ParseTimeZone(request.TimeZone)
	if err != nil {
		return contract.Journey{}, err
	}
	calendar := rules.Calendar{InitialZone: zone}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec(`
			INSERT INTO journeys (user_id, start_date, calendar, revision, history_revision, premium_periods,
				last_recorded_date, open_date, open_goal, open_count,
				current_streak, best_streak, freezes_held, consecutive_completed)
			VALUES (@userID, @today, @calendar, 1, 0, '[]', @today, @today, @goal, 0, 0, 0, 0, 0)
			ON CONFLICT DO NOTHING`,
			database.Params{
				"userID": session.UserID, "today": calendar.GetToday(s.Now()),
				"calendar": database.JSON{Data: calendar}, "goal": rules.ComputeGoal(1),
			})
		if result.RowsAffected == 0 {
			return result.Error
		}
		return tx.Exec(`UPDATE users SET display_name = ?, language = coalesce(?, language) WHERE id = ?`,
			displayName, request.Language, session.UserID).Error
	})
	if err != nil {
		return contract.Journey{}, err
	}
	return s.GetJourney(ctx, session)
}

// GetJourney returns the journey with every day from its start to today.
func (s *Service) GetJourney(ctx context.Context, session auth.Session) (contract.Journey, error) {
	result, err := s.UploadTaps(ctx, session, contract.TapUpload{SinceRevision: new(int64(0))})
	return result.Journey, err
}
