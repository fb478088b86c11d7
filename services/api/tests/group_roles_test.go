package tests

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryGroupOperationChecksTheCallersRole(t *testing.T) {
	// {userId} is a member other than the caller.
	for _, operation := range []struct {
		method, path                string
		body                        any
		ownerOutcome, memberOutcome string
	}{
		{http.MethodGet, "/groups/{id}", nil, succeeded, succeeded},
		{http.MethodPatch, "/groups/{id}", `{"name": "Halaqa"}`, succeeded, "forbidden"},
		{http.MethodDelete, "/groups/{id}", nil, succeeded, "forbidden"},
		{http.MethodPost, "/groups/{id}/leave", nil, "owner_cannot_leave", succeeded},
		{http.MethodDelete, "/groups/{id}/members/{userId}", nil, succeeded, "forbidden"},
		{http.MethodPost, "/groups/{id}/invite-code", nil, succeeded, "forbidden"},
		{http.MethodPut, "/groups/{id}/owner", `{"userId": "{userId}"}`, succeeded, "forbidden"},
		{http.MethodPut, "/groups/{id}/mute", `{"isMuted": true}`, succeeded, succeeded},
		{http.MethodPost, "/groups/{id}/nudges", nil, succeeded, succeeded},
		{http.MethodPut, "/groups/{id}/photo", createPNG(t), succeeded, "forbidden"},
		{http.MethodGet, "/groups/{id}/photo", nil, succeeded, succeeded},
		{http.MethodDelete, "/groups/{id}/photo", nil, succeeded, "forbidden"},
		{http.MethodPost, "/reports", `{"groupId": "{id}", "reason": "photo"}`, succeeded, succeeded},
	} {
		t.Run(operation.method+" "+operation.path, func(t *testing.T) {
			users := startServer(t).createUsers(5)
			owner, member, target, removed, outsider := users[0], users[1], users[2], users[3], users[4]
			groupPath := owner.createGroup(member, target, removed)
			owner.delete(groupPath + "/members/" + removed.ID.String()).requireSuccess()
			owner.put(groupPath+"/photo", createPNG(t)).requireSuccess()
			fillParameters := strings.NewReplacer("{id}", path.Base(groupPath), "{userId}", target.ID.String())
			body := operation.body
			if text, ok := body.(string); ok {
				body = fillParameters.Replace(text)
			}

			var outcomes []string
			for _, caller := range []*client{outsider, removed, member, owner} {
				outcomes = append(outcomes,
					caller.send(operation.method, fillParameters.Replace(operation.path), body).getOutcome())
			}

			assert.Equal(t, []string{"not_found", "not_found", operation.memberOutcome, operation.ownerOutcome},
				outcomes)
		})
	}
}
