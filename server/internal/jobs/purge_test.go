package jobs

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

func purgeAfterDays(t *testing.T, fixture *backendtest.Fixture, dayCount int) {
	t.Helper()
	fixture.AdvanceClock(time.Duration(dayCount) * 24 * time.Hour)
	worker := &purgeWorker{backend: fixture.Backend}
	require.NoError(t, worker.Work(t.Context(), nil))
}

func TestPurgeDeletesATombstone90DaysAfterItWasReceived(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	tombstone := backendtest.BuildTasting(backendtest.Object{"deleted": true, "updatedAt": "2001-01-01T00:00:00.000Z"})
	fixture.StoreTastings(t, fixture.CreateUser(t).User.ID, tombstone, backendtest.BuildTasting(nil))

	purgeAfterDays(t, fixture, 89)
	recordCountOnDay89 := fixture.CountRows(t, "archive_records")
	purgeAfterDays(t, fixture, 1)

	assert.Equal(t, 2, recordCountOnDay89)
	assert.Equal(t, 1, fixture.CountRows(t, "archive_records"))
}

func TestPurgeDeletesAPhotoUnreferencedFor90Days(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	userID := fixture.CreateUser(t).User.ID
	key := fixture.StorePhoto(t, userID)
	fixture.StoreTastings(t, userID, backendtest.BuildTasting(backendtest.Object{"photoRemoteKey": key, "deleted": true}))
	purgeAfterDays(t, fixture, 0)

	purgeAfterDays(t, fixture, 89)
	photoCountOnDay89 := fixture.CountRows(t, "photos")
	purgeAfterDays(t, fixture, 1)

	assert.Equal(t, 1, photoCountOnDay89)
	assert.NoFileExists(t, filepath.Join(fixture.Config.MediaDirectory, userID.String(), key))
}

func TestPurgeKeepsAPhotoThatIsReferencedAgain(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	userID := fixture.CreateUser(t).User.ID
	key := fixture.StorePhoto(t, userID)
	purgeAfterDays(t, fixture, 0)
	fixture.StoreTastings(t, userID, backendtest.BuildTasting(backendtest.Object{"photoRemoteKey": key}))

	purgeAfterDays(t, fixture, 90)

	assert.FileExists(t, filepath.Join(fixture.Config.MediaDirectory, userID.String(), key))
}

func TestPurgeReleasesTheQuotas(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	userID := fixture.CreateUser(t).User.ID
	fixture.StorePhoto(t, userID)
	fixture.StoreTastings(t, userID, backendtest.BuildTasting(backendtest.Object{"deleted": true}))
	purgeAfterDays(t, fixture, 0)

	purgeAfterDays(t, fixture, 90)

	var recordCount, photoBytes int
	row := fixture.Pool.QueryRow(t.Context(), "SELECT record_count, photo_bytes FROM archives")
	require.NoError(t, row.Scan(&recordCount, &photoBytes))
	assert.Zero(t, recordCount)
	assert.Zero(t, photoBytes)
}

func TestPurgeRemovesOnlyAbandonedTemporaryFiles(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	recentPath := filepath.Join(fixture.Config.MediaDirectory, "tmp", "recent")
	abandonedPath := filepath.Join(fixture.Config.MediaDirectory, "tmp", "abandoned")
	require.NoError(t, os.WriteFile(recentPath, nil, 0o600))
	require.NoError(t, os.WriteFile(abandonedPath, nil, 0o600))
	require.NoError(t, os.Chtimes(abandonedPath, time.Time{}, fixture.Now().Add(-25*time.Hour)))

	purgeAfterDays(t, fixture, 0)

	assert.FileExists(t, recentPath)
	assert.NoFileExists(t, abandonedPath)
}
