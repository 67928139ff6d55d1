package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

const catalogueVersion2 = `{
	"formatVersion": 1, "version": 2, "countries": [], "brands": [], "cigars": [], "articles": [], "figures": {},
	"italyPrices": {"validOn": "2026-12-30", "rows": []}, "vitolas": [], "best2015": []
}`

func newClientWithCatalogue(t *testing.T) client {
	t.Helper()
	fixture := backendtest.New(t)
	_, err := fixture.Catalogue.Publish(t.Context(), []byte(catalogueVersion2))
	require.NoError(t, err)
	return newClient(t, fixture.Backend)
}

func buildReport(changes object) object {
	report := object{"id": uuid.NewString(), "name": "Serie D No. 4", "brand": "Partagás", "country": "CU"}
	return backendtest.MergeObjects(report, changes)
}

func TestGetCatalogueReturnsANewerVersionCompressed(t *testing.T) {
	t.Parallel()

	actual := newClientWithCatalogue(t).send(t, "GET /catalogue?version=1", nil)

	requireStatus(t, actual, http.StatusOK)
	assert.Equal(t, "gzip", actual.Header().Get("Content-Encoding"))
	assert.JSONEq(t, catalogueVersion2, string(readBody(t, actual)))
}

func TestGetCatalogueStatusDependsOnVersion(t *testing.T) {
	t.Parallel()
	anonymous := newClientWithCatalogue(t)

	for query, expected := range map[string]int{
		"":             http.StatusOK,
		"?version=2":   http.StatusNotModified,
		"?version=3":   http.StatusNotModified,
		"?version=-1":  http.StatusBadRequest,
		"?version=two": http.StatusBadRequest,
	} {
		t.Run(query, func(t *testing.T) {
			requireStatus(t, anonymous.send(t, "GET /catalogue"+query, nil), expected)
		})
	}
}

func TestCreateCigarReportStoresARetryOnce(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anonymous := newClient(t, fixture.Backend)
	report := buildReport(nil)
	anonymous.send(t, "POST /reports", report)

	actual := anonymous.send(t, "POST /reports", report)

	requireStatus(t, actual, http.StatusNoContent)
	assert.Equal(t, 1, fixture.CountRows(t, "cigar_reports"))
}

func TestCreateCigarReportRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)

	for name, changes := range map[string]object{
		"no id":         {"id": nil},
		"malformed id":  {"id": "1"},
		"blank name":    {"name": "  "},
		"long brand":    {"brand": strings.Repeat("a", 81)},
		"NUL character": {"name": "a\x00"},
		"country name":  {"country": "Cuba"},
	} {
		t.Run(name, func(t *testing.T) {
			actual := anonymous.send(t, "POST /reports", buildReport(changes))

			requireError(t, actual, http.StatusBadRequest, "invalid_request")
		})
	}
}

func TestCreateCigarReportIsRateLimited(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)
	for range 20 {
		requireStatus(t, anonymous.send(t, "POST /reports", buildReport(nil)), http.StatusNoContent)
	}

	actual := anonymous.send(t, "POST /reports", buildReport(nil))

	requireError(t, actual, http.StatusTooManyRequests, "rate_limited")
}
