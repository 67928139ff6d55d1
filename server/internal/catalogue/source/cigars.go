package source

import (
	"strings"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/slug"
)

var cigarSchema = csvtable.Schema{
	Required: []string{
		"id", "country_code", "brand", "line", "name", "vitola", "factory_vitola", "shape", "ring_gauge",
		"length_mm", "wrapper_country", "wrapper_variety", "colour", "manufacture", "maturation_months",
	},
	Localized: []string{"description"},
}

var (
	colours = []apigen.Colour{
		apigen.ColourClaro, apigen.ColourColoradoClaro, apigen.ColourColorado,
		apigen.ColourColoradoMaduro, apigen.ColourMaduro, apigen.ColourOscuro,
	}
	manufactures = []apigen.Manufacture{
		apigen.ManufactureHandMade, apigen.ManufactureMachineMade, apigen.ManufactureMixed,
	}
	maturationMonthsRange = csvtable.Range{Min: 1, Max: 600}
)

func (b *builder) readCigars() {
	table := b.readTable("cigars.csv", cigarSchema)
	b.cigars = csvtable.NewIndex[*apigen.CatalogueCigar](table)
	cigarsByName := csvtable.NewIndex[*apigen.CatalogueCigar](table)
	b.file.Cigars = make([]apigen.CatalogueCigar, len(table.Rows))
	for index, row := range table.Rows {
		b.file.Cigars[index] = b.readCigar(row)
		cigar := &b.file.Cigars[index]
		b.cigars.Add(row, "id", cigar.ID, cigar)
		if cigar.BrandID != "" {
			cigarsByName.Add(row, "name", cigar.BrandID+"/"+slug.FromName(cigar.Name), cigar)
		}
	}
	b.unifyVitolaSpellings()
}

func (b *builder) readCigar(row csvtable.Row) apigen.CatalogueCigar {
	cigar := apigen.CatalogueCigar{
		ID:               getID(row, "id"),
		Country:          getCountryCode(row, "country_code"),
		Name:             strings.TrimSpace(row.GetOptionalText("line") + " " + row.GetText("name")),
		Vitola:           getOptional(row, "vitola", getShortText),
		Format:           csvtable.GetEnum(row, "shape", shapes),
		RingGauge:        row.GetOptionalInt("ring_gauge", ringGaugeRange),
		LengthMm:         row.GetOptionalInt("length_mm", lengthMmRange),
		WrapperCountry:   getOptional(row, "wrapper_country", getCountryCode),
		WrapperVariety:   getOptional(row, "wrapper_variety", getShortText),
		Colour:           csvtable.GetOptionalEnum(row, "colour", colours),
		Manufacture:      csvtable.GetOptionalEnum(row, "manufacture", manufactures),
		MaturationMonths: row.GetOptionalInt("maturation_months", maturationMonthsRange),
	}
	validateLength(row, "name", cigar.Name, maxShortTextLength)
	if brand, ok := b.brands.Resolve(row, "brand", getBrandID(cigar.Country, row.GetText("brand"))); ok {
		cigar.BrandID, cigar.Brand = brand.ID, brand.Name
	}
	vitolaKey := slug.FromName(row.GetOptionalText("factory_vitola"))
	if vitola, ok := b.vitolas.Resolve(row, "factory_vitola", vitolaKey); ok {
		cigar.FactoryVitola = &vitola.FactoryName
	}
	if len(row.GetTranslations("description")) > 0 {
		cigar.Description = new(getLocalizedText(row, "description"))
	}
	return cigar
}
