package app

import (
	"context"
	"fmt"
	"net"
	"time"

	"golang.org/x/sync/errgroup"

	"jianlin/server/api"
	"jianlin/server/internal/jobs"
)

// shutdownTimeout exceeds the deadline of a request.
const shutdownTimeout = 20 * time.Second

// Run serves HTTP on address, delivers mail and runs the periodic jobs until ctx ends.
func (a *App) Run(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %q: %w", address, err)
	}
	a.dependencies.Logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error { return a.Services.Account.RunMailDelivery(ctx, a.dependencies.Logger) })
	group.Go(func() error {
		return jobs.RunScheduler(ctx, a.dependencies.DB, a.dependencies.Logger, api.MapItems(a.listJobs(), a.metrics.CountRuns))
	})
	if a.dependencies.MetricsAddress != "" {
		group.Go(func() error { return a.metrics.Serve(ctx, a.dependencies.MetricsAddress) })
	}
	return group.Wait()
}

// Serve answers requests on listener until ctx ends, and then lets the requests in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.server.Listener(listener) })
	group.Go(func() error {
		a.notificationHub.Listen(ctx, a.dependencies.DatabaseURL, a.dependencies.Logger)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		err := a.server.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown misses a listener on which the server has not yet started to accept.
		_ = listener.Close()
		return err
	})
	return group.Wait()
}
