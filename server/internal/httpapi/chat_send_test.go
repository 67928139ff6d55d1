package httpapi_test

import (
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/config"
)

func (c client) postMessage(t *testing.T, id uuid.UUID, text string) response {
	t.Helper()
	return c.send(t, "POST /chat/messages", object{"id": id, "text": text})
}

func TestChatMessageHas1To500CodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)

	for name, testCase := range map[string]struct {
		text     string
		expected int
	}{
		"500 emoji":                 {strings.Repeat("🍂", 500), http.StatusCreated},
		"500 characters and spaces": {" " + strings.Repeat("a", 500) + "\n", http.StatusCreated},
		"501 emoji":                 {strings.Repeat("🍂", 501), http.StatusBadRequest},
		"only spaces":               {" \n", http.StatusBadRequest},
		"NUL character":             {"a\x00", http.StatusBadRequest},
	} {
		t.Run(name, func(t *testing.T) {
			actual := newSignedInClient(t, fixture).postMessage(t, uuid.New(), testCase.text)

			requireStatus(t, actual, testCase.expected)
		})
	}
}

func TestChatMessageHasNoEmailField(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	actual := decodeBody[object](t, anna.postMessage(t, uuid.New(), "Hello"), http.StatusCreated)

	assert.Equal(t, []string{"id", "nickname", "sentAt", "text", "userId"}, slices.Sorted(maps.Keys(actual)))
}

func TestChatAllowsOneMessageEvery3Seconds(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	anna.postMessage(t, uuid.New(), "First")

	fixture.AdvanceClock(1500 * time.Millisecond)
	early := anna.postMessage(t, uuid.New(), "Second")
	fixture.AdvanceClock(1500 * time.Millisecond)
	onTime := anna.postMessage(t, uuid.New(), "Second")

	requireError(t, early, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "2", early.Header().Get("Retry-After"))
	requireStatus(t, onTime, http.StatusCreated)
}

func TestChatRetryReturnsTheStoredMessageWithoutRateLimit(t *testing.T) {
	t.Parallel()
	anna, id := newSignedInClient(t, backendtest.New(t)), uuid.New()
	expected := decodeBody[apigen.ChatMessage](t, anna.postMessage(t, id, "Hello"), http.StatusCreated)

	actual := decodeBody[apigen.ChatMessage](t, anna.postMessage(t, id, "Hello"), http.StatusCreated)

	assert.Equal(t, expected, actual)
	assert.Equal(t, []apigen.ChatMessage{expected}, anna.getChatPage(t, "").Messages)
}

func TestChatRefusesTheIDOfAnotherUsersMessage(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	message := fixture.SendMessage(t, fixture.CreateUser(t).User.ID, "Hello")

	actual := newSignedInClient(t, fixture).postMessage(t, message.ID, "Replacement")

	requireError(t, actual, http.StatusBadRequest, "invalid_message")
}

func TestChatRetryDoesNotRestoreARemovedMessage(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	message := fixture.SendMessage(t, anna.user.ID, "Hello")
	removeMessage(t, fixture, message.ID)

	actual := anna.postMessage(t, message.ID, "Hello")

	requireError(t, actual, http.StatusBadRequest, "message_blocked")
}

func TestChatRefusesAWordOfTheBlocklist(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "blocklist.txt")
	require.NoError(t, os.WriteFile(path, []byte("vendo\n"), 0o600))
	anna := newSignedInClient(t, backendtest.NewWithConfig(t, config.Config{ChatBlocklistFile: path}))

	actual := anna.postMessage(t, uuid.New(), "Vendo una scatola")

	requireError(t, actual, http.StatusBadRequest, "message_blocked")
}
