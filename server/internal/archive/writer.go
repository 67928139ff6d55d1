package archive

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// maxRecordCount includes tombstones.
const maxRecordCount = 50_000

// writer changes one archive in a transaction that holds the lock on its archives row.
type writer struct {
	tx          pgx.Tx
	userID      uuid.UUID
	now         time.Time
	version     version
	recordCount int
}

// withWriter commits if write returns nil. The row lock serializes revision increments per user.
func (s *Store) withWriter(ctx context.Context, userID uuid.UUID, write func(*writer) error) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		w := &writer{tx: tx, userID: userID, now: s.now()}
		err := tx.QueryRow(ctx, `SELECT epoch, revision, record_count FROM archives WHERE user_id = $1 FOR UPDATE`, userID).
			Scan(&w.version.epoch, &w.version.revision, &w.recordCount)
		if err != nil {
			return err
		}
		return write(w)
	})
	if err != nil {
		return fmt.Errorf("write archive of user_id=%s: %w", userID, err)
	}
	return nil
}

// mergeRecords stores each record that is new or later than the stored one.
// It returns the IDs of the new records that exceed maxRecordCount.
func (w *writer) mergeRecords(ctx context.Context, records []record) ([]uuid.UUID, error) {
	updatedAtByKey, err := w.readUpdateTimes(ctx, records)
	if err != nil {
		return nil, err
	}

	var overQuotaIDs []uuid.UUID
	var batch pgx.Batch
	for _, incoming := range records {
		storedUpdatedAt, exists := updatedAtByKey[incoming.recordKey]
		switch {
		case exists && !incoming.updatedAt.After(storedUpdatedAt):
			continue
		case !exists && w.recordCount >= maxRecordCount:
			overQuotaIDs = append(overQuotaIDs, incoming.id)
			continue
		case !exists:
			w.recordCount++
		}
		updatedAtByKey[incoming.recordKey] = incoming.updatedAt
		w.version.revision++
		w.queueUpsert(&batch, incoming)
		if incoming.tasting != nil {
			w.queueKeyUpdate(&batch, incoming.tasting)
		}
	}
	batch.Queue(`UPDATE archives SET revision = $2, record_count = $3 WHERE user_id = $1`,
		w.userID, w.version.revision, w.recordCount)
	return overQuotaIDs, w.tx.SendBatch(ctx, &batch).Close()
}

// readUpdateTimes returns the stored updatedAt of those records that exist.
func (w *writer) readUpdateTimes(ctx context.Context, records []record) (map[recordKey]time.Time, error) {
	updatedAtByKey := map[recordKey]time.Time{}
	var batch pgx.Batch
	for _, incoming := range records {
		query := batch.Queue(`SELECT updated_at FROM archive_records WHERE user_id = $1 AND kind = $2 AND id = $3`,
			w.userID, incoming.kind, incoming.id)
		query.QueryRow(func(row pgx.Row) error {
			var updatedAt time.Time
			err := row.Scan(&updatedAt)
			if errors.Is(err, pgx.ErrNoRows) {
				return nil
			}
			updatedAtByKey[incoming.recordKey] = updatedAt
			return err
		})
	}
	return updatedAtByKey, w.tx.SendBatch(ctx, &batch).Close()
}

func (w *writer) queueUpsert(batch *pgx.Batch, incoming record) {
	batch.Queue(`
		INSERT INTO archive_records
			(user_id, kind, id, revision, updated_at, received_at, is_deleted, body, photo_key, is_photo_missing)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9::text,
			$9 IS NOT NULL AND NOT EXISTS (SELECT FROM photos WHERE user_id = $1 AND key = $9))
		ON CONFLICT (user_id, kind, id) DO UPDATE SET
			revision = excluded.revision,
			updated_at = excluded.updated_at,
			received_at = excluded.received_at,
			is_deleted = excluded.is_deleted,
			body = excluded.body,
			photo_key = excluded.photo_key,
			is_photo_missing = excluded.is_photo_missing`,
		w.userID, incoming.kind, incoming.id, w.version.revision, incoming.updatedAt, w.now,
		incoming.isDeleted, incoming.body, incoming.photoKey)
}
