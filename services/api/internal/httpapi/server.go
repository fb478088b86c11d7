// Package httpapi serves openapi.yaml: the generated strict server, thin handlers over the feature
// packages, request validation, authentication and the one mapping from errors to responses.
package httpapi

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"sahar/api/internal/account"
	"sahar/api/internal/auth"
	"sahar/api/internal/billing"
	"sahar/api/internal/circle"
	"sahar/api/internal/contract"
	"sahar/api/internal/group"
	"sahar/api/internal/journey"
	"sahar/api/internal/monitor"
	"sahar/api/internal/nudge"
	"sahar/api/internal/photo"
	"sahar/api/internal/report"
)

const (
	// readTimeout allows the largest photo on a 1 Mbit/s uplink.
	readTimeout  = 90 * time.Second
	writeTimeout = 60 * time.Second
	idleTimeout  = 2 * time.Minute
	// maxHeaderBytes leaves room for a browser's cookies on the public pages.
	maxHeaderBytes = 8 << 10
)

// Services holds the features that the handlers call.
type Services struct {
	Auth     *auth.Service
	Journeys *journey.Service
	Accounts *account.Service
	Circles  *circle.Service
	Nudges   *nudge.Service
	Reports  *report.Service
	Billing  *billing.Service
	Groups   *group.Service
}

type handlers struct {
	Services
	pool *sql.DB
}

// NewRouter returns a Fiber app without routes. It reads the client's address from X-Forwarded-For
// only on connections from trustedProxies.
func NewRouter(logger *slog.Logger, metrics *monitor.Metrics, trustedProxies []string) *fiber.App {
	router := fiber.New(fiber.Config{
		BodyLimit:          photo.MaxUploadBytes,
		ReadBufferSize:     maxHeaderBytes,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		ErrorHandler:       newErrorHandler(logger),
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: trustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	router.Use(requestid.New(), metrics.RecordRequest, recoverer.New(recoverer.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c fiber.Ctx, value any) {
			logger.Error("handler panicked", "requestId", requestid.FromContext(c),
				"value", fmt.Sprint(value), "stack", string(debug.Stack()))
		},
	}))
	return router
}

// Register adds every operation of openapi.yaml to router, each behind its guard.
func Register(router fiber.Router, services Services, pool *sql.DB) error {
	if err := registerGuards(router, services.Auth); err != nil {
		return err
	}
	RegisterHandlers(router, NewStrictHandler(handlers{services, pool}, nil))
	return nil
}

func (h handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse(contract.Health{Status: "ok"}), h.pool.PingContext(ctx)
}
