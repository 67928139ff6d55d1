package csvtable

import (
	"regexp"
	"slices"
	"strings"
)

var localizedColumnPattern = regexp.MustCompile(`^(.+)_([a-z]{2})$`)

// findSeparator returns the separator that splits the header into known column names. A
// spreadsheet uses semicolons in locales with a decimal comma, such as Italy.
func findSeparator(text string, schema Schema) rune {
	isRequired := func(cell string) bool {
		return slices.Contains(schema.Required, normalizeColumnName(strings.ReplaceAll(cell, `"`, "")))
	}
	for line := range strings.Lines(text) {
		for _, separator := range ",;\t" {
			if slices.ContainsFunc(strings.Split(line, string(separator)), isRequired) {
				return separator
			}
		}
	}
	return ','
}

// normalizeColumnName converts "Ring Gauge" to "ring_gauge".
func normalizeColumnName(cell string) string {
	return strings.ToLower(strings.Join(strings.Fields(cell), "_"))
}

// readHeader sets the table's columns and reports whether every required one is present.
func (t *Table) readHeader(header Row, schema Schema) bool {
	for _, cell := range header.cells {
		t.columns = append(t.columns, normalizeColumnName(cell))
	}
	for t.columns[len(t.columns)-1] == "" {
		t.columns = t.columns[:len(t.columns)-1]
	}

	missing := slices.DeleteFunc(slices.Clone(schema.Required), func(column string) bool {
		return slices.Contains(t.columns, column)
	})
	if len(missing) > 0 {
		t.errs.Addf(header.getPosition(0), "header lacks required columns: %s", strings.Join(missing, ", "))
		return false
	}
	for index, column := range t.columns {
		switch {
		case column == "":
		case slices.Index(t.columns, column) < index:
			t.errs.Addf(header.getPosition(index), "duplicate column %q", column)
		case !schema.hasColumn(column):
			// Ignoring it would silently drop the values of a misspelt optional column.
			t.errs.Addf(header.getPosition(index), "unknown column %q; rename or delete it", column)
		}
	}
	return true
}

func (s Schema) hasColumn(column string) bool {
	if slices.Contains(s.Required, column) || slices.Contains(s.Optional, column) {
		return true
	}
	match := localizedColumnPattern.FindStringSubmatch(column)
	return match != nil && slices.Contains(s.Localized, match[1])
}
