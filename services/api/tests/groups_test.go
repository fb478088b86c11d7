package tests

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
)

// createGroup subscribes c, creates a group with members and returns its path.
func (c *client) createGroup(members ...*client) string {
	c.subscribe()
	group := decode[contract.Group](c.post("/groups", object{"name": "Family"}))
	for _, member := range members {
		member.joinGroup(group.InviteCode).requireSuccess()
	}
	return "/groups/" + group.ID.String()
}

func (c *client) joinGroup(inviteCode string) response {
	return c.post("/groups/join", object{"inviteCode": inviteCode})
}

func (c *client) getGroup(path string) contract.Group { return decode[contract.Group](c.get(path)) }

func (c *client) listGroups() []contract.GroupSummary {
	return decode[contract.GroupList](c.get("/groups")).Groups
}

// createFamily returns a group of the owner Amina and the member Bilal.
func (s *testServer) createFamily() (path string, owner, member *client) {
	owner, member = s.createUser("Amina"), s.createUser("Bilal")
	return owner.createGroup(member), owner, member
}

func TestCreatingAGroupNeedsPremium(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.post("/groups", object{"name": "Family"}).requireError(http.StatusForbidden, "premium_required")
	user.subscribe()
	user.post("/groups", object{"name": "Family"}).requireSuccess()
}

func TestExpiredOwnerManagesButCannotCreate(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	server.advanceClock(8 * oneDay)

	assert.Equal(t, "Halaqa", decode[contract.Group](owner.patch(path, object{"name": " Halaqa "})).Name)
	owner.post("/groups", object{"name": "Second"}).requireError(http.StatusForbidden, "premium_required")
}

func TestPreviewRevealsTheGroupIDOnlyToMembers(t *testing.T) {
	server := startServer(t)
	path, owner, member := server.createFamily()
	group := owner.getGroup(path)
	request := object{"inviteCode": group.InviteURL}
	expected := contract.GroupPreview{Name: "Family", MemberCount: 2}

	assert.Equal(t, expected, decode[contract.GroupPreview](server.createUser("Hana").post("/groups/preview", request)))
	assert.Equal(t, &group.ID, decode[contract.GroupPreview](member.post("/groups/preview", request)).GroupID)
}

func TestJoiningAgainReturnsTheGroup(t *testing.T) {
	path, _, member := startServer(t).createFamily()
	expected := member.getGroup(path)
	assert.Equal(t, expected, decode[contract.Group](member.joinGroup(expected.InviteCode)))
}

func TestSixtyConcurrentJoinsLeaveFiftyMembers(t *testing.T) {
	server := startServer(t)
	owner, users := server.createUser("Amina"), server.createUsers(60)
	path := owner.createGroup()
	inviteCode := owner.getGroup(path).InviteCode

	tally := tallyConcurrently(60, func(index int) response { return users[index].joinGroup(inviteCode) })

	assert.Equal(t, map[string]int{succeeded: 49, "group_full": 11}, tally)
	assert.Len(t, owner.getGroup(path).Members, 50)
	assert.True(t,
		decode[contract.GroupPreview](owner.post("/groups/preview", object{"inviteCode": inviteCode})).IsFull)
}

func TestConcurrentJoinsAndCreationsStopAtTenGroups(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	user.subscribe()
	var inviteCodes []string
	for _, owner := range server.createUsers(8) {
		inviteCodes = append(inviteCodes, owner.getGroup(owner.createGroup()).InviteCode)
	}

	tally := tallyConcurrently(16, func(index int) response {
		if index < len(inviteCodes) {
			return user.joinGroup(inviteCodes[index])
		}
		return user.post("/groups", object{"name": "Own"})
	})

	assert.Equal(t, map[string]int{succeeded: 10, "group_limit": 6}, tally)
	assert.Len(t, user.listGroups(), 10)
}

func TestRemovedMemberIsBarredUntilTheCodeRotates(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	owner.delete(path + "/members/" + member.ID.String()).requireSuccess()
	member.joinGroup(owner.getGroup(path).InviteCode).requireError(http.StatusNotFound, "invite_code_not_found")
	member.joinGroup(decode[contract.Group](owner.post(path+"/invite-code", nil)).InviteCode).requireSuccess()
}

