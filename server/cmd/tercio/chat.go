package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"tercio/server/internal/chat"
)

func newChatCommand() *cli.Command {
	return &cli.Command{
		Name:  "chat",
		Usage: "Moderate the chat",
		Commands: []*cli.Command{
			{
				Name:   "list-reports",
				Usage:  "List the reported messages, the most reported first",
				Action: withDatabase(listChatReports),
			},
			{
				Name:      "remove-message",
				Usage:     "Erase messages for everyone",
				ArgsUsage: "MESSAGE_ID...",
				Action:    newModerationAction((*chat.Moderator).RemoveMessage, "Removed message"),
			},
			{
				Name:      "dismiss-reports",
				Usage:     "Close the reports of messages that may stay",
				ArgsUsage: "MESSAGE_ID...",
				Action:    newModerationAction((*chat.Moderator).DismissReports, "Dismissed the reports of message"),
			},
			{
				Name:      "ban-user",
				Usage:     "Stop users from posting",
				ArgsUsage: "USER_ID...",
				Action:    newModerationAction((*chat.Moderator).BanUser, "Banned user"),
			},
			{
				Name:      "unban-user",
				Usage:     "Let banned users post again",
				ArgsUsage: "USER_ID...",
				Action:    newModerationAction((*chat.Moderator).UnbanUser, "Unbanned user"),
			},
		},
	}
}

type moderateFunc func(*chat.Moderator, context.Context, uuid.UUID) error

// newModerationAction calls moderate for each ID argument and prints confirmation with the ID.
func newModerationAction(moderate moderateFunc, confirmation string) cli.ActionFunc {
	return withDatabase(func(ctx context.Context, cmd *cli.Command, pool *pgxpool.Pool) error {
		ids, err := parseIDArguments(cmd)
		if err != nil {
			return err
		}
		moderator := chat.NewModerator(pool)
		for _, id := range ids {
			if err := moderate(moderator, ctx, id); err != nil {
				return err
			}
			fmt.Fprintln(cmd.Root().Writer, confirmation, id)
		}
		return nil
	})
}

func listChatReports(ctx context.Context, cmd *cli.Command, pool *pgxpool.Pool) error {
	messages, err := chat.NewModerator(pool).ListReportedMessages(ctx)
	if err != nil {
		return err
	}
	output := cmd.Root().Writer
	if len(messages) == 0 {
		fmt.Fprintln(output, "No reported messages.")
	}
	for _, message := range messages {
		// %q escapes control characters, so users' text cannot drive the terminal.
		fmt.Fprintf(output, "Message  %s (sent: %s, reports: %d)\n",
			message.ID, message.SentAt.UTC().Format(time.RFC3339), message.ReportCount)
		fmt.Fprintf(output, "User     %s (nickname: %q, banned: %t)\n",
			message.UserID, message.Nickname, message.IsChatBanned)
		fmt.Fprintf(output, "Text     %q\n\n", message.Text)
	}
	return nil
}
