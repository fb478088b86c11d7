// Package redistest runs a private redis-server process for tests that stop and restart Redis.
package redistest

import (
	"net"
	"os/exec"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Server is a Redis without persistence, on a loopback port that is stable across restarts.
type Server struct {
	URL string

	t       testing.TB
	address *net.TCPAddr
	process *exec.Cmd
}

// Start returns a running server, which stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().(*net.TCPAddr)
	require.NoError(t, listener.Close())

	server := &Server{URL: "redis://" + address.String(), t: t, address: address}
	t.Cleanup(server.Stop)
	server.Restart()
	return server
}

// Restart starts a new, empty process and returns once it accepts connections.
func (s *Server) Restart() {
	s.t.Helper()
	s.Stop()
	process := exec.Command("redis-server",
		"--bind", s.address.IP.String(), "--port", strconv.Itoa(s.address.Port), "--save", "", "--dir", s.t.TempDir())
	require.NoError(s.t, process.Start(), "redis-server must be on PATH")
	s.process = process
	require.Eventually(s.t, func() bool {
		conn, err := net.DialTCP("tcp", nil, s.address)
		return err == nil && conn.Close() == nil
	}, 30*time.Second, 10*time.Millisecond, "redis-server did not listen on %s", s.address)
}

// Stop kills the process, if it is running.
func (s *Server) Stop() {
	if s.process != nil {
		_ = s.process.Process.Kill()
		_ = s.process.Wait()
		s.process = nil
	}
}
