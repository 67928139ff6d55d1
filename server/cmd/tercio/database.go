package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"tercio/server/internal/config"
	"tercio/server/internal/database"
)

// withDatabase runs a staff command's action on the migrated database in DATABASE_URL.
func withDatabase(action func(context.Context, *cli.Command, *pgxpool.Pool) error) cli.ActionFunc {
	return func(ctx context.Context, cmd *cli.Command) error {
		cfg, err := config.LoadDatabase()
		if err != nil {
			return err
		}
		pool, err := database.Open(ctx, cfg.URL)
		if err != nil {
			return err
		}
		defer pool.Close()
		return action(ctx, cmd, pool)
	}
}
