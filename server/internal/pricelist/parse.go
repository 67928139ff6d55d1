package pricelist

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/sourcefile"
)

// List is the content of one ADM PDF.
type List struct {
	File           string
	Category       apigen.PriceRowCategory
	ValidOn        time.Time
	Prices         []Price
	UnreadableRows []UnreadableRow
}

// UnreadableRow is text of a list that is neither a page header nor a valid price.
type UnreadableRow struct {
	Page   int
	Text   string
	Reason string
}

const amountExpression = `(?:\d{1,3}(?:\.\d{3})+|\d+),\d\d`

var (
	columnHeaderPattern = regexp.MustCompile(`Codice\s+(Sigari|Sigaretti)\s+Conf\.ne\s+€/kg\s+conv\.le\s+€/conf\.ne`)
	dateHeaderPattern   = regexp.MustCompile(`LISTINO\s+AGGIORNATO\s+AL(?:L['’])?\s*(\d{1,2}/\d{1,2}/\d{4})`)
	// The groups are code, name, pack size and pack price. The pack's wording allows for ADM's typing
	// errors: "da5 pezzi", "de 25 pezzi", "a 20 pezzi".
	rowPattern = regexp.MustCompile(`^0*([1-9]\d{0,5}) (.+) (?i:d[ae]|a) ?([1-9]\d{0,3}) ?(?i:pezz|sigar|sigarett)(?i:[io]) ` +
		amountExpression + ` (` + amountExpression + `)$`)

	categoryByProduct = map[string]apigen.PriceRowCategory{
		"sigari":    apigen.PriceRowCategoryCigar,
		"sigaretti": apigen.PriceRowCategoryCigarillo,
	}
	amountSeparatorRemover = strings.NewReplacer(".", "", ",", "")
)

// parseList parses the output of `pdftotext -raw`, in which a form feed ends each page.
func parseList(text string) (List, error) {
	columnHeader := columnHeaderPattern.FindStringSubmatch(text)
	if columnHeader == nil {
		return List{}, errors.New(`not an ADM list of cigars or cigarillos: ` +
			`no header "Codice Sigari (or Sigaretti) Conf.ne €/kg conv.le €/conf.ne"`)
	}
	validOn, err := parseValidOn(text)
	if err != nil {
		return List{}, err
	}
	product := strings.ToLower(columnHeader[1])
	sourceID := fmt.Sprintf("adm_%s_%s", product, validOn.Format(time.DateOnly))
	list := List{Category: categoryByProduct[product], ValidOn: validOn}

	seenCodes := map[string]bool{}
	for pageIndex, page := range strings.Split(text, "\f") {
		for _, row := range splitRows(page) {
			price, err := parseRow(row)
			if err == nil && seenCodes[price.Code] {
				err = fmt.Errorf("duplicate code %s", price.Code)
			}
			if err != nil {
				list.UnreadableRows = append(list.UnreadableRows,
					UnreadableRow{Page: pageIndex + 1, Text: row, Reason: err.Error()})
				continue
			}
			seenCodes[price.Code] = true
			price.Category, price.ValidOn, price.SourceID = list.Category, validOn, sourceID
			list.Prices = append(list.Prices, price)
		}
	}
	if len(list.Prices) == 0 && len(list.UnreadableRows) == 0 {
		return List{}, errors.New("the list has no rows")
	}
	return list, nil
}

func parseValidOn(text string) (time.Time, error) {
	match := dateHeaderPattern.FindStringSubmatch(text)
	if match == nil {
		return time.Time{}, errors.New(`no date header "LISTINO AGGIORNATO AL DD/MM/YYYY"`)
	}
	validOn, err := time.Parse("2/1/2006", match[1])
	if err != nil {
		return time.Time{}, fmt.Errorf("invalid date header: %w", err)
	}
	return validOn, nil
}

func parseRow(row string) (Price, error) {
	match := rowPattern.FindStringSubmatch(row)
	if match == nil {
		return Price{}, errors.New(`expected code, name, "da N pezzi", price per kg and pack price`)
	}
	code, name, packSizeText, amount := match[1], norm.NFC.String(match[2]), match[3], match[4]
	if strings.ContainsAny(name[:1], "=+-@") {
		return Price{}, errors.New("a spreadsheet would evaluate the name as a formula")
	}
	if strings.ContainsFunc(name, sourcefile.IsForbiddenCharacter) {
		return Price{}, errors.New("the name has an undecodable or control character")
	}
	packSize, err := strconv.Atoi(packSizeText)
	if err != nil {
		return Price{}, fmt.Errorf("invalid pack size: %w", err)
	}
	cents, err := strconv.Atoi(amountSeparatorRemover.Replace(amount))
	if err != nil || cents < packPriceRange.Min || cents > packPriceRange.Max {
		return Price{}, fmt.Errorf("pack price %s is out of range", amount)
	}
	return Price{Code: code, Name: name, PackSize: packSize, PackPriceCents: cents}, nil
}
