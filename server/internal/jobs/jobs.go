// Package jobs runs the background jobs on River.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"

	"tercio/server/internal/backend"
)

const (
	maxWorkerCount = 4
	jobTimeout     = 30 * time.Minute
	purgeInterval  = 24 * time.Hour
)

// NewRunner returns a River client with every worker. The caller starts and stops it.
// Among replicas, River elects one to schedule the purge.
func NewRunner(b *backend.Backend, logger *slog.Logger) (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &purgeWorker{backend: b})
	river.AddWorker(workers, &resetMailWorker{backend: b})
	river.AddWorker(workers, &deletePhotosWorker{backend: b})

	dailyPurge := river.NewPeriodicJob(
		river.PeriodicInterval(purgeInterval),
		func() (river.JobArgs, *river.InsertOpts) { return purgeArgs{}, nil },
		// The schedule is kept in memory, so a server that restarts daily would otherwise never purge.
		&river.PeriodicJobOpts{RunOnStart: true},
	)
	runner, err := river.NewClient(riverpgxv5.New(b.Pool), &river.Config{
		Hooks:        []rivertype.Hook{newFailureLogHook(logger)},
		JobTimeout:   jobTimeout,
		Logger:       logger,
		PeriodicJobs: []*river.PeriodicJob{dailyPurge},
		Queues:       map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxWorkerCount}},
		Workers:      workers,
	})
	if err != nil {
		return nil, fmt.Errorf("create job runner: %w", err)
	}
	return runner, nil
}

// newFailureLogHook logs each failed attempt as an error, because River logs it at INFO level.
func newFailureLogHook(logger *slog.Logger) river.HookWorkEndFunc {
	return func(ctx context.Context, job *rivertype.JobRow, err error) error {
		if err != nil {
			logger.ErrorContext(ctx, "job failed", "kind", job.Kind, "attempt", job.Attempt, "error", err)
		}
		return err
	}
}
