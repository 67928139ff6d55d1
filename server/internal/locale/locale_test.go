package locale_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/locale"
)

func TestMatchLanguageSelectsThePreferredSupportedLanguage(t *testing.T) {
	t.Parallel()
	for header, expected := range map[string]locale.Language{
		"":               "en",
		"de":             "en",
		";;;":            "en",
		"en-GB,it;q=0.5": "en",
		"it-CH":          "it",
		"de,it;q=0.5":    "it",
	} {
		t.Run(header, func(t *testing.T) {
			assert.Equal(t, expected, locale.MatchLanguage(header))
		})
	}
}
