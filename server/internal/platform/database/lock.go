package database

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// ErrLocked means that another session holds the advisory lock.
var ErrLocked = errors.New("another session holds the advisory lock")

// AcquireLock waits for the advisory lock lockName, which tx then holds until it ends.
func AcquireLock(tx *gorm.DB, lockName string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", lockName).Error
}

// RunExclusively calls run while holding the advisory lock lockName, or returns ErrLocked without waiting.
// The lock occupies one connection; run opens its own transactions on others.
func RunExclusively(ctx context.Context, db *gorm.DB, lockName string, run func(context.Context) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isAcquired bool
		err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", lockName).Scan(&isAcquired).Error
		if err != nil {
			return fmt.Errorf("acquire lock %q: %w", lockName, err)
		}
		if !isAcquired {
			return ErrLocked
		}
		return run(ctx)
	})
}
