package timestamp_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/timestamp"
)

func TestTimeIsSerializedInUTCWithThreeFractionalDigits(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		`"2026-03-01T12:00:00Z"`:          `"2026-03-01T12:00:00.000Z"`,
		`"2026-03-01T12:00:00.1Z"`:        `"2026-03-01T12:00:00.100Z"`,
		`"2026-03-01T12:00:00.123999Z"`:   `"2026-03-01T12:00:00.123Z"`,
		`"2026-03-01T00:30:00.000+01:00"`: `"2026-02-28T23:30:00.000Z"`,
	} {
		t.Run(input, func(t *testing.T) {
			var instant timestamp.Time
			require.NoError(t, json.Unmarshal([]byte(input), &instant))

			actual, err := json.Marshal(instant)

			require.NoError(t, err)
			assert.Equal(t, expected, string(actual))
		})
	}
}
