package httpapi

import (
	"cmp"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
)

var responsesByCode = map[apperr.Code]struct {
	status  int
	message string
}{
	apperr.AlreadyCompleted:   {http.StatusConflict, "They have already finished today."},
	apperr.AlreadyFriends:     {http.StatusConflict, "You are already friends."},
	apperr.AlreadyNudged:      {http.StatusTooManyRequests, "Already nudged today."},
	apperr.AlreadyRequested:   {http.StatusConflict, "You have already sent them a request."},
	apperr.CodeExpired:        {http.StatusBadRequest, "That code has expired. Ask for a new one."},
	apperr.Forbidden:          {http.StatusForbidden, "Only the group's owner can do that."},
	apperr.FriendCodeNotFound: {http.StatusNotFound, "Nobody has that friend code. Check it and try again."},
	apperr.FriendLimit:        {http.StatusConflict, "Your circle is full at 100 friends."},
	apperr.GroupFull:          {http.StatusConflict, "This group is full at 50 members."},
	apperr.GroupLimit:         {http.StatusConflict, "You can be in up to 10 groups."},
	apperr.Internal:           {http.StatusInternalServerError, "Something went wrong on our side. Please try again."},
	apperr.InvalidCode:        {http.StatusBadRequest, "That code is not right. Check it and try again."},
	apperr.InvalidEmail:       {http.StatusBadRequest, "Enter an email address like name@example.com."},
	apperr.InvalidName:        {http.StatusBadRequest, "That name is empty, too long or has hidden characters."},
	apperr.InvalidPhoto:       {http.StatusBadRequest, "Choose a JPEG, PNG or WebP photo."},
	apperr.InvalidReceipt:     {http.StatusBadRequest, "The store could not confirm this purchase."},
	apperr.InvalidRequest:     {http.StatusBadRequest, "Sahar could not understand that request."},
	apperr.InvalidTimeZone:    {http.StatusBadRequest, "Choose a time zone from the list."},
	apperr.InviteCodeNotFound: {http.StatusNotFound, "That invite code does not work. Ask for a new one."},
	apperr.MailUnavailable:    {http.StatusServiceUnavailable, "We could not send the email. Please try again."},
	apperr.NotFound:           {http.StatusNotFound, "That is no longer available."},
	apperr.OnboardingRequired: {http.StatusNotFound, "Finish setting up your journey first."},
	apperr.OwnerCannotLeave:   {http.StatusConflict, "Hand the group over or delete it before you leave."},
	apperr.PhotoUnavailable:   {http.StatusServiceUnavailable, "Photos are unavailable right now. Please try again later."},
	apperr.PremiumRequired:    {http.StatusForbidden, "Creating a group needs Premium."},
	apperr.RateLimited:        {http.StatusTooManyRequests, "Too many tries. Please wait a while."},
	apperr.SelfRequest:        {http.StatusBadRequest, "That is your own friend code."},
	apperr.StoreUnavailable:   {http.StatusServiceUnavailable, "The store is unavailable right now. Please try again later."},
	apperr.TheirFriendLimit:   {http.StatusConflict, "Their circle is full at 100 friends."},
	apperr.TooLarge:           {http.StatusRequestEntityTooLarge, "That is too large to send."},
	apperr.TooManyAttempts:    {http.StatusTooManyRequests, "Too many wrong codes. Ask for a new one, or try again later."},
	apperr.TooManyCodes:       {http.StatusTooManyRequests, "Too many codes were requested. Try again in an hour."},
	apperr.Unauthenticated:    {http.StatusUnauthorized, "Please sign in again."},
	apperr.Unavailable:        {http.StatusServiceUnavailable, "Sahar is unavailable right now. Please try again shortly."},
}

// newErrorHandler logs only server-side failures, and only with the route pattern, so that no code,
// token or count reaches the log.
func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		failure := classifyError(err)
		response := responsesByCode[failure.Code]
		if response.status >= http.StatusInternalServerError {
			logger.ErrorContext(c.Context(), "request failed", "requestId", requestid.FromContext(c),
				"method", c.Method(), "route", c.Route().Path, "code", string(failure.Code),
				"error", cmp.Or(failure.Cause, err))
		}
		body := contract.Error{Code: string(failure.Code), Message: response.message, Detail: failure.Detail}
		if failure.Field != "" {
			body.Field = &failure.Field
		}
		return c.Status(response.status).JSON(body)
	}
}

func classifyError(err error) *apperr.Error {
	if failure, ok := errors.AsType[*apperr.Error](err); ok {
		return failure
	}
	if failure, ok := errors.AsType[*fiber.Error](err); ok && failure.Code < http.StatusInternalServerError {
		code := apperr.InvalidRequest
		switch failure.Code {
		case http.StatusNotFound, http.StatusMethodNotAllowed:
			code = apperr.NotFound
		case http.StatusRequestEntityTooLarge, http.StatusRequestHeaderFieldsTooLarge:
			code = apperr.TooLarge
		case http.StatusRequestTimeout:
			// The app sets a batch aside after a 400, and a slow network is no reason for that.
			code = apperr.Unavailable
		}
		return apperr.New(code, "%.200s", failure.Message)
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return apperr.New(apperr.NotFound, "a record that the request refers to does not exist")
	case database.IsUnavailable(err):
		return apperr.New(apperr.Unavailable, "the database did not answer")
	default:
		return apperr.New(apperr.Internal, "unexpected error; the server log has the cause")
	}
}
