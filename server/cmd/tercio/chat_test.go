package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func createReportedMessage(t *testing.T, fixture *backendtest.Fixture, text string) apigen.ChatMessage {
	t.Helper()
	message := fixture.SendMessage(t, fixture.CreateUser(t).User.ID, text)
	require.NoError(t, fixture.Chat.ReportMessage(t.Context(), fixture.CreateUser(t).User.ID, message.ID))
	return message
}

func TestChatListReportsShowsTheIDsThatTheOtherCommandsTake(t *testing.T) {
	message := createReportedMessage(t, newCommandFixture(t), "Hello")

	actual := mustRunCommand(t, "chat", "list-reports")

	assert.Contains(t, actual, "Message  "+message.ID.String())
	assert.Contains(t, actual, "User     "+message.UserID.String())
}

func TestChatListReportsEscapesControlCharacters(t *testing.T) {
	createReportedMessage(t, newCommandFixture(t), "a\x1b[2J\nb")

	actual := mustRunCommand(t, "chat", "list-reports")

	assert.Contains(t, actual, `"a\x1b[2J\nb"`)
}

func TestChatDecisionClosesTheReport(t *testing.T) {
	for command, expectedMessageCount := range map[string]int{"remove-message": 0, "dismiss-reports": 1} {
		t.Run(command, func(t *testing.T) {
			fixture := newCommandFixture(t)
			message := createReportedMessage(t, fixture, "Hello")

			mustRunCommand(t, "chat", command, message.ID.String())

			assert.Equal(t, "No reported messages.\n", mustRunCommand(t, "chat", "list-reports"))
			page, err := fixture.Chat.ListLatest(t.Context())
			require.NoError(t, err)
			assert.Len(t, page.Messages, expectedMessageCount)
		})
	}
}

func TestChatUnbanUserUndoesBanUser(t *testing.T) {
	userID := createReportedMessage(t, newCommandFixture(t), "Hello").UserID.String()

	mustRunCommand(t, "chat", "ban-user", userID)
	afterBan := mustRunCommand(t, "chat", "list-reports")
	mustRunCommand(t, "chat", "unban-user", userID)
	afterUnban := mustRunCommand(t, "chat", "list-reports")

	assert.Contains(t, afterBan, "banned: true")
	assert.Contains(t, afterUnban, "banned: false")
}
