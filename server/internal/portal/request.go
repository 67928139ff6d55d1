package portal

import (
	"fmt"
	"net/http"

	"tercio/server/internal/account"
	"tercio/server/internal/locale"
)

// The longest valid tasting takes 0.5 MB as a form. Longer text must still arrive to be shown with its error.
const maxFormBytes = 2 << 20

// request is one HTTP request with the means to answer it in the user's language.
type request struct {
	*http.Request
	*renderer

	response http.ResponseWriter
	isHTTPS  bool
	// session is nil until authenticate or signIn succeeds.
	session *account.Session
}

// handlerFunc either writes a response or returns an error, for which an error page is shown.
type handlerFunc func(*request) error

func (p *portal) adaptHandler(handler handlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, httpRequest *http.Request) {
		r := &request{
			Request:  httpRequest,
			renderer: p.renderers[locale.MatchLanguage(httpRequest.Header.Get("Accept-Language"))],
			response: w,
			// The header needs no trusted proxy: forging it only restricts the sender's own cookie.
			isHTTPS: p.isPublicURLHTTPS || httpRequest.Header.Get("X-Forwarded-Proto") == "https",
		}
		err := r.readForm()
		if err == nil {
			err = handler(r)
		}
		if err != nil {
			p.renderError(r, err)
		}
	})
}

func (r *request) readForm() error {
	if r.Method != http.MethodPost {
		return nil
	}
	r.Body = http.MaxBytesReader(r.response, r.Body, maxFormBytes)
	if err := r.ParseForm(); err != nil {
		return fmt.Errorf("%w: %w", errInvalidForm, err)
	}
	return nil
}

// redirect returns nil, so that a handler can end with it.
func (r *request) redirect(path string) error {
	http.Redirect(r.response, r.Request, path, http.StatusSeeOther)
	return nil
}
