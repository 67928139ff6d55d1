package portal_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

func openResetLink(t *testing.T, fixture portalFixture) page {
	t.Helper()
	token, _, err := fixture.Accounts.CreateResetToken(t.Context(), fixture.user.ID)
	require.NoError(t, err)
	return fixture.openPage(t, "/portal/reset-password?token="+token)
}

func requestReset(t *testing.T, fixture portalFixture, email string) page {
	t.Helper()
	return fixture.submitForm(t, fixture.openPage(t, "/portal/forgot-password"), url.Values{"email": {email}})
}

func newMailFixture(t *testing.T) portalFixture {
	t.Helper()
	backend, _ := backendtest.NewWithMail(t)
	return newSignedOutFixture(t, backend)
}

func TestForgotPasswordQueuesAnEmailInTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	fixture := newMailFixture(t)
	fixture.header.Set("Accept-Language", "it-IT")

	requestReset(t, fixture, fixture.user.Email)

	var actual string
	require.NoError(t, fixture.Pool.QueryRow(t.Context(), `SELECT args ->> 'language' FROM river_job`).Scan(&actual))
	assert.Equal(t, "it", actual)
}

func TestForgotPasswordDoesNotRevealAnUnknownEmail(t *testing.T) {
	t.Parallel()

	actual := requestReset(t, newMailFixture(t), "nobody@example.com")

	assert.Equal(t, "Check your inbox", actual.getText("h1"))
}

func TestForgotPasswordExplainsAnInvalidEmail(t *testing.T) {
	t.Parallel()

	actual := requestReset(t, newMailFixture(t), "anna")

	assert.Equal(t, "Enter an address such as you@example.com.", actual.getText("[role=alert]"))
}

func TestForgotPasswordIsUnavailableWithoutSMTP(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))

	assert.Equal(t, "Password reset is unavailable", fixture.openPage(t, "/portal/forgot-password").getText("h1"))
}

func TestResetPasswordSignsOutOtherBrowsers(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)

	newBrowser(t, fixture.Fixture).submitForm(t, openResetLink(t, fixture), url.Values{"password": {"new password"}})

	assert.Equal(t, "Welcome back", fixture.openPage(t, "/portal/tastings").getText("h1"))
}

func TestResetPasswordAcceptsASecondAttemptAfterAShortPassword(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	refused := fixture.submitForm(t, openResetLink(t, fixture), url.Values{"password": {"short"}})
	require.Contains(t, refused.getText("[role=alert]"), "Use 8 to 72 characters")

	fixture.submitForm(t, refused, url.Values{"password": {"new password"}})

	assert.Equal(t, "/portal/tastings", fixture.signIn(t, fixture.user.Email, "new password").uri)
}

func TestResetLinkWorksOnce(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	form := openResetLink(t, fixture)
	fixture.submitForm(t, form, url.Values{"password": {"new password"}})

	actual := fixture.submitForm(t, form, url.Values{"password": {"another password"}})

	assert.Equal(t, "This link no longer works", actual.getText("h1"))
}

func TestResetLinkExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	fixture := newSignedOutFixture(t, backendtest.New(t))
	link := openResetLink(t, fixture).uri

	fixture.AdvanceClock(time.Hour)

	assert.Equal(t, "This link no longer works", fixture.openPage(t, link).getText("h1"))
}
