package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes and codes: https://www.postgresql.org/docs/current/errcodes-appendix.html
const (
	classConnectionException   = "08"
	classInvalidAuthorization  = "28"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
	codeInvalidCatalogName     = "3D000"
)

// ErrMissingDatabase marks a connection failure caused by a database that does not exist.
var ErrMissingDatabase = errors.New("create it or set DATABASE_URL")

// ExplainConnectError converts a connection failure into one line that says what to start or set.
func ExplainConnectError(config *pgx.ConnConfig, err error) error {
	serverError, isFromServer := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isFromServer:
		return fmt.Errorf("cannot reach PostgreSQL at %s:%d: start it or set DATABASE_URL", config.Host, config.Port)
	case serverError.Code == codeInvalidCatalogName:
		return fmt.Errorf("database %q does not exist: %w", config.Database, ErrMissingDatabase)
	case strings.HasPrefix(serverError.Code, classInvalidAuthorization):
		return fmt.Errorf(`PostgreSQL refused the login (%s): run "createuser --createdb %s" as its administrator or set DATABASE_URL`,
			serverError.Message, config.User)
	default:
		return fmt.Errorf("PostgreSQL refused the connection (%s): check the server or set DATABASE_URL",
			serverError.Message)
	}
}

// IsUnavailable reports whether err means that the database is down, restarting or overloaded.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		class := serverError.Code[:2]
		if class == classConnectionException || class == classInsufficientResources || class == classOperatorIntervention {
			return true
		}
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
