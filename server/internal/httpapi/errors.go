package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"github.com/jackc/pgx/v5/pgconn"

	"tercio/server/internal/account"
	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
	"tercio/server/internal/chat"
	"tercio/server/internal/media"
	"tercio/server/internal/ratelimit"
	"tercio/server/internal/reports"
)

var (
	errInvalidRequest      = errors.New("invalid request")
	errRouteNotFound       = errors.New("no route matches the method and path")
	errETagRequired        = errors.New("header If-Match is required")
	errDatabaseUnavailable = errors.New("database is unavailable")
)

// The text of these errors is sent to the client.
var expectedErrors = []struct {
	err    error
	status int
	code   apigen.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{errRouteNotFound, http.StatusNotFound, apigen.ErrorCodeNotFound},
	{errETagRequired, http.StatusPreconditionRequired, apigen.ErrorCodeEtagRequired},

	{account.ErrInvalidEmail, http.StatusBadRequest, apigen.ErrorCodeInvalidEmail},
	{account.ErrInvalidPassword, http.StatusBadRequest, apigen.ErrorCodeInvalidPassword},
	{account.ErrInvalidNickname, http.StatusBadRequest, apigen.ErrorCodeInvalidNickname},
	{account.ErrEmailTaken, http.StatusConflict, apigen.ErrorCodeEmailTaken},
	{account.ErrNicknameTaken, http.StatusConflict, apigen.ErrorCodeNicknameTaken},
	{account.ErrInvalidCredentials, http.StatusUnauthorized, apigen.ErrorCodeInvalidCredentials},
	{account.ErrInvalidSession, http.StatusUnauthorized, apigen.ErrorCodeUnauthorized},
	{account.ErrWrongPassword, http.StatusForbidden, apigen.ErrorCodeWrongPassword},
	{account.ErrResetUnavailable, http.StatusServiceUnavailable, apigen.ErrorCodePasswordResetUnavailable},

	{archive.ErrInvalidCursor, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{archive.ErrInvalidBatch, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{archive.ErrCursorExpired, http.StatusGone, apigen.ErrorCodeCursorExpired},
	{archive.ErrStaleVersion, http.StatusPreconditionFailed, apigen.ErrorCodeEtagStale},

	{media.ErrInvalidKey, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{media.ErrInvalidPhoto, http.StatusBadRequest, apigen.ErrorCodeInvalidPhoto},
	{media.ErrQuotaExceeded, http.StatusRequestEntityTooLarge, apigen.ErrorCodePhotoQuotaExceeded},
	{media.ErrNotFound, http.StatusNotFound, apigen.ErrorCodeNotFound},

	{chat.ErrInvalidCursor, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
	{chat.ErrInvalidMessage, http.StatusBadRequest, apigen.ErrorCodeInvalidMessage},
	{chat.ErrMessageBlocked, http.StatusBadRequest, apigen.ErrorCodeMessageBlocked},
	{chat.ErrUserBanned, http.StatusForbidden, apigen.ErrorCodeUserBanned},
	{chat.ErrMessageNotFound, http.StatusNotFound, apigen.ErrorCodeNotFound},

	{reports.ErrInvalidReport, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest},
}

// writeRequestError answers a request whose parameters or body could not be decoded.
func (a *api) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	a.writeError(w, r, fmt.Errorf("%w: %w", errInvalidRequest, err))
}

func (a *api) writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, body := describeError(err)
	if status == http.StatusInternalServerError && a.isSessionRevoked(r.Context()) {
		// Deleting an account removes rows that its requests in progress rely on.
		status, body = describeError(account.ErrInvalidSession)
	}
	isClientConnected := r.Context().Err() == nil
	if status >= http.StatusInternalServerError && isClientConnected {
		a.logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "status", status, "error", err)
	}

	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		w.Header().Set("Retry-After", strconv.Itoa(exceeded.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		a.logger.DebugContext(r.Context(), "error response was not delivered", "route", r.Pattern, "error", err)
	}
}

func describeError(err error) (int, apigen.ErrorBody) {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("body exceeds %d bytes", tooLarge.Limit)
		return http.StatusRequestEntityTooLarge, apigen.ErrorBody{Code: apigen.ErrorCodeBodyTooLarge, Message: message}
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return http.StatusTooManyRequests, apigen.ErrorBody{Code: apigen.ErrorCodeRateLimited, Message: exceeded.Error()}
	}
	for _, expected := range expectedErrors {
		if errors.Is(err, expected.err) {
			return expected.status, apigen.ErrorBody{Code: expected.code, Message: err.Error()}
		}
	}
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok || errors.Is(err, errDatabaseUnavailable) {
		message := errDatabaseUnavailable.Error()
		return http.StatusServiceUnavailable, apigen.ErrorBody{Code: apigen.ErrorCodeUnavailable, Message: message}
	}
	return http.StatusInternalServerError, apigen.ErrorBody{Code: apigen.ErrorCodeInternalError, Message: "internal error"}
}
