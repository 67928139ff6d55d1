package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/database"
)

// RemoveUserMessages erases all messages of a user, in the transaction that deletes the account.
func RemoveUserMessages(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := lockAuthor(ctx, tx, userID); err != nil {
		return err
	}
	messageIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID],
		`SELECT id FROM chat_messages WHERE user_id = $1 ORDER BY sent_revision DESC`, userID)
	if err != nil {
		return fmt.Errorf("list messages of user_id=%s: %w", userID, err)
	}
	_, err = removeMessages(ctx, tx, messageIDs)
	return err
}

// removeMessages gives each message a new revision, so that polls report its removal.
func removeMessages(ctx context.Context, tx pgx.Tx, messageIDs []uuid.UUID) (removedCount int64, err error) {
	result, err := tx.Exec(ctx, `
		WITH room AS (
			UPDATE chat_room SET revision = revision + $2 RETURNING revision - $2 AS previous_revision
		)
		UPDATE chat_messages
		SET user_id = NULL, text = NULL, revision = room.previous_revision + removed.ordinal
		FROM room, unnest($1::uuid[]) WITH ORDINALITY AS removed (id, ordinal)
		WHERE chat_messages.id = removed.id`,
		messageIDs, len(messageIDs))
	if err != nil {
		return 0, fmt.Errorf("remove %d messages: %w", len(messageIDs), err)
	}
	return result.RowsAffected(), nil
}
