package source

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server"
	"tercio/server/internal/apigen"
)

func TestBuildCopiesEveryKnownFactOfCigar(t *testing.T) {
	actual := newFixture(t).buildCatalogue().Cigars[0]

	expected := apigen.CatalogueCigar{
		ID: "cu-alfa-no-4", Name: "Serie A No. 4", BrandID: "cu-alfa", Brand: "Álfa", Country: "CU",
		Vitola: new("Robusto"), FactoryVitola: new("Robustos"), Format: "parejo", RingGauge: new(50), LengthMm: new(124),
		WrapperCountry: new("CU"), WrapperVariety: new("Corojo"), MaturationMonths: new(6),
		Colour: new(apigen.ColourColorado), Manufacture: new(apigen.ManufactureHandMade),
		Description:   &apigen.LocalizedText{En: "Short.", AdditionalProperties: map[string]string{"it": "Corto."}},
		ItalyPackSize: new(25), ItalyPackPriceCents: new(55000),
	}
	assert.Equal(t, expected, actual)
}

func TestBuildLeavesUnknownFactsNull(t *testing.T) {
	actual := newFixture(t).buildCatalogue().Cigars[1]

	expected := apigen.CatalogueCigar{
		ID: "it-toscano-beta", Name: "Beta", BrandID: "it-toscano", Brand: "Toscano", Country: "IT", Format: "tuscan",
	}
	assert.Equal(t, expected, actual)
}

func TestBuildGivesCigarTheSpellingOfItsBrand(t *testing.T) {
	f := newFixture(t)
	f.setCell("cigars.csv", 2, "brand", "ALFA")

	assert.Equal(t, "Álfa", f.buildCatalogue().Cigars[0].Brand)
}

func TestBuildGivesVitolaOneSpelling(t *testing.T) {
	f := newFixture(t)
	f.setCell("cigars.csv", 2, "vitola", "ROBUSTO")

	assert.Equal(t, new("Robusto"), f.buildCatalogue().Cigars[0].Vitola)
}

func TestBuildCountsNameLengthInCodePoints(t *testing.T) {
	f := newFixture(t)
	expected := strings.Repeat("ñ", 80)
	f.setCell("cigars.csv", 3, "name", expected)

	assert.Equal(t, expected, f.buildCatalogue().Cigars[1].Name)
}

func TestBuildCountsLineTowardsNameLength(t *testing.T) {
	f := newFixture(t)
	f.setCell("cigars.csv", 2, "name", strings.Repeat("a", 73))

	f.assertSingleError(`cigars.csv:2:5: name "Serie A aaaaaaaaaaaa"… has 81 characters, but the limit is 80`)
}

func TestCigarLimitsEqualTastingLimits(t *testing.T) {
	tasting := server.GetOpenAPI().Components.Schemas["Tasting"].Value.Properties

	assert.EqualValues(t, maxIDLength, *tasting["catalogueCigarId"].Value.MaxLength)
	for _, property := range []string{"name", "brand", "vitola"} {
		assert.EqualValues(t, maxShortTextLength, *tasting[property].Value.MaxLength, property)
	}
	assert.Equal(t, ringGaugeRange.Min, int(*tasting["ringGauge"].Value.Min))
	assert.Equal(t, ringGaugeRange.Max, int(*tasting["ringGauge"].Value.Max))
	assert.Equal(t, lengthMmRange.Min, int(*tasting["lengthMm"].Value.Min))
	assert.Equal(t, lengthMmRange.Max, int(*tasting["lengthMm"].Value.Max))
}
