package portal

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
	"tercio/server/internal/portal/translation"
)

type tastingPage struct {
	Tasting apigen.Tasting
	// HasPhoto is also true for a photo that is not uploaded yet.
	HasPhoto bool
	Facts    []fact
	Chart    phaseChart
	// Notes omits the phases that have neither text nor flavours.
	Notes []apigen.PhaseNote
}

type fact struct {
	LabelKey string
	Value    string
}

func (p *portal) handleTastingPage(r *request) error {
	tasting, err := p.getTasting(r)
	if err != nil {
		return err
	}
	displayed, err := p.omitMissingPhotos(r, tasting)
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "tasting", tastingPage{
		Tasting:  displayed[0],
		HasPhoto: tasting.PhotoRemoteKey != nil,
		Facts:    listFacts(tasting, r.translator),
		Chart:    newPhaseChart(archive.ListPhaseNotes(tasting.Phases)),
		Notes:    slices.DeleteFunc(archive.ListPhaseNotes(tasting.Phases), isNoteEmpty),
	})
}

func isNoteEmpty(note apigen.PhaseNote) bool {
	return note.Notes == "" && len(note.Flavours) == 0
}

func (p *portal) getTasting(r *request) (apigen.Tasting, error) {
	id, err := parseTastingID(r)
	if err != nil {
		return apigen.Tasting{}, err
	}
	return p.backend.Archive.GetTasting(r.Context(), r.session.User.ID, id)
}

func parseTastingID(r *request) (uuid.UUID, error) {
	id, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return uuid.Nil, errPageNotFound
	}
	return id, nil
}

// listFacts omits the facts whose value is unknown.
func listFacts(tasting apigen.Tasting, translator *translation.Translator) []fact {
	price := ""
	if tasting.PriceCents != nil {
		price = translator.FormatPrice(*tasting.PriceCents, tasting.Currency)
	}
	facts := []fact{
		{"cigar.vitola", tasting.Vitola},
		{"cigar.size", translator.FormatSize(tasting.RingGauge, tasting.LengthMm)},
		{"cigar.colour", translateOptional(translator, "cigar.colours.", tasting.Colour)},
		{"cigar.manufacture", translateOptional(translator, "cigar.manufactures.", tasting.Manufacture)},
		{"cigar.format", translator.FormatShape(tasting.Format)},
		{"cigar.price", price},
		{"sheet.strength", translateOptional(translator, "sheet.strengths.", tasting.Strength)},
		{"sheet.draw", translateOptional(translator, "sheet.draws.", tasting.Draw)},
		{"sheet.burn", translateOptional(translator, "sheet.burns.", tasting.Burn)},
	}
	return slices.DeleteFunc(facts, func(candidate fact) bool { return candidate.Value == "" })
}

func translateOptional[T any](translator *translation.Translator, keyPrefix string, value *T) string {
	if value == nil {
		return ""
	}
	return translator.Translate(fmt.Sprint(keyPrefix, *value))
}
