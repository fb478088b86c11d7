// Package apperr defines the domain errors. Package httpapi maps each code to a status and a message.
package apperr

import "fmt"

// Code identifies a failure in the API. It is a valid target for errors.Is.
type Code string

// The values of Code.
const (
	AlreadyCompleted   Code = "already_completed"
	AlreadyFriends     Code = "already_friends"
	AlreadyNudged      Code = "already_nudged"
	AlreadyRequested   Code = "already_requested"
	CodeExpired        Code = "code_expired"
	Forbidden          Code = "forbidden"
	FriendCodeNotFound Code = "friend_code_not_found"
	FriendLimit        Code = "friend_limit"
	GroupFull          Code = "group_full"
	GroupLimit         Code = "group_limit"
	Internal           Code = "internal"
	InvalidCode        Code = "invalid_code"
	InvalidEmail       Code = "invalid_email"
	InvalidName        Code = "invalid_name"
	InvalidPhoto       Code = "invalid_photo"
	InvalidReceipt     Code = "invalid_receipt"
	InvalidRequest     Code = "invalid_request"
	InvalidTimeZone    Code = "invalid_time_zone"
	InviteCodeNotFound Code = "invite_code_not_found"
	MailUnavailable    Code = "mail_unavailable"
	NotFound           Code = "not_found"
	OnboardingRequired Code = "onboarding_required"
	OwnerCannotLeave   Code = "owner_cannot_leave"
	PhotoUnavailable   Code = "photo_unavailable"
	PremiumRequired    Code = "premium_required"
	RateLimited        Code = "rate_limited"
	SelfRequest        Code = "self_request"
	StoreUnavailable   Code = "store_unavailable"
	TheirFriendLimit   Code = "their_friend_limit"
	TooLarge           Code = "too_large"
	TooManyAttempts    Code = "too_many_attempts"
	TooManyCodes       Code = "too_many_codes"
	Unauthenticated    Code = "unauthenticated"
	Unavailable        Code = "unavailable"
)

func (c Code) Error() string { return string(c) }

// Error is a failure whose Code, Detail and Field are sent to the client. Cause is only logged.
type Error struct {
	Code   Code
	Detail string
	Field  string
	Cause  error
}

// New returns an Error with a formatted Detail.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// WithField names the request field at fault.
func (e *Error) WithField(field string) *Error {
	e.Field = field
	return e
}

// WithCause attaches the underlying failure.
func (e *Error) WithCause(cause error) *Error {
	e.Cause = cause
	return e
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Detail) }

// Unwrap lets errors.Is match the Code.
func (e *Error) Unwrap() error { return e.Code }
