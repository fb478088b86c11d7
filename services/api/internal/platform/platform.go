// Package platform bundles the infrastructure that the feature packages share.
package platform

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"sahar/api/internal/jobs"
	"sahar/api/internal/mail"
	"sahar/api/internal/realtime"
)

// Dependencies is embedded in every feature's Service.
type Dependencies struct {
	DB     *gorm.DB
	Now    func() time.Time
	Hub    *realtime.Hub
	Queue  *jobs.Queue
	Mailer *mail.Sender
	Logger *slog.Logger
	// PublicURL is the base of invite links, without a trailing slash.
	PublicURL string
}
