package tests

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/devserver"
	"sahar/api/internal/contract"
)

func (c *client) requestFriend(other *client) response {
	return c.post("/friends/request", object{"friendCode": other.FriendCode})
}

func (c *client) befriend(others ...*client) {
	for _, other := range others {
		c.requestFriend(other).requireSuccess()
		other.requestFriend(c).requireSuccess()
	}
}

// createFriends returns Amina and Bilal, friends on day 1.
func (s *testServer) createFriends() (amina, bilal *client) {
	amina, bilal = s.createUser("Amina"), s.createUser("Bilal")
	amina.befriend(bilal)
	return amina, bilal
}

// openRequest returns the path of the request from c to addressee.
func (c *client) openRequest(addressee *client) string {
	c.requestFriend(addressee).requireSuccess()
	return "/friends/requests/" + c.getCircle().OutgoingRequests[0].ID.String()
}

func TestAcceptedRequestShowsProgressToBothSides(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createUser("Amina", 3), server.createUser("Bilal", 9)
	amina.requestFriend(bilal).requireSuccess()

	bilal.post("/friends/requests/"+bilal.getCircle().IncomingRequests[0].ID.String()+"/accept", nil).requireSuccess()

	assert.Equal(t, 9, *amina.getCircle().Friends[0].Count)
	assert.Equal(t, 3, *bilal.getCircle().Friends[0].Count)
	assert.Zero(t, server.countRows("friend_requests"))
}

func TestRequestAcceptsTheWholeInviteLink(t *testing.T) {
	server := startServer(t)
	link := strings.ToLower(server.createUser("Bilal").getAccount().InviteURL)
	result := decode[contract.FriendRequestResult](
		server.createUser("Amina").post("/friends/request", object{"friendCode": link}))
	assert.Equal(t,
		contract.FriendRequestResult{Status: contract.FriendRequestResultStatusPending, DisplayName: "Bilal"}, result)
}

func TestRequestNotifiesTheAddressee(t *testing.T) {
	users := startServer(t).createUsers(2)
	addresseeSocket := users[1].openSocket()
	users[0].requestFriend(users[1]).requireSuccess()
	addresseeSocket.requireOnlyEvent("circle.changed")
}

func TestSimultaneousOppositeRequestsCreateOneFriendship(t *testing.T) {
	users := startServer(t).createUsers(2)
	tally := tallyConcurrently(2, func(index int) response { return users[index].requestFriend(users[1-index]) })
	assert.Equal(t, map[string]int{succeeded: 2}, tally)
	assert.Len(t, users[0].getCircle().Friends, 1)
}

func TestDuplicateRequestIsRefused(t *testing.T) {
	users := startServer(t).createUsers(2)
	users[0].requestFriend(users[1]).requireSuccess()
	users[0].requestFriend(users[1]).requireError(http.StatusConflict, "already_requested")
}

func TestRequestToOneselfIsRefused(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.requestFriend(user).requireError(http.StatusBadRequest, "self_request")
}

func TestRequestToAFriendIsRefused(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.requestFriend(bilal).requireError(http.StatusConflict, "already_friends")
}

func TestFailedCodeLookupsAreRateLimited(t *testing.T) {
	users := startServer(t).createUsers(2)
	for range 30 {
		users[0].post("/friends/request", object{"friendCode": "000000"}).
			requireError(http.StatusNotFound, "friend_code_not_found")
	}
	users[0].requestFriend(users[1]).requireError(http.StatusTooManyRequests, "rate_limited")
}

func TestOnlyItsPartiesCanActOnARequest(t *testing.T) {
	users := startServer(t).createUsers(3)
	requester, addressee, stranger := users[0], users[1], users[2]
	path := requester.openRequest(addressee)
	for _, received := range []response{
		requester.post(path+"/accept", nil), requester.post(path+"/decline", nil), addressee.delete(path),
		stranger.post(path+"/accept", nil), stranger.post(path+"/decline", nil), stranger.delete(path),
	} {
		received.requireError(http.StatusNotFound, "not_found")
	}
}

func TestCanceledRequestCannotBeAccepted(t *testing.T) {
	users := startServer(t).createUsers(2)
	path := users[0].openRequest(users[1])
	users[0].delete(path).requireSuccess()
	users[1].post(path+"/accept", nil).requireError(http.StatusNotFound, "not_found")
}

func TestDeclinedRequesterIsNotTold(t *testing.T) {
	users := startServer(t).createUsers(2)
	path := users[0].openRequest(users[1])
	expected, requesterSocket := users[0].getCircle(), users[0].openSocket()

	users[1].post(path+"/decline", nil).requireSuccess()

	assert.Equal(t, expected, users[0].getCircle())
	assert.Empty(t, requesterSocket.drainEvents())
}

