// Package tastingform converts between a tasting and the text in the controls of the edit form.
package tastingform

import (
	"cmp"
	"net/url"
	"time"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
	"tercio/server/internal/portal/translation"
	"tercio/server/internal/usertext"
)

// Form edits a copy of a stored tasting, so the properties without a field keep their values.
type Form struct {
	// Fields holds every field by name, those of Phases included.
	Fields          map[string]*Field
	Phases          []PhaseFields
	FlavourFamilies []FlavourFamily

	tasting    apigen.Tasting
	translator *translation.Translator
	now        time.Time
}

// New returns a form that shows stored. now limits the tasting date.
func New(stored apigen.Tasting, translator *translation.Translator, now time.Time) *Form {
	form := &Form{Fields: map[string]*Field{}, tasting: stored, translator: translator, now: now}
	form.tasting.Phases = archive.ListPhaseNotes(stored.Phases)
	form.FlavourFamilies = listFlavourFamilies(translator)
	form.addCigarFields()
	form.addImpressionFields()
	for index := range form.tasting.Phases {
		form.addPhaseFields(&form.tasting.Phases[index])
	}
	return form
}

// SetValues shows what the user submitted, without validating it.
func (f *Form) SetValues(submitted url.Values) {
	for name, field := range f.Fields {
		field.Value = usertext.Normalize(joinValues(submitted[name]))
		field.Checksum = submitted.Get(name + ".checksum")
	}
}

// MergeStoredValues rebases values that were submitted for an older version onto the stored one.
// A field that the user changed keeps its value, and any other takes the stored value.
func (f *Form) MergeStoredValues() {
	for _, field := range f.Fields {
		storedChecksum := calculateChecksum(field.storedValue)
		isChangedByUser := calculateChecksum(field.Value) != field.Checksum
		isChangedElsewhere := storedChecksum != field.Checksum

		if !isChangedByUser {
			field.Value = field.storedValue
		}
		if isChangedElsewhere && field.differsFromStored() {
			field.ConflictingText = cmp.Or(field.describeStoredValue(), f.translator.Translate("common.notSet"))
		}
		field.Checksum = storedChecksum
	}
}

// Parse returns the edited tasting, and sets the Error of each invalid field. An unchanged field is
// neither validated nor rewritten, so it keeps exactly what the app stored.
func (f *Form) Parse() (edited apigen.Tasting, isValid bool) {
	isValid = true
	for _, field := range f.Fields {
		if field.differsFromStored() {
			field.Error = field.writeValue(field.Value)
			isValid = isValid && field.Error == ""
		}
	}
	return f.tasting, isValid
}

// MatchesStored reports whether saving the form would change nothing. It calls Parse.
func (f *Form) MatchesStored() bool {
	edited, isValid := f.Parse()
	for name, field := range New(edited, f.translator, f.now).Fields {
		if field.storedValue != f.Fields[name].storedValue {
			return false
		}
	}
	return isValid
}

func (f *Form) addField(name, labelKey, storedValue string, writeValue func(string) string) *Field {
	storedValue = usertext.Normalize(storedValue)
	f.Fields[name] = &Field{
		Name:        name,
		Label:       f.translator.Translate(labelKey),
		Value:       storedValue,
		Checksum:    calculateChecksum(storedValue),
		storedValue: storedValue,
		writeValue:  writeValue,
	}
	return f.Fields[name]
}
