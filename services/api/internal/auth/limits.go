package auth

import (
	"net/netip"
	"time"

	"sahar/api/internal/ratelimit"
)

const (
	codesPerHour   = 5
	failuresPerDay = 20
	// The per-email ceilings are higher, so that one stranger cannot lock an account.
	emailCeilingFactor = 10
	usersPerNetwork    = 300
	ipv6NetworkBits    = 64
)

func listCodeLimits(email string, clientIP netip.Addr) []ratelimit.Limit {
	network := formatNetwork(clientIP)
	return append(listEmailLimits("codes", email, network, codesPerHour, time.Hour), ratelimit.Limit{
		Name: "codes per address", Subject: network, MaxHits: codesPerHour * usersPerNetwork, Window: time.Hour,
	})
}

func listFailureLimits(email string, clientIP netip.Addr) []ratelimit.Limit {
	return listEmailLimits("failed attempts", email, formatNetwork(clientIP), failuresPerDay, 24*time.Hour)
}

// listEmailLimits returns the limit of email on one network, and its ceiling across all networks.
func listEmailLimits(hitName, email, network string, maxHits int, window time.Duration) []ratelimit.Limit {
	return []ratelimit.Limit{
		{Name: hitName + " per email and address", Subject: email + " " + network, MaxHits: maxHits, Window: window},
		{Name: hitName + " per email", Subject: email, MaxHits: maxHits * emailCeilingFactor, Window: window},
	}
}

// formatNetwork treats an IPv6 /64 as one address, because one subscriber controls all of it.
func formatNetwork(address netip.Addr) string {
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return address.String()
}
