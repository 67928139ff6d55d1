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

// ListItems returns the live items of the user's humidor or To Try list, the latest addition first.
func (s *Store) ListItems(ctx context.Context, userID uuid.UUID, list apigen.ListItemList) ([]apigen.ListItem, error) {
	items, err := database.QueryRows(ctx, s.pool, pgx.RowTo[apigen.ListItem], `
		SELECT body FROM archive_records
		WHERE user_id = $1 AND kind = $2 AND NOT is_deleted AND body ->> 'list' = $3
		ORDER BY body ->> 'addedOn' DESC, id`,
		userID, kindListItem, list)
	if err != nil {
		return nil, fmt.Errorf("list items of list=%s user_id=%s: %w", list, userID, err)
	}
	return items, nil
}

// GetTasting returns one of the user's live tastings, or ErrNotFound.
func (s *Store) GetTasting(ctx context.Context, userID, id uuid.UUID) (apigen.Tasting, error) {
	tasting, err := s.GetTastingOrTombstone(ctx, userID, id)
	if tasting.Deleted {
		return apigen.Tasting{}, ErrNotFound
	}
	return tasting, err
}

// GetTastingOrTombstone is GetTasting, but also returns a deleted tasting until it is purged.
func (s *Store) GetTastingOrTombstone(ctx context.Context, userID, id uuid.UUID) (apigen.Tasting, error) {
	return readTasting(ctx, s.pool, userID, id)
}

func readTasting(ctx context.Context, db database.Querier, userID, id uuid.UUID) (apigen.Tasting, error) {
	var tasting apigen.Tasting
	err := db.QueryRow(ctx, `SELECT body FROM archive_records WHERE user_id = $1 AND kind = $2 AND id = $3`,
		userID, kindTasting, id).Scan(&tasting)
	if errors.Is(err, pgx.ErrNoRows) {
		return apigen.Tasting{}, ErrNotFound
	}
	if err != nil {
		return apigen.Tasting{}, fmt.Errorf("read tasting id=%s: %w", id, err)
	}
	return tasting, nil
}
