package billing

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"sahar/api/internal/database"
	"sahar/api/internal/locale"
	"sahar/api/internal/mail"
	"sahar/api/internal/rules"
)

const (
	trialReminderLeadTime = 48 * time.Hour
	trialSweepInterval    = time.Minute
)

type endingTrial struct {
	SubscriptionID string
	PurchasedAt    time.Time
	ExpiresAt      time.Time
	Email          string
	Language       locale.Language
	Calendar       rules.Calendar `gorm:"serializer:json"`
}

const endingTrialsQuery = `
	SELECT subscription_id, purchased_at, expires_at, email, language, calendar
	FROM purchases JOIN subscription_holders holders USING (subscription_id)
	JOIN users ON users.id = holders.user_id JOIN journeys ON journeys.user_id = users.id
	WHERE in_trial AND NOT is_reminder_sent AND expires_at > ? AND expires_at <= ? AND holders.ends_at IS NULL
		AND NOT EXISTS (SELECT FROM purchases later
			WHERE later.subscription_id = purchases.subscription_id AND later.purchased_at > purchases.purchased_at)`

// RegisterJobs adds the trial reminder to the queue. It sweeps PostgreSQL rather than scheduling
// one task per trial, so a purchase made while Redis is down still gets its reminder.
func (s *Service) RegisterJobs() {
	s.Queue.HandlePeriodic("billing.remind-trials", trialSweepInterval, s.SendTrialReminders)
}

// SendTrialReminders mails each user whose trial ends within trialReminderLeadTime, once,
// unless they have already bought a plan.
func (s *Service) SendTrialReminders(ctx context.Context) error {
	now := s.Now()
	trials, err := database.QueryRows[endingTrial](s.DB.WithContext(ctx), endingTrialsQuery, now,
		now.Add(trialReminderLeadTime))
	for _, trial := range trials {
		err = errors.Join(err, s.sendTrialReminder(ctx, trial))
	}
	return err
}

// sendTrialReminder claims the row first, which excludes a concurrent sweep. A failed mail rolls the claim back.
func (s *Service) sendTrialReminder(ctx context.Context, trial endingTrial) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec(`
			UPDATE purchases SET is_reminder_sent = true
			WHERE subscription_id = ? AND purchased_at = ? AND NOT is_reminder_sent`,
			trial.SubscriptionID, trial.PurchasedAt)
		if claim.RowsAffected == 0 {
			return claim.Error
		}
		text := trial.Language.FormatTrialEnding(trial.ExpiresAt.In(trial.Calendar.GetZone(trial.ExpiresAt).Location))
		return s.Mailer.Send(ctx, mail.Message{To: trial.Email, Subject: text.Title, Body: text.Body})
	})
}
