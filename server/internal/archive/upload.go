package archive

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tercio/server/internal/apigen"
)

type parsedBatch struct {
	records  []record
	rejected []apigen.RejectedRecord
}

// ApplyChanges merges the valid records of changes in one transaction and lists the others as rejected.
// It returns ErrStaleVersion unless expectedVersion is the archive's latest cursor.
func (s *Store) ApplyChanges(
	ctx context.Context, userID uuid.UUID, expectedVersion string, changes apigen.ArchiveChanges,
) (apigen.ArchiveWriteResult, error) {
	batch, err := parseChanges(changes)
	if err != nil {
		return apigen.ArchiveWriteResult{}, err
	}

	var cursor string
	var overQuotaIDs []uuid.UUID
	err = s.withWriter(ctx, userID, func(w *writer) (err error) {
		if w.version.String() != expectedVersion {
			return ErrStaleVersion
		}
		overQuotaIDs, err = w.mergeRecords(ctx, batch.records)
		cursor = w.version.String()
		return err
	})
	if err != nil {
		return apigen.ArchiveWriteResult{}, err
	}

	for _, id := range overQuotaIDs {
		message := fmt.Sprintf("archive has reached its limit of %d records", maxRecordCount)
		batch.rejectRecord(id.String(), apigen.ErrorCodeRecordQuotaExceeded, message)
	}
	return apigen.ArchiveWriteResult{Cursor: cursor, Rejected: batch.rejected}, nil
}

func parseChanges(changes apigen.ArchiveChanges) (*parsedBatch, error) {
	if changes.Tastings == nil || changes.ListItems == nil {
		return nil, fmt.Errorf("%w: tastings and listItems are required", ErrInvalidBatch)
	}
	if recordCount := len(changes.Tastings) + len(changes.ListItems); recordCount > apigen.MaxBatchSize {
		return nil, fmt.Errorf("%w: %d records, expected at most %d", ErrInvalidBatch, recordCount, apigen.MaxBatchSize)
	}
	batch := &parsedBatch{rejected: []apigen.RejectedRecord{}}
	batch.addRecords(changes.Tastings, parseTasting)
	batch.addRecords(changes.ListItems, parseListItem)
	return batch, nil
}

func (b *parsedBatch) addRecords(bodies []json.RawMessage, parseRecord func([]byte) (record, error)) {
	for _, body := range bodies {
		parsed, err := parseRecord(body)
		if err != nil {
			b.rejectRecord(readRecordID(body), apigen.ErrorCodeInvalidRecord, err.Error())
			continue
		}
		b.records = append(b.records, parsed)
	}
}

func (b *parsedBatch) rejectRecord(id string, code apigen.ErrorCode, message string) {
	b.rejected = append(b.rejected, apigen.RejectedRecord{ID: id, Code: code, Message: message})
}
