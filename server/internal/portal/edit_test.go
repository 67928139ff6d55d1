package portal_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/backend/backendtest"
)

var typedDescription = url.Values{"overall": {"Typed in the portal"}}

// openEditForm stores a tasting with default values and opens its form.
func openEditForm(t *testing.T) (portalFixture, page) {
	t.Helper()
	fixture := newTastingFixture(t, nil)
	return fixture, fixture.openPage(t, editPath)
}

func TestEditChangesOnlyWhatTheUserChanged(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, backendtest.MergeObjects(backendtest.LoadTastingCases(t).ValidTasting, object{
		"catalogueCigarId": "cu-partagas-serie-d-no-4",
		"photoRemoteKey":   backendtest.NewPhotoKey(),
		"format":           "Box-pressed, short",
		"country":          "QQ",
		"currency":         "ISK",
		"priceCents":       123450,
		"isFavourite":      true,
		"overall":          "\n  Indented\r\nand untrimmed \n",
	}))
	fixture.header.Set("Accept-Language", "it")
	expected := fixture.getStoredTasting(t)

	fixture.submitForm(t, fixture.openPage(t, editPath), url.Values{"pairing": {"Rum"}})

	actual := fixture.getStoredTasting(t)
	expected.Pairing, expected.UpdatedAt = "Rum", actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestEditSavesEveryField(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	expected := url.Values{
		"name": {"Originale"}, "brand": {"Toscano"}, "country": {"IT"}, "tastedOn": {"2026-02-01"},
		"vitola": {"Intero"}, "format": {"tuscan"}, "colour": {"maduro"}, "manufacture": {"mixed"},
		"ringGauge": {"38"}, "lengthMm": {"158"}, "priceCents": {"4.50"}, "currency": {"CHF"},
		"strength": {"5"}, "draw": {"tight"}, "burn": {"wavy"}, "pairing": {"Grappa"}, "isFavourite": {"on"},
		"overall": {"Smoky"}, "final.score": {"0"}, "final.notes": {"Hot"}, "final.flavours": {"oak", "hay"},
	}

	fixture.submitForm(t, form, expected)

	assert.Subset(t, fixture.openPage(t, editPath).getFormValues(), expected)
}

func TestEditRecalculatesTheFinalScore(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)

	actual := fixture.submitForm(t, form, url.Values{"first.score": {"8"}, "second.score": {"9"}, "final.score": {"7"}})

	assert.Equal(t, "80", actual.getText(".score-ring"))
}

func TestInvalidEditShowsEveryErrorAndSavesNothing(t *testing.T) {
	t.Parallel()
	fixture, form := openEditForm(t)
	expected := fixture.getStoredTasting(t)

	actual := fixture.submitForm(t, form, url.Values{"name": {""}, "tastedOn": {"2999-01-01"}, "overall": {"Valid"}})

	assert.Equal(t, []string{"Enter the cigar’s name.", "The date can’t be in the future."}, actual.listTexts(".field-error"))
	assert.Equal(t, expected, fixture.getStoredTasting(t))
}

func TestFailedEditKeepsWhatWasTyped(t *testing.T) {
	t.Parallel()
	expected := url.Values{
		"overall": {"\r\nTwo\r\nlines "}, "priceCents": {"1,2,3"}, "colour": {"oscuro"},
		"first.score": {"0"}, "first.notes": {"Pepper"}, "first.flavours": {"oak", "hay"},
	}
	for name, testCase := range map[string]struct {
		arrange        func(portalFixture)
		expectedStatus int
		expectedAlert  string
	}{
		"validation error": {
			func(portalFixture) {},
			http.StatusUnprocessableEntity, "Correct the marked fields",
		},
		"changed on the phone": {
			func(f portalFixture) { f.uploadTasting(t, object{"overall": "From the phone"}) },
			http.StatusConflict, "changed on another device",
		},
		"deleted on the phone": {
			func(f portalFixture) { f.uploadTasting(t, object{"deleted": true}) },
			http.StatusConflict, "deleted on another device",
		},
		"ended session": {
			func(f portalFixture) { f.AdvanceClock(account.SessionIdleTimeout * 2) },
			http.StatusForbidden, "Your session has ended",
		},
		"database failure": {
			func(f portalFixture) { f.Pool.Close() },
			http.StatusInternalServerError, "The server has a problem",
		},
	} {
		t.Run(name, func(t *testing.T) {
			fixture, form := openEditForm(t)
			testCase.arrange(fixture)

			actual := fixture.submitForm(t, form, expected)

			assert.Equal(t, testCase.expectedStatus, actual.status)
			assert.Contains(t, actual.getText("[role=alert]"), testCase.expectedAlert)
			assert.Subset(t, actual.getFormValues(), expected)
		})
	}
}

func submitAfterSessionEnds(t *testing.T) (portalFixture, page) {
	t.Helper()
	fixture, form := openEditForm(t)
	fixture.ExecSQL(t, `DELETE FROM sessions`)
	return fixture, fixture.submitForm(t, form, typedDescription)
}

func TestEditSignsInAndSavesAfterTheSessionEnded(t *testing.T) {
	t.Parallel()
	fixture, form := submitAfterSessionEnds(t)

	actual := fixture.submitForm(t, form, buildCredentials(fixture.user))

	assert.Equal(t, "Typed in the portal", actual.getText("blockquote"))
}

func TestEditSurvivesAWrongPassword(t *testing.T) {
	t.Parallel()
	fixture, form := submitAfterSessionEnds(t)
	refused := fixture.submitForm(t, form, url.Values{"email": {fixture.user.Email}, "password": {"wrong password"}})
	require.Equal(t, "That password doesn’t match this e-mail.", refused.getText(".field-error"))

	fixture.submitForm(t, refused, buildCredentials(fixture.user))

	assert.Equal(t, "Typed in the portal", fixture.getStoredTasting(t).Overall)
}

func TestEditSurvivesASignInToAnotherAccount(t *testing.T) {
	t.Parallel()
	fixture, form := submitAfterSessionEnds(t)
	refused := fixture.submitForm(t, form, buildCredentials(fixture.CreateUser(t).User))
	require.Contains(t, refused.getText("[role=alert]"), "isn’t in the account that is signed in")

	fixture.submitForm(t, refused, buildCredentials(fixture.user))

	assert.Equal(t, "Typed in the portal", fixture.getStoredTasting(t).Overall)
}
