//go:build unix

package operation

import (
	"io/fs"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/testbed"
	"sahar/api/migrations"
)

func runMigrate(t *testing.T, databaseURL string) {
	output, err := releaseBinary.NewCommand("migrate", "DATABASE_URL="+databaseURL).CombinedOutput()
	assert.NoError(t, err, "api migrate: %s", output)
}

func runSQL(postgres *testbed.Postgres, statement string) string {
	return strings.TrimSpace(postgres.RunClient("psql", "--no-psqlrc", "--tuples-only",
		"--command", statement, postgres.URL))
}

func TestConcurrentMigrateCommandsApplyEachMigrationOnce(t *testing.T) {
	postgres := startPostgres(t)
	files, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	var commands sync.WaitGroup
	for range 4 {
		commands.Go(func() { runMigrate(t, postgres.URL) })
	}
	commands.Wait()

	assert.Equal(t, strconv.Itoa(len(files)),
		runSQL(postgres, "SELECT count(*) FROM goose_db_version WHERE version_id > 0"))
}

func TestServeRefusesOutdatedSchema(t *testing.T) {
	deployment := startDeployment(t)
	runSQL(deployment.Postgres,
		"DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)")

	output, err := releaseBinary.NewCommand("serve", deployment.ListEnvironment()...).CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), `run "api migrate" first`)
}
