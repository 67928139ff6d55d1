package csvtable

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"tercio/server/internal/catalogue/sourcefile"
)

// Row is one data row. Its Get methods add an invalid cell to the table's error list and return
// the zero value, so that a caller reads every cell and checks the list once.
type Row struct {
	table *Table
	line  int
	cells []string
}

// Range is an inclusive range of integers.
type Range struct {
	Min, Max int
}

// AddErrorf records an error in the cell of column. The message follows the column's name.
func (r Row) AddErrorf(column, format string, args ...any) {
	index := max(slices.Index(r.table.columns, column), 0)
	r.table.errs.Addf(r.getPosition(index), "%s %s", column, fmt.Sprintf(format, args...))
}

func (r Row) getPosition(cellIndex int) sourcefile.Position {
	return sourcefile.Position{File: r.table.file, Line: r.line, Column: cellIndex + 1}
}

// GetOptionalText returns the cell with its white space collapsed, or "" for an absent column.
func (r Row) GetOptionalText(column string) string {
	index := slices.Index(r.table.columns, column)
	if index < 0 {
		return ""
	}
	return r.cells[index]
}

// GetText returns a cell that must not be empty.
func (r Row) GetText(column string) string {
	text := r.GetOptionalText(column)
	if text == "" {
		r.AddErrorf(column, "is empty")
	}
	return text
}

// GetTranslations returns the non-empty cells of the prefix_<language> columns by language.
func (r Row) GetTranslations(prefix string) map[string]string {
	translations := map[string]string{}
	for index, column := range r.table.columns {
		if language, ok := strings.CutPrefix(column, prefix+"_"); ok && r.cells[index] != "" {
			translations[language] = r.cells[index]
		}
	}
	return translations
}

// GetInt returns a required integer. It accepts no separator, because "24.000" and "240,00" have
// different values in different locales.
func (r Row) GetInt(column string, allowed Range) int {
	text := r.GetText(column)
	if text == "" {
		return 0
	}
	value, err := strconv.Atoi(text)
	if err != nil || value < allowed.Min || value > allowed.Max {
		r.AddErrorf(column, "%q is not an integer from %d to %d in plain digits", text, allowed.Min, allowed.Max)
		return 0
	}
	return value
}

// GetOptionalInt is GetInt, but returns nil for an empty cell.
func (r Row) GetOptionalInt(column string, allowed Range) *int {
	if r.GetOptionalText(column) == "" {
		return nil
	}
	return new(r.GetInt(column, allowed))
}

// GetBool returns a required boolean. An Italian spreadsheet writes VERO and FALSO.
func (r Row) GetBool(column string) bool {
	text := r.GetText(column)
	switch strings.ToLower(text) {
	case "true", "vero", "yes", "sì", "si", "1":
		return true
	case "false", "falso", "no", "0", "":
		return false
	}
	r.AddErrorf(column, "%q is not true or false", text)
	return false
}

// A spreadsheet saves dates in its locale's order, which the file does not record.
var dateLayouts = []string{"2006-1-2", "2-1-2006", "1-2-2006"}

var dateSeparatorReplacer = strings.NewReplacer("/", "-", ".", "-")

// GetDate returns a required date. One with two readings, such as 04/12/2026, is valid only if the
// cell of hintColumn ends in one of them as YYYY-MM-DD.
func (r Row) GetDate(column, hintColumn string) time.Time {
	text := r.GetText(column)
	if text == "" {
		return time.Time{}
	}
	var dates []time.Time
	for _, layout := range dateLayouts {
		date, err := time.Parse(layout, dateSeparatorReplacer.Replace(text))
		if err != nil {
			continue
		}
		if strings.HasSuffix(r.GetOptionalText(hintColumn), date.Format(time.DateOnly)) {
			return date
		}
		dates = append(dates, date)
	}
	switch len(slices.CompactFunc(dates, time.Time.Equal)) {
	case 1:
		return dates[0]
	case 0:
		r.AddErrorf(column, "%q is not a date; use YYYY-MM-DD", text)
	default:
		r.AddErrorf(column, "%q has an ambiguous day and month; use YYYY-MM-DD", text)
	}
	return time.Time{}
}

// GetEnum returns the required member of values that the cell names. It ignores letter case and
// accepts a space for a hyphen.
func GetEnum[T ~string](row Row, column string, values []T) T {
	text := row.GetText(column)
	value := T(strings.ToLower(strings.ReplaceAll(text, " ", "-")))
	if text != "" && !slices.Contains(values, value) {
		row.AddErrorf(column, "%q is not one of %v", text, values)
		return ""
	}
	return value
}

// GetOptionalEnum is GetEnum, but returns nil for an empty cell.
func GetOptionalEnum[T ~string](row Row, column string, values []T) *T {
	if row.GetOptionalText(column) == "" {
		return nil
	}
	return new(GetEnum(row, column, values))
}
