package journey

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/auth"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/platform"
	"sahar/api/internal/realtime"
	"sahar/api/internal/rules"
)

// userProfile is a journey with the user's columns that decide what others see.
type userProfile struct {
	journeyRecord
	DisplayName string
	Sharing     contract.Sharing
}

const profileColumns = recordColumns + `, users.display_name, users.sharing`

// listFields returns the destinations of profileColumns.
func (p *userProfile) listFields() []any {
	return append(p.journeyRecord.listFields(), &p.DisplayName, &p.Sharing)
}

// Progress is a user's own today. The numbers are unexported, so that they reach other users only
// through DescribeForFriends.
type Progress struct {
	UserID      uuid.UUID
	DisplayName string
	Today       rules.Date
	IsCompleted bool

	sharesNumbers              bool
	count, goal, currentStreak int
}

// DescribeForFriends returns the fields that the user's sharing choice allows.
func (p Progress) DescribeForFriends() contract.FriendProgress {
	view := contract.FriendProgress{ID: p.UserID, DisplayName: p.DisplayName, Status: rules.Pending}
	if p.IsCompleted {
		view.Status = rules.Completed
	}
	if p.sharesNumbers {
		view.Count, view.Goal, view.CurrentStreak = new(p.count), new(p.goal), new(p.currentStreak)
	}
	return view
}

func (p *userProfile) describeProgress(line *timeline) Progress {
	today := line.getToday()
	progress := Progress{
		UserID:      p.UserID,
		DisplayName: p.DisplayName,
		Today:       today.Date,
		IsCompleted: today.Status == rules.Completed,
	}
	if p.Sharing == contract.SharingProgress {
		progress.sharesNumbers = true
		progress.count, progress.goal, progress.currentStreak = today.Count, today.Goal, line.totals.CurrentStreak
	}
	return progress
}

// ListProgress returns the progress of the users that the subquery userIDQuery selects, sorted by
// name. It replays the dates since each user's last request in memory and writes nothing.
func ListProgress(db *gorm.DB, now time.Time, userIDQuery string, arguments ...any) ([]Progress, error) {
	profiles, err := database.ScanRows(db, (*userProfile).listFields, `
		SELECT `+profileColumns+` FROM users JOIN journeys ON journeys.user_id = users.id
		WHERE users.id = ANY (ARRAY(`+userIDQuery+`)) ORDER BY lower(users.display_name), users.id`, arguments...)
	if err != nil {
		return nil, err
	}
	list := make([]Progress, len(profiles))
	for index := range profiles {
		profile := &profiles[index]
		line, err := profile.loadTimeline(db, profile.OpenDate, now)
		if err != nil {
			return nil, err
		}
		profile.replayTimeline(line, now)
		list[index] = profile.describeProgress(line)
	}
	return list, nil
}

// GetCalendar returns the calendar of an onboarded user.
func GetCalendar(db *gorm.DB, userID uuid.UUID) (rules.Calendar, error) {
	record, err := loadRecord(db, userID, "")
	return record.Calendar, err
}

// publishProgress notifies each audience only if a field that it sees has changed.
func (s *Service) publishProgress(
	ctx context.Context,
	session auth.Session,
	state *uploadState,
	previous, current Progress,
) {
	s.Hub.PublishToOtherSessions(platform.NewJourneyChanged(state.Revision), session)
	if current != previous {
		s.Hub.Publish(realtime.Event{Type: "friend.progress", Data: current.DescribeForFriends()}, state.FriendIDs...)
	}
	if current.IsCompleted == previous.IsCompleted {
		return
	}
	audiences, err := platform.ListGroupAudiences(s.DB.WithContext(ctx), current.UserID)
	if err != nil {
		// The taps are committed, and members refetch on focus.
		s.Logger.WarnContext(ctx, "group.progress was not published", "error", err)
	}
	for _, audience := range audiences {
		data := map[string]any{
			"groupId":     audience.GroupID,
			"userId":      current.UserID,
			"isCompleted": current.IsCompleted,
		}
		s.Hub.Publish(realtime.Event{Type: "group.progress", Data: data}, audience.MemberIDs...)
	}
}
