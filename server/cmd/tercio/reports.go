package main

import (
	"cmp"
	"context"
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"tercio/server/internal/reports"
)

func newReportsCommand() *cli.Command {
	return &cli.Command{
		Name:  "reports",
		Usage: "Review the cigars that users report as missing",
		Commands: []*cli.Command{
			{
				Name:   "list",
				Usage:  "List the open reports by cigar, the most reported first",
				Action: withDatabase(listCigarReports),
			},
			{
				Name:      "resolve",
				Usage:     "Close all open reports of each cigar",
				ArgsUsage: "ID...",
				Action:    withDatabase(resolveCigarReports),
			},
		},
	}
}

func listCigarReports(ctx context.Context, cmd *cli.Command, pool *pgxpool.Pool) error {
	groups, err := reports.NewStore(pool, time.Now).ListOpenGroups(ctx)
	if err != nil {
		return err
	}
	if len(groups) == 0 {
		fmt.Fprintln(cmd.Root().Writer, "No open reports.")
		return nil
	}
	table := tabwriter.NewWriter(cmd.Root().Writer, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tREPORTS\tFIRST REPORTED\tCOUNTRY\tBRAND\tNAME")
	for _, group := range groups {
		// %q escapes control characters, so users' text cannot drive the terminal.
		fmt.Fprintf(table, "%s\t%d\t%s\t%s\t%q\t%q\n", group.ID, group.ReportCount,
			group.FirstReportedAt.UTC().Format(time.DateOnly), cmp.Or(group.Country, "-"), group.Brand, group.Name)
	}
	return table.Flush()
}

func resolveCigarReports(ctx context.Context, cmd *cli.Command, pool *pgxpool.Pool) error {
	ids, err := parseIDArguments(cmd)
	if err != nil {
		return err
	}
	store := reports.NewStore(pool, time.Now)
	for _, id := range ids {
		reportCount, err := store.ResolveGroup(ctx, id)
		if err != nil {
			return err
		}
		fmt.Fprintf(cmd.Root().Writer, "Resolved %s (reports: %d)\n", id, reportCount)
	}
	return nil
}
