package portal_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestConflictLeavesThePhonesVersionStored(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	fixture.uploadTasting(t, object{"overall": "From the phone"})

	fixture.submitForm(t, form, typedDescription)

	assert.Equal(t, "From the phone", fixture.getStoredTasting(t).Overall)
}

func TestConflictShowsThePhonesValueOfEachFieldThatBothChanged(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	fixture.uploadTasting(t, object{"vitola": "", "draw": "tight", "overall": "From the phone", "pairing": "Rum"})

	actual := fixture.submitForm(t, form, url.Values{
		"vitola": {"Toro"}, "draw": {"good"}, "overall": {"Typed in the portal"}, "name": {"Shorts"},
	})

	assert.Equal(t, []string{"Not set", "Tight", "From the phone"}, actual.listTexts(".field-conflict .user-text"))
}

func TestSavingAfterAConflictKeepsTheChangesOfBoth(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	fixture.uploadTasting(t, object{"pairing": "Rum"})
	conflict := fixture.submitForm(t, form, typedDescription)

	fixture.submitForm(t, conflict, nil)

	actual := fixture.getStoredTasting(t)
	assert.Equal(t, "Rum", actual.Pairing)
	assert.Equal(t, "Typed in the portal", actual.Overall)
}

func TestSubmittingTheSameEditTwiceIsNoConflict(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	changes := url.Values{"overall": {"Untrimmed "}, "priceCents": {"12,5"}}
	fixture.submitForm(t, form, changes)

	actual := fixture.submitForm(t, form, changes)

	assert.Equal(t, tastingPath, actual.uri)
}

func TestEditRestoresADeletedTastingOnlyAfterSayingSo(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	fixture.uploadTasting(t, object{"deleted": true})
	notice := fixture.submitForm(t, form, typedDescription)
	require.Equal(t, "Restore and save", notice.getText("form button"))
	require.True(t, fixture.getStoredTasting(t).Deleted)

	actual := fixture.submitForm(t, notice, nil)

	assert.Equal(t, "Typed in the portal", actual.getText("blockquote"))
}

func TestRestoringKeepsThePhonesLastEdit(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	fixture.uploadTasting(t, object{"deleted": true, "pairing": "Rum"})

	fixture.submitForm(t, fixture.submitForm(t, form, typedDescription), nil)

	assert.Equal(t, "Rum", fixture.getStoredTasting(t).Pairing)
}
