package apigen

import (
	"encoding/json"
	"fmt"
	"slices"
)

// MaxBatchSize is the number of records that one ArchiveChanges may hold.
const MaxBatchSize = 100

// RawRecords is an array of records that are not decoded yet.
type RawRecords []json.RawMessage

// UnmarshalJSON refuses more than MaxBatchSize records without allocating them.
func (r *RawRecords) UnmarshalJSON(data []byte) error {
	// Unlike a slice, an array discards the elements that it has no room for.
	var records *[MaxBatchSize + 1]json.RawMessage
	if err := json.Unmarshal(data, &records); err != nil || records == nil {
		return err
	}
	if records[MaxBatchSize] != nil {
		return fmt.Errorf("array has more than %d records", MaxBatchSize)
	}
	*r = slices.DeleteFunc(records[:], func(record json.RawMessage) bool { return record == nil })
	return nil
}
