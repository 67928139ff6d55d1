package csvtable

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/catalogue/sourcefile"
)

func readTestTable(text string) (*Table, *sourcefile.ErrorList) {
	errs := &sourcefile.ErrorList{}
	schema := Schema{Required: []string{"name", "cell_value"}, Localized: []string{"history"}}
	return Read(fstest.MapFS{"t.csv": {Data: []byte(text)}}, "t.csv", schema, errs), errs
}

func TestReadAcceptsSpreadsheetFormats(t *testing.T) {
	cases := map[string]string{
		"plain":               "name,cell_value\nRamón Allones,50\n",
		"byte-order mark":     "\uFEFFname,cell_value\nRamón Allones,50\n",
		"CRLF":                "name,cell_value\r\nRamón Allones,50\r\n",
		"semicolons":          "name;cell_value\nRamón Allones;50\n",
		"tabs":                "name\tcell_value\nRamón Allones\t50\n",
		"quoted cells":        "\"name\";\"cell_value\"\n\"Ramón Allones\";\"50\"",
		"empty rows":          "\nname,cell_value\n,\nRamón Allones,50\n \n,\n",
		"empty last columns":  "name,cell_value,,\nRamón Allones,50,,\n",
		"title row":           "Cigars, 2026;\nname;cell_value\nRamón Allones;50\n",
		"editor's own column": "name,remarks,cell_value\nRamón Allones,check,50\n",
		"reordered columns":   "cell_value,name\n50,Ramón Allones\n",
		"capitalized header":  "Name,Cell Value\nRamón Allones,50\n",
		"extra white space":   "name, cell_value\n Ramón \u00a0Allones , 50\n",
		"decomposed accents":  "name,cell_value\nRamo\u0301n Allones,50\n",
	}
	for name, text := range cases {
		t.Run(name, func(t *testing.T) {
			table, errs := readTestTable(text)

			require.NoError(t, errs.Err())
			require.Len(t, table.Rows, 1)
			assert.Equal(t, "Ramón Allones", table.Rows[0].GetText("name"))
			assert.Equal(t, "50", table.Rows[0].GetText("cell_value"))
		})
	}
}

func TestReadReportsStructuralErrorsByPosition(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"empty file":        {"", "t.csv:1:1: no header row"},
		"Windows-1252":      {"name,cell_value\nRam\xf3n,50\n", "t.csv:2:4: invalid UTF-8"},
		"control character": {"name,cell_value\na\x00,50\n", "t.csv:2:2: control character U+0000"},
		"no language code":  {"name,cell_value,history\n", `t.csv:1:3: unknown column "history"`},
		"missing column":    {"name,history_en\n", "t.csv:1:1: header lacks required columns: cell_value"},
		"row above header":  {"a,1\nname,cell_value\n", "t.csv:1:1: header lacks required columns"},
		"misspelt column":   {"name,cell_value,histroy_it\n", `t.csv:1:3: unknown column "histroy_it"`},
		"duplicate column":  {"name,cell_value,Name\n", `t.csv:1:3: duplicate column "name"`},
		"unquoted comma":    {"name,cell_value\n\na,b,1\n", "t.csv:3:3: row has 3 cells, but the header has 2"},
		"short row":         {"name,cell_value,history_en\na,1\n", "t.csv:2:3: row has 2 cells, but the header has 3"},
		"unclosed quote":    {"name,cell_value\na,\"1\nb,2\n", `t.csv:2:2: extraneous or missing "`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, errs := readTestTable(testCase.text)

			require.Len(t, errs.Messages(), 1)
			assert.Contains(t, errs.Messages()[0], testCase.expected)
		})
	}
}
