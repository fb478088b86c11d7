package billing

import (
	"context"
	"errors"
	"time"
)

// ErrInvalidReceipt is a Verifier's final rejection. After any other error the app retries later.
var ErrInvalidReceipt = errors.New("the store did not issue this receipt")

// Purchase is one verified trial, purchase or renewal.
type Purchase struct {
	// SubscriptionID is the same for every renewal, and unique across stores.
	SubscriptionID string
	ProductID      string
	PurchasedAt    time.Time
	// ExpiresAt is the revocation instant after a refund.
	ExpiresAt time.Time
	InTrial   bool
	// SignedAt is when the store stated these facts. The latest statement about a purchase wins.
	SignedAt time.Time
}

// Verifier checks a receipt with the store that issued it.
type Verifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// UnavailableVerifier accepts no receipt. It serves a deployment without a store adapter.
type UnavailableVerifier struct{}

// VerifyReceipt implements Verifier.
func (UnavailableVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, errors.New("no store adapter is configured")
}
