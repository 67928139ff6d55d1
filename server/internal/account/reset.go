package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"tercio/server/internal/locale"
)

const (
	resetTokenLifetime = time.Hour
	// River's backoff spreads eight attempts over about 80 minutes. A later e-mail would only confuse.
	maxResetMailAttempts = 8
)

// ResetMailArgs is the job that e-mails a reset link. Job arguments are stored in the database,
// so the job creates the token when it runs.
type ResetMailArgs struct {
	UserID   uuid.UUID       `json:"userId"`
	Language locale.Language `json:"language"`
}

// Kind implements river.JobArgs.
func (ResetMailArgs) Kind() string { return "send_password_reset_mail" }

// RequestPasswordReset queues an e-mail with a reset link. Its result is the same for an unknown e-mail.
func (s *Store) RequestPasswordReset(
	ctx context.Context, email string, language locale.Language, clientAddress string,
) error {
	if !s.settings.IsMailAvailable {
		return ErrResetUnavailable
	}
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.resetsByAddress.CountAttempt(clientAddress); err != nil {
		return err
	}
	if err := s.resetsByAccount.CountAttempt(email); err != nil {
		return err
	}

	args := ResetMailArgs{Language: language}
	err = s.pool.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, email).Scan(&args.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find user for password reset: %w", err)
	}
	if _, err := s.jobQueue.Insert(ctx, args, &river.InsertOpts{MaxAttempts: maxResetMailAttempts}); err != nil {
		return fmt.Errorf("queue password reset for user_id=%s: %w", args.UserID, err)
	}
	return nil
}

// CreateResetToken stores the hash of a new token and returns the token with the address to send it to.
// It returns ErrUserNotFound for a deleted account.
func (s *Store) CreateResetToken(ctx context.Context, userID uuid.UUID) (token, email string, err error) {
	token = rand.Text()
	err = s.pool.QueryRow(ctx, `
		INSERT INTO password_resets (token_hash, user_id, expires_at)
		SELECT $1, id, $2 FROM users WHERE id = $3
		RETURNING (SELECT email FROM users WHERE id = $3)`,
		hashResetToken(token), s.now().Add(resetTokenLifetime), userID).Scan(&email)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", "", ErrUserNotFound
	}
	if err != nil {
		return "", "", fmt.Errorf("insert reset token for user_id=%s: %w", userID, err)
	}
	return token, email, nil
}

// GetResetUser returns the user whose password token can reset, or ErrInvalidResetToken.
// The token stays valid.
func (s *Store) GetResetUser(ctx context.Context, token string) (User, error) {
	var user User
	err := s.pool.QueryRow(ctx, `
		SELECT users.id, users.email, users.nickname
		FROM password_resets JOIN users ON users.id = password_resets.user_id
		WHERE token_hash = $1 AND expires_at > $2`,
		hashResetToken(token), s.now()).Scan(&user.ID, &user.Email, &user.Nickname)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, ErrInvalidResetToken
	}
	if err != nil {
		return User{}, fmt.Errorf("read reset token: %w", err)
	}
	return user, nil
}

// ResetPassword sets the password of token's user, and revokes all their sessions and reset tokens.
func (s *Store) ResetPassword(ctx context.Context, token, newPassword string) error {
	user, err := s.GetResetUser(ctx, token)
	if err != nil {
		return err
	}
	passwordHash, err := hashPassword(newPassword)
	if err != nil {
		return err
	}

	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The update locks the user's row, so of two concurrent resets the second finds no token.
		if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = $2 WHERE id = $1`, user.ID, passwordHash); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `DELETE FROM password_resets WHERE user_id = $1`, user.ID)
		if err != nil {
			return err
		}
		if result.RowsAffected() == 0 {
			return ErrInvalidResetToken
		}
		_, err = tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1`, user.ID)
		return err
	})
	if err != nil {
		return fmt.Errorf("reset password for user_id=%s: %w", user.ID, err)
	}
	s.passwordsByAccount.ResetAttempts(user.Email)
	return nil
}

// PurgeExpiredResetTokens deletes the tokens that ResetPassword no longer accepts.
func (s *Store) PurgeExpiredResetTokens(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM password_resets WHERE expires_at <= $1`, s.now()); err != nil {
		return fmt.Errorf("delete expired reset tokens: %w", err)
	}
	return nil
}

// A token has 128 random bits, so a fast hash without salt is enough.
func hashResetToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
