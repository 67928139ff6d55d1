package archive

import (
	"slices"

	"tercio/server/internal/apigen"
)

var phaseOrder = []apigen.PhaseNotePhase{
	apigen.PhaseNotePhaseAppearance,
	apigen.PhaseNotePhaseColdDraw,
	apigen.PhaseNotePhaseFirst,
	apigen.PhaseNotePhaseSecond,
	apigen.PhaseNotePhaseFinal,
	apigen.PhaseNotePhaseOverall,
}

// ListPhaseNotes returns a note for each of the six phases, in tasting order. The API allows a
// tasting to omit phases.
func ListPhaseNotes(storedNotes []apigen.PhaseNote) []apigen.PhaseNote {
	notes := make([]apigen.PhaseNote, len(phaseOrder))
	for index, phase := range phaseOrder {
		notes[index] = apigen.PhaseNote{Phase: phase, Flavours: []string{}}
	}
	for _, note := range storedNotes {
		notes[slices.Index(phaseOrder, note.Phase)] = note
	}
	return notes
}
