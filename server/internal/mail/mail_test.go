package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/locale"
	"tercio/server/internal/mail"
	"tercio/server/internal/mail/mailtest"
)

func TestSendPasswordResetWritesInEachLanguage(t *testing.T) {
	t.Parallel()
	smtpServer := mailtest.StartServer(t)
	sender, err := mail.NewSender(smtpServer.URL, "Tercio <tercio@example.com>", "https://tercio.example")
	require.NoError(t, err)

	for language, expectedSubject := range map[locale.Language]string{
		locale.English: "Reset your Tercio password",
		locale.Italian: "Reimposta la tua password di Tercio",
	} {
		t.Run(string(language), func(t *testing.T) {
			require.NoError(t, sender.SendPasswordReset(t.Context(), "anna@example.com", "TOKEN", language))

			actual := smtpServer.WaitForMessage(t)
			assert.Equal(t, "<anna@example.com>", actual.Header.Get("To"))
			assert.Equal(t, expectedSubject, actual.Header.Get("Subject"))
			assert.Contains(t, actual.Body, "\r\nhttps://tercio.example/portal/reset-password?token=TOKEN\r\n")
		})
	}
}

func TestNewSenderRefusesAnInvalidURLWithoutPrintingThePassword(t *testing.T) {
	t.Parallel()
	for name, smtpURL := range map[string]string{
		"scheme": "https://user:secret@mail.example",
		"port":   "smtp://user:secret@mail.example:port",
		"host":   "smtp://user:secret@",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := mail.NewSender(smtpURL, "tercio@example.com", "https://tercio.example")

			require.ErrorContains(t, err, "SMTP_URL")
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}

func TestNewSenderRefusesAnInvalidFromAddress(t *testing.T) {
	t.Parallel()

	_, err := mail.NewSender("smtp://mail.example", "Tercio", "https://tercio.example")

	assert.ErrorContains(t, err, "MAIL_FROM")
}
