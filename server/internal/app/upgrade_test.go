package app_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/migrations"
)

func executeFile(t *testing.T, db *gorm.DB, path string) {
	t.Helper()
	statements, err := os.ReadFile(path)
	require.NoError(t, err)
	require.NoError(t, db.Exec(string(statements)).Error, path)
}

// newUpgradedServer stores rows_at_0018.sql under the first 18 migrations, and then applies the others.
func newUpgradedServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public; CREATE TABLE schema_migrations (id text)").Error)
	paths, err := filepath.Glob("../../migrations/*.sql")
	require.NoError(t, err)
	for _, path := range paths[:18] {
		executeFile(t, server.DB, path)
		require.NoError(t, server.DB.Exec("INSERT INTO schema_migrations VALUES (?)", filepath.Base(path)).Error)
	}
	executeFile(t, server.DB, "testdata/rows_at_0018.sql")
	require.NoError(t, server.DB.Transaction(migrations.Apply))
	return server
}

func TestUpgradeKeepsMerchantsInDistanceOrder(t *testing.T) {
	client := newUpgradedServer(t).WithLocation(geo.Point{Lat: 11.55, Lng: 104.92})

	merchants := apitest.ListAllItems[api.MerchantSummary](t, client, "/merchants?sort=nearest")

	names := api.MapItems(merchants, func(summary api.MerchantSummary) string { return summary.Name })
	assert.Equal(t, []string{"Near", "Far", "Unlocated"}, names)
}

func TestUpgradeKeepsAMailedLinkUsable(t *testing.T) {
	server := newUpgradedServer(t)

	token, err := server.Services.Account.GetEmailToken(t.Context(), account.LinkVerification, "mailed-secret")

	require.NoError(t, err)
	assert.Equal(t, "member@example.com", token.Email)
}

func TestRunningServerAnswersAfterAMigrationAddsAColumn(t *testing.T) {
	server := apitest.NewServer(t)
	path := "/merchants/" + server.CreateMerchant(t, merchant.Merchant{}).ID.String()
	server.Get(t, path).RequireSuccess(t)

	require.NoError(t, server.DB.Exec("ALTER TABLE merchants ADD COLUMN added text").Error)

	assert.Equal(t, http.StatusOK, server.Get(t, path).StatusCode)
}
