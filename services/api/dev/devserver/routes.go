package devserver

import (
	"context"
	"encoding/json"
	"regexp"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"sahar/api/dev/fakestore"
	"sahar/api/dev/seed"
	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

type clockState struct {
	Now time.Time `json:"now"`
}

type sessionRequest struct {
	Email  string     `json:"email"`
	UserID *uuid.UUID `json:"userId"`
}

// ExtractSignInCode returns the code in a sign-in mail, or "".
func ExtractSignInCode(message mail.Message) string {
	return signInCodePattern.FindString(message.Body)
}

func (s *Server) registerRoutes() {
	routes := s.Router.Group("/dev")
	routes.Get("/sign-in-code", s.getSignInCode)
	routes.Get("/pushes", s.listPushes)
	routes.Get("/logins", func(c fiber.Ctx) error { return c.JSON(fiber.Map{"logins": seed.Logins}) })
	routes.Get("/clock", func(c fiber.Ctx) error { return c.JSON(clockState{s.Clock.Now()}) })
	routes.Put("/clock", newJSONHandler(s.setClock))
	routes.Post("/sessions", newJSONHandler(s.createSession))
	routes.Post("/users", newJSONHandler(func(ctx context.Context, spec seed.UserSpec) (seed.User, error) {
		return seed.CreateUser(ctx, s.Services, spec)
	}))
	routes.Post("/receipts", newJSONHandler(func(_ context.Context, order fakestore.Order) (fakestore.Receipt, error) {
		return s.Store.IssueReceipt(order, s.Clock.Now())
	}))
}

func newJSONHandler[Request, Response any](handle func(context.Context, Request) (Response, error)) fiber.Handler {
	return func(c fiber.Ctx) error {
		var request Request
		if err := json.Unmarshal(c.Body(), &request); err != nil {
			return apperr.New(apperr.InvalidRequest, "body: %v", err)
		}
		response, err := handle(c.Context(), request)
		if err != nil {
			return err
		}
		return c.JSON(response)
	}
}

func (s *Server) getSignInCode(c fiber.Ctx) error {
	email, err := input.ParseEmail(c.Query("email"))
	if err != nil {
		return err
	}
	for _, message := range slices.Backward(s.Inbox.ListMessages(email)) {
		if code := ExtractSignInCode(message); code != "" {
			return c.JSON(fiber.Map{"code": code})
		}
	}
	return apperr.New(apperr.NotFound, "no sign-in mail has arrived for email %q", email)
}

// listPushes returns the pushes to the tokens that the user's devices hold now.
func (s *Server) listPushes(c fiber.Ctx) error {
	userID, err := uuid.Parse(c.Query("userId"))
	if err != nil {
		return apperr.New(apperr.InvalidRequest, "userId %q is not a UUID", c.Query("userId"))
	}
	tokens, err := database.QueryRows[string](s.Auth.DB.WithContext(c.Context()),
		`SELECT push_token FROM sessions WHERE user_id = ? AND push_token IS NOT NULL`, userID)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"pushes": s.Pushes.ListNotifications(tokens...)})
}

func (s *Server) setClock(_ context.Context, state clockState) (clockState, error) {
	if year := state.Now.Year(); year < 2000 || year > 2200 {
		return state, apperr.New(apperr.InvalidRequest, "now %s is outside the years 2000 to 2200",
			state.Now.Format(time.RFC3339))
	}
	s.Clock.Set(state.Now)
	return state, nil
}

func (s *Server) createSession(ctx context.Context, request sessionRequest) (contract.SignIn, error) {
	if request.UserID != nil {
		account, err := s.Accounts.GetAccount(ctx, *request.UserID)
		if err != nil {
			return contract.SignIn{}, err
		}
		request.Email = account.Email
	}
	email, err := input.ParseEmail(request.Email)
	if err != nil {
		return contract.SignIn{}, err
	}
	return s.Auth.CreateSession(ctx, email)
}
