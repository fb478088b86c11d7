//go:build unix

package testbed

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/stretchr/testify/require"

	"sahar/api/dev/devserver"
)

// Binary is the path of a release binary.
type Binary string

// BuildRelease compiles cmd/api into outputDirectory.
func BuildRelease(ctx context.Context, outputDirectory string) (Binary, error) {
	path := filepath.Join(outputDirectory, "api")
	command := exec.CommandContext(ctx, "go", "build", "-buildvcs=false", "-o", path, "sahar/api/cmd/api")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/api: %w: %s", err, output)
	}
	return Binary(path), nil
}

// NewCommand returns the subcommand with environment as its only variables.
func (b Binary) NewCommand(subcommand string, environment ...string) *exec.Cmd {
	command := exec.Command(string(b), subcommand)
	command.Env = environment
	return command
}

// Instance is a process of the release binary.
type Instance struct {
	process
	API     Client
	Monitor Client

	binary      Binary
	environment []string
}

// ListEnvironment returns the release variables that address this deployment's services.
func (d *Deployment) ListEnvironment() []string {
	bucket, inbox := d.Dev.Bucket.Config, d.Dev.Inbox.Config
	return []string{
		"DATABASE_URL=" + d.Postgres.URL, "REDIS_URL=" + d.Redis.URL, "TOKEN_SECRET=" + d.tokenSecret,
		"PUBLIC_URL=" + d.DevAPI.URL, "SUPPORT_EMAIL=" + devserver.SupportEmail, "LISTEN_HOST=127.0.0.1",
		"SMTP_HOST=" + inbox.Host, "SMTP_PORT=" + strconv.Itoa(inbox.Port), "SMTP_FROM=" + inbox.From,
		"S3_ENDPOINT=" + bucket.Endpoint, "S3_BUCKET=" + bucket.Bucket,
		"S3_ACCESS_KEY_ID=" + bucket.AccessKeyID, "S3_SECRET_ACCESS_KEY=" + bucket.SecretAccessKey,
	}
}

// StartInstance runs binary with any extra NAME=value variables until the test ends.
func (d *Deployment) StartInstance(binary Binary, variables ...string) *Instance {
	port, monitorAddress := findFreePort(d.t), "127.0.0.1:"+findFreePort(d.t)
	instance := &Instance{
		process:     process{t: d.t},
		API:         Client{t: d.t, URL: "http://127.0.0.1:" + port},
		Monitor:     Client{t: d.t, URL: "http://" + monitorAddress},
		binary:      binary,
		environment: append(append(d.ListEnvironment(), variables...), "PORT="+port, "MONITOR_ADDRESS="+monitorAddress),
	}
	d.t.Cleanup(func() { _ = instance.Stop(os.Kill) })
	instance.Start()
	return instance
}

// Start returns once a new process is ready.
func (i *Instance) Start() {
	command := i.binary.NewCommand("serve", i.environment...)
	command.Stdout, command.Stderr = i.t.Output(), i.t.Output()
	i.start(command)
	WaitUntil(i.t, "the instance is ready", func() bool {
		return i.API.Send(http.MethodGet, "/healthz", nil).Status == http.StatusOK
	})
}

// ReadMetric returns the value of one series, written as /metrics prints it.
func (i *Instance) ReadMetric(series string) float64 {
	i.t.Helper()
	_, rest, isFound := strings.Cut(string(i.Monitor.Call(http.MethodGet, "/metrics", nil).Body), "\n"+series+" ")
	require.True(i.t, isFound, "/metrics has no series %s", series)
	var value float64
	_, err := fmt.Sscan(rest, &value)
	require.NoError(i.t, err)
	return value
}
