// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database is the only setting that the staff commands need.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `tercio serve`. docs/server.md describes each one.
type Config struct {
	Database          Database
	JWTSecret         string   `env:"JWT_SECRET,notEmpty"`
	MediaDirectory    string   `env:"MEDIA_DIRECTORY,notEmpty"`
	ListenAddress     string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL         string   `env:"PUBLIC_URL"`
	SMTPURL           string   `env:"SMTP_URL"`
	MailFrom          string   `env:"MAIL_FROM"`
	SupportEmail      string   `env:"SUPPORT_EMAIL"`
	ChatBlocklistFile string   `env:"CHAT_BLOCKLIST_FILE"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// Load reads and validates all settings.
func Load() (Config, error) {
	cfg, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	cfg.PublicURL = strings.TrimRight(cfg.PublicURL, "/")
	return cfg, cfg.validate()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minJWTSecretBytes)
	}
	if c.PublicURL != "" && !isHTTPURL(c.PublicURL) {
		return fmt.Errorf("PUBLIC_URL %q is not an http:// or https:// URL", c.PublicURL)
	}
	if c.SMTPURL != "" && (c.PublicURL == "" || c.MailFrom == "") {
		return errors.New("SMTP_URL requires PUBLIC_URL and MAIL_FROM")
	}
	if c.SupportEmail != "" && !isEmailAddress(c.SupportEmail) {
		return fmt.Errorf("SUPPORT_EMAIL %q is not an e-mail address without a display name", c.SupportEmail)
	}
	return nil
}

func isEmailAddress(text string) bool {
	parsed, err := mail.ParseAddress(text)
	return err == nil && parsed.Address == text
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
