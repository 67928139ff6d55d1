package source

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/apigen"
)

func TestBuildWritesPriceRowInReadableLetterCase(t *testing.T) {
	actual := newFixture(t).buildCatalogue().ItalyPrices.Rows[0]

	expected := apigen.PriceRow{
		AdmCode: "1", Category: "cigar", Name: "Álfa Serie A No. 4", PackSize: 25, PackPriceCents: 55000,
	}
	assert.Equal(t, expected, actual)
}

func TestBuildDatesPriceListByItsLatestRow(t *testing.T) {
	assert.Equal(t, "2026-12-30", newFixture(t).buildCatalogue().ItalyPrices.ValidOn.String())
}

func TestBuildMarksUnlinkedPriceAsTuscanByWholeWords(t *testing.T) {
	cases := map[string]bool{
		"TOSCANO SCRIGNO":          true,
		"VERTICALE ANTICO TOSCANO": true,
		"IL MORO AUREO":            true,
		"TOSCANINI":                false,
		"BRASIL MORO":              false,
		"ALFA ITALIA":              false,
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setCell("italy_prices.csv", 5, "name", name)

			assert.Equal(t, expected, f.buildCatalogue().ItalyPrices.Rows[3].IsTuscan)
		})
	}
}

func TestBuildMarksPriceLinkedToItalianCigarAsTuscan(t *testing.T) {
	f := newFixture(t)
	f.appendRow("cigar_price_links.csv", "it-toscano-beta,3,true")

	assert.True(t, f.buildCatalogue().ItalyPrices.Rows[2].IsTuscan)
}
