package translation

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/locale"
)

var (
	placeholderPattern = regexp.MustCompile(`{{\.\w+}}`)
	keyLiteralPattern  = regexp.MustCompile(`"(([a-z]\w+)(?:\.\w+)+)"`)
)

func readFiles(t *testing.T, pattern string) (contentByName map[string][]byte) {
	t.Helper()
	paths, err := filepath.Glob(pattern)
	require.NoError(t, err)
	require.NotEmpty(t, paths, "no file matches %s", pattern)
	contentByName = map[string][]byte{}
	for _, path := range paths {
		contentByName[filepath.Base(path)], err = os.ReadFile(path)
		require.NoError(t, err)
	}
	return contentByName
}

// A plural message is a map, and any other a string.
func readMessages(t *testing.T, language locale.Language) (messages map[string]any) {
	t.Helper()
	content, err := localeFiles.ReadFile(fmt.Sprintf("locales/%s.json", language))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &messages))
	return messages
}

func listPlaceholdersByKey(messages map[string]any) map[string][]string {
	placeholdersByKey := map[string][]string{}
	for key, message := range messages {
		placeholders := placeholderPattern.FindAllString(fmt.Sprint(message), -1)
		slices.Sort(placeholders)
		placeholdersByKey[key] = slices.Compact(placeholders)
	}
	return placeholdersByKey
}

func TestItalianHasTheKeysAndPlaceholdersOfEnglish(t *testing.T) {
	t.Parallel()
	expected := listPlaceholdersByKey(readMessages(t, locale.English))

	actual := listPlaceholdersByKey(readMessages(t, locale.Italian))

	assert.Equal(t, expected, actual)
}

func TestEveryKeyInTheSourceHasAMessage(t *testing.T) {
	t.Parallel()
	messages := readMessages(t, locale.English)
	namespaces := map[string]bool{}
	for key := range messages {
		namespace, _, _ := strings.Cut(key, ".")
		namespaces[namespace] = true
	}

	for _, pattern := range []string{"../*.go", "../*/*.go", "../templates/*.html", "../templates/*/*.html"} {
		for name, content := range readFiles(t, pattern) {
			for _, match := range keyLiteralPattern.FindAllStringSubmatch(string(content), -1) {
				if key, namespace := match[1], match[2]; namespaces[namespace] && filepath.Ext(key) != ".html" {
					assert.NotNil(t, messages[key], "%s in %s", key, name)
				}
			}
		}
	}
}
