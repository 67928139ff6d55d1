package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"tercio/server"
	"tercio/server/internal/account"
	"tercio/server/internal/apigen"
	"tercio/server/internal/backend"
	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/httpapi"
)

type (
	object   = backendtest.Object
	response = *httptest.ResponseRecorder
)

func init() {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
}

// client calls the API in process. Its send method checks each response against openapi.yaml.
type client struct {
	handler http.Handler
	header  http.Header
	user    account.User
}

func newClient(t *testing.T, b *backend.Backend) client {
	t.Helper()
	return client{handler: httpapi.NewHandler(b, slog.New(slog.NewTextHandler(t.Output(), nil))), header: http.Header{}}
}

func newSignedInClient(t *testing.T, fixture *backendtest.Fixture) client {
	t.Helper()
	session := fixture.CreateUser(t)
	signedIn := newClient(t, fixture.Backend).withToken(session.Token)
	signedIn.user = session.User
	return signedIn
}

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c client) withToken(token string) client {
	return c.withHeader("Authorization", "Bearer "+token)
}

// buildRequest takes a route such as "GET /archive?since=1". body is nil, an io.Reader or a value to encode as JSON.
func (c client) buildRequest(t *testing.T, route string, body any) *http.Request {
	t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		reader = bytes.NewReader(backendtest.EncodeJSON(t, body))
	}
	method, target, _ := strings.Cut(route, " ")
	request := httptest.NewRequestWithContext(t.Context(), method, target, reader)
	request.Header = c.header
	return request
}

// sendAsync returns at once, and later writes the response's status to statuses.
func (c client) sendAsync(t *testing.T, route string, body any, statuses chan<- int) {
	t.Helper()
	request := c.buildRequest(t, route, body)
	go func() {
		recorder := httptest.NewRecorder()
		c.handler.ServeHTTP(recorder, request)
		statuses <- recorder.Code
	}()
}

func (c client) send(t *testing.T, route string, body any) response {
	t.Helper()
	request := c.buildRequest(t, route, body)
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)
	if _, path, isOperation := strings.Cut(request.Pattern, " "); isOperation {
		requireDocumentedResponse(t, request, path, recorder)
	}
	return recorder
}

func requireDocumentedResponse(t *testing.T, request *http.Request, path string, actual response) {
	t.Helper()
	document := server.GetOpenAPI()
	route := &routers.Route{Spec: document, Operation: document.Paths.Value(path).GetOperation(request.Method)}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 actual.Code,
		Header:                 actual.Header(),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(readBody(t, actual))))
}

func readBody(t *testing.T, actual response) []byte {
	t.Helper()
	if actual.Header().Get("Content-Encoding") != "gzip" {
		return actual.Body.Bytes()
	}
	reader, err := gzip.NewReader(bytes.NewReader(actual.Body.Bytes()))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	return body
}

func requireStatus(t *testing.T, actual response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, actual.Code, "body: %.300s", actual.Body)
}

func decodeBody[T any](t *testing.T, actual response, expectedStatus int) T {
	t.Helper()
	requireStatus(t, actual, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(readBody(t, actual), &body))
	return body
}

func requireError(t *testing.T, actual response, expectedStatus int, expectedCode apigen.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedCode, decodeBody[apigen.ErrorBody](t, actual, expectedStatus).Code)
}
