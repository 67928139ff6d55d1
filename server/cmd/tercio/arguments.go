package main

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"
)

// parseIDArguments reads one or more UUIDs, so that a typing error stops the command before any change.
func parseIDArguments(cmd *cli.Command) ([]uuid.UUID, error) {
	if !cmd.Args().Present() {
		return nil, fmt.Errorf("missing argument, usage: %s %s", cmd.FullName(), cmd.ArgsUsage)
	}
	var ids []uuid.UUID
	for _, argument := range cmd.Args().Slice() {
		id, err := uuid.Parse(argument)
		if err != nil {
			return nil, fmt.Errorf("argument %q is not a UUID", argument)
		}
		ids = append(ids, id)
	}
	return ids, nil
}
