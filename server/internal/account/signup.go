package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/archive"
	"tercio/server/internal/database"
)

// SignUp creates an account with an empty archive and signs it in.
func (s *Store) SignUp(ctx context.Context, credentials Credentials, nickname, clientAddress string) (Session, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return Session{}, err
	}
	nickname, err = normalizeNickname(nickname)
	if err != nil {
		return Session{}, err
	}
	if err := s.signUpsByAddress.CountAttempt(clientAddress); err != nil {
		return Session{}, err
	}
	passwordHash, err := hashPassword(credentials.Password)
	if err != nil {
		return Session{}, err
	}

	user := User{ID: uuid.New(), Email: email, Nickname: nickname}
	if err := s.insertUser(ctx, user, passwordHash); err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, user, passwordHash)
}

func (s *Store) insertUser(ctx context.Context, user User, passwordHash []byte) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO users (id, email, nickname, nickname_key, password_hash)
			VALUES ($1, $2, $3, $4, $5)`,
			user.ID, user.Email, user.Nickname, foldNickname(user.Nickname), passwordHash)
		if err != nil {
			return err
		}
		return archive.Create(ctx, tx, user.ID)
	})
	switch {
	case database.IsConstraintViolation(err, "users_email_unique"):
		return ErrEmailTaken
	case database.IsConstraintViolation(err, "users_nickname_unique"):
		return ErrNicknameTaken
	case err != nil:
		return fmt.Errorf("insert user_id=%s: %w", user.ID, err)
	}
	return nil
}
