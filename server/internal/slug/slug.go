// Package slug derives keys from names, so that names match whatever their letter case, accents
// and punctuation.
package slug

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FromName converts "José L. Piedra" to "jose-l-piedra".
func FromName(name string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(name))
	words := strings.FieldsFunc(unaccented, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(words, "-")
}

// ContainsWords reports whether the slug phrase occurs in the slug text as whole words.
func ContainsWords(text, phrase string) bool {
	return strings.Contains("-"+text+"-", "-"+phrase+"-")
}
