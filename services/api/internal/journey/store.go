package journey

import (
	"cmp"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/database"
	"sahar/api/internal/rules"
)

// errRevisionConflict means that another request wrote the journey after this one read it.
var errRevisionConflict = errors.New("journey revision changed concurrently")

// One statement is atomic without BEGIN and COMMIT. If the revision no longer matches, the journey
// CTE is empty and so are both inserts.
const saveStatement = `
	WITH journey AS (
		UPDATE journeys SET revision = revision + 1, history_revision = @historyRevision,
			last_recorded_date = greatest(last_recorded_date, @openDate),
			open_date = @openDate, open_goal = @openGoal, open_count = @openCount,
			current_streak = @currentStreak, best_streak = @bestStreak, freezes_held = @freezesHeld,
			consecutive_completed = @consecutiveCompleted
		WHERE user_id = @userID AND revision = @revision
		RETURNING user_id, revision, CAST(@now AS timestamptz) AS now
	), batches AS (
		INSERT INTO tap_batches (user_id, id)
		SELECT user_id, CAST(id AS uuid) FROM journey, json_array_elements_text(@batchIDs) id
	)
	INSERT INTO day_records AS stored (user_id, date, goal, count, status, freeze_limit, revision, completed_at, updated_at)
	SELECT user_id, date, goal, count, status, "freezeLimit", revision, CASE WHEN count >= goal THEN now END, now
	FROM journey, json_to_recordset(@days) AS day (date date, goal int, count int, status text, "freezeLimit" int)
	ON CONFLICT (user_id, date) DO UPDATE SET
		count = excluded.count, status = excluded.status, freeze_limit = excluded.freeze_limit,
		revision = excluded.revision, updated_at = excluded.updated_at,
		completed_at = CASE WHEN excluded.count >= stored.goal THEN coalesce(stored.completed_at, excluded.completed_at) END`

// saveTimeline stores the replayed timeline and batchIDs as the next revision. storedDays is the
// timeline as it was loaded. It writes the days that differ from it, and all from OpenDate on.
func (r *journeyRecord) saveTimeline(
	db *gorm.DB,
	line *timeline,
	storedDays []dayRecord,
	batchIDs []uuid.UUID,
	now time.Time,
) error {
	today, nextRevision := line.getToday(), r.Revision+1
	var changedDays []dayRecord
	for index, day := range line.days {
		if day.Date >= min(r.OpenDate, today.Date) || day != storedDays[index] {
			line.days[index].Revision = nextRevision
			changedDays = append(changedDays, day)
		}
	}
	historyRevision := r.HistoryRevision
	if len(changedDays) > 1 {
		historyRevision = nextRevision
	}
	result := db.Exec(saveStatement, database.Params{
		"userID": r.UserID, "revision": r.Revision, "historyRevision": historyRevision, "now": now,
		"openDate": today.Date, "openGoal": today.Goal, "openCount": today.Count,
		"currentStreak": line.closedTotals.CurrentStreak, "bestStreak": line.closedTotals.BestStreak,
		"freezesHeld": line.closedTotals.FreezesHeld, "consecutiveCompleted": line.closedTotals.ConsecutiveCompleted,
		"batchIDs": database.JSON{Data: batchIDs}, "days": database.JSON{Data: changedDays},
	})
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return errRevisionConflict
	}
	r.Revision = nextRevision
	return nil
}

// listDays returns the days before endDate that were written after sinceRevision, oldest first.
func listDays(db *gorm.DB, userID uuid.UUID, endDate rules.Date, sinceRevision int64) ([]dayRecord, error) {
	listFields := func(day *dayRecord) []any {
		return []any{&day.Date, &day.Goal, &day.Count, &day.Status, &day.FreezeLimit, &day.Revision}
	}
	return database.ScanRows(db, listFields, `
		SELECT date, goal, count, status, freeze_limit, revision FROM day_records
		WHERE user_id = ? AND date < ? AND revision > ? ORDER BY date`, userID, endDate, sinceRevision)
}

func loadRecord(db *gorm.DB, userID uuid.UUID, lockClause string) (journeyRecord, error) {
	records, err := database.ScanRows(db, (*journeyRecord).listFields,
		`SELECT `+recordColumns+` FROM journeys WHERE user_id = ? `+lockClause, userID)
	if len(records) == 0 {
		return journeyRecord{}, cmp.Or(err, gorm.ErrRecordNotFound)
	}
	return records[0], err
}

// lockRecord returns the user's journey, locked until tx ends.
func lockRecord(tx *gorm.DB, userID uuid.UUID) (journeyRecord, error) {
	return loadRecord(tx, userID, "FOR NO KEY UPDATE")
}

// RequestZone schedules zone for the end of the user's current date and returns the new revision.
func RequestZone(tx *gorm.DB, userID uuid.UUID, zone rules.Zone, now time.Time) (int64, error) {
	record, err := lockRecord(tx, userID)
	if err != nil {
		return 0, err
	}
	return database.QueryValue[int64](tx,
		`UPDATE journeys SET calendar = ?, revision = revision + 1 WHERE user_id = ? RETURNING revision`,
		database.JSON{Data: record.Calendar.RequestZone(zone, now)}, userID)
}

// ReplacePremiumPeriods stores periods and replays the whole history with them. It returns the new
// revision, or 0 if the periods are unchanged.
func ReplacePremiumPeriods(tx *gorm.DB, userID uuid.UUID, periods []rules.Period, now time.Time) (int64, error) {
	record, err := lockRecord(tx, userID)
	if err != nil {
		return 0, err
	}
	if slices.EqualFunc(record.PremiumPeriods, periods, rules.Period.Equal) {
		return 0, nil
	}
	record.PremiumPeriods = periods
	err = tx.Exec(
		`UPDATE journeys SET premium_periods = ? WHERE user_id = ?`,
		database.JSON{Data: periods},
		userID,
	).Error
	if err != nil {
		return 0, err
	}
	line, err := record.loadTimeline(tx, record.StartDate, now)
	if err != nil {
		return 0, err
	}
	storedDays := slices.Clone(line.days)
	record.replayTimeline(line, now)
	err = record.saveTimeline(tx, line, storedDays, []uuid.UUID{}, now)
	return record.Revision, err
}
