package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPricesImportNamesUnreadableRowAndFails(t *testing.T) {
	outputPath := filepath.Join(t.TempDir(), "prices.csv")

	actual, err := runCommand(t, "prices", "import", "--output", outputPath, "../../internal/pricelist/testdata/sigari.pdf")

	require.ErrorContains(t, err, "1 unreadable row")
	assert.Contains(t, actual, `sigari.pdf: page 1: unreadable row "103 GAMMA JJ 200,00 5,00"`)
}

func TestPricesImportRequiresPDFArgument(t *testing.T) {
	_, err := runCommand(t, "prices", "import", "--output", filepath.Join(t.TempDir(), "prices.csv"))

	assert.ErrorContains(t, err, "expected at least one LIST.pdf")
}
