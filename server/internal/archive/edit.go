package archive

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"tercio/server/internal/apigen"
	"tercio/server/internal/timestamp"
)

// UpdateTasting stores an edit made on the server. edited.UpdatedAt identifies the version that was edited,
// which may be a tombstone. It returns ErrNotFound, ErrEditConflict if another version is stored, or a *FieldError.
func (s *Store) UpdateTasting(ctx context.Context, userID uuid.UUID, edited apigen.Tasting) error {
	return s.withWriter(ctx, userID, func(w *writer) error {
		stored, err := readTasting(ctx, w.tx, userID, edited.ID)
		if err != nil {
			return err
		}
		if !stored.UpdatedAt.Equal(edited.UpdatedAt.Time) {
			return ErrEditConflict
		}
		return w.storeNextVersion(ctx, edited)
	})
}

// DeleteTasting replaces tasting with its tombstone. Like UpdateTasting, it returns ErrEditConflict
// if another version is stored.
func (s *Store) DeleteTasting(ctx context.Context, userID uuid.UUID, tasting apigen.Tasting) error {
	tasting.Deleted = true
	return s.UpdateTasting(ctx, userID, tasting)
}

func (w *writer) storeNextVersion(ctx context.Context, tasting apigen.Tasting) error {
	// An edit must be later than the version it was made on, even if a phone's clock is ahead.
	updatedAtMs := max(w.now.UnixMilli(), tasting.UpdatedAt.UnixMilli()+1)
	tasting.UpdatedAt = timestamp.New(time.UnixMilli(updatedAtMs))

	body, err := json.Marshal(tasting)
	if err != nil {
		return err
	}
	parsed, err := parseTasting(body)
	if err != nil {
		return err
	}
	_, err = w.mergeRecords(ctx, []record{parsed})
	return err
}
