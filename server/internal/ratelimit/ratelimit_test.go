package ratelimit

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLimiterEvictsOnlyIdleBuckets(t *testing.T) {
	t.Parallel()
	now := time.Now()
	limiter := New(1, 3*time.Second, func() time.Time { return now })
	require.NoError(t, limiter.CountAttempt("idle"))
	now = now.Add(59 * time.Second)
	require.NoError(t, limiter.CountAttempt("recent"))
	now = now.Add(time.Second)

	require.NoError(t, limiter.CountAttempt("new"))

	assert.Equal(t, []string{"new", "recent"}, slices.Sorted(maps.Keys(limiter.buckets)))
}

func TestResetAttemptsRestoresTheBurst(t *testing.T) {
	t.Parallel()
	limiter := New(1, time.Hour, time.Now)
	require.NoError(t, limiter.CountAttempt("key"))
	require.Error(t, limiter.CountAttempt("key"))

	limiter.ResetAttempts("key")

	assert.NoError(t, limiter.CountAttempt("key"))
}
