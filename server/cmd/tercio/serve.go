package main

import (
	"context"

	"github.com/urfave/cli/v3"

	"tercio/server/internal/config"
	"tercio/server/internal/database"
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "Migrate the database and serve the API",
		Action: func(ctx context.Context, _ *cli.Command) error {
			cfg, err := config.Load()
			if err != nil {
				return err
			}
			pool, err := database.Open(ctx, cfg.Database.URL)
			if err != nil {
				return err
			}
			defer pool.Close()
			<-ctx.Done()
			return nil
		},
	}
}
