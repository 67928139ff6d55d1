package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/config"
)

func loadWithSetting(t *testing.T, name, value string) (config.Config, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", "postgres://database.example/tercio")
	t.Setenv("JWT_SECRET", strings.Repeat("a", 32))
	t.Setenv("MEDIA_DIRECTORY", "media")
	t.Setenv("PUBLIC_URL", "")
	t.Setenv("SMTP_URL", "")
	t.Setenv(name, value)
	return config.Load()
}

func TestLoadNamesTheInvalidSetting(t *testing.T) {
	for _, setting := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", strings.Repeat("a", 31)},
		{"MEDIA_DIRECTORY", ""},
		{"PUBLIC_URL", "tercio.example"},
		{"SMTP_URL", "smtp://mail.example"},
		{"SUPPORT_EMAIL", "Support <support@tercio.example>"},
	} {
		t.Run(setting.name+"="+setting.value, func(t *testing.T) {
			_, err := loadWithSetting(t, setting.name, setting.value)

			assert.ErrorContains(t, err, setting.name)
		})
	}
}

func TestLoadRemovesTheTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := loadWithSetting(t, "PUBLIC_URL", "https://tercio.example/")

	require.NoError(t, err)
	assert.Equal(t, "https://tercio.example", actual.PublicURL)
}
