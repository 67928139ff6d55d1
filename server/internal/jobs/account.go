package jobs

import (
	"context"
	"errors"

	"github.com/riverqueue/river"

	"tercio/server/internal/account"
	"tercio/server/internal/backend"
)

type resetMailWorker struct {
	river.WorkerDefaults[account.ResetMailArgs]

	backend *backend.Backend
}

func (w *resetMailWorker) Work(ctx context.Context, job *river.Job[account.ResetMailArgs]) error {
	// SMTP_URL may have been unset since the job was queued.
	if w.backend.Mail == nil {
		return account.ErrResetUnavailable
	}
	token, email, err := w.backend.Accounts.CreateResetToken(ctx, job.Args.UserID)
	if errors.Is(err, account.ErrUserNotFound) {
		return river.JobCancel(err)
	}
	if err != nil {
		return err
	}
	return w.backend.Mail.SendPasswordReset(ctx, email, token, job.Args.Language)
}

type deletePhotosWorker struct {
	river.WorkerDefaults[account.DeletePhotosArgs]

	backend *backend.Backend
}

func (w *deletePhotosWorker) Work(_ context.Context, job *river.Job[account.DeletePhotosArgs]) error {
	return w.backend.Media.DeleteUserFiles(job.Args.UserID)
}
