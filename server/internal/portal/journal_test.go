package portal_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
)

const entryNames = ".entry h2"

func newJournalFixture(t *testing.T) portalFixture {
	t.Helper()
	fixture := newSignedInFixture(t)
	fixture.StoreTastings(t, fixture.user.ID,
		backendtest.BuildTasting(object{"name": "Shorts", "tastedOn": "2026-01-03"}),
		backendtest.BuildTasting(object{"name": "1964", "brand": "Padrón", "tastedOn": "2026-01-02", "isFavourite": true}),
		backendtest.BuildTasting(object{"name": "Lusitanias", "tastedOn": "2026-01-01"}),
	)
	return fixture
}

func TestJournalListsTheNewestFirstByDefault(t *testing.T) {
	t.Parallel()
	fixture := newJournalFixture(t)
	for _, query := range []string{"", "?sort=price&direction=up&page=last&q=%00%ff"} {
		actual := fixture.openPage(t, "/portal/tastings"+query)

		assert.Equal(t, []string{"Shorts", "1964", "Lusitanias"}, actual.listTexts(entryNames), query)
	}
}

func TestSortLinkKeepsTheSearch(t *testing.T) {
	t.Parallel()
	fixture := newJournalFixture(t)

	actual := fixture.followLink(t, fixture.openPage(t, "/portal/tastings?q=partagas"), `[aria-label="Sort by Name"]`)

	assert.Equal(t, []string{"Lusitanias", "Shorts"}, actual.listTexts(entryNames))
}

func TestCurrentSortLinkReversesTheOrder(t *testing.T) {
	t.Parallel()
	fixture := newJournalFixture(t)

	actual := fixture.followLink(t, fixture.openPage(t, "/portal/tastings"), `[aria-label="Sorted by Date, descending"]`)

	assert.Equal(t, []string{"Lusitanias", "1964", "Shorts"}, actual.listTexts(entryNames))
}

func TestSearchFormKeepsTheSortButNotThePage(t *testing.T) {
	t.Parallel()
	fixture := newJournalFixture(t)

	actual := fixture.openPage(t, "/portal/tastings?q=p&sort=name&direction=ascending&page=2")

	assert.Equal(t, url.Values{"q": {"p"}, "sort": {"name"}, "direction": {"ascending"}}, actual.getFormValues())
}

func TestFavouritesLinkListsOnlyFavourites(t *testing.T) {
	t.Parallel()
	fixture := newJournalFixture(t)

	actual := fixture.followLink(t, fixture.openPage(t, "/portal/tastings"), `[aria-label="Favourites only"]`)

	assert.Equal(t, []string{"1964"}, actual.listTexts(entryNames))
}

func TestNextPageKeepsTheSearch(t *testing.T) {
	t.Parallel()
	fixture := newJournalFixture(t)
	fixture.StoreTastings(t, fixture.user.ID, backendtest.BuildTastings(24, nil)...)

	actual := fixture.followLink(t, fixture.openPage(t, "/portal/tastings?q=partagas"), "[rel=next]")

	assert.Equal(t, []string{"Shorts", "Lusitanias"}, actual.listTexts(entryNames))
}

func TestPaginationLinksTheEndsAndTheNeighbours(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	fixture.StoreTastings(t, fixture.user.ID, backendtest.BuildTastings(100, nil)...)
	for pageNumber, expected := range map[string]string{
		"1": "1 2 … 5 Next",
		"3": "Previous 1 2 3 4 5 Next",
		"5": "Previous 1 … 4 5",
	} {
		assert.Equal(t, expected, fixture.openPage(t, "/portal/tastings?page="+pageNumber).getText(".pagination > *"))
	}
}

func TestEmptyListsExplainThemselves(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	for path, expected := range map[string]string{
		"/portal/tastings":                 "No cigars here yet",
		"/portal/tastings?q=cedar":         "Nothing found",
		"/portal/tastings?favourites=true": "No favourites yet",
		"/portal/humidor":                  "Your humidor is empty",
		"/portal/to-try":                   "Nothing to try yet",
	} {
		actual := fixture.openPage(t, path)

		assert.Equal(t, http.StatusOK, actual.status)
		assert.Equal(t, expected, actual.getText("main h2"))
	}
}
