package media

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// insertPhotoRow returns ErrQuotaExceeded if the photo does not fit. The caller then rolls back.
func insertPhotoRow(ctx context.Context, tx pgx.Tx, photo photoID, sizeBytes int64) error {
	var usedBytes int64
	err := tx.QueryRow(ctx, `
		WITH inserted AS (
			INSERT INTO photos (user_id, key, size_bytes) VALUES ($1, $2, $3)
		), marked AS (
			UPDATE archive_records SET is_photo_missing = false WHERE user_id = $1 AND photo_key = $2
		)
		UPDATE archives SET photo_bytes = photo_bytes + $3 WHERE user_id = $1 RETURNING photo_bytes`,
		photo.UserID, photo.Key, sizeBytes).Scan(&usedBytes)
	if err != nil {
		return err
	}
	if usedBytes > quotaBytes {
		return ErrQuotaExceeded
	}
	return nil
}

// deletePhotoRow changes nothing if the photo has no row.
func deletePhotoRow(ctx context.Context, tx pgx.Tx, photo photoID) error {
	_, err := tx.Exec(ctx, `
		WITH deleted AS (
			DELETE FROM photos WHERE user_id = $1 AND key = $2 RETURNING size_bytes
		), marked AS (
			UPDATE archive_records SET is_photo_missing = true FROM deleted WHERE user_id = $1 AND photo_key = $2
		)
		UPDATE archives SET photo_bytes = photo_bytes - deleted.size_bytes FROM deleted WHERE user_id = $1`,
		photo.UserID, photo.Key)
	return err
}
