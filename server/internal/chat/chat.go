// Package chat holds the tasters' single room and its moderation.
package chat

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"tercio/server/internal/apigen"
	"tercio/server/internal/ratelimit"
	"tercio/server/internal/timestamp"
)

const sendInterval = 3 * time.Second

// Errors that a caller can cause. SendMessage also returns *ratelimit.ExceededError.
var (
	ErrInvalidCursor   = errors.New("since is not a cursor")
	ErrInvalidMessage  = errors.New("invalid message")
	ErrMessageBlocked  = errors.New("message is blocked")
	ErrUserBanned      = errors.New("user is banned from posting")
	ErrMessageNotFound = errors.New("message not found")
	ErrReportNotFound  = errors.New("report not found")
	ErrUserNotFound    = errors.New("user not found")
)

// Room is the users' side of the chat.
type Room struct {
	pool        *pgxpool.Pool
	blocklist   Blocklist
	now         func() time.Time
	userLimiter *ratelimit.Limiter
}

// NewRoom returns a Room that reads the time from now.
func NewRoom(pool *pgxpool.Pool, blocklist Blocklist, now func() time.Time) *Room {
	return &Room{pool: pool, blocklist: blocklist, now: now, userLimiter: ratelimit.New(1, sendInterval, now)}
}

const selectMessageRows = `
	SELECT messages.id, messages.user_id, messages.sent_at, messages.revision,
	       coalesce(users.nickname, '') AS nickname,
	       coalesce(messages.text, '') AS text,
	       messages.text IS NULL AS is_removed
	FROM chat_messages AS messages LEFT JOIN users ON users.id = messages.user_id`

type messageRow struct {
	ID        uuid.UUID
	UserID    uuid.NullUUID
	SentAt    time.Time
	Revision  int64
	Nickname  string
	Text      string
	IsRemoved bool
}

func (m messageRow) toMessage() apigen.ChatMessage {
	return apigen.ChatMessage{
		ID:       m.ID,
		UserID:   m.UserID.UUID,
		Nickname: m.Nickname,
		Text:     m.Text,
		SentAt:   timestamp.New(m.SentAt),
	}
}
