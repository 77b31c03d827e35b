package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/identity"
)

const (
	moderatorNickname = "审核员小柬"
	moderationDelay   = 20 * time.Minute
)

// demoPost is embedded in each demo row that is user content.
type demoPost struct {
	// Author is a nickname in accounts.json.
	Author string
	// HoursAgo is the age of the submission, at least 1.
	HoursAgo int
	Images   []string
	// The post is published unless IsPending or RejectionReason is set.
	IsPending       bool
	RejectionReason string
}

// submitFunc submits a post as the user in ctx, who has uploaded imageIDs.
type submitFunc func(ctx context.Context, imageIDs []uuid.UUID) (post.Post, error)

// seedPost backdates the clock, submits as the row's author and decides as the demo moderator.
func seedPost(ctx context.Context, environment environment, row demoPost, submit submitFunc) error {
	now := environment.clock.Now()
	defer environment.clock.Set(now)
	environment.clock.Set(now.Add(-time.Duration(row.HoursAgo) * time.Hour))

	author, err := findAccount(environment, row.Author)
	if err != nil {
		return err
	}
	imageIDs, err := uploadPictures(ctx, environment, author.ID, row.Images)
	if err != nil {
		return err
	}
	submitted, err := submit(identity.WithUser(ctx, author), imageIDs)
	if err != nil {
		return fmt.Errorf("submit the demo post by %s with hoursAgo %d: %w", row.Author, row.HoursAgo, err)
	}
	if row.IsPending {
		return nil
	}
	environment.clock.Advance(moderationDelay)
	return decideDemoPost(ctx, environment, submitted, row.RejectionReason)
}

func decideDemoPost(ctx context.Context, environment environment, submitted post.Post, rejectionReason string) error {
	moderator, err := findAccount(environment, moderatorNickname)
	if err != nil {
		return err
	}
	decision := post.Decision{PostID: submitted.ID, Revision: submitted.Revision, Event: post.EventApprove}
	if rejectionReason != "" {
		decision.Event, decision.Reason = post.EventReject, rejectionReason
	}
	return environment.services.Moderation.DecidePost(identity.WithUser(ctx, moderator), decision)
}
