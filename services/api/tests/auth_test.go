package tests

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
	"sahar/api/internal/locale"
)

const testEmail = "amina@example.com"

func (c *client) requestCode(email string) response {
	return c.post("/auth/request-code", object{"email": email})
}

func (c *client) readCode() string {
	return decode[map[string]string](c.get("/dev/sign-in-code?email=" + testEmail))["code"]
}

func (c *client) obtainCode() string {
	c.requestCode(testEmail).requireSuccess()
	return c.readCode()
}

func (c *client) verifyCode(code string) response {
	return c.post("/auth/verify", object{"email": testEmail, "code": code})
}

func (c *client) refreshTokens() response {
	return c.post("/auth/refresh", object{"refreshToken": c.RefreshToken})
}

func TestNewUserSignsInWithMailedCode(t *testing.T) {
	device := startServer(t).newAnonymousClient()
	device.requestCode(" Amina@Example.com ").requireSuccess()

	signIn := decode[contract.SignIn](device.verifyCode(device.readCode()))

	assert.True(t, signIn.NeedsOnboarding)
	device.AccessToken = signIn.AccessToken
	assert.Equal(t, testEmail, device.getAccount().Email)
}

func TestReturningUserSkipsOnboarding(t *testing.T) {
	user := startServer(t).signIn(testEmail)
	user.post("/journey", object{"displayName": "Amina", "timeZone": "UTC"}).requireSuccess()

	signIn := decode[contract.SignIn](user.verifyCode(user.obtainCode()))

	assert.False(t, signIn.NeedsOnboarding)
	assert.Equal(t, user.ID, signIn.UserID)
}

func TestSignInMailUsesRequestedLanguage(t *testing.T) {
	server := startServer(t)
	device := server.newAnonymousClient()
	device.post("/auth/request-code", object{"email": testEmail, "language": "ar"}).requireSuccess()
	assert.Equal(t, locale.Arabic.FormatSignInCode(device.readCode()).Title,
		server.Inbox.ListMessages(testEmail)[0].Subject)
}

func TestCodeAcceptsSeparators(t *testing.T) {
	device := startServer(t).newAnonymousClient()
	code := device.obtainCode()
	device.verifyCode(code[:3] + " - " + code[3:]).requireSuccess()
}

func TestCodeWorksOnceUnderConcurrency(t *testing.T) {
	device := startServer(t).newAnonymousClient()
	code := device.obtainCode()
	assert.Equal(t, 1, tallyConcurrently(5, func(int) response { return device.verifyCode(code) })[succeeded])
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	device := server.newAnonymousClient()
	code := device.obtainCode()
	server.advanceClock(10 * time.Minute)
	device.verifyCode(code).requireError(http.StatusBadRequest, "code_expired")
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	device := startServer(t).newAnonymousClient()
	code := device.obtainCode()

	tally := tallyConcurrently(8, func(int) response { return device.verifyCode("wrong") })

	assert.Equal(t, map[string]int{"invalid_code": 5, "too_many_attempts": 3}, tally)
	device.verifyCode(code).requireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	server := startServer(t)
	code := server.newAnonymousClient().obtainCode()
	assert.Equal(t, 1, server.countRows("sign_in_codes WHERE position(convert_to(?, 'UTF8') IN code_hash) = 0", code))
}

func TestFiveCodesAreAllowedPerHour(t *testing.T) {
	server := startServer(t)
	device := server.newAnonymousClient()

	tally := tallyConcurrently(7, func(int) response { return device.requestCode(testEmail) })

	assert.Equal(t, map[string]int{succeeded: 5, "too_many_codes": 2}, tally)
	server.advanceClock(time.Hour + time.Second)
	device.requestCode(testEmail).requireSuccess()
}

func TestCodesPerEmailHaveACeilingAcrossAddresses(t *testing.T) {
	server := startServer(t)
	tally := tallyConcurrently(52, func(index int) response {
		return (&client{server: server, clientIP: fmt.Sprintf("192.0.2.%d", index)}).requestCode(testEmail)
	})
	assert.Equal(t, map[string]int{succeeded: 50, "too_many_codes": 2}, tally)
}

