package tests

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/devserver"
	"sahar/api/dev/fakestore"
	"sahar/api/dev/seed"
	"sahar/api/internal/billing"
	"sahar/api/internal/contract"
	"sahar/api/internal/locale"
	"sahar/api/internal/rules"
)

// issueReceipt buys the monthly plan with the store account of c. The first purchase is a trial.
func (c *client) issueReceipt(order fakestore.Order) string {
	order.StoreAccount, order.PlanID = c.ID.String(), "monthly"
	return decode[fakestore.Receipt](c.post("/dev/receipts", order)).Receipt
}

func (c *client) submitReceipt(receipt string) response {
	return c.post("/billing/receipts", object{"receipt": receipt})
}

func (c *client) subscribe() (receipt string) {
	receipt = c.issueReceipt(fakestore.Order{})
	c.submitReceipt(receipt).requireSuccess()
	return receipt
}

func TestTrialGrantsPremiumForSevenDays(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")

	entitlement := decode[contract.Entitlement](user.submitReceipt(user.issueReceipt(fakestore.Order{})))

	assert.True(t, entitlement.InTrial)
	assert.Equal(t, &entitlement, user.getAccount().Entitlement)
	server.advanceClock(7*oneDay - time.Second)
	assert.True(t, user.getAccount().IsPremium)
	server.advanceClock(time.Second)
	assert.False(t, user.getAccount().IsPremium)
}

func TestRenewalExtendsThePeriod(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	user.subscribe()
	server.advanceClock(7 * oneDay)

	user.subscribe()

	periods := user.getJourney().PremiumPeriods
	require.Len(t, periods, 1)
	assert.True(t, periods[0].Equal(rules.Period{StartsAt: startTime, EndsAt: startTime.AddDate(0, 1, 7)}), "period %v",
		periods[0])
}

func TestForgedReceiptGrantsNothing(t *testing.T) {
	user := startServer(t).createUser("Amina")
	for _, receipt := range []string{"forged", user.issueReceipt(fakestore.Order{}) + "A", user.AccessToken} {
		user.submitReceipt(receipt).requireError(http.StatusBadRequest, "invalid_receipt")
	}
	assert.False(t, user.getAccount().IsPremium)
}

func TestExpiredReceiptGrantsNoPremium(t *testing.T) {
	user := startServer(t).createUser("Amina")
	order := fakestore.Order{PurchasedAt: new(startTime.Add(-8 * oneDay))}
	user.submitReceipt(user.issueReceipt(order)).requireSuccess()
	assert.False(t, user.getAccount().IsPremium)
}

func TestReplayedReceiptChangesNothing(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	receipt := user.subscribe()
	server.advanceClock(oneDay)
	expected := user.getJourney()

	user.submitReceipt(receipt).requireSuccess()

	assert.Equal(t, expected, user.getJourney())
}

func TestReplayedReceiptDoesNotUndoARefund(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	original := user.subscribe()
	server.advanceClock(oneDay)
	order := fakestore.Order{PurchasedAt: &startTime, ExpiresAt: new(server.Clock.Now())}
	user.submitReceipt(user.issueReceipt(order)).requireSuccess()

	user.submitReceipt(original).requireSuccess()

	assert.False(t, user.getAccount().IsPremium)
}

func TestLateReceiptAppliesFromThePurchaseInstant(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", seed.ListGoals(14)...)
	receipt := user.issueReceipt(fakestore.Order{})
	server.advanceClock(3 * oneDay)
	require.Zero(t, user.getJourney().CurrentStreak)

	user.submitReceipt(receipt).requireSuccess()

	journey := user.getJourney()
	assert.Equal(t, []rules.Status{rules.Frozen, rules.Frozen, rules.Pending}, listStatuses(journey.Days[14:]))
	assert.Equal(t, 14, journey.CurrentStreak)
}

func TestExpiryCapsFreezesAtOne(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", seed.ListGoals(14)...)
	user.submitReceipt(user.issueReceipt(fakestore.Order{ExpiresAt: new(startTime.Add(time.Hour))})).requireSuccess()
	require.Equal(t, 2, user.getJourney().FreezesHeld)

	server.advanceClock(time.Hour)

	assert.Equal(t, 1, user.getJourney().FreezesHeld)
}

func TestRestoreOnAnotherAccountMovesThePeriodFromNow(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(2)
	receipt := users[0].subscribe()
	server.advanceClock(2 * oneDay)

	users[1].submitReceipt(receipt).requireSuccess()

	assert.False(t, users[0].getAccount().IsPremium)
	assert.True(t, users[1].getAccount().IsPremium)
	for index, expected := range [][]int{{2, 2, 1}, {1, 1, 2}} {
		days := users[index].getJourney().Days
		assert.Equal(t, expected, []int{days[0].FreezeLimit, days[1].FreezeLimit, days[2].FreezeLimit})
	}
}

