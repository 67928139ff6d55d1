package httpapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

// Any body is either refused with 400 or stored in a form that reads back as openapi.yaml describes.
func FuzzPutArchive(f *testing.F) {
	f.Add([]byte(`{"tastings":[null,1,"a",[],{}],"listItems":[{"id":1e999}]}`))
	f.Add(backendtest.EncodeJSON(f, object{"tastings": []object{}, "listItems": []object{backendtest.BuildListItem(nil)}}))
	f.Add(backendtest.EncodeJSON(f, buildChanges(backendtest.LoadTastingCases(f).ValidTasting)))
	for _, changes := range []object{
		{"name": "a\x00"},
		{"NAME": ""},
		{"overall": json.RawMessage(`"\udc00\ud800"`)},
		{"overall": json.RawMessage("\"\xff\"")},
		{"ringGauge": json.RawMessage(`5e1`)},
		{"phases": []any{nil}},
		{"pairing": nil},
		{"tastedOn": "0001-01-01", "updatedAt": "0000-01-01T00:00:00Z"},
		{"createdAt": "0000-01-01T00:00:00+01:00"},
	} {
		f.Add(backendtest.EncodeJSON(f, buildChanges(backendtest.BuildTasting(changes))))
	}
	fixture := backendtest.New(f)
	session := fixture.CreateUser(f)

	f.Fuzz(func(t *testing.T, body []byte) {
		fixture.ExecSQL(t, "DELETE FROM archive_records; UPDATE archives SET record_count = 0")
		anna := newClient(t, fixture.Backend).withToken(session.Token)

		actual := anna.putArchive(t, bytes.NewReader(body))

		require.Contains(t, []int{http.StatusOK, http.StatusBadRequest}, actual.Code)
		requireStatus(t, anna.send(t, "GET /archive", nil), http.StatusOK)
	})
}
