//go:build unix

package testbed

import (
	"net"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout bounds every wait for a process or a recovery.
	WaitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitUntil fails the test if condition stays false for WaitTimeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	// require.Eventually would run condition on another goroutine, where it cannot fail the test.
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// findFreePort returns a loopback port for a process that keeps it across restarts.
func findFreePort(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return port
}

// process is a child process that can be stopped and started again.
type process struct {
	t       testing.TB
	command *exec.Cmd
}

func (p *process) start(command *exec.Cmd) {
	require.NoError(p.t, command.Start())
	p.command = command
}

// Stop sends signal, waits for the exit and returns the exit error. A stopped process is ignored.
func (p *process) Stop(signal os.Signal) error {
	command := p.command
	if command == nil {
		return nil
	}
	p.command = nil
	_ = command.Process.Signal(signal)
	return command.Wait()
}
