// Package fakestore stands in for an app store: it issues signed receipts and verifies them.
package fakestore

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"sahar/api/internal/apperr"
	"sahar/api/internal/billing"
	"sahar/api/internal/contract"
)

const trialDays = 7

// signingKey is constant, so that a receipt stays valid after the dev server restarts.
var signingKey = []byte("fake store")

var monthsByPlanID = map[string]int{"monthly": 1, "yearly": 12}

// Order describes a purchase. Without the optional fields it starts now, and is a trial if it is
// the first of its store account.
type Order struct {
	StoreAccount string     `json:"storeAccount"`
	PlanID       string     `json:"planId"`
	PurchasedAt  *time.Time `json:"purchasedAt,omitempty"`
	ExpiresAt    *time.Time `json:"expiresAt,omitempty"`
	InTrial      *bool      `json:"inTrial,omitempty"`
}

// Receipt is a signed purchase with the entitlement that it grants.
type Receipt struct {
	Receipt     string               `json:"receipt"`
	Entitlement contract.Entitlement `json:"entitlement"`
}

// Store implements billing.Verifier. It remembers used trials until the process ends.
type Store struct {
	knownAccounts sync.Map
}

type receiptClaims struct {
	jwt.RegisteredClaims
	Purchase billing.Purchase `json:"purchase"`
}

// IssueReceipt returns the receipt of order, placed at now.
func (s *Store) IssueReceipt(order Order, now time.Time) (Receipt, error) {
	months, isPlan := monthsByPlanID[order.PlanID]
	if !isPlan || order.StoreAccount == "" {
		return Receipt{}, apperr.New(apperr.InvalidRequest,
			"storeAccount %q must be set and planId %q must be monthly or yearly", order.StoreAccount, order.PlanID)
	}
	_, hasPurchased := s.knownAccounts.LoadOrStore(order.StoreAccount, true)
	purchase := billing.Purchase{
		SubscriptionID: "fake:" + order.StoreAccount,
		ProductID:      order.PlanID,
		PurchasedAt:    getOrDefault(order.PurchasedAt, now),
		InTrial:        getOrDefault(order.InTrial, !hasPurchased),
		// The system clock orders receipts correctly after the dev clock has moved back.
		SignedAt: time.Now(),
	}
	defaultExpiry := purchase.PurchasedAt.AddDate(0, months, 0)
	if purchase.InTrial {
		defaultExpiry = purchase.PurchasedAt.AddDate(0, 0, trialDays)
	}
	purchase.ExpiresAt = getOrDefault(order.ExpiresAt, defaultExpiry)
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, receiptClaims{Purchase: purchase}).SignedString(signingKey)
	return Receipt{signed, contract.Entitlement{ProductID: purchase.ProductID, ExpiresAt: purchase.ExpiresAt, InTrial: purchase.InTrial}}, err
}

// VerifyReceipt implements billing.Verifier.
func (s *Store) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	var claims receiptClaims
	_, err := jwt.ParseWithClaims(receipt, &claims, func(*jwt.Token) (any, error) { return signingKey, nil },
		jwt.WithStrictDecoding())
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	return claims.Purchase, nil
}

func getOrDefault[Value any](value *Value, fallback Value) Value {
	if value == nil {
		return fallback
	}
	return *value
}
