package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"tercio/server/internal/backend"
)

// retention is how long tombstones and unreferenced photos are kept.
const retention = 90 * 24 * time.Hour

type purgeArgs struct{}

func (purgeArgs) Kind() string { return "purge_expired_data" }

type purgeWorker struct {
	river.WorkerDefaults[purgeArgs]

	backend *backend.Backend
}

func (w *purgeWorker) Work(ctx context.Context, _ *river.Job[purgeArgs]) error {
	return errors.Join(
		w.backend.Archive.PurgeTombstones(ctx, retention),
		w.backend.Media.PurgeUnreferencedPhotos(ctx, retention),
		w.backend.Media.PurgeTemporaryFiles(),
		w.backend.Accounts.PurgeExpiredSessions(ctx),
		w.backend.Accounts.PurgeExpiredResetTokens(ctx),
	)
}
