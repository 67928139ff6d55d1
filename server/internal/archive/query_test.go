package archive_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/archive"
	"tercio/server/internal/backend/backendtest"
)

type object = backendtest.Object

// queryFixture is one user's archive.
type queryFixture struct {
	*backendtest.Fixture

	userID uuid.UUID
}

func newQueryFixture(t *testing.T, changes ...object) queryFixture {
	t.Helper()
	fixture := queryFixture{Fixture: backendtest.New(t)}
	fixture.userID = fixture.CreateUser(t).User.ID
	fixture.uploadTastings(t, changes...)
	return fixture
}

func (f queryFixture) uploadTastings(t *testing.T, changes ...object) {
	t.Helper()
	var tastings []object
	for _, change := range changes {
		tastings = append(tastings, backendtest.BuildTasting(change))
	}
	for batch := range slices.Chunk(tastings, 100) {
		f.StoreTastings(t, f.userID, batch...)
	}
}

func (f queryFixture) getPage(t *testing.T, query archive.TastingQuery) archive.TastingPage {
	t.Helper()
	page, err := f.Archive.ListTastings(t.Context(), f.userID, query)
	require.NoError(t, err)
	return page
}

func (f queryFixture) listNames(t *testing.T, query archive.TastingQuery) []string {
	t.Helper()
	var names []string
	for _, tasting := range f.getPage(t, query).Tastings {
		names = append(names, tasting.Name)
	}
	return names
}

func buildPhases(score any, notes string) []object {
	return []object{{"phase": "first", "score": score, "notes": notes}}
}

func TestListTastingsSearchesLikeTheApp(t *testing.T) {
	t.Parallel()
	fixture := newQueryFixture(t,
		object{"brand": "Partagás", "name": "Serie D No. 4"},
		object{"brand": "Padrón", "name": "1964", "pairing": "Caffè", "vitola": "Toro"},
		object{"brand": "A.J. Fernández", "name": "Enclave", "overall": "Кедр", "phases": buildPhases(nil, "Cocoa,hay")},
	)
	for search, expected := range map[string][]string{
		"partagas":        {"Serie D No. 4"},
		"d no 4 partagas": {"Serie D No. 4"},
		"N.4":             {"Serie D No. 4"},
		"#4":              {"Serie D No. 4"},
		"Nº4":             {"Serie D No. 4"},
		"PADRON":          {"1964"},
		"pádr":            {"1964"},
		"caffe":           {"1964"},
		"toro":            {"1964"},
		"toro\x00\xff":    {"1964"},
		"aj":              {"Enclave"},
		"hay":             {"Enclave"},
		"КЕДР":            {"Enclave"},
		`%_\'`:            {"Serie D No. 4", "1964", "Enclave"},
		"adron":           nil,
		"padron partagas": nil,
	} {
		t.Run(search, func(t *testing.T) {
			assert.ElementsMatch(t, expected, fixture.listNames(t, archive.TastingQuery{Search: search}))
		})
	}
}

func TestListTastingsSorts(t *testing.T) {
	t.Parallel()
	fixture := newQueryFixture(t,
		object{"name": "No. 10", "brand": "cohiba", "tastedOn": "2026-01-03", "phases": buildPhases(9, "")},
		object{"name": "No. 2", "brand": "Cohiba", "tastedOn": "2026-01-04"},
		object{"name": "Épicure", "brand": "Zino", "tastedOn": "2026-01-02", "phases": buildPhases(0, "")},
		object{"name": "cabinet", "brand": "Ashton", "tastedOn": "2026-01-01", "phases": buildPhases(9, "")},
	)
	for _, testCase := range []struct {
		field       archive.SortField
		isAscending bool
		expected    []string
	}{
		{archive.SortByDate, true, []string{"cabinet", "Épicure", "No. 10", "No. 2"}},
		{archive.SortByDate, false, []string{"No. 2", "No. 10", "Épicure", "cabinet"}},
		{archive.SortByName, true, []string{"cabinet", "Épicure", "No. 2", "No. 10"}},
		{archive.SortByName, false, []string{"No. 10", "No. 2", "Épicure", "cabinet"}},
		{archive.SortByBrand, true, []string{"cabinet", "No. 2", "No. 10", "Épicure"}},
		{archive.SortByBrand, false, []string{"Épicure", "No. 10", "No. 2", "cabinet"}},
		{archive.SortByScore, true, []string{"Épicure", "cabinet", "No. 10", "No. 2"}},
		{archive.SortByScore, false, []string{"No. 10", "cabinet", "Épicure", "No. 2"}},
	} {
		t.Run(fmt.Sprintf("%s isAscending=%t", testCase.field, testCase.isAscending), func(t *testing.T) {
			query := archive.TastingQuery{SortField: testCase.field, IsAscending: testCase.isAscending}

			assert.Equal(t, testCase.expected, fixture.listNames(t, query))
		})
	}
}

func TestListTastingsPagesThroughEqualTastingsWithoutRepeats(t *testing.T) {
	t.Parallel()
	fixture := newQueryFixture(t, make([]object, 60)...)

	listedIDs := map[uuid.UUID]bool{}
	for pageIndex := range 3 {
		for _, tasting := range fixture.getPage(t, archive.TastingQuery{PageNumber: pageIndex + 1}).Tastings {
			listedIDs[tasting.ID] = true
		}
	}

	assert.Len(t, listedIDs, 60)
}

func TestListTastingsSelectsTheNearestPage(t *testing.T) {
	t.Parallel()
	fixture := newQueryFixture(t, make([]object, 25)...)

	for pageNumber, expected := range map[int]int{-1: 1, 0: 1, 2: 2, 99: 2} {
		assert.Equal(t, expected, fixture.getPage(t, archive.TastingQuery{PageNumber: pageNumber}).PageNumber)
	}
}

func TestListTastingsFindsATastingByItsNewName(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	fixture := newQueryFixture(t, object{"id": id, "name": "Shorts"})

	fixture.uploadTastings(t, object{"id": id, "name": "Lusitanias", "updatedAt": fixture.Now()})

	assert.Equal(t, []string{"Lusitanias"}, fixture.listNames(t, archive.TastingQuery{Search: "lusitanias"}))
}

func TestListTastingsIgnoresAnOlderUpload(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	fixture := newQueryFixture(t, object{"id": id, "name": "Shorts"})

	fixture.uploadTastings(t, object{"id": id, "name": "Lusitanias", "updatedAt": "2020-01-01T00:00:00.000Z"})

	assert.Equal(t, []string{"Shorts"}, fixture.listNames(t, archive.TastingQuery{Search: "shorts"}))
}

func TestListTastingsStopsCountingADeletedTasting(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	fixture := newQueryFixture(t, object{"id": id})

	fixture.uploadTastings(t, object{"id": id, "deleted": true, "updatedAt": fixture.Now()})

	assert.Zero(t, fixture.getPage(t, archive.TastingQuery{}).MatchCount)
}

func TestListTastingsDoesNotMatchAnotherUsersTastingWithTheSameID(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	fixture := newQueryFixture(t, object{"id": id, "name": "Shorts"})

	fixture.StoreTastings(t, fixture.CreateUser(t).User.ID, backendtest.BuildTasting(object{"id": id, "name": "Lusitanias"}))

	assert.Zero(t, fixture.getPage(t, archive.TastingQuery{Search: "lusitanias"}).MatchCount)
}
