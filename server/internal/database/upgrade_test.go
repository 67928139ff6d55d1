package database_test

import (
	"os"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/archive"
	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/config"
	"tercio/server/internal/database/databasetest"
)

func restoreDump(t *testing.T, path string) (databaseURL string) {
	t.Helper()
	dump, err := os.ReadFile(path)
	require.NoError(t, err)
	databaseURL = databasetest.CreateDatabase(t)
	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = conn.Exec(t.Context(), string(dump))
	require.NoError(t, err)
	require.NoError(t, conn.Close(t.Context()))
	return databaseURL
}

func TestPopulatedDatabaseAtVersion5OpensWhole(t *testing.T) {
	t.Parallel()
	cfg := config.Config{JWTSecret: "secret", MediaDirectory: t.TempDir()}
	cfg.Database.URL = restoreDump(t, "testdata/version_5.sql")

	b := backendtest.OpenBackend(t, cfg, time.Now)

	credentials := account.Credentials{Email: "anna@example.com", Password: "correct password"}
	session, err := b.Accounts.SignIn(t.Context(), credentials, "192.0.2.1")
	require.NoError(t, err)

	t.Run("archive", func(t *testing.T) {
		page, err := b.Archive.ListChanges(t.Context(), session.User.ID, "", "")
		require.NoError(t, err)
		require.Len(t, page.Tastings, 4)
		require.Len(t, page.ListItems, 1)
		assert.Equal(t, "Even wrapper.", page.Tastings[0].Phases[0].Notes)
		assert.True(t, page.Tastings[3].Deleted)
		assert.Equal(t, 3, page.ListItems[0].Quantity)
	})
	t.Run("search", func(t *testing.T) {
		page, err := b.Archive.ListTastings(t.Context(), session.User.ID, archive.TastingQuery{Search: "partagas"})
		require.NoError(t, err)
		assert.Len(t, page.Tastings, 3)
	})
	t.Run("missing photos", func(t *testing.T) {
		keys, err := b.Archive.ListMissingPhotos(t.Context(), session.User.ID)
		require.NoError(t, err)
		assert.Equal(t, []string{"0e1f2a3b-4c5d-4e6f-8a7b-9c0d1e2f3a4b.jpg"}, keys)
	})
	t.Run("chat", func(t *testing.T) {
		page, err := b.Chat.ListLatest(t.Context())
		require.NoError(t, err)
		require.Len(t, page.Messages, 1)
		assert.Equal(t, "Buonasera", page.Messages[0].Text)
	})
	t.Run("cigar reports", func(t *testing.T) {
		groups, err := b.Reports.ListOpenGroups(t.Context())
		require.NoError(t, err)
		require.Len(t, groups, 1)
		assert.Equal(t, "Lusitanias", groups[0].Name)
	})
}
