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

// Most lists fit on one page, where the browser's own search reaches every item.
const itemsPerPage = 96

// ItemPage is one page of the humidor or the To Try list.
type ItemPage struct {
	Page

	Items []apigen.ListItem
	// TotalQuantity covers all pages.
	TotalQuantity int
}

// ListItems returns one page of the live items of a list, the latest addition first.
// A pageNumber out of range selects the nearest page.
func (s *Store) ListItems(
	ctx context.Context, userID uuid.UUID, list apigen.ListItemList, pageNumber int,
) (ItemPage, error) {
	const fromLiveItems = `
		FROM archive_records WHERE user_id = $1 AND kind = $2 AND NOT is_deleted AND body ->> 'list' = $3`

	var itemCount, totalQuantity int
	err := s.pool.QueryRow(ctx, `SELECT count(*), coalesce(sum((body -> 'quantity')::integer), 0)`+fromLiveItems,
		userID, kindListItem, list).Scan(&itemCount, &totalQuantity)
	if err != nil {
		return ItemPage{}, fmt.Errorf("count items of list=%s user_id=%s: %w", list, userID, err)
	}
	page, offset := selectPage(itemCount, pageNumber, itemsPerPage)
	items, err := database.QueryRows(ctx, s.pool, pgx.RowTo[apigen.ListItem],
		`SELECT body`+fromLiveItems+` ORDER BY body ->> 'addedOn' DESC, id LIMIT $4 OFFSET $5`,
		userID, kindListItem, list, itemsPerPage, offset)
	if err != nil {
		return ItemPage{}, fmt.Errorf("list items of list=%s user_id=%s: %w", list, userID, err)
	}
	return ItemPage{Page: page, Items: items, TotalQuantity: totalQuantity}, nil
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
