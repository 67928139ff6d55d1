package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var controlCharacterReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x00", "")

// Normalize converts each line break to LF, since browsers submit CRLF. It removes NUL and invalid
// UTF-8, which PostgreSQL cannot store.
func Normalize(text string) string {
	return controlCharacterReplacer.Replace(strings.ToValidUTF8(text, ""))
}

// Fold returns text in lower case and without accents, as the app's foldText does.
func Fold(text string) string {
	return strings.Map(func(character rune) rune {
		if isCombiningAccent := character >= '\u0300' && character <= '\u036f'; isCombiningAccent {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}
