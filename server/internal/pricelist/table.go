// Package pricelist imports the retail price lists of ADM, Italy's customs and monopolies agency,
// into the catalogue's price table.
package pricelist

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"io/fs"
	"strconv"
	"time"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/catalogue/sourcefile"
)

// Price is the retail price of one pack.
type Price struct {
	Code           string
	Category       apigen.PriceRowCategory
	Name           string
	PackSize       int
	PackPriceCents int
	ValidOn        time.Time
	SourceID       string
}

var (
	codeRange     = csvtable.Range{Min: 1, Max: 999_999}
	packSizeRange = csvtable.Range{Min: 1, Max: 9999}
	// The maximum is that of a tasting's priceCents, which is prefilled from a pack price.
	packPriceRange = csvtable.Range{Min: 1, Max: 999_999_999}

	categories = []apigen.PriceRowCategory{apigen.PriceRowCategoryCigar, apigen.PriceRowCategoryCigarillo}
	columns    = []string{"adm_code", "category", "name", "pack_size", "pack_price_cents", "valid_on", "source_id"}
)

// ReadTable returns the prices of a CSV file in file order, and indexed by code.
func ReadTable(fsys fs.FS, file string, errs *sourcefile.ErrorList) ([]Price, csvtable.Index[Price]) {
	table := csvtable.Read(fsys, file, csvtable.Schema{Required: columns, IsClosed: true}, errs)
	index := csvtable.NewIndex[Price](table)
	prices := make([]Price, 0, len(table.Rows))
	for _, row := range table.Rows {
		price := Price{
			Code:           GetCode(row),
			Category:       csvtable.GetEnum(row, "category", categories),
			Name:           row.GetText("name"),
			PackSize:       row.GetInt("pack_size", packSizeRange),
			PackPriceCents: row.GetInt("pack_price_cents", packPriceRange),
			ValidOn:        row.GetDate("valid_on", "source_id"),
			SourceID:       row.GetOptionalText("source_id"),
		}
		index.Add(row, "adm_code", price.Code, price)
		prices = append(prices, price)
	}
	return prices, index
}

// GetCode returns the row's adm_code without leading zeros, or "" if it is invalid.
func GetCode(row csvtable.Row) string {
	code := row.GetInt("adm_code", codeRange)
	if code == 0 {
		return ""
	}
	return strconv.Itoa(code)
}

func encodeTable(prices []Price) ([]byte, error) {
	records := [][]string{columns}
	for _, price := range prices {
		records = append(records, []string{
			price.Code,
			string(price.Category),
			price.Name,
			strconv.Itoa(price.PackSize),
			strconv.Itoa(price.PackPriceCents),
			price.ValidOn.Format(time.DateOnly),
			price.SourceID,
		})
	}
	var buffer bytes.Buffer
	if err := csv.NewWriter(&buffer).WriteAll(records); err != nil {
		return nil, fmt.Errorf("encode %d prices as CSV: %w", len(prices), err)
	}
	return buffer.Bytes(), nil
}
