package portal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
)

func TestLinkedStaticFileIsCached(t *testing.T) {
	t.Parallel()
	visitor := newBrowser(t, backendtest.New(t))

	actual := visitor.followLink(t, visitor.openPage(t, "/portal/login"), "link[rel=stylesheet]")

	assert.Equal(t, "public, max-age=31536000, immutable", actual.header.Get("Cache-Control"))
}

func TestStaticFileOfAnotherVersionIsServedButNotCached(t *testing.T) {
	t.Parallel()
	visitor := newBrowser(t, backendtest.New(t))

	actual := visitor.openPage(t, "/portal/static/older/css/base.css")

	assert.Equal(t, http.StatusOK, actual.status)
	assert.Equal(t, "no-store", actual.header.Get("Cache-Control"))
}
