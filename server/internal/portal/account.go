package portal

import "net/http"

func handleAccountPage(r *request) error {
	return r.renderPage(http.StatusOK, "account", r.session.User)
}

func handleDeleteAccountPage(r *request) error {
	return r.renderPage(http.StatusOK, "delete_account", credentialFields{Email: r.session.User.Email})
}

func (p *portal) handleDeleteAccount(r *request) error {
	if err := p.backend.Accounts.Delete(r.Context(), r.session.User, r.PostForm.Get("password")); err != nil {
		failure := p.reportError(r, err)
		page := credentialFields{Email: r.session.User.Email, ErrorKey: failure.MessageKey}
		return r.renderPage(failure.Status, "delete_account", page)
	}
	return r.redirectSignedOut(flashAccountDeleted)
}
