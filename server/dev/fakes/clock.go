// Package fakes holds the replacements for the clock and the integrations in development and in tests.
package fakes

import (
	"sync"
	"time"
)

// FakeClock is a clock that moves only when it is set or advanced.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewFakeClock returns a clock that reads now.
func NewFakeClock(now time.Time) *FakeClock {
	return &FakeClock{now: now}
}

// Now returns the clock's time.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
