package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"sahar/api"
	"sahar/api/internal/apperr"
	"sahar/api/internal/auth"
)

const (
	maxJSONBytes = 256 << 10
	// handlerTimeout leaves room for the SMTP timeouts of a sign-in mail.
	handlerTimeout = 20 * time.Second
)

// caller is what the guard passes to a handler through its context.
type caller struct {
	session  auth.Session
	clientIP netip.Addr
}

type callerKey struct{}

func getCaller(ctx context.Context) caller        { return ctx.Value(callerKey{}).(caller) }
func getSession(ctx context.Context) auth.Session { return getCaller(ctx).session }
func getUserID(ctx context.Context) uuid.UUID     { return getSession(ctx).UserID }

// guard enforces one operation's security and request schema, which the generated code does not.
type guard struct {
	auth                 *auth.Service
	isPublic             bool
	needsJourney         bool
	handlerChecksSession bool
	bodySchema           *openapi3.Schema
}

func registerGuards(router fiber.Router, authService *auth.Service) error {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPI)
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operationGuard := guard{
				auth:         authService,
				isPublic:     operation.Security != nil && len(*operation.Security) == 0,
				needsJourney: operation.Extensions["x-before-onboarding"] == nil,
				// The upload's first query joins the session, which saves the busiest operation a round trip.
				handlerChecksSession: operation.OperationID == "uploadTaps",
			}
			if operation.RequestBody != nil {
				if content := operation.RequestBody.Value.Content.Get(fiber.MIMEApplicationJSON); content != nil {
					operationGuard.bodySchema = content.Schema.Value
				}
			}
			router.Add([]string{method}, toFiberPath.Replace(path), operationGuard.handleRequest)
		}
	}
	return nil
}

func (g guard) handleRequest(c fiber.Ctx) (err error) {
	ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
	defer cancel()
	c.Set(fiber.HeaderCacheControl, "no-store")
	var current caller
	if g.isPublic {
		current.clientIP, err = netip.ParseAddr(c.IP())
	} else {
		current.session, err = g.authenticateRequest(ctx, c.Get(fiber.HeaderAuthorization))
	}
	if err != nil {
		return err
	}
	if g.bodySchema != nil {
		if err := g.validateBody(c); err != nil {
			return err
		}
	}
	c.SetContext(context.WithValue(ctx, callerKey{}, current))
	return c.Next()
}

func (g guard) authenticateRequest(ctx context.Context, authorization string) (auth.Session, error) {
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.Session{}, apperr.New(apperr.Unauthenticated, "the Authorization header has no Bearer token")
	}
	session, err := g.auth.ParseAccessToken(token)
	if err != nil || g.handlerChecksSession {
		return session, err
	}
	return session, g.auth.CheckSession(ctx, session, g.needsJourney)
}

func (g guard) validateBody(c fiber.Ctx) error {
	body := c.BodyRaw()
	if len(body) > maxJSONBytes {
		return apperr.New(apperr.TooLarge, "body has %d bytes; the maximum is %d", len(body), maxJSONBytes)
	}
	if !c.Is("json") {
		return apperr.New(apperr.InvalidRequest, "Content-Type is %.64q; expected application/json",
			c.Get(fiber.HeaderContentType))
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return apperr.New(apperr.InvalidRequest, "body is not JSON: %v", err)
	}
	if err := g.bodySchema.VisitJSON(value); err != nil {
		return describeSchemaError(err)
	}
	// The generated handler binds this value instead of decoding the body again.
	c.Locals(validatedBodyLocalsKey, value)
	return nil
}

func describeSchemaError(err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperr.New(apperr.InvalidRequest, "body: %v", err)
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	detail := strings.TrimSpace("body "+field) + ": " + schemaError.Reason
	switch value := schemaError.Value.(type) {
	case string:
		detail += fmt.Sprintf(", got %.64q", value)
	case float64, bool:
		detail += fmt.Sprintf(", got %v", value)
	}
	return apperr.New(apperr.InvalidRequest, "%s", detail).WithField(field)
}
