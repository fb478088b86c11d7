package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/locale"
	"sahar/api/internal/mail"
	"sahar/api/internal/ratelimit"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
	codesPerHour       = 5
	failuresPerDay     = 20
	// The per-email ceilings are higher, so that one stranger cannot lock an account.
	emailCeilingFactor = 10
	usersPerNetwork    = 300
	ipv6NetworkBits    = 64
)

// RegisterJobs adds the deletion of expired sign-in records to the queue.
func (s *Service) RegisterJobs() {
	s.Queue.HandlePeriodic("auth.delete-expired", time.Hour, s.DeleteExpiredRecords)
}

// DeleteExpiredRecords deletes the codes and rate limit counters that have expired.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	return errors.Join(db.Exec(`DELETE FROM sign_in_codes WHERE expires_at <= ?`, now).Error, ratelimit.DeleteExpired(db, now))
}

// RequestCode mails a new code, which replaces the previous one.
func (s *Service) RequestCode(ctx context.Context, request contract.CodeRequest, clientIP netip.Addr) error {
	email, err := input.ParseEmail(request.Email)
	if err != nil {
		return err
	}
	db, now, network := s.DB.WithContext(ctx), s.Now(), formatNetwork(clientIP)
	limits := []ratelimit.Limit{
		{Name: "codes per email and address", Subject: email + " " + network, MaxHits: codesPerHour, Window: time.Hour},
		{Name: "codes per email", Subject: email, MaxHits: codesPerHour * emailCeilingFactor, Window: time.Hour},
		{Name: "codes per address", Subject: network, MaxHits: codesPerHour * usersPerNetwork, Window: time.Hour},
	}
	if err := ratelimit.Consume(db, now, apperr.TooManyCodes, limits...); err != nil {
		return err
	}
	code := input.GenerateSignInCode()
	storedLanguage, err := database.QueryValue[string](db, `
		INSERT INTO sign_in_codes (email, code_hash, attempt_count, expires_at) VALUES (@email, @hash, 0, @expiresAt)
		ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at
		RETURNING coalesce((SELECT language FROM users WHERE users.email = @email), '')`,
		database.Params{"email": email, "hash": s.hashCode(email, code), "expiresAt": now.Add(codeLifetime)})
	if err != nil {
		return err
	}
	language := locale.Match(storedLanguage)
	if request.Language != nil {
		language = locale.Language(*request.Language)
	}
	text := language.FormatSignInCode(code)
	if err := s.Mailer.Send(ctx, mail.Message{To: email, Subject: text.Title, Body: text.Body}); err != nil {
		cause := errors.Join(err, ratelimit.Refund(db, limits...))
		return apperr.New(apperr.MailUnavailable, "the SMTP server did not accept the sign-in mail").WithCause(cause)
	}
	return nil
}

// VerifyCode redeems the code and creates a session.
func (s *Service) VerifyCode(ctx context.Context, request contract.CodeVerification, clientIP netip.Addr) (contract.SignIn, error) {
	email, err := input.ParseEmail(request.Email)
	if err != nil {
		return contract.SignIn{}, err
	}
	db, now := s.DB.WithContext(ctx), s.Now()
	limits := []ratelimit.Limit{
		{Name: "failed attempts per email and address", Subject: email + " " + formatNetwork(clientIP), MaxHits: failuresPerDay, Window: 24 * time.Hour},
		{Name: "failed attempts per email", Subject: email, MaxHits: failuresPerDay * emailCeilingFactor, Window: 24 * time.Hour},
	}
	if err := ratelimit.Consume(db, now, apperr.TooManyAttempts, limits...); err != nil {
		return contract.SignIn{}, err
	}
	if err := redeemCode(db, now, email, s.hashCode(email, input.NormalizeCode(request.Code))); err != nil {
		return contract.SignIn{}, err
	}
	if err := ratelimit.Refund(db, limits...); err != nil {
		return contract.SignIn{}, err
	}
	return s.CreateSession(ctx, email)
}

// redeemCode counts the attempt before comparing, so concurrent guesses share the same allowance.
func redeemCode(db *gorm.DB, now time.Time, email string, codeHash []byte) error {
	attemptCount, isLive, err := database.QueryRow[int](db, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = ? AND expires_at > ?
		RETURNING attempt_count`, email, now)
	switch {
	case err != nil:
		return err
	case !isLive:
		return apperr.New(apperr.CodeExpired, "no unused code younger than %s exists for this email", codeLifetime).WithField("code")
	case attemptCount > maxAttemptsPerCode:
		return apperr.New(apperr.TooManyAttempts, "a code allows %d attempts", maxAttemptsPerCode)
	}
	result := db.Exec(`DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?`, email, codeHash)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperr.New(apperr.InvalidCode, "code does not match on attempt %d of %d", attemptCount, maxAttemptsPerCode).WithField("code")
	}
	return result.Error
}

func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}

// formatNetwork treats an IPv6 /64 as one address, because one subscriber controls all of it.
func formatNetwork(address netip.Addr) string {
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return address.String()
}
