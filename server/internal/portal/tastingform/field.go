package tastingform

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strings"
)

// Joins the values of a group of checkboxes into one Value.
const valueSeparator = ","

// Option is one choice of a select, a radio group or a group of checkboxes.
type Option struct {
	Value string
	Label string
}

// Field is one control of the form, bound to one property of the tasting.
type Field struct {
	Name    string
	Label   string
	Value   string
	Options []Option
	// Checksum identifies the stored value that the user started from. The form submits it, which
	// tells the user's changes from those of another device.
	Checksum string
	// Error is the validation message, if any.
	Error string
	// ConflictingText describes the stored value, if another device changed this field too.
	ConflictingText string

	storedValue string
	// writeValue parses value into the tasting. It returns a validation message, or "" on success.
	writeValue func(value string) string
}

// HasValue reports whether the checkbox with value is checked.
func (f *Field) HasValue(value string) bool {
	// Value is unvalidated input of any length, so it is not split once for every checkbox.
	return strings.Contains(valueSeparator+f.Value+valueSeparator, valueSeparator+value+valueSeparator)
}

// ListSelectOptions adds the current value to Options if they lack it, so that a select keeps a
// value that only the app offers.
func (f *Field) ListSelectOptions() []Option {
	if f.hasOption(f.Value) {
		return f.Options
	}
	return append(slices.Clone(f.Options), Option{Value: f.Value, Label: f.Value})
}

func (f *Field) hasOption(value string) bool {
	return slices.ContainsFunc(f.Options, func(option Option) bool { return option.Value == value })
}

func (f *Field) differsFromStored() bool {
	return f.Value != f.storedValue
}

// describeStoredValue returns the labels of the stored options, or else the stored text.
func (f *Field) describeStoredValue() string {
	var labels []string
	for _, option := range f.Options {
		if slices.Contains(splitValues(f.storedValue), option.Value) {
			labels = append(labels, option.Label)
		}
	}
	if len(labels) == 0 {
		return f.storedValue
	}
	return strings.Join(labels, ", ")
}

// joinValues sorts values, so that equal sets give equal text.
func joinValues(values []string) string {
	return strings.Join(slices.Sorted(slices.Values(values)), valueSeparator)
}

func splitValues(text string) []string {
	return strings.Split(text, valueSeparator)
}

func calculateChecksum(value string) string {
	hash := sha256.Sum256([]byte(value))
	return hex.EncodeToString(hash[:8])
}
