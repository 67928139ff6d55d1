package archive

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
)

// ListTastings returns the user's live tastings, in no particular order.
func (s *Store) ListTastings(ctx context.Context, userID uuid.UUID) ([]apigen.Tasting, error) {
	return listLiveRecords[apigen.Tasting](ctx, s.pool, userID, kindTasting)
}

// ListItems returns the live items of the user's humidor and To Try list, in no particular order.
func (s *Store) ListItems(ctx context.Context, userID uuid.UUID) ([]apigen.ListItem, error) {
	return listLiveRecords[apigen.ListItem](ctx, s.pool, userID, kindListItem)
}

// GetTasting returns one of the user's live tastings, or ErrNotFound.
func (s *Store) GetTasting(ctx context.Context, userID, id uuid.UUID) (apigen.Tasting, error) {
	return readTasting(ctx, s.pool, userID, id)
}

func listLiveRecords[T any](ctx context.Context, db database.Querier, userID uuid.UUID, kind recordKind) ([]T, error) {
	values, err := database.QueryRows(ctx, db, pgx.RowTo[T],
		`SELECT body FROM archive_records WHERE user_id = $1 AND kind = $2 AND NOT is_deleted`, userID, kind)
	if err != nil {
		return nil, fmt.Errorf("list records of kind=%s user_id=%s: %w", kind, userID, err)
	}
	return values, nil
}

func readTasting(ctx context.Context, db database.Querier, userID, id uuid.UUID) (apigen.Tasting, error) {
	var tasting apigen.Tasting
	err := db.QueryRow(ctx, `
		SELECT body FROM archive_records
		WHERE user_id = $1 AND kind = $2 AND id = $3 AND NOT is_deleted`,
		userID, kindTasting, id).Scan(&tasting)
	if errors.Is(err, pgx.ErrNoRows) {
		return apigen.Tasting{}, ErrNotFound
	}
	if err != nil {
		return apigen.Tasting{}, fmt.Errorf("read tasting id=%s: %w", id, err)
	}
	return tasting, nil
}
