package portal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/config"
)

func TestPrivacyPageLinksTheSupportAddressIfOneIsSet(t *testing.T) {
	t.Parallel()
	for supportEmail, expected := range map[string]string{"help@tercio.example": "mailto:help@tercio.example", "": ""} {
		visitor := newBrowser(t, backendtest.NewWithConfig(t, config.Config{SupportEmail: supportEmail}))

		actual := visitor.openPage(t, "/portal/privacy")

		assert.Equal(t, expected, actual.Find(`[href^="mailto:"]`).AttrOr("href", ""))
	}
}
