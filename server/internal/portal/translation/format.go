package translation

import (
	"cmp"
	"fmt"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
	"golang.org/x/text/number"
)

// FormatDate returns "6 Jan 2027". Both languages abbreviate a month to its first three letters.
func (t *Translator) FormatDate(date time.Time) string {
	return fmt.Sprintf("%d %.3s %d", date.Day(), t.formatMonth(date), date.Year())
}

// FormatLongDate returns "6 January 2027".
func (t *Translator) FormatLongDate(date time.Time) string {
	return fmt.Sprintf("%d %s %d", date.Day(), t.formatMonth(date), date.Year())
}

func (t *Translator) formatMonth(date time.Time) string {
	return t.Translate(fmt.Sprintf("months.%d", date.Month()))
}

// FormatNumber groups the digits of value.
func (t *Translator) FormatNumber(value int) string {
	return t.printer.Sprint(value)
}

// FormatPrice returns "€12.50" or "12,50 €". A currency without a symbol shows its code.
func (t *Translator) FormatPrice(cents int, currencyCode string) string {
	amount := t.printer.Sprint(number.Decimal(float64(cents)/100, number.Scale(2)))
	symbol := currencyCode
	if unit, err := currency.ParseISO(currencyCode); err == nil {
		symbol = t.printer.Sprint(currency.Symbol(unit))
	}
	if symbol == currencyCode {
		return t.Translate("prices.withCode", "amount", amount, "code", currencyCode)
	}
	return t.Translate("prices.withSymbol", "amount", amount, "symbol", symbol)
}

// FormatPriceInput returns the amount without symbol or grouping, for a text field.
func (t *Translator) FormatPriceInput(cents int) string {
	return t.printer.Sprint(number.Decimal(float64(cents)/100, number.Scale(2), number.NoSeparator()))
}

// FormatSize returns "50 × 124 mm", the one known dimension, or "".
func (t *Translator) FormatSize(ringGauge, lengthMm *int) string {
	switch {
	case ringGauge != nil && lengthMm != nil:
		return fmt.Sprintf("%d × %s", *ringGauge, t.FormatSize(nil, lengthMm))
	case lengthMm != nil:
		return t.Translate("cigar.lengths.mm", "length", *lengthMm)
	case ringGauge != nil:
		return t.Translate("cigar.ringGaugeValue", "ringGauge", *ringGauge)
	default:
		return ""
	}
}

// FormatCountry returns "" for an empty or unknown code, so that a code is never shown.
func (t *Translator) FormatCountry(countryCode string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil || !region.IsCountry() {
		return ""
	}
	return display.Regions(t.tag).Name(region)
}

// FormatShape translates a known shape and returns any other text as it is.
func (t *Translator) FormatShape(shape string) string {
	return cmp.Or(t.findMessage("cigar.shapes."+shape), shape)
}

// ListFlavourNames omits the IDs that only a newer app knows.
func (t *Translator) ListFlavourNames(ids []string) []string {
	var names []string
	for _, id := range ids {
		if name := t.findMessage("flavours.names." + id); name != "" {
			names = append(names, name)
		}
	}
	return names
}

// NewCollator returns the alphabetical order of the language. A collator is not safe for concurrent use.
func (t *Translator) NewCollator() *collate.Collator {
	return collate.New(t.tag)
}
