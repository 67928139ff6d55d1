package catalogue

import (
	"bytes"
	"compress/gzip"
	"io"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/database/databasetest"
)

func newTestStore(t *testing.T, publishedVersions ...int) *Store {
	t.Helper()
	store := NewStore(databasetest.NewPool(t))
	for _, version := range publishedVersions {
		_, err := store.Publish(t.Context(), buildTestFile(t, version))
		require.NoError(t, err)
	}
	return store
}

func TestGetNewerThanReturnsLatestFileCompressed(t *testing.T) {
	t.Parallel()
	store := newTestStore(t, 2, 3)

	gzipBody, err := store.GetNewerThan(t.Context(), 1)

	require.NoError(t, err)
	reader, err := gzip.NewReader(bytes.NewReader(gzipBody))
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, buildTestFile(t, 3), actual)
}

func TestGetNewerThanReturnsErrNoNewerVersionForCurrentClient(t *testing.T) {
	t.Parallel()
	store := newTestStore(t, 2)

	for _, version := range []int{2, 3, math.MaxInt} {
		_, err := store.GetNewerThan(t.Context(), version)

		assert.ErrorIs(t, err, ErrNoNewerVersion, "version=%d", version)
	}
}

func TestPublishRejectsVersionThatIsNotNewer(t *testing.T) {
	t.Parallel()
	store := newTestStore(t, 2)

	for _, version := range []int{1, 2} {
		_, err := store.Publish(t.Context(), buildTestFile(t, version))

		assert.ErrorIs(t, err, ErrVersionNotNewer, "version=%d", version)
	}
}

func TestPublishStoresNothingForInvalidFile(t *testing.T) {
	t.Parallel()
	store := newTestStore(t)

	_, err := store.Publish(t.Context(), []byte(`{"version": 1}`))

	require.ErrorContains(t, err, "invalid catalogue file")
	_, err = store.GetNewerThan(t.Context(), 0)
	assert.ErrorIs(t, err, ErrNoNewerVersion)
}
