package portal_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/config"
)

func TestPrivatePagesRequireASession(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	for _, path := range []string{
		"/portal/tastings", tastingPath, editPath, deletePath, "/portal/photos/" + backendtest.NewPhotoKey(),
		"/portal/thumbnails/" + backendtest.NewPhotoKey(),
		"/portal/humidor", "/portal/to-try", "/portal/account", "/portal/account/delete",
	} {
		assert.Equal(t, "/portal/login?next="+url.QueryEscape(path), fixture.openPage(t, path).uri)
	}
}

func TestPrivacyPageIsPublic(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))

	assert.Equal(t, "Privacy", fixture.openPage(t, "/portal/privacy").getText("h1"))
}

func TestSignInReturnsToTheRequestedPage(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	signInPage := fixture.openPage(t, "/portal/tastings?q=cedar&sort=name")

	actual := fixture.submitForm(t, signInPage, buildCredentials(fixture.user))

	assert.Equal(t, "/portal/tastings?q=cedar&sort=name", actual.uri)
}

func TestSignInRedirectsOnlyWithinThePortal(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	fixture.disableRedirects()
	for _, next := range []string{"https://other.invalid/portal/tastings", "//other.invalid", `/portal/../\other.invalid`} {
		actual := fixture.openPage(t, "/portal/login?next="+url.QueryEscape(next))

		assert.Equal(t, "/portal/tastings", actual.header.Get("Location"), next)
	}
}

func TestRefusedSignInKeepsOnlyTheEmail(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))

	actual := fixture.signIn(t, fixture.user.Email, "wrong password")

	assert.Equal(t, "That password doesn’t match this e-mail.", actual.getText("[role=alert]"))
	assert.Equal(t, fixture.user.Email, actual.getFormValues().Get("email"))
	assert.Empty(t, actual.getFormValues().Get("password"))
}

func TestSignInExplainsTheRateLimit(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	for range 10 {
		fixture.signIn(t, fixture.user.Email, "wrong password")
	}

	actual := fixture.signIn(t, fixture.user.Email, backendtest.Password)

	assert.Equal(t, http.StatusTooManyRequests, actual.status)
	assert.Contains(t, actual.getText("[role=alert]"), "Too many attempts")
}

func TestSessionCookieIsProtected(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		publicURL, forwardedProto string
		expectedSecure            bool
	}{
		"plain HTTP":       {"http://localhost:8080", "", false},
		"HTTPS public URL": {"https://tercio.example", "", true},
		"HTTPS proxy":      {"", "https", true},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newSignedOutFixture(t, backendtest.NewWithConfig(t, config.Config{PublicURL: testCase.publicURL}))
			fixture.header.Set("X-Forwarded-Proto", testCase.forwardedProto)
			fixture.disableRedirects()

			response := fixture.signIn(t, fixture.user.Email, backendtest.Password)

			cookie, err := http.ParseSetCookie(response.header.Get("Set-Cookie"))
			require.NoError(t, err)
			assert.True(t, cookie.HttpOnly)
			assert.Equal(t, http.SameSiteLaxMode, cookie.SameSite)
			assert.Equal(t, testCase.expectedSecure, cookie.Secure)
		})
	}
}

func TestSignOutRevokesOnlyTheBrowsersSession(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	require.Equal(t, 2, fixture.CountRows(t, "sessions"))

	actual := fixture.submitForm(t, fixture.openPage(t, "/portal/account"), nil)

	assert.Equal(t, "/portal/login", actual.uri)
	assert.Equal(t, 1, fixture.CountRows(t, "sessions"))
}

func TestConfirmationShowsOnce(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)

	first := fixture.submitForm(t, fixture.openPage(t, "/portal/account"), nil)
	second := fixture.openPage(t, first.uri)

	assert.Equal(t, "You have signed out.", first.getText("[role=status]"))
	assert.Empty(t, second.getText("[role=status]"))
}
