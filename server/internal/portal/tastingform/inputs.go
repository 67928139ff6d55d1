package tastingform

import (
	"math"
	"strconv"
	"strings"
	"time"

	"tercio/server/internal/usertext"
)

// A request does not name its time zone, so a date is in the future only if it has begun nowhere.
var earliestTimeZone = time.FixedZone("UTC+14", 14*60*60)

func (f *Form) addText(name, labelKey string, target *string) *Field {
	return f.addField(name, labelKey, *target, func(value string) string {
		*target = strings.TrimSpace(value)
		if !matchesFieldSchema(name, *target) {
			return f.translator.Translate("validation.tooLong", "maxLength", *getFieldSchema(name).MaxLength)
		}
		return ""
	})
}

func (f *Form) requireValue(field *Field, messageKey string) {
	writeValue := field.writeValue
	field.writeValue = func(value string) string {
		if strings.TrimSpace(value) == "" {
			return f.translator.Translate(messageKey)
		}
		return writeValue(value)
	}
}

func (f *Form) addPastDate(name, labelKey string, target *time.Time) {
	f.addField(name, labelKey, target.Format(time.DateOnly), func(value string) string {
		date, err := time.Parse(time.DateOnly, value)
		if err != nil {
			return f.translator.Translate("validation.invalidDate")
		}
		if value > f.now.In(earliestTimeZone).Format(time.DateOnly) {
			return f.translator.Translate("validation.futureDate")
		}
		*target = date
		return ""
	})
}

func (f *Form) addInteger(name, labelKey string, target **int) *Field {
	return f.addField(name, labelKey, formatOptional(*target, strconv.Itoa), func(value string) string {
		if !writeOptionalNumber(name, target, value, strconv.Atoi) {
			return f.formatRangeError(name, "validation.invalidInteger")
		}
		return ""
	})
}

func (f *Form) addLength(name, labelKey string, target **int) {
	f.addField(name, labelKey, formatOptional(*target, strconv.Itoa), func(value string) string {
		if !writeOptionalNumber(name, target, value, parseRoundedDecimal) {
			return f.formatRangeError(name, "validation.invalidLength")
		}
		return ""
	})
}

func (f *Form) addPrice(name, labelKey string, target **int) {
	f.addField(name, labelKey, formatOptional(*target, f.translator.FormatPriceInput), func(value string) string {
		if writeOptionalNumber(name, target, value, usertext.ParsePriceCents) {
			return ""
		}
		if strings.HasPrefix(strings.TrimSpace(value), "-") {
			return f.translator.Translate("validation.negativePrice")
		}
		if _, err := usertext.ParsePriceCents(value); err != nil {
			return f.translator.Translate("validation.invalidPrice")
		}
		return f.translator.Translate("validation.priceTooHigh")
	})
}

func (f *Form) formatRangeError(fieldName, messageKey string) string {
	minimum, maximum := getRange(getFieldSchema(fieldName))
	return f.translator.Translate(messageKey, "min", minimum, "max", maximum)
}

// writeOptionalNumber writes nil for blank text. It reports whether text is valid for the field.
func writeOptionalNumber(fieldName string, target **int, text string, parseNumber func(string) (int, error)) bool {
	text = strings.TrimSpace(text)
	if text == "" {
		*target = nil
		return true
	}
	number, err := parseNumber(text)
	if err != nil || !matchesFieldSchema(fieldName, number) {
		return false
	}
	*target = &number
	return true
}

// parseRoundedDecimal accepts a decimal comma or point.
func parseRoundedDecimal(text string) (int, error) {
	number, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return int(math.Round(number)), err
}

func formatOptional[T any](value *T, formatValue func(T) string) string {
	if value == nil {
		return ""
	}
	return formatValue(*value)
}
