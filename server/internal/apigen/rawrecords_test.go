package apigen_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
)

func TestRawRecordsRefusesALongArrayWithoutAllocatingItsElements(t *testing.T) {
	body := []byte(`{"tastings":[` + strings.Repeat("0,", 100_000) + `0]}`)

	allocationCount := testing.AllocsPerRun(1, func() {
		require.ErrorContains(t, json.Unmarshal(body, new(apigen.ArchiveChanges)), "more than 100 records")
	})

	assert.Less(t, allocationCount, 1000.0)
}
