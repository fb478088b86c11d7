package nudge

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"sahar/api/internal/database"
	"sahar/api/internal/jobs"
	"sahar/api/internal/journey"
	"sahar/api/internal/locale"
	"sahar/api/internal/push"
	"sahar/api/internal/realtime"
	"sahar/api/internal/rules"
)

const (
	quietStartHour = 22
	quietEndHour   = 6
)

// pushTask carries nudge ids.
const pushTask = jobs.Task[[]uuid.UUID]("nudge.push")

// RegisterJobs adds the push handler and the periodic cleanup to the queue.
func (s *Service) RegisterJobs() {
	s.Queue.HandlePeriodic("nudge.delete-expired", cleanupInterval, s.DeleteExpired)
	pushTask.Handle(s.Queue, func(ctx context.Context, nudgeIDs []uuid.UUID) (err error) {
		for _, nudgeID := range nudgeIDs {
			err = errors.Join(err, s.pushNudge(ctx, nudgeID))
		}
		return err
	})
}

// Deliver publishes committed nudges and enqueues their pushes. It cannot fail, because a nudge
// also appears when its recipient opens the app.
func (s *Service) Deliver(ctx context.Context, nudges []Recorded) {
	var unpushedIDs []uuid.UUID
	for _, nudge := range nudges {
		if !nudge.IsSeen {
			s.Hub.Publish(realtime.Event{Type: "nudge.received", Data: nudge.Nudge}, nudge.ToUserID)
		}
		if !nudge.IsPushed {
			unpushedIDs = append(unpushedIDs, nudge.ID)
		}
	}
	if len(unpushedIDs) == 0 {
		return
	}
	if err := pushTask.Enqueue(ctx, s.Queue, unpushedIDs); err != nil {
		s.Logger.WarnContext(ctx, "nudge pushes were not enqueued", "error", err)
	}
}

type pendingPush struct {
	RecipientID   uuid.UUID
	SenderName    string
	GroupName     *string
	Language      locale.Language
	RecipientDate rules.Date
	IsMuted       bool
	Calendar      rules.Calendar `gorm:"serializer:json"`
	Devices       []push.Device  `gorm:"serializer:json"`
}

const pendingPushQuery = `
	SELECT recipient.id AS recipient_id, sender.display_name AS sender_name, groups.name AS group_name,
		recipient.language, recipient_date, calendar,
		recipient.nudges_muted OR membership.is_muted IS TRUE AS is_muted,
		(SELECT json_agg(json_build_object('token', push_token, 'platform', push_platform))
			FROM sessions WHERE sessions.user_id = to_user_id AND push_token IS NOT NULL) AS devices
	FROM nudges
	JOIN users sender ON sender.id = from_user_id
	JOIN users recipient ON recipient.id = to_user_id
	JOIN journeys ON journeys.user_id = to_user_id
	LEFT JOIN groups ON groups.id = nudges.group_id
	LEFT JOIN group_members membership ON membership.group_id = groups.id AND membership.user_id = to_user_id
	WHERE nudges.id = ? AND NOT is_pushed`

// pushNudge skips a nudge that an earlier run has pushed. A retry can run minutes after the nudge,
// so it drops the push if the recipient has since muted it, completed the date or started the next.
func (s *Service) pushNudge(ctx context.Context, nudgeID uuid.UUID) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	pending, _, err := database.QueryRow[pendingPush](db, pendingPushQuery, nudgeID)
	if err != nil || len(pending.Devices) == 0 {
		return err
	}
	recipients, err := journey.ListProgress(db, now, `SELECT CAST(? AS uuid)`, pending.RecipientID)
	if err != nil || len(recipients) == 0 {
		return err
	}
	recipient := recipients[0]
	if !pending.IsMuted && !recipient.IsCompleted && recipient.Today <= pending.RecipientDate {
		if err := s.Pusher.Send(ctx, pending.buildNotification(now)); err != nil {
			return err
		}
	}
	return db.Exec(`UPDATE nudges SET is_pushed = true WHERE id = ?`, nudgeID).Error
}

func (p pendingPush) buildNotification(now time.Time) push.Notification {
	text := p.Language.FormatFriendNudge(p.SenderName)
	if p.GroupName != nil {
		text = p.Language.FormatGroupNudge(p.SenderName, *p.GroupName)
	}
	localHour := now.In(p.Calendar.GetZone(now).Location).Hour()
	return push.Notification{
		Devices: p.Devices, Title: text.Title, Body: text.Body,
		IsSilent: localHour >= quietStartHour || localHour < quietEndHour,
	}
}
