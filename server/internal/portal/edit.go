package portal

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"tercio/server/internal/account"
	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
	"tercio/server/internal/portal/tastingform"
)

type editPage struct {
	TastingID uuid.UUID
	// Version identifies the stored tasting that the form's values are based on.
	Version string
	Form    *tastingform.Form
	// ErrorKey says why the submitted values are not saved.
	ErrorKey string
	// IsDeleted is true if saving restores a tasting that was deleted elsewhere.
	IsDeleted bool
	// Credentials is set if the user must sign in to save.
	Credentials *credentialFields
}

func formatVersion(tasting apigen.Tasting) string {
	return strconv.FormatInt(tasting.UpdatedAt.UnixMilli(), 10)
}

func (p *portal) handleEditPage(r *request) error {
	tasting, err := p.getTasting(r)
	if err != nil {
		return err
	}
	form := tastingform.New(tasting, r.translator, p.now())
	return r.renderPage(http.StatusOK, "edit", editPage{TastingID: tasting.ID, Version: formatVersion(tasting), Form: form})
}

// handleEdit answers every failure with the form and all that the user typed.
func (p *portal) handleEdit(r *request) error {
	id, err := parseTastingID(r)
	if err != nil {
		return err
	}
	// After an error, stored is empty and the form holds only the submitted values.
	stored, err := p.loadTastingForEdit(r, id)
	page := editPage{
		TastingID: id,
		Version:   r.PostForm.Get("version"),
		Form:      tastingform.New(stored, r.translator, p.now()),
		IsDeleted: stored.Deleted,
	}
	page.Form.SetValues(r.PostForm)
	if err != nil {
		return p.renderEditFailure(r, page, err)
	}

	if page.Version == formatVersion(stored) {
		err = p.saveForm(r, page.Form)
	} else {
		page.Version = formatVersion(stored)
		err = rebaseForm(page.Form, stored)
	}
	if err != nil {
		return p.renderEditFailure(r, page, err)
	}
	return r.redirectWithFlash(journalPath+"/"+id.String(), flashTastingSaved)
}

// loadTastingForEdit first signs in if the form has credentials, and otherwise checks the cookie.
func (p *portal) loadTastingForEdit(r *request, id uuid.UUID) (apigen.Tasting, error) {
	identifyUser := p.authenticate
	if r.PostForm.Get("password") != "" {
		identifyUser = p.signIn
	}
	if err := identifyUser(r); err != nil {
		return apigen.Tasting{}, err
	}
	return p.backend.Archive.GetTastingOrTombstone(r.Context(), r.session.User.ID, id)
}

func (p *portal) saveForm(r *request, form *tastingform.Form) error {
	edited, isValid := form.Parse()
	if !isValid {
		return errInvalidFields
	}
	// A form has a tombstone's version only after the user was told of the deletion.
	edited.Deleted = false
	return p.backend.Archive.UpdateTasting(r.Context(), r.session.User.ID, edited)
}

// rebaseForm prepares a form of an older version for the user's review, and returns the reason.
// It returns nil if stored already has the user's changes, as after a double click on Save.
func rebaseForm(form *tastingform.Form, stored apigen.Tasting) error {
	form.MergeStoredValues()
	if stored.Deleted {
		return errTastingDeleted
	}
	if form.MatchesStored() {
		return nil
	}
	return archive.ErrEditConflict
}

func (p *portal) renderEditFailure(r *request, page editPage, err error) error {
	failure := p.reportError(r, err)
	page.ErrorKey = failure.MessageKey
	hasSignInFailed := r.session == nil && r.PostForm.Get("password") != ""
	switch {
	case hasSignInFailed:
		page.ErrorKey = "errors.sessionEnded"
		page.Credentials = &credentialFields{Email: r.PostForm.Get("email"), ErrorKey: failure.MessageKey}
	case errors.Is(err, account.ErrInvalidSession):
		page.Credentials = &credentialFields{Email: r.PostForm.Get("email")}
	case errors.Is(err, archive.ErrNotFound):
		page.ErrorKey = "errors.otherAccount"
		page.Credentials = &credentialFields{}
	}
	return r.renderPage(failure.Status, "edit", page)
}
