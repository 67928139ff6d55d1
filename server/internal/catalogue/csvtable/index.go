package csvtable

// Index holds the values of a table by a unique key, for other tables to refer to. Its methods
// ignore an empty key, whose cell is optional or already reported.
type Index[T any] struct {
	table   *Table
	entries map[string]indexEntry[T]
}

type indexEntry[T any] struct {
	value T
	line  int
}

// NewIndex returns an empty index of table.
func NewIndex[T any](table *Table) Index[T] {
	return Index[T]{table: table, entries: make(map[string]indexEntry[T], len(table.Rows))}
}

// Add stores value, or records an error in the row's column if an earlier row has the same key.
func (i Index[T]) Add(row Row, column, key string, value T) {
	if entry, ok := i.entries[key]; ok {
		row.AddErrorf(column, "%q is a duplicate of line %d", row.GetOptionalText(column), entry.line)
	} else if key != "" {
		i.entries[key] = indexEntry[T]{value: value, line: row.line}
	}
}

// Resolve returns the value of key, or records an error in the referring row's column.
func (i Index[T]) Resolve(row Row, column, key string) (T, bool) {
	if key != "" && i.IsMissing(key) {
		row.AddErrorf(column, "%q has no matching row in %s", row.GetOptionalText(column), i.table.file)
	}
	entry, ok := i.entries[key]
	return entry.value, ok
}

// IsMissing reports whether the table is known to lack key. That is unknown for a table with
// unreadable rows, which would otherwise cause an error at each reference to them.
func (i Index[T]) IsMissing(key string) bool {
	_, ok := i.entries[key]
	return !ok && i.table.isComplete
}
