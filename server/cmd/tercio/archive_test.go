package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/archive"
)

func TestArchiveRotateEpochExpiresCursors(t *testing.T) {
	fixture := newCommandFixture(t)
	userID := fixture.CreateUser(t).User.ID
	cursor := fixture.GetLatestCursor(t, userID)

	mustRunCommand(t, "archive", "rotate-epoch")

	_, err := fixture.Archive.ListChanges(t.Context(), userID, cursor, "")
	assert.ErrorIs(t, err, archive.ErrCursorExpired)
}
