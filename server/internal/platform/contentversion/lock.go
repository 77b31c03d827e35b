package contentversion

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

// LockRecord locks the client-chosen id until tx ends. It returns the row with that id and its version, or a zero Row
// and, if the id has never been used, Absent.
func LockRecord[Row any](tx *gorm.DB, id uuid.UUID, computeVersion func(Row) string, scopes ...func(*gorm.DB) *gorm.DB) (Row, string, error) {
	var row Row
	if id == uuid.Nil {
		return row, "", apierror.InvalidField("id", "format")
	}
	// A creation has no row to lock, and its retry can arrive before it commits.
	if err := database.AcquireLock(tx, "record:"+id.String()); err != nil {
		return row, "", fmt.Errorf("lock id %s: %w", id, err)
	}
	result := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Scopes(scopes...).Find(&row, "id = ?", id)
	if result.Error != nil {
		return row, "", fmt.Errorf("load %T %s: %w", row, id, result.Error)
	}
	if result.RowsAffected == 0 {
		// The step outlives the row, so that a late retry of the creation cannot undo a deletion.
		if isNew, err := database.RecordStep(tx, "record:"+id.String()); err != nil || !isNew {
			return row, deleted, err
		}
		return row, Absent, nil
	}
	return row, computeVersion(row), nil
}