func TestRotationInvalidatesTheOldCode(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	oldCode := owner.getGroup(path).InviteCode
	owner.post(path+"/invite-code", nil).requireSuccess()
	server.createUser("Hana").joinGroup(oldCode).requireError(http.StatusNotFound, "invite_code_not_found")
}

func TestOwnerLeavesAfterHandingOver(t *testing.T) {
	path, owner, member := startServer(t).createFamily()

	owner.put(path+"/owner", object{"userId": member.ID}).requireSuccess()
	owner.post(path+"/leave", nil).requireSuccess()

	assert.Equal(t, []contract.GroupMember{{ID: member.ID, DisplayName: "Bilal", Role: contract.RoleOwner}},
		member.getGroup(path).Members)
}

func TestGroupCannotPassToAnOutsider(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.put(path+"/owner", object{"userId": server.createUser("Hana").ID}).
		requireError(http.StatusNotFound, "not_found")
}

func TestOwnerCannotRemoveThemselves(t *testing.T) {
	path, owner, _ := startServer(t).createFamily()
	owner.delete(path+"/members/"+owner.ID.String()).requireError(http.StatusConflict, "owner_cannot_leave")
}

func TestDeletingAGroupRemovesItsMembers(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	memberSocket := member.openSocket()

	owner.delete(path).requireSuccess()

	memberSocket.requireOnlyEvent("group.changed")
	assert.Empty(t, member.listGroups())
}

func TestMembersInDifferentZonesShowTheirOwnToday(t *testing.T) {
	server := startServer(t)
	owner := server.createUser("Amina", 25)
	path := owner.createGroup(server.createUserInZone("Bilal", "Asia/Tokyo", 25))
	require.Equal(t, 2, owner.listGroups()[0].CompletedCount)

	server.advanceClock(3 * time.Hour)

	members := owner.getGroup(path).Members
	assert.Equal(t, []bool{true, false}, []bool{members[0].IsCompleted, members[1].IsCompleted})
	assert.Equal(t, 1, owner.listGroups()[0].CompletedCount)
}

func TestMemberReceivesOnlyNameRoleAndCompletion(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	members := decode[struct{ Members []object }](member.get(path)).Members
	assert.Equal(t, object{"id": owner.ID.String(), "displayName": "Amina", "role": "owner", "isCompleted": false},
		members[0])
}

func TestGroupProgressIsPublishedOnlyWhenCompletionChanges(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	ownerSocket := owner.openSocket()

	for _, delta := range []int{24, 1, 10} {
		member.addTaps(delta)
	}

	expected := fmt.Sprintf(`{"groupId": %q, "userId": %q, "isCompleted": true}`, owner.getGroup(path).ID, member.ID)
	assert.JSONEq(t, expected, ownerSocket.requireOnlyEvent("group.progress"))
}

func TestRemovedMemberReceivesNoFurtherEvents(t *testing.T) {
	path, owner, member := startServer(t).createFamily()
	memberSocket := member.openSocket()
	owner.delete(path + "/members/" + member.ID.String()).requireSuccess()
	memberSocket.requireOnlyEvent("group.changed")

	owner.addTaps(25)

	assert.Empty(t, memberSocket.drainEvents())
}

func TestGroupStatementCountIsIndependentOfMemberCount(t *testing.T) {
	server := startServer(t, enableStatementCounts)
	path, owner, _ := server.createFamily()
	group := owner.getGroup(path)
	getGroup := func(ctx context.Context) error {
		_, err := server.Groups.GetGroup(ctx, owner.ID, group.ID)
		return err
	}
	expected := server.countStatements(getGroup)

	for _, user := range server.createUsers(48) {
		user.joinGroup(group.InviteCode).requireSuccess()
	}
	server.advanceClock(7 * oneDay)

	assert.Equal(t, expected, server.countStatements(getGroup))
}

func TestFailedInviteLookupsAreRateLimited(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	outsider := server.createUser("Hana")
	for range 30 {
		outsider.post("/groups/preview", object{"inviteCode": "00000000"}).
			requireError(http.StatusNotFound, "invite_code_not_found")
	}
	outsider.joinGroup(owner.getGroup(path).InviteCode).requireError(http.StatusTooManyRequests, "rate_limited")
}
