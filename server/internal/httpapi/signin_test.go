package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/config"
)

func (c client) signIn(t *testing.T, email, password string) response {
	t.Helper()
	return c.send(t, "POST /auth/login", object{"email": email, "password": password})
}

func (c client) failSignIn(t *testing.T, email string, attemptCount int) {
	t.Helper()
	for range attemptCount {
		requireStatus(t, c.signIn(t, email, "wrong password"), http.StatusUnauthorized)
	}
}

func TestSignInIgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	actual := anna.signIn(t, " "+strings.ToUpper(anna.user.Email), backendtest.Password)

	assert.Equal(t, anna.user, decodeBody[apigen.UserSession](t, actual, http.StatusOK).User)
}

func TestSignInAnswersUnknownEmailAndWrongPasswordAlike(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	wrongPassword := anna.signIn(t, anna.user.Email, "wrong password")
	unknownEmail := anna.signIn(t, "unknown@example.com", backendtest.Password)

	requireError(t, wrongPassword, http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestSignInRefusesTextAppendedToA72BytePassword(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)
	password := strings.Repeat("a", 72)
	requireStatus(t, anonymous.signUp(t, object{"email": "a@example.com", "password": password}), http.StatusCreated)

	actual := anonymous.signIn(t, "a@example.com", password+"b")

	requireError(t, actual, http.StatusUnauthorized, "invalid_credentials")
}

func TestSignInIsThrottledPerAccountUntilRetryAfter(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	anna.failSignIn(t, anna.user.Email, 10)

	throttled := anna.signIn(t, anna.user.Email, backendtest.Password)
	fixture.AdvanceClock(time.Minute)
	retried := anna.signIn(t, anna.user.Email, backendtest.Password)

	requireError(t, throttled, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", throttled.Header().Get("Retry-After"))
	requireStatus(t, retried, http.StatusOK)
}

func TestSignInIsThrottledPerClientAddress(t *testing.T) {
	t.Parallel()
	// httptest gives every request this remote address.
	proxy := newClient(t, backendtest.NewWithConfig(t, config.Config{TrustedProxies: []string{"192.0.2.1"}}).Backend)
	firstClient := proxy.withHeader("X-Forwarded-For", "198.51.100.1")
	secondClient := proxy.withHeader("X-Forwarded-For", "198.51.100.2")

	firstClient.failSignIn(t, "no address", 60)

	requireStatus(t, firstClient.signIn(t, "a@example.com", "password"), http.StatusTooManyRequests)
	requireStatus(t, secondClient.signIn(t, "a@example.com", "password"), http.StatusUnauthorized)
}
