// Package portal serves the web pages under /portal, as a thin layer over the backend's stores.
package portal

import (
	"log/slog"
	"net/http"
	"strings"
	"time"

	"tercio/server/internal/backend"
	"tercio/server/internal/config"
	"tercio/server/internal/locale"
)

const contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
	"font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

const (
	journalPath = "/portal/tastings"
	signInPath  = "/portal/login"
)

type portal struct {
	backend          *backend.Backend
	isPublicURLHTTPS bool
	supportEmail     string
	now              func() time.Time
	logger           *slog.Logger
	renderers        map[locale.Language]*renderer
}

// NewHandler returns the handler of / and of every path under /portal/.
func NewHandler(b *backend.Backend, cfg config.Config, now func() time.Time, logger *slog.Logger) (http.Handler, error) {
	staticPaths, staticVersion, err := scanStaticFiles()
	if err != nil {
		return nil, err
	}
	p := &portal{
		backend:          b,
		isPublicURLHTTPS: strings.HasPrefix(cfg.PublicURL, "https://"),
		supportEmail:     cfg.SupportEmail,
		now:              now,
		logger:           logger,
		renderers:        map[locale.Language]*renderer{},
	}
	for _, language := range locale.ListLanguages() {
		if p.renderers[language], err = newRenderer(language, staticVersion); err != nil {
			return nil, err
		}
	}

	mux := http.NewServeMux()
	registerStaticFiles(mux, staticPaths, staticVersion)
	for pattern, handler := range p.listRoutes() {
		mux.Handle(pattern, p.adaptHandler(handler))
	}
	protection := http.NewCrossOriginProtection()
	protection.SetDenyHandler(p.adaptHandler(func(*request) error { return errCrossOrigin }))
	return setSecurityHeaders(protection.Handler(mux)), nil
}

func (p *portal) listRoutes() map[string]handlerFunc {
	return map[string]handlerFunc{
		"GET /{$}":        handleHome,
		"GET /portal/{$}": handleHome,
		"/portal/":        p.allowSession(handleNotFound),

		"GET /portal/privacy":          p.allowSession(p.handlePrivacyPage),
		"GET /portal/login":            p.allowSession(handleSignInPage),
		"POST /portal/login":           p.handleSignIn,
		"POST /portal/logout":          p.allowSession(p.handleSignOut),
		"GET /portal/forgot-password":  p.handleForgotPasswordPage,
		"POST /portal/forgot-password": p.handleForgotPassword,
		"GET /portal/reset-password":   p.handleResetPasswordPage,
		"POST /portal/reset-password":  p.handleResetPassword,

		"GET /portal/tastings":              p.requireSession(p.handleJournalPage),
		"GET /portal/tastings/{id}":         p.requireSession(p.handleTastingPage),
		"GET /portal/tastings/{id}/edit":    p.requireSession(p.handleEditPage),
		"GET /portal/tastings/{id}/delete":  p.requireSession(p.handleDeleteTastingPage),
		"POST /portal/tastings/{id}/delete": p.requireSession(p.handleDeleteTasting),
		"GET /portal/photos/{key}":          p.requireSession(p.handlePhoto),
		"GET /portal/thumbnails/{key}":      p.requireSession(p.handleThumbnail),
		"GET /portal/humidor":               p.requireSession(p.handleHumidorPage),
		"GET /portal/to-try":                p.requireSession(p.handleToTryPage),
		"GET /portal/account":               p.requireSession(handleAccountPage),
		"GET /portal/account/delete":        p.requireSession(handleDeleteAccountPage),
		"POST /portal/account/delete":       p.requireSession(p.handleDeleteAccount),

		// This handler checks the session itself, because a redirect would discard the submitted text.
		"POST /portal/tastings/{id}/edit": p.handleEdit,
	}
}

func setSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
		w.Header().Set("X-Content-Type-Options", "nosniff")
		// With no-referrer, browsers send "Origin: null", which CrossOriginProtection refuses on plain HTTP.
		w.Header().Set("Referrer-Policy", "same-origin")
		// After sign-out, the Back button must not show the journal.
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}

func handleHome(r *request) error {
	return r.redirect(journalPath)
}

type privacyPage struct {
	SupportEmail string
}

func (p *portal) handlePrivacyPage(r *request) error {
	return r.renderPage(http.StatusOK, "privacy", privacyPage{SupportEmail: p.supportEmail})
}
