// Command api is the release entry. "api serve" runs the server and "api migrate" updates the schema.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"sahar/api/internal/app"
	"sahar/api/internal/billing"
	"sahar/api/internal/database"
	"sahar/api/internal/mail"
	"sahar/api/internal/photo"
	"sahar/api/internal/push"
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "api:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	switch {
	case len(arguments) == 0 || arguments[0] == "serve":
		return runServer(ctx, logger)
	case arguments[0] == "migrate":
		return runMigrations(ctx, logger)
	default:
		return fmt.Errorf(`unknown command %q: expected "serve" or "migrate"`, arguments[0])
	}
}

func runMigrations(ctx context.Context, logger *slog.Logger) (err error) {
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Pool.Close()) }()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	logger.InfoContext(ctx, "schema is up to date")
	return nil
}

func runServer(ctx context.Context, logger *slog.Logger) (err error) {
	config, err := parseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSender(config.Mail)
	if err != nil {
		return err
	}
	pusher, err := push.NewSender(config.Push)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.Database)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Pool.Close()) }()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}
	server, err := app.New(ctx, config.App, app.Adapters{
		Database: db,
		Now:      time.Now,
		Mailer:   mailer,
		Pusher:   pusher,
		Photos:   photo.NewStore(config.Photo),
		Verifier: billing.UnavailableVerifier{},
		Logger:   logger,
	})
	if err != nil {
		return err
	}
	monitorServer, err := server.Metrics.StartServer(ctx, config.MonitorAddress)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, monitorServer.Close()) }()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(config.ListenHost, config.Port))
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}
