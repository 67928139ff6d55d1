package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/urfave/cli/v3"

	"tercio/server/internal/backend"
	"tercio/server/internal/config"
	"tercio/server/internal/database"
	"tercio/server/internal/httpapi"
	"tercio/server/internal/jobs"
	"tercio/server/internal/portal"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough for a 5 MB photo on a slow mobile connection.
	transferTimeout = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:   "serve",
		Usage:  "Migrate the database, then serve HTTP and run the background jobs",
		Action: runServer,
	}
}

func runServer(ctx context.Context, cmd *cli.Command) (err error) {
	logger := slog.New(slog.NewJSONHandler(cmd.Root().ErrWriter, nil))
	cfg, err := config.Load()
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, cfg.Database.URL)
	if err != nil {
		return err
	}
	defer pool.Close()
	b, err := backend.Open(cfg, pool, time.Now)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, b.Close()) }()

	handler, err := newRootHandler(b, cfg, logger)
	if err != nil {
		return err
	}

	// At INFO level, River logs its job counts whenever they change.
	jobLogger := slog.New(slog.NewJSONHandler(cmd.Root().ErrWriter, &slog.HandlerOptions{Level: slog.LevelWarn}))
	jobRunner, err := jobs.NewRunner(b, jobLogger)
	if err != nil {
		return err
	}
	// Cancelling the context of Start would abort running jobs. Stop lets them finish.
	if err := jobRunner.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job runner: %w", err)
	}
	defer func() { err = errors.Join(err, stopGracefully(ctx, jobRunner.Stop)) }()

	return serveHTTP(ctx, cfg.ListenAddress, handler, logger)
}

func newRootHandler(b *backend.Backend, cfg config.Config, logger *slog.Logger) (http.Handler, error) {
	portalHandler, err := portal.NewHandler(b, cfg, time.Now, logger)
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.Handle("/", httpapi.NewHandler(b, logger))
	mux.Handle("GET /{$}", portalHandler)
	mux.Handle("/portal/", portalHandler)
	return mux, nil
}

// serveHTTP returns once ctx is cancelled and the requests in progress have finished.
func serveHTTP(ctx context.Context, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		logger.InfoContext(ctx, "shutting down")
		// Close ends the requests that outlast shutdownTimeout.
		return errors.Join(stopGracefully(ctx, server.Shutdown), server.Close())
	}
}

func stopGracefully(ctx context.Context, stop func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return stop(ctx)
}
