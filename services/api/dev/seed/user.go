// Package seed creates sample users through the real services.
package seed

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"sahar/api/internal/apperr"
	"sahar/api/internal/auth"
	"sahar/api/internal/contract"
	"sahar/api/internal/httpapi"
	"sahar/api/internal/input"
	"sahar/api/internal/rules"
)

// UserSpec describes an onboarded user. The last of Counts is today's.
type UserSpec struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	TimeZone    string `json:"timeZone"`
	Counts      []int  `json:"counts"`
}

// User is a created user with one session.
type User struct {
	ID           uuid.UUID `json:"id"`
	Email        string    `json:"email"`
	FriendCode   string    `json:"friendCode"`
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken"`
}

// ListGoals returns the goals of the first dayCount days: the counts of an unbroken streak.
func ListGoals(dayCount int) []int {
	goals := make([]int, dayCount)
	for index := range goals {
		goals[index] = rules.ComputeGoal(index + 1)
	}
	return goals
}

// CreateUser onboards a user in the past and uploads their counts.
func CreateUser(ctx context.Context, services httpapi.Services, spec UserSpec) (User, error) {
	email, err := input.ParseEmail(cmp.Or(spec.Email, uuid.NewString()+"@example.com"))
	if err != nil {
		return User{}, err
	}
	signIn, err := services.Auth.CreateSession(ctx, email)
	if err != nil {
		return User{}, err
	}
	if !signIn.NeedsOnboarding {
		return User{}, apperr.New(apperr.InvalidRequest, "email %q already has a journey", email)
	}
	session, err := services.Auth.ParseAccessToken(signIn.AccessToken)
	if err != nil {
		return User{}, err
	}
	if err := createHistory(ctx, services, session, spec); err != nil {
		return User{}, err
	}
	account, err := services.Accounts.GetAccount(ctx, signIn.UserID)
	return User{signIn.UserID, email, account.FriendCode, signIn.AccessToken, signIn.RefreshToken}, err
}

func createHistory(ctx context.Context, services httpapi.Services, session auth.Session, spec UserSpec) error {
	zone, err := input.ParseTimeZone(cmp.Or(spec.TimeZone, "UTC"))
	if err != nil {
		return err
	}
	year, month, day := services.Journeys.Now().In(zone.Location).Date()
	firstNoon := time.Date(year, month, day-max(len(spec.Counts)-1, 0), 12, 0, 0, 0, zone.Location)
	pastJourneys := *services.Journeys
	pastJourneys.Now = func() time.Time { return firstNoon }
	journey, err := pastJourneys.CreateJourney(ctx, session,
		contract.Onboarding{DisplayName: spec.DisplayName, TimeZone: zone.String()})
	if err != nil {
		return err
	}
	batches := make([]contract.TapBatch, len(spec.Counts))
	for index, count := range spec.Counts {
		batches[index] = contract.TapBatch{ID: uuid.New(), Date: journey.StartDate + rules.Date(index), Delta: count}
	}
	_, err = services.Journeys.UploadTaps(ctx, session, contract.TapUpload{Batches: batches})
	return err
}
