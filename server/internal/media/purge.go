package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/database"
)

const maxTemporaryFileAge = 24 * time.Hour

// DeleteUserFiles removes the photo files of a deleted account.
func (s *Store) DeleteUserFiles(userID uuid.UUID) error {
	return s.root.RemoveAll(userID.String())
}

// PurgeUnreferencedPhotos marks the photos that no live record names, and deletes those that were
// marked at least retention ago.
func (s *Store) PurgeUnreferencedPhotos(ctx context.Context, retention time.Duration) error {
	now := s.now()
	if err := s.markUnreferencedPhotos(ctx, now); err != nil {
		return fmt.Errorf("mark unreferenced photos: %w", err)
	}
	photos, err := database.QueryRows(ctx, s.pool, pgx.RowToStructByName[photoID],
		`SELECT user_id, key FROM photos WHERE unreferenced_since <= $1`, now.Add(-retention))
	if err != nil {
		return fmt.Errorf("list expired photos: %w", err)
	}
	for _, photo := range photos {
		if err := s.deleteIfUnreferenced(ctx, photo); err != nil {
			return err
		}
	}
	return nil
}

// PurgeTemporaryFiles removes the partial uploads that a crash left behind.
func (s *Store) PurgeTemporaryFiles() error {
	entries, err := fs.ReadDir(s.root.FS(), temporaryDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue // An upload in progress has renamed it.
		}
		if err != nil {
			return err
		}
		if s.now().Sub(info.ModTime()) < maxTemporaryFileAge {
			continue
		}
		if err := s.root.RemoveAll(filepath.Join(temporaryDirectory, entry.Name())); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) markUnreferencedPhotos(ctx context.Context, now time.Time) error {
	var batch pgx.Batch
	batch.Queue(`
		UPDATE photos SET unreferenced_since = NULL
		WHERE unreferenced_since IS NOT NULL
		  AND EXISTS (SELECT FROM archive_records WHERE user_id = photos.user_id AND photo_key = photos.key)`)
	batch.Queue(`
		UPDATE photos SET unreferenced_since = $1
		WHERE unreferenced_since IS NULL
		  AND NOT EXISTS (SELECT FROM archive_records WHERE user_id = photos.user_id AND photo_key = photos.key)`,
		now)
	return s.pool.SendBatch(ctx, &batch).Close()
}

func (s *Store) deleteIfUnreferenced(ctx context.Context, photo photoID) error {
	return s.withArchiveLock(ctx, photo, func(tx pgx.Tx) error {
		// A record may have named the photo since it was listed.
		var isReferenced bool
		err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM archive_records WHERE user_id = $1 AND photo_key = $2)`,
			photo.UserID, photo.Key).Scan(&isReferenced)
		if err != nil || isReferenced {
			return err
		}
		if err := deletePhotoRow(ctx, tx, photo); err != nil {
			return err
		}
		return errors.Join(s.root.RemoveAll(photo.path()), s.root.RemoveAll(photo.thumbnailPath()))
	})
}
