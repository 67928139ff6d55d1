package pricename

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	// Up to XXXIX, and the years of this century. A wider pattern would match "DI", "MI" and "MIX".
	romanNumeralPattern = regexp.MustCompile(`^(MM)?X{0,3}(IX|IV|V?I{0,3})$`)

	// Those without a vowel need no entry.
	initialisms     = strings.Fields("ADN ADV AJ AJF APL BA BII EC EMH EP LAT NYC OBS PCA USA XO")
	particles       = strings.Fields("AND BY DA DE DEL DES DI DU EN OF TO Y")
	ordinalSuffixes = strings.Fields("ST ND RD TH")
)

// Letters that touch a digit are a product code up to this length: "FT114", but "Vintage1990".
const maxCodeLetterCount = 3

// letterRun is a sequence of letters in an upper-case name, with the text on either side.
type letterRun struct {
	prefix, text, suffix string
}

func formatRun(run letterRun) string {
	switch {
	case run.isParticle(), run.isSizeSeparator(), run.isWordEnding():
		return strings.ToLower(run.text)
	case run.isInitialism(), run.isCode(), romanNumeralPattern.MatchString(run.text):
		return run.text
	default:
		return capitalizeWord(run.text)
	}
}

// isParticle matches a link between two words: "Flor de Oliva", "Spingarda d'Anghiari".
func (r letterRun) isParticle() bool {
	if !strings.HasSuffix(r.prefix, " ") {
		return false
	}
	switch r.text {
	case "D":
		return strings.HasPrefix(r.suffix, "'")
	case "THE":
		// Elsewhere it starts the name of a line: "Rocky Patel The Edge".
		return strings.HasSuffix(r.prefix, " OF ")
	default:
		return strings.HasPrefix(r.suffix, " ") && slices.Contains(particles, r.text)
	}
}

// isSizeSeparator matches "52x6" and "5 x 54".
func (r letterRun) isSizeSeparator() bool {
	return r.text == "X" && endsWithDigit(strings.TrimSpace(r.prefix)) && startsWithDigit(strings.TrimSpace(r.suffix))
}

// isWordEnding matches "King's" and "10th".
func (r letterRun) isWordEnding() bool {
	if r.text == "S" {
		return strings.HasSuffix(r.prefix, "'") || strings.HasSuffix(r.prefix, "’")
	}
	return endsWithDigit(r.prefix) && slices.Contains(ordinalSuffixes, r.text)
}

func (r letterRun) isInitialism() bool {
	hasOnlyConsonants := strings.Trim(r.text, "BCDFGHJKLMNPQRSTVWXZ") == ""
	return hasOnlyConsonants || slices.Contains(initialisms, r.text)
}

func (r letterRun) isCode() bool {
	return len(r.text) <= maxCodeLetterCount && (endsWithDigit(r.prefix) || startsWithDigit(r.suffix))
}

func startsWithDigit(text string) bool {
	character, _ := utf8.DecodeRuneInString(text)
	return unicode.IsDigit(character)
}

func endsWithDigit(text string) bool {
	character, _ := utf8.DecodeLastRuneInString(text)
	return unicode.IsDigit(character)
}

func capitalizeWord(word string) string {
	_, size := utf8.DecodeRuneInString(word)
	return strings.ToUpper(word[:size]) + strings.ToLower(word[size:])
}
