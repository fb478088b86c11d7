//go:build unix

// Package testbed runs the release binary against a private PostgreSQL and Redis on loopback, for
// the tests that break them and for the benchmark.
package testbed

import (
	"crypto/rand"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/devdb"
	"sahar/api/dev/devserver"
	"sahar/api/dev/redistest"
	"sahar/api/internal/database"
)

// Deployment is the services that the instances share.
type Deployment struct {
	Postgres *Postgres
	Redis    *redistest.Server
	DB       *database.Database
	// Dev is an in-process server on the same database, with its own jobs and events. It creates
	// users and tokens, and owns the bucket, the SMTP catcher and the fake store.
	Dev    *devserver.Server
	DevAPI Client

	t           testing.TB
	tokenSecret string
}

// Deploy migrates postgres and starts the other services, which stop when the test ends.
func Deploy(t testing.TB, postgres *Postgres) *Deployment {
	t.Helper()
	db, err := devdb.Open(t.Context(), database.Config{URL: postgres.URL, MaxConnections: 8})
	require.NoError(t, err)
	t.Cleanup(func() { _ = db.Pool.Close() })
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	deployment := &Deployment{
		Postgres: postgres, Redis: redistest.Start(t), DB: db,
		DevAPI: Client{t: t, URL: "http://" + listener.Addr().String()},
		t:      t, tokenSecret: rand.Text() + rand.Text(),
	}
	deployment.Dev, err = devserver.New(t.Context(), devserver.Config{
		Database: db, RedisURL: deployment.Redis.URL, RedisNamespace: "dev", PublicURL: deployment.DevAPI.URL,
		TokenSecret: deployment.tokenSecret, Clock: devserver.NewClock(time.Now),
		Logger: slog.New(slog.NewTextHandler(t.Output(), nil)),
	})
	require.NoError(t, err)
	serveResult := make(chan error)
	go func() { serveResult <- deployment.Dev.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		assert.NoError(t, <-serveResult)
		deployment.Dev.Close()
	})
	return deployment
}
