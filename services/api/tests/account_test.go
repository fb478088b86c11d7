package tests

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
)

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	user := startServer(t).createUser("Amina")
	expected := user.updateAccount(object{"language": "ar", "sharing": "doneOnly", "nudgesMuted": true})
	require.True(t, expected.NudgesMuted)
	expected.DisplayName, expected.TimeZone, expected.NudgesMuted = "أمينة", "Asia/Riyadh", false

	assert.Equal(t, expected,
		user.updateAccount(object{"displayName": " أمينة ", "timeZone": "Asia/Riyadh", "nudgesMuted": false}))
}

func TestUpdateWithAnInvalidFieldChangesNothing(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.patch("/account", object{"displayName": "Other", "timeZone": "Mars/Olympus"}).
		requireError(http.StatusBadRequest, "invalid_time_zone")
	assert.Equal(t, "Amina", user.getAccount().DisplayName)
}

func TestRemindersDefaultToNone(t *testing.T) {
	assert.JSONEq(t, `{"reminders": [], "skipIfDone": true}`,
		string(startServer(t).createUser("Amina").get("/reminders").body))
}

func TestRemindersReachANewDevice(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina")
	settings := contract.ReminderSettings{
		Reminders: []contract.Reminder{{Time: "20:00", Enabled: true}, {Time: "05:45"}},
	}

	phone.put("/reminders", settings).requireSuccess()

	assert.Equal(t, settings, decode[contract.ReminderSettings](server.signIn(phone.Email).get("/reminders")))
}

func TestInvalidRemindersAreRejected(t *testing.T) {
	user := startServer(t).createUser("Amina")
	for _, reminders := range [][]contract.Reminder{
		{{Time: "24:00"}}, slices.Repeat([]contract.Reminder{{Time: "08:00"}}, 4),
	} {
		user.put("/reminders", contract.ReminderSettings{Reminders: reminders}).
			requireError(http.StatusBadRequest, "invalid_request")
	}
}

// listTablesMentioning searches the text of every row of every table for the user's id and email.
func (s *testServer) listTablesMentioning(user *client) (tables []string) {
	for _, table := range s.listTables() {
		if s.countRows(table+" entry WHERE strpos(entry::text, ?) > 0 OR strpos(entry::text, ?) > 0",
			user.ID.String(), user.Email) > 0 {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestDeletionLeavesNoRowInAnyTable(t *testing.T) {
	server := startServer(t)
	user, others := server.createUser("Amina", 25, 3), server.createUsers(4)
	user.requestCode(user.Email).requireSuccess()
	user.befriend(others[0])
	user.sendNudge(others[0]).requireSuccess()
	others[0].sendNudge(user).requireSuccess()
	user.requestFriend(others[1]).requireSuccess()
	others[2].requestFriend(user).requireSuccess()
	user.put("/blocks/"+others[3].ID.String(), nil).requireSuccess()
	others[3].put("/blocks/"+user.ID.String(), nil).requireSuccess()
	user.post(user.createGroup(others[0])+"/nudges", nil).requireSuccess()
	others[1].delete(others[1].createGroup(user) + "/members/" + user.ID.String()).requireSuccess()
	// A new table fails here until this test fills it or lists it as holding no user's identity.
	anonymousTables := []string{"rate_limits", "discarded_photos"}
	require.ElementsMatch(t, server.listTables(), append(server.listTablesMentioning(user), anonymousTables...))

	user.delete("/account").requireSuccess()

	assert.Empty(t, server.listTablesMentioning(user))
}

func TestDeletionEndsOtherDevicesSessions(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina")
	tablet := server.signIn(phone.Email)
	tabletSocket := tablet.openSocket()

	phone.delete("/account").requireSuccess()

	tabletSocket.requireClose(closeUnauthenticated)
	tablet.refreshTokens().requireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDeletionNotifiesFriends(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	bilalSocket := bilal.openSocket()
	amina.delete("/account").requireSuccess()
	bilalSocket.requireOnlyEvent("circle.changed")
}

func TestDeletionHandsGroupToLongestStandingMember(t *testing.T) {
	server := startServer(t)
	owner, members := server.createUser("Amina"), server.createUsers(5)
	groupPath := owner.createGroup()
	for _, member := range members {
		server.advanceClock(time.Minute)
		member.joinGroup(owner.getGroup(groupPath).InviteCode).requireSuccess()
	}

	owner.delete("/account").requireSuccess()

	assert.Equal(t, contract.RoleOwner, members[0].getGroup(groupPath).Role)
}

func TestDeletionRemovesEmptyGroupWithItsPhoto(t *testing.T) {
	server := startServer(t)
	owner := server.createUser("Amina")
	owner.put(owner.createGroup()+"/photo", createPNG(t)).requireSuccess()

	owner.delete("/account").requireSuccess()

	assert.Zero(t, server.countRows("groups"))
	server.waitForBucketSize(0)
}

func TestFriendsCanDeleteTheirAccountsConcurrently(t *testing.T) {
	users := startServer(t).createUsers(12)
	for index, user := range users {
		user.befriend(users[index+1:]...)
	}

	tally := tallyConcurrently(len(users), func(index int) response { return users[index].delete("/account") })

	assert.Equal(t, map[string]int{succeeded: len(users)}, tally)
}

func TestDeletionRemovesPurchasesWithTheirLastHolder(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(2)
	users[1].submitReceipt(users[0].subscribe()).requireSuccess()

	users[0].delete("/account").requireSuccess()
	require.True(t, users[1].getAccount().IsPremium)
	users[1].delete("/account").requireSuccess()

	assert.Zero(t, server.countRows("purchases"))
}
