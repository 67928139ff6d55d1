package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/chat"
)

func removeMessage(t *testing.T, fixture *backendtest.Fixture, id uuid.UUID) {
	t.Helper()
	require.NoError(t, chat.NewModerator(fixture.Pool).RemoveMessage(t.Context(), id))
}

func TestNextPollReportsARemovedMessageOnce(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	message := fixture.SendMessage(t, anna.user.ID, "Hello")
	cursor := anna.getChatPage(t, "").Cursor

	removeMessage(t, fixture, message.ID)

	actual := anna.getChatPage(t, "since="+cursor)
	assert.Equal(t, []uuid.UUID{message.ID}, actual.RemovedIds)
	assert.Empty(t, anna.getChatPage(t, "since="+actual.Cursor).RemovedIds)
}

func TestDeleteAccountRemovesItsMessagesForEveryReader(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna, bruno := newSignedInClient(t, fixture), newSignedInClient(t, fixture)
	question := fixture.SendMessage(t, anna.user.ID, "Question")
	answer := fixture.SendMessage(t, bruno.user.ID, "Answer")
	thanks := fixture.SendMessage(t, anna.user.ID, "Thanks")
	cursor := bruno.getChatPage(t, "").Cursor

	anna.deleteAccount(t)

	assert.ElementsMatch(t, []uuid.UUID{question.ID, thanks.ID}, bruno.getChatPage(t, "since="+cursor).RemovedIds)
	assert.Equal(t, []apigen.ChatMessage{answer}, bruno.getChatPage(t, "").Messages)
}

func TestBanStopsOnlyPosting(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	anna.putTastings(t, backendtest.BuildTasting(nil))

	require.NoError(t, chat.NewModerator(fixture.Pool).BanUser(t.Context(), anna.user.ID))

	requireError(t, anna.postMessage(t, uuid.New(), "Hello"), http.StatusForbidden, "user_banned")
	requireStatus(t, anna.send(t, "GET /chat/messages", nil), http.StatusOK)
	assert.Len(t, anna.getPage(t, "").Tastings, 1)
}

func TestReportChatMessageCountsEachReporterOnce(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna, bruno := newSignedInClient(t, fixture), newSignedInClient(t, fixture)
	message := fixture.SendMessage(t, fixture.CreateUser(t).User.ID, "Hello")

	for _, reporter := range []client{anna, anna, bruno} {
		requireStatus(t, reporter.send(t, "POST /chat/messages/"+message.ID.String()+"/reports", nil), http.StatusNoContent)
	}

	assert.Equal(t, 2, fixture.CountRows(t, "chat_reports"))
}

func TestReportChatMessageReturns404ForAnUnknownID(t *testing.T) {
	t.Parallel()

	actual := newSignedInClient(t, backendtest.New(t)).send(t, "POST /chat/messages/"+uuid.NewString()+"/reports", nil)

	requireError(t, actual, http.StatusNotFound, "not_found")
}
