package source

import (
	"cmp"
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"tercio/server/internal/apigen"
)

// sortLists orders the lists that the app shows in file order, because editors and the price
// import append new rows to their tables.
func sortLists(file *apigen.Catalogue) {
	collator := collate.New(language.English, collate.Numeric)
	slices.SortStableFunc(file.Cigars, func(a, b apigen.CatalogueCigar) int {
		return cmp.Or(
			cmp.Compare(a.Country, b.Country),
			collator.CompareString(a.Brand, b.Brand),
			collator.CompareString(a.Name, b.Name),
		)
	})
	slices.SortStableFunc(file.ItalyPrices.Rows, func(a, b apigen.PriceRow) int {
		return collator.CompareString(a.Name, b.Name)
	})
}
