// Package devdb reads the development settings, and creates and drops development databases.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/joho/godotenv"

	"sahar/api/internal/database"
)

// Addresses locates PostgreSQL and Redis.
type Addresses struct {
	DatabaseURL string
	RedisURL    string
}

// LoadAddresses adds the variables of envFile, if it exists, to those not yet set, and returns the
// addresses with their localhost defaults.
func LoadAddresses(envFile string) (Addresses, error) {
	if err := godotenv.Load(envFile); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return Addresses{}, fmt.Errorf("read %s: %w", envFile, err)
	}
	return Addresses{
		DatabaseURL: cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///sahar_dev"),
		RedisURL:    cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
	}, nil
}

// Open creates the database if it is missing, connects to it and migrates it.
func Open(ctx context.Context, config database.Config) (*database.Database, error) {
	db, err := database.Open(ctx, config)
	if errors.Is(err, database.ErrMissingDatabase) {
		// Another process may create it first, so only a second failure to connect is fatal.
		createErr := runAdminStatement(ctx, config.URL, "CREATE DATABASE %s")
		if db, err = database.Open(ctx, config); err != nil {
			err = cmp.Or(createErr, err)
		}
	}
	if err != nil {
		return nil, err
	}
	if err := db.Migrate(ctx); err != nil {
		return nil, errors.Join(err, db.Pool.Close())
	}
	return db, nil
}

// Drop deletes the database at url.
func Drop(ctx context.Context, url string) error {
	return runAdminStatement(ctx, url, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

func runAdminStatement(ctx context.Context, url, format string) error {
	config, err := database.ParseURL(url)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(format, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return database.ExplainConnectError(config, err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf(`%s failed (%w): run "ALTER ROLE %s CREATEDB" as PostgreSQL's administrator or set DATABASE_URL`, statement, err, config.User)
	}
	return errors.Join(err, connection.Close(ctx))
}
