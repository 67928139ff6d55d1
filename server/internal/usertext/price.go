package usertext

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

var errInvalidPrice = errors.New("text is not a price with at most two decimals")

var (
	currencySymbol = regexp.MustCompile(`^[€$£¥]|[€$£¥]$`)
	nonDigit       = regexp.MustCompile(`\D`)

	// Each captures the whole units and the decimals. "1.234" matches none, because it is ambiguous.
	pricePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d*)(?:[.,](\d{0,2}))?$`),
		regexp.MustCompile(`^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$`),
		regexp.MustCompile(`^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$`),
		regexp.MustCompile(`^(\d{1,3}(?:[\p{Zs}'’]\d{3})+)(?:[.,](\d{1,2}))?$`),
	}
)

// ParsePriceCents accepts a decimal comma or point, digit grouping and a currency symbol.
func ParsePriceCents(text string) (int, error) {
	amount := strings.TrimSpace(currencySymbol.ReplaceAllString(strings.TrimSpace(text), ""))
	for _, pattern := range pricePatterns {
		match := pattern.FindStringSubmatch(amount)
		if match == nil {
			continue
		}
		units, decimals := nonDigit.ReplaceAllString(match[1], ""), match[2]
		if units != "" || decimals != "" {
			return strconv.Atoi(units + (decimals + "00")[:2])
		}
	}
	return 0, errInvalidPrice
}
