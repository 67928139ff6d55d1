package pricelist

import (
	"regexp"
	"slices"
	"strings"
)

// A row whose name wraps has its code on one line, the name on two, and then the pack
// with the prices.
const maxWrappedLineCount = 4

var (
	codeLinePattern = regexp.MustCompile(`^\d+$`)
	rowStartPattern = regexp.MustCompile(`^\d+ `)
	rowEndPattern   = regexp.MustCompile(`,\d\d$`)
)

// splitRows returns the text of each table row of a page as one line, without the page header.
func splitRows(page string) []string {
	page = columnHeaderPattern.ReplaceAllString(page, "")
	page = dateHeaderPattern.ReplaceAllString(page, "")
	var lines []string
	for line := range strings.Lines(page) {
		if words := strings.Fields(line); len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}

	var rows []string
	for len(lines) > 0 {
		lineCount := countRowLines(lines)
		rows = append(rows, strings.Join(lines[:lineCount], " "))
		lines = lines[lineCount:]
	}
	return rows
}

// countRowLines returns the number of lines of the row that starts at lines[0]. An incomplete row
// ends before the next complete one, so that it never takes that row's price.
func countRowLines(lines []string) int {
	if !codeLinePattern.MatchString(lines[0]) {
		return 1
	}
	lines = lines[:min(len(lines), maxWrappedLineCount)]
	endIndex := slices.IndexFunc(lines, rowEndPattern.MatchString)
	switch {
	case endIndex < 0:
		return len(lines)
	case rowStartPattern.MatchString(lines[endIndex]):
		return endIndex
	default:
		return endIndex + 1
	}
}
