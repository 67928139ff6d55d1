package portal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
)

func newListFixture(t *testing.T) portalFixture {
	t.Helper()
	fixture := newSignedInFixture(t)
	fixture.StoreListItems(t, fixture.user.ID,
		backendtest.BuildListItem(object{"label": "Shorts", "quantity": 10, "addedOn": "2026-01-01", "priceCents": 950}),
		backendtest.BuildListItem(object{"label": "Lusitanias", "quantity": 2, "addedOn": "2026-01-02"}),
		backendtest.BuildListItem(object{"label": "Deleted", "deleted": true}),
		backendtest.BuildListItem(object{"label": "Presidentes", "list": "toTry"}),
	)
	fixture.StoreListItems(t, fixture.CreateUser(t).User.ID, backendtest.BuildListItem(nil))
	return fixture
}

func TestEachListShowsItsLiveItemsLatestFirst(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)

	assert.Equal(t, []string{"Lusitanias", "Shorts"}, fixture.openPage(t, "/portal/humidor").listTexts(entryNames))
	assert.Equal(t, []string{"Presidentes"}, fixture.openPage(t, "/portal/to-try").listTexts(entryNames))
}

func TestHumidorAddsUpTheQuantities(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)

	assert.Equal(t, "12 cigars", fixture.openPage(t, "/portal/humidor").getText(".page-header p"))
}

func TestALongListContinuesOnTheNextPage(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	for list, path := range map[string]string{"humidor": "/portal/humidor", "toTry": "/portal/to-try"} {
		items := []object{backendtest.BuildListItem(object{"list": list, "label": "Oldest", "addedOn": "2020-01-01"})}
		for range 96 {
			items = append(items, backendtest.BuildListItem(object{"list": list}))
		}
		fixture.StoreListItems(t, fixture.user.ID, items...)

		actual := fixture.followLink(t, fixture.openPage(t, path), "[rel=next]")

		assert.Equal(t, []string{"Oldest"}, actual.listTexts(entryNames), path)
	}
}
