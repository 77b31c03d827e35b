// Package metrics measures requests, jobs and the process, in the Prometheus format.
package metrics

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"jianlin/server/internal/jobs"
)

const readHeaderTimeout = 5 * time.Second

// Recorder holds the metrics of one server.
type Recorder struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// NewRecorder returns a Recorder that also reports the Go runtime, the process and the connection pools.
func NewRecorder(poolsByName map[string]*sql.DB) *Recorder {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	for name, pool := range poolsByName {
		registry.MustRegister(collectors.NewDBStatsCollector(pool, name))
	}
	return &Recorder{
		registry: registry,
		requestDurations: promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
			Name: "jianlin_http_request_duration_seconds",
			Help: "Time taken to answer a request, by route pattern.",
		}, []string{"method", "route", "status"}),
		jobRuns: promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
			Name: "jianlin_job_runs_total",
			Help: "Runs of each periodic job on this replica.",
		}, []string{"name", "outcome"}),
	}
}

// ObserveRequest records one answered request. route is a pattern such as /api/v1/merchants/:id.
func (r *Recorder) ObserveRequest(method, route string, status int, duration time.Duration) {
	r.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// CountRuns returns a copy of job that counts its successes and failures.
func (r *Recorder) CountRuns(job jobs.Job) jobs.Job {
	successes, failures := r.jobRuns.WithLabelValues(job.Name, "success"), r.jobRuns.WithLabelValues(job.Name, "failure")
	counted := job
	counted.Run = func(ctx context.Context) error {
		if err := job.Run(ctx); err != nil {
			failures.Inc()
			return err
		}
		successes.Inc()
		return nil
	}
	return counted
}

// Serve answers GET /metrics on address until ctx ends.
func (r *Recorder) Serve(ctx context.Context, address string) error {
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	server := &http.Server{Addr: address, Handler: routes, ReadHeaderTimeout: readHeaderTimeout}
	defer context.AfterFunc(ctx, func() { _ = server.Close() })()

	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("listen on METRICS_ADDRESS %q: %w", address, err)
	}
	return nil
}
