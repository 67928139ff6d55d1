// Package sourcefile reads the text files that catalogue editors maintain, and collects their
// errors by position.
package sourcefile

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"
)

// Position locates an error. Line and Column start at 1, and are 0 for an error of the whole
// file. Column counts cells in a parsed CSV row, and characters otherwise.
type Position struct {
	File   string
	Line   int
	Column int
}

// FindPosition converts a byte offset in text to a Position.
func FindPosition(file, text string, offset int) Position {
	prefix := text[:offset]
	lineStart := strings.LastIndexByte(prefix, '\n') + 1
	return Position{
		File:   file,
		Line:   strings.Count(prefix, "\n") + 1,
		Column: utf8.RuneCountInString(prefix[lineStart:]) + 1,
	}
}

func (p Position) String() string {
	if p.Line == 0 {
		return p.File
	}
	return fmt.Sprintf("%s:%d:%d", p.File, p.Line, p.Column)
}

// ErrorList collects errors, so that one run reports all of them. The zero value is empty.
type ErrorList struct {
	entries []errorEntry
}

type errorEntry struct {
	Position
	message string
}

// Addf records an error at position.
func (l *ErrorList) Addf(position Position, format string, args ...any) {
	l.entries = append(l.entries, errorEntry{position, fmt.Sprintf(format, args...)})
}

// Messages returns one "file:line:column: message" string per error, in file order.
func (l *ErrorList) Messages() []string {
	entries := slices.SortedStableFunc(slices.Values(l.entries), func(a, b errorEntry) int {
		return cmp.Or(cmp.Compare(a.File, b.File), a.Line-b.Line, a.Column-b.Column)
	})
	var messages []string
	for _, entry := range entries {
		messages = append(messages, fmt.Sprintf("%s: %s", entry.Position, entry.message))
	}
	return messages
}

// Err returns an error of the count and then one line per message, or nil if the list is empty.
func (l *ErrorList) Err() error {
	switch messages := l.Messages(); len(messages) {
	case 0:
		return nil
	case 1:
		return fmt.Errorf("1 error\n%s", messages[0])
	default:
		return fmt.Errorf("%d errors\n%s", len(messages), strings.Join(messages, "\n"))
	}
}
