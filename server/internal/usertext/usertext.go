// Package usertext validates text that users type.
package usertext

import (
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"
)

// Validate checks that text has 1 to maxLength code points and no NUL, which PostgreSQL cannot store.
func Validate(text string, maxLength int) error {
	if length := utf8.RuneCountInString(text); length < 1 || length > maxLength {
		return fmt.Errorf("has %d code points, expected 1 to %d", length, maxLength)
	}
	if strings.ContainsRune(text, 0) {
		return errors.New("contains a NUL character")
	}
	return nil
}
