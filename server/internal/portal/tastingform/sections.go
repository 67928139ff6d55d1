package tastingform

import (
	"tercio/server/internal/apigen"
)

// PhaseFields are the controls of one phase of the tasting sheet.
type PhaseFields struct {
	Name   string
	Prompt string
	Score  *Field
	Notes  *Field
	// Flavours is nil for a phase that has none.
	Flavours *Field
}

func (f *Form) addCigarFields() {
	tasting := &f.tasting
	f.requireValue(f.addText("name", "cigar.name", &tasting.Name), "validation.nameRequired")
	f.requireValue(f.addText("brand", "cigar.brand", &tasting.Brand), "validation.brandRequired")
	f.addTextSelect("country", "cigar.country", &tasting.Country, f.listCountryOptions())
	f.addPastDate("tastedOn", "edit.tastedOn", &tasting.TastedOn.Time)

	f.addText("vitola", "cigar.vitola", &tasting.Vitola)
	f.addTextSelect("format", "cigar.format", &tasting.Format, f.listEnumOptions(getSchema("Shape"), "cigar.shapes."))
	addEnumSelect(f, "colour", "cigar.colour", &tasting.Colour, f.listEnumOptions(getSchema("Colour"), "cigar.colours."))
	addEnumSelect(f, "manufacture", "cigar.manufacture", &tasting.Manufacture,
		f.listEnumOptions(getSchema("Manufacture"), "cigar.manufactures."))
	f.addInteger("ringGauge", "cigar.ringGauge", &tasting.RingGauge)
	f.addLength("lengthMm", "edit.lengthLabels.mm", &tasting.LengthMm)
	f.addPrice("priceCents", "cigar.price", &tasting.PriceCents)
	f.addTextSelect("currency", "common.currency", &tasting.Currency, listCurrencyOptions())
}

func (f *Form) addImpressionFields() {
	tasting := &f.tasting
	f.addInteger("strength", "sheet.strength", &tasting.Strength).Options = f.listStrengthOptions()
	addEnumSelect(f, "draw", "sheet.draw", &tasting.Draw, f.listEnumOptions(getFieldSchema("draw"), "sheet.draws."))
	addEnumSelect(f, "burn", "sheet.burn", &tasting.Burn, f.listEnumOptions(getFieldSchema("burn"), "sheet.burns."))
	f.addText("pairing", "sheet.pairing", &tasting.Pairing)
	f.addCheckbox("isFavourite", "journal.favourite", &tasting.IsFavourite)
	f.addText("overall", "sheet.description", &tasting.Overall)
}

func (f *Form) addPhaseFields(note *apigen.PhaseNote) {
	phase := string(note.Phase)
	fields := PhaseFields{
		Name:   f.translator.Translate("phases." + phase + ".name"),
		Prompt: f.translator.Translate("phases." + phase + ".prompt"),
		Score:  f.addInteger(phase+".score", "journal.sortFields.score", &note.Score),
		Notes:  f.addText(phase+".notes", "tasting.notesGroup", &note.Notes),
	}
	fields.Score.Options = listRangeOptions(getFieldSchema(fields.Score.Name))
	if note.Phase != apigen.PhaseNotePhaseAppearance && note.Phase != apigen.PhaseNotePhaseOverall {
		fields.Flavours = f.addFlavours(phase+".flavours", "edit.flavours", &note.Flavours)
	}
	f.Phases = append(f.Phases, fields)
}
