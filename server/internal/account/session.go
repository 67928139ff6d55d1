package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// SessionIdleTimeout is how long a session lasts without use.
const SessionIdleTimeout = 180 * 24 * time.Hour

// A session's expiry is written at most once per interval, so that most requests only read.
const sessionRenewalInterval = 24 * time.Hour

// Session is a signed-in user. Token is a JWT whose only claim is the session's ID.
type Session struct {
	ID    uuid.UUID
	Token string
	User  User
}

// Authenticate returns the session of token and extends its expiry, or returns ErrInvalidSession.
func (s *Store) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.tokens.parseToken(token)
	if err != nil {
		return Session{}, ErrInvalidSession
	}

	now := s.now()
	session := Session{ID: sessionID, Token: token}
	var expiresAt time.Time
	err = s.pool.QueryRow(ctx, `
		SELECT users.id, users.email, users.nickname, sessions.expires_at
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = $1 AND sessions.expires_at > $2`,
		sessionID, now).Scan(&session.User.ID, &session.User.Email, &session.User.Nickname, &expiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}

	if newExpiresAt := now.Add(SessionIdleTimeout); newExpiresAt.Sub(expiresAt) >= sessionRenewalInterval {
		_, err := s.pool.Exec(ctx, `UPDATE sessions SET expires_at = $2 WHERE id = $1`, sessionID, newExpiresAt)
		if err != nil {
			return Session{}, fmt.Errorf("renew session for user_id=%s: %w", session.User.ID, err)
		}
	}
	return session, nil
}

// SignOut revokes session. The user's other sessions stay valid.
func (s *Store) SignOut(ctx context.Context, session Session) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
		return fmt.Errorf("delete session for user_id=%s: %w", session.User.ID, err)
	}
	return nil
}

// PurgeExpiredSessions deletes the sessions that Authenticate no longer accepts.
func (s *Store) PurgeExpiredSessions(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, s.now()); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func (s *Store) createSession(ctx context.Context, user User, verifiedPasswordHash []byte) (Session, error) {
	sessionID := uuid.New()
	token, err := s.tokens.signToken(sessionID)
	if err != nil {
		return Session{}, fmt.Errorf("sign token for user_id=%s: %w", user.ID, err)
	}

	// The condition and the lock keep a sign-in with the old password from outliving a concurrent reset.
	result, err := s.pool.Exec(ctx, `
		INSERT INTO sessions (id, user_id, expires_at)
		SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 FOR SHARE`,
		sessionID, s.now().Add(SessionIdleTimeout), user.ID, verifiedPasswordHash)
	if err != nil {
		return Session{}, fmt.Errorf("insert session for user_id=%s: %w", user.ID, err)
	}
	if result.RowsAffected() == 0 {
		return Session{}, ErrInvalidCredentials
	}
	return Session{ID: sessionID, Token: token, User: user}, nil
}
