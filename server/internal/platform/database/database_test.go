package database_test

import (
	"context"
	"errors"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/internal/apitest"
	"jianlin/server/internal/platform/database"
)

func TestOpenNamesTheAddressAndTheVariableButNotThePassword(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	closedAddress := listener.Addr().String()
	require.NoError(t, listener.Close())

	_, err = database.Open(t.Context(), "postgres://jianlin:s3cret@"+closedAddress+"/jianlin", 2)

	assert.ErrorContains(t, err, closedAddress+"; start it or set DATABASE_URL")
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestRunExclusivelyRefusesASecondHolder(t *testing.T) {
	db, _ := apitest.NewDatabase(t)

	err := database.RunExclusively(t.Context(), db, "sync", func(ctx context.Context) error {
		return database.RunExclusively(ctx, db, "sync", func(context.Context) error { return nil })
	})

	assert.ErrorIs(t, err, database.ErrLocked)
}

func TestRunOnceRepeatsAStepUntilItCommits(t *testing.T) {
	db, _ := apitest.NewDatabase(t)
	runCount := 0

	for _, result := range []error{errors.New("step failed"), nil, nil} {
		_ = db.Transaction(func(tx *gorm.DB) error {
			return database.RunOnce(tx, "step", func() error {
				runCount++
				return result
			})
		})
	}

	assert.Equal(t, 2, runCount)
}

func TestTextArrayKeepsSpecialCharacters(t *testing.T) {
	db, _ := apitest.NewDatabase(t)
	expected := database.TextArray{`a,"b"`, `{\}`, "NULL", "", "万景岗"}
	var actual database.TextArray

	require.NoError(t, db.Raw("SELECT ?::text[]", expected).Row().Scan(&actual))

	assert.Equal(t, expected, actual)
}

func TestRedactErrorRemovesBoundValues(t *testing.T) {
	db, _ := apitest.NewDatabase(t)

	err := db.Exec("SELECT ?::text::uuid", "11.5564,104.9282").Error

	require.ErrorContains(t, err, "104.9282")
	assert.NotContains(t, database.RedactError(err), "104.9282")
}
