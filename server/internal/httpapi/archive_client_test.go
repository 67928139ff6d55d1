package httpapi_test

import (
	"net/http"
	"testing"

	"tercio/server/internal/apigen"
)

func buildChanges(tastings ...object) object {
	return object{"tastings": append([]object{}, tastings...), "listItems": []object{}}
}

func (c client) getPage(t *testing.T, since string) apigen.ArchivePage {
	t.Helper()
	return decodeBody[apigen.ArchivePage](t, c.send(t, "GET /archive?since="+since, nil), http.StatusOK)
}

// getETag returns the ETag of the archive's first page.
func (c client) getETag(t *testing.T) string {
	t.Helper()
	return c.send(t, "GET /archive", nil).Header().Get("ETag")
}

func (c client) putArchive(t *testing.T, body any) response {
	t.Helper()
	return c.withHeader("If-Match", c.getETag(t)).send(t, "PUT /archive", body)
}

func (c client) putTastings(t *testing.T, tastings ...object) apigen.ArchiveWriteResult {
	t.Helper()
	return decodeBody[apigen.ArchiveWriteResult](t, c.putArchive(t, buildChanges(tastings...)), http.StatusOK)
}

func getNames(page apigen.ArchivePage) []string {
	var names []string
	for _, tasting := range page.Tastings {
		names = append(names, tasting.Name)
	}
	return names
}
