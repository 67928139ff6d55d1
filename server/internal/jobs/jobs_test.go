package jobs

import (
	"context"
	"log/slog"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/account"
	"tercio/server/internal/backend/backendtest"
	"tercio/server/internal/locale"
	"tercio/server/internal/mail/mailtest"
)

const completionTimeout = time.Minute

var resetLinkPattern = regexp.MustCompile(`https://tercio\.example/portal/reset-password\?token=(\w+)`)

// runUntilCompleted runs all workers until a job with the kind of args completes.
func runUntilCompleted(t *testing.T, fixture *backendtest.Fixture, args river.JobArgs) {
	t.Helper()
	runner, err := NewRunner(fixture.Backend, slog.New(slog.NewTextHandler(t.Output(), nil)))
	require.NoError(t, err)
	events, unsubscribe := runner.Subscribe(river.EventKindJobCompleted)
	defer unsubscribe()
	// The runner stops at the timeout, which closes events.
	ctx, cancel := context.WithTimeout(t.Context(), completionTimeout)
	defer cancel()
	require.NoError(t, runner.Start(ctx))

	for event := range events {
		if event.Job.Kind == args.Kind() {
			require.NoError(t, runner.Stop(ctx))
			return
		}
	}
	t.Fatalf("no %s job completed within %s", args.Kind(), completionTimeout)
}

func requestReset(t *testing.T, fixture *backendtest.Fixture) account.User {
	t.Helper()
	user := fixture.CreateUser(t).User
	require.NoError(t, fixture.Accounts.RequestPasswordReset(t.Context(), user.Email, locale.English, "192.0.2.1"))
	return user
}

func waitForResetToken(t *testing.T, smtpServer *mailtest.Server) string {
	t.Helper()
	body := smtpServer.WaitForMessage(t).Body
	require.Regexp(t, resetLinkPattern, body)
	return resetLinkPattern.FindStringSubmatch(body)[1]
}

func TestRunnerPurgesOnStart(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	_, _, err := fixture.Accounts.CreateResetToken(t.Context(), fixture.CreateUser(t).User.ID)
	require.NoError(t, err)
	fixture.AdvanceClock(time.Hour)

	runUntilCompleted(t, fixture, purgeArgs{})

	assert.Zero(t, fixture.CountRows(t, "password_resets"))
}

func TestRunnerRemovesOnlyTheDeletedAccountsPhotos(t *testing.T) {
	t.Parallel()
	fixture := backendtest.New(t)
	anna, bruno := fixture.CreateUser(t).User, fixture.CreateUser(t).User
	fixture.StorePhoto(t, anna.ID)
	brunosKey := fixture.StorePhoto(t, bruno.ID)
	require.NoError(t, fixture.Accounts.Delete(t.Context(), anna, backendtest.Password))

	runUntilCompleted(t, fixture, account.DeletePhotosArgs{})

	assert.NoDirExists(t, filepath.Join(fixture.Config.MediaDirectory, anna.ID.String()))
	assert.FileExists(t, filepath.Join(fixture.Config.MediaDirectory, bruno.ID.String(), brunosKey))
}

func TestRunnerDeliversAValidResetLinkAfterAnSMTPFailure(t *testing.T) {
	t.Parallel()
	fixture, smtpServer := backendtest.NewWithMail(t)
	smtpServer.FailNextDelivery()
	expected := requestReset(t, fixture)

	runUntilCompleted(t, fixture, account.ResetMailArgs{})

	actual, err := fixture.Accounts.GetResetUser(t.Context(), waitForResetToken(t, smtpServer))
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestFailureLogHookLogsAFailedAttemptAsAnError(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	hook := newFailureLogHook(slog.New(slog.NewTextHandler(&output, nil)))

	err := hook.WorkEnd(t.Context(), &rivertype.JobRow{Kind: "purge_expired_data", Attempt: 2}, assert.AnError)

	require.ErrorIs(t, err, assert.AnError)
	assert.Contains(t, output.String(), `level=ERROR msg="job failed" kind=purge_expired_data attempt=2`)
}

func TestResetTokenIsNotStoredInPlainText(t *testing.T) {
	t.Parallel()
	fixture, smtpServer := backendtest.NewWithMail(t)
	requestReset(t, fixture)

	runUntilCompleted(t, fixture, account.ResetMailArgs{})

	var storedText string
	err := fixture.Pool.QueryRow(t.Context(), `
		SELECT (SELECT string_agg(river_job::text, '') FROM river_job) || encode(token_hash, 'escape')
		FROM password_resets`).Scan(&storedText)
	require.NoError(t, err)
	assert.NotContains(t, storedText, waitForResetToken(t, smtpServer))
}
