package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"regexp"
	"runtime"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

const (
	defaultTestDatabaseURL = "postgres://localhost:5432/postgres?sslmode=disable"
	testPoolSize           = 4
)

// templateSourcePath matches the files that decide what a migrated database holds.
var templateSourcePath = regexp.MustCompile(`^(migrations|content|internal/platform/searchtext)/|/(content|migrate)\.go$`)

// NewDatabase returns a migrated database and its URL, and drops it when the test passes. It is a copy of a
// template on the PostgreSQL server of TEST_DATABASE_URL, whose user must be a superuser.
func NewDatabase(t testing.TB) (*gorm.DB, string) {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultTestDatabaseURL)
	config, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err, "parse TEST_DATABASE_URL")

	databaseURL := pgtestdb.Custom(t, pgtestdb.Config{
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

type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return hashTemplateSources()
}

func (templateMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	db, err := database.WrapPool(pool)
	if err != nil {
		return err
	}
	return app.Migrate(ctx, db)
}

var hashTemplateSources = sync.OnceValues(func() (string, error) {
	_, sourceFile, _, _ := runtime.Caller(0)
	moduleFiles := os.DirFS(filepath.Join(filepath.Dir(sourceFile), "..", ".."))
	hash := common.NewRecursiveHash()
	err := fs.WalkDir(moduleFiles, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() || !templateSourcePath.MatchString(path) {
			return err
		}
		data, err := fs.ReadFile(moduleFiles, path)
		hash.Add(data)
		return err
	})
	return hash.String(), err
})
