package tests

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/devserver"
	"sahar/api/dev/redistest"
	"sahar/api/internal/push"
)

// flakySender blocks its first call until resume is closed and then fails it, so that a test can
// act before the retry.
type flakySender struct {
	push.Sender
	called, resume chan struct{}
	hasFailed      atomic.Bool
}

func newFlakySender() *flakySender {
	return &flakySender{called: make(chan struct{}), resume: make(chan struct{})}
}

// wrapPusher is a customizer for startServer.
func (f *flakySender) wrapPusher(server *devserver.Server) {
	f.Sender, server.Nudges.Pusher = server.Pushes, f
}

func (f *flakySender) Send(ctx context.Context, notification push.Notification) error {
	if f.hasFailed.Swap(true) {
		return f.Sender.Send(ctx, notification)
	}
	close(f.called)
	select {
	case <-f.resume:
	case <-ctx.Done():
	}
	return errors.New("gateway returned status 502")
}

func TestNudgeIsRecordedAndRetriedWhenTheGatewayFails(t *testing.T) {
	pusher := newFlakySender()
	close(pusher.resume)
	amina, bilal := startServer(t, pusher.wrapPusher).createFriends()
	bilal.setPushToken("token")

	amina.sendNudge(bilal).requireSuccess()

	assert.Len(t, bilal.listUnseenNudges(), 1)
	assert.Len(t, bilal.waitForPushes(), 1)
}

func TestRetriedPushIsDroppedAfterTheRecipientsStateChanges(t *testing.T) {
	for name, changeState := range map[string]func(sender, recipient *client, groupPath string){
		"completed":  func(_, recipient *client, _ string) { recipient.addTaps(25) },
		"muted all":  func(_, recipient *client, _ string) { recipient.updateAccount(object{"nudgesMuted": true}) },
		"left group": func(_, recipient *client, path string) { recipient.post(path+"/leave", nil).requireSuccess() },
		"muted group": func(_, recipient *client, path string) {
			recipient.put(path+"/mute", object{"isMuted": true}).requireSuccess()
		},
		"seen and blocked": func(sender, recipient *client, _ string) {
			seenIDs := []uuid.UUID{recipient.listUnseenNudges()[0].ID}
			recipient.post("/nudges/seen", object{"ids": seenIDs}).requireSuccess()
			recipient.put("/blocks/"+sender.ID.String(), nil).requireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			pusher := newFlakySender()
			path, sender, recipient := startServer(t, pusher.wrapPusher).createFamily()
			recipient.setPushToken("token")
			sender.nudgeGroup(path)
			<-pusher.called

			changeState(sender, recipient, path)
			close(pusher.resume)

			assert.Empty(t, recipient.waitForPushes())
		})
	}
}

func TestScheduledJobDeletesNudgesWhoseDateHasEndedInEveryZone(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.nudgeGroup(path)
	server.setClock(parseTime(t, "2026-06-12T00:00:00Z"))

	// An empty Redis has no record of this hour's run, so the new instance runs the job at start.
	server.redis = redistest.Start(t)
	server.startPeer()

	assert.Eventually(t, func() bool {
		return server.countRows("nudges")+server.countRows("group_nudges") == 0
	}, waitTimeout, pollInterval)
}

func TestCleanupKeepsTheNudgeLimitsOfTheWesternmostZone(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createUserInZone("Amina", "Etc/GMT+12"), server.createUserInZone("Bilal", "Etc/GMT+12")
	amina.befriend(bilal)
	path := amina.createGroup(bilal)
	amina.nudgeGroup(path)
	server.setClock(parseTime(t, "2026-06-10T23:59:59-12:00"))

	require.NoError(t, server.Nudges.DeleteExpired(t.Context()))

	amina.sendNudge(bilal).requireError(http.StatusTooManyRequests, "already_nudged")
	amina.post(path+"/nudges", nil).requireError(http.StatusTooManyRequests, "already_nudged")
}
