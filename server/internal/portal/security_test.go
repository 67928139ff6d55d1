package portal_test

import (
	"net/http"
	"net/url"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
)

func TestAnotherUsersDataIsNotFound(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	photoKey := fixture.StorePhoto(t, fixture.user.ID)
	other := newSignedOutFixture(t, fixture.Fixture)
	other.signIn(t, other.user.Email, backendtest.Password)

	for _, route := range []string{
		"GET " + tastingPath, "GET " + editPath, "GET " + deletePath,
		"GET /portal/photos/" + photoKey, "GET /portal/thumbnails/" + photoKey,
		"POST " + editPath, "POST " + deletePath,
	} {
		method, path, _ := strings.Cut(route, " ")
		assert.Equal(t, http.StatusNotFound, other.sendRequest(t, method, path, form.getFormValues()).status, route)
	}
}

func TestUsersTextStaysText(t *testing.T) {
	t.Parallel()
	const markup = `"></title></textarea></select><b id="injected">{{.Name}}`
	fixture := newTastingFixture(t, object{
		"name": markup, "brand": markup, "vitola": markup, "format": markup, "pairing": markup, "overall": markup,
		"phases": []object{{"phase": "first", "score": 8, "notes": markup}},
	})
	item := backendtest.BuildListItem(object{"label": markup, "brand": markup, "notes": markup})
	fixture.StoreListItems(t, fixture.user.ID, item)

	for _, path := range []string{
		"/portal/tastings?q=" + url.QueryEscape(markup), tastingPath, editPath, deletePath, "/portal/humidor",
	} {
		actual := fixture.openPage(t, path)

		assert.Zero(t, actual.Find("#injected").Length(), path)
		assert.Contains(t, actual.getText("main"), markup, path)
	}
}

func TestCrossOriginFormChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, nil)
	form := fixture.openPage(t, deletePath)
	fixture.header.Set("Sec-Fetch-Site", "cross-site")

	actual := fixture.submitForm(t, form, nil)

	assert.Equal(t, http.StatusForbidden, actual.status)
	assert.False(t, fixture.getStoredTasting(t).Deleted)
}

func TestOversizedFormIsRefused(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)

	actual := fixture.submitForm(t, form, url.Values{"overall": {strings.Repeat("a", 2<<20)}})

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual.status)
}

// Not parallel, because it measures the allocations of the whole process.
func TestFormWithALongListOfFlavoursAllocatesLittle(t *testing.T) {
	visitor := newBrowser(t, backendtest.New(t))
	form := url.Values{"first.flavours": {strings.Repeat(",", 600_000)}}
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	visitor.sendRequest(t, http.MethodPost, editPath, form)
	runtime.ReadMemStats(&after)

	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(100<<20))
}

func TestPagesHaveSecurityHeaders(t *testing.T) {
	t.Parallel()
	expected := http.Header{
		"Content-Security-Policy": {"default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
			"font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"},
		"Cache-Control":          {"no-store"},
		"Referrer-Policy":        {"same-origin"},
		"X-Content-Type-Options": {"nosniff"},
	}

	actual := newSignedInFixture(t).openPage(t, "/portal/tastings")

	assert.Subset(t, actual.header, expected)
}
