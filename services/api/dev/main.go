// Command dev is the development entry: the real server with local stand-ins and test logins.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"sahar/api/dev/devdb"
	"sahar/api/dev/devserver"
	"sahar/api/dev/seed"
	"sahar/api/internal/database"
	"sahar/api/internal/mail"
)

const maxConnections = 16

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	addresses, err := devdb.LoadAddresses("../../.env")
	if err != nil {
		return err
	}
	db, err := devdb.Open(ctx, database.Config{URL: addresses.DatabaseURL, MaxConnections: maxConnections})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Pool.Close()) }()
	address := net.JoinHostPort(cmp.Or(os.Getenv("DEV_HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080"))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%w: stop the other process or set PORT and DEV_HOST", err)
	}
	publicURL := "http://" + listener.Addr().String()
	server, err := devserver.New(ctx, devserver.Config{
		Database:       db,
		RedisURL:       addresses.RedisURL,
		RedisNamespace: db.ORM.Migrator().CurrentDatabase(),
		PublicURL:      publicURL,
		Clock:          devserver.NewClock(time.Now),
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, nil)),
		OnMail:         printMail,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if os.Getenv("DEV_SEED") != "false" {
		if err := seed.Run(ctx, server.Services, server.Store); err != nil {
			return fmt.Errorf("seed the test logins: %w", err)
		}
	}
	fmt.Println("API listening on", publicURL)
	return server.Serve(ctx, listener)
}

func printMail(message mail.Message) {
	if code := devserver.ExtractSignInCode(message); code != "" {
		fmt.Printf("Sign-in code for %s: %s\n", message.To, code)
	} else {
		fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	}
}
