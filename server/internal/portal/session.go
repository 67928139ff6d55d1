package portal

import (
	"errors"
	"net/http"
	"net/url"
	"path"
	"strings"

	"tercio/server/internal/account"
)

// credentialFields fills the e-mail and password fields. A password is never sent back.
type credentialFields struct {
	Email    string
	ErrorKey string
}

type signInPage struct {
	Credentials credentialFields
	NextPath    string
}

// authenticate sets r.session from the cookie, or returns account.ErrInvalidSession.
func (p *portal) authenticate(r *request) error {
	session, err := p.backend.Accounts.Authenticate(r.Context(), r.getCookie(sessionCookieName))
	if err != nil {
		return err
	}
	r.session = &session
	return nil
}

// signIn sets r.session and its cookie from the submitted e-mail and password.
func (p *portal) signIn(r *request) error {
	credentials := account.Credentials{Email: r.PostForm.Get("email"), Password: r.PostForm.Get("password")}
	session, err := p.backend.Accounts.SignIn(r.Context(), credentials, p.backend.ClientAddresses.Resolve(r.Request))
	if err != nil {
		return err
	}
	r.session = &session
	r.setCookie(sessionCookieName, session.Token, sessionCookieLifetime)
	return nil
}

// allowSession calls next with or without a session.
func (p *portal) allowSession(next handlerFunc) handlerFunc {
	return func(r *request) error {
		if err := p.authenticate(r); err != nil && !errors.Is(err, account.ErrInvalidSession) {
			return err
		}
		return next(r)
	}
}

// requireSession sends a user without a session to the sign-in page, which returns to this URL.
func (p *portal) requireSession(next handlerFunc) handlerFunc {
	return p.allowSession(func(r *request) error {
		if r.session == nil {
			return r.redirect(signInPath + "?next=" + url.QueryEscape(r.URL.RequestURI()))
		}
		return next(r)
	})
}

func handleSignInPage(r *request) error {
	nextPath := sanitizeNextPath(r.URL.Query().Get("next"))
	if r.session != nil {
		return r.redirect(nextPath)
	}
	return r.renderPage(http.StatusOK, "sign_in", signInPage{NextPath: nextPath})
}

func (p *portal) handleSignIn(r *request) error {
	nextPath := sanitizeNextPath(r.PostForm.Get("next"))
	if err := p.signIn(r); err != nil {
		failure := p.reportError(r, err)
		credentials := credentialFields{Email: r.PostForm.Get("email"), ErrorKey: failure.MessageKey}
		return r.renderPage(failure.Status, "sign_in", signInPage{Credentials: credentials, NextPath: nextPath})
	}
	return r.redirect(nextPath)
}

func (p *portal) handleSignOut(r *request) error {
	if r.session != nil {
		if err := p.backend.Accounts.SignOut(r.Context(), *r.session); err != nil {
			return err
		}
	}
	return r.redirectSignedOut(flashSignedOut)
}

func (r *request) redirectSignedOut(flashKey string) error {
	r.deleteCookie(sessionCookieName)
	return r.redirectWithFlash(signInPath, flashKey)
}

// sanitizeNextPath returns the journal's path unless next is a page of the portal.
func sanitizeNextPath(next string) string {
	parsed, err := url.Parse(next)
	if err != nil || !strings.HasPrefix(path.Clean(parsed.Path), "/portal/") {
		return journalPath
	}
	return (&url.URL{Path: path.Clean(parsed.Path), RawQuery: parsed.RawQuery}).String()
}
