package backendtest

import (
	"testing"

	"tercio/server/internal/config"
	"tercio/server/internal/mail/mailtest"
)

// NewWithMail returns a Fixture whose PUBLIC_URL is https://tercio.example, and the server that receives its e-mail.
func NewWithMail(tb testing.TB) (*Fixture, *mailtest.Server) {
	tb.Helper()
	smtpServer := mailtest.StartServer(tb)
	cfg := config.Config{SMTPURL: smtpServer.URL, MailFrom: "tercio@example.com", PublicURL: "https://tercio.example"}
	return NewWithConfig(tb, cfg), smtpServer
}
