// Package backendtest builds a backend on a database of its own, with test data and a fake clock.
package backendtest

import (
	"crypto/rand"
	"encoding/json"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/apigen"
	"tercio/server/internal/backend"
	"tercio/server/internal/config"
	"tercio/server/internal/database"
	"tercio/server/internal/database/databasetest"
)

// Password is the password of every user that CreateUser creates.
const Password = "correct password"

// Fixture is a backend whose clock moves only in AdvanceClock.
type Fixture struct {
	*backend.Backend

	Config config.Config
	nowMs  atomic.Int64
}

// New returns a Fixture with only the required settings.
func New(tb testing.TB) *Fixture {
	tb.Helper()
	return NewWithConfig(tb, config.Config{})
}

// NewWithConfig returns a Fixture with the optional settings in cfg.
func NewWithConfig(tb testing.TB, cfg config.Config) *Fixture {
	tb.Helper()
	cfg.Database.URL = databasetest.CreateDatabase(tb)
	cfg.JWTSecret = rand.Text() + rand.Text()
	cfg.MediaDirectory = tb.TempDir()
	fixture := &Fixture{Config: cfg}
	fixture.nowMs.Store(time.Now().UnixMilli())
	fixture.Backend = OpenBackend(tb, cfg, fixture.Now)
	return fixture
}

// OpenBackend opens a backend with its own pool on an existing database. Both close when the test ends.
func OpenBackend(tb testing.TB, cfg config.Config, now func() time.Time) *backend.Backend {
	tb.Helper()
	pool, err := database.Open(tb.Context(), cfg.Database.URL)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	b, err := backend.Open(cfg, pool, now)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, b.Close()) })
	return b
}

// Now returns the time of the fake clock.
func (f *Fixture) Now() time.Time {
	return time.UnixMilli(f.nowMs.Load())
}

// AdvanceClock moves the fake clock forward.
func (f *Fixture) AdvanceClock(duration time.Duration) {
	f.nowMs.Add(duration.Milliseconds())
}

// CreateUser signs up a user with a random e-mail address and nickname.
func (f *Fixture) CreateUser(tb testing.TB) account.Session {
	tb.Helper()
	nickname := strings.ToLower(rand.Text()[:16])
	credentials := account.Credentials{Email: nickname + "@example.com", Password: Password}
	session, err := f.Accounts.SignUp(tb.Context(), credentials, nickname, "address of "+nickname)
	require.NoError(tb, err)
	return session
}

// StoreTastings adds up to 100 valid tastings to the user's archive.
func (f *Fixture) StoreTastings(tb testing.TB, userID uuid.UUID, tastings ...Object) {
	tb.Helper()
	f.storeRecords(tb, userID, tastings, nil)
}

// StoreListItems adds up to 100 valid list items to the user's archive.
func (f *Fixture) StoreListItems(tb testing.TB, userID uuid.UUID, items ...Object) {
	tb.Helper()
	f.storeRecords(tb, userID, nil, items)
}

func (f *Fixture) storeRecords(tb testing.TB, userID uuid.UUID, tastings, items []Object) {
	tb.Helper()
	changes := apigen.ArchiveChanges{Tastings: []json.RawMessage{}, ListItems: []json.RawMessage{}}
	for _, tasting := range tastings {
		changes.Tastings = append(changes.Tastings, EncodeJSON(tb, tasting))
	}
	for _, item := range items {
		changes.ListItems = append(changes.ListItems, EncodeJSON(tb, item))
	}
	result, err := f.Archive.ApplyChanges(tb.Context(), userID, f.GetLatestCursor(tb, userID), changes)
	require.NoError(tb, err)
	require.Empty(tb, result.Rejected)
}

// GetLatestCursor pages to the end of the user's archive.
func (f *Fixture) GetLatestCursor(tb testing.TB, userID uuid.UUID) string {
	tb.Helper()
	page := apigen.ArchivePage{HasMore: true}
	for page.HasMore {
		var err error
		page, err = f.Archive.ListChanges(tb.Context(), userID, page.Cursor, "")
		require.NoError(tb, err)
	}
	return page.Cursor
}

// StorePhoto adds a photo to the user's media and returns its key.
func (f *Fixture) StorePhoto(tb testing.TB, userID uuid.UUID) string {
	tb.Helper()
	key := NewPhotoKey()
	require.NoError(tb, f.Media.PutPhoto(tb.Context(), userID, key, EncodeJPEG(tb, 8)))
	return key
}

// SendMessage posts text to the chat, after advancing the clock past the user's rate limit.
func (f *Fixture) SendMessage(tb testing.TB, userID uuid.UUID, text string) apigen.ChatMessage {
	tb.Helper()
	f.AdvanceClock(3 * time.Second)
	message, err := f.Chat.SendMessage(tb.Context(), userID, apigen.NewChatMessage{ID: uuid.New(), Text: text})
	require.NoError(tb, err)
	return message
}

// ExecSQL arranges a state that the stores would take too long to reach.
func (f *Fixture) ExecSQL(tb testing.TB, sql string, args ...any) {
	tb.Helper()
	_, err := f.Pool.Exec(tb.Context(), sql, args...)
	require.NoError(tb, err)
}

// CountRows returns the number of rows in table.
func (f *Fixture) CountRows(tb testing.TB, table string) int {
	tb.Helper()
	var rowCount int
	require.NoError(tb, f.Pool.QueryRow(tb.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}
