package main

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/database/databasetest"
)

const validCatalogueSource = "../../internal/catalogue/source/testdata/valid"

func runEditorCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.Writer = &output
	err := command.Run(t.Context(), append([]string{"tercio"}, arguments...))
	return output.String(), err
}

func TestCataloguePublishAcceptsFileThatBuildWrote(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	outputPath := filepath.Join(t.TempDir(), "catalogue.json")
	_, err := runEditorCommand(t, "catalogue", "build", "--source", validCatalogueSource, "--output", outputPath)
	require.NoError(t, err)

	actual, err := runEditorCommand(t, "catalogue", "publish", outputPath)

	require.NoError(t, err)
	assert.Equal(t, "Published version 7\n", actual)
}

func TestCatalogueBuildWritesNothingForInvalidSource(t *testing.T) {
	outputPath := filepath.Join(t.TempDir(), "catalogue.json")

	_, err := runEditorCommand(t, "catalogue", "build", "--source", t.TempDir(), "--output", outputPath)

	require.ErrorContains(t, err, "cigars.csv: file does not exist")
	assert.NoFileExists(t, outputPath)
}
