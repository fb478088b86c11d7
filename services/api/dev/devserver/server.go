// Package devserver assembles the real app with stand-ins for mail, push, the bucket, the store and
// the clock, and adds the /dev routes. The dev entry and the tests both run it.
package devserver

import (
	"cmp"
	"context"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"sahar/api/dev/fakestore"
	"sahar/api/dev/pushrecorder"
	"sahar/api/dev/s3fake"
	"sahar/api/dev/smtpcatcher"
	"sahar/api/internal/app"
	"sahar/api/internal/database"
	"sahar/api/internal/mail"
	"sahar/api/internal/photo"
)

// SupportEmail receives reports.
const SupportEmail = "support@example.com"

// defaultTokenSecret is too short for the release entry to accept.
const defaultTokenSecret = "development"

// Config describes one dev server.
type Config struct {
	Database       *database.Database
	RedisURL       string
	RedisNamespace string
	PublicURL      string
	TrustedProxies []string
	Clock          *Clock
	Logger         *slog.Logger
	// TokenSecret, if set, lets a release instance accept this server's tokens.
	TokenSecret string
	// OnMail, if set, is called for each caught mail.
	OnMail func(mail.Message)
}

// Server is an app with its stand-ins.
type Server struct {
	*app.App
	Clock  *Clock
	Inbox  *smtpcatcher.Server
	Pushes *pushrecorder.Recorder
	Bucket *s3fake.Server
	Store  *fakestore.Store
}

// New starts the stand-ins and assembles the app. Call Close after Serve returns.
func New(ctx context.Context, config Config) (server *Server, err error) {
	server = &Server{Clock: config.Clock, Pushes: pushrecorder.New(), Store: &fakestore.Store{}}
	if server.Inbox, err = smtpcatcher.Start(config.OnMail); err != nil {
		return nil, err
	}
	if server.Bucket, err = s3fake.Start(); err != nil {
		return nil, err
	}
	mailer, err := server.Inbox.NewSender()
	if err != nil {
		return nil, err
	}
	server.App, err = app.New(ctx, app.Config{
		TokenSecret:    cmp.Or(config.TokenSecret, defaultTokenSecret),
		PublicURL:      config.PublicURL,
		SupportEmail:   SupportEmail,
		RedisURL:       config.RedisURL,
		RedisNamespace: config.RedisNamespace,
		TrustedProxies: config.TrustedProxies,
	}, app.Adapters{
		Database:   config.Database,
		Now:        config.Clock.Now,
		Mailer:     mailer,
		Pusher:     server.Pushes,
		Photos:     photo.NewStore(server.Bucket.Config),
		Verifier:   server.Store,
		Logger:     config.Logger,
		Middleware: []fiber.Handler{cors.New()},
	})
	if err != nil {
		return nil, err
	}
	server.registerRoutes()
	return server, nil
}

// Close stops the stand-ins.
func (s *Server) Close() {
	s.Inbox.Close()
	s.Bucket.Close()
}
