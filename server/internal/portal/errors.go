package portal

import (
	"errors"
	"net/http"
	"strconv"

	"tercio/server/internal/account"
	"tercio/server/internal/archive"
	"tercio/server/internal/media"
	"tercio/server/internal/ratelimit"
)

var (
	errPageNotFound   = errors.New("no route matches the method and path")
	errCrossOrigin    = errors.New("form was submitted from another origin")
	errInvalidForm    = errors.New("body is not a valid form")
	errInvalidFields  = errors.New("form has invalid fields")
	errTastingDeleted = errors.New("tasting was deleted after the form was opened")
)

// failure is an error as the user sees it.
type failure struct {
	Status     int
	MessageKey string
}

var expectedFailures = map[error]failure{
	errPageNotFound:   {http.StatusNotFound, "errors.notFound"},
	errCrossOrigin:    {http.StatusForbidden, "errors.crossOrigin"},
	errInvalidForm:    {http.StatusBadRequest, "errors.invalidForm"},
	errInvalidFields:  {http.StatusUnprocessableEntity, "errors.invalidFields"},
	errTastingDeleted: {http.StatusConflict, "errors.tastingDeleted"},

	account.ErrInvalidCredentials: {http.StatusUnprocessableEntity, "errors.invalidCredentials"},
	account.ErrInvalidEmail:       {http.StatusUnprocessableEntity, "errors.invalidEmail"},
	account.ErrInvalidPassword:    {http.StatusUnprocessableEntity, "errors.invalidPassword"},
	account.ErrWrongPassword:      {http.StatusUnprocessableEntity, "errors.wrongPassword"},
	account.ErrInvalidSession:     {http.StatusForbidden, "errors.sessionEnded"},
	account.ErrInvalidResetToken:  {http.StatusGone, "errors.invalidResetLink"},
	account.ErrResetUnavailable:   {http.StatusServiceUnavailable, "errors.resetUnavailable"},

	archive.ErrNotFound:     {http.StatusNotFound, "errors.notFound"},
	archive.ErrEditConflict: {http.StatusConflict, "errors.editConflict"},

	media.ErrInvalidKey: {http.StatusNotFound, "errors.notFound"},
	media.ErrNotFound:   {http.StatusNotFound, "errors.notFound"},
}

// reportError returns what to tell the user about err. It logs an unexpected error, and sets
// Retry-After for a rate limit.
func (p *portal) reportError(r *request, err error) failure {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return failure{http.StatusRequestEntityTooLarge, "errors.formTooLarge"}
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		r.response.Header().Set("Retry-After", strconv.Itoa(exceeded.RetryAfterSeconds))
		return failure{http.StatusTooManyRequests, "errors.rateLimited"}
	}
	for expectedErr, expected := range expectedFailures {
		if errors.Is(err, expectedErr) {
			return expected
		}
	}
	p.logError(r, err)
	return failure{http.StatusInternalServerError, "errors.internal"}
}

func (p *portal) logError(r *request, err error) {
	if isClientConnected := r.Context().Err() == nil; isClientConnected {
		p.logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
}

func (p *portal) renderError(r *request, err error) {
	page := p.reportError(r, err)
	if err := r.renderPage(page.Status, "error", page); err != nil {
		p.logError(r, err)
		http.Error(r.response, http.StatusText(page.Status), page.Status)
	}
}

func handleNotFound(*request) error {
	return errPageNotFound
}
