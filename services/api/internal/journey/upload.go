package journey

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/auth"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/rules"
)

const maxDayCount = 1_000_000

// uploadState is everything that the usual upload reads, from one snapshot.
type uploadState struct {
	userProfile
	FriendIDs, StoredBatchIDs []uuid.UUID
}

// listFields returns the destinations of uploadStateQuery.
func (u *uploadState) listFields() []any {
	return append(u.userProfile.listFields(), database.JSON{Data: &u.FriendIDs}, database.JSON{Data: &u.StoredBatchIDs})
}

// The scalar subquery forces one index probe per batch id. With a join, EXISTS or ANY, the planner
// may scan all of the user's batch ids instead, which grows with their history.
const uploadStateQuery = `
	SELECT ` + profileColumns + `,
		(SELECT json_agg(friend_id) FROM friendships WHERE friendships.user_id = users.id) AS friend_ids,
		(SELECT json_agg(batch_id) FROM json_array_elements_text(?) batch_id WHERE (
			SELECT true FROM tap_batches WHERE tap_batches.user_id = users.id AND tap_batches.id = CAST(batch_id AS uuid)
		)) AS stored_batch_ids
	FROM sessions JOIN users ON users.id = sessions.user_id JOIN journeys ON journeys.user_id = users.id
	WHERE sessions.id = ?`

// UploadTaps adds each new batch once and rolls the journey over to today. It checks the session
// itself, so that the usual upload is one read and one write.
func (s *Service) UploadTaps(
	ctx context.Context,
	session auth.Session,
	upload contract.TapUpload,
) (contract.TapUploadResult, error) {
	for {
		// A conflict means that another request has committed, so the loop makes progress.
		result, err := s.attemptUpload(ctx, session, upload)
		if !errors.Is(err, errRevisionConflict) {
			return result, err
		}
	}
}

func (s *Service) attemptUpload(
	ctx context.Context,
	session auth.Session,
	upload contract.TapUpload,
) (result contract.TapUploadResult, err error) {
	db := s.DB.WithContext(ctx)
	state, err := s.loadUploadState(ctx, session, upload.Batches)
	if err != nil {
		return result, err
	}
	now := s.Now()
	earliestDate := state.OpenDate
	for _, batch := range upload.Batches {
		earliestDate = min(earliestDate, state.clampDate(batch.Date))
	}
	line, err := state.loadTimeline(db, earliestDate, now)
	if err != nil {
		return result, err
	}
	storedDays := slices.Clone(line.days)
	state.replayTimeline(line, now)
	previousProgress := state.describeProgress(line)

	results, appliedIDs := state.applyBatches(line, upload.Batches)
	state.replayTimeline(line, now)
	if len(appliedIDs) > 0 || line.getToday().Date != state.OpenDate {
		if err := state.saveTimeline(db, line, storedDays, appliedIDs, now); err != nil {
			return result, err
		}
	}
	if len(appliedIDs) > 0 {
		s.publishProgress(ctx, session, &state, previousProgress, state.describeProgress(line))
	}
	days, err := state.selectResponseDays(db, line, upload)
	return contract.TapUploadResult{Results: results, Journey: state.describeJourney(line, days, now)}, err
}

func (s *Service) loadUploadState(
	ctx context.Context,
	session auth.Session,
	batches []contract.TapBatch,
) (uploadState, error) {
	batchIDs := make([]uuid.UUID, len(batches))
	for index, batch := range batches {
		batchIDs[index] = batch.ID
	}
	states, err := database.ScanRows(s.DB.WithContext(ctx), (*uploadState).listFields,
		uploadStateQuery, database.JSON{Data: batchIDs}, session.ID)
	if err != nil {
		return uploadState{}, err
	}
	if len(states) > 0 {
		return states[0], nil
	}
	// If the session is valid, onboarding committed between the two queries.
	return uploadState{}, cmp.Or(s.Auth.CheckSession(ctx, session, true), errRevisionConflict)
}

// clampDate makes a date before StartDate count toward StartDate.
func (r *journeyRecord) clampDate(date rules.Date) rules.Date {
	return max(date, r.StartDate)
}

// applyBatches adds the new batches to the timeline's counts, in request order.
func (u *uploadState) applyBatches(
	line *timeline,
	batches []contract.TapBatch,
) ([]contract.TapBatchResult, []uuid.UUID) {
	results, appliedIDs := make([]contract.TapBatchResult, len(batches)), []uuid.UUID{}
	for index, batch := range batches {
		results[index].ID = batch.ID
		switch {
		case slices.Contains(u.StoredBatchIDs, batch.ID) || slices.Contains(appliedIDs, batch.ID):
			results[index].Status = contract.TapBatchResultStatusDuplicate
		case batch.Date > line.getToday().Date:
			results[index].Status = contract.TapBatchResultStatusDeferred
		default:
			results[index].Status = contract.TapBatchResultStatusApplied
			appliedIDs = append(appliedIDs, batch.ID)
			day := &line.days[u.clampDate(batch.Date)-line.days[0].Date]
			day.Count = min(max(day.Count+batch.Delta, 0), maxDayCount)
		}
	}
	return results, appliedIDs
}

// selectResponseDays returns today, the upload's dates and the days written after SinceRevision.
// r.HistoryRevision is still the loaded one, which covers every day before the timeline.
func (r *journeyRecord) selectResponseDays(
	db *gorm.DB,
	line *timeline,
	upload contract.TapUpload,
) ([]contract.JourneyDay, error) {
	sinceRevision := r.Revision
	if upload.SinceRevision != nil {
		sinceRevision = *upload.SinceRevision
	}
	if sinceRevision > r.Revision {
		// The database was restored from a backup, so the client's history cannot be trusted.
		sinceRevision = 0
	}
	candidates := line.days
	if firstDate := line.days[0].Date; sinceRevision < r.HistoryRevision && firstDate > r.StartDate {
		earlierDays, err := listDays(db, r.UserID, firstDate, sinceRevision)
		if err != nil {
			return nil, err
		}
		candidates = slices.Concat(earlierDays, line.days)
	}
	isRequested := map[rules.Date]bool{line.getToday().Date: true}
	for _, batch := range upload.Batches {
		isRequested[r.clampDate(batch.Date)] = true
	}
	var days []contract.JourneyDay
	for _, day := range candidates {
		if day.Revision > sinceRevision || isRequested[day.Date] {
			days = append(days, day.JourneyDay)
		}
	}
	return days, nil
}
