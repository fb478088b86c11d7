package database_test

import (
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/database"
)

func TestOpenExplainsUnreachableServerInOneLine(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	address := listener.Addr().String()

	_, err = database.Open(t.Context(), database.Config{URL: "postgres://sahar:secret@" + address + "/sahar"})

	assert.EqualError(t, err, "cannot reach PostgreSQL at "+address+": start it or set DATABASE_URL")
}

func TestRefusedLoginNamesTheCreateuserCommand(t *testing.T) {
	config, err := database.ParseURL("postgres://amina@localhost/sahar")
	require.NoError(t, err)

	err = database.ExplainConnectError(config, &pgconn.PgError{Code: "28000", Message: `role "amina" does not exist`})

	assert.ErrorContains(t, err, `"createuser --createdb amina"`)
}

func TestParseURLOmitsThePasswordFromItsError(t *testing.T) {
	_, err := database.ParseURL("postgres://sahar:hunter2@host:port/sahar")
	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestIsUnavailableSeparatesShutdownFromQueryErrors(t *testing.T) {
	assert.True(t, database.IsUnavailable(&pgconn.PgError{Code: "57P01"}))
	assert.False(t, database.IsUnavailable(&pgconn.PgError{Code: "42601"}))
}
