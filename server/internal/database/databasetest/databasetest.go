// Package databasetest gives each test a database of its own on the server in DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/database"
)

// NewPool returns a pool on a new, migrated database that is dropped when the test ends.
func NewPool(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	pool, err := database.Open(tb.Context(), CreateDatabase(tb))
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

// CreateDatabase returns the URL of a new, empty database that is dropped when the test ends.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	serverURL := os.Getenv("DATABASE_URL")
	require.NotEmpty(tb, serverURL, "DATABASE_URL must name a PostgreSQL server on which the tests may create databases")
	databaseURL, err := url.Parse(serverURL)
	require.NoError(tb, err, "parse DATABASE_URL")

	name := "tercio_test_" + strings.ToLower(rand.Text())
	execStatement(tb, serverURL, "CREATE DATABASE "+name)
	tb.Cleanup(func() { execStatement(tb, serverURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func execStatement(tb testing.TB, serverURL, statement string) {
	tb.Helper()
	// The test's context is already cancelled when cleanup functions run.
	ctx := context.WithoutCancel(tb.Context())
	conn, err := pgx.Connect(ctx, serverURL)
	require.NoError(tb, err, "connect to the PostgreSQL server in DATABASE_URL")
	defer func() { require.NoError(tb, conn.Close(ctx)) }()

	_, err = conn.Exec(ctx, statement)
	require.NoError(tb, err, "%s on the server in DATABASE_URL", statement)
}
