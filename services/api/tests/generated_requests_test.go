package tests

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// invalidValues replaces, in turn, every node of a request body. Each is JSON text.
var invalidValues = []string{
	`null`, `true`, `0`, `-1`, `1.5`, `2147483648`, `9223372036854775808`, `1e400`, `[]`, `[null]`, `{}`,
	`""`, `" "`, `"\u0000"`, `"a\u0000b@example.com"`, `"\ud800"`, "\"\xff\"", `"a\r\nb"`, `"\u202e"`, `"'?@id%_\\"`,
	`"a,b@example.com"`, `"\"a b\"@example.com"`, `"0000-00-00"`, `"0000-01-01"`,
	`"9999-12-31"`, `"` + uuid.Nil.String() + `"`,
	`"` + strings.Repeat("é", 5000) + `"`, strings.Repeat("[", 11_000) + strings.Repeat("]", 11_000),
}

var invalidPathValues = []string{"1", "null", "\x00", "\xff", "%", "' --", uuid.Nil.String(), strings.Repeat("a", 2000)}

// operation is one operation of openapi.yaml. schema is nil without a JSON body.
type operation struct {
	*openapi3.Operation
	method, path string
	schema       *openapi3.Schema
}

func listOperations() (operations []operation) {
	for path, item := range document.Paths.Map() {
		for method, described := range item.Operations() {
			current := operation{Operation: described, method: method, path: path}
			if body := described.RequestBody; body != nil && body.Value.Content.Get("application/json") != nil {
				current.schema = body.Value.Content.Get("application/json").Schema.Value
			}
			operations = append(operations, current)
		}
	}
	return operations
}

// buildExample returns a valid value of schema. examples gives the leaves by property name.
func buildExample(name string, schema *openapi3.Schema, examples object) any {
	switch {
	case schema.Type.Is("object"):
		value := object{}
		for key, property := range schema.Properties {
			if example := buildExample(key, property.Value, examples); example != nil {
				value[key] = example
			}
		}
		return value
	case schema.Type.Is("array"):
		return []any{buildExample(name, schema.Items.Value, examples)}
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"):
		return 1
	default:
		return examples[name]
	}
}

// listMutations returns the copies of value in which one node is replaced by placeholder or removed.
func listMutations(value any, placeholder string) []any {
	mutations := []any{placeholder}
	switch value := value.(type) {
	case object:
		for key, child := range value {
			withoutKey := maps.Clone(value)
			delete(withoutKey, key)
			mutations = append(mutations, withoutKey)
			for _, mutation := range listMutations(child, placeholder) {
				mutated := maps.Clone(value)
				mutated[key] = mutation
				mutations = append(mutations, mutated)
			}
		}
	case []any:
		for _, mutation := range listMutations(value[0], placeholder) {
			mutations = append(mutations, []any{mutation})
		}
	}
	return mutations
}

func listInvalidBodies(t *testing.T, example any) []string {
	bodies := []string{"", "{", "\x00"}
	for _, mutation := range listMutations(example, "PLACEHOLDER") {
		template, err := json.Marshal(mutation)
		require.NoError(t, err)
		for _, value := range invalidValues {
			bodies = append(bodies, strings.Replace(string(template), `"PLACEHOLDER"`, value, 1))
		}
	}
	slices.Sort(bodies)
	return slices.Compact(bodies)
}

// The caller owns the group and knows the friend, so that a request gets past the lookups.
func TestGeneratedInvalidRequestsCauseNoServerError(t *testing.T) {
	server := startServer(t)
	for _, operation := range listOperations() {
		owner, friend := server.createFriends()
		groupPath := owner.createGroup(friend)
		fillPath := strings.NewReplacer("{id}", path.Base(groupPath), "{userId}", friend.ID.String()).Replace
		var example any
		if operation.schema != nil {
			example = buildExample("", operation.schema, object{
				"email": owner.Email, "code": "123456", "refreshToken": owner.RefreshToken,
				"token": "token", "receipt": "receipt", "displayName": "Amina", "name": "Family",
				"comment": "Comment", "timeZone": "Africa/Cairo", "time": "05:00",
				"id": uuid.NewString(), "ids": uuid.NewString(), "date": server.getDate(0).String(),
				"userId": friend.ID.String(), "toUserId": friend.ID.String(),
				"friendCode": friend.FriendCode, "inviteCode": owner.getGroup(groupPath).InviteCode,
			})
			require.NoError(t, operation.schema.VisitJSON(example),
				"%s needs an example for each required property", operation.OperationID)
		}
		assertNoServerError := func(path string, body any) {
			// A limit that has been reached would hide the handler behind it.
			require.NoError(t, server.db.ORM.Exec("DELETE FROM rate_limits").Error)
			received := owner.send(operation.method, fillPath(path), body)
			assert.Less(t, received.status, http.StatusInternalServerError,
				"%s %.80s with %.200q: %s", operation.method, path, body, received.body)
		}

		for _, parameter := range []string{"{id}", "{userId}"} {
			for _, value := range invalidPathValues {
				if strings.Contains(operation.path, parameter) {
					assertNoServerError(strings.Replace(operation.path, parameter, url.PathEscape(value), 1), example)
				}
			}
		}
		if operation.schema != nil {
			for _, body := range listInvalidBodies(t, example) {
				assertNoServerError(operation.path, body)
			}
		}
		for _, body := range [][]byte{{}, []byte("{"), createPNG(t)[:40]} {
			assertNoServerError(operation.path, body)
		}
	}
}
