// Command tercio runs the Tercio server and the staff commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/urfave/cli/v3"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "tercio:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:  "tercio",
		Usage: "Run the Tercio server and its staff commands",
		Commands: []*cli.Command{
			newServeCommand(),
			newArchiveCommand(),
			newChatCommand(),
			newReportsCommand(),
			newCatalogueCommand(),
			newPricesCommand(),
		},
	}
}
