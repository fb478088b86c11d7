// Package monitor collects Prometheus metrics and serves them, with liveness and profiles, on a
// port apart from the API.
package monitor

import (
	"context"
	"database/sql"
	"fmt"
	"net"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const readHeaderTimeout = 5 * time.Second

// Metrics holds one instance's collectors.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// NewMetrics registers the request, socket, connection pool, runtime and process collectors.
func NewMetrics(pool *sql.DB, countSockets func() int) *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "sahar_http_request_duration_seconds",
			Help:    "Time to handle a request, by route pattern.",
			Buckets: prometheus.ExponentialBuckets(0.001, 3, 10),
		}, []string{"method", "route", "status"}),
	}
	metrics.registry.MustRegister(
		metrics.requestDurations,
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "sahar_sockets", Help: "Authenticated WebSocket connections."},
			func() float64 { return float64(countSockets()) }),
		collectors.NewDBStatsCollector(pool, "sahar"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return metrics
}

// RecordRequest is a middleware. Its labels hold the route pattern and never the path, which may
// contain an id or an invite code.
func (m *Metrics) RecordRequest(c fiber.Ctx) error {
	start := time.Now()
	err := c.Next()
	if err != nil {
		// The error handler sets the status.
		err = c.App().ErrorHandler(c, err)
	}
	status := strconv.Itoa(c.Response().StatusCode())
	m.requestDurations.WithLabelValues(c.Method(), c.Route().Path, status).Observe(time.Since(start).Seconds())
	return err
}

// StartServer serves /metrics, /livez and /debug/pprof/ on address until the caller closes the server.
func (m *Metrics) StartServer(ctx context.Context, address string) (*http.Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on MONITOR_ADDRESS %q: %w", address, err)
	}
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	routes.HandleFunc("GET /livez", func(http.ResponseWriter, *http.Request) {})
	routes.HandleFunc("GET /debug/pprof/", pprof.Index)
	routes.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	server := &http.Server{Handler: routes, ReadHeaderTimeout: readHeaderTimeout}
	go func() { _ = server.Serve(listener) }()
	return server, nil
}
