// Package mail sends the server's e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Sender delivers e-mail through the server in SMTP_URL.
type Sender struct {
	client    *gomail.Client
	from      string
	publicURL string
}

// NewSender validates the settings. It does not connect.
func NewSender(smtpURL, from, publicURL string) (*Sender, error) {
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	client, err := newClient(smtpURL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from, publicURL: publicURL}, nil
}

func newClient(smtpURL string) (*gomail.Client, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		// The error of url.Parse would print the password.
		return nil, errors.New("expected smtp://[user:password@]host[:port] or smtps://…")
	}

	options := []gomail.Option{gomail.WithPort(gomail.DefaultPortTLS)}
	if parsed.Scheme == "smtps" {
		options = []gomail.Option{gomail.WithPort(gomail.DefaultPortSSL), gomail.WithSSL()}
	} else if isLoopback(parsed.Hostname()) {
		// Any other host must offer STARTTLS, which is go-mail's default policy.
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if parsed.Port() != "" {
		port, err := strconv.Atoi(parsed.Port())
		if err != nil {
			return nil, err
		}
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsed.User.Username()),
			gomail.WithPassword(password))
	}
	return gomail.NewClient(parsed.Hostname(), options...)
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func (s *Sender) sendText(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if err := errors.Join(message.From(s.from), message.To(recipient)); err != nil {
		return fmt.Errorf("set e-mail addresses: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send e-mail through SMTP_URL: %w", err)
	}
	return nil
}
