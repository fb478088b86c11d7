package tests

import (
	"encoding/json"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/database"
)

// These operations answer a foreign id with success, because they return nothing of another user and
// write only the caller's own rows. Anyone may be blocked or reported.
var operationsOnOwnRows = map[string]bool{
	"blockUser": true, "unblockUser": true, "sendReport": true, "markNudgesSeen": true, "uploadTaps": true,
}

// dumpRowsWithout returns every row that does not mention the user, as text.
func (s *testServer) dumpRowsWithout(user *client) (rows []string) {
	for _, table := range s.listTables() {
		if table == "rate_limits" {
			continue
		}
		tableRows, err := database.QueryRows[string](s.db.ORM, `
			SELECT content FROM `+table+` stored, CAST(stored AS text) content
			WHERE strpos(content, ?) = 0 ORDER BY content`, user.ID.String())
		require.NoError(s.t, err)
		rows = append(rows, tableRows...)
	}
	return rows
}

// Every operation that takes an id gets each id of other users' data, in its path and its body.
func TestOperationsRefuseOtherUsersIDs(t *testing.T) {
	server := startServer(t)
	owner, friend := server.createFriends()
	requester, stranger := server.createUser("Requester"), server.createUser("Stranger")
	groupPath := owner.createGroup(friend)
	owner.put(groupPath+"/photo", createPNG(t)).requireSuccess()
	requester.requestFriend(owner).requireSuccess()
	friend.sendNudge(owner).requireSuccess()
	friend.put("/blocks/"+requester.ID.String(), nil).requireSuccess()
	batch := newBatch(server.getDate(0), 1)
	owner.upload(batch)
	foreignIDs := []string{
		path.Base(groupPath), owner.getCircle().IncomingRequests[0].ID.String(), owner.listUnseenNudges()[0].ID.String(),
		batch.ID.String(), owner.ID.String(), friend.ID.String(), requester.ID.String(),
	}
	expectedRows := server.dumpRowsWithout(stranger)

	for _, operation := range listOperations() {
		for _, id := range foreignIDs {
			// After a group's id comes a real member's.
			path := strings.NewReplacer("members/{userId}", "members/"+friend.ID.String(), "{id}", id, "{userId}", id).
				Replace(operation.path)
			var body any = createPNG(t)
			if operation.schema != nil {
				body = buildExample("", operation.schema, object{
					"id": id, "ids": id, "userId": id, "toUserId": id, "date": server.getDate(0), "name": "Renamed",
				})
			}
			request, err := json.Marshal([]any{path, body})
			require.NoError(t, err)
			if !strings.Contains(string(request), id) {
				continue
			}
			outcome := stranger.send(operation.method, path, body).getOutcome()
			if !operationsOnOwnRows[operation.OperationID] {
				assert.Equal(t, "not_found", outcome, "%s %s", operation.OperationID, request)
			}
		}
	}

	assert.Equal(t, expectedRows, server.dumpRowsWithout(stranger))
}
