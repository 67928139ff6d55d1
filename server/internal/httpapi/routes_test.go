package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercio/server"
	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func TestOnlySecuredOperationsRequireASession(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)
	pathParameters := strings.NewReplacer("{key}", backendtest.NewPhotoKey(), "{id}", uuid.NewString())

	for path, pathItem := range server.GetOpenAPI().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			actual := anonymous.send(t, method+" "+pathParameters.Replace(path), nil)

			isSecured := operation.Security == nil
			assert.Equal(t, isSecured, actual.Code == http.StatusUnauthorized, "%s %s: %d", method, path, actual.Code)
		}
	}
}

func TestUnknownRouteReturnsAnErrorBody(t *testing.T) {
	t.Parallel()

	actual := newClient(t, backendtest.New(t).Backend).send(t, "GET /unknown", nil)

	requireError(t, actual, http.StatusNotFound, "not_found")
}

func TestOversizedBodyReturns413(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)
	body := `{"email":"` + strings.Repeat("a", 16<<10) + `"}`

	for name, reader := range map[string]io.Reader{
		"with Content-Length":    strings.NewReader(body),
		"without Content-Length": io.NopCloser(strings.NewReader(body)),
	} {
		t.Run(name, func(t *testing.T) {
			actual := anonymous.send(t, "POST /auth/login", reader)

			requireError(t, actual, http.StatusRequestEntityTooLarge, "body_too_large")
		})
	}
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	fixture.ExecSQL(t, "DROP TABLE catalogue_versions")

	actual := newClient(t, fixture.Backend).send(t, "GET /catalogue", nil)

	expected := apigen.ErrorBody{Code: "internal_error", Message: "internal error"}
	assert.Equal(t, expected, decodeBody[apigen.ErrorBody](t, actual, http.StatusInternalServerError))
}

func TestHealthReturns200WhileTheDatabaseAnswers(t *testing.T) {
	t.Parallel()

	actual := newClient(t, backendtest.New(t).Backend).send(t, "GET /healthz", nil)

	requireStatus(t, actual, http.StatusOK)
}

func TestHealthReturns503WithoutTheDatabase(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	fixture.Pool.Close()

	actual := newClient(t, fixture.Backend).send(t, "GET /healthz", nil)

	requireError(t, actual, http.StatusServiceUnavailable, "unavailable")
}
