//go:build unix

package testbed

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// nobodyID is the user and group that runs PostgreSQL when the test runs as root, which it refuses.
const nobodyID = 65534

// Postgres is a private PostgreSQL cluster on a loopback port.
type Postgres struct {
	// URL addresses an empty database.
	URL string

	server          process
	binaryDirectory string
	dataDirectory   string
	arguments       []string
	credential      *syscall.Credential
}

// StartPostgres creates and starts a cluster with the given name=value settings. The cluster is
// deleted when the test ends.
func StartPostgres(t testing.TB, settings ...string) *Postgres {
	t.Helper()
	binaryDirectory, err := exec.CommandContext(t.Context(), "pg_config", "--bindir").Output()
	require.NoError(t, err, "pg_config of a PostgreSQL server installation must be on PATH")
	// The parent of t.TempDir is closed to other users.
	dataDirectory, err := os.MkdirTemp("", "sahar-postgres-")
	require.NoError(t, err)
	port := findFreePort(t)
	postgres := &Postgres{
		URL:             "postgres://sahar@127.0.0.1:" + port + "/postgres?sslmode=disable",
		server:          process{t: t},
		binaryDirectory: strings.TrimSpace(string(binaryDirectory)),
		dataDirectory:   dataDirectory,
		arguments:       []string{"-h", "127.0.0.1", "-p", port, "-k", ""},
	}
	for _, setting := range settings {
		postgres.arguments = append(postgres.arguments, "-c", setting)
	}
	t.Cleanup(func() {
		postgres.Crash()
		assert.NoError(t, os.RemoveAll(dataDirectory))
	})
	if os.Geteuid() == 0 {
		postgres.credential = &syscall.Credential{Uid: nobodyID, Gid: nobodyID}
		require.NoError(t, os.Chown(dataDirectory, nobodyID, nobodyID))
	}
	initdb := postgres.newServerCommand("initdb", "--username=sahar", "--auth=trust", "--encoding=UTF8", "--no-sync")
	output, err := initdb.CombinedOutput()
	require.NoError(t, err, "initdb: %s", output)
	postgres.Start()
	return postgres
}

// Start returns once the cluster has replayed its write-ahead log and accepts connections.
func (p *Postgres) Start() {
	p.server.start(p.newServerCommand("postgres", p.arguments...))
	WaitUntil(p.server.t, "PostgreSQL accepts connections", func() bool {
		return p.newCommand("pg_isready", "--dbname", p.URL).Run() == nil
	})
}

// Crash ends every server process at once, without a checkpoint.
func (p *Postgres) Crash() {
	_ = p.server.Stop(syscall.SIGQUIT)
}

// RunClient runs a program such as psql, pg_dump or pgbench and returns its output.
func (p *Postgres) RunClient(program string, arguments ...string) string {
	p.server.t.Helper()
	output, err := p.newCommand(program, arguments...).CombinedOutput()
	require.NoError(p.server.t, err, "%s: %s", program, output)
	return string(output)
}

func (p *Postgres) newCommand(program string, arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(p.binaryDirectory, program), arguments...)
	// On macOS the server refuses to start without a valid locale.
	command.Env = append(os.Environ(), "LC_ALL=C")
	return command
}

func (p *Postgres) newServerCommand(program string, arguments ...string) *exec.Cmd {
	command := p.newCommand(program, append([]string{"-D", p.dataDirectory}, arguments...)...)
	command.Dir = p.dataDirectory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	return command
}
