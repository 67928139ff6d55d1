package archive

import (
	"regexp"
	"slices"
	"strings"

	"tercio/server/internal/apigen"
	"tercio/server/internal/usertext"
)

// These rules match the app's services/text. Changing one needs a migration that resets indexed_revision.

const sortKeyNumberWidth = 8

var (
	digits = regexp.MustCompile(`\d+`)
	// "No. 4", "N.4", "N°4", "Nr 4" and "#4".
	numberPrefix = regexp.MustCompile(`(?:\bn[or]?[.°]*|#)\s*(\d)`)
	punctuation  = regexp.MustCompile(`[[:punct:]¡-¿\x{2010}-\x{2027}]+`)
)

// createSortKey ignores case and accents, and puts "No. 2" before "No. 10".
func createSortKey(text string) string {
	return digits.ReplaceAllStringFunc(usertext.Fold(text), func(number string) string {
		return strings.Repeat("0", max(0, sortKeyNumberWidth-len(number))) + number
	})
}

// createSearchKey returns the distinct words of tasting, each after a space. The name is also
// indexed with its punctuation removed, so that "aj" finds "A.J. Fernández".
func createSearchKey(tasting apigen.Tasting) string {
	name := tasting.Brand + " " + tasting.Name
	texts := []string{name, tasting.Vitola, tasting.Pairing, tasting.Overall}
	for _, note := range tasting.Phases {
		texts = append(texts, note.Notes)
	}
	words := slices.Concat(splitWords(name, ""), splitWords(strings.Join(texts, " "), " "))
	slices.Sort(words)
	return " " + strings.Join(slices.Compact(words), " ")
}

// createSearchPatterns returns one LIKE pattern for each word of search. LIKE's special characters
// are punctuation, so no word contains one.
func createSearchPatterns(search string) []string {
	patterns := []string{}
	for _, word := range splitWords(usertext.Normalize(search), " ") {
		patterns = append(patterns, "% "+word+"%")
	}
	slices.Sort(patterns)
	return slices.Compact(patterns)
}

func splitWords(text, punctuationReplacement string) []string {
	text = numberPrefix.ReplaceAllString(usertext.Fold(text), " no $1")
	return strings.Fields(punctuation.ReplaceAllString(text, punctuationReplacement))
}
