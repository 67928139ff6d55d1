package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func (c client) putPhoto(t *testing.T, key string, content []byte) {
	t.Helper()
	requireStatus(t, c.send(t, "PUT /media/"+key, bytes.NewReader(content)), http.StatusNoContent)
}

func (c client) getMissingPhotos(t *testing.T) []string {
	t.Helper()
	return decodeBody[apigen.MissingPhotos](t, c.send(t, "GET /archive/missing-photos", nil), http.StatusOK).Keys
}

func listMediaFiles(t *testing.T, fixture *backendtest.Fixture) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(fixture.Config.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestUserCannotReadAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	key := fixture.StorePhoto(t, fixture.CreateUser(t).User.ID)

	actual := newSignedInClient(t, fixture).send(t, "GET /media/"+key, nil)

	requireError(t, actual, http.StatusNotFound, "not_found")
}

func TestUsersKeepSeparatePhotosUnderTheSameKey(t *testing.T) {
	t.Parallel()
	fixture, key := backendtest.New(t), backendtest.NewPhotoKey()
	anna, bruno := newSignedInClient(t, fixture), newSignedInClient(t, fixture)
	annasPhoto, brunosPhoto := backendtest.EncodeJPEG(t, 8), backendtest.EncodeJPEG(t, 16)

	anna.putPhoto(t, key, annasPhoto)
	bruno.putPhoto(t, key, brunosPhoto)

	assert.Equal(t, annasPhoto, anna.send(t, "GET /media/"+key, nil).Body.Bytes())
	assert.Equal(t, brunosPhoto, bruno.send(t, "GET /media/"+key, nil).Body.Bytes())
}

func TestPutMediaStoresNothingOfARefusedUpload(t *testing.T) {
	t.Parallel()
	fixture, key := backendtest.New(t), backendtest.NewPhotoKey()
	anna := newSignedInClient(t, fixture)
	photo := backendtest.EncodeJPEG(t, 8)
	oversized := io.MultiReader(bytes.NewReader(photo), bytes.NewReader(make([]byte, 5<<20)))
	interrupted := io.MultiReader(bytes.NewReader(photo), iotest.ErrReader(io.ErrUnexpectedEOF))

	for name, testCase := range map[string]struct {
		key            string
		body           io.Reader
		expectedStatus int
		expectedCode   apigen.ErrorCode
	}{
		"key without a UUID": {"image.jpg", bytes.NewReader(photo), http.StatusBadRequest, "invalid_request"},
		"key with a path":    {"..%2F" + key, bytes.NewReader(photo), http.StatusBadRequest, "invalid_request"},
		"empty body":         {key, strings.NewReader(""), http.StatusBadRequest, "invalid_photo"},
		"PNG":                {key, strings.NewReader("\x89PNG\r\n\x1a\n"), http.StatusBadRequest, "invalid_photo"},
		"over 5 MB":          {key, oversized, http.StatusRequestEntityTooLarge, "body_too_large"},
		"interrupted":        {key, interrupted, http.StatusBadRequest, "invalid_request"},
	} {
		t.Run(name, func(t *testing.T) {
			actual := anna.send(t, "PUT /media/"+testCase.key, testCase.body)

			requireError(t, actual, testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, listMediaFiles(t, fixture))
		})
	}
}

func TestPutMediaAtTheQuotaAcceptsOnlyARetry(t *testing.T) {
	t.Parallel()
	fixture, key := backendtest.New(t), backendtest.NewPhotoKey()
	anna := newSignedInClient(t, fixture)
	photo := backendtest.EncodeJPEG(t, 8)
	fixture.ExecSQL(t, "UPDATE archives SET photo_bytes = $1", 5<<30-len(photo))
	anna.putPhoto(t, key, photo)

	retry := anna.send(t, "PUT /media/"+key, bytes.NewReader(photo))
	addition := anna.send(t, "PUT /media/"+backendtest.NewPhotoKey(), bytes.NewReader(photo))

	requireStatus(t, retry, http.StatusNoContent)
	requireError(t, addition, http.StatusRequestEntityTooLarge, "photo_quota_exceeded")
	assert.Len(t, listMediaFiles(t, fixture), 1)
}

func TestMissingPhotosListsOnlyAbsentPhotosOfLiveRecords(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	otherUsersKey := fixture.StorePhoto(t, fixture.CreateUser(t).User.ID)
	uploadedLaterKey := backendtest.NewPhotoKey()
	anna.putTastings(t,
		backendtest.BuildTasting(nil),
		backendtest.BuildTasting(object{"photoRemoteKey": otherUsersKey}),
		backendtest.BuildTasting(object{"photoRemoteKey": fixture.StorePhoto(t, anna.user.ID)}),
		backendtest.BuildTasting(object{"photoRemoteKey": uploadedLaterKey}),
		backendtest.BuildTasting(object{"photoRemoteKey": backendtest.NewPhotoKey(), "deleted": true}))
	anna.putPhoto(t, uploadedLaterKey, backendtest.EncodeJPEG(t, 8))

	actual := anna.getMissingPhotos(t)

	assert.Equal(t, []string{otherUsersKey}, actual)
}

func TestGetMediaMarksAPhotoWithALostFileAsMissing(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	key := fixture.StorePhoto(t, anna.user.ID)
	anna.putTastings(t, backendtest.BuildTasting(object{"photoRemoteKey": key}))
	require.NoError(t, fixture.Media.DeleteUserFiles(anna.user.ID))

	actual := anna.send(t, "GET /media/"+key, nil)

	requireError(t, actual, http.StatusNotFound, "not_found")
	assert.Equal(t, []string{key}, anna.getMissingPhotos(t))
}
