package chat

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"tercio/server/internal/slug"
)

// Blocklist matches whole words and phrases, ignoring case and accents. The zero value matches nothing.
type Blocklist struct {
	entries []string
}

// LoadBlocklist reads one word or phrase per line, skipping lines that start with "#".
// An empty path gives an empty list.
func LoadBlocklist(path string) (Blocklist, error) {
	if path == "" {
		return Blocklist{}, nil
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return Blocklist{}, fmt.Errorf("read CHAT_BLOCKLIST_FILE: %w", err)
	}
	if !utf8.Valid(content) {
		return Blocklist{}, errors.New("CHAT_BLOCKLIST_FILE is not encoded in UTF-8")
	}

	var blocklist Blocklist
	for line := range strings.Lines(strings.TrimPrefix(string(content), "\uFEFF")) {
		isComment := strings.HasPrefix(strings.TrimSpace(line), "#")
		if entry := normalizeWords(line); entry != "" && !isComment {
			blocklist.entries = append(blocklist.entries, entry)
		}
	}
	return blocklist, nil
}

// Matches reports whether text contains an entry of the list.
func (b Blocklist) Matches(text string) bool {
	words := normalizeWords(text)
	return slices.ContainsFunc(b.entries, func(entry string) bool { return slug.ContainsWords(words, entry) })
}

// normalizeWords also drops invisible characters and converts decorative letters, such as full-width ones.
func normalizeWords(text string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
	return slug.FromName(norm.NFKC.String(visible))
}
