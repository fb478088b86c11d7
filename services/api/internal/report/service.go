// Package report mails users' reports to the support address.
package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/mail"
	"sahar/api/internal/platform"
	"sahar/api/internal/ratelimit"
)

const reportsPerDay = 20

// Service implements reporting.
type Service struct {
	platform.Dependencies
	SupportEmail string
}

type subject struct {
	Kind string
	ID   uuid.UUID
	Name string
}

// SendReport mails the report within the request, so that the reporter sees a failure.
func (s *Service) SendReport(ctx context.Context, reporterID uuid.UUID, report contract.Report) error {
	db := s.DB.WithContext(ctx)
	reported, err := findSubject(db, reporterID, report)
	if err != nil {
		return err
	}
	limit := ratelimit.Limit{
		Name:    "reports",
		Subject: reporterID.String(),
		MaxHits: reportsPerDay,
		Window:  24 * time.Hour,
	}
	if err := ratelimit.Consume(db, s.Now(), apperr.RateLimited, limit); err != nil {
		return err
	}
	err = s.Mailer.Send(ctx, mail.Message{
		To:      s.SupportEmail,
		Subject: fmt.Sprintf("Sahar report: %s (%s)", reported.Kind, report.Reason),
		Body: fmt.Sprintf("Reporter: user %s\nReported: %s %s, named %q\nReason: %s\nComment: %q\n",
			reporterID, reported.Kind, reported.ID, reported.Name, report.Reason, report.Comment),
	})
	if err != nil {
		cause := errors.Join(err, ratelimit.Refund(db, limit))
		return apperr.New(apperr.MailUnavailable, "the SMTP server did not accept the report").WithCause(cause)
	}
	return nil
}

func findSubject(db *gorm.DB, reporterID uuid.UUID, report contract.Report) (reported subject, err error) {
	var isFound bool
	switch {
	case (report.UserID == nil) == (report.GroupID == nil):
		return reported, apperr.New(apperr.InvalidRequest, "exactly one of userId and groupId is required")
	case report.UserID != nil:
		reported, isFound, err = database.QueryRow[subject](db,
			`SELECT 'user' AS kind, id, display_name AS name FROM users WHERE id = ?`, report.UserID)
	default:
		reported, isFound, err = database.QueryRow[subject](db, `
			SELECT 'group' AS kind, id, name FROM groups JOIN group_members ON group_id = groups.id
			WHERE groups.id = ? AND user_id = ?`, report.GroupID, reporterID)
	}
	if err == nil && !isFound {
		return reported, apperr.New(apperr.NotFound, "userId or groupId names nothing that the caller can see")
	}
	return reported, err
}
