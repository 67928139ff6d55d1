package source

import (
	"io/fs"
	"os"
	"slices"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
)

// fixture is an editable copy of testdata/valid.
type fixture struct {
	t     *testing.T
	files fstest.MapFS
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{t: t, files: fstest.MapFS{}}
	fsys := os.DirFS("testdata/valid")
	require.NoError(t, fs.WalkDir(fsys, ".", func(file string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		data, err := fs.ReadFile(fsys, file)
		f.setFile(file, string(data))
		return err
	}))
	return f
}

func (f fixture) setFile(file, text string) {
	f.files[file] = &fstest.MapFile{Data: []byte(text)}
}

func (f fixture) appendRow(file, row string) {
	f.files[file].Data = append(f.files[file].Data, row+"\n"...)
}

// setCell counts lines from 1, the header included. The fixture's tables have no quoted cells.
func (f fixture) setCell(file string, line int, column, value string) {
	lines := strings.Split(string(f.files[file].Data), "\n")
	cells := strings.Split(lines[line-1], ",")
	cells[slices.Index(strings.Split(lines[0], ","), column)] = value
	lines[line-1] = strings.Join(cells, ",")
	f.setFile(file, strings.Join(lines, "\n"))
}

func (f fixture) buildCatalogue() apigen.Catalogue {
	f.t.Helper()
	file, err := Build(f.files)
	require.NoError(f.t, err)
	return file
}

func (f fixture) getBuildErrors() []string {
	f.t.Helper()
	_, err := Build(f.files)
	require.Error(f.t, err)
	// The first line is the error count.
	return strings.Split(err.Error(), "\n")[1:]
}

func (f fixture) assertSingleError(expected string) {
	f.t.Helper()
	messages := f.getBuildErrors()
	require.Len(f.t, messages, 1)
	assert.Contains(f.t, messages[0], expected)
}
