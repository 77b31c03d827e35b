// Package database connects to PostgreSQL and holds the locks and column types that modules share.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// DefaultPoolSize is the connection count of one server process.
const DefaultPoolSize = 16

const connectTimeout = 5 * time.Second

// Open returns a handle on at most poolSize connections to databaseURL, or an error that names the unreachable
// address. poolSize must be at least 2.
func Open(ctx context.Context, databaseURL string, poolSize int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	// Compiling a plan takes longer than running any query of this server.
	config.RuntimeParams["jit"] = "off"

	pools := openPlanPools(config, poolSize)
	if err := pools.PingContext(ctx); err != nil {
		pools.closeAll()
		return nil, fmt.Errorf("cannot use PostgreSQL at %s:%d; start it or set DATABASE_URL: %w", config.Host, config.Port, err)
	}
	return WrapPool(pools)
}

// WrapPool returns a GORM handle on an open pool.
func WrapPool(pool gorm.ConnPool) (*gorm.DB, error) {
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's loggers print bound values, which include positions and phone numbers.
		Logger: logger.Discard,
		// The service that owns a use case opens its transaction.
		SkipDefaultTransaction: true,
		// Services test for gorm.ErrDuplicatedKey and gorm.ErrForeignKeyViolated.
		TranslateError: true,
	})
}

// Close releases the connections of a handle from Open when its process or test ends.
func Close(db *gorm.DB) {
	getPlanPools(db).closeAll()
}
