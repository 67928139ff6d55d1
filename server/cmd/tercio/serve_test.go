package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tercio/server/internal/backend/backendtest"
)

const logTimeout = time.Minute

type logEntry struct {
	Msg     string
	Address string
}

// logChannel relies on slog writing one JSON entry per call.
type logChannel chan logEntry

func (c logChannel) Write(line []byte) (int, error) {
	var entry logEntry
	err := json.Unmarshal(line, &entry)
	c <- entry
	return len(line), err
}

func (c logChannel) waitForEntry(t *testing.T, message string) logEntry {
	t.Helper()
	for {
		select {
		case entry := <-c:
			if entry.Msg == message {
				return entry
			}
		case <-time.After(logTimeout):
			t.Fatalf("no log entry %q within %s", message, logTimeout)
		}
	}
}

// startServer runs `tercio serve` until stop is called, as a signal would, and requires a clean exit.
func startServer(t *testing.T, fixture *backendtest.Fixture) (logs logChannel, stop context.CancelFunc) {
	t.Helper()
	t.Setenv("JWT_SECRET", fixture.Config.JWTSecret)
	t.Setenv("MEDIA_DIRECTORY", fixture.Config.MediaDirectory)
	t.Setenv("LISTEN_ADDRESS", "127.0.0.1:0")
	logs = make(logChannel, 100)
	command := newRootCommand()
	command.ErrWriter = logs

	ctx, stop := context.WithCancel(t.Context())
	var server errgroup.Group
	server.Go(func() error { return command.Run(ctx, []string{"tercio", "serve"}) })
	t.Cleanup(func() { assert.NoError(t, server.Wait()) })
	return logs, stop
}

// startUpload sends a PUT whose body the caller writes. The first write returns once the handler reads.
func startUpload(t *testing.T, url, token string) (body io.WriteCloser, status <-chan int) {
	t.Helper()
	reader, writer := io.Pipe()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, url, reader)
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + token}, "Expect": {"100-continue"}}
	client := &http.Client{Transport: &http.Transport{ExpectContinueTimeout: time.Minute}}

	result := make(chan int, 1)
	go func() {
		defer close(result)
		if response, err := client.Do(request); assert.NoError(t, err) {
			assert.NoError(t, response.Body.Close())
			result <- response.StatusCode
		}
	}()
	return writer, result
}

func TestServeFinishesAnUploadInProgressBeforeItExits(t *testing.T) {
	fixture := newCommandFixture(t)
	logs, stop := startServer(t, fixture)
	url := "http://" + logs.waitForEntry(t, "listening").Address + "/media/" + backendtest.NewPhotoKey()
	body, status := startUpload(t, url, fixture.CreateUser(t).Token)
	_, err := body.Write(backendtest.EncodeJPEG(t, 8))
	require.NoError(t, err)

	stop()
	logs.waitForEntry(t, "shutting down")
	require.NoError(t, body.Close())

	assert.Equal(t, http.StatusNoContent, <-status)
}

func TestServeRedirectsToThePortalsSignInPage(t *testing.T) {
	logs, _ := startServer(t, newCommandFixture(t))
	origin := "http://" + logs.waitForEntry(t, "listening").Address

	for _, path := range []string{"/", "/portal", "/portal/"} {
		t.Run(path, func(t *testing.T) {
			request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, origin+path, nil)
			require.NoError(t, err)

			response, err := http.DefaultClient.Do(request)

			require.NoError(t, err)
			require.NoError(t, response.Body.Close())
			assert.Equal(t, "/portal/login", response.Request.URL.Path)
		})
	}
}
