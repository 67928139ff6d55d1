package source

import (
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/pricelist"
)

// readPriceLinks sets each cigar's default price, and returns the linked cigars' countries by
// ADM code.
func (b *builder) readPriceLinks(pricesByCode csvtable.Index[pricelist.Price]) map[string]string {
	table := b.readTable("cigar_price_links.csv", csvtable.Schema{Required: []string{"cigar_id", "adm_code", "is_default"}})
	cigarIDByCode := csvtable.NewIndex[string](table)
	defaultCodeByCigarID := csvtable.NewIndex[string](table)
	lastRowByCigarID := map[string]csvtable.Row{}
	countryByCode := map[string]string{}

	for _, row := range table.Rows {
		cigarID, code, isDefault := getID(row, "cigar_id"), pricelist.GetCode(row), row.GetBool("is_default")
		cigarIDByCode.Add(row, "adm_code", code, cigarID)
		price, _ := pricesByCode.Resolve(row, "adm_code", code)
		cigar, ok := b.cigars.Resolve(row, "cigar_id", cigarID)
		if !ok {
			continue
		}
		lastRowByCigarID[cigarID] = row
		countryByCode[code] = cigar.Country
		if isDefault {
			defaultCodeByCigarID.Add(row, "is_default", cigarID, code)
			cigar.ItalyPackSize, cigar.ItalyPackPriceCents = &price.PackSize, &price.PackPriceCents
		}
	}

	// No other link can stand in for the default: unit prices differ by up to half between packs.
	for cigarID, row := range lastRowByCigarID {
		if defaultCodeByCigarID.IsMissing(cigarID) {
			row.AddErrorf("is_default", "must be true in one row of cigar %q", cigarID)
		}
	}
	return countryByCode
}
