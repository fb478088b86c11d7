package nudge

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"sahar/api/internal/database"
	"sahar/api/internal/jobs"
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

// RegisterJobs adds the push handler to the queue.
func (s *Service) RegisterJobs() {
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
	SenderName    string
	GroupName     *string
	Language      locale.Language
	RecipientDate rules.Date
	Calendar      rules.Calendar `gorm:"serializer:json"`
	Devices       []push.Device  `gorm:"serializer:json"`
}

const pendingPushQuery = `
	SELECT sender.display_name AS sender_name, groups.name AS group_name, recipient.language, recipient_date, calendar,
		(SELECT json_agg(json_build_object('token', push_token, 'platform', push_platform))
			FROM sessions WHERE sessions.user_id = to_user_id AND push_token IS NOT NULL) AS devices
	FROM nudges
	JOIN users sender ON sender.id = from_user_id
	JOIN users recipient ON recipient.id = to_user_id
	JOIN journeys ON journeys.user_id = to_user_id
	LEFT JOIN groups ON groups.id = group_id
	WHERE nudges.id = ? AND NOT is_pushed`

// pushNudge skips a nudge that an earlier run has pushed, or whose date has ended.
func (s *Service) pushNudge(ctx context.Context, nudgeID uuid.UUID) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	pending, _, err := database.QueryRow[pendingPush](db, pendingPushQuery, nudgeID)
	if err != nil || len(pending.Devices) == 0 || pending.Calendar.GetToday(now) > pending.RecipientDate {
		return err
	}
	text := pending.Language.FormatFriendNudge(pending.SenderName)
	if pending.GroupName != nil {
		text = pending.Language.FormatGroupNudge(pending.SenderName, *pending.GroupName)
	}
	localHour := now.In(pending.Calendar.GetZone(now).Location).Hour()
	err = s.Pusher.Send(ctx, push.Notification{
		Devices: pending.Devices, Title: text.Title, Body: text.Body,
		IsSilent: localHour >= quietStartHour || localHour < quietEndHour,
	})
	if err != nil {
		return err
	}
	return db.Exec(`UPDATE nudges SET is_pushed = true WHERE id = ?`, nudgeID).Error
}
