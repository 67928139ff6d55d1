package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertest"
	"github.com/stretchr/testify/assert"

	"tercio/server/internal/account"
	"tercio/server/internal/backend/backendtest"
)

func (c client) requestReset(t *testing.T, email string) response {
	t.Helper()
	return c.send(t, "POST /auth/password-reset", object{"email": email})
}

func TestPasswordResetQueuesMailInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	fixture, _ := backendtest.NewWithMail(t)
	anna := newSignedInClient(t, fixture)

	actual := anna.withHeader("Accept-Language", "it-IT,it;q=0.9,en;q=0.8").requestReset(t, anna.user.Email)

	requireStatus(t, actual, http.StatusAccepted)
	job := rivertest.RequireInserted(t.Context(), t, riverpgxv5.New(fixture.Pool), account.ResetMailArgs{}, nil)
	assert.Equal(t, account.ResetMailArgs{UserID: anna.user.ID, Language: "it"}, job.Args)
}

func TestPasswordResetAcceptsAnUnknownEmailWithoutQueueingMail(t *testing.T) {
	t.Parallel()
	fixture, _ := backendtest.NewWithMail(t)

	actual := newClient(t, fixture.Backend).requestReset(t, "unknown@example.com")

	requireStatus(t, actual, http.StatusAccepted)
	assert.Zero(t, fixture.CountRows(t, "river_job"))
}

func TestPasswordResetIsThrottledPerEmail(t *testing.T) {
	t.Parallel()
	fixture, _ := backendtest.NewWithMail(t)
	anonymous := newClient(t, fixture.Backend)
	for range 3 {
		requireStatus(t, anonymous.requestReset(t, "anna@example.com"), http.StatusAccepted)
	}

	actual := anonymous.requestReset(t, "ANNA@example.com")

	requireError(t, actual, http.StatusTooManyRequests, "rate_limited")
}

func TestPasswordResetIsUnavailableWithoutSMTPURL(t *testing.T) {
	t.Parallel()

	actual := newClient(t, backendtest.New(t).Backend).requestReset(t, "anna@example.com")

	requireError(t, actual, http.StatusServiceUnavailable, "password_reset_unavailable")
}
