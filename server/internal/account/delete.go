package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/chat"
)

// DeletePhotosArgs is the job that removes a deleted account's photo files.
type DeletePhotosArgs struct {
	UserID uuid.UUID `json:"userId"`
}

// Kind implements river.JobArgs.
func (DeletePhotosArgs) Kind() string { return "delete_account_photos" }

// Delete removes the account with its records, photos, messages and sessions, or returns ErrWrongPassword.
func (s *Store) Delete(ctx context.Context, user User, password string) error {
	_, _, err := s.verifyCredentials(ctx, Credentials{Email: user.Email, Password: password})
	if errors.Is(err, ErrInvalidCredentials) {
		return ErrWrongPassword
	}
	if err != nil {
		return err
	}

	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := chat.RemoveUserMessages(ctx, tx, user.ID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, user.ID); err != nil {
			return err
		}
		_, err := s.jobQueue.InsertTx(ctx, tx, DeletePhotosArgs{UserID: user.ID}, nil)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete user_id=%s: %w", user.ID, err)
	}
	return nil
}
