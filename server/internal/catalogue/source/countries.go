package source

import (
	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
)

const (
	countriesFile      = "countries.csv"
	countriesDirectory = "countries"
)

func (b *builder) readCountries() {
	pagesByCode := b.readPages(countriesDirectory)
	table := b.readTable(countriesFile, csvtable.Schema{Required: []string{"code", "detailed"}})
	b.countries = csvtable.NewIndex[apigen.Country](table)
	b.file.Countries = make([]apigen.Country, len(table.Rows))
	for index, row := range table.Rows {
		country := apigen.Country{Code: getCountryCode(row, "code"), Detailed: row.GetBool("detailed")}
		b.requireFallbackPage(row, "code", countriesDirectory, country.Code)
		for _, page := range pagesByCode[country.Code] {
			b.addCountryPage(&country, page)
		}
		b.countries.Add(row, "code", country.Code, country)
		b.file.Countries[index] = country
	}
	b.rejectUnlistedPages(pagesByCode, countriesFile, b.countries.IsMissing)
}

func (b *builder) addCountryPage(country *apigen.Country, page localizedPage) {
	for _, section := range page.Sections {
		if section.Heading == "" || section.Body == "" {
			b.errs.Addf(section.Position, `a country's section needs a "##" heading and text under it`)
			return
		}
	}
	if count := len(page.Sections); count != 2 {
		b.errs.Addf(page.Sections[count-1].Position, `expected 2 "##" sections, history and production, but found %d`, count)
		return
	}
	setTranslation(&country.Name, page.language, page.Title)
	setTranslation(&country.Summary, page.language, page.Summary)
	setTranslation(&country.History, page.language, page.Sections[0].Body)
	setTranslation(&country.Production, page.language, page.Sections[1].Body)
}
