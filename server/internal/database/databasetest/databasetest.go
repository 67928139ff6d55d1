// Package databasetest gives each test a database of its own on the server in DATABASE_URL.
package databasetest

import (
	"cmp"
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

// Without a user name, pgx connects as the system user.
const defaultDatabaseURL = "postgres://127.0.0.1:5432?sslmode=disable"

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
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(tb, err, "parse DATABASE_URL")
	// The database that DATABASE_URL names need not exist.
	databaseURL.Path = "/postgres"
	serverURL := databaseURL.String()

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
