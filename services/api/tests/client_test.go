package tests

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"regexp"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/seed"
	"sahar/api/internal/contract"
	"sahar/api/internal/rules"
)

// succeeded is the outcome of any 2xx response.
const succeeded = "succeeded"

type object = map[string]any

// client is one device. Without a User it is anonymous.
type client struct {
	seed.User
	server   *testServer
	clientIP string
}

type response struct {
	t      *testing.T
	status int
	body   []byte
}

var (
	httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: waitTimeout}
	// Responses from every other path are validated against openapi.yaml.
	undocumentedPathPattern = regexp.MustCompile(`^/(dev/|invite/|unknown$)`)
)

func (s *testServer) newAnonymousClient() *client {
	return &client{server: s}
}

func (s *testServer) registerClient(user seed.User) *client {
	c := &client{User: user, server: s}
	s.clients = append(s.clients, c)
	return c
}

// createUser returns an onboarded user in UTC whose last count is today's.
func (s *testServer) createUser(name string, counts ...int) *client {
	return s.createUserInZone(name, "UTC", counts...)
}

func (s *testServer) createUserInZone(name, timeZone string, counts ...int) *client {
	spec := seed.UserSpec{DisplayName: name, TimeZone: timeZone, Counts: counts}
	return s.registerClient(decode[seed.User](s.newAnonymousClient().post("/dev/users", spec)))
}

func (s *testServer) createUsers(userCount int) []*client {
	users := make([]*client, userCount)
	for index := range users {
		users[index] = s.createUser("User")
	}
	return users
}

// signIn returns a new device of the account with email, which need not exist.
func (s *testServer) signIn(email string) *client {
	signIn := decode[contract.SignIn](s.newAnonymousClient().post("/dev/sessions", object{"email": email}))
	return s.registerClient(seed.User{ID: signIn.UserID, Email: email, AccessToken: signIn.AccessToken, RefreshToken: signIn.RefreshToken})
}

func (c *client) get(path string) response             { return c.send(http.MethodGet, path, nil) }
func (c *client) delete(path string) response          { return c.send(http.MethodDelete, path, nil) }
func (c *client) post(path string, body any) response  { return c.send(http.MethodPost, path, body) }
func (c *client) put(path string, body any) response   { return c.send(http.MethodPut, path, body) }
func (c *client) patch(path string, body any) response { return c.send(http.MethodPatch, path, body) }

// send transmits a []byte body as an octet stream, a string as JSON text and anything else encoded as JSON.
func (c *client) send(method, path string, body any) response {
	t, contentType := c.server.t, "application/json"
	t.Helper()
	var payload []byte
	var err error
	switch body := body.(type) {
	case nil:
	case []byte:
		payload, contentType = body, "application/octet-stream"
	case string:
		payload = []byte(body)
	default:
		payload, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.url+path, bytes.NewReader(payload))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("X-Forwarded-For", c.clientIP)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	received, err := httpClient.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	if !undocumentedPathPattern.MatchString(path) {
		route, _, err := documentRouter.FindRoute(request)
		require.NoError(t, err, "%s %s", method, path)
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 received.StatusCode,
			Header:                 received.Header,
		}
		assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(content)),
			"%s %s", method, path)
	}
	return response{t, received.StatusCode, content}
}

func (r response) parseError() (failure contract.Error) {
	require.NoError(r.t, json.Unmarshal(r.body, &failure), "status %d, body %s", r.status, r.body)
	return failure
}

// getOutcome returns succeeded or the error code.
func (r response) getOutcome() string {
	if r.status < http.StatusMultipleChoices {
		return succeeded
	}
	return r.parseError().Code
}

func (r response) requireSuccess() {
	r.t.Helper()
	require.Equal(r.t, succeeded, r.getOutcome(), "body %s", r.body)
}

func (r response) requireError(status int, code string) {
	r.t.Helper()
	require.Equal(r.t, code, r.getOutcome(), "body %s", r.body)
	require.Equal(r.t, status, r.status)
}

func decode[Body any](r response) (body Body) {
	r.t.Helper()
	r.requireSuccess()
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body
}

func newBatch(date rules.Date, delta int) contract.TapBatch {
	return contract.TapBatch{ID: uuid.New(), Date: date, Delta: delta}
}

func (c *client) sendBatches(batches ...contract.TapBatch) response {
	return c.post("/taps/batch", contract.TapUpload{Batches: append([]contract.TapBatch{}, batches...)})
}

func (c *client) upload(batches ...contract.TapBatch) contract.TapUploadResult {
	return decode[contract.TapUploadResult](c.sendBatches(batches...))
}

// addTaps uploads delta for the UTC date.
func (c *client) addTaps(delta int) contract.Journey {
	return c.upload(newBatch(c.server.getDate(0), delta)).Journey
}

func (c *client) getJourney() contract.Journey { return decode[contract.Journey](c.get("/journey")) }
func (c *client) getAccount() contract.Account { return decode[contract.Account](c.get("/account")) }
func (c *client) getCircle() contract.Circle   { return decode[contract.Circle](c.get("/circle")) }

func (c *client) updateAccount(changes object) contract.Account {
	return decode[contract.Account](c.patch("/account", changes))
}

func getLastDay(journey contract.Journey) contract.JourneyDay {
	return journey.Days[len(journey.Days)-1]
}
