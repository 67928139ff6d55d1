package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"tercio/server/internal/archive"
)

func newArchiveCommand() *cli.Command {
	return &cli.Command{
		Name:  "archive",
		Usage: "Maintain the users' cloud archives",
		Commands: []*cli.Command{{
			Name:   "rotate-epoch",
			Usage:  "Make every phone upload its archive again, after restoring a backup",
			Action: withDatabase(rotateArchiveEpochs),
		}},
	}
}

func rotateArchiveEpochs(ctx context.Context, cmd *cli.Command, pool *pgxpool.Pool) error {
	archiveCount, err := archive.NewStore(pool, time.Now).RotateEpochs(ctx)
	if err != nil {
		return err
	}
	fmt.Fprintf(cmd.Root().Writer, "Rotated the epoch (archives: %d)\n", archiveCount)
	return nil
}
