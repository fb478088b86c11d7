package tests

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sahar/api/dev/devserver"
	"sahar/api/dev/redistest"
	"sahar/api/internal/database"
	"sahar/api/internal/rules"
)

const (
	oneDay       = 24 * time.Hour
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

var startTime = time.Date(2026, time.June, 10, 12, 0, 0, 0, time.UTC)

// testServer is one API instance. Its clock stands still at startTime until a test moves it.
type testServer struct {
	*devserver.Server
	t           *testing.T
	url         string
	databaseURL string
	db          *database.Database
	redis       *redistest.Server
	clients     []*client
}

// startServer marks t as parallel and gives it an empty database and a private Redis. Each of
// customizers may replace an adapter before the server starts.
func startServer(t *testing.T, customizers ...func(*devserver.Server)) *testServer {
	t.Helper()
	t.Parallel()
	databaseURL := <-idleDatabaseURLs
	t.Cleanup(func() { idleDatabaseURLs <- databaseURL })
	db, err := database.Open(t.Context(), database.Config{URL: databaseURL, MaxConnections: 6})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Pool.Close()) })
	server := &testServer{t: t, databaseURL: databaseURL, db: db, redis: redistest.Start(t)}
	for _, table := range append([]string{"groups"}, server.listTables()...) {
		require.NoError(t, db.ORM.Exec("DELETE FROM "+table).Error)
	}
	server.serve(devserver.NewClock(func() time.Time { return startTime }), customizers...)
	return server
}

// startPeer returns a second instance with the same database, Redis and clock.
func (s *testServer) startPeer() *testServer {
	peer := &testServer{t: s.t, db: s.db, redis: s.redis}
	peer.serve(s.Clock)
	return peer
}

func (s *testServer) serve(clock *devserver.Clock, customizers ...func(*devserver.Server)) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.url = "http://" + listener.Addr().String()
	s.Server, err = devserver.New(s.t.Context(), devserver.Config{
		Database: s.db, RedisURL: s.redis.URL, RedisNamespace: "test", PublicURL: s.url,
		TrustedProxies: []string{"127.0.0.1"}, Clock: clock, Logger: slog.New(slog.NewTextHandler(s.t.Output(), nil)),
	})
	require.NoError(s.t, err)
	for _, customize := range customizers {
		customize(s.Server)
	}
	serveResult := make(chan error)
	go func() { serveResult <- s.Serve(s.t.Context(), listener) }()
	s.t.Cleanup(func() {
		assert.NoError(s.t, <-serveResult)
		s.Close()
	})
}

// setClock moves the clock and renews the access token of every client that is still signed in.
func (s *testServer) setClock(now time.Time) {
	s.Clock.Set(now)
	for _, c := range s.clients {
		if tokens, err := s.Auth.RefreshTokens(s.t.Context(), c.RefreshToken); err == nil {
			c.AccessToken = tokens.AccessToken
		}
	}
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.setClock(s.Clock.Now().Add(duration))
}

// getDate returns the UTC date dayOffset days after the clock's.
func (s *testServer) getDate(dayOffset int) rules.Date {
	return rules.DateOf(s.Clock.Now()) + rules.Date(dayOffset)
}

func (s *testServer) listTables() []string {
	tables, err := database.QueryRows[string](s.db.ORM,
		`SELECT tablename FROM pg_tables WHERE schemaname = current_schema AND tablename <> 'goose_db_version'`)
	require.NoError(s.t, err)
	return tables
}

// countRows counts the rows of source, which is a table with an optional WHERE clause.
func (s *testServer) countRows(source string, arguments ...any) int {
	rowCount, err := database.QueryValue[int](s.db.ORM, "SELECT count(*) FROM "+source, arguments...)
	require.NoError(s.t, err)
	return rowCount
}

// refuseDatabaseConnections disconnects this test's database and keeps it closed until restore.
func (s *testServer) refuseDatabaseConnections() (restore func()) {
	config, err := database.ParseURL(s.databaseURL)
	require.NoError(s.t, err)
	name := config.Database
	config.Database = "postgres"
	runStatement := func(statement string, arguments ...any) {
		// restore also runs as a cleanup, after the test's context has ended.
		ctx := context.WithoutCancel(s.t.Context())
		connection, err := pgx.ConnectConfig(ctx, config)
		require.NoError(s.t, err)
		_, err = connection.Exec(ctx, statement, arguments...)
		require.NoError(s.t, errors.Join(err, connection.Close(ctx)))
	}
	restore = func() { runStatement("ALTER DATABASE " + name + " ALLOW_CONNECTIONS true") }
	s.t.Cleanup(restore)
	runStatement("ALTER DATABASE " + name + " ALLOW_CONNECTIONS false")
	runStatement("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
	return restore
}

type statementCounterKey struct{}

// enableStatementCounts is a customizer that countStatements requires.
func enableStatementCounts(server *devserver.Server) {
	increment := func(db *gorm.DB) {
		if counter, ok := db.Statement.Context.Value(statementCounterKey{}).(*atomic.Int32); ok {
			counter.Add(1)
		}
	}
	callbacks := server.Auth.DB.Callback()
	_ = callbacks.Query().Register("count", increment)
	_ = callbacks.Row().Register("count", increment)
	_ = callbacks.Raw().Register("count", increment)
}

// countStatements returns the number of SQL statements that operation runs with its context.
func (s *testServer) countStatements(operation func(context.Context) error) int {
	var counter atomic.Int32
	require.NoError(s.t, operation(context.WithValue(s.t.Context(), statementCounterKey{}, &counter)))
	require.NotZero(s.t, counter.Load())
	return int(counter.Load())
}

// tallyConcurrently sends requestCount requests at once and counts the responses by outcome.
func tallyConcurrently(requestCount int, send func(index int) response) map[string]int {
	outcomes := make([]string, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { outcomes[index] = send(index).getOutcome() })
	}
	requests.Wait()
	tally := map[string]int{}
	for _, outcome := range outcomes {
		tally[outcome]++
	}
	return tally
}

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}
