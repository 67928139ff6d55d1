package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/database/databasetest"
)

const validCatalogueSource = "../../internal/catalogue/source/testdata/valid"

func TestCataloguePublishAcceptsFileThatBuildWrote(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	outputPath := filepath.Join(t.TempDir(), "catalogue.json")
	_, err := runCommand(t, "catalogue", "build", "--source", validCatalogueSource, "--output", outputPath)
	require.NoError(t, err)

	actual, err := runCommand(t, "catalogue", "publish", outputPath)

	require.NoError(t, err)
	assert.Equal(t, "Published version 7\n", actual)
}

func TestCatalogueBuildWritesNothingForInvalidSource(t *testing.T) {
	outputPath := filepath.Join(t.TempDir(), "catalogue.json")

	_, err := runCommand(t, "catalogue", "build", "--source", t.TempDir(), "--output", outputPath)

	require.ErrorContains(t, err, "cigars.csv: file does not exist")
	assert.NoFileExists(t, outputPath)
}
