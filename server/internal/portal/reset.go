package portal

import (
	"errors"
	"net/http"
	"strings"

	"tercio/server/internal/account"
)

type resetPasswordPage struct {
	Token    string
	Email    string
	ErrorKey string
}

func (p *portal) handleForgotPasswordPage(r *request) error {
	if p.backend.Mail == nil {
		return account.ErrResetUnavailable
	}
	return r.renderPage(http.StatusOK, "forgot_password", credentialFields{})
}

func (p *portal) handleForgotPassword(r *request) error {
	email := strings.TrimSpace(r.PostForm.Get("email"))
	clientAddress := p.backend.ClientAddresses.Resolve(r.Request)
	err := p.backend.Accounts.RequestPasswordReset(r.Context(), email, r.translator.Language, clientAddress)
	if errors.Is(err, account.ErrResetUnavailable) {
		return err
	}
	if err != nil {
		failure := p.reportError(r, err)
		return r.renderPage(failure.Status, "forgot_password", credentialFields{Email: email, ErrorKey: failure.MessageKey})
	}
	return r.renderPage(http.StatusOK, "reset_requested", email)
}

// Mail scanners open links, so showing the form leaves the token valid.
func (p *portal) handleResetPasswordPage(r *request) error {
	return p.renderResetForm(r, http.StatusOK, resetPasswordPage{Token: r.URL.Query().Get("token")})
}

func (p *portal) handleResetPassword(r *request) error {
	token := r.PostForm.Get("token")
	if err := p.backend.Accounts.ResetPassword(r.Context(), token, r.PostForm.Get("password")); err != nil {
		failure := p.reportError(r, err)
		return p.renderResetForm(r, failure.Status, resetPasswordPage{Token: token, ErrorKey: failure.MessageKey})
	}
	return r.redirectSignedOut(flashPasswordReset)
}

// renderResetForm returns account.ErrInvalidResetToken instead of a form that cannot succeed.
func (p *portal) renderResetForm(r *request, status int, page resetPasswordPage) error {
	user, err := p.backend.Accounts.GetResetUser(r.Context(), page.Token)
	if err != nil {
		return err
	}
	page.Email = user.Email
	return r.renderPage(status, "reset_password", page)
}
