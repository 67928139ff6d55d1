// Package media stores users' photos as files, with one row in PostgreSQL for each.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"
)

const (
	// MaxPhotoBytes is the limit that callers put on the body of an upload.
	MaxPhotoBytes = 5 << 20

	quotaBytes         int64 = 5 << 30
	temporaryDirectory       = "tmp"
	directoryMode            = 0o700
	fileMode                 = 0o600
)

// Errors that a caller can cause.
var (
	ErrInvalidKey    = errors.New("key must have the form <uuid>.jpg")
	ErrInvalidPhoto  = errors.New("body is not a JPEG image")
	ErrQuotaExceeded = fmt.Errorf("photos would exceed the quota of %d bytes per account", quotaBytes)
	ErrNotFound      = errors.New("photo not found")
)

var keyPattern = regexp.MustCompile(`^[[:xdigit:]]{8}(-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12}\.jpg$`)

// IsValidKey reports whether key has the form <uuid>.jpg.
func IsValidKey(key string) bool {
	return keyPattern.MatchString(key)
}

// Store keeps each photo at <user ID>/<key> in the media directory, and its thumbnail beside it.
type Store struct {
	pool            *pgxpool.Pool
	root            *os.Root
	now             func() time.Time
	decodeSemaphore *semaphore.Weighted
}

type photoID struct {
	UserID uuid.UUID
	Key    string
}

func (p photoID) path() string {
	return filepath.Join(p.UserID.String(), p.Key)
}

func (p photoID) thumbnailPath() string {
	return filepath.Join(p.UserID.String(), "thumbnail-"+p.Key)
}

// OpenStore opens directory, creating it if needed. The caller closes the Store.
func OpenStore(pool *pgxpool.Pool, directory string, now func() time.Time) (*Store, error) {
	if err := os.MkdirAll(filepath.Join(directory, temporaryDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	return &Store{pool: pool, root: root, now: now, decodeSemaphore: semaphore.NewWeighted(maxConcurrentDecodes)}, nil
}

// Close releases the media directory.
func (s *Store) Close() error {
	return s.root.Close()
}

// OpenPhoto opens one of the user's photos, or returns ErrInvalidKey or ErrNotFound. The caller closes the file.
func (s *Store) OpenPhoto(ctx context.Context, userID uuid.UUID, key string) (*os.File, error) {
	if !IsValidKey(key) {
		return nil, ErrInvalidKey
	}
	photo := photoID{userID, key}
	file, err := s.root.Open(photo.path())
	if !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	if err := s.markMissing(ctx, photo); err != nil {
		return nil, err
	}
	return nil, ErrNotFound
}

// markMissing repairs a row without a file, as after restoring an older media directory,
// so that a phone that has the photo uploads it again.
func (s *Store) markMissing(ctx context.Context, photo photoID) error {
	return s.withArchiveLock(ctx, photo, func(tx pgx.Tx) error {
		// An upload may have finished before the lock was granted.
		if _, err := s.root.Stat(photo.path()); !errors.Is(err, fs.ErrNotExist) {
			return err
		}
		return deletePhotoRow(ctx, tx, photo)
	})
}

// withArchiveLock takes the lock that record writes also take, which keeps
// archive_records.is_photo_missing consistent with the photos table.
func (s *Store) withArchiveLock(ctx context.Context, photo photoID, write func(pgx.Tx) error) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM archives WHERE user_id = $1 FOR UPDATE`, photo.UserID); err != nil {
			return err
		}
		return write(tx)
	})
	if err != nil {
		return fmt.Errorf("write photo %s: %w", photo.path(), err)
	}
	return nil
}
