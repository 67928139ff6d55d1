package pricelist

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// One page in ADM's layout, with fictional rows: a plain, a wrapped and an unreadable one.
	samplePDF   = "testdata/sigari.pdf"
	tableHeader = "adm_code,category,name,pack_size,pack_price_cents,valid_on,source_id\n"
	sampleRows  = "101,cigar,ALFA AÑEJO 52X6,20,24000,2026-12-30,adm_sigari_2026-12-30\n" +
		"102,cigar,BETA RISERVA SPECIALE EDIZIONE 2025,1,1000,2026-12-30,adm_sigari_2026-12-30\n"
)

func writeTestTable(tb testing.TB, text string) string {
	tb.Helper()
	tablePath := filepath.Join(tb.TempDir(), "prices.csv")
	require.NoError(tb, os.WriteFile(tablePath, []byte(text), 0o600))
	return tablePath
}

func assertFileText(t *testing.T, expected, path string) {
	t.Helper()
	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, expected, string(actual))
}

func TestImportCreatesTableFromPDF(t *testing.T) {
	tablePath := filepath.Join(t.TempDir(), "prices.csv")

	_, err := Import(t.Context(), tablePath, []string{samplePDF}, false)

	require.NoError(t, err)
	assertFileText(t, tableHeader+sampleRows, tablePath)
}

func TestImportMergesIntoTableSavedByItalianSpreadsheet(t *testing.T) {
	tablePath := writeTestTable(t, "\uFEFF"+strings.ReplaceAll(tableHeader, ",", ";")+"7;cigar;DELTA;5;500;14/10/2026;\r\n")

	_, err := Import(t.Context(), tablePath, []string{samplePDF}, false)

	require.NoError(t, err)
	assertFileText(t, tableHeader+"7,cigar,DELTA,5,500,2026-10-14,\n"+sampleRows, tablePath)
}

func TestImportLeavesTableUnchangedOnError(t *testing.T) {
	cases := map[string]struct{ table, secondPDF, expected string }{
		"invalid table": {tableHeader + "7,cigar,DELTA,5,,2026-10-14,\n", samplePDF, "prices.csv:2:5: pack_price_cents is empty"},
		"another table": {"id,name\n", samplePDF, "header lacks required columns"},
		"extra column":  {"remarks," + tableHeader, samplePDF, `unknown column "remarks"`},
		"missing PDF":   {tableHeader, "missing.pdf", "open missing.pdf"},
		"not a PDF":     {tableHeader, "import.go", "import.go: not a readable PDF"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			tablePath := writeTestTable(t, testCase.table)

			_, err := Import(t.Context(), tablePath, []string{samplePDF, testCase.secondPDF}, false)

			require.ErrorContains(t, err, testCase.expected)
			assertFileText(t, testCase.table, tablePath)
		})
	}
}

func TestImportNamesPopplerWhenPdftotextIsMissing(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := Import(t.Context(), writeTestTable(t, tableHeader), []string{samplePDF}, false)

	assert.ErrorContains(t, err, "install Poppler")
}

// BenchmarkImport measures every step between pdftotext and the final write.
func BenchmarkImport(b *testing.B) {
	for _, rowCount := range []int{3_300, 33_000} {
		b.Run(fmt.Sprintf("rows=%d", rowCount), func(b *testing.B) {
			var listRows, tableRows []string
			for code := 1; code <= rowCount; code++ {
				listRows = append(listRows, fmt.Sprintf("%d ALFA RISERVA ROBUSTO 50X5 da 20 pezzi 2.400,00 240,00", code))
				tableRows = append(tableRows, fmt.Sprintf("%d,cigar,ALFA RISERVA ROBUSTO 50X5,20,22000,2026-10-14,", code))
			}
			text := buildPage(listRows...)
			tablePath := writeTestTable(b, tableHeader+strings.Join(tableRows, "\n"))
			b.ReportAllocs()
			for b.Loop() {
				existing, err := readExistingPrices(tablePath)
				require.NoError(b, err)
				list, err := parseList(text)
				require.NoError(b, err)
				merged, _ := mergeLists(existing, []List{list}, false)
				_, err = encodeTable(merged)
				require.NoError(b, err)
			}
		})
	}
}
