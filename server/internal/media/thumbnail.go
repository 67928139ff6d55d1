package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Decoding holds all of a photo's pixels in memory, and a page requests its thumbnails together.
const maxConcurrentDecodes = 2

// OpenThumbnail is OpenPhoto for a reduced copy, which it creates on first use. It opens the photo
// itself if that cannot be reduced.
func (s *Store) OpenThumbnail(ctx context.Context, userID uuid.UUID, key string) (*os.File, error) {
	if !IsValidKey(key) {
		return nil, ErrInvalidKey
	}
	photo := photoID{userID, key}
	file, err := s.root.Open(photo.thumbnailPath())
	if !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	err = s.createThumbnail(ctx, photo)
	if errors.Is(err, errNotReducible) || errors.Is(err, fs.ErrNotExist) {
		return s.OpenPhoto(ctx, userID, key)
	}
	if err != nil {
		return nil, fmt.Errorf("create thumbnail of %s: %w", photo.path(), err)
	}
	return s.root.Open(photo.thumbnailPath())
}

func (s *Store) createThumbnail(ctx context.Context, photo photoID) (err error) {
	if err := s.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.decodeSemaphore.Release(1)
	content, err := s.root.ReadFile(photo.path())
	if err != nil {
		return err
	}
	thumbnail, err := reduceJPEG(content)
	if err != nil {
		return err
	}

	temporaryPath := filepath.Join(temporaryDirectory, rand.Text())
	defer func() { err = errors.Join(err, s.root.RemoveAll(temporaryPath)) }()
	if err := s.writeFile(temporaryPath, thumbnail); err != nil {
		return err
	}
	// moveFile would recreate the directory of an account that was deleted meanwhile.
	return s.root.Rename(temporaryPath, photo.thumbnailPath())
}
