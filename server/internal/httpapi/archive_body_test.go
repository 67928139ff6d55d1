package httpapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

// getRawRecords returns the archive's records as the server encoded them.
func (c client) getRawRecords(t *testing.T) apigen.ArchiveChanges {
	t.Helper()
	return decodeBody[apigen.ArchiveChanges](t, c.send(t, "GET /archive", nil), http.StatusOK)
}

func assertEqualJSON(t *testing.T, expected object, actual json.RawMessage) {
	t.Helper()
	assert.JSONEq(t, string(backendtest.EncodeJSON(t, expected)), string(actual))
}

func TestArchiveReturnsATastingUnchanged(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	expected := backendtest.LoadTastingCases(t).ValidTasting

	anna.putTastings(t, expected)

	assertEqualJSON(t, expected, anna.getRawRecords(t).Tastings[0])
}

func TestArchiveReturnsDefaultsForAbsentTastingFields(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	tasting := backendtest.BuildTasting(object{"phases": []object{{"phase": "first", "score": nil, "notes": ""}}})

	anna.putTastings(t, tasting)

	expected := backendtest.MergeObjects(tasting, object{
		"strength": nil, "draw": nil, "burn": nil, "pairing": "", "isFavourite": false,
		"phases": []object{{"phase": "first", "score": nil, "notes": "", "flavours": []string{}}},
	})
	assertEqualJSON(t, expected, anna.getRawRecords(t).Tastings[0])
}

func TestArchiveReturnsDefaultsForAbsentListItemFields(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	item := backendtest.BuildListItem(nil)

	anna.putArchive(t, object{"tastings": []object{}, "listItems": []object{item}})

	expected := backendtest.MergeObjects(item, object{"brand": "", "priceCents": nil, "currency": "EUR", "notes": ""})
	assertEqualJSON(t, expected, anna.getRawRecords(t).ListItems[0])
}

func TestPutArchiveRecalculatesTheFinalScore(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	phases := []object{{"phase": "first", "score": 7, "notes": ""}}

	anna.putTastings(t, backendtest.BuildTasting(object{"phases": phases, "finalScore": 100}))

	assert.Equal(t, new(70), anna.getPage(t, "").Tastings[0].FinalScore)
}

func TestPutArchiveAcceptsDatesFromAClockAYearAhead(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	nextYear := fixture.Now().AddDate(1, 0, 0)
	tasting := backendtest.BuildTasting(object{"tastedOn": nextYear.Format(time.DateOnly), "updatedAt": nextYear})

	actual := newSignedInClient(t, fixture).putTastings(t, tasting)

	assert.Empty(t, actual.Rejected)
}

func TestPutArchiveReplacesALoneSurrogate(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	anna.putTastings(t, backendtest.BuildTasting(object{"name": json.RawMessage(`"Robusto \ud83d"`)}))

	assert.Equal(t, []string{"Robusto \uFFFD"}, getNames(anna.getPage(t, "")))
}

func TestPutArchiveRejectsOnlyTheInvalidRecord(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	for expectedMessage, changes := range map[string]object{
		"quantity: value must be an integer": {"quantity": "3"},
		"quantity: number must be at most":   {"quantity": 10000},
		"notes: contains a NUL character":    {"notes": "a\x00"},
		"label: must not be blank":           {"label": " "},
		"label: Value is not nullable":       {"label": nil},
		"list: value is not one of":          {"list": "wishlist"},
		"bytes, expected at most 524288":     {"unknownField": strings.Repeat("a", 512<<10)},
		"id: string doesn't match":           {"id": "1"},
		"updatedAt: string doesn't match":    {"updatedAt": "9999-12-31T23:59:59-01:00"},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			cursor := anna.getPage(t, "").Cursor
			invalid := backendtest.BuildListItem(changes)
			body := object{"tastings": []object{}, "listItems": []object{invalid, backendtest.BuildListItem(nil)}}

			actual := decodeBody[apigen.ArchiveWriteResult](t, anna.putArchive(t, body), http.StatusOK)

			require.Len(t, actual.Rejected, 1)
			assert.Equal(t, invalid["id"], actual.Rejected[0].ID)
			assert.EqualValues(t, "invalid_record", actual.Rejected[0].Code)
			assert.Contains(t, actual.Rejected[0].Message, expectedMessage)
			assert.Len(t, anna.getPage(t, cursor).ListItems, 1)
		})
	}
}

func TestPutArchiveRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))

	for name, body := range map[string]any{
		"empty":            nil,
		"truncated":        strings.NewReader(`{"tastings":[`),
		"no listItems":     object{"tastings": backendtest.BuildTastings(1, nil)},
		"object for array": object{"tastings": object{}, "listItems": []object{}},
		"101 records":      buildChanges(backendtest.BuildTastings(101, nil)...),
	} {
		t.Run(name, func(t *testing.T) {
			requireError(t, anna.putArchive(t, body), http.StatusBadRequest, "invalid_request")
			assert.Empty(t, anna.getPage(t, "").Tastings)
		})
	}
}

func buildMaximalFields(character string) object {
	fields := object{"catalogueCigarId": strings.Repeat(character, 160), "overall": strings.Repeat(character, 10000)}
	for _, name := range []string{"name", "brand", "vitola", "format", "pairing"} {
		fields[name] = strings.Repeat(character, 80)
	}
	var phases []object
	flavours := slices.Repeat([]string{strings.Repeat("a", 40)}, 60)
	for _, phase := range []string{"appearance", "coldDraw", "first", "second", "final", "overall"} {
		notes := strings.Repeat(character, 5000)
		phases = append(phases, object{"phase": phase, "score": 10, "notes": notes, "flavours": flavours})
	}
	fields["phases"] = phases
	return fields
}

func TestPutArchiveAdmits100MaximalRecordsWithEveryCharacterEscaped(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	body := backendtest.EncodeJSON(t, buildChanges(backendtest.BuildTastings(100, buildMaximalFields("🍂"))...))
	escapedBody := bytes.ReplaceAll(body, []byte("🍂"), []byte(`\ud83c\udf42`))

	actual := newSignedInClient(t, fixture).putArchive(t, bytes.NewReader(escapedBody))

	requireStatus(t, actual, http.StatusOK)
	assert.Equal(t, 100, fixture.CountRows(t, "archive_records"))
}

func TestGetArchiveEndsAPageOfLargeRecordsEarly(t *testing.T) {
	t.Parallel()
	anna := newSignedInClient(t, backendtest.New(t))
	anna.putTastings(t, backendtest.BuildTastings(50, buildMaximalFields("🍂"))...)

	firstPage := anna.getPage(t, "")
	secondPage := anna.getPage(t, firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.Equal(t, 50, len(firstPage.Tastings)+len(secondPage.Tastings))
}
