package tests

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
	"sahar/api/internal/locale"
)

func (c *client) nudgeGroup(path string) (nudgedCount int) {
	return decode[contract.GroupNudgeResult](c.post(path+"/nudges", nil)).NudgedCount
}

func TestGroupNudgeSkipsDoneNudgedAndBlockedMembers(t *testing.T) {
	users := startServer(t).createUsers(5)
	sender, done, nudged, blocker, pending := users[0], users[1], users[2], users[3], users[4]
	path := sender.createGroup(users[1:]...)
	done.addTaps(25)
	sender.befriend(nudged)
	sender.sendNudge(nudged).requireSuccess()
	blocker.put("/blocks/"+sender.ID.String(), nil).requireSuccess()

	assert.Equal(t, 1, sender.nudgeGroup(path))
	assert.Equal(t, new("Family"), pending.listUnseenNudges()[0].GroupName)
}

func TestGroupNudgeCountsTowardTheFriendLimit(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	owner.befriend(member)
	owner.nudgeGroup(path)
	owner.sendNudge(member).requireError(http.StatusTooManyRequests, "already_nudged")
}

func TestGroupNudgeIsAllowedOncePerSendersDate(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()

	tally := tallyConcurrently(5, func(int) response { return owner.post(path+"/nudges", nil) })

	assert.Equal(t, map[string]int{succeeded: 1, "already_nudged": 4}, tally)
	assert.True(t, owner.getGroup(path).HasNudgedToday)
	server.advanceClock(oneDay)
	assert.Equal(t, 1, owner.nudgeGroup(path))
}

func TestRecipientGetsOnePushPerGroupAndDate(t *testing.T) {
	server := startServer(t)
	recipient, senders := server.createUser("Bilal"), server.createUsers(4)
	recipient.setPushToken("token")
	path := recipient.createGroup(senders...)

	tally := tallyConcurrently(4, func(index int) response { return senders[index].post(path+"/nudges", nil) })

	require.Equal(t, map[string]int{succeeded: 4}, tally)
	pushes := recipient.waitForPushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, locale.English.FormatGroupNudge("User", "Family").Title, pushes[0].Title)
}

func TestMutedGroupDeliversNothing(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	member.setPushToken("token")
	member.put(path+"/mute", object{"isMuted": true}).requireSuccess()
	require.True(t, member.getGroup(path).IsMuted)

	assert.Equal(t, 1, owner.nudgeGroup(path))

	assert.Empty(t, member.listUnseenNudges())
	assert.Empty(t, member.waitForPushes())
}

func TestEndedMembershipWithdrawsTheGroupsNudges(t *testing.T) {
	for name, endMembership := range map[string]func(path string, owner, member *client) response{
		"leave":        func(path string, _, member *client) response { return member.post(path+"/leave", nil) },
		"delete group": func(path string, owner, _ *client) response { return owner.delete(path) },
		"remove member": func(path string, owner, member *client) response {
			return owner.delete(path + "/members/" + member.ID.String())
		},
	} {
		t.Run(name, func(t *testing.T) {
			path, owner, member := startServer(t).createFamily()
			owner.nudgeGroup(path)

			endMembership(path, owner, member).requireSuccess()

			assert.Empty(t, member.listUnseenNudges())
		})
	}
}

func TestAnotherMembersDepartureKeepsTheGroupsNudges(t *testing.T) {
	users := startServer(t).createUsers(3)
	path := users[0].createGroup(users[1:]...)
	users[0].nudgeGroup(path)

	users[1].post(path+"/leave", nil).requireSuccess()

	assert.Len(t, users[2].listUnseenNudges(), 1)
}