func TestKeepHolderRenewsOnlyForTheHolder(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(2)
	users[0].subscribe()
	server.advanceClock(7 * oneDay)
	renewal := object{"receipt": users[0].issueReceipt(fakestore.Order{}), "keepHolder": true}

	users[1].post("/billing/receipts", renewal).requireError(http.StatusBadRequest, "invalid_receipt")
	users[0].post("/billing/receipts", renewal).requireSuccess()

	assert.Equal(t, []bool{true, false}, []bool{users[0].getAccount().IsPremium, users[1].getAccount().IsPremium})
}

func TestConcurrentRestoresLeaveOnePremiumAccount(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(6)
	receipt := users[0].issueReceipt(fakestore.Order{})

	tally := tallyConcurrently(len(users), func(index int) response { return users[index].submitReceipt(receipt) })

	assert.Equal(t, map[string]int{succeeded: 6}, tally)
	assert.Equal(t, 1, server.countRows("journeys WHERE premium_periods <> '[]'"))
}

func TestAnotherAccountsExpiredReceiptIsRefused(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(2)
	trialReceipt := users[0].subscribe()
	server.advanceClock(7 * oneDay)
	users[0].subscribe()

	users[1].submitReceipt(trialReceipt).requireError(http.StatusBadRequest, "invalid_receipt")

	assert.True(t, users[0].getAccount().IsPremium)
}

func TestRestoreWorksAfterAccountDeletion(t *testing.T) {
	users := startServer(t).createUsers(2)
	receipt := users[0].subscribe()
	users[0].delete("/account").requireSuccess()
	users[1].submitReceipt(receipt).requireSuccess()
	assert.True(t, users[1].getAccount().IsPremium)
}

func TestReleaseVerifierReportsTheStoreUnavailable(t *testing.T) {
	useReleaseVerifier := func(server *devserver.Server) { server.Billing.Verifier = billing.UnavailableVerifier{} }
	user := startServer(t, useReleaseVerifier).createUser("Amina")
	user.submitReceipt(user.issueReceipt(fakestore.Order{})).
		requireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestTrialReminderIsMailedOnceTwoDaysBeforeTheEnd(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	user.updateAccount(object{"language": "ar"})
	user.subscribe()
	server.advanceClock(5*oneDay - time.Second)
	require.NoError(t, server.Billing.SendTrialReminders(t.Context()))
	require.Empty(t, server.Inbox.ListMessages(user.Email))

	server.advanceClock(time.Second)
	require.NoError(t, server.Billing.SendTrialReminders(t.Context()))
	require.NoError(t, server.Billing.SendTrialReminders(t.Context()))

	messages := server.Inbox.ListMessages(user.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, locale.Arabic.FormatTrialEnding(startTime.Add(7*oneDay)).Title, messages[0].Subject)
}

func TestFailedTrialReminderStaysDue(t *testing.T) {
	server := startServer(t)
	server.createUser("Amina").subscribe()
	server.Inbox.Close()
	server.advanceClock(6 * oneDay)

	require.Error(t, server.Billing.SendTrialReminders(t.Context()))

	assert.Equal(t, 1, server.countRows("purchases WHERE NOT is_reminder_sent"))
}

func TestLateResubscriptionOnAnotherAccountStartsAtThePurchaseInstant(t *testing.T) {
	server := startServer(t)
	users := server.createUsers(2)
	users[0].subscribe()
	expectedOldPeriods := users[0].getJourney().PremiumPeriods
	server.advanceClock(30 * oneDay)
	purchasedAt, receipt := server.Clock.Now(), users[0].issueReceipt(fakestore.Order{})
	server.advanceClock(3 * oneDay)

	users[1].submitReceipt(receipt).requireSuccess()

	assert.Equal(t, expectedOldPeriods, users[0].getJourney().PremiumPeriods)
	assert.WithinDuration(t, purchasedAt, users[1].getJourney().PremiumPeriods[0].StartsAt, 0)
}

func TestTrialReminderIsSkippedAfterAPaidPurchase(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	user.subscribe()
	server.advanceClock(oneDay)
	user.subscribe()
	server.advanceClock(5 * oneDay)

	require.NoError(t, server.Billing.SendTrialReminders(t.Context()))

	assert.Empty(t, server.Inbox.ListMessages(user.Email))
}
