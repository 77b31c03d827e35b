package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/internal/apitest"
	"jianlin/server/internal/platform/database"
)

func loadCities(db *gorm.DB) error {
	return db.Table("cities").Find(&[]map[string]any{}).Error
}

// newDatabaseWithOutdatedStatement has prepared the statement of loadCities, and then added a column to its table.
func newDatabaseWithOutdatedStatement(t *testing.T) *gorm.DB {
	t.Helper()
	db, _ := apitest.NewDatabase(t)
	require.NoError(t, loadCities(db))
	require.NoError(t, db.Exec("ALTER TABLE cities ADD COLUMN added text").Error)
	return db
}

func TestOutdatedStatementIsPreparedAgain(t *testing.T) {
	assert.NoError(t, loadCities(newDatabaseWithOutdatedStatement(t)))
}

func TestOutdatedStatementInATransactionIsATemporaryFailure(t *testing.T) {
	err := newDatabaseWithOutdatedStatement(t).Transaction(loadCities)

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}
