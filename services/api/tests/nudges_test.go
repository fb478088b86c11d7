package tests

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
	"sahar/api/internal/locale"
	"sahar/api/internal/push"
)

func (c *client) sendNudge(recipient *client) response {
	return c.post("/nudges", object{"toUserId": recipient.ID})
}

func (c *client) listUnseenNudges() []contract.Nudge {
	return decode[contract.NudgeList](c.get("/nudges/unseen")).Nudges
}

func (c *client) setPushToken(token string) {
	c.put("/push-token", object{"token": token, "platform": "ios"}).requireSuccess()
}

// waitForPushes returns the pushes to c once none is outstanding. c must have a push token.
func (c *client) waitForPushes() []push.Notification {
	require.Eventually(c.server.t, func() bool {
		return c.server.countRows("nudges WHERE to_user_id = ? AND NOT is_pushed", c.ID) == 0
	}, waitTimeout, pollInterval)
	return decode[map[string][]push.Notification](c.get("/dev/pushes?userId=" + c.ID.String()))["pushes"]
}

func TestNudgeIsPushedInTheRecipientsLanguage(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	bilal.setPushToken("token")
	bilal.updateAccount(object{"language": "ar"})

	amina.sendNudge(bilal).requireSuccess()

	text := locale.Arabic.FormatFriendNudge("Amina")
	expected := push.Notification{
		Devices: []push.Device{{Token: "token", Platform: push.IOS}},
		Title:   text.Title,
		Body:    text.Body,
	}
	assert.Equal(t, []push.Notification{expected}, bilal.waitForPushes())
}

func TestNudgeReachesTheRecipientsSocket(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	bilalSocket := bilal.openSocket()

	amina.sendNudge(bilal).requireSuccess()

	nudge := bilal.listUnseenNudges()[0]
	expected := fmt.Sprintf(`{"id": %q, "fromDisplayName": "Amina", "groupName": null, "sentAt": %q}`,
		nudge.ID, nudge.SentAt.Format(time.RFC3339))
	assert.JSONEq(t, expected, bilalSocket.requireOnlyEvent("nudge.received"))
}

func TestSecondNudgeIsRefused(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.sendNudge(bilal).requireSuccess()

	second := amina.sendNudge(bilal)

	second.requireError(http.StatusTooManyRequests, "already_nudged")
	assert.Equal(t, "Already nudged today.", second.parseError().Message)
}

func TestTwentyConcurrentNudgesRecordOne(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	tally := tallyConcurrently(20, func(int) response { return amina.sendNudge(bilal) })
	assert.Equal(t, map[string]int{succeeded: 1, "already_nudged": 19}, tally)
	assert.Len(t, bilal.listUnseenNudges(), 1)
}

func TestNudgeLimitFollowsTheRecipientsDate(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createUser("Amina"), server.createUserInZone("Bilal", "Asia/Tokyo")
	amina.befriend(bilal)
	amina.sendNudge(bilal).requireSuccess()
	require.True(t, amina.getCircle().Friends[0].IsNudged)

	server.advanceClock(3 * time.Hour)

	assert.False(t, amina.getCircle().Friends[0].IsNudged)
	amina.sendNudge(bilal).requireSuccess()
}

func TestNudgeToCompletedFriendIsRefused(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	bilal.addTaps(25)
	amina.sendNudge(bilal).requireError(http.StatusConflict, "already_completed")
}

func TestNudgeToStrangerIsRefused(t *testing.T) {
	users := startServer(t).createUsers(2)
	users[0].sendNudge(users[1]).requireError(http.StatusNotFound, "not_found")
}

func TestNudgeIsRecordedWithoutPushToken(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.sendNudge(bilal).requireSuccess()
	assert.Len(t, bilal.listUnseenNudges(), 1)
}

func TestNudgeIsRecordedWhileRedisIsDown(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createFriends()
	server.redis.Stop()
	amina.sendNudge(bilal).requireSuccess()
	assert.Len(t, bilal.listUnseenNudges(), 1)
}

func TestMutedRecipientGetsNothingWhileTheSenderSeesSuccess(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	bilal.setPushToken("token")
	bilal.updateAccount(object{"nudgesMuted": true})
	bilalSocket := bilal.openSocket()

	amina.sendNudge(bilal).requireSuccess()

	assert.Empty(t, bilalSocket.drainEvents())
	assert.Empty(t, bilal.listUnseenNudges())
	assert.Empty(t, bilal.waitForPushes())
}

func TestPushIsSilentAtNightInTheRecipientsZone(t *testing.T) {
	for tokyoTime, expected := range map[string]bool{"21:59": false, "22:00": true, "05:59": true, "06:00": false} {
		t.Run(tokyoTime, func(t *testing.T) {
			server := startServer(t)
			server.setClock(parseTime(t, "2026-06-10T"+tokyoTime+":00+09:00"))
			amina, bilal := server.createUser("Amina"), server.createUserInZone("Bilal", "Asia/Tokyo")
			amina.befriend(bilal)
			bilal.setPushToken("token")

			amina.sendNudge(bilal).requireSuccess()

			assert.Equal(t, expected, bilal.waitForPushes()[0].IsSilent)
		})
	}
}

func TestPushTokenMovesToTheAccountThatLastRegisteredIt(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createFriends()
	bilal.setPushToken("shared-device")
	server.createUser("Hana").setPushToken("shared-device")
	server.signIn(bilal.Email).setPushToken("own-device")

	amina.sendNudge(bilal).requireSuccess()

	assert.Equal(t, []push.Device{{Token: "own-device", Platform: push.IOS}}, bilal.waitForPushes()[0].Devices)
}

func TestOnlyTheRecipientMarksANudgeSeen(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.sendNudge(bilal).requireSuccess()
	seen := object{"ids": []uuid.UUID{bilal.listUnseenNudges()[0].ID}}

	amina.post("/nudges/seen", seen).requireSuccess()
	bilal.post("/nudges/seen", object{"ids": []uuid.UUID{}}).requireSuccess()
	assert.Len(t, bilal.listUnseenNudges(), 1)

	bilal.post("/nudges/seen", seen).requireSuccess()
	assert.Empty(t, bilal.listUnseenNudges())
}

func TestYesterdaysNudgeIsNotListed(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createFriends()
	amina.sendNudge(bilal).requireSuccess()
	server.advanceClock(oneDay)
	assert.Empty(t, bilal.listUnseenNudges())
}

func TestBlockWithdrawsUnseenNudges(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.sendNudge(bilal).requireSuccess()
	bilal.put("/blocks/"+amina.ID.String(), nil).requireSuccess()
	assert.Empty(t, bilal.listUnseenNudges())
}
