package source

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/catalogue"
)

func encodeFixture(f fixture) []byte {
	f.t.Helper()
	data, err := catalogue.Encode(f.buildCatalogue())
	require.NoError(f.t, err)
	return data
}

func TestBuiltCatalogueMatchesOpenAPISchema(t *testing.T) {
	data := encodeFixture(newFixture(t))

	_, err := catalogue.Decode(data)

	assert.NoError(t, err)
}

func TestBuildIsDeterministic(t *testing.T) {
	f := newFixture(t)

	first, second := encodeFixture(f), encodeFixture(f)

	assert.Equal(t, first, second)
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
