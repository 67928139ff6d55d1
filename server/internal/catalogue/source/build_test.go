package source

import (
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/catalogue"
)

func encodeFixture(f fixture) []byte {
	f.tb.Helper()
	data, err := catalogue.Encode(f.buildCatalogue())
	require.NoError(f.tb, err)
	return data
}

func TestProjectCatalogueMatchesOpenAPISchema(t *testing.T) {
	data := encodeFixture(loadFixture(t, projectSourceDirectory))

	_, err := catalogue.Decode(data)

	assert.NoError(t, err)
}

func TestBuildIsDeterministic(t *testing.T) {
	f := loadFixture(t, projectSourceDirectory)

	first, second := encodeFixture(f), encodeFixture(f)

	assert.True(t, bytes.Equal(first, second))
}

func TestBuildReadsVersion(t *testing.T) {
	assert.Equal(t, 7, newFixture(t).buildCatalogue().Version)
}

func TestBuildReportsAllErrorsInFileOrder(t *testing.T) {
	f := newFixture(t)
	f.setFile("version.txt", "1.5")
	f.setCell("cigars.csv", 3, "shape", "")
	f.setCell("cigars.csv", 2, "manufacture", "robot")
	f.setCell("cigars.csv", 2, "ring_gauge", "5")

	expected := []string{
		`cigars.csv:2:9: ring_gauge "5" is not an integer from 10 to 120 in plain digits`,
		`cigars.csv:2:14: manufacture "robot" is not one of [hand-made machine-made mixed]`,
		`cigars.csv:3:8: shape is empty`,
		`version.txt:1:1: version "1.5" is not an integer from 1 to 2147483647`,
	}
	assert.Equal(t, expected, f.getBuildErrors())
}

func TestBuildReportsMissingTableWithoutErrorsAtItsReferences(t *testing.T) {
	f := newFixture(t)
	delete(f.files, "brands.csv")

	f.assertSingleError("brands.csv: file does not exist")
}

func BenchmarkBuild(b *testing.B) {
	for _, scale := range []int{1, 10} {
		b.Run(fmt.Sprintf("scale=%d", scale), func(b *testing.B) {
			f := loadFixture(b, projectSourceDirectory)
			file := f.buildCatalogue()
			for index := range (scale - 1) * len(file.Cigars) {
				f.appendRow("cigars.csv", fmt.Sprintf("alfa-%d,CU,Punch,Alfa,No. %[1]d,Toro,,parejo,50,152,CU,,claro,mixed,,,,", index))
			}
			for index := range (scale - 1) * len(file.ItalyPrices.Rows) {
				f.appendRow("italy_prices.csv", fmt.Sprintf("%d,cigar,PUNCH ALFA DE ORO TORO 50X6,20,24000,2026-12-30,", 100_000+index))
			}
			b.ReportAllocs()
			for b.Loop() {
				encodeFixture(f)
			}
		})
	}
}
