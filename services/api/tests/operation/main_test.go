//go:build unix

// Package operation runs the release binary as an operator does, and breaks each service around it.
package operation

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahar/api/dev/seed"
	"sahar/api/dev/testbed"
)

type object = map[string]any

var releaseBinary testbed.Binary

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "sahar-release-")
	if err != nil {
		return err
	}
	if releaseBinary, err = testbed.BuildRelease(context.Background(), outputDirectory); err == nil {
		m.Run()
	}
	return errors.Join(err, os.RemoveAll(outputDirectory))
}

// startPostgres marks t as parallel. A commit still waits for its log write; fsync matters only
// when the operating system crashes too.
func startPostgres(t *testing.T) *testbed.Postgres {
	t.Parallel()
	return testbed.StartPostgres(t, "fsync=off")
}

func startDeployment(t *testing.T) *testbed.Deployment {
	return testbed.Deploy(t, startPostgres(t))
}

// createUser returns a user on day 1 in a zone where it is about noon. The release binary reads
// the system clock, and no date may end during a test.
func createUser(t *testing.T, deployment *testbed.Deployment) seed.User {
	timeZone := fmt.Sprintf("Etc/GMT%+d", time.Now().UTC().Hour()-12)
	user, err := seed.CreateUser(t.Context(), deployment.Dev.Services,
		seed.UserSpec{DisplayName: "User", TimeZone: timeZone})
	require.NoError(t, err)
	return user
}

func createFriend(t *testing.T, deployment *testbed.Deployment, user seed.User) seed.User {
	friend := createUser(t, deployment)
	deployment.DevAPI.WithToken(user.AccessToken).
		Call(http.MethodPost, "/friends/request", object{"friendCode": friend.FriendCode})
	deployment.DevAPI.WithToken(friend.AccessToken).
		Call(http.MethodPost, "/friends/request", object{"friendCode": user.FriendCode})
	return friend
}
