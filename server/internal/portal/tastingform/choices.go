package tastingform

import (
	"slices"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/language"
)

const checkedValue = "on"

// The currencies that the app offers.
var currencyCodes = []string{
	"EUR", "USD", "GBP", "CHF", "AED", "AUD", "BRL", "CAD", "CNY", "CZK",
	"DKK", "DOP", "HKD", "JPY", "MXN", "NOK", "NZD", "PLN", "SEK", "SGD",
}

var countryCodes = listCountryCodes()

func (f *Form) addCheckbox(name, labelKey string, target *bool) {
	storedValue := ""
	if *target {
		storedValue = checkedValue
	}
	f.addField(name, labelKey, storedValue, func(value string) string {
		*target = value == checkedValue
		return ""
	})
}

// addTextSelect accepts any value that the schema allows, because the app can store one beyond options.
func (f *Form) addTextSelect(name, labelKey string, target *string, options []Option) {
	field := f.addField(name, labelKey, *target, func(value string) string {
		if !matchesFieldSchema(name, value) {
			return f.translator.Translate("edit.invalidOption")
		}
		*target = value
		return ""
	})
	field.Options = options
}

// addEnumSelect writes nil for the empty option. It is a function because a method cannot be generic.
func addEnumSelect[T ~string](f *Form, name, labelKey string, target **T, options []Option) {
	storedValue := formatOptional(*target, func(value T) string { return string(value) })
	field := f.addField(name, labelKey, storedValue, func(value string) string {
		switch {
		case value == "":
			*target = nil
		case matchesFieldSchema(name, value):
			*target = new(T(value))
		default:
			return f.translator.Translate("edit.invalidOption")
		}
		return ""
	})
	field.Options = options
}

func (f *Form) prependEmptyOption(options []Option) []Option {
	return slices.Insert(options, 0, Option{Label: f.translator.Translate("common.notSet")})
}

func (f *Form) listEnumOptions(schema *openapi3.Schema, labelKeyPrefix string) []Option {
	var options []Option
	for _, member := range schema.Enum {
		// A nullable enum also lists null.
		if value, ok := member.(string); ok {
			options = append(options, Option{Value: value, Label: f.translator.Translate(labelKeyPrefix + value)})
		}
	}
	return f.prependEmptyOption(options)
}

func listRangeOptions(schema *openapi3.Schema) []Option {
	var options []Option
	minimum, maximum := getRange(schema)
	for number := minimum; number <= maximum; number++ {
		options = append(options, Option{Value: strconv.Itoa(number), Label: strconv.Itoa(number)})
	}
	return options
}

func (f *Form) listStrengthOptions() []Option {
	options := listRangeOptions(getFieldSchema("strength"))
	for index, option := range options {
		options[index].Label = f.translator.Translate("sheet.strengths." + option.Value)
	}
	return f.prependEmptyOption(options)
}

func listCurrencyOptions() []Option {
	var options []Option
	for _, code := range currencyCodes {
		options = append(options, Option{Value: code, Label: code})
	}
	return options
}

func (f *Form) listCountryOptions() []Option {
	var options []Option
	for _, code := range countryCodes {
		// A dissolved country has a code but no name.
		if name := f.translator.FormatCountry(code); name != "" {
			options = append(options, Option{Value: code, Label: name})
		}
	}
	collator := f.translator.NewCollator()
	slices.SortFunc(options, func(left, right Option) int { return collator.CompareString(left.Label, right.Label) })
	return f.prependEmptyOption(options)
}

func listCountryCodes() []string {
	var codes []string
	for _, region := range language.Supported.Regions() {
		// A reserved code, such as EZ for the eurozone, has no numeric code.
		if region.IsCountry() && region.Canonicalize() == region && region.M49() != 0 {
			codes = append(codes, region.String())
		}
	}
	return codes
}
