package tastingform

import (
	"slices"

	"tercio/server/internal/portal/translation"
)

// FlavourFamily is one group of the flavour checkboxes.
type FlavourFamily struct {
	Label   string
	Options []Option
}

// The app's vocabulary, from services/tastings/flavours.ts.
var flavourFamilies = []struct {
	id       string
	flavours []string
}{
	{"wood", []string{"cedar", "oak", "charredWood", "woodSmoke"}},
	{"earth", []string{"earth", "leather", "mineral", "mushroom", "barnyard", "salt"}},
	{"spice", []string{"blackPepper", "whitePepper", "chilli", "cinnamon", "nutmeg", "liquorice"}},
	{"roasted", []string{"coffee", "cocoa", "darkChocolate", "toast"}},
	{"nuts", []string{"almond", "hazelnut", "walnut", "peanut"}},
	{"sweet", []string{"cream", "honey", "caramel", "vanilla", "molasses", "biscuit"}},
	{"fruit", []string{"driedFruit", "raisin", "fig", "cherry", "citrus"}},
	{"plants", []string{"hay", "grass", "tea", "herbs", "flowers"}},
}

func listFlavourFamilies(translator *translation.Translator) []FlavourFamily {
	var families []FlavourFamily
	for _, family := range flavourFamilies {
		var options []Option
		for _, id := range family.flavours {
			options = append(options, Option{Value: id, Label: translator.Translate("flavours.names." + id)})
		}
		label := translator.Translate("flavours.families." + family.id)
		families = append(families, FlavourFamily{Label: label, Options: options})
	}
	return families
}

func (f *Form) addFlavours(name, labelKey string, target *[]string) *Field {
	// Flavours that only a newer app knows have no checkbox, and are kept.
	knownIDs, unknownIDs := partitionFlavours(*target)
	field := f.addField(name, labelKey, joinValues(knownIDs), func(value string) string {
		*target, _ = partitionFlavours(splitValues(value))
		*target = append(*target, unknownIDs...)
		return ""
	})
	for _, family := range f.FlavourFamilies {
		field.Options = append(field.Options, family.Options...)
	}
	return field
}

// knownIDs is never nil, which would be stored as null.
func partitionFlavours(ids []string) (knownIDs, unknownIDs []string) {
	knownIDs = []string{}
	for _, id := range ids {
		if isKnownFlavour(id) {
			knownIDs = append(knownIDs, id)
		} else {
			unknownIDs = append(unknownIDs, id)
		}
	}
	return knownIDs, unknownIDs
}

func isKnownFlavour(id string) bool {
	for _, family := range flavourFamilies {
		if slices.Contains(family.flavours, id) {
			return true
		}
	}
	return false
}
