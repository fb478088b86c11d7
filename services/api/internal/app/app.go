// Package app assembles the server from the adapters that an entry point hands in.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"sahar/api/internal/account"
	"sahar/api/internal/auth"
	"sahar/api/internal/billing"
	"sahar/api/internal/circle"
	"sahar/api/internal/database"
	"sahar/api/internal/group"
	"sahar/api/internal/httpapi"
	"sahar/api/internal/jobs"
	"sahar/api/internal/journey"
	"sahar/api/internal/mail"
	"sahar/api/internal/monitor"
	"sahar/api/internal/nudge"
	"sahar/api/internal/pages"
	"sahar/api/internal/photo"
	"sahar/api/internal/platform"
	"sahar/api/internal/push"
	"sahar/api/internal/realtime"
	"sahar/api/internal/redisclient"
	"sahar/api/internal/report"
)

const shutdownTimeout = 20 * time.Second

// Config holds the settings that do not belong to an adapter.
type Config struct {
	TokenSecret    string   `env:"TOKEN_SECRET,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	SupportEmail   string   `env:"SUPPORT_EMAIL,notEmpty"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace string   `env:"REDIS_NAMESPACE"        envDefault:"sahar"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Adapters holds everything that differs between the entry points.
type Adapters struct {
	Database *database.Database
	Now      func() time.Time
	Mailer   *mail.Sender
	Pusher   push.Sender
	Photos   *photo.Store
	Verifier billing.Verifier
	Logger   *slog.Logger
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// App is an assembled server. An entry point may add routes to Router before Serve.
type App struct {
	httpapi.Services
	Router  *fiber.App
	Metrics *monitor.Metrics

	dependencies platform.Dependencies
}

// New assembles the server. Redis may be unreachable.
func New(ctx context.Context, config Config, adapters Adapters) (*App, error) {
	if err := redisclient.CheckConnection(ctx, config.RedisURL); err != nil {
		adapters.Logger.WarnContext(
			ctx,
			"pushes, jobs and events between instances are off until Redis answers",
			"error",
			err,
		)
	}
	queue, err := jobs.NewQueue(config.RedisURL, config.RedisNamespace, adapters.Logger)
	if err != nil {
		return nil, err
	}
	hub, err := realtime.NewHub(config.RedisURL, config.RedisNamespace, adapters.Logger)
	if err != nil {
		return nil, err
	}
	dependencies := platform.Dependencies{
		DB: adapters.Database.ORM,
		// PostgreSQL stores microseconds and JavaScript milliseconds; the coarser one survives both.
		Now:       func() time.Time { return adapters.Now().UTC().Truncate(time.Millisecond) },
		Hub:       hub,
		Queue:     queue,
		Mailer:    adapters.Mailer,
		Logger:    adapters.Logger,
		PublicURL: strings.TrimRight(config.PublicURL, "/"),
	}
	services := createServices(config, adapters, dependencies)
	services.Auth.RegisterJobs()
	services.Nudges.RegisterJobs()
	services.Groups.RegisterJobs()
	services.Billing.RegisterJobs()

	metrics := monitor.NewMetrics(adapters.Database.Pool, hub.CountSockets)
	router := httpapi.NewRouter(adapters.Logger, metrics, config.TrustedProxies)
	for _, middleware := range adapters.Middleware {
		router.Use(middleware)
	}
	if err := httpapi.Register(router, services, adapters.Database.Pool); err != nil {
		return nil, err
	}
	router.Get("/ws", hub.NewHandler(services.Auth.AuthenticateSocket))
	pages.Register(router, config.SupportEmail)
	return &App{Services: services, Router: router, Metrics: metrics, dependencies: dependencies}, nil
}

func createServices(config Config, adapters Adapters, dependencies platform.Dependencies) httpapi.Services {
	authService := auth.NewService(dependencies, config.TokenSecret)
	nudges := &nudge.Service{Dependencies: dependencies, Pusher: adapters.Pusher}
	groups := &group.Service{
		Dependencies:   dependencies,
		Nudges:         nudges,
		PhotoStore:     adapters.Photos,
		PhotoProcessor: photo.NewProcessor(),
	}
	return httpapi.Services{
		Auth:     authService,
		Journeys: &journey.Service{Dependencies: dependencies, Auth: authService},
		Accounts: &account.Service{Dependencies: dependencies, Groups: groups},
		Circles:  &circle.Service{Dependencies: dependencies},
		Nudges:   nudges,
		Reports:  &report.Service{Dependencies: dependencies, SupportEmail: config.SupportEmail},
		Billing:  &billing.Service{Dependencies: dependencies, Verifier: adapters.Verifier},
		Groups:   groups,
	}
}

// Serve handles requests and jobs until ctx ends. It then finishes the running requests, closes
// the sockets and finishes the running jobs, in that order. The caller closes the database.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.dependencies.Queue.Close()
	defer a.dependencies.Hub.Close()
	if err := a.dependencies.Queue.Start(); err != nil {
		return err
	}
	listenResult := make(chan error, 1)
	go func() { listenResult <- a.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-listenResult:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	err := a.Router.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown leaves the listener open if the router has not started to accept yet.
	_ = listener.Close()
	return errors.Join(err, <-listenResult)
}
