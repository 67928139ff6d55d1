// Package database opens the PostgreSQL connection pool and migrates the schema.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// The default of pgx, one connection per CPU, leaves CPUs idle during each round trip.
const defaultPoolSize = 16

// The default of pgx. Only a ping detects a connection that the network dropped without closing it.
const maxIdleTimeWithoutPing = time.Second

// Open connects to databaseURL and applies the pending migrations. The caller closes the pool.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultPoolSize
	}
	poolConfig.ShouldPing = shouldPing
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create pool for DATABASE_URL: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	if err := applyMigrations(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// shouldPing selects the idle connections that may be dead, which the pool replaces if the ping fails.
// A connection that PostgreSQL has terminated is readable, so a busy pool needs no round trip to find it.
func shouldPing(_ context.Context, params pgxpool.ShouldPingParams) bool {
	return params.IdleDuration > maxIdleTimeWithoutPing || isSocketReadable(params.Conn.PgConn().Conn())
}
