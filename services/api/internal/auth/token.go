package auth

import (
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
)

const (
	accessTokenLifetime = 15 * time.Minute
	accessAudience      = "access"
	refreshAudience     = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
}

// ParseAccessToken verifies the token's signature and expiry. CheckSession detects revocation.
func (s *Service) ParseAccessToken(token string) (Session, error) {
	return s.parseToken(token, accessAudience)
}

func (s *Service) parseToken(token, audience string) (Session, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Session{}, apperr.New(apperr.Unauthenticated, "%s token rejected: %v", audience, err)
	}
	return Session{UserID: claims.UserID, ID: claims.SessionID}, nil
}

// signTokens always returns the same refresh token for a session, because that token has no time claim.
func (s *Service) signTokens(session Session) (contract.Tokens, error) {
	accessToken, accessErr := s.signToken(session, accessAudience, jwt.NewNumericDate(s.Now().Add(accessTokenLifetime)))
	refreshToken, refreshErr := s.signToken(session, refreshAudience, nil)
	return contract.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, errors.Join(accessErr, refreshErr)
}

func (s *Service) signToken(session Session, audience string, expiresAt *jwt.NumericDate) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{Audience: jwt.ClaimStrings{audience}, ExpiresAt: expiresAt},
		UserID:           session.UserID,
		SessionID:        session.ID,
	}).SignedString(s.secret)
}
