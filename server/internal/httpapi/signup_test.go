package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func (c client) signUp(t *testing.T, changes object) response {
	t.Helper()
	body := object{"email": "nicolo@example.com", "password": backendtest.Password, "nickname": "Nicolò"}
	return c.send(t, "POST /auth/signup", backendtest.MergeObjects(body, changes))
}

func TestSignUpReturnsAWorkingToken(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)

	session := decodeBody[apigen.UserSession](t, anonymous.signUp(t, nil), http.StatusCreated)

	requireStatus(t, anonymous.withToken(session.Token).send(t, "GET /archive", nil), http.StatusOK)
}

func TestSignUpNormalizesEmailAndNickname(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)

	actual := anonymous.signUp(t, object{"email": " Nicolo@Example.COM ", "nickname": " Nicolo\u0300  B. "})

	user := decodeBody[apigen.UserSession](t, actual, http.StatusCreated).User
	assert.Equal(t, "nicolo@example.com", user.Email)
	assert.Equal(t, "Nicolò B.", user.Nickname)
}

func TestSignUpRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)

	for name, testCase := range map[string]struct {
		changes  object
		expected apigen.ErrorCode
	}{
		"e-mail without a domain":   {object{"email": "nicolo"}, "invalid_email"},
		"e-mail with a name":        {object{"email": "Nicolo <nicolo@example.com>"}, "invalid_email"},
		"e-mail with a NUL":         {object{"email": "a\x00@example.com"}, "invalid_email"},
		"e-mail of 255 characters":  {object{"email": strings.Repeat("a", 243) + "@example.com"}, "invalid_email"},
		"password of 7 characters":  {object{"password": "ààààààà"}, "invalid_password"},
		"password of 73 bytes":      {object{"password": strings.Repeat("à", 36) + "a"}, "invalid_password"},
		"nickname of 1 character":   {object{"nickname": " a "}, "invalid_nickname"},
		"nickname of 25 characters": {object{"nickname": strings.Repeat("a", 25)}, "invalid_nickname"},
		"nickname with an at sign":  {object{"nickname": "a@example.com"}, "invalid_nickname"},
		"number for a string":       {object{"nickname": 42}, "invalid_request"},
	} {
		t.Run(name, func(t *testing.T) {
			requireError(t, anonymous.signUp(t, testCase.changes), http.StatusBadRequest, testCase.expected)
		})
	}
}

func TestSignUpRefusesATakenValueIgnoringCase(t *testing.T) {
	t.Parallel()
	anonymous := newClient(t, backendtest.New(t).Backend)
	anonymous.signUp(t, nil)

	for expected, changes := range map[apigen.ErrorCode]object{
		"email_taken":    {"email": "NICOLO@example.com", "nickname": "Other"},
		"nickname_taken": {"email": "other@example.com", "nickname": "NICOLÒ"},
	} {
		t.Run(string(expected), func(t *testing.T) {
			requireError(t, anonymous.signUp(t, changes), http.StatusConflict, expected)
		})
	}
}
