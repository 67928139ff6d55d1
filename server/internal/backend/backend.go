// Package backend assembles the stores that the API, the portal and the background jobs share.
package backend

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"tercio/server/internal/account"
	"tercio/server/internal/archive"
	"tercio/server/internal/catalogue"
	"tercio/server/internal/chat"
	"tercio/server/internal/clientaddress"
	"tercio/server/internal/config"
	"tercio/server/internal/mail"
	"tercio/server/internal/media"
	"tercio/server/internal/reports"
)

// Backend is the state of one server replica.
type Backend struct {
	Pool            *pgxpool.Pool
	Accounts        *account.Store
	Archive         *archive.Store
	Catalogue       *catalogue.Store
	Chat            *chat.Room
	ClientAddresses *clientaddress.Resolver
	Media           *media.Store
	Reports         *reports.Store
	// Mail is nil without SMTP_URL.
	Mail *mail.Sender
}

// Open creates the stores, which read the time from now. The caller closes the Backend, then pool.
func Open(cfg config.Config, pool *pgxpool.Pool, now func() time.Time) (*Backend, error) {
	clientAddresses, err := clientaddress.NewResolver(cfg.TrustedProxies)
	if err != nil {
		return nil, err
	}
	blocklist, err := chat.LoadBlocklist(cfg.ChatBlocklistFile)
	if err != nil {
		return nil, err
	}
	var mailSender *mail.Sender
	if cfg.SMTPURL != "" {
		if mailSender, err = mail.NewSender(cfg.SMTPURL, cfg.MailFrom, cfg.PublicURL); err != nil {
			return nil, err
		}
	}
	// This client only inserts jobs. Package jobs runs them.
	jobQueue, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create job queue client: %w", err)
	}
	accountSettings := account.Settings{JWTSecret: []byte(cfg.JWTSecret), IsMailAvailable: mailSender != nil}
	accounts, err := account.NewStore(pool, jobQueue, accountSettings, now)
	if err != nil {
		return nil, err
	}
	mediaStore, err := media.OpenStore(pool, cfg.MediaDirectory, now)
	if err != nil {
		return nil, err
	}

	return &Backend{
		Pool:            pool,
		Accounts:        accounts,
		Archive:         archive.NewStore(pool, now),
		Catalogue:       catalogue.NewStore(pool),
		Chat:            chat.NewRoom(pool, blocklist, now),
		ClientAddresses: clientAddresses,
		Media:           mediaStore,
		Reports:         reports.NewStore(pool, now),
		Mail:            mailSender,
	}, nil
}

// Close releases the media directory.
func (b *Backend) Close() error {
	return b.Media.Close()
}
