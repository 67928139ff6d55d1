package tastingform_test

import (
	"net/url"
	"os"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/locale"
	"tercio/server/internal/portal/tastingform"
	"tercio/server/internal/portal/translation"
)

// 00:30 on 15 July in Rome.
var now = time.Date(2026, time.July, 14, 22, 30, 0, 0, time.UTC)

func buildTasting() apigen.Tasting {
	return apigen.Tasting{Name: "Shorts", Brand: "Partagás", Currency: "EUR", PriceCents: new(1250)}
}

// fillForm opens the form of stored and submits it with one field changed.
func fillForm(t *testing.T, stored apigen.Tasting, fieldName string, values ...string) *tastingform.Form {
	t.Helper()
	form := newForm(t, stored)
	submitted := url.Values{}
	for name, field := range form.Fields {
		submitted.Set(name, field.Value)
	}
	submitted[fieldName] = values
	form.SetValues(submitted)
	return form
}

func newForm(t *testing.T, stored apigen.Tasting) *tastingform.Form {
	t.Helper()
	translator, err := translation.NewTranslator(locale.English)
	require.NoError(t, err)
	return tastingform.New(stored, translator, now)
}

func parseValidForm(t *testing.T, form *tastingform.Form) apigen.Tasting {
	t.Helper()
	edited, isValid := form.Parse()
	require.True(t, isValid)
	return edited
}

func TestParseExplainsAnInvalidField(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ field, value, expected string }{
		"blank name":       {"name", "  ", "Enter the cigar’s name."},
		"empty brand":      {"brand", "", "Enter the brand."},
		"long name":        {"name", strings.Repeat("a", 81), "Use at most 80 characters."},
		"long notes":       {"first.notes", strings.Repeat("a", 5001), "Use at most 5000 characters."},
		"long description": {"overall", strings.Repeat("a", 10001), "Use at most 10000 characters."},
		"impossible date":  {"tastedOn", "2026-02-30", "Choose a valid date."},
		"future date":      {"tastedOn", "2026-07-16", "The date can’t be in the future."},
		"ambiguous price":  {"priceCents", "1.234", "Enter a price with at most two decimals, such as 12.50."},
		"negative price":   {"priceCents", "-4", "The price can’t be negative."},
		"high price":       {"priceCents", "10000000", "The price must be below 10 million."},
		"low ring gauge":   {"ringGauge", "9", "Enter a whole number from 10 to 120."},
		"length as NaN":    {"lengthMm", "NaN", "Enter a length from 20 to 600."},
		"high score":       {"first.score", "11", "Enter a whole number from 0 to 10."},
		"unknown colour":   {"colour", "green", "Choose one of the options."},
		"country name":     {"country", "Cuba", "Choose one of the options."},
	} {
		t.Run(name, func(t *testing.T) {
			form := fillForm(t, buildTasting(), testCase.field, testCase.value)

			_, isValid := form.Parse()

			assert.False(t, isValid)
			assert.Equal(t, testCase.expected, form.Fields[testCase.field].Error)
		})
	}
}

func TestParseAcceptsADateThatHasBegunEastOfTheServer(t *testing.T) {
	t.Parallel()

	actual := parseValidForm(t, fillForm(t, buildTasting(), "tastedOn", "2026-07-15"))

	assert.Equal(t, "2026-07-15", actual.TastedOn.String())
}

func TestParseCountsCRLFAsOneCharacter(t *testing.T) {
	t.Parallel()

	actual := parseValidForm(t, fillForm(t, buildTasting(), "overall", strings.Repeat("a\r\n", 4999)+"aa"))

	assert.Equal(t, strings.Repeat("a\n", 4999)+"aa", actual.Overall)
}

func TestParseCountsAnEmojiAsOneCharacter(t *testing.T) {
	t.Parallel()

	actual := parseValidForm(t, fillForm(t, buildTasting(), "name", strings.Repeat("🍂", 80)))

	assert.Equal(t, strings.Repeat("🍂", 80), actual.Name)
}

func TestParseReadsAPriceAsTyped(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]*int{"19,99": new(1999), " € 12 ": new(1200), "0": new(0), " ": nil} {
		assert.Equal(t, expected, parseValidForm(t, fillForm(t, buildTasting(), "priceCents", text)).PriceCents)
	}
}

func TestParseRoundsALengthWithADecimalComma(t *testing.T) {
	t.Parallel()

	actual := parseValidForm(t, fillForm(t, buildTasting(), "lengthMm", "123,8"))

	assert.Equal(t, new(124), actual.LengthMm)
}

func TestParseKeepsAFutureDateThatThePhoneStored(t *testing.T) {
	t.Parallel()
	stored := buildTasting()
	stored.TastedOn.Time = time.Date(2030, time.January, 1, 0, 0, 0, 0, time.UTC)

	actual := parseValidForm(t, fillForm(t, stored, "overall", "Edited"))

	assert.Equal(t, "2030-01-01", actual.TastedOn.String())
}

func TestParseReplacesOnlyTheFlavoursThatHaveACheckbox(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ stored, checked, expected []string }{
		"unknown flavour": {[]string{"saffron", "oak"}, []string{"hay"}, []string{"hay", "saffron"}},
		"none checked":    {[]string{"oak"}, nil, []string{}},
	} {
		t.Run(name, func(t *testing.T) {
			stored := buildTasting()
			stored.Phases = []apigen.PhaseNote{{Phase: "first", Flavours: testCase.stored}}

			actual := parseValidForm(t, fillForm(t, stored, "first.flavours", testCase.checked...))

			assert.Equal(t, testCase.expected, actual.Phases[2].Flavours)
		})
	}
}

func TestFormOffersEveryFlavourThatHasAName(t *testing.T) {
	t.Parallel()
	messages, err := os.ReadFile("../translation/locales/en.json")
	require.NoError(t, err)
	var expected []string
	for _, match := range regexp.MustCompile(`"flavours\.names\.(\w+)"`).FindAllSubmatch(messages, -1) {
		expected = append(expected, string(match[1]))
	}

	var actual []string
	for _, option := range newForm(t, buildTasting()).Fields["first.flavours"].Options {
		actual = append(actual, option.Value)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestFormOffersCountriesInAlphabeticalOrder(t *testing.T) {
	t.Parallel()
	expected := []tastingform.Option{
		{Value: "", Label: "Not set"},
		{Value: "AF", Label: "Afghanistan"},
		{Value: "AX", Label: "Åland Islands"},
		{Value: "AL", Label: "Albania"},
	}

	assert.Equal(t, expected, newForm(t, buildTasting()).Fields["country"].Options[:4])
}
