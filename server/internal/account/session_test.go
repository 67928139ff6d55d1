package account_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/backend/backendtest"
)

const day = 24 * time.Hour

func TestSessionInRegularUseDoesNotExpire(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	expected := fixture.CreateUser(t)

	for range 5 {
		fixture.AdvanceClock(179 * day)
		actual, err := fixture.Accounts.Authenticate(t.Context(), expected.Token)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestSessionExpiresAfter180IdleDays(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	session := fixture.CreateUser(t)
	fixture.AdvanceClock(180 * day)

	_, err := fixture.Accounts.Authenticate(t.Context(), session.Token)

	assert.ErrorIs(t, err, account.ErrInvalidSession)
}

func TestSignOutRevokesATokenThatAnotherReplicaHasAccepted(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	replica := backendtest.OpenBackend(t, fixture.Config, fixture.Now)
	session := fixture.CreateUser(t)
	_, err := replica.Accounts.Authenticate(t.Context(), session.Token)
	require.NoError(t, err)

	require.NoError(t, fixture.Accounts.SignOut(t.Context(), session))

	_, err = replica.Accounts.Authenticate(t.Context(), session.Token)
	assert.ErrorIs(t, err, account.ErrInvalidSession)
}

func TestAuthenticateDoesNotRenewASessionWithinADay(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	session := fixture.CreateUser(t)
	expected := fixture.Now().Add(180 * day)
	fixture.AdvanceClock(23 * time.Hour)

	_, err := fixture.Accounts.Authenticate(t.Context(), session.Token)

	require.NoError(t, err)
	var actual time.Time
	require.NoError(t, fixture.Pool.QueryRow(t.Context(), "SELECT expires_at FROM sessions").Scan(&actual))
	assert.WithinDuration(t, expected, actual, 0)
}

func TestAuthenticateRefusesATokenWithoutTheServersSignature(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	claims := jwt.RegisteredClaims{ID: fixture.CreateUser(t).ID.String()}

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret of at least 32 bytes"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		t.Run(method.Alg(), func(t *testing.T) {
			token, err := jwt.NewWithClaims(method, claims).SignedString(key)
			require.NoError(t, err)

			_, err = fixture.Accounts.Authenticate(t.Context(), token)

			assert.ErrorIs(t, err, account.ErrInvalidSession)
		})
	}
}

func TestPurgeExpiredSessionsKeepsValidOnes(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	fixture.CreateUser(t)
	fixture.AdvanceClock(180 * day)
	valid := fixture.CreateUser(t)

	require.NoError(t, fixture.Accounts.PurgeExpiredSessions(t.Context()))

	assert.Equal(t, 1, fixture.CountRows(t, "sessions"))
	_, err := fixture.Accounts.Authenticate(t.Context(), valid.Token)
	assert.NoError(t, err)
}