func TestFailuresFromOneAddressLockOnlyThatAddress(t *testing.T) {
	server := startServer(t)
	stranger, owner := &client{server: server, clientIP: "192.0.2.1"}, &client{server: server, clientIP: "192.0.2.2"}
	for range 20 {
		stranger.verifyCode("000000").requireError(http.StatusBadRequest, "code_expired")
	}
	code := owner.obtainCode()

	stranger.verifyCode(code).requireError(http.StatusTooManyRequests, "too_many_attempts")
	owner.verifyCode(code).requireSuccess()
}

func TestThreeHundredUsersShareOneAddress(t *testing.T) {
	device := startServer(t).newAnonymousClient()
	for index := range 300 {
		device.requestCode(fmt.Sprintf("user%d@example.com", index)).requireSuccess()
	}
}

func TestMailFailureIsReportedAndNotCounted(t *testing.T) {
	server := startServer(t)
	server.Inbox.Close()
	for range 6 {
		server.newAnonymousClient().requestCode(testEmail).
			requireError(http.StatusServiceUnavailable, "mail_unavailable")
	}
}

func TestExpiredSignInRecordsAreDeleted(t *testing.T) {
	server := startServer(t)
	server.newAnonymousClient().obtainCode()
	server.advanceClock(2 * time.Hour)

	require.NoError(t, server.Auth.DeleteExpiredRecords(t.Context()))

	assert.Zero(t, server.countRows("sign_in_codes")+server.countRows("rate_limits"))
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	server.Clock.Set(startTime.Add(15*time.Minute - time.Second))
	user.get("/account").requireSuccess()
	server.Clock.Set(startTime.Add(15 * time.Minute))
	user.get("/account").requireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshTokenNeitherExpiresNorRotates(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	server.Clock.Set(startTime.AddDate(5, 0, 0))

	tokens := decode[contract.Tokens](user.refreshTokens())

	assert.Equal(t, user.RefreshToken, tokens.RefreshToken)
	user.AccessToken = tokens.AccessToken
	user.get("/account").requireSuccess()
}

func TestTokensAreNotInterchangeable(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.AccessToken, user.RefreshToken = user.RefreshToken, user.AccessToken
	user.get("/account").requireError(http.StatusUnauthorized, "unauthenticated")
	user.refreshTokens().requireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesOnlyThatDeviceAtOnce(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina")
	tablet := server.signIn(phone.Email)

	phone.post("/auth/sign-out", nil).requireSuccess()

	phone.sendBatches().requireError(http.StatusUnauthorized, "unauthenticated")
	phone.refreshTokens().requireError(http.StatusUnauthorized, "unauthenticated")
	tablet.sendBatches().requireSuccess()
}

func TestSignInAndCountingWorkWithoutRedis(t *testing.T) {
	server := startServer(t)
	server.redis.Stop()
	device := server.startPeer().newAnonymousClient()

	device.AccessToken = decode[contract.SignIn](device.verifyCode(device.obtainCode())).AccessToken
	device.post("/journey", object{"displayName": "Amina", "timeZone": "UTC"}).requireSuccess()

	assert.Equal(t, 9, getLastDay(device.addTaps(9)).Count)
}

func TestFailedResendKeepsTheMailedCodeValid(t *testing.T) {
	server := startServer(t)
	device := server.newAnonymousClient()
	code := device.obtainCode()
	server.Inbox.Close()

	device.requestCode(testEmail).requireError(http.StatusServiceUnavailable, "mail_unavailable")

	device.verifyCode(code).requireSuccess()
}

func TestSignInMailDefaultsToTheAccountsLanguage(t *testing.T) {
	server := startServer(t)
	user := server.signIn(testEmail)
	user.post("/journey", object{"displayName": "Amina", "timeZone": "UTC", "language": "ar"}).requireSuccess()

	expected := locale.Arabic.FormatSignInCode(user.obtainCode()).Title

	assert.Equal(t, expected, server.Inbox.ListMessages(testEmail)[0].Subject)
}
