package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/apitest"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/ratelimit"
)

var onePerMinute = ratelimit.Rule{Name: "test", Limit: 1, Window: time.Minute}

func TestCountRestartsAfterWindow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limiter := ratelimit.NewLimiter(server.DB, server.Clock.Now)
	require.NoError(t, limiter.Consume(t.Context(), onePerMinute, "subject"))

	server.Clock.Advance(time.Minute)

	require.NoError(t, limiter.Consume(t.Context(), onePerMinute, "subject"))
	assert.Error(t, limiter.Consume(t.Context(), onePerMinute, "subject"))
}

func TestRefusedEventCountsOnNoCounter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limiter := ratelimit.NewLimiter(server.DB, server.Clock.Now)
	unused, exhausted := ratelimit.Counter{Rule: onePerMinute, Subject: "a"}, ratelimit.Counter{Rule: onePerMinute, Subject: "b"}
	require.NoError(t, limiter.ConsumeAll(t.Context(), exhausted))

	require.Error(t, limiter.ConsumeAll(t.Context(), unused, exhausted))

	assert.NoError(t, limiter.ConsumeAll(t.Context(), unused))
}

func TestAddressSubjectIsOneSubscriber(t *testing.T) {
	t.Parallel()
	for address, expected := range map[string]string{"203.0.113.7": "203.0.113.7", "2001:db8:1:2:a:b:c:d": "2001:db8:1:2::/64"} {
		assert.Equal(t, expected, ratelimit.GetAddressSubject(identity.WithClientIP(t.Context(), address)))
	}
}
