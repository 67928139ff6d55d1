package archive

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
)

const (
	maxPageSize = 500
	// 500 records of maximal length would take about 100 MB, so a page also ends at this size.
	maxPageBytes = 8 << 20
)

// ListChanges returns one page of the records changed after the cursor since, tombstones included.
// It returns ErrNotModified if knownVersion is the archive's latest cursor. Both may be empty.
func (s *Store) ListChanges(
	ctx context.Context, userID uuid.UUID, since, knownVersion string,
) (apigen.ArchivePage, error) {
	var current version
	err := s.pool.QueryRow(ctx, `SELECT epoch, revision FROM archives WHERE user_id = $1`, userID).
		Scan(&current.epoch, &current.revision)
	if err != nil {
		return apigen.ArchivePage{}, fmt.Errorf("read archive version of user_id=%s: %w", userID, err)
	}
	sinceRevision, err := parseCursor(since, current)
	if err != nil {
		return apigen.ArchivePage{}, err
	}
	if knownVersion == current.String() {
		return apigen.ArchivePage{}, ErrNotModified
	}

	page, err := s.readPage(ctx, userID, sinceRevision, current)
	if err != nil {
		return apigen.ArchivePage{}, fmt.Errorf("list changes of user_id=%s: %w", userID, err)
	}
	return page, nil
}

// A record written since current was read has a higher revision, so the next request lists it.
func (s *Store) readPage(
	ctx context.Context, userID uuid.UUID, sinceRevision int64, current version,
) (apigen.ArchivePage, error) {
	rows, err := s.pool.Query(ctx, `
		SELECT revision, kind, body FROM archive_records
		WHERE user_id = $1 AND revision > $2 AND revision <= $3
		ORDER BY revision
		LIMIT $4`,
		userID, sinceRevision, current.revision, maxPageSize+1)
	if err != nil {
		return apigen.ArchivePage{}, err
	}
	defer rows.Close()

	// The last page ends at current, not at its last record: later revisions may be purged tombstones.
	page := apigen.ArchivePage{Tastings: []apigen.Tasting{}, ListItems: []apigen.ListItem{}, Cursor: current.String()}
	lastListed := version{epoch: current.epoch}
	pageBytes := 0
	for rows.Next() {
		if len(page.Tastings)+len(page.ListItems) == maxPageSize || pageBytes >= maxPageBytes {
			page.HasMore = true
			page.Cursor = lastListed.String()
			break
		}
		var kind recordKind
		var body []byte
		if err := rows.Scan(&lastListed.revision, &kind, &body); err != nil {
			return apigen.ArchivePage{}, err
		}
		if kind == kindTasting {
			page.Tastings, err = appendDecoded(page.Tastings, body)
		} else {
			page.ListItems, err = appendDecoded(page.ListItems, body)
		}
		if err != nil {
			return apigen.ArchivePage{}, fmt.Errorf("decode record at revision=%d: %w", lastListed.revision, err)
		}
		pageBytes += len(body)
	}
	return page, rows.Err()
}

func appendDecoded[T any](values []T, body []byte) ([]T, error) {
	var value T
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, err
	}
	return append(values, value), nil
}

// ListMissingPhotos returns the media keys that the user's live records name and the server lacks.
func (s *Store) ListMissingPhotos(ctx context.Context, userID uuid.UUID) ([]string, error) {
	keys, err := database.QueryRows(ctx, s.pool, pgx.RowTo[string], `
		SELECT DISTINCT photo_key FROM archive_records
		WHERE user_id = $1 AND is_photo_missing
		ORDER BY photo_key`,
		userID)
	if err != nil {
		return nil, fmt.Errorf("list missing photos of user_id=%s: %w", userID, err)
	}
	return keys, nil
}
