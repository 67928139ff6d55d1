package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

func TestPutArchiveKeepsTheLaterVersion(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)

	for name, testCase := range map[string]struct{ updatedAt, expected string }{
		"later":                            {"2026-03-01T12:00:00.001Z", "Incoming"},
		"equal":                            {"2026-03-01T12:00:00.000Z", "Stored"},
		"equal in another time zone":       {"2026-03-01T13:00:00+01:00", "Stored"},
		"later by less than a millisecond": {"2026-03-01T12:00:00.0009Z", "Stored"},
		"earlier":                          {"2026-03-01T11:59:59.999Z", "Stored"},
	} {
		t.Run(name, func(t *testing.T) {
			anna, id := newSignedInClient(t, fixture), uuid.NewString()
			anna.putTastings(t,
				backendtest.BuildTasting(object{"id": id, "name": "Stored", "updatedAt": "2026-03-01T12:00:00.000Z"}))

			anna.putTastings(t,
				backendtest.BuildTasting(object{"id": id, "name": "Incoming", "updatedAt": testCase.updatedAt}))

			assert.Equal(t, []string{testCase.expected}, getNames(anna.getPage(t, "")))
		})
	}
}

func TestPutArchiveKeepsTheLaterOfTwoVersionsInOneBatch(t *testing.T) {
	t.Parallel()
	anna, id := newSignedInClient(t, backendtest.New(t)), uuid.NewString()

	anna.putTastings(t,
		backendtest.BuildTasting(object{"id": id, "name": "Later", "updatedAt": "2026-03-02T12:00:00.000Z"}),
		backendtest.BuildTasting(object{"id": id, "name": "Earlier", "updatedAt": "2026-03-01T12:00:00.000Z"}))

	assert.Equal(t, []string{"Later"}, getNames(anna.getPage(t, "")))
}

func TestPutArchiveReturnsTheNewETag(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	actual := anna.putArchive(t, buildChanges(backendtest.BuildTasting(nil)))

	assert.Equal(t, anna.getETag(t), actual.Header().Get("ETag"))
}

func TestPutArchiveReturns428WithoutIfMatch(t *testing.T) {
	t.Parallel()

	actual := newSignedInClient(t, backendtest.New(t)).send(t, "PUT /archive", buildChanges())

	requireError(t, actual, http.StatusPreconditionRequired, "etag_required")
}

func TestPutArchiveReturns412ForAnETagOfAnotherEpoch(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	etag := anna.getETag(t)
	_, err := fixture.Archive.RotateEpochs(t.Context())
	require.NoError(t, err)

	actual := anna.withHeader("If-Match", etag).send(t, "PUT /archive", buildChanges(backendtest.BuildTasting(nil)))

	requireError(t, actual, http.StatusPreconditionFailed, "etag_stale")
	assert.Empty(t, anna.getPage(t, "").Tastings)
}

func TestOneOfTwoConcurrentPutsWithOneETagSucceeds(t *testing.T) {
	t.Parallel()
	const roundCount = 20
	anna := newSignedInClient(t, backendtest.New(t))

	for range roundCount {
		phone := anna.withHeader("If-Match", anna.getETag(t))
		statuses := make(chan int, 2)

		phone.sendAsync(t, "PUT /archive", buildChanges(backendtest.BuildTasting(nil)), statuses)
		phone.sendAsync(t, "PUT /archive", buildChanges(backendtest.BuildTasting(nil)), statuses)

		actual := []int{<-statuses, <-statuses}
		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusPreconditionFailed}, actual)
	}
	assert.Len(t, anna.getPage(t, "").Tastings, roundCount)
}

func TestUsersKeepSeparateRecordsUnderTheSameID(t *testing.T) {
	t.Parallel()
	fixture, id := backendtest.New(t), uuid.NewString()
	anna, bruno := newSignedInClient(t, fixture), newSignedInClient(t, fixture)
	anna.putTastings(t, backendtest.BuildTasting(object{"id": id, "name": "Anna's"}))

	bruno.putTastings(t,
		backendtest.BuildTasting(object{"id": id, "name": "Bruno's", "updatedAt": "2026-12-01T12:00:00.000Z"}))

	assert.Equal(t, []string{"Anna's"}, getNames(anna.getPage(t, "")))
	assert.Equal(t, []string{"Bruno's"}, getNames(bruno.getPage(t, "")))
}

func TestPutArchiveAtTheRecordQuotaAcceptsOnlyEdits(t *testing.T) {
	t.Parallel()
	fixture, id := backendtest.New(t), uuid.NewString()
	anna := newSignedInClient(t, fixture)
	fixture.ExecSQL(t, "UPDATE archives SET record_count = 49999")
	anna.putTastings(t, backendtest.BuildTasting(object{"id": id}))

	actual := anna.putTastings(t,
		backendtest.BuildTasting(object{"name": "New"}),
		backendtest.BuildTasting(object{"id": id, "name": "Edited", "updatedAt": "2026-12-01T12:00:00.000Z"}))

	require.Len(t, actual.Rejected, 1)
	assert.EqualValues(t, "record_quota_exceeded", actual.Rejected[0].Code)
	assert.Equal(t, []string{"Edited"}, getNames(anna.getPage(t, "")))
}
