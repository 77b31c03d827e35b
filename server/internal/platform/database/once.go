package database

import (
	"fmt"

	"gorm.io/gorm"
)

// RecordStep records stepKey in tx, and reports whether no committed transaction has recorded it before.
func RecordStep(tx *gorm.DB, stepKey string) (isNew bool, err error) {
	result := tx.Exec("INSERT INTO completed_steps (key) VALUES (?) ON CONFLICT DO NOTHING", stepKey)
	if result.Error != nil {
		return false, fmt.Errorf("record step %q: %w", stepKey, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// RunOnce calls run unless a committed transaction has already recorded stepKey. The record commits with tx and
// outlives the rows that run writes, so a row that an editor changes or deletes is never written again.
func RunOnce(tx *gorm.DB, stepKey string, run func() error) error {
	if isNew, err := RecordStep(tx, stepKey); err != nil || !isNew {
		return err
	}
	if err := run(); err != nil {
		return fmt.Errorf("run step %q: %w", stepKey, err)
	}
	return nil
}

// InsertOnce is RunOnce for a step that inserts one model.
func InsertOnce(tx *gorm.DB, stepKey string, model any) error {
	return RunOnce(tx, stepKey, func() error { return tx.Create(model).Error })
}
