//go:build unix

package operation

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestMetricsCountRequestsByRoutePatternAndStatus(t *testing.T) {
	deployment := startDeployment(t)
	instance := deployment.StartInstance(releaseBinary)

	for range 2 {
		instance.API.Send(http.MethodGet, "/groups/"+uuid.NewString(), nil)
	}

	assert.InDelta(t, 2, instance.ReadMetric(`sahar_http_request_duration_seconds_count{method="GET",route="/groups/:id",status="401"}`), 0)
}

func TestMetricsCountSockets(t *testing.T) {
	deployment := startDeployment(t)
	instance := deployment.StartInstance(releaseBinary)

	instance.API.WithToken(createUser(t, deployment).AccessToken).OpenSocket()

	assert.InDelta(t, 1, instance.ReadMetric("sahar_sockets"), 0)
}

func TestAPIPortServesNoMonitorRoute(t *testing.T) {
	instance := startDeployment(t).StartInstance(releaseBinary)
	for _, path := range []string{"/metrics", "/debug/pprof/"} {
		assert.Equal(t, http.StatusNotFound, instance.API.Send(http.MethodGet, path, nil).Status, path)
	}
}

func TestInstanceIsLiveButNotReadyWithoutPostgres(t *testing.T) {
	deployment := startDeployment(t)
	instance := deployment.StartInstance(releaseBinary)

	deployment.Postgres.Crash()

	assertUnavailable(t, "unavailable", instance.API.Send(http.MethodGet, "/healthz", nil))
	assert.Equal(t, http.StatusOK, instance.Monitor.Send(http.MethodGet, "/livez", nil).Status)
}

func TestInstanceBecomesReadyWithoutRedis(t *testing.T) {
	deployment := startDeployment(t)
	deployment.Redis.Stop()
	assert.Equal(t, http.StatusOK,
		deployment.StartInstance(releaseBinary).API.Send(http.MethodGet, "/healthz", nil).Status)
}
