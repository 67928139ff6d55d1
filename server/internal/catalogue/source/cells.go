package source

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/language"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
)

// The limits of the Tasting schema in openapi.yaml. The app copies a cigar's values into a
// tasting, which must always be valid.
const (
	maxIDLength        = 160
	maxShortTextLength = 80
)

var (
	ringGaugeRange = csvtable.Range{Min: 10, Max: 120}
	lengthMmRange  = csvtable.Range{Min: 20, Max: 600}
)

var idPattern = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)

var shapes = []apigen.Shape{
	apigen.ShapeParejo, apigen.ShapeTorpedo, apigen.ShapePerfecto,
	apigen.ShapeFigurado, apigen.ShapeCulebra, apigen.ShapeTuscan,
}

func getID(row csvtable.Row, column string) string {
	id := strings.ToLower(row.GetText(column))
	if id != "" && !idPattern.MatchString(id) {
		row.AddErrorf(column, "%q must be words of a-z and 0-9, joined by hyphens", id)
	}
	validateLength(row, column, id, maxIDLength)
	return id
}

func getShortText(row csvtable.Row, column string) string {
	text := row.GetText(column)
	validateLength(row, column, text, maxShortTextLength)
	return text
}

func getCountryCode(row csvtable.Row, column string) string {
	code := strings.ToUpper(row.GetText(column))
	if code == "" {
		return ""
	}
	// Canonicalize rejects reserved aliases, such as UK for GB.
	region, err := language.ParseRegion(code)
	if err != nil || !region.IsCountry() || region.Canonicalize().String() != code {
		row.AddErrorf(column, "%q is not a two-letter ISO 3166 country code", row.GetText(column))
		return ""
	}
	return code
}

// getOptional returns nil for an empty cell, and otherwise the result of getValue.
func getOptional(row csvtable.Row, column string, getValue func(csvtable.Row, string) string) *string {
	if row.GetOptionalText(column) == "" {
		return nil
	}
	return new(getValue(row, column))
}

// getLocalizedText returns the prefix_<language> cells, of which the English one is required.
func getLocalizedText(row csvtable.Row, prefix string) apigen.LocalizedText {
	text := apigen.LocalizedText{En: row.GetText(prefix + "_" + fallbackLanguage)}
	for languageCode, translation := range row.GetTranslations(prefix) {
		setTranslation(&text, languageCode, translation)
	}
	return text
}

func validateLength(row csvtable.Row, column, text string, maxLength int) {
	if length := utf8.RuneCountInString(text); length > maxLength {
		row.AddErrorf(column, "%.20q… has %d characters, but the limit is %d", text, length, maxLength)
	}
}
