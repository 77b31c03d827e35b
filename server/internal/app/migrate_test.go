package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/apitest"
)

func TestMigratedDatabaseServesAllLaunchContent(t *testing.T) {
	server := apitest.NewServer(t)

	for path, expectedCount := range map[string]int{"/guides": 13, "/attractions": 49, "/websites": 30} {
		assert.Len(t, apitest.ListAllItems[any](t, server.Client, path), expectedCount, path)
	}
}

func TestMigratedDatabaseHoldsNoDemoData(t *testing.T) {
	db, _ := apitest.NewDatabase(t)

	for _, table := range []string{"users", "merchants", "reviews", "agency_listings", "user_listings", "classifieds", "images"} {
		var rowCount int64
		require.NoError(t, db.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}
