package translation

import (
	"encoding/json"
	"fmt"
	"maps"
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

const appLocaleDirectory = "../../../../i18n/locales"

var (
	placeholderPattern = regexp.MustCompile(`{{\.\w+}}`)
	// The keys that name a stored value.
	vocabularyKeyPattern = regexp.MustCompile(
		`^(flavours|phases|cigar\.(colours|manufactures|shapes)|sheet\.(strengths|draws|burns))\.`)
	keyLiteralPattern = regexp.MustCompile(`"(([a-z]\w+)(?:\.\w+)+)"`)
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

// readPortalMessages merges the files whose name matches namePattern. A plural message is a map.
func readPortalMessages(t *testing.T, namePattern string, language locale.Language) map[string]any {
	t.Helper()
	messages := map[string]any{}
	for _, content := range readFiles(t, fmt.Sprintf("locales/%s.%s.json", namePattern, language)) {
		require.NoError(t, json.Unmarshal(content, &messages))
	}
	return messages
}

// readAppMessages converts the app's nested keys and its placeholders to the portal's form.
func readAppMessages(t *testing.T, language locale.Language) map[string]any {
	t.Helper()
	messages := map[string]any{}
	for name, content := range readFiles(t, filepath.Join(appLocaleDirectory, string(language), "*.json")) {
		var namespace any
		require.NoError(t, json.Unmarshal(content, &namespace))
		flattenMessages(messages, strings.TrimSuffix(name, ".json"), namespace)
	}
	return messages
}

func flattenMessages(messages map[string]any, key string, node any) {
	switch node := node.(type) {
	case string:
		messages[key] = strings.ReplaceAll(node, "{{", "{{.")
	case map[string]any:
		for name, child := range node {
			flattenMessages(messages, key+"."+name, child)
		}
	}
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
	expected := listPlaceholdersByKey(readPortalMessages(t, "*", locale.English))

	actual := listPlaceholdersByKey(readPortalMessages(t, "*", locale.Italian))

	assert.Equal(t, expected, actual)
}

func TestSharedMessagesHaveTheAppsText(t *testing.T) {
	t.Parallel()
	for _, language := range locale.ListLanguages() {
		appMessages := readAppMessages(t, language)
		for key, actual := range readPortalMessages(t, "app", language) {
			assert.Equal(t, appMessages[key], actual, "%s in locales/app.%s.json", key, language)
		}
	}
}

func TestEveryFlavourAndEnumValueOfTheAppHasAName(t *testing.T) {
	t.Parallel()
	portalMessages := readPortalMessages(t, "app", locale.English)
	missingMessages := readAppMessages(t, locale.English)

	maps.DeleteFunc(missingMessages, func(key string, _ any) bool {
		return !vocabularyKeyPattern.MatchString(key) || portalMessages[key] != nil
	})

	assert.Empty(t, missingMessages)
}

func TestEveryKeyInTheSourceHasAMessage(t *testing.T) {
	t.Parallel()
	messages := readPortalMessages(t, "*", locale.English)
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
