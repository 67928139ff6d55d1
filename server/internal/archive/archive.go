// Package archive stores each user's tastings and list items and merges changes by last-writer-wins.
package archive

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Errors that a caller can cause. An invalid record gives a *FieldError.
var (
	ErrInvalidCursor = errors.New("since is not a cursor")
	ErrCursorExpired = errors.New("since is a cursor of another epoch or ahead of the server")
	ErrNotModified   = errors.New("archive is not modified")
	ErrStaleVersion  = errors.New("archive has changed since the version in If-Match")
	ErrInvalidBatch  = errors.New("invalid batch")
	ErrNotFound      = errors.New("tasting not found")
	ErrEditConflict  = errors.New("tasting has changed since the edited version")
)

// Store keeps archives in PostgreSQL.
type Store struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewStore returns a Store that reads the time from now.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	return &Store{pool: pool, now: now}
}

// Create adds an empty archive in the transaction that creates the user.
func Create(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `INSERT INTO archives (user_id) VALUES ($1)`, userID); err != nil {
		return fmt.Errorf("insert archive: %w", err)
	}
	return nil
}
