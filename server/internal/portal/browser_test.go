package portal_test

import (
	"image/jpeg"
	"log/slog"
	"maps"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/portal"
)

// browser requests pages from a local portal, keeping cookies and following redirects.
type browser struct {
	server *httptest.Server
	header http.Header
}

// page is the last response of a request.
type page struct {
	*goquery.Document

	status int
	header http.Header
	// uri is the path and query after redirects.
	uri string
}

func newBrowser(t *testing.T, fixture *backendtest.Fixture) *browser {
	t.Helper()
	logger := slog.New(slog.NewTextHandler(t.Output(), nil))
	handler, err := portal.NewHandler(fixture.Backend, fixture.Config, fixture.Now, logger)
	require.NoError(t, err)
	server := httptest.NewTLSServer(handler)
	t.Cleanup(server.Close)
	server.Client().Jar, err = cookiejar.New(nil)
	require.NoError(t, err)
	return &browser{server: server, header: http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}}
}

func (b *browser) sendRequest(t *testing.T, method, path string, form url.Values) page {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, b.server.URL+path, strings.NewReader(form.Encode()))
	require.NoError(t, err)
	request.Header = b.header.Clone()
	response, err := b.server.Client().Do(request)
	require.NoError(t, err)
	document, err := goquery.NewDocumentFromReader(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return page{document, response.StatusCode, response.Header, response.Request.URL.RequestURI()}
}

func (b *browser) disableRedirects() {
	b.server.Client().CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
}

func (b *browser) openPage(t *testing.T, path string) page {
	t.Helper()
	return b.sendRequest(t, http.MethodGet, path, nil)
}

func (b *browser) followLink(t *testing.T, from page, selector string) page {
	t.Helper()
	path, exists := from.Find(selector).Attr("href")
	require.True(t, exists, "no link matches %s", selector)
	return b.openPage(t, path)
}

func (b *browser) getImageWidth(t *testing.T, from page, selector string) int {
	t.Helper()
	imageURL := b.server.URL + from.Find(selector).AttrOr("src", "")
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, imageURL, nil)
	require.NoError(t, err)
	response, err := b.server.Client().Do(request)
	require.NoError(t, err)
	size, err := jpeg.DecodeConfig(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return size.Width
}

// submitForm posts the form of a page with its current values, overridden by changes.
func (b *browser) submitForm(t *testing.T, from page, changes url.Values) page {
	t.Helper()
	action, exists := from.Find("form[method=post]").Attr("action")
	require.True(t, exists, "%s has no form", from.uri)
	values := from.getFormValues()
	maps.Copy(values, changes)
	return b.sendRequest(t, http.MethodPost, action, values)
}

func (b *browser) signIn(t *testing.T, email, password string) page {
	t.Helper()
	return b.submitForm(t, b.openPage(t, "/portal/login"), url.Values{"email": {email}, "password": {password}})
}

// getFormValues returns what a real browser would submit.
func (p page) getFormValues() url.Values {
	values := url.Values{}
	for _, control := range p.Find("form [name]").EachIter() {
		name := control.AttrOr("name", "")
		switch {
		case control.Is("textarea"):
			values.Add(name, strings.ReplaceAll(control.Text(), "\n", "\r\n"))
		case control.Is("select"):
			values.Add(name, control.Find("[selected]").AttrOr("value", ""))
		case control.Is("[checked]") || !control.Is("[type=radio], [type=checkbox]"):
			values.Add(name, control.AttrOr("value", ""))
		}
	}
	return values
}

// listTexts returns the text of each match, with its white space collapsed.
func (p page) listTexts(selector string) []string {
	return p.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

func (p page) getText(selector string) string {
	return strings.Join(p.listTexts(selector), " ")
}
