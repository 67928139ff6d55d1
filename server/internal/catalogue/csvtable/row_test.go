package csvtable

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/catalogue/sourcefile"
)

func readTestRow(cell string) (Row, *sourcefile.ErrorList) {
	table, errs := readTestTable("name;cell_value\nAlfa;" + cell)
	return table.Rows[0], errs
}

func TestGetIntRejectsSeparatorsAndValuesOutOfRange(t *testing.T) {
	for _, cell := range []string{"24.000", "240,00", "0", "100001", "ten"} {
		t.Run(cell, func(t *testing.T) {
			row, errs := readTestRow(cell)

			row.GetInt("cell_value", Range{Min: 1, Max: 100_000})

			expected := `t.csv:2:2: cell_value "` + cell + `" is not an integer from 1 to 100000 in plain digits`
			assert.Equal(t, []string{expected}, errs.Messages())
		})
	}
}

func TestGetBoolReadsEnglishAndItalianValues(t *testing.T) {
	for cell, expected := range map[string]bool{"true": true, "TRUE": true, "VERO": true, "false": false, "FALSO": false} {
		t.Run(cell, func(t *testing.T) {
			row, errs := readTestRow(cell)

			assert.Equal(t, expected, row.GetBool("cell_value"))
			assert.Empty(t, errs.Messages())
		})
	}
}

func TestGetBoolRejectsOtherText(t *testing.T) {
	row, errs := readTestRow("maybe")

	row.GetBool("cell_value")

	assert.Equal(t, []string{`t.csv:2:2: cell_value "maybe" is not true or false`}, errs.Messages())
}

func TestGetDateReadsUnambiguousDates(t *testing.T) {
	cases := map[string]string{
		"2026-12-04": "2026-12-04",
		"30/12/2026": "2026-12-30",
		"12/30/2026": "2026-12-30",
		"1.1.2027":   "2027-01-01",
	}
	for cell, expected := range cases {
		t.Run(cell, func(t *testing.T) {
			row, _ := readTestRow(cell)

			assert.Equal(t, expected, row.GetDate("cell_value", "name").Format(time.DateOnly))
		})
	}
}

func TestGetDateRejectsAmbiguousAndInvalidDates(t *testing.T) {
	cases := map[string]string{
		"04/12/2026": `t.csv:2:2: cell_value "04/12/2026" has an ambiguous day and month; use YYYY-MM-DD`,
		"2026-02-30": `t.csv:2:2: cell_value "2026-02-30" is not a date; use YYYY-MM-DD`,
	}
	for cell, expected := range cases {
		t.Run(cell, func(t *testing.T) {
			row, errs := readTestRow(cell)

			row.GetDate("cell_value", "name")

			assert.Equal(t, []string{expected}, errs.Messages())
		})
	}
}

func TestGetDateResolvesAmbiguityByHintColumn(t *testing.T) {
	table, _ := readTestTable("name,cell_value\nadm_sigari_2026-12-04,04/12/2026")

	assert.Equal(t, "2026-12-04", table.Rows[0].GetDate("cell_value", "name").Format(time.DateOnly))
}

func TestGetEnumIgnoresLetterCaseAndHyphens(t *testing.T) {
	row, _ := readTestRow("Hand Made")

	assert.Equal(t, "hand-made", GetEnum(row, "cell_value", []string{"hand-made", "mixed"}))
}
