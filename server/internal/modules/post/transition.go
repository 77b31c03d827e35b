package post

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/platform/apierror"
)

// Status is the stored moderation state. "Expired" is computed on read; see Post.isExpired.
type Status string

// The stored statuses.
const (
	statusNone      Status = ""
	StatusPending   Status = "pending"
	StatusPublished Status = "published"
	StatusRejected  Status = "rejected"
)

// Event is an action that changes a post's status.
type Event string

// The author submits, which covers editing too. A moderator causes the other events.
const (
	eventSubmit  Event = "submit"
	EventApprove Event = "approve"
	EventReject  Event = "reject"
	EventRemove  Event = "remove"
)

var transitions = map[Status]map[Event]Status{
	statusNone:      {eventSubmit: StatusPending},
	StatusPending:   {eventSubmit: StatusPending, EventApprove: StatusPublished, EventReject: StatusRejected},
	StatusPublished: {eventSubmit: StatusPending, EventRemove: StatusRejected},
	StatusRejected:  {eventSubmit: StatusPending},
}

// Decision is a moderator's verdict on one revision of a post.
type Decision struct {
	PostID   uuid.UUID
	Revision int
	Event    Event
	// Reason is empty for an approval.
	Reason string
}

// Decide applies decision to the post and returns the result. Approval effects, the audit entry and the notification
// are the caller's part of tx.
func Decide(tx *gorm.DB, decision Decision, now time.Time) (Post, error) {
	post, exists, err := FindForUpdate(tx, decision.PostID)
	if err != nil {
		return Post{}, err
	}
	if !exists {
		return Post{}, apierror.NotFound("post")
	}
	if post.Revision != decision.Revision {
		return Post{}, apierror.Conflict("stale_revision", fmt.Sprintf("revision must be %d, received %d", post.Revision, decision.Revision))
	}
	if err := post.applyEvent(decision.Event, now); err != nil {
		return Post{}, err
	}
	post.RejectionReason = decision.Reason
	if err := tx.Save(&post).Error; err != nil {
		return Post{}, fmt.Errorf("update post %s: %w", post.ID, err)
	}
	return post, nil
}

// FindForUpdate loads a post in any status and locks its row until tx ends.
func FindForUpdate(tx *gorm.DB, id uuid.UUID) (post Post, exists bool, err error) {
	result := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", id).Find(&post)
	if result.Error != nil {
		return Post{}, false, fmt.Errorf("lock post %s: %w", id, result.Error)
	}
	return post, result.RowsAffected > 0, nil
}

// isApplied reports whether the post is a change request that has taken effect. No event applies to it any more.
func (p Post) isApplied() bool {
	return p.Status == StatusPublished && !slices.Contains(publicKinds, p.Kind)
}

func (p *Post) applyEvent(event Event, now time.Time) error {
	next, isAllowed := transitions[p.Status][event]
	if !isAllowed || p.isApplied() {
		return apierror.Conflict("invalid_transition", fmt.Sprintf("cannot %s a %s post with status %s", event, p.Kind, p.Status))
	}
	p.Status, p.RejectionReason, p.ExpiresAt = next, "", nil

	if event == eventSubmit {
		p.Revision++
		p.SubmittedAt = now
	}
	if event == EventApprove {
		p.ApprovedAt = &now
		if lifetime, expires := lifetimes[p.Kind]; expires {
			p.ExpiresAt = new(now.Add(lifetime))
		}
	}
	return nil
}
