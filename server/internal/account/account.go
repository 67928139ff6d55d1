// Package account manages users, their sessions and password resets.
package account

import (
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"tercio/server/internal/apigen"
	"tercio/server/internal/ratelimit"
)

// Errors that a caller can cause. Throttled methods also return *ratelimit.ExceededError.
var (
	ErrInvalidEmail       = errors.New("email must be an e-mail address of at most 254 characters")
	ErrInvalidPassword    = errors.New("password must have at least 8 characters and at most 72 bytes")
	ErrInvalidNickname    = errors.New("nickname must have 2 to 24 letters, digits, spaces or any of _.-")
	ErrEmailTaken         = errors.New("email belongs to another account")
	ErrNicknameTaken      = errors.New("nickname belongs to another account")
	ErrInvalidCredentials = errors.New("email and password match no account")
	ErrWrongPassword      = errors.New("password does not match the account")
	ErrInvalidSession     = errors.New("session token is missing, invalid, expired or revoked")
	ErrUserNotFound       = errors.New("user not found")
	ErrResetUnavailable   = errors.New("password reset is unavailable because SMTP_URL is not set")
	ErrInvalidResetToken  = errors.New("password reset token is unknown, used or expired")
)

// User is an account as its owner sees it.
type User = apigen.User

// Settings configures a Store.
type Settings struct {
	JWTSecret       []byte
	IsMailAvailable bool
}

// Store keeps accounts in PostgreSQL. It holds the rate limits, so the API and the portal share them.
type Store struct {
	pool     *pgxpool.Pool
	jobQueue *river.Client[pgx.Tx]
	settings Settings
	tokens   *tokenCodec
	now      func() time.Time

	signUpsByAddress   *ratelimit.Limiter
	signInsByAddress   *ratelimit.Limiter
	passwordsByAccount *ratelimit.Limiter
	resetsByAddress    *ratelimit.Limiter
	resetsByAccount    *ratelimit.Limiter
}

// NewStore returns a Store that reads the time from now.
func NewStore(
	pool *pgxpool.Pool, jobQueue *river.Client[pgx.Tx], settings Settings, now func() time.Time,
) (*Store, error) {
	tokens, err := newTokenCodec(settings.JWTSecret)
	if err != nil {
		return nil, err
	}
	return &Store{
		pool:     pool,
		jobQueue: jobQueue,
		settings: settings,
		tokens:   tokens,
		now:      now,

		// The limits by address are wide because mobile carriers put many users behind one address.
		signUpsByAddress:   ratelimit.New(60, time.Minute, now),
		signInsByAddress:   ratelimit.New(60, 5*time.Second, now),
		passwordsByAccount: ratelimit.New(10, time.Minute, now),
		resetsByAddress:    ratelimit.New(20, time.Minute, now),
		resetsByAccount:    ratelimit.New(3, 15*time.Minute, now),
	}, nil
}
