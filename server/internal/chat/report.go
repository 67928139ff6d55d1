package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercio/server/internal/database"
)

// ReportMessage queues a message for staff. A user's second report of one message changes nothing.
func (r *Room) ReportMessage(ctx context.Context, reporterID, messageID uuid.UUID) error {
	_, err := r.pool.Exec(ctx,
		`INSERT INTO chat_reports (message_id, reporter_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
		messageID, reporterID)
	if database.IsConstraintViolation(err, "chat_reports_message_id_fkey") {
		return fmt.Errorf("%w: id=%s", ErrMessageNotFound, messageID)
	}
	if err != nil {
		return fmt.Errorf("insert report of message id=%s: %w", messageID, err)
	}
	return nil
}
