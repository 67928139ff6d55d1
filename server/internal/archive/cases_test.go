package archive_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
	"tercio/server/internal/backend/backendtest"
)

func TestFinalScoreMatchesTheSharedCases(t *testing.T) {
	t.Parallel()
	for _, testCase := range backendtest.LoadTastingCases(t).FinalScores {
		t.Run(testCase.Name, func(t *testing.T) {
			var phases []apigen.PhaseNote
			for _, score := range testCase.Scores {
				phases = append(phases, apigen.PhaseNote{Score: score})
			}

			assert.Equal(t, testCase.Expected, archive.CalculateFinalScore(phases))
		})
	}
}

func TestValidationMatchesTheSharedCases(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	userID := fixture.CreateUser(t).User.ID
	cases := backendtest.LoadTastingCases(t)

	for _, testCase := range cases.Validation {
		t.Run(testCase.Name, func(t *testing.T) {
			tasting := backendtest.EncodeJSON(t, backendtest.MergeObjects(cases.ValidTasting, testCase.Changes))
			changes := apigen.ArchiveChanges{Tastings: []json.RawMessage{tasting}, ListItems: []json.RawMessage{}}

			result, err := fixture.Archive.ApplyChanges(t.Context(), userID, fixture.GetLatestCursor(t, userID), changes)

			require.NoError(t, err)
			assert.Equal(t, testCase.ExpectedInvalidField, getInvalidField(result))
		})
	}
}

// getInvalidField returns "phases" for the message "phases.0.score: …", and "" if nothing is rejected.
func getInvalidField(result apigen.ArchiveWriteResult) string {
	if len(result.Rejected) == 0 {
		return ""
	}
	path, _, _ := strings.Cut(result.Rejected[0].Message, ":")
	field, _, _ := strings.Cut(path, ".")
	return field
}
