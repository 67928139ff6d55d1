package backendtest

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// TastingCases is testdata/tasting_cases.json, which the app's tests also read.
type TastingCases struct {
	ValidTasting Object
	FinalScores  []struct {
		Name     string
		Scores   []*int
		Expected *int
	}
	Validation []struct {
		Name    string
		Changes Object
		// ExpectedInvalidField is a top-level field, or empty for a valid tasting.
		ExpectedInvalidField string
	}
	Prices []struct {
		Text          string
		ExpectedCents *int
	}
}

// LoadTastingCases reads the file from a test of a package directly under internal/.
func LoadTastingCases(tb testing.TB) TastingCases {
	tb.Helper()
	content, err := os.ReadFile("../../testdata/tasting_cases.json")
	require.NoError(tb, err)
	var cases TastingCases
	require.NoError(tb, json.Unmarshal(content, &cases))
	return cases
}
