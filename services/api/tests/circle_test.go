package tests

import (
	"context"
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/seed"
	"sahar/api/internal/rules"
)

func TestFriendReceivesExactlyTheSharedFields(t *testing.T) {
	for sharing, numbers := range map[string]string{
		"progress": `, "count": 26, "goal": 25, "currentStreak": 1`, "doneOnly": "",
	} {
		t.Run(sharing, func(t *testing.T) {
			amina, bilal := startServer(t).createFriends()
			amina.updateAccount(object{"sharing": sharing})
			bilalSocket := bilal.openSocket()
			fields := fmt.Sprintf(`"id": %q, "displayName": "Amina", "status": "completed"%s`, amina.ID, numbers)

			amina.addTaps(26)

			assert.JSONEq(t, "{"+fields+"}", bilalSocket.requireOnlyEvent("friend.progress"))
			friends := decode[map[string]json.RawMessage](bilal.get("/circle"))["friends"]
			assert.JSONEq(t, `[{"isNudged": false, `+fields+"}]", string(friends))
		})
	}
}

func TestDoneOnlyUploadBelowTheGoalPublishesNothing(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.updateAccount(object{"sharing": "doneOnly"})
	bilalSocket := bilal.openSocket()
	amina.addTaps(24)
	assert.Empty(t, bilalSocket.drainEvents())
}

func TestOnlyVisibleAccountChangesReachFriends(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	bilalSocket := bilal.openSocket()

	amina.updateAccount(object{"displayName": "Amina", "language": "ar", "nudgesMuted": true})
	assert.Empty(t, bilalSocket.drainEvents())

	amina.updateAccount(object{"sharing": "doneOnly"})
	amina.updateAccount(object{"displayName": "Aminah"})
	assert.Equal(t, []string{"circle.changed", "circle.changed"}, bilalSocket.drainEventTypes())
}

func TestNonFriendReceivesNothingOnAnOpenSocket(t *testing.T) {
	for name, establishRelation := range map[string]func(user, other *client){
		"stranger":  func(_, _ *client) {},
		"requester": func(user, other *client) { other.requestFriend(user).requireSuccess() },
		"removed friend": func(user, other *client) {
			user.befriend(other)
			user.delete("/friends/" + other.ID.String()).requireSuccess()
		},
		"blocked user": func(user, other *client) {
			user.befriend(other)
			user.put("/blocks/"+other.ID.String(), nil).requireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			users := startServer(t).createUsers(2)
			otherSocket := users[1].openSocket()
			establishRelation(users[0], users[1])
			otherSocket.drainEvents()

			users[0].addTaps(25)

			assert.Empty(t, otherSocket.drainEvents())
			assert.Empty(t, users[1].getCircle().Friends)
		})
	}
}

func TestFriendInAnotherZoneShowsTheirOwnToday(t *testing.T) {
	server := startServer(t)
	server.setClock(parseTime(t, "2026-06-10T14:00:00Z"))
	amina, bilal := server.createUser("Amina"), server.createUserInZone("Bilal", "Asia/Tokyo", 25)
	amina.befriend(bilal)
	server.setClock(parseTime(t, "2026-06-10T15:00:00Z"))

	friend := amina.getCircle().Friends[0]

	assert.Equal(t, rules.Pending, friend.Status)
	assert.Equal(t, []int{0, 30, 1}, []int{*friend.Count, *friend.Goal, *friend.CurrentStreak})
}

func TestAbsentFriendIsReplayedWithoutAWrite(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createUser("Amina"), server.createUser("Bilal", seed.ListGoals(8)...)
	amina.befriend(bilal)
	revision := bilal.getJourney().Revision

	server.advanceClock(2 * oneDay)
	assert.Equal(t, 8, *amina.getCircle().Friends[0].CurrentStreak, "a freeze covers the first absent date")
	server.advanceClock(5 * oneDay)
	friend := amina.getCircle().Friends[0]

	assert.Equal(t, []int{0, rules.ComputeGoal(15), 0}, []int{*friend.Count, *friend.Goal, *friend.CurrentStreak})
	assert.Equal(t, 1, server.countRows("journeys WHERE user_id = ? AND revision = ?", bilal.ID, revision))
}

func TestFriendsAreSortedByName(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	user.befriend(server.createUser("Yusuf", 90), server.createUser("bilal"), server.createUser("Hana", 5))
	friends := user.getCircle().Friends
	assert.Equal(t, []string{"bilal", "Hana", "Yusuf"},
		[]string{friends[0].DisplayName, friends[1].DisplayName, friends[2].DisplayName})
}

func TestCircleStatementCountIsIndependentOfFriendCount(t *testing.T) {
	server := startServer(t, enableStatementCounts)
	user, others := server.createUser("Amina"), server.createUsers(100)
	getCircle := func(ctx context.Context) error {
		_, err := server.Circles.GetCircle(ctx, user.ID)
		return err
	}
	user.befriend(others[0])
	expected := server.countStatements(getCircle)

	user.befriend(others[1:]...)
	server.advanceClock(7 * oneDay)

	require.Len(t, user.getCircle().Friends, 100)
	assert.Equal(t, expected, server.countStatements(getCircle))
}
