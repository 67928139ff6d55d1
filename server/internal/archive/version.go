package archive

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

// version is a point in an archive's history. Its text is both the cursor and the value of the ETag.
type version struct {
	epoch    uuid.UUID
	revision int64
}

func (v version) String() string {
	return v.epoch.String() + "." + strconv.FormatInt(v.revision, 10)
}

// parseCursor returns the revision in cursor, or 0 for an empty cursor.
func parseCursor(cursor string, current version) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	epochText, revisionText, _ := strings.Cut(cursor, ".")
	epoch, epochErr := uuid.Parse(epochText)
	revision, revisionErr := strconv.ParseInt(revisionText, 10, 64)
	if epochErr != nil || revisionErr != nil || revision < 0 {
		return 0, ErrInvalidCursor
	}
	if epoch != current.epoch || revision > current.revision {
		return 0, ErrCursorExpired
	}
	return revision, nil
}

// RotateEpochs expires the cursors and ETags of all users, so that every phone uploads its whole
// archive again. It returns the number of archives.
func (s *Store) RotateEpochs(ctx context.Context) (int64, error) {
	result, err := s.pool.Exec(ctx, `UPDATE archives SET epoch = gen_random_uuid()`)
	if err != nil {
		return 0, fmt.Errorf("rotate archive epochs: %w", err)
	}
	return result.RowsAffected(), nil
}
