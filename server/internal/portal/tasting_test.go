package portal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

func TestTastingShowsItsFactsInTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, backendtest.LoadTastingCases(t).ValidTasting)
	for acceptLanguage, expected := range map[string][]string{
		"de": {"Robusto", "50 × 124 mm", "Colorado", "Hand-made", "Parejo", "€22.00", "Medium to full", "Good", "Even"},
		"it": {"Robusto", "50 × 124 mm", "Colorado", "A mano", "Parejo", "22,00 €", "Medio-forte", "Corretto", "Regolare"},
	} {
		fixture.header.Set("Accept-Language", acceptLanguage)

		assert.Equal(t, expected, fixture.openPage(t, tastingPath).listTexts("dd"))
	}
}

func TestTastingOmitsUnknownFacts(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, object{"format": ""})

	assert.Equal(t, []string{"Vitola"}, fixture.openPage(t, tastingPath).listTexts("dt"))
}

func TestChartListsTheScoredPhasesInTastingOrder(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, object{"phases": []object{
		{"phase": "final", "score": 9, "notes": ""},
		{"phase": "second", "score": nil, "notes": "Cedar"},
		{"phase": "first", "score": 0, "notes": ""},
	}})

	actual := fixture.openPage(t, tastingPath).listTexts(".chart-card li")

	assert.Equal(t, []string{"First third: 0 out of 10", "Final third: 9 out of 10"}, actual)
}

func TestScoreRingTellsZeroFromUnscored(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	for score, expected := range map[any]string{0: "Final score 0", nil: "No final score"} {
		fixture.uploadTasting(t, object{"phases": []object{{"phase": "first", "score": score, "notes": ""}}})

		assert.Equal(t, expected, fixture.openPage(t, tastingPath).Find(".score-ring").AttrOr("aria-label", ""))
	}
}

func TestOnlyTheTastingPageShowsThePhotoAtFullSize(t *testing.T) {
	t.Parallel()
	key := backendtest.NewPhotoKey()
	fixture := newTastingFixture(t, object{"photoRemoteKey": key})
	require.NoError(t, fixture.Media.PutPhoto(t.Context(), fixture.user.ID, key, backendtest.EncodeJPEG(t, 1600)))

	for path, expected := range map[string]int{tastingPath: 1600, "/portal/tastings": 640} {
		assert.Equal(t, expected, fixture.getImageWidth(t, fixture.openPage(t, path), "main img"), path)
	}
}

func TestADrawingReplacesAPhotoThatIsNotUploadedYet(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, object{"photoRemoteKey": backendtest.NewPhotoKey()})

	for _, path := range []string{"/portal/tastings", tastingPath, deletePath} {
		assert.True(t, fixture.openPage(t, path).Find(".picture > *").Is("svg"), path)
	}
}

func TestUnknownPathsShowTheNotFoundPage(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, object{"deleted": true})
	for _, path := range []string{tastingPath, editPath, "/portal/tastings/42", "/portal/photos/a.png", "/portal/other"} {
		actual := fixture.openPage(t, path)

		assert.Equal(t, http.StatusNotFound, actual.status, path)
		assert.Equal(t, "This page isn’t here", actual.getText("h1"), path)
	}
}

func TestDatabaseFailureShowsTheErrorPage(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, nil)
	fixture.Pool.Close()

	actual := fixture.openPage(t, tastingPath)

	assert.Equal(t, http.StatusInternalServerError, actual.status)
	assert.Equal(t, "The server has a problem. Try again in a few minutes.", actual.getText("main p"))
}
