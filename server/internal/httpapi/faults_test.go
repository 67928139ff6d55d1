package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

// withNewReplica returns the same client on a backend that shares only the database and the media directory.
func (c client) withNewReplica(t *testing.T, fixture *backendtest.Fixture) client {
	t.Helper()
	c.handler = newClient(t, backendtest.OpenBackend(t, fixture.Config, fixture.Now)).handler
	return c
}

func terminateConnections(t *testing.T, fixture *backendtest.Fixture) {
	t.Helper()
	conn, err := pgx.ConnectConfig(t.Context(), fixture.Pool.Config().ConnConfig)
	require.NoError(t, err)
	_, err = conn.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
	require.NoError(t, err)
	require.NoError(t, conn.Close(t.Context()))
}

func TestSyncCompletesWithRequestsAlternatingBetweenReplicas(t *testing.T) {
	t.Parallel()
	fixture, key, photo := backendtest.New(t), backendtest.NewPhotoKey(), backendtest.EncodeJPEG(t, 8)
	first := newSignedInClient(t, fixture)
	second := first.withNewReplica(t, fixture)
	changes := buildChanges(backendtest.BuildTasting(object{"name": "Shared", "photoRemoteKey": key}))

	second.withHeader("If-Match", first.getETag(t)).send(t, "PUT /archive", changes)
	second.putPhoto(t, first.getMissingPhotos(t)[0], photo)

	assert.Equal(t, []string{"Shared"}, getNames(first.getPage(t, "")))
	assert.Equal(t, photo, first.send(t, "GET /media/"+key, nil).Body.Bytes())
}

func TestNextSyncCompletesAfterTheDatabaseDropsItsConnections(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	anna.putTastings(t, backendtest.BuildTasting(object{"name": "Before"}))

	terminateConnections(t, fixture)
	anna.putTastings(t, backendtest.BuildTasting(object{"name": "After"}))

	assert.Equal(t, []string{"Before", "After"}, getNames(anna.getPage(t, "")))
}

func TestPutArchiveStoresNothingIfTheDatabaseFailsMidBatch(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	fixture.ExecSQL(t, "ALTER TABLE archive_records ADD CHECK (revision < 2)")

	actual := anna.putArchive(t, buildChanges(backendtest.BuildTastings(2, nil)...))

	requireStatus(t, actual, http.StatusInternalServerError)
	assert.Zero(t, fixture.CountRows(t, "archive_records"))
}
