package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/backend/backendtest"
)

func createResetToken(t *testing.T, fixture *backendtest.Fixture, user account.User) string {
	t.Helper()
	token, _, err := fixture.Accounts.CreateResetToken(t.Context(), user.ID)
	require.NoError(t, err)
	return token
}

func signIn(t *testing.T, fixture *backendtest.Fixture, user account.User, password string) error {
	t.Helper()
	_, err := fixture.Accounts.SignIn(t.Context(), account.Credentials{Email: user.Email, Password: password}, "192.0.2.1")
	return err
}

func TestResetPasswordReplacesThePassword(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	user := fixture.CreateUser(t).User

	err := fixture.Accounts.ResetPassword(t.Context(), createResetToken(t, fixture, user), "new password")

	require.NoError(t, err)
	require.NoError(t, signIn(t, fixture, user, "new password"))
	assert.ErrorIs(t, signIn(t, fixture, user, backendtest.Password), account.ErrInvalidCredentials)
}

func TestResetPasswordEndsAllSessions(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	user := fixture.CreateUser(t).User
	require.NoError(t, signIn(t, fixture, user, backendtest.Password))

	err := fixture.Accounts.ResetPassword(t.Context(), createResetToken(t, fixture, user), "new password")

	require.NoError(t, err)
	assert.Zero(t, fixture.CountRows(t, "sessions"))
}

func TestResetPasswordRevokesEveryTokenOfTheUser(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	user := fixture.CreateUser(t).User
	usedToken, otherToken := createResetToken(t, fixture, user), createResetToken(t, fixture, user)

	require.NoError(t, fixture.Accounts.ResetPassword(t.Context(), usedToken, "new password"))

	for _, token := range []string{usedToken, otherToken} {
		assert.ErrorIs(t, fixture.Accounts.ResetPassword(t.Context(), token, "other password"), account.ErrInvalidResetToken)
	}
}

func TestResetTokenExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	user := fixture.CreateUser(t).User

	for age, expected := range map[time.Duration]error{59 * time.Minute: nil, time.Hour: account.ErrInvalidResetToken} {
		t.Run(age.String(), func(t *testing.T) {
			token := createResetToken(t, fixture, user)
			fixture.AdvanceClock(age)

			assert.ErrorIs(t, fixture.Accounts.ResetPassword(t.Context(), token, "new password"), expected)
		})
	}
}

func TestResetTokenStaysValidAfterAnInvalidPassword(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	token := createResetToken(t, fixture, fixture.CreateUser(t).User)

	err := fixture.Accounts.ResetPassword(t.Context(), token, "short")

	require.ErrorIs(t, err, account.ErrInvalidPassword)
	assert.NoError(t, fixture.Accounts.ResetPassword(t.Context(), token, "new password"))
}
