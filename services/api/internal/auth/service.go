// Package auth signs users in with a mailed code and manages their per-device sessions.
package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/platform"
	"sahar/api/internal/realtime"
)

// Session identifies a user and one of their devices.
type Session = realtime.Session

// Service implements sign-in and sessions.
type Service struct {
	platform.Dependencies
	secret []byte
}

// NewService returns a Service that signs tokens and hashes codes with secret.
func NewService(dependencies platform.Dependencies, secret string) *Service {
	return &Service{Dependencies: dependencies, secret: []byte(secret)}
}

// CreateSession signs in the verified, normalized email and creates its user if there is none.
func (s *Service) CreateSession(ctx context.Context, email string) (contract.SignIn, error) {
	db := s.DB.WithContext(ctx)
	userID, err := s.findOrCreateUser(db, email)
	if err != nil {
		return contract.SignIn{}, err
	}
	session := Session{UserID: userID, ID: uuid.New()}
	hasJourney, err := database.QueryValue[bool](db, `
		INSERT INTO sessions (id, user_id, created_at) VALUES (?, ?, ?)
		RETURNING EXISTS (SELECT FROM journeys WHERE journeys.user_id = sessions.user_id)`,
		session.ID, userID, s.Now())
	if err != nil {
		return contract.SignIn{}, err
	}
	tokens, err := s.signTokens(session)
	return contract.SignIn{
		UserID:          userID,
		AccessToken:     tokens.AccessToken,
		RefreshToken:    tokens.RefreshToken,
		NeedsOnboarding: !hasJourney,
	}, err
}

// findOrCreateUser loops because the insert can conflict on a friend code or a concurrent sign-in.
func (s *Service) findOrCreateUser(db *gorm.DB, email string) (uuid.UUID, error) {
	for {
		user, isFound, err := database.QueryRow[struct{ ID uuid.UUID }](db, `SELECT id FROM users WHERE email = ?`,
			email)
		if isFound || err != nil {
			return user.ID, err
		}
		err = db.Exec(
			`INSERT INTO users (id, email, friend_code, created_at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`,
			uuid.New(), email, input.GenerateFriendCode(), s.Now()).Error
		if err != nil {
			return uuid.Nil, err
		}
	}
}

// CheckSession fails if session has ended or, with needsJourney, if its user has not onboarded.
func (s *Service) CheckSession(ctx context.Context, session Session, needsJourney bool) error {
	hasJourney, isActive, err := database.QueryRow[bool](s.DB.WithContext(ctx), `
		SELECT EXISTS (SELECT FROM journeys WHERE journeys.user_id = sessions.user_id) FROM sessions WHERE id = ?`,
		session.ID)
	switch {
	case err != nil:
		return err
	case !isActive:
		return apperr.New(apperr.Unauthenticated, "session %s has ended", session.ID)
	case needsJourney && !hasJourney:
		return apperr.New(apperr.OnboardingRequired, "user %s has no journey; call POST /journey first", session.UserID)
	default:
		return nil
	}
}

// AuthenticateSocket returns the active session of accessToken, or realtime.ErrUnauthenticated.
func (s *Service) AuthenticateSocket(ctx context.Context, accessToken string) (Session, error) {
	session, err := s.ParseAccessToken(accessToken)
	if err == nil {
		err = s.CheckSession(ctx, session, false)
	}
	if errors.Is(err, apperr.Unauthenticated) {
		return Session{}, realtime.ErrUnauthenticated
	}
	return session, err
}

// RefreshTokens issues a new access token for the session of refreshToken.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (contract.Tokens, error) {
	session, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return contract.Tokens{}, err
	}
	if err := s.CheckSession(ctx, session, false); err != nil {
		return contract.Tokens{}, err
	}
	return s.signTokens(session)
}

// SignOut revokes the session's tokens, forgets its push token and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.DB.WithContext(ctx).Exec(`DELETE FROM sessions WHERE id = ?`, session.ID).Error; err != nil {
		return err
	}
	s.Hub.CloseSession(session)
	return nil
}

// SetPushToken assigns a device's token to session and takes it from any other session.
func (s *Service) SetPushToken(ctx context.Context, session Session, token contract.PushToken) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, token.Token); err != nil {
			return err
		}
		err := tx.Exec(`UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ?`,
			token.Token).Error
		if err != nil {
			return err
		}
		return tx.Exec(`UPDATE sessions SET push_token = ?, push_platform = ? WHERE id = ?`,
			token.Token, token.Platform, session.ID).Error
	})
}
