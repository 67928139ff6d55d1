// Package timestamp defines the API's wire format for instants.
package timestamp

import "time"

// Clients compare timestamps as strings, so the layout has a fixed width.
// The JSON encoding of time.Time drops trailing zeros.
const jsonLayout = `"2006-01-02T15:04:05.000Z"`

// Time is an instant that is serialized in UTC with exactly three fractional digits.
type Time struct {
	time.Time
}

// New converts instant to UTC and truncates it to milliseconds.
func New(instant time.Time) Time {
	return Time{instant.UTC().Truncate(time.Millisecond)}
}

// MarshalJSON implements json.Marshaler.
func (t Time) MarshalJSON() ([]byte, error) {
	return []byte(t.UTC().Format(jsonLayout)), nil
}
