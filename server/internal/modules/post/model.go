// Package post holds the moderation state machine and the visibility rule shared by every kind of user content.
package post

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
)

// Post is the state of one piece of content and the values that every kind has.
type Post struct {
	ID   uuid.UUID
	Kind Kind
	// AuthorID is nil for editorial content.
	AuthorID *uuid.UUID
	// AuthorNickname is filled only by the WithAuthor and WithDetail scopes.
	AuthorNickname  string `gorm:"->"`
	ParentID        *uuid.UUID
	Status          Status
	RejectionReason string
	Revision        int
	Title           string
	Subtitle        string
	Body            string
	Images          media.Images
	Fields          []Field `gorm:"serializer:json"`
	ContentDigest   string
	CreatedAt       time.Time
	SubmittedAt     time.Time
	ApprovedAt      *time.Time
	ExpiresAt       *time.Time
	// MerchantCover is the cover of an active parent merchant. It is filled only by listOwnPosts.
	MerchantCover *media.Image `gorm:"->;serializer:json"`
}

// Field is one value of a detail table as a moderator reads it, so that the queue and report snapshots have one shape
// for every kind. Every submitted value outside the title and the body needs a Field.
type Field struct {
	Label string `json:"label"`
	Value string `json:"value"`
	// PreviousValue is the live value that approval would replace.
	PreviousValue *string `json:"previousValue,omitempty"`
	// ImageIDs selects the post's images that belong to this field.
	ImageIDs       []uuid.UUID  `json:"imageIds,omitempty"`
	PreviousImages media.Images `json:"previousImages,omitempty"`
}

// OmitEmptyFields removes the fields that have neither a value nor images.
func OmitEmptyFields(fields []Field) []Field {
	return slices.DeleteFunc(fields, func(field Field) bool { return field.Value == "" && len(field.ImageIDs) == 0 })
}

// isExpired reports whether a published post has outlived its validity.
func (p Post) isExpired(now time.Time) bool {
	return p.ExpiresAt != nil && now.After(*p.ExpiresAt)
}

// isAuthoredBy reports whether userID wrote the post.
func (p Post) isAuthoredBy(userID uuid.UUID) bool {
	return p.AuthorID != nil && *p.AuthorID == userID
}

// ToAPIState maps the moderation state, with the status "expired" computed at now.
func (p Post) ToAPIState(now time.Time) api.PostState {
	state := api.PostState{
		ID:          p.ID,
		Kind:        api.PostKind(p.Kind),
		ParentID:    p.ParentID,
		Status:      api.PostStatus(p.Status),
		Revision:    p.Revision,
		SubmittedAt: p.SubmittedAt,
		ApprovedAt:  p.ApprovedAt,
		ExpiresAt:   p.ExpiresAt,
	}
	if p.isExpired(now) {
		state.Status = api.PostStatusExpired
	}
	if p.Status == StatusRejected {
		state.RejectionReason = &p.RejectionReason
	}
	return state
}

// ToAPIAuthor maps the author of a post loaded through WithDetail. It returns nil for editorial content.
func (p Post) ToAPIAuthor() *api.PostAuthor {
	if p.AuthorID == nil {
		return nil
	}
	return &api.PostAuthor{ID: *p.AuthorID, Nickname: p.AuthorNickname}
}
