package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/backend/backendtest"
)

func runCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.Writer = &output
	err := command.Run(t.Context(), append([]string{"tercio"}, arguments...))
	return output.String(), err
}

func mustRunCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runCommand(t, arguments...)
	require.NoError(t, err)
	return output
}

// newCommandFixture points DATABASE_URL at the fixture's database.
func newCommandFixture(t *testing.T) *backendtest.Fixture {
	t.Helper()
	fixture := backendtest.New(t)
	t.Setenv("DATABASE_URL", fixture.Config.Database.URL)
	return fixture
}

func TestStaffCommandsNameAnInvalidArgument(t *testing.T) {
	const id = "0e1f2a3b-4c5d-4e6f-8a7b-9c0d1e2f3a4b"
	newCommandFixture(t)

	for commandLine, expected := range map[string]string{
		"chat ban-user":              "missing argument, usage: tercio chat ban-user USER_ID...",
		"chat ban-user Anna":         `argument "Anna" is not a UUID`,
		"chat ban-user " + id:        "user not found: id=" + id,
		"chat remove-message " + id:  "message not found: id=" + id,
		"chat dismiss-reports " + id: "report not found: message id=" + id,
		"reports resolve " + id:      "open cigar report not found: id=" + id,
	} {
		t.Run(commandLine, func(t *testing.T) {
			_, err := runCommand(t, strings.Fields(commandLine)...)

			assert.EqualError(t, err, expected)
		})
	}
}
