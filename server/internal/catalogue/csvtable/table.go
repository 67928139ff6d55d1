// Package csvtable reads CSV files as spreadsheets save them, and validates their cells.
package csvtable

import (
	"encoding/csv"
	"errors"
	"io"
	"io/fs"
	"slices"
	"strings"

	"tercio/server/internal/catalogue/sourcefile"
)

// Schema names the columns of a file, in any order. Other columns are the editor's own.
type Schema struct {
	Required []string
	// Localized holds column prefixes: "history" allows history_en, history_it and so on.
	Localized []string
	// IsClosed rejects other columns, for a file that a command rewrites without them.
	IsClosed bool
}

// Table is the non-empty rows of one file.
type Table struct {
	Rows []Row

	file    string
	columns []string
	errs    *sourcefile.ErrorList
	// isComplete is false if a row, or the whole file, could not be read.
	isComplete bool
}

// Read parses file and adds every structural error to errs. The table of an unreadable file
// has no rows.
func Read(fsys fs.FS, file string, schema Schema, errs *sourcefile.ErrorList) *Table {
	table := &Table{file: file, errs: errs}
	text, ok := sourcefile.ReadText(fsys, file, errs)
	if !ok {
		return table
	}
	table.isComplete = true
	rows := table.parseRows(text, findSeparator(text, schema))

	// Only single-cell rows, such as a title, may precede the header. Skipping more would hide the
	// rows that a spreadsheet sorted above it.
	headerIndex := slices.IndexFunc(rows, func(row Row) bool { return countValues(row.cells) > 1 })
	if headerIndex < 0 {
		table.isComplete = false
		errs.Addf(sourcefile.Position{File: file, Line: 1, Column: 1},
			"no header row; expected the columns %s, separated by commas, semicolons or tabs",
			strings.Join(schema.Required, ", "))
		return table
	}
	if !table.readHeader(rows[headerIndex], schema) {
		table.isComplete = false
		return table
	}
	for _, row := range rows[headerIndex+1:] {
		table.addRow(row)
	}
	return table
}

func (t *Table) parseRows(text string, separator rune) []Row {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// With tabs as separators, trimming would drop empty cells.
	reader.TrimLeadingSpace = separator != '\t'

	var rows []Row
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			t.isComplete = false
			t.errs.Addf(sourcefile.Position{File: t.file, Line: parseError.StartLine, Column: len(cells) + 1},
				"%v; enclose the cell in quotes and double each quote inside it", parseError.Err)
			continue
		}
		for index, cell := range cells {
			cells[index] = strings.Join(strings.Fields(cell), " ")
		}
		if countValues(cells) > 0 {
			line, _ := reader.FieldPos(0)
			rows = append(rows, Row{table: t, line: line, cells: cells})
		}
	}
}

// addRow requires a cell for each column, since a missing or unquoted separator shifts values
// into other columns.
func (t *Table) addRow(row Row) {
	columnCount := len(t.columns)
	if len(row.cells) < columnCount || countValues(row.cells[columnCount:]) > 0 {
		t.isComplete = false
		t.errs.Addf(row.getPosition(min(len(row.cells), columnCount)),
			"row has %d cells, but the header has %d", len(row.cells), columnCount)
		return
	}
	t.Rows = append(t.Rows, row)
}

func countValues(cells []string) int {
	count := 0
	for _, cell := range cells {
		if cell != "" {
			count++
		}
	}
	return count
}
