package tests

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
)

var publicPaths = []string{"/healthz", "/auth/request-code", "/auth/verify", "/auth/refresh"}

func assertEveryPrivateOperationIsUnauthenticated(t *testing.T, c *client) {
	t.Helper()
	fillParameters := strings.NewReplacer("{id}", uuid.NewString(), "{userId}", uuid.NewString())
	for path, item := range document.Paths.Map() {
		if slices.Contains(publicPaths, path) {
			continue
		}
		for method := range item.Operations() {
			assert.Equal(t, "unauthenticated",
				c.send(method, fillParameters.Replace(path), `{"batches": []}`).getOutcome(), "%s %s", method, path)
		}
	}
}

func TestPrivateOperationsRefuseMissingToken(t *testing.T) {
	assertEveryPrivateOperationIsUnauthenticated(t, startServer(t).newAnonymousClient())
}

func TestPrivateOperationsRefuseRevokedSession(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.post("/auth/sign-out", nil).requireSuccess()
	assertEveryPrivateOperationIsUnauthenticated(t, user)
}

func TestOperationsRequireOnboarding(t *testing.T) {
	user := startServer(t).signIn(testEmail)
	for _, received := range []response{user.get("/journey"), user.sendBatches(), user.get("/circle"), user.get("/groups")} {
		received.requireError(http.StatusNotFound, "onboarding_required")
	}
}

func TestMalformedUploadsAreRejected(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	formatUpload := func(id, date, delta string) string {
		return fmt.Sprintf(`{"batches": [{"id": %q, "date": %q, "delta": %s}]}`, id, date, delta)
	}
	id := uuid.NewString()
	for name, body := range map[string]any{
		"not JSON":          "{",
		"empty body":        "",
		"null":              "null",
		"octet stream":      []byte(`{"batches": []}`),
		"missing batches":   "{}",
		"malformed id":      formatUpload("1", "2026-06-10", "1"),
		"nonexistent date":  formatUpload(id, "2026-02-30", "1"),
		"fractional delta":  formatUpload(id, "2026-06-10", "1.5"),
		"string delta":      formatUpload(id, "2026-06-10", `"1"`),
		"excessive delta":   formatUpload(id, "2026-06-10", "100001"),
		"negative revision": `{"batches": [], "sinceRevision": -1}`,
		"huge revision":     `{"batches": [], "sinceRevision": 1e30}`,
		"501 batches":       object{"batches": slices.Repeat([]contract.TapBatch{newBatch(server.getDate(0), 1)}, 501)},
	} {
		assert.Equal(t, "invalid_request", user.post("/taps/batch", body).getOutcome(), name)
	}
	assert.Zero(t, server.countRows("tap_batches"))
}

func TestValidationErrorNamesFieldAndValue(t *testing.T) {
	server := startServer(t)
	failure := server.createUser("Amina").sendBatches(newBatch(server.getDate(0), -100001)).parseError()
	assert.Equal(t, new("batches.0.delta"), failure.Field)
	assert.Contains(t, failure.Detail, "-100001")
}

func TestOversizedJSONIsRejected(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.patch("/account", object{"displayName": strings.Repeat("a", 256<<10)}).
		requireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestMalformedPathParameterIsRejected(t *testing.T) {
	startServer(t).createUser("Amina").get("/groups/1").requireError(http.StatusBadRequest, "invalid_request")
}

func TestUnknownRouteUsesTheErrorFormat(t *testing.T) {
	startServer(t).newAnonymousClient().get("/unknown").requireError(http.StatusNotFound, "not_found")
}

func TestHealthSucceedsWhileTheDatabaseAnswers(t *testing.T) {
	assert.Equal(t, "ok", decode[contract.Health](startServer(t).newAnonymousClient().get("/healthz")).Status)
}

func TestDatabaseOutageIsReportedAsUnavailable(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	restoreDatabase := server.refuseDatabaseConnections()

	user.get("/healthz").requireError(http.StatusServiceUnavailable, "unavailable")
	user.refreshTokens().requireError(http.StatusServiceUnavailable, "unavailable")
	user.sendBatches().requireError(http.StatusServiceUnavailable, "unavailable")

	restoreDatabase()
	user.sendBatches().requireSuccess()
}

func TestInviteURLOpensThePublicPage(t *testing.T) {
	server := startServer(t)
	account := server.createUser("Amina").getAccount()

	page := server.newAnonymousClient().get(strings.TrimPrefix(account.InviteURL, server.url))

	require.Equal(t, http.StatusOK, page.status)
	assert.Contains(t, string(page.body), "sahar://invite/friend/"+account.FriendCode)
}
