package translation

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/locale"
)

func newTranslators(t *testing.T) (english, italian *Translator) {
	t.Helper()
	english, err := NewTranslator(locale.English)
	require.NoError(t, err)
	italian, err = NewTranslator(locale.Italian)
	require.NoError(t, err)
	return english, italian
}

func TestDatesFollowTheLanguage(t *testing.T) {
	t.Parallel()
	english, italian := newTranslators(t)
	date := time.Date(2027, time.January, 6, 0, 0, 0, 0, time.UTC)

	assert.Equal(t, "6 Jan 2027", english.FormatDate(date))
	assert.Equal(t, "6 gen 2027", italian.FormatDate(date))
	assert.Equal(t, "6 gennaio 2027", italian.FormatLongDate(date))
}

func TestPricesFollowTheLanguage(t *testing.T) {
	t.Parallel()
	english, italian := newTranslators(t)
	for _, testCase := range []struct{ currency, expectedEnglish, expectedItalian string }{
		{"EUR", "€12,345.60", "12.345,60\u00a0€"},
		{"CHF", "CHF\u00a012,345.60", "12.345,60\u00a0CHF"},
		{"QQQ", "QQQ\u00a012,345.60", "12.345,60\u00a0QQQ"},
	} {
		assert.Equal(t, testCase.expectedEnglish, english.FormatPrice(1234560, testCase.currency))
		assert.Equal(t, testCase.expectedItalian, italian.FormatPrice(1234560, testCase.currency))
	}
}

func TestFormatCountryNeverShowsACode(t *testing.T) {
	t.Parallel()
	_, italian := newTranslators(t)

	for code, expected := range map[string]string{"DO": "Repubblica Dominicana", "": "", "ZZ": "", "QQ": ""} {
		assert.Equal(t, expected, italian.FormatCountry(code))
	}
}

func TestFormatSizeShowsTheKnownDimensions(t *testing.T) {
	t.Parallel()
	english, _ := newTranslators(t)

	assert.Equal(t, "50 × 124 mm", english.FormatSize(new(50), new(124)))
	assert.Equal(t, "Ring gauge 50", english.FormatSize(new(50), nil))
	assert.Equal(t, "124 mm", english.FormatSize(nil, new(124)))
	assert.Empty(t, english.FormatSize(nil, nil))
}

func TestFormatShapeTranslatesOnlyKnownShapes(t *testing.T) {
	t.Parallel()
	_, italian := newTranslators(t)

	assert.Equal(t, "Toscano", italian.FormatShape("tuscan"))
	assert.Equal(t, "Box-pressed", italian.FormatShape("Box-pressed"))
}

func TestListFlavourNamesOmitsUnknownIDs(t *testing.T) {
	t.Parallel()
	_, italian := newTranslators(t)

	assert.Equal(t, []string{"Pepe nero"}, italian.ListFlavourNames([]string{"saffron", "blackPepper"}))
}
