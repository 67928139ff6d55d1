package portal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDeleteStoresATombstone(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, nil)

	fixture.submitForm(t, fixture.openPage(t, deletePath), nil)

	assert.True(t, fixture.getStoredTasting(t).Deleted)
}

func TestDeleteAsksAgainIfThePhoneChangedTheTasting(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, nil)
	form := fixture.openPage(t, deletePath)
	fixture.uploadTasting(t, object{"overall": "From the phone"})

	actual := fixture.submitForm(t, form, nil)

	assert.Contains(t, actual.getText("[role=alert]"), "it wasn’t deleted")
	assert.False(t, fixture.getStoredTasting(t).Deleted)
}

func TestDeleteSucceedsIfThePhoneDeletedTheTastingFirst(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, nil)
	form := fixture.openPage(t, deletePath)
	fixture.uploadTasting(t, object{"deleted": true})

	actual := fixture.submitForm(t, form, nil)

	assert.Equal(t, "The tasting has been deleted.", actual.getText("[role=status]"))
}
