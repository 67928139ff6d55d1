package source

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildSortsAppendedCigarsIntoTheirBrandInNaturalOrder(t *testing.T) {
	f := newFixture(t)
	f.appendRow("cigars.csv", "cu-alfa-no-10,CU,Álfa,Serie A,No. 10,,,parejo,,,,,,,,,")
	f.appendRow("cigars.csv", "cu-alfa-epicure,CU,Álfa,,Épicure,,,parejo,,,,,,,,,")

	var actual []string
	for _, cigar := range f.buildCatalogue().Cigars {
		actual = append(actual, cigar.ID)
	}

	assert.Equal(t, []string{"cu-alfa-epicure", "cu-alfa-no-4", "cu-alfa-no-10", "it-toscano-beta"}, actual)
}

func TestBuildSortsAppendedPriceByName(t *testing.T) {
	f := newFixture(t)
	f.appendRow("italy_prices.csv", "5,cigarillo,ALFA MINI,20,900,2026-12-30,")

	assert.Equal(t, "Álfa Mini", f.buildCatalogue().ItalyPrices.Rows[0].Name)
}
