package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tercio/server/internal/database"
)

// Moderator is the staff's side of the chat.
type Moderator struct {
	pool *pgxpool.Pool
}

// ReportedMessage is a message that awaits a decision by staff.
type ReportedMessage struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Nickname     string
	IsChatBanned bool
	Text         string
	SentAt       time.Time
	ReportCount  int
}

// NewModerator returns a Moderator for the room in pool's database.
func NewModerator(pool *pgxpool.Pool) *Moderator {
	return &Moderator{pool: pool}
}

// ListReportedMessages returns the reported messages that are still visible, the most reported first.
func (m *Moderator) ListReportedMessages(ctx context.Context) ([]ReportedMessage, error) {
	messages, err := database.QueryRows(ctx, m.pool, pgx.RowToStructByName[ReportedMessage], `
		SELECT messages.id, messages.user_id, users.nickname, users.is_chat_banned, messages.text, messages.sent_at,
		       count(*) AS report_count
		FROM chat_reports
		JOIN chat_messages AS messages ON messages.id = chat_reports.message_id
		JOIN users ON users.id = messages.user_id
		GROUP BY messages.id, users.id
		ORDER BY report_count DESC, messages.sent_revision`)
	if err != nil {
		return nil, fmt.Errorf("list reported messages: %w", err)
	}
	return messages, nil
}

// DismissReports closes the reports of a message and leaves it visible.
func (m *Moderator) DismissReports(ctx context.Context, messageID uuid.UUID) error {
	result, err := m.pool.Exec(ctx, `DELETE FROM chat_reports WHERE message_id = $1`, messageID)
	if err != nil {
		return fmt.Errorf("delete reports of message id=%s: %w", messageID, err)
	}
	if result.RowsAffected() == 0 {
		return fmt.Errorf("%w: message id=%s", ErrReportNotFound, messageID)
	}
	return nil
}

// RemoveMessage erases a message. Open screens drop it at their next poll.
func (m *Moderator) RemoveMessage(ctx context.Context, messageID uuid.UUID) error {
	return pgx.BeginFunc(ctx, m.pool, func(tx pgx.Tx) error {
		removedCount, err := removeMessages(ctx, tx, []uuid.UUID{messageID})
		if err != nil {
			return err
		}
		if removedCount == 0 {
			return fmt.Errorf("%w: id=%s", ErrMessageNotFound, messageID)
		}
		return nil
	})
}

// BanUser stops a user from posting. The user can still read the room and sync their archive.
func (m *Moderator) BanUser(ctx context.Context, userID uuid.UUID) error {
	return m.setBanned(ctx, userID, true)
}

// UnbanUser lets a banned user post again.
func (m *Moderator) UnbanUser(ctx context.Context, userID uuid.UUID) error {
	return m.setBanned(ctx, userID, false)
}

func (m *Moderator) setBanned(ctx context.Context, userID uuid.UUID, isBanned bool) error {
	result, err := m.pool.Exec(ctx, `UPDATE users SET is_chat_banned = $2 WHERE id = $1`, userID, isBanned)
	if err != nil {
		return fmt.Errorf("set is_chat_banned=%t for user_id=%s: %w", isBanned, userID, err)
	}
	if result.RowsAffected() == 0 {
		return fmt.Errorf("%w: id=%s", ErrUserNotFound, userID)
	}
	return nil
}
