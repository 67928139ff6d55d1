package archive_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
	"tercio/server/internal/backend/backendtest"
)

// editFixture is an archive with one tasting.
type editFixture struct {
	*backendtest.Fixture

	userID    uuid.UUID
	tastingID uuid.UUID
}

func newEditFixture(t *testing.T) editFixture {
	t.Helper()
	fixture := editFixture{Fixture: backendtest.New(t), tastingID: uuid.New()}
	fixture.userID = fixture.CreateUser(t).User.ID
	fixture.uploadVersion(t, fixture.Now().Add(-time.Hour))
	return fixture
}

func (f editFixture) uploadVersion(t *testing.T, updatedAt time.Time) {
	t.Helper()
	f.StoreTastings(t, f.userID, backendtest.BuildTasting(backendtest.Object{"id": f.tastingID, "updatedAt": updatedAt}))
}

func (f editFixture) getTasting(t *testing.T) apigen.Tasting {
	t.Helper()
	tasting, err := f.Archive.GetTasting(t.Context(), f.userID, f.tastingID)
	require.NoError(t, err)
	return tasting
}

func (f editFixture) getOnlyChange(t *testing.T, since string) apigen.Tasting {
	t.Helper()
	page, err := f.Archive.ListChanges(t.Context(), f.userID, since, "")
	require.NoError(t, err)
	require.Len(t, page.Tastings, 1)
	return page.Tastings[0]
}

func TestUpdateTastingReachesTheNextSync(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	cursor := fixture.GetLatestCursor(t, fixture.userID)
	edited := fixture.getTasting(t)
	edited.Overall = "Edited"

	require.NoError(t, fixture.Archive.UpdateTasting(t.Context(), fixture.userID, edited))

	actual := fixture.getOnlyChange(t, cursor)
	assert.Equal(t, "Edited", actual.Overall)
	assert.WithinDuration(t, fixture.Now(), actual.UpdatedAt.Time, 0)
}

func TestUpdateTastingSupersedesAVersionFromTheFuture(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	nextYear := fixture.Now().AddDate(1, 0, 0)
	fixture.uploadVersion(t, nextYear)

	require.NoError(t, fixture.Archive.UpdateTasting(t.Context(), fixture.userID, fixture.getTasting(t)))

	assert.WithinDuration(t, nextYear.Add(time.Millisecond), fixture.getTasting(t).UpdatedAt.Time, 0)
}

func TestUpdateTastingRefusesAnEditOfAnOlderVersion(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	edited := fixture.getTasting(t)
	fixture.uploadVersion(t, fixture.Now().Add(-time.Minute))

	err := fixture.Archive.UpdateTasting(t.Context(), fixture.userID, edited)

	assert.ErrorIs(t, err, archive.ErrEditConflict)
}

func TestUpdateTastingNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	edited := fixture.getTasting(t)
	edited.Phases = []apigen.PhaseNote{{Phase: "first", Score: new(11), Flavours: []string{}}}

	err := fixture.Archive.UpdateTasting(t.Context(), fixture.userID, edited)

	var actual *archive.FieldError
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, "phases.0.score", actual.Field)
}

func TestDeleteTastingReachesTheNextSyncAsATombstone(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	cursor := fixture.GetLatestCursor(t, fixture.userID)

	require.NoError(t, fixture.Archive.DeleteTasting(t.Context(), fixture.userID, fixture.getTasting(t)))

	assert.True(t, fixture.getOnlyChange(t, cursor).Deleted)
}

func TestDeleteTastingRefusesAnOlderVersion(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	olderVersion := fixture.getTasting(t)
	fixture.uploadVersion(t, fixture.Now().Add(-time.Minute))

	err := fixture.Archive.DeleteTasting(t.Context(), fixture.userID, olderVersion)

	assert.ErrorIs(t, err, archive.ErrEditConflict)
}

func TestAnotherUsersTastingIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	otherUserID := fixture.CreateUser(t).User.ID

	_, getErr := fixture.Archive.GetTasting(t.Context(), otherUserID, fixture.tastingID)
	updateErr := fixture.Archive.UpdateTasting(t.Context(), otherUserID, fixture.getTasting(t))
	deleteErr := fixture.Archive.DeleteTasting(t.Context(), otherUserID, fixture.getTasting(t))

	for _, err := range []error{getErr, updateErr, deleteErr} {
		assert.ErrorIs(t, err, archive.ErrNotFound)
	}
}

func TestListTastingsReturnsOnlyTheUsersLiveTastings(t *testing.T) {
	t.Parallel()
	fixture := newEditFixture(t)
	fixture.StoreTastings(t, fixture.userID, backendtest.BuildTasting(backendtest.Object{"deleted": true}))
	fixture.StoreTastings(t, fixture.CreateUser(t).User.ID, backendtest.BuildTasting(nil))

	actual, err := fixture.Archive.ListTastings(t.Context(), fixture.userID, archive.TastingQuery{})

	require.NoError(t, err)
	assert.Equal(t, []apigen.Tasting{fixture.getTasting(t)}, actual.Tastings)
}
