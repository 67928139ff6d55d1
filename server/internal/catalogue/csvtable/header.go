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
		case !schema.allowsColumn(column):
			t.errs.Addf(header.getPosition(index), "unknown column %q; rename or delete it", column)
		}
	}
	return true
}

// allowsColumn rejects a misspelt translation column, whose values would be silently omitted.
func (s Schema) allowsColumn(column string) bool {
	if slices.Contains(s.Required, column) {
		return true
	}
	if match := localizedColumnPattern.FindStringSubmatch(column); match != nil {
		return slices.Contains(s.Localized, match[1])
	}
	prefix, _, _ := strings.Cut(column, "_")
	return !s.IsClosed && !slices.Contains(s.Localized, prefix)
}
