package portal_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

type object = backendtest.Object

const (
	tastingID   = "7b0c6f0e-3d52-4c1a-9a57-2f4e8d1b6c90"
	tastingPath = "/portal/tastings/" + tastingID
	editPath    = tastingPath + "/edit"
	deletePath  = tastingPath + "/delete"
)

// portalFixture is a user with a browser.
type portalFixture struct {
	*backendtest.Fixture
	*browser

	user account.User
}

func newSignedOutFixture(t *testing.T, backend *backendtest.Fixture) portalFixture {
	t.Helper()
	return portalFixture{Fixture: backend, browser: newBrowser(t, backend), user: backend.CreateUser(t).User}
}

func newSignedInFixture(t *testing.T) portalFixture {
	t.Helper()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	require.Equal(t, "/portal/tastings", fixture.signIn(t, fixture.user.Email, backendtest.Password).uri)
	return fixture
}

// newTastingFixture is signed in, with a tasting at tastingPath.
func newTastingFixture(t *testing.T, changes object) portalFixture {
	t.Helper()
	fixture := newSignedInFixture(t)
	fixture.uploadTasting(t, changes)
	return fixture
}

// uploadTasting stores a new version of the tasting at tastingPath, as a phone's sync does.
func (f portalFixture) uploadTasting(t *testing.T, changes object) {
	t.Helper()
	f.AdvanceClock(time.Second)
	tasting := backendtest.BuildTasting(object{"id": tastingID, "updatedAt": f.Now()})
	f.StoreTastings(t, f.user.ID, backendtest.MergeObjects(tasting, changes))
}

func (f portalFixture) getStoredTasting(t *testing.T) apigen.Tasting {
	t.Helper()
	tasting, err := f.Archive.GetTastingOrTombstone(t.Context(), f.user.ID, uuid.MustParse(tastingID))
	require.NoError(t, err)
	return tasting
}

func buildCredentials(user account.User) url.Values {
	return url.Values{"email": {user.Email}, "password": {backendtest.Password}}
}
