package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/urfave/cli/v3"

	"tercio/server/internal/pricelist"
)

func newPricesCommand() *cli.Command {
	return &cli.Command{
		Name:  "prices",
		Usage: "Maintain the table of Italian prices",
		Commands: []*cli.Command{
			{
				Name:      "import",
				Usage:     "Merge ADM's PDF price lists into a CSV table by adm_code (needs Poppler's pdftotext)",
				ArgsUsage: "LIST.pdf...",
				Flags: []cli.Flag{
					&cli.StringFlag{Name: "output", Usage: "update or create `FILE.csv`", Required: true},
					&cli.BoolFlag{Name: "prune", Usage: "remove the imported categories' codes that the lists lack"},
				},
				Action: importPrices,
			},
		},
	}
}

func importPrices(ctx context.Context, cmd *cli.Command) error {
	if cmd.NArg() == 0 {
		return errors.New("expected at least one LIST.pdf argument")
	}
	outputPath := cmd.String("output")
	report, err := pricelist.Import(ctx, outputPath, cmd.Args().Slice(), cmd.Bool("prune"))
	if err != nil {
		return err
	}
	fmt.Fprint(cmd.Root().Writer, report)
	if count := report.CountUnreadableRows(); count > 0 {
		return fmt.Errorf("%s is updated, but lacks the %d unreadable row(s) above; enter them manually", outputPath, count)
	}
	return nil
}
