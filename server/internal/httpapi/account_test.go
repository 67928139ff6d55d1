package httpapi_test

import (
	"errors"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func (c client) deleteAccount(t *testing.T) {
	t.Helper()
	requireStatus(t, c.send(t, "DELETE /account", object{"password": backendtest.Password}), http.StatusNoContent)
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	t.Parallel()
	phone := newSignedInClient(t, backendtest.New(t))
	signedIn := phone.signIn(t, phone.user.Email, backendtest.Password)
	tablet := phone.withToken(decodeBody[apigen.UserSession](t, signedIn, http.StatusOK).Token)

	requireStatus(t, phone.send(t, "POST /auth/logout", nil), http.StatusNoContent)

	requireError(t, phone.send(t, "GET /archive", nil), http.StatusUnauthorized, "unauthorized")
	requireStatus(t, tablet.send(t, "GET /archive", nil), http.StatusOK)
}

func TestDeleteAccountRevokesTheToken(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	anna.deleteAccount(t)

	requireError(t, anna.send(t, "GET /archive", nil), http.StatusUnauthorized, "unauthorized")
}

func TestRequestInProgressReturns401AfterItsAccountIsDeleted(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	bodiesByRoute := map[string][]byte{
		"PUT /archive":        []byte(`{"tastings": [], "listItems": []}`),
		"POST /chat/messages": []byte(`{"id": "00000000-0000-4000-8000-000000000001", "text": "Good evening"}`),

		"PUT /media/00000000-0000-4000-8000-000000000001.jpg": backendtest.EncodeJPEG(t, 8),
	}
	for route, body := range bodiesByRoute {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			anna := newSignedInClient(t, fixture).withHeader("If-Match", `"any"`)
			bodyReader, bodyWriter := io.Pipe()
			statuses := make(chan int)
			anna.sendAsync(t, route, bodyReader, statuses)
			// Write returns once the handler reads the body, which is after it has accepted the session.
			_, err := bodyWriter.Write(body[:1])
			require.NoError(t, err)

			anna.deleteAccount(t)
			_, err = bodyWriter.Write(body[1:])
			require.NoError(t, errors.Join(err, bodyWriter.Close()))

			assert.Equal(t, http.StatusUnauthorized, <-statuses)
		})
	}
}

func TestDeleteAccountRemovesOnlyThatUsersRows(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna, bruno := newSignedInClient(t, fixture), newSignedInClient(t, fixture)
	for _, owner := range []client{anna, bruno} {
		fixture.StoreTastings(t, owner.user.ID, backendtest.BuildTasting(nil))
		fixture.StorePhoto(t, owner.user.ID)
	}

	anna.deleteAccount(t)

	for _, table := range []string{"users", "sessions", "archives", "archive_records", "tasting_keys", "photos"} {
		assert.Equal(t, 1, fixture.CountRows(t, table), table)
	}
	assert.Len(t, bruno.getPage(t, "").Tastings, 1)
}

func TestDeleteAccountWithAWrongPasswordKeepsTheSession(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	actual := anna.send(t, "DELETE /account", object{"password": "wrong password"})

	requireError(t, actual, http.StatusForbidden, "wrong_password")
	requireStatus(t, anna.send(t, "GET /archive", nil), http.StatusOK)
}
