package archive

import (
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tercio/server/internal/apigen"
	"tercio/server/internal/media"
	"tercio/server/internal/timestamp"
)

type recordKind string

const (
	kindTasting  recordKind = "tasting"
	kindListItem recordKind = "list_item"
)

const blankReason = "must not be blank"

type recordKey struct {
	kind recordKind
	id   uuid.UUID
}

// record is a valid tasting or list item, as the archive_records table holds it.
type record struct {
	recordKey

	updatedAt time.Time
	isDeleted bool
	photoKey  *string
	body      json.RawMessage
	// tasting is nil for a list item.
	tasting *tastingWithKeys
}

func parseTasting(body []byte) (record, error) {
	var tasting apigen.Tasting
	if err := decodeWithSchema(body, "Tasting", &tasting); err != nil {
		return record{}, err
	}
	if err := validateTasting(tasting); err != nil {
		return record{}, err
	}
	tasting.FinalScore = CalculateFinalScore(tasting.Phases)

	parsed, err := newRecord(recordKey{kindTasting, tasting.ID}, tasting.UpdatedAt, tasting.Deleted, tasting)
	parsed.tasting = createKeys(tasting)
	if !tasting.Deleted {
		parsed.photoKey = tasting.PhotoRemoteKey
	}
	return parsed, err
}

// validateTasting checks the rules that the schema in openapi.yaml does not express.
func validateTasting(tasting apigen.Tasting) error {
	if strings.TrimSpace(tasting.Name) == "" {
		return &FieldError{Field: "name", Reason: blankReason}
	}
	if strings.TrimSpace(tasting.Brand) == "" {
		return &FieldError{Field: "brand", Reason: blankReason}
	}
	if tasting.PhotoRemoteKey != nil && !media.IsValidKey(*tasting.PhotoRemoteKey) {
		return &FieldError{Field: "photoRemoteKey", Reason: "must have the form <uuid>.jpg"}
	}
	seenPhases := map[apigen.PhaseNotePhase]bool{}
	for _, note := range tasting.Phases {
		if seenPhases[note.Phase] {
			return &FieldError{Field: "phases", Reason: fmt.Sprintf("has two notes for phase %q", note.Phase)}
		}
		seenPhases[note.Phase] = true
	}
	return nil
}

func parseListItem(body []byte) (record, error) {
	var item apigen.ListItem
	if err := decodeWithSchema(body, "ListItem", &item); err != nil {
		return record{}, err
	}
	if strings.TrimSpace(item.Label) == "" {
		return record{}, &FieldError{Field: "label", Reason: blankReason}
	}
	return newRecord(recordKey{kindListItem, item.ID}, item.UpdatedAt, item.Deleted, item)
}

func newRecord(key recordKey, updatedAt timestamp.Time, isDeleted bool, value any) (record, error) {
	body, err := json.Marshal(value)
	if err != nil {
		return record{}, err
	}
	// The body keeps milliseconds only, and the comparison of versions must agree with it.
	return record{recordKey: key, updatedAt: updatedAt.Truncate(time.Millisecond), isDeleted: isDeleted, body: body}, nil
}

// readRecordID returns the id of an invalid record, or "" if it has none.
func readRecordID(body []byte) string {
	var identified struct {
		ID string `json:"id"`
	}
	if err := json.Unmarshal(body, &identified); err != nil {
		return ""
	}
	return identified.ID
}
