// Package ratelimit counts events in PostgreSQL, so that limits hold across restarts and replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

// subscriberPrefixBits is the size of the IPv6 range that one subscriber controls.
const subscriberPrefixBits = 64

// Rule allows Limit events per subject in a Window that starts with the first of them.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// ErrorCode replaces rate_limited in the refusal.
	ErrorCode string
}

// Counter is a Rule applied to one subject, such as a user id or a phone number.
type Counter struct {
	Rule
	Subject string
}

// Limiter stores the counters.
type Limiter struct {
	db  *gorm.DB
	now func() time.Time
}

// NewLimiter returns a Limiter on db.
func NewLimiter(db *gorm.DB, now func() time.Time) *Limiter {
	return &Limiter{db: db, now: now}
}

// Consume counts one event for subject, or returns a 429 if subject is at the rule's limit.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	return l.ConsumeAll(ctx, Counter{Rule: rule, Subject: subject})
}

// ConsumeAll counts one event on every counter, or on none if any of them is at its limit.
func (l *Limiter) ConsumeAll(ctx context.Context, counters ...Counter) error {
	now := l.now()
	return l.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, counter := range counters {
			var count int
			err := tx.Raw(`
				INSERT INTO rate_limit_counters AS stored (rule, subject_hash, count, expires_at) VALUES (?, ?, 1, ?)
				ON CONFLICT (rule, subject_hash) DO UPDATE SET
					count = CASE WHEN stored.expires_at > ? THEN stored.count + 1 ELSE 1 END,
					expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
				RETURNING count`,
				counter.Name, hashSubject(counter.Subject), now.Add(counter.Window), now, now).Scan(&count).Error
			if err != nil {
				return fmt.Errorf("increment counter %q: %w", counter.Name, err)
			}
			if count > counter.Limit {
				return counter.buildRefusal()
			}
		}
		return nil
	})
}

// Reset sets the count of subject to zero.
func (l *Limiter) Reset(ctx context.Context, rule Rule, subject string) error {
	return l.db.WithContext(ctx).
		Exec("DELETE FROM rate_limit_counters WHERE rule = ? AND subject_hash = ?", rule.Name, hashSubject(subject)).Error
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", l.now()).Error
}

// GetAddressSubject returns the Subject that stands for the caller's IP address.
func GetAddressSubject(ctx context.Context) string {
	clientIP := identity.GetClientIP(ctx)
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, subscriberPrefixBits).Masked().String()
}

func hashSubject(subject string) []byte {
	digest := sha256.Sum256([]byte(subject))
	return digest[:]
}

func (r Rule) buildRefusal() error {
	message := fmt.Sprintf("%s is limited to %d per %s", r.Name, r.Limit, r.Window)
	if r.ErrorCode == "" {
		return apierror.RateLimited(message)
	}
	return apierror.New(http.StatusTooManyRequests, r.ErrorCode, message)
}
