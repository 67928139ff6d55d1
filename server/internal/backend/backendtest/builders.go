package backendtest

import (
	"bytes"
	"encoding/json"
	"image"
	"image/jpeg"
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Object is a JSON object. Unlike the generated models, it can hold invalid values.
type Object = map[string]any

// BuildTasting returns a tasting with a new ID and only the required fields, overridden by changes.
func BuildTasting(changes Object) Object {
	return MergeObjects(Object{
		"id":               uuid.NewString(),
		"catalogueCigarId": nil,
		"name":             "Serie D No. 4",
		"brand":            "Partagás",
		"country":          "CU",
		"vitola":           "Robusto",
		"format":           "parejo",
		"colour":           nil,
		"manufacture":      nil,
		"ringGauge":        nil,
		"lengthMm":         nil,
		"priceCents":       nil,
		"currency":         "EUR",
		"tastedOn":         "2026-03-01",
		"photoRemoteKey":   nil,
		"phases":           []Object{},
		"overall":          "",
		"finalScore":       nil,
		"createdAt":        "2026-03-01T12:00:00.000Z",
		"updatedAt":        "2026-03-01T12:00:00.000Z",
		"deleted":          false,
	}, changes)
}

// BuildTastings calls BuildTasting count times.
func BuildTastings(count int, changes Object) []Object {
	tastings := make([]Object, count)
	for index := range tastings {
		tastings[index] = BuildTasting(changes)
	}
	return tastings
}

// BuildListItem returns a list item with a new ID and only the required fields, overridden by changes.
func BuildListItem(changes Object) Object {
	return MergeObjects(Object{
		"id":               uuid.NewString(),
		"list":             "humidor",
		"catalogueCigarId": nil,
		"label":            "Serie D No. 4",
		"quantity":         3,
		"addedOn":          "2026-03-01",
		"updatedAt":        "2026-03-01T12:00:00.000Z",
		"deleted":          false,
	}, changes)
}

// MergeObjects returns a copy of base, overridden by changes.
func MergeObjects(base, changes Object) Object {
	merged := maps.Clone(base)
	maps.Copy(merged, changes)
	return merged
}

// NewPhotoKey returns a random media key.
func NewPhotoKey() string {
	return uuid.NewString() + ".jpg"
}

// EncodeJPEG returns a square photo. Different widths give different bytes.
func EncodeJPEG(tb testing.TB, width int) []byte {
	tb.Helper()
	var buffer bytes.Buffer
	require.NoError(tb, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, width)), nil))
	return buffer.Bytes()
}

// EncodeJSON returns the JSON of value.
func EncodeJSON(tb testing.TB, value any) []byte {
	tb.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(tb, err)
	return encoded
}
