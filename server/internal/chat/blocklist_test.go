package chat_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/chat"
)

func loadBlocklist(t *testing.T, content string) (chat.Blocklist, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "blocklist.txt")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return chat.LoadBlocklist(path)
}

func TestBlocklistMatchesWholeWordsIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	blocklist, err := loadBlocklist(t, "\uFEFF# selling\r\nVendo\r\n\r\nmetà prezzo\r\n")
	require.NoError(t, err)

	for text, expected := range map[string]bool{
		"vendo":               true,
		"Lo VÉNDO!":           true,
		"ven\u200Bdo":         true,
		"ｖｅｎｄｏ":               true,
		"a meta\nprezzo":      true,
		"sto scrivendo":       false,
		"vendono":             false,
		"metà sigaro, prezzo": false,
		"selling":             false,
		"🍂":                   false,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, blocklist.Matches(text))
		})
	}
}

func TestLoadBlocklistRefusesAnotherEncoding(t *testing.T) {
	t.Parallel()

	_, err := loadBlocklist(t, "met\xe0")

	assert.EqualError(t, err, "CHAT_BLOCKLIST_FILE is not encoded in UTF-8")
}
