package database_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tercio/server/internal/database"
	"tercio/server/internal/database/databasetest"
)

func TestOpenSucceedsOnReplicasThatStartTogether(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateDatabase(t)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error {
			pool, err := database.Open(t.Context(), databaseURL)
			if err == nil {
				pool.Close()
			}
			return err
		})
	}

	assert.NoError(t, replicas.Wait())
}

func TestOpenNamesTheSettingForAMissingDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := strings.Replace(databasetest.CreateDatabase(t), "/tercio_test_", "/tercio_missing_", 1)

	_, err := database.Open(t.Context(), databaseURL)

	assert.ErrorContains(t, err, "connect to DATABASE_URL")
}

func TestOpenTakesThePoolSizeFromTheURL(t *testing.T) {
	t.Parallel()
	databaseURL, err := url.Parse(databasetest.CreateDatabase(t))
	require.NoError(t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", "3")
	databaseURL.RawQuery = query.Encode()

	pool, err := database.Open(t.Context(), databaseURL.String())

	require.NoError(t, err)
	defer pool.Close()
	assert.Equal(t, int32(3), pool.Config().MaxConns)
}

func TestPoolDoesNotPingALiveConnectionThatWasJustUsed(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	conn, err := pool.Acquire(t.Context())
	require.NoError(t, err)
	defer conn.Release()

	actual := pool.Config().ShouldPing(t.Context(), pgxpool.ShouldPingParams{Conn: conn.Conn()})

	assert.False(t, actual)
}
