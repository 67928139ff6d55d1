package portal_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
)

func TestDeleteAccountRemovesTheUser(t *testing.T) {
	t.Parallel()
	fixture := newTastingFixture(t, nil)
	form := fixture.openPage(t, "/portal/account/delete")

	actual := fixture.submitForm(t, form, url.Values{"password": {backendtest.Password}})

	assert.Equal(t, "Your account has been deleted.", actual.getText("[role=status]"))
	assert.Zero(t, fixture.CountRows(t, "users"))
}

func TestDeleteAccountRefusesAWrongPassword(t *testing.T) {
	t.Parallel()
	fixture := newSignedInFixture(t)
	form := fixture.openPage(t, "/portal/account/delete")

	actual := fixture.submitForm(t, form, url.Values{"password": {"wrong password"}})

	assert.Equal(t, "That isn’t this account’s password.", actual.getText("[role=alert]"))
	assert.Equal(t, 1, fixture.CountRows(t, "users"))
}
