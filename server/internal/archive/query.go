package archive

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
)

// Fills the rows of a grid of one to four columns.
const tastingsPerPage = 24

// SortField is what a list of tastings is ordered by.
type SortField string

// The sort fields.
const (
	SortByDate  SortField = "date"
	SortByName  SortField = "name"
	SortByBrand SortField = "brand"
	SortByScore SortField = "score"
)

// SortFields lists every SortField, in the app's order.
var SortFields = []SortField{SortByDate, SortByName, SortByBrand, SortByScore}

var (
	// Every order ends with these columns, so ties go by date and pages never overlap.
	dateColumns = []string{"tasted_on", "created_at", "id"}

	leadingColumnsBySortField = map[SortField][]string{
		SortByName:  {"name_key"},
		SortByBrand: {"brand_key", "name_key"},
		SortByScore: {"final_score"},
	}
)

// TastingQuery selects one page of a user's live tastings. Its zero value selects the newest.
type TastingQuery struct {
	// Each word of Search must begin a word of the name, brand, vitola, pairing or notes.
	Search           string
	IsFavouritesOnly bool
	SortField        SortField
	IsAscending      bool
	// PageNumber starts at 1. A number out of range selects the nearest page.
	PageNumber int
}

// TastingPage is the result of a TastingQuery.
type TastingPage struct {
	Page

	Tastings []apigen.Tasting
}

// ListTastings searches and sorts by the same rules as the app.
func (s *Store) ListTastings(ctx context.Context, userID uuid.UUID, query TastingQuery) (TastingPage, error) {
	ids, err := database.QueryRows(ctx, s.pool, pgx.RowTo[uuid.UUID], `
		SELECT id FROM tasting_keys
		WHERE user_id = $1 AND (is_favourite OR NOT $2) AND search_key LIKE ALL ($3)
		ORDER BY `+query.formatOrder(),
		userID, query.IsFavouritesOnly, createSearchPatterns(query.Search))
	if err != nil {
		return TastingPage{}, fmt.Errorf("search tastings of user_id=%s: %w", userID, err)
	}

	page, offset := selectPage(len(ids), query.PageNumber, tastingsPerPage)
	tastings, err := database.QueryRows(ctx, s.pool, pgx.RowTo[apigen.Tasting], `
		SELECT body FROM archive_records
		WHERE user_id = $1 AND kind = $2 AND id = ANY ($3) AND NOT is_deleted
		ORDER BY array_position($3, id)`,
		userID, kindTasting, ids[offset:min(offset+tastingsPerPage, len(ids))])
	if err != nil {
		return TastingPage{}, fmt.Errorf("read tastings of user_id=%s: %w", userID, err)
	}
	return TastingPage{Page: page, Tastings: tastings}, nil
}

func (q TastingQuery) formatOrder() string {
	// Unscored tastings come last in both directions.
	direction := " DESC NULLS LAST"
	if q.IsAscending {
		direction = " ASC NULLS LAST"
	}
	var terms []string
	for _, column := range slices.Concat(leadingColumnsBySortField[q.SortField], dateColumns) {
		terms = append(terms, column+direction)
	}
	return strings.Join(terms, ", ")
}