func TestDeclinedRequesterMayAskAgainAfterSevenDays(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(2)
	users[1].post(users[0].openRequest(users[1])+"/decline", nil).requireSuccess()

	server.advanceClock(7*oneDay - time.Second)
	users[0].requestFriend(users[1]).requireError(http.StatusConflict, "already_requested")
	server.advanceClock(time.Second)
	users[0].requestFriend(users[1]).requireSuccess()

	assert.Len(t, users[1].getCircle().IncomingRequests, 1)
}

func TestCancelingADeclinedRequestKeepsTheCooldown(t *testing.T) {
	users := startServer(t).createUsers(2)
	path := users[0].openRequest(users[1])
	users[1].post(path+"/decline", nil).requireSuccess()
	users[0].delete(path).requireSuccess()
	require.Empty(t, users[0].getCircle().OutgoingRequests)

	users[0].requestFriend(users[1]).requireSuccess()

	assert.Len(t, users[0].getCircle().OutgoingRequests, 1)
	assert.Empty(t, users[1].getCircle().IncomingRequests)
}

func TestConcurrentAcceptancesStopAtOneHundredFriends(t *testing.T) {
	server := startServer(t)
	user, others := server.createUser("Amina"), server.createUsers(107)
	user.befriend(others[:97]...)
	for _, other := range others[97:] {
		user.requestFriend(other).requireSuccess()
	}

	tally := tallyConcurrently(10, func(index int) response {
		other := others[97+index]
		return other.post("/friends/requests/"+other.getCircle().IncomingRequests[0].ID.String()+"/accept", nil)
	})

	assert.Equal(t, map[string]int{succeeded: 3, "their_friend_limit": 7}, tally)
	assert.Len(t, user.getCircle().Friends, 100)
}

func TestFullCircleCanNeitherAcceptNorRequest(t *testing.T) {
	server := startServer(t)
	user, others := server.createUser("Amina"), server.createUsers(102)
	user.befriend(others[:100]...)
	user.post(others[100].openRequest(user)+"/accept", nil).requireError(http.StatusConflict, "friend_limit")
	user.requestFriend(others[101]).requireError(http.StatusConflict, "friend_limit")
}

func TestRemovalEndsTheFriendshipForBothSides(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.delete("/friends/" + bilal.ID.String()).requireSuccess()
	assert.Empty(t, amina.getCircle().Friends)
	assert.Empty(t, bilal.getCircle().Friends)
}

func TestBlockStopsRequestsBothWays(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.put("/blocks/"+bilal.ID.String(), nil).requireSuccess()
	amina.requestFriend(bilal).requireError(http.StatusNotFound, "friend_code_not_found")
	bilal.requestFriend(amina).requireError(http.StatusNotFound, "friend_code_not_found")
}

func TestUnblockingAllowsRequestsAgain(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	amina.put("/blocks/"+bilal.ID.String(), nil).requireSuccess()
	blocked := decode[contract.BlockList](amina.get("/blocks")).Users
	require.Equal(t, []contract.BlockedUser{{ID: bilal.ID, DisplayName: "Bilal"}}, blocked)

	amina.delete("/blocks/" + bilal.ID.String()).requireSuccess()

	bilal.requestFriend(amina).requireSuccess()
}

func TestReportIsMailedToSupport(t *testing.T) {
	server := startServer(t)
	amina, bilal := server.createFriends()

	amina.post("/reports", object{"userId": bilal.ID, "reason": "name", "comment": "Please check"}).requireSuccess()

	body := server.Inbox.ListMessages(devserver.SupportEmail)[0].Body
	assert.Contains(t, body, bilal.ID.String())
	assert.Contains(t, body, "Please check")
}

func TestReportNeedsExactlyOneSubject(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.post("/reports", object{"reason": "other"}).requireError(http.StatusBadRequest, "invalid_request")
	user.post("/reports", object{"reason": "other", "userId": user.ID, "groupId": user.ID}).
		requireError(http.StatusBadRequest, "invalid_request")
}

func TestBlockingAndUnblockingKeepsTheDeclineCooldown(t *testing.T) {
	users := startServer(t).createUsers(2)
	requester, addressee := users[0], users[1]
	addressee.post(requester.openRequest(addressee)+"/decline", nil).requireSuccess()
	requester.put("/blocks/"+addressee.ID.String(), nil).requireSuccess()
	require.Empty(t, requester.getCircle().OutgoingRequests)
	requester.delete("/blocks/" + addressee.ID.String()).requireSuccess()

	requester.requestFriend(addressee).requireSuccess()

	assert.Empty(t, addressee.getCircle().IncomingRequests)
}

func TestTwentyReportsAreAllowedPerDay(t *testing.T) {
	amina, bilal := startServer(t).createFriends()
	report := object{"userId": bilal.ID, "reason": "harassment"}

	tally := tallyConcurrently(22, func(int) response { return amina.post("/reports", report) })

	assert.Equal(t, map[string]int{succeeded: 20, "rate_limited": 2}, tally)
}
