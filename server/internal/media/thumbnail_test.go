package media_test

import (
	"bytes"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/media"
)

// photoFixture is a user with one photo key.
type photoFixture struct {
	*media.Store

	userID uuid.UUID
	key    string
}

func newPhotoFixture(t *testing.T) photoFixture {
	t.Helper()
	backend := backendtest.New(t)
	return photoFixture{Store: backend.Media, userID: backend.CreateUser(t).User.ID, key: backendtest.NewPhotoKey()}
}

func (f photoFixture) uploadPhoto(t *testing.T, content []byte) {
	t.Helper()
	require.NoError(t, f.PutPhoto(t.Context(), f.userID, f.key, content))
}

func (f photoFixture) getThumbnailWidth(t *testing.T) int {
	t.Helper()
	file, err := f.OpenThumbnail(t.Context(), f.userID, f.key)
	require.NoError(t, err)
	size, err := jpeg.DecodeConfig(file)
	require.NoError(t, err)
	require.NoError(t, file.Close())
	return size.Width
}

func repeatScan(photo []byte, scanCount int) []byte {
	scanStart, scanEnd := bytes.Index(photo, []byte{0xFF, 0xDA}), len(photo)-2
	return slices.Concat(photo[:scanStart], bytes.Repeat(photo[scanStart:scanEnd], scanCount), photo[scanEnd:])
}

func TestThumbnailIs640PixelsWide(t *testing.T) {
	t.Parallel()
	fixture := newPhotoFixture(t)
	fixture.uploadPhoto(t, backendtest.EncodeJPEG(t, 1600))

	assert.Equal(t, 640, fixture.getThumbnailWidth(t))
}

func TestThumbnailIsThePhotoItselfIfThatCannotBeReduced(t *testing.T) {
	t.Parallel()
	fixture := newPhotoFixture(t)
	for name, testCase := range map[string]struct {
		photo    []byte
		expected int
	}{
		"already small":   {backendtest.EncodeJPEG(t, 100), 100},
		"truncated":       {backendtest.EncodeJPEG(t, 800)[:1000], 800},
		"too many pixels": {backendtest.EncodeJPEG(t, 2401), 2401},
		"too many scans":  {repeatScan(backendtest.EncodeJPEG(t, 800), 33), 800},
	} {
		t.Run(name, func(t *testing.T) {
			fixture.uploadPhoto(t, testCase.photo)

			assert.Equal(t, testCase.expected, fixture.getThumbnailWidth(t))
		})
	}
}

func TestReplacingAPhotoDiscardsItsThumbnail(t *testing.T) {
	t.Parallel()
	fixture := newPhotoFixture(t)
	fixture.uploadPhoto(t, backendtest.EncodeJPEG(t, 800))
	require.Equal(t, 640, fixture.getThumbnailWidth(t))

	fixture.uploadPhoto(t, backendtest.EncodeJPEG(t, 100))

	assert.Equal(t, 100, fixture.getThumbnailWidth(t))
}

func TestPurgingAPhotoDeletesItsThumbnail(t *testing.T) {
	t.Parallel()
	fixture := newPhotoFixture(t)
	fixture.uploadPhoto(t, backendtest.EncodeJPEG(t, 800))
	require.Equal(t, 640, fixture.getThumbnailWidth(t))

	require.NoError(t, fixture.PurgeUnreferencedPhotos(t.Context(), 0))

	_, err := fixture.OpenThumbnail(t.Context(), fixture.userID, fixture.key)
	assert.ErrorIs(t, err, media.ErrNotFound)
}
