// Package httpapi implements openapi.yaml as a thin layer over the backend's stores.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend"
)

const healthCheckTimeout = 2 * time.Second

// api implements apigen.StrictServerInterface.
type api struct {
	backend *backend.Backend
	logger  *slog.Logger
}

// NewHandler returns the handler of every API route.
func NewHandler(b *backend.Backend, logger *slog.Logger) http.Handler {
	a := &api{backend: b, logger: logger}
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) { a.writeError(w, r, errRouteNotFound) })

	operations := apigen.NewStrictHandlerWithOptions(a, nil, apigen.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  a.writeRequestError,
		ResponseErrorHandlerFunc: a.writeError,
	})
	return apigen.HandlerWithOptions(operations, apigen.StdHTTPServerOptions{
		BaseRouter: mux,
		// The last middleware runs first.
		Middlewares:      []apigen.MiddlewareFunc{a.limitBody, a.identifyCaller, setResponseHeaders},
		ErrorHandlerFunc: a.writeRequestError,
	})
}

func (a *api) GetHealth(ctx context.Context, _ apigen.GetHealthRequestObject) (apigen.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if err := a.backend.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return apigen.GetHealth200Response{}, nil
}

// getOrZero returns the value of an optional parameter, or the zero value if it is absent.
func getOrZero[T any](parameter *T) T {
	if parameter == nil {
		var zero T
		return zero
	}
	return *parameter
}
