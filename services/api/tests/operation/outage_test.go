//go:build unix

package operation

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"net/http/httptest"
	"os"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/fakestore"
	"sahar/api/dev/testbed"
	"sahar/api/internal/contract"
)

// outageCount gives an outage several chances to fall between a commit and its response.
const outageCount = 3

func TestKilledInstanceLosesAndDoublesNoTap(t *testing.T) {
	deployment := startDeployment(t)
	instance := deployment.StartInstance(releaseBinary)
	load := startLoad(t, deployment, instance.API)

	for range outageCount {
		require.Error(t, instance.Stop(os.Kill))
		load.waitForFailures()
		instance.Start()
		load.waitForUploads()
	}

	load.assertExactCounts()
}

func TestTerminatedInstanceExitsCleanlyUnderLoad(t *testing.T) {
	deployment := startDeployment(t)
	instance := deployment.StartInstance(releaseBinary)
	load := startLoad(t, deployment, instance.API)

	require.NoError(t, instance.Stop(syscall.SIGTERM))

	instance.Start()
	load.assertExactCounts()
}

func TestPostgresCrashLosesAndDoublesNoTap(t *testing.T) {
	deployment := startDeployment(t)
	load := startLoad(t, deployment, deployment.StartInstance(releaseBinary).API)

	for range outageCount {
		deployment.Postgres.Crash()
		load.waitForFailures()
		deployment.Postgres.Start()
		load.waitForUploads()
	}

	load.assertExactCounts()
}

func TestEventsBetweenInstancesResumeAfterRedisOutage(t *testing.T) {
	deployment := startDeployment(t)
	load := startLoad(t, deployment, deployment.StartInstance(releaseBinary).API)
	peer, friend := deployment.StartInstance(releaseBinary), createFriend(t, deployment, load.users[0])

	deployment.Redis.Stop()
	load.waitForUploads()
	socket := peer.API.WithToken(friend.AccessToken).OpenSocket()
	deployment.Redis.Restart()

	testbed.WaitForEvent(t, socket, "friend.progress")
	load.assertUninterrupted()
}

// pushGateway counts the pushes that it accepts and refuses.
type pushGateway struct {
	isFailing                   atomic.Bool
	acceptedCount, refusedCount atomic.Int64
}

func (g *pushGateway) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	if g.isFailing.Load() {
		g.refusedCount.Add(1)
		writer.WriteHeader(http.StatusBadGateway)
		return
	}
	g.acceptedCount.Add(1)
}

func startInstanceWithGateway(t *testing.T, deployment *testbed.Deployment) (*testbed.Instance, *pushGateway) {
	gateway := &pushGateway{}
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	return deployment.StartInstance(releaseBinary, "PUSH_GATEWAY_URL="+server.URL,
		"PUSH_IOS_TOPIC=com.example.sahar"), gateway
}

func nudgeNewFriend(t *testing.T, deployment *testbed.Deployment, api testbed.Client) {
	sender := createUser(t, deployment)
	friend := createFriend(t, deployment, sender)
	api.WithToken(friend.AccessToken).Call(http.MethodPut, "/push-token", object{"token": friend.ID, "platform": "ios"})
	api.WithToken(sender.AccessToken).Call(http.MethodPost, "/nudges", object{"toUserId": friend.ID})
}

func TestPushesResumeAfterRedisOutage(t *testing.T) {
	deployment := startDeployment(t)
	instance, gateway := startInstanceWithGateway(t, deployment)
	load := startLoad(t, deployment, instance.API)

	deployment.Redis.Stop()
	nudgeNewFriend(t, deployment, instance.API)
	load.waitForUploads()
	deployment.Redis.Restart()

	// The client's pool may refuse to dial for up to a second after Redis is back.
	testbed.WaitUntil(t, "a new nudge is pushed", func() bool {
		nudgeNewFriend(t, deployment, instance.API)
		return gateway.acceptedCount.Load() > 0
	})
	load.assertUninterrupted()
}

func TestPushIsRetriedAfterGatewayOutage(t *testing.T) {
	deployment := startDeployment(t)
	instance, gateway := startInstanceWithGateway(t, deployment)
	load := startLoad(t, deployment, instance.API)

	gateway.isFailing.Store(true)
	nudgeNewFriend(t, deployment, instance.API)
	testbed.WaitUntil(t, "the gateway refuses the push", func() bool { return gateway.refusedCount.Load() > 0 })
	load.assertUninterrupted()
	gateway.isFailing.Store(false)

	testbed.WaitUntil(t, "the gateway accepts the push", func() bool { return gateway.acceptedCount.Load() == 1 })
}

// The release binary accepts no SMTP server without a trusted certificate, so this test uses the
// in-process server.
func TestSignInMailResumesAfterSMTPOutage(t *testing.T) {
	deployment := startDeployment(t)
	load := startLoad(t, deployment, deployment.DevAPI)
	request := object{"email": "amina@example.com"}

	deployment.Dev.Inbox.IsFailing.Store(true)
	assertUnavailable(t, "mail_unavailable", deployment.DevAPI.Send(http.MethodPost, "/auth/request-code", request))
	load.waitForUploads()
	deployment.Dev.Inbox.IsFailing.Store(false)

	deployment.DevAPI.Call(http.MethodPost, "/auth/request-code", request)
	assert.Len(t, deployment.Dev.Inbox.ListMessages("amina@example.com"), 1)
	load.assertUninterrupted()
}

func TestGroupPhotoSurvivesBucketOutage(t *testing.T) {
	deployment := startDeployment(t)
	instance, user := deployment.StartInstance(releaseBinary), createUser(t, deployment)
	receipt, err := deployment.Dev.Store.IssueReceipt(fakestore.Order{StoreAccount: "owner", PlanID: "yearly"},
		deployment.Dev.Clock.Now())
	require.NoError(t, err)
	deployment.DevAPI.WithToken(user.AccessToken).
		Call(http.MethodPost, "/billing/receipts", object{"receipt": receipt.Receipt})
	owner := instance.API.WithToken(user.AccessToken)
	group := testbed.Decode[contract.Group](owner.Call(http.MethodPost, "/groups", object{"name": "Family"}))
	photoPath := "/groups/" + group.ID.String() + "/photo"
	owner.Call(http.MethodPut, photoPath, encodePNG(t, 16))
	storedPhoto := owner.Call(http.MethodGet, photoPath, nil).Body
	load := startLoad(t, deployment, instance.API)

	deployment.Dev.Bucket.IsFailing.Store(true)
	assertUnavailable(t, "photo_unavailable", owner.Send(http.MethodGet, photoPath, nil))
	assertUnavailable(t, "photo_unavailable", owner.Send(http.MethodPut, photoPath, encodePNG(t, 32)))
	load.waitForUploads()
	deployment.Dev.Bucket.IsFailing.Store(false)

	assert.Equal(t, storedPhoto, owner.Call(http.MethodGet, photoPath, nil).Body)
	load.assertUninterrupted()
}

func encodePNG(t *testing.T, sidePixels int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, sidePixels, sidePixels))))
	return encoded.Bytes()
}

func assertUnavailable(t *testing.T, expectedCode string, response testbed.Response) {
	t.Helper()
	require.Equal(t, http.StatusServiceUnavailable, response.Status, "body %s", response.Body)
	assert.Equal(t, expectedCode, testbed.Decode[contract.Error](response).Code)
}
