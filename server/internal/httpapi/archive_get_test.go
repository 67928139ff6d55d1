package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

func newClientWithTwoPages(t *testing.T) client {
	t.Helper()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	for range 5 {
		fixture.StoreTastings(t, anna.user.ID, backendtest.BuildTastings(100, nil)...)
	}
	fixture.StoreTastings(t, anna.user.ID, backendtest.BuildTasting(object{"name": "Last"}))
	return anna
}

func TestGetArchiveListsOnlyChangesAfterTheCursor(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	cursor := anna.putTastings(t, backendtest.BuildTasting(object{"name": "Earlier"})).Cursor
	anna.putTastings(t,
		backendtest.BuildTasting(object{"name": "Later"}),
		backendtest.BuildTasting(object{"name": "Tombstone", "deleted": true}))

	actual := anna.getPage(t, cursor)

	assert.Equal(t, []string{"Later", "Tombstone"}, getNames(actual))
}

func TestGetArchiveReturns500RecordsAPage(t *testing.T) {
	t.Parallel()
	anna := newClientWithTwoPages(t)

	firstPage := anna.getPage(t, "")
	secondPage := anna.getPage(t, firstPage.Cursor)

	assert.Len(t, firstPage.Tastings, 500)
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, []string{"Last"}, getNames(secondPage))
	assert.False(t, secondPage.HasMore)
}

func TestETagOfAnUnfinishedDownloadIsStale(t *testing.T) {
	t.Parallel()
	anna := newClientWithTwoPages(t)

	etag := anna.getETag(t)

	requireStatus(t, anna.withHeader("If-None-Match", etag).send(t, "GET /archive", nil), http.StatusOK)
	upload := anna.withHeader("If-Match", etag).send(t, "PUT /archive", buildChanges())
	requireStatus(t, upload, http.StatusPreconditionFailed)
}

func TestGetArchiveReturns304OnlyForTheCurrentETag(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	staleETag := anna.getETag(t)
	cursor := anna.putTastings(t, backendtest.BuildTasting(nil)).Cursor
	etag := anna.getETag(t)

	for name, testCase := range map[string]struct {
		etag, query string
		expected    int
	}{
		"current":             {etag, "", http.StatusNotModified},
		"current with since":  {etag, "?since=" + cursor, http.StatusNotModified},
		"weakened by a proxy": {"W/" + etag, "", http.StatusNotModified},
		"stale":               {staleETag, "", http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			actual := anna.withHeader("If-None-Match", testCase.etag).send(t, "GET /archive"+testCase.query, nil)

			requireStatus(t, actual, testCase.expected)
		})
	}
}

func TestGetArchiveMovesTheCursorPastPurgedTombstones(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	cursor := anna.putTastings(t, backendtest.BuildTasting(nil)).Cursor
	expected := anna.putTastings(t, backendtest.BuildTasting(object{"deleted": true})).Cursor
	fixture.AdvanceClock(time.Hour)
	require.NoError(t, fixture.Archive.PurgeTombstones(t.Context(), time.Hour))

	actual := anna.getPage(t, cursor)

	assert.Empty(t, actual.Tastings)
	assert.Equal(t, expected, actual.Cursor)
}

func TestGetArchiveReturns410ForACursorOfAnotherEpoch(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	cursor := anna.getPage(t, "").Cursor
	_, err := fixture.Archive.RotateEpochs(t.Context())
	require.NoError(t, err)

	actual := anna.withHeader("If-None-Match", anna.getETag(t)).send(t, "GET /archive?since="+cursor, nil)

	requireError(t, actual, http.StatusGone, "cursor_expired")
}

func TestGetArchiveReturns410ForACursorAheadOfTheServer(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	cursor := anna.putTastings(t, backendtest.BuildTasting(nil)).Cursor
	fixture.ExecSQL(t, "DELETE FROM archive_records; UPDATE archives SET revision = 0")

	actual := anna.send(t, "GET /archive?since="+cursor, nil)

	requireError(t, actual, http.StatusGone, "cursor_expired")
}

func TestGetArchiveRefusesAMalformedCursor(t *testing.T) {
	t.Parallel()

	actual := newSignedInClient(t, backendtest.New(t)).send(t, "GET /archive?since=yesterday", nil)

	requireError(t, actual, http.StatusBadRequest, "invalid_request")
}
