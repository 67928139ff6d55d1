package portal

import (
	"net/http"
	"slices"
	"time"
)

const (
	sessionCookieName     = "tercio_session"
	sessionCookieLifetime = 30 * 24 * time.Hour

	flashCookieName     = "tercio_flash"
	flashCookieLifetime = time.Minute
)

// A flash is the key of a confirmation that the page after a redirect shows once.
const (
	flashTastingSaved   = "flash.tastingSaved"
	flashTastingDeleted = "flash.tastingDeleted"
	flashSignedOut      = "flash.signedOut"
	flashPasswordReset  = "flash.resetDone"
	flashAccountDeleted = "flash.accountDeleted"
)

var flashKeys = []string{flashTastingSaved, flashTastingDeleted, flashSignedOut, flashPasswordReset, flashAccountDeleted}

func (r *request) redirectWithFlash(path, flashKey string) error {
	r.setCookie(flashCookieName, flashKey, flashCookieLifetime)
	return r.redirect(path)
}

// consumeFlash returns "" if the request carries no flash.
func (r *request) consumeFlash() string {
	flashKey := r.getCookie(flashCookieName)
	if !slices.Contains(flashKeys, flashKey) {
		return ""
	}
	r.deleteCookie(flashCookieName)
	return flashKey
}

// getCookie returns "" for a missing cookie.
func (r *request) getCookie(name string) string {
	cookie, err := r.Cookie(name)
	if err != nil {
		return ""
	}
	return cookie.Value
}

func (r *request) setCookie(name, value string, lifetime time.Duration) {
	http.SetCookie(r.response, &http.Cookie{
		Name:     name,
		Value:    value,
		Path:     "/portal",
		MaxAge:   int(lifetime.Seconds()),
		HttpOnly: true,
		Secure:   r.isHTTPS,
		SameSite: http.SameSiteLaxMode,
	})
}

func (r *request) deleteCookie(name string) {
	r.setCookie(name, "", -time.Second)
}
