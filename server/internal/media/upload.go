package media

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"image/jpeg"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// PutPhoto stores or replaces one of the user's photos. When it returns nil, the photo is on disk.
func (s *Store) PutPhoto(ctx context.Context, userID uuid.UUID, key string, content []byte) (err error) {
	if !IsValidKey(key) {
		return ErrInvalidKey
	}
	if _, err := jpeg.DecodeConfig(bytes.NewReader(content)); err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidPhoto, err)
	}

	temporaryPath := filepath.Join(temporaryDirectory, rand.Text())
	defer func() { err = errors.Join(err, s.root.RemoveAll(temporaryPath)) }()
	if err := s.writeFile(temporaryPath, content); err != nil {
		return fmt.Errorf("write temporary photo file: %w", err)
	}

	photo := photoID{userID, key}
	return s.withArchiveLock(ctx, photo, func(tx pgx.Tx) error {
		if err := deletePhotoRow(ctx, tx, photo); err != nil {
			return err
		}
		if err := insertPhotoRow(ctx, tx, photo, int64(len(content))); err != nil {
			return err
		}
		// The rename precedes the commit, so a committed row always has its file.
		if err := s.moveFile(temporaryPath, photo.path()); err != nil {
			return err
		}
		return s.root.RemoveAll(photo.thumbnailPath())
	})
}

func (s *Store) writeFile(path string, content []byte) error {
	file, err := s.root.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s *Store) moveFile(sourcePath, destinationPath string) error {
	directoryPath := filepath.Dir(destinationPath)
	if err := s.root.MkdirAll(directoryPath, directoryMode); err != nil {
		return err
	}
	if err := s.root.Rename(sourcePath, destinationPath); err != nil {
		return err
	}
	// A rename is durable only once its directory is synced.
	directory, err := s.root.Open(directoryPath)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
