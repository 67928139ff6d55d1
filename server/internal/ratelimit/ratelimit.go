// Package ratelimit keeps one token bucket per key, in the memory of one replica.
package ratelimit

import (
	"fmt"
	"maps"
	"math"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const evictionInterval = time.Minute

// ExceededError reports an attempt that a Limiter refused.
type ExceededError struct {
	RetryAfterSeconds int
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded, retry after %d s", e.RetryAfterSeconds)
}

// Limiter allows each key a burst of attempts, then one attempt per interval.
type Limiter struct {
	burst    int
	interval time.Duration
	now      func() time.Time

	mutex          sync.Mutex
	buckets        map[string]*rate.Limiter
	lastEvictionAt time.Time
}

// New returns a Limiter that reads the time from now.
func New(burst int, interval time.Duration, now func() time.Time) *Limiter {
	return &Limiter{burst: burst, interval: interval, now: now, buckets: map[string]*rate.Limiter{}}
}

// CountAttempt counts one attempt for key, or returns an *ExceededError without counting it.
func (l *Limiter) CountAttempt(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.now()
	l.evictIdleBuckets(now)

	bucket, exists := l.buckets[key]
	if !exists {
		bucket = rate.NewLimiter(rate.Every(l.interval), l.burst)
		l.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	delay := time.Duration((1 - bucket.TokensAt(now)) * float64(l.interval))
	return &ExceededError{RetryAfterSeconds: int(math.Ceil(delay.Seconds()))}
}

// ResetAttempts gives key its whole burst again.
func (l *Limiter) ResetAttempts(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	delete(l.buckets, key)
}

// A full bucket behaves like a new one, so evicting it changes no decision.
func (l *Limiter) evictIdleBuckets(now time.Time) {
	if now.Sub(l.lastEvictionAt) < evictionInterval {
		return
	}
	l.lastEvictionAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.burst)
	})
}
