package source

import (
	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/slug"
)

func (b *builder) readBrands() {
	table := b.readTable("brands.csv", csvtable.Schema{
		Required:  []string{"country_code", "name", "history_en"},
		Localized: []string{"history"},
	})
	b.brands = csvtable.NewIndex[apigen.Brand](table)
	b.file.Brands = make([]apigen.Brand, len(table.Rows))
	for index, row := range table.Rows {
		brand := apigen.Brand{
			Country: getCountryCode(row, "country_code"),
			Name:    getShortText(row, "name"),
			History: getLocalizedText(row, "history"),
		}
		brand.ID = getBrandID(brand.Country, brand.Name)
		if country, ok := b.countries.Resolve(row, "country_code", brand.Country); ok && !country.Detailed {
			row.AddErrorf("country_code", "%q is not detailed in %s, so the app lists no brands for it",
				brand.Country, countriesFile)
		}
		b.brands.Add(row, "name", brand.ID, brand)
		b.file.Brands[index] = brand
	}
}

// getBrandID includes the country, because unrelated brands of different countries share names.
// It returns "" if either part is missing.
func getBrandID(countryCode, name string) string {
	if countryCode == "" || name == "" {
		return ""
	}
	return slug.FromName(countryCode + " " + name)
}
