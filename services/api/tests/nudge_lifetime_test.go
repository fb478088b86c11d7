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
	"sahar/api/internal/push"
)

// pausedSender fails its first call once resume is closed, so a test can act before the retry.
type pausedSender struct {
	push.Sender
	called, resume chan struct{}
	hasFailed      atomic.Bool
}

func (p *pausedSender) Send(ctx context.Context, notification push.Notification) error {
	if p.hasFailed.Swap(true) {
		return p.Sender.Send(ctx, notification)
	}
	close(p.called)
	select {
	case <-p.resume:
	case <-ctx.Done():
	}
	return errors.New("gateway returned status 502")
}

func TestRetriedPushIsDroppedOnceItIsUnwelcome(t *testing.T) {
	for name, changeState := range map[string]func(sender, recipient *client, groupPath string){
		"completed":  func(_, recipient *client, _ string) { recipient.addTaps(25) },
		"muted all":  func(_, recipient *client, _ string) { recipient.updateAccount(object{"nudgesMuted": true}) },
		"left group": func(_, recipient *client, path string) { recipient.post(path+"/leave", nil).requireSuccess() },
		"muted group": func(_, recipient *client, path string) {
			recipient.put(path+"/mute", object{"isMuted": true}).requireSuccess()
		},
		"seen and blocked": func(sender, recipient *client, _ string) {
			recipient.post("/nudges/seen", object{"ids": []uuid.UUID{recipient.listUnseenNudges()[0].ID}}).requireSuccess()
			recipient.put("/blocks/"+sender.ID.String(), nil).requireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			pusher := &pausedSender{called: make(chan struct{}), resume: make(chan struct{})}
			path, sender, recipient := startServer(t, func(server *devserver.Server) {
				pusher.Sender, server.Nudges.Pusher = server.Pushes, pusher
			}).createFamily()
			recipient.setPushToken("token")
			sender.nudgeGroup(path)
			<-pusher.called

			changeState(sender, recipient, path)
			close(pusher.resume)

			assert.Empty(t, recipient.waitForPushes())
		})
	}
}

func TestNudgesAreDeletedOnceTheirDateHasEndedInEveryZone(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.nudgeGroup(path)
	server.setClock(parseTime(t, "2026-06-12T00:00:00Z"))

	require.NoError(t, server.Nudges.DeleteExpired(t.Context()))

	assert.Zero(t, server.countRows("nudges")+server.countRows("group_nudges"))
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
