package chat

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
)

const maxPageSize = 100

// ListLatest returns the latest messages, oldest first, and the cursor to poll from.
func (r *Room) ListLatest(ctx context.Context) (apigen.ChatPage, error) {
	revision, err := r.readRevision(ctx)
	if err != nil {
		return apigen.ChatPage{}, err
	}
	return r.listSentUpTo(ctx, revision)
}

// ListBefore returns the messages that precede messageID, which may be a removed message.
func (r *Room) ListBefore(ctx context.Context, messageID uuid.UUID) (apigen.ChatPage, error) {
	var sentRevision int64
	err := r.pool.QueryRow(ctx, `SELECT sent_revision FROM chat_messages WHERE id = $1`, messageID).Scan(&sentRevision)
	if errors.Is(err, pgx.ErrNoRows) {
		return apigen.ChatPage{}, fmt.Errorf("%w: id=%s", ErrMessageNotFound, messageID)
	}
	if err != nil {
		return apigen.ChatPage{}, fmt.Errorf("read message id=%s: %w", messageID, err)
	}
	return r.listSentUpTo(ctx, sentRevision-1)
}

// ListChanges returns the messages sent and the IDs removed after the cursor since.
func (r *Room) ListChanges(ctx context.Context, since string) (apigen.ChatPage, error) {
	sinceRevision, err := strconv.ParseInt(since, 10, 64)
	if err != nil || sinceRevision < 0 {
		return apigen.ChatPage{}, ErrInvalidCursor
	}
	revision, err := r.readRevision(ctx)
	if err != nil {
		return apigen.ChatPage{}, err
	}
	if sinceRevision == revision {
		return buildPage(nil, revision), nil
	}
	if sinceRevision > revision {
		// The database was restored from a backup. Starting over keeps an open screen working.
		return r.listSentUpTo(ctx, revision)
	}

	lastRevision := min(revision, sinceRevision+maxPageSize)
	// With BETWEEN, PostgreSQL plans every call again once the table is large, which doubles its cost.
	rows, err := database.QueryRows(ctx, r.pool, pgx.RowToStructByName[messageRow], selectMessageRows+`
		WHERE messages.revision = ANY (ARRAY(SELECT generate_series($1::bigint, $2::bigint)))
		ORDER BY messages.revision`,
		sinceRevision+1, lastRevision)
	if err != nil {
		return apigen.ChatPage{}, fmt.Errorf("list messages after revision=%d: %w", sinceRevision, err)
	}
	return buildPage(rows, lastRevision), nil
}

func (r *Room) readRevision(ctx context.Context) (int64, error) {
	var revision int64
	if err := r.pool.QueryRow(ctx, `SELECT revision FROM chat_room`).Scan(&revision); err != nil {
		return 0, fmt.Errorf("read chat revision: %w", err)
	}
	return revision, nil
}

func (r *Room) listSentUpTo(ctx context.Context, revision int64) (apigen.ChatPage, error) {
	rows, err := database.QueryRows(ctx, r.pool, pgx.RowToStructByName[messageRow], selectMessageRows+`
		WHERE messages.sent_revision <= $1 AND messages.text IS NOT NULL
		ORDER BY messages.sent_revision DESC
		LIMIT $2`,
		revision, maxPageSize)
	if err != nil {
		return apigen.ChatPage{}, fmt.Errorf("list messages up to revision=%d: %w", revision, err)
	}
	slices.Reverse(rows)
	return buildPage(rows, revision), nil
}

func buildPage(rows []messageRow, cursorRevision int64) apigen.ChatPage {
	page := apigen.ChatPage{
		Messages:   []apigen.ChatMessage{},
		RemovedIds: []uuid.UUID{},
		Cursor:     strconv.FormatInt(cursorRevision, 10),
	}
	for _, row := range rows {
		if row.IsRemoved {
			page.RemovedIds = append(page.RemovedIds, row.ID)
		} else {
			page.Messages = append(page.Messages, row.toMessage())
		}
	}
	return page
}
