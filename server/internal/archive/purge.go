package archive

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/database"
)

// PurgeTombstones deletes the tombstones that the server received at least retention ago.
// Cursors stay valid: expiring them would make phones upload the deleted records again.
func (s *Store) PurgeTombstones(ctx context.Context, retention time.Duration) error {
	cutoff := s.now().Add(-retention)
	userIDs, err := database.QueryRows(ctx, s.pool, pgx.RowTo[uuid.UUID],
		`SELECT DISTINCT user_id FROM archive_records WHERE is_deleted AND received_at <= $1`, cutoff)
	if err != nil {
		return fmt.Errorf("list users with expired tombstones: %w", err)
	}

	for _, userID := range userIDs {
		err := s.withWriter(ctx, userID, func(w *writer) error {
			_, err := w.tx.Exec(ctx, `
				WITH purged AS (
					DELETE FROM archive_records WHERE user_id = $1 AND is_deleted AND received_at <= $2 RETURNING id
				)
				UPDATE archives SET record_count = record_count - (SELECT count(*) FROM purged) WHERE user_id = $1`,
				userID, cutoff)
			return err
		})
		if err != nil {
			return err
		}
	}
	return nil
}
