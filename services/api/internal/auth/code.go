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
)

// RegisterJobs adds the deletion of expired sign-in records to the queue.
func (s *Service) RegisterJobs() {
	s.Queue.HandlePeriodic("auth.delete-expired", time.Hour, s.DeleteExpiredRecords)
}

// DeleteExpiredRecords deletes the codes and rate limit counters that have expired.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	err := db.Exec(`DELETE FROM sign_in_codes WHERE expires_at <= ?`, now).Error
	return errors.Join(err, ratelimit.DeleteExpired(db, now))
}

// RequestCode mails a new code. It replaces the previous one only after the mail is accepted, so a
// failed resend leaves the user with a valid code.
func (s *Service) RequestCode(ctx context.Context, request contract.CodeRequest, clientIP netip.Addr) error {
	email, err := input.ParseEmail(request.Email)
	if err != nil {
		return err
	}
	db, now := s.DB.WithContext(ctx), s.Now()
	language, err := selectMailLanguage(db, email, request.Language)
	if err != nil {
		return err
	}
	limits := listCodeLimits(email, clientIP)
	if err := ratelimit.Consume(db, now, apperr.TooManyCodes, limits...); err != nil {
		return err
	}
	code := input.GenerateSignInCode()
	text := language.FormatSignInCode(code)
	if err := s.Mailer.Send(ctx, mail.Message{To: email, Subject: text.Title, Body: text.Body}); err != nil {
		cause := errors.Join(err, ratelimit.Refund(db, limits...))
		return apperr.New(apperr.MailUnavailable, "the SMTP server did not accept the sign-in mail").WithCause(cause)
	}
	return db.Exec(`
		INSERT INTO sign_in_codes (email, code_hash, attempt_count, expires_at) VALUES (?, ?, 0, ?)
		ON CONFLICT (email) DO UPDATE
		SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
		email, s.hashCode(email, code), now.Add(codeLifetime)).Error
}

// selectMailLanguage prefers the requested language, then the account's, then English.
func selectMailLanguage(db *gorm.DB, email string, requested *contract.Language) (locale.Language, error) {
	if requested != nil {
		return locale.Language(*requested), nil
	}
	stored, _, err := database.QueryRow[string](db, `SELECT language FROM users WHERE email = ?`, email)
	return locale.Match(stored), err
}

// VerifyCode redeems the code and creates a session.
func (s *Service) VerifyCode(
	ctx context.Context, request contract.CodeVerification, clientIP netip.Addr,
) (contract.SignIn, error) {
	email, err := input.ParseEmail(request.Email)
	if err != nil {
		return contract.SignIn{}, err
	}
	db, now := s.DB.WithContext(ctx), s.Now()
	limits := listFailureLimits(email, clientIP)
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
	attemptCount, isFound, err := database.QueryRow[int](db, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = ? AND expires_at > ?
		RETURNING attempt_count`, email, now)
	switch {
	case err != nil:
		return err
	case !isFound:
		return apperr.New(apperr.CodeExpired, "no unused code younger than %s exists for this email", codeLifetime).
			WithField("code")
	case attemptCount > maxAttemptsPerCode:
		return apperr.New(apperr.TooManyAttempts, "a code allows %d attempts", maxAttemptsPerCode)
	}
	result := db.Exec(`DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?`, email, codeHash)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperr.New(apperr.InvalidCode, "code does not match on attempt %d of %d",
			attemptCount, maxAttemptsPerCode).WithField("code")
	}
	return result.Error
}

func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}
