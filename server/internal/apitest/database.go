package apitest

import (
	"cmp"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/internal/platform/database"
)

const (
	defaultTestDatabaseURL = "postgres://localhost:5432/postgres?sslmode=disable"
	// With its notification listener a server has 5 connections, so -p 4 -parallel 4 needs at most 80 of PostgreSQL's 100.
	testPoolSize = 4
)

// NewDatabase returns a migrated database and its URL, and drops it when the test ends. It is a copy of a
// template on the PostgreSQL server of TEST_DATABASE_URL, whose user must be a superuser.
func NewDatabase(t testing.TB) (*gorm.DB, string) {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultTestDatabaseURL)
	config, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err, "parse TEST_DATABASE_URL")

	databaseURL := pgtestdb.Custom(alwaysCleanedUpTest{t}, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Password:                  url.PathEscape(config.Password),
		Database:                  config.Database,
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, templateMigrator{}).URL()

	db, err := database.Open(t.Context(), databaseURL, testPoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db, databaseURL
}

// alwaysCleanedUpTest hides a failure from pgtestdb, which would keep that test's database.
type alwaysCleanedUpTest struct{ testing.TB }

func (alwaysCleanedUpTest) Failed() bool {
	return false
}
