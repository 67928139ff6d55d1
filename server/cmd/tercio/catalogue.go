package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"tercio/server/internal/catalogue"
	"tercio/server/internal/catalogue/source"
	"tercio/server/internal/catalogue/sourcefile"
)

func newCatalogueCommand() *cli.Command {
	return &cli.Command{
		Name:  "catalogue",
		Usage: "Build and publish the catalogue file",
		Commands: []*cli.Command{
			{
				Name:  "build",
				Usage: "Validate the source files and write the catalogue file",
				Flags: []cli.Flag{
					&cli.StringFlag{Name: "source", Usage: "read the source files in `DIRECTORY`", Required: true},
					&cli.StringFlag{Name: "output", Usage: "write the catalogue to `FILE`", Required: true},
				},
				Action: buildCatalogue,
			},
			{
				Name:      "publish",
				Usage:     "Make a newer catalogue file available to the apps",
				ArgsUsage: "FILE",
				Action:    withDatabase(publishCatalogue),
			},
		},
	}
}

func buildCatalogue(_ context.Context, cmd *cli.Command) error {
	sourceDirectory, outputPath := cmd.String("source"), cmd.String("output")
	if _, err := os.ReadDir(sourceDirectory); err != nil {
		return fmt.Errorf("read --source: %w", err)
	}
	file, err := source.Build(os.DirFS(sourceDirectory))
	if err != nil {
		return fmt.Errorf("%s has %w", sourceDirectory, err)
	}
	data, err := catalogue.Encode(file)
	if err != nil {
		return err
	}
	if err := sourcefile.ReplaceFile(outputPath, data); err != nil {
		return err
	}
	fmt.Fprintf(cmd.Root().Writer, "Wrote version %d to %s: %d cigars, %d brands, %d prices, %d articles\n",
		file.Version, outputPath, len(file.Cigars), len(file.Brands), len(file.ItalyPrices.Rows), len(file.Articles))
	return nil
}

func publishCatalogue(ctx context.Context, cmd *cli.Command, pool *pgxpool.Pool) error {
	if cmd.NArg() != 1 {
		return errors.New("expected one argument: the FILE that `tercio catalogue build` wrote")
	}
	data, err := os.ReadFile(cmd.Args().First())
	if err != nil {
		return fmt.Errorf("read catalogue file: %w", err)
	}
	version, err := catalogue.NewStore(pool).Publish(ctx, data)
	if err != nil {
		return err
	}
	fmt.Fprintf(cmd.Root().Writer, "Published version %d\n", version)
	return nil
}
