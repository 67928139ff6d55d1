package portal

import (
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"tercio/server/internal/archive"
)

type journalPage struct {
	archive.TastingPage

	Query      journalQuery
	Pagination pagination
}

// journalQuery is the state of the journal that its URL holds. Its methods give the page's links.
type journalQuery archive.TastingQuery

type sortLink struct {
	Field     archive.SortField
	Path      string
	IsCurrent bool
}

func (p *portal) handleJournalPage(r *request) error {
	query := parseTastingQuery(r.URL.Query())
	page, err := p.backend.Archive.ListTastings(r.Context(), r.session.User.ID, query)
	if err != nil {
		return err
	}
	if page.Tastings, err = p.omitMissingPhotos(r, page.Tastings...); err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "journal", journalPage{
		TastingPage: page,
		Query:       journalQuery(query),
		Pagination:  newPagination(page.Page, journalQuery(query).formatPath),
	})
}

// parseTastingQuery uses the default of each parameter that is missing or invalid.
func parseTastingQuery(parameters url.Values) archive.TastingQuery {
	query := archive.TastingQuery{
		Search:           strings.TrimSpace(parameters.Get("q")),
		IsFavouritesOnly: parameters.Get("favourites") == "true",
		SortField:        archive.SortByDate,
		IsAscending:      parameters.Get("direction") == "ascending",
		PageNumber:       parsePageNumber(parameters),
	}
	if field := archive.SortField(parameters.Get("sort")); slices.Contains(archive.SortFields, field) {
		query.SortField = field
	}
	return query
}

func (q journalQuery) Direction() string {
	if q.IsAscending {
		return "ascending"
	}
	return "descending"
}

// ListKeptParameters returns the parameters that a new search keeps.
func (q journalQuery) ListKeptParameters() url.Values {
	parameters := url.Values{"sort": {string(q.SortField)}, "direction": {q.Direction()}}
	if q.IsFavouritesOnly {
		parameters.Set("favourites", "true")
	}
	return parameters
}

func (q journalQuery) formatPath(pageNumber int) string {
	parameters := q.ListKeptParameters()
	if q.Search != "" {
		parameters.Set("q", q.Search)
	}
	if pageNumber > 1 {
		parameters.Set("page", strconv.Itoa(pageNumber))
	}
	return journalPath + "?" + parameters.Encode()
}

// ListSortLinks reverses the current field, and starts any other in its usual direction.
func (q journalQuery) ListSortLinks() []sortLink {
	var links []sortLink
	for _, field := range archive.SortFields {
		target := q
		target.SortField = field
		target.IsAscending = field == archive.SortByName || field == archive.SortByBrand
		if field == q.SortField {
			target.IsAscending = !q.IsAscending
		}
		links = append(links, sortLink{Field: field, Path: target.formatPath(1), IsCurrent: field == q.SortField})
	}
	return links
}

func (q journalQuery) FormatFavouritesTogglePath() string {
	q.IsFavouritesOnly = !q.IsFavouritesOnly
	return q.formatPath(1)
}
