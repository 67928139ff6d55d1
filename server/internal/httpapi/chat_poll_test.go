package httpapi_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func (c client) getChatPage(t *testing.T, query string) apigen.ChatPage {
	t.Helper()
	return decodeBody[apigen.ChatPage](t, c.send(t, "GET /chat/messages?"+query, nil), http.StatusOK)
}

func TestChatPagesHold100MessagesOldestFirst(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna := newSignedInClient(t, fixture)
	initialCursor := anna.getChatPage(t, "").Cursor
	var messages []apigen.ChatMessage
	for index := range 130 {
		messages = append(messages, fixture.SendMessage(t, anna.user.ID, strconv.Itoa(index)))
	}

	for name, testCase := range map[string]struct {
		query    string
		expected []apigen.ChatMessage
	}{
		"latest":                     {"", messages[30:]},
		"before a message":           {"before=" + messages[110].ID.String(), messages[10:110]},
		"before the first message":   {"before=" + messages[0].ID.String(), messages[:0]},
		"first poll":                 {"since=" + initialCursor, messages[:100]},
		"second poll":                {"since=" + anna.getChatPage(t, "since="+initialCursor).Cursor, messages[100:]},
		"poll without changes":       {"since=" + anna.getChatPage(t, "").Cursor, messages[:0]},
		"cursor ahead of the server": {"since=9999", messages[30:]},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, anna.getChatPage(t, testCase.query).Messages)
		})
	}
}

func TestGetChatMessagesRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	const unknownID = "0e1f2a3b-4c5d-4e6f-8a7b-9c0d1e2f3a4b"
	anna := newSignedInClient(t, backendtest.New(t))

	for query, expected := range map[string]int{
		"since=yesterday":             http.StatusBadRequest,
		"before=1":                    http.StatusBadRequest,
		"since=0&before=" + unknownID: http.StatusBadRequest,
		"before=" + unknownID:         http.StatusNotFound,
	} {
		t.Run(query, func(t *testing.T) {
			requireStatus(t, anna.send(t, "GET /chat/messages?"+query, nil), expected)
		})
	}
}

func TestPollingReaderGetsEachMessageOf50ConcurrentSendersOnceInOrder(t *testing.T) {
	t.Parallel()
	const senderCount = 50
	fixture := backendtest.New(t)
	senders := make([]client, senderCount)
	for index := range senders {
		senders[index] = newSignedInClient(t, fixture)
	}
	// On its own replica, the reader does not queue behind the senders for a database connection.
	reader := newSignedInClient(t, fixture).withNewReplica(t, fixture)
	page := reader.getChatPage(t, "")

	statuses := make(chan int, senderCount)
	for _, sender := range senders {
		sender.sendAsync(t, "POST /chat/messages", object{"id": uuid.New(), "text": "Hello"}, statuses)
	}
	var actual []apigen.ChatMessage
	for isLastPoll := false; !isLastPoll; {
		isLastPoll = len(statuses) == senderCount
		page = reader.getChatPage(t, "since="+page.Cursor)
		actual = append(actual, page.Messages...)
	}

	assert.Len(t, actual, senderCount)
	assert.Equal(t, reader.getChatPage(t, "").Messages, actual)
}
