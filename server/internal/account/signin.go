package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"sync"

	"github.com/jackc/pgx/v5"
)

// An unknown e-mail is checked against this hash, so it takes as long to refuse as a wrong password.
var getDummyPasswordHash = sync.OnceValues(func() ([]byte, error) { return hashPassword(rand.Text()) })

// SignIn creates a session. It returns ErrInvalidCredentials for an unknown e-mail and a wrong password alike.
func (s *Store) SignIn(ctx context.Context, credentials Credentials, clientAddress string) (Session, error) {
	if err := s.signInsByAddress.CountAttempt(clientAddress); err != nil {
		return Session{}, err
	}
	user, passwordHash, err := s.verifyCredentials(ctx, credentials)
	if err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, user, passwordHash)
}

func (s *Store) verifyCredentials(ctx context.Context, credentials Credentials) (User, []byte, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return User{}, nil, ErrInvalidCredentials
	}
	if err := s.passwordsByAccount.CountAttempt(email); err != nil {
		return User{}, nil, err
	}

	user := User{Email: email}
	var passwordHash []byte
	err = s.pool.QueryRow(ctx, `SELECT id, nickname, password_hash FROM users WHERE email = $1`, email).
		Scan(&user.ID, &user.Nickname, &passwordHash)
	if errors.Is(err, pgx.ErrNoRows) {
		passwordHash, err = getDummyPasswordHash()
	}
	if err != nil {
		return User{}, nil, fmt.Errorf("read password hash: %w", err)
	}
	if !matchesPassword(passwordHash, credentials.Password) {
		return User{}, nil, ErrInvalidCredentials
	}
	s.passwordsByAccount.ResetAttempts(email)
	return user, passwordHash, nil
}
