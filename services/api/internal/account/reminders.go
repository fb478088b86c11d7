package account

import (
	"context"

	"github.com/google/uuid"

	"sahar/api/internal/auth"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/platform"
)

// GetReminders returns the settings from which each of the user's phones schedules its reminders.
func (s *Service) GetReminders(ctx context.Context, userID uuid.UUID) (contract.ReminderSettings, error) {
	var row struct {
		ReminderSettings contract.ReminderSettings `gorm:"serializer:json"`
	}
	err := s.DB.WithContext(ctx).Raw(`SELECT reminder_settings FROM users WHERE id = ?`, userID).Take(&row).Error
	return row.ReminderSettings, err
}

// ReplaceReminders stores settings. The last write wins.
func (s *Service) ReplaceReminders(
	ctx context.Context, session auth.Session, settings contract.ReminderSettings,
) error {
	err := s.DB.WithContext(ctx).Exec(`UPDATE users SET reminder_settings = ? WHERE id = ?`,
		database.JSON{Data: settings}, session.UserID).Error
	if err != nil {
		return err
	}
	s.Hub.PublishToOtherSessions(platform.RemindersChanged, session)
	return nil
}
