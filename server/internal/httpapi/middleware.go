package httpapi

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"tercio/server/internal/account"
	"tercio/server/internal/media"
)

const defaultMaxBodyBytes = 16 << 10

var maxBodyBytesByRoute = map[string]int64{
	// Admits 100 records of maximal length, even with every character escaped as a surrogate pair.
	"PUT /archive":     50 << 20,
	"PUT /media/{key}": media.MaxPhotoBytes,
}

// Every other route requires a session.
var publicRoutes = map[string]bool{
	"GET /healthz":              true,
	"GET /catalogue":            true,
	"POST /reports":             true,
	"POST /auth/signup":         true,
	"POST /auth/login":          true,
	"POST /auth/password-reset": true,
}

type (
	sessionKey       struct{}
	clientAddressKey struct{}
)

// identifyCaller adds the client address to the context of a public route, and the session to any other.
func (a *api) identifyCaller(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if publicRoutes[r.Pattern] {
			clientAddress := a.backend.ClientAddresses.Resolve(r)
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientAddressKey{}, clientAddress)))
			return
		}
		session, err := a.backend.Accounts.Authenticate(r.Context(), getBearerToken(r))
		if err != nil {
			a.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionKey{}, session)))
	})
}

func (a *api) limitBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		maxBodyBytes := cmp.Or(maxBodyBytesByRoute[r.Pattern], defaultMaxBodyBytes)
		if r.ContentLength > maxBodyBytes {
			a.writeError(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
			return
		}
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		next.ServeHTTP(w, r)
	})
}

func setResponseHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		// A phone's HTTP cache would keep one user's data after sign-out, and hide 304 responses from the app.
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// isSessionRevoked reports whether the request's session has ended since identifyCaller accepted it.
func (a *api) isSessionRevoked(ctx context.Context) bool {
	session, hasSession := ctx.Value(sessionKey{}).(account.Session)
	if !hasSession {
		return false
	}
	_, err := a.backend.Accounts.Authenticate(ctx, session.Token)
	return errors.Is(err, account.ErrInvalidSession)
}

// getSession panics on a public route.
func getSession(ctx context.Context) account.Session {
	return ctx.Value(sessionKey{}).(account.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).User.ID
}

// getClientAddress panics on a route that is not public.
func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
}
