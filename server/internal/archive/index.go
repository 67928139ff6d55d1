package archive

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
)

// Limits the memory of one transaction, and how long it keeps a sync waiting.
const indexBatchSize = 500

type changedTasting struct {
	Revision int64
	Tasting  apigen.Tasting
}

// updateIndex brings tasting_index up to the archive's revision. It runs before a query instead of
// during a sync, so only users of the portal have an index.
func (s *Store) updateIndex(ctx context.Context, userID uuid.UUID) error {
	for {
		var isCurrent bool
		err := s.pool.QueryRow(ctx, `SELECT indexed_revision = revision FROM archives WHERE user_id = $1`, userID).
			Scan(&isCurrent)
		if err != nil || isCurrent {
			return err
		}
		if err := s.withWriter(ctx, userID, func(w *writer) error { return w.indexNextBatch(ctx) }); err != nil {
			return err
		}
	}
}

func (w *writer) indexNextBatch(ctx context.Context) error {
	changes, err := database.QueryRows(ctx, w.tx, pgx.RowToStructByPos[changedTasting], `
		SELECT revision, body FROM archive_records
		WHERE user_id = $1 AND kind = $2 AND revision > (SELECT indexed_revision FROM archives WHERE user_id = $1)
		ORDER BY revision
		LIMIT $3`,
		w.userID, kindTasting, indexBatchSize)
	if err != nil {
		return err
	}

	var batch pgx.Batch
	for _, change := range changes {
		w.queueIndexUpdate(&batch, change.Tasting)
	}
	indexedRevision := w.version.revision
	if len(changes) == indexBatchSize {
		indexedRevision = changes[indexBatchSize-1].Revision
	}
	batch.Queue(`UPDATE archives SET indexed_revision = $2 WHERE user_id = $1`, w.userID, indexedRevision)
	return w.tx.SendBatch(ctx, &batch).Close()
}

func (w *writer) queueIndexUpdate(batch *pgx.Batch, tasting apigen.Tasting) {
	if tasting.Deleted {
		batch.Queue(`DELETE FROM tasting_index WHERE user_id = $1 AND id = $2`, w.userID, tasting.ID)
		return
	}
	batch.Queue(`
		INSERT INTO tasting_index
			(user_id, id, tasted_on, created_at, final_score, is_favourite, name_key, brand_key, search_key)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (user_id, id) DO UPDATE SET
			tasted_on = excluded.tasted_on,
			created_at = excluded.created_at,
			final_score = excluded.final_score,
			is_favourite = excluded.is_favourite,
			name_key = excluded.name_key,
			brand_key = excluded.brand_key,
			search_key = excluded.search_key`,
		w.userID, tasting.ID, tasting.TastedOn.Time, tasting.CreatedAt.Time, tasting.FinalScore, tasting.IsFavourite,
		createSortKey(tasting.Name), createSortKey(tasting.Brand), createSearchKey(tasting))
}
