//go:build unix

package operation

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/testbed"
	"sahar/api/internal/contract"
)

// testdata/first_release.sql is a pg_dump of the dev seed, without its 3,650-day user. It stands for
// the databases in production, so it is never edited: a change to the schema is a new migration.
var dumpTime = time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)

func restoreAndMigrateDump(t *testing.T) *testbed.Postgres {
	postgres := startPostgres(t)
	postgres.RunClient("psql", "--no-psqlrc", "--set=ON_ERROR_STOP=1", "--file=testdata/first_release.sql", postgres.URL)
	runMigrate(t, postgres.URL)
	return postgres
}

func signInToDump(t *testing.T, email string) (testbed.Client, *testbed.Postgres) {
	deployment := testbed.Deploy(t, restoreAndMigrateDump(t))
	deployment.Dev.Clock.Set(dumpTime)
	signIn, err := deployment.Dev.Auth.CreateSession(t.Context(), email)
	require.NoError(t, err)
	return deployment.DevAPI.WithToken(signIn.AccessToken), deployment.Postgres
}

func TestMigratedDumpHasTheSchemaOfANewDatabase(t *testing.T) {
	restored, fresh := restoreAndMigrateDump(t), testbed.StartPostgres(t, "fsync=off")
	runMigrate(t, fresh.URL)
	// pg_dump writes a random key on its \restrict lines.
	metaCommandPattern := regexp.MustCompile(`(?m)^\\.*$`)
	dumpSchema := func(postgres *testbed.Postgres) string {
		return metaCommandPattern.ReplaceAllString(postgres.RunClient("pg_dump", "--schema-only", postgres.URL), "")
	}

	assert.Equal(t, dumpSchema(fresh), dumpSchema(restored))
}

func TestMigratedDumpKeepsAJourney(t *testing.T) {
	user, _ := signInToDump(t, "day23@example.com")

	journey := testbed.Decode[contract.Journey](user.Call(http.MethodGet, "/journey", nil))

	assert.Equal(t, 21, journey.CurrentStreak)
	assert.EqualValues(t, "frozen", journey.Days[18].Status)
	assert.Equal(t, 64, journey.Days[22].Count)
}

func TestMigratedDumpRecognizesAResentBatch(t *testing.T) {
	user, postgres := signInToDump(t, "day23@example.com")
	batchID := runSQL(postgres, "SELECT tap_batches.id FROM tap_batches JOIN users ON users.id = user_id WHERE email = 'day23@example.com' LIMIT 1")

	upload := user.Call(http.MethodPost, "/taps/batch",
		object{"batches": []object{{"id": batchID, "date": "2027-01-11", "delta": 1}}})

	assert.Equal(t, contract.TapBatchResultStatusDuplicate,
		testbed.Decode[contract.TapUploadResult](upload).Results[0].Status)
}

func TestMigratedDumpKeepsFriendsGroupsAndPremium(t *testing.T) {
	user, _ := signInToDump(t, "day80@example.com")

	assert.Len(t, testbed.Decode[contract.Circle](user.Call(http.MethodGet, "/circle", nil)).Friends, 3)
	assert.Equal(t, 18,
		testbed.Decode[contract.GroupList](user.Call(http.MethodGet, "/groups", nil)).Groups[1].CompletedCount)
	assert.True(t, testbed.Decode[contract.Account](user.Call(http.MethodGet, "/account", nil)).IsPremium)
}
