package source

import (
	"slices"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/catalogue/pricename"
	"tercio/server/internal/pricelist"
	"tercio/server/internal/slug"
)

const italyCountryCode = "IT"

func (b *builder) readPrices() {
	prices, pricesByCode := pricelist.ReadTable(b.fsys, "italy_prices.csv", b.errs)
	countryByCode := b.readPriceLinks(pricesByCode)
	tuscanPhrases := b.readTuscanPhrases()
	nameFormatter := b.newPriceNameFormatter()

	list := apigen.PriceList{Rows: make([]apigen.PriceRow, len(prices))}
	for index, price := range prices {
		list.Rows[index] = apigen.PriceRow{
			AdmCode:        price.Code,
			Category:       price.Category,
			Name:           nameFormatter.Format(price.Name),
			PackSize:       price.PackSize,
			PackPriceCents: price.PackPriceCents,
			IsTuscan:       countryByCode[price.Code] == italyCountryCode || containsAnyPhrase(price.Name, tuscanPhrases),
		}
		if price.ValidOn.After(list.ValidOn.Time) {
			list.ValidOn.Time = price.ValidOn
		}
	}
	b.file.ItalyPrices = list
}

func (b *builder) newPriceNameFormatter() pricename.Formatter {
	var brandNames, cigarNames []string
	for _, brand := range b.file.Brands {
		brandNames = append(brandNames, brand.Name)
	}
	for _, cigar := range b.file.Cigars {
		cigarNames = append(cigarNames, cigar.Name)
	}
	return pricename.NewFormatter(brandNames, cigarNames)
}

// readTuscanPhrases returns the slugs that identify an Italian brand in a price's name. ADM's list
// has no brand column, and omits the brand from some names, such as Toscano's "IL MORO".
func (b *builder) readTuscanPhrases() []string {
	var phrases []string
	for _, brand := range b.file.Brands {
		if brand.Country == italyCountryCode {
			phrases = append(phrases, slug.FromName(brand.Name))
		}
	}
	table := b.readTable("tuscan_aliases.csv", csvtable.Schema{Required: []string{"brand", "alias"}})
	for _, row := range table.Rows {
		b.brands.Resolve(row, "brand", getBrandID(italyCountryCode, row.GetText("brand")))
		phrases = append(phrases, slug.FromName(row.GetText("alias")))
	}
	return phrases
}

func containsAnyPhrase(name string, phrases []string) bool {
	nameSlug := slug.FromName(name)
	return slices.ContainsFunc(phrases, func(phrase string) bool { return slug.ContainsWords(nameSlug, phrase) })
}
