// Package database opens PostgreSQL, applies migrations and classifies connection failures.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"sahar/api/migrations"
)

const (
	connectTimeout  = 5 * time.Second
	connMaxIdleTime = 5 * time.Minute
)

// Config locates the database.
type Config struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Database is a connection pool with its GORM handle.
type Database struct {
	ORM  *gorm.DB
	Pool *sql.DB
}

// ParseURL parses a value of DATABASE_URL. Its error omits the value, which may hold a password.
func ParseURL(url string) (*pgx.ConnConfig, error) {
	connConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, errors.New("DATABASE_URL is malformed: set it to postgres://user:password@host:5432/database")
	}
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = connectTimeout
	}
	return connConfig, nil
}

// Open connects to the database. A connection failure is one line that says what to start or set.
func Open(ctx context.Context, config Config) (*Database, error) {
	connConfig, err := ParseURL(config.URL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(sendUUIDsAsText))
	pool.SetMaxOpenConns(config.MaxConnections)
	pool.SetMaxIdleConns(config.MaxConnections)
	pool.SetConnMaxIdleTime(connMaxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(ExplainConnectError(connConfig, err), pool.Close())
	}
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		TranslateError:         true,
		// Callers log the errors that they get, and statement parameters must never reach a log.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &Database{ORM: orm, Pool: pool}, nil
}

// sendUUIDsAsText matches the string that uuid.UUID yields. By default pgx first fails to encode
// that string as binary, then parses it, for every parameter.
func sendUUIDsAsText(_ context.Context, conn *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	return nil
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent callers.
func (d *Database) Migrate(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema returns an error if a migration is pending.
func (d *Database) CheckSchema(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if hasPending {
		return errors.New(`the database schema is outdated: run "api migrate" first`)
	}
	return nil
}

func (d *Database) newMigrationProvider() (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return nil, fmt.Errorf("create the migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, d.Pool, migrations.Files, goose.WithSessionLocker(locker))
}
