package usertext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/usertext"
)

func TestParsePriceCentsMatchesTheSharedCases(t *testing.T) {
	t.Parallel()
	for _, testCase := range backendtest.LoadTastingCases(t).Prices {
		t.Run(testCase.Text, func(t *testing.T) {
			var actual *int
			if cents, err := usertext.ParsePriceCents(testCase.Text); err == nil {
				actual = &cents
			}

			assert.Equal(t, testCase.ExpectedCents, actual)
		})
	}
}
