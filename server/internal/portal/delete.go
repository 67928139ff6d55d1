package portal

import (
	"errors"
	"net/http"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
)

type deleteTastingPage struct {
	Tasting apigen.Tasting
	Version string
	// HasChanged is true if the user confirmed the deletion of an older version.
	HasChanged bool
}

func (p *portal) handleDeleteTastingPage(r *request) error {
	return p.renderDeleteConfirmation(r, http.StatusOK)
}

func (p *portal) handleDeleteTasting(r *request) error {
	err := p.deleteTasting(r)
	switch {
	case errors.Is(err, archive.ErrEditConflict):
		return p.renderDeleteConfirmation(r, http.StatusConflict)
	case err != nil:
		return err
	default:
		return r.redirectWithFlash(journalPath, flashTastingDeleted)
	}
}

// deleteTasting also succeeds if the tasting is already deleted.
func (p *portal) deleteTasting(r *request) error {
	id, err := parseTastingID(r)
	if err != nil {
		return err
	}
	stored, err := p.backend.Archive.GetTastingOrTombstone(r.Context(), r.session.User.ID, id)
	if err != nil || stored.Deleted {
		return err
	}
	if r.PostForm.Get("version") != formatVersion(stored) {
		return archive.ErrEditConflict
	}
	return p.backend.Archive.DeleteTasting(r.Context(), r.session.User.ID, stored)
}

func (p *portal) renderDeleteConfirmation(r *request, status int) error {
	tasting, err := p.getTasting(r)
	if err != nil {
		return err
	}
	displayed, err := p.omitMissingPhotos(r, tasting)
	if err != nil {
		return err
	}
	return r.renderPage(status, "delete_tasting", deleteTastingPage{
		Tasting:    displayed[0],
		Version:    formatVersion(tasting),
		HasChanged: status == http.StatusConflict,
	})
}
