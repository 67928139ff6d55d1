package chat

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
	"tercio/server/internal/timestamp"
	"tercio/server/internal/usertext"
)

const maxMessageLength = 500

// SendMessage stores a message. A retry with the same ID returns the stored message and is not rate-limited.
func (r *Room) SendMessage(
	ctx context.Context, userID uuid.UUID, draft apigen.NewChatMessage,
) (apigen.ChatMessage, error) {
	if draft.ID == uuid.Nil {
		return apigen.ChatMessage{}, fmt.Errorf("%w: id is required", ErrInvalidMessage)
	}
	draft.Text = strings.TrimSpace(draft.Text)
	if err := usertext.Validate(draft.Text, maxMessageLength); err != nil {
		return apigen.ChatMessage{}, fmt.Errorf("%w: text %w", ErrInvalidMessage, err)
	}

	var message apigen.ChatMessage
	err := pgx.BeginFunc(ctx, r.pool, func(tx pgx.Tx) (err error) {
		message, err = r.storeMessage(ctx, tx, userID, draft)
		return err
	})
	if err != nil {
		return apigen.ChatMessage{}, fmt.Errorf("send message id=%s: %w", draft.ID, err)
	}
	return message, nil
}

func (r *Room) storeMessage(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, draft apigen.NewChatMessage,
) (apigen.ChatMessage, error) {
	sender, err := lockAuthor(ctx, tx, userID)
	if err != nil {
		return apigen.ChatMessage{}, err
	}
	stored, err := database.QueryRows(ctx, tx, pgx.RowToStructByName[messageRow],
		selectMessageRows+` WHERE messages.id = $1`, draft.ID)
	if err != nil {
		return apigen.ChatMessage{}, err
	}
	if len(stored) > 0 {
		return resolveRetry(stored[0], userID)
	}

	if sender.isBanned {
		return apigen.ChatMessage{}, ErrUserBanned
	}
	if r.blocklist.Matches(draft.Text) {
		return apigen.ChatMessage{}, fmt.Errorf("%w: text matches the blocklist", ErrMessageBlocked)
	}
	if err := r.userLimiter.CountAttempt(userID.String()); err != nil {
		return apigen.ChatMessage{}, err
	}

	message := apigen.ChatMessage{
		ID:       draft.ID,
		UserID:   userID,
		Nickname: sender.nickname,
		Text:     draft.Text,
		SentAt:   timestamp.New(r.now()),
	}
	_, err = tx.Exec(ctx, `
		WITH room AS (UPDATE chat_room SET revision = revision + 1 RETURNING revision)
		INSERT INTO chat_messages (id, user_id, text, sent_at, sent_revision, revision)
		SELECT $1, $2, $3, $4, revision, revision FROM room`,
		message.ID, userID, message.Text, message.SentAt.Time)
	return message, err
}

func resolveRetry(stored messageRow, userID uuid.UUID) (apigen.ChatMessage, error) {
	if stored.IsRemoved {
		return apigen.ChatMessage{}, fmt.Errorf("%w: id belongs to a removed message", ErrMessageBlocked)
	}
	if stored.UserID.UUID != userID {
		return apigen.ChatMessage{}, fmt.Errorf("%w: id belongs to another user's message", ErrInvalidMessage)
	}
	return stored.toMessage(), nil
}

type author struct {
	nickname string
	isBanned bool
}

// lockAuthor serializes a user's sends with each other, with a ban and with the deletion of the account.
func lockAuthor(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (author, error) {
	var locked author
	err := tx.QueryRow(ctx, `SELECT nickname, is_chat_banned FROM users WHERE id = $1 FOR UPDATE`, userID).
		Scan(&locked.nickname, &locked.isBanned)
	if err != nil {
		return author{}, fmt.Errorf("lock user_id=%s: %w", userID, err)
	}
	return locked, nil
}
