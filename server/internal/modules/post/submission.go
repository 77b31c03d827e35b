package post

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

// Submission is the complete, validated content of a new or edited post.
type Submission struct {
	// ID comes from the client, so a retried request addresses the same post.
	ID   uuid.UUID
	Kind Kind
	// ParentID is the guide of a comment, or the merchant or attraction of a review or an application.
	ParentID *uuid.UUID
	// Title heads the post in "my posts" and in notifications. A review or a comment uses its parent's name.
	Title string
	// Subtitle is the second line in "my posts", such as a price.
	Subtitle string
	Body     string
	ImageIDs []uuid.UUID
	// LiveImages are images that ImageIDs may name although the author did not upload them, such as a shop's photos.
	LiveImages media.Images `json:"-"`
	Fields     []Field
	// Detail points to the row of the kind's detail table, whose primary key is the post's id. It may be nil.
	Detail any
}

// Save creates or edits authorID's post and leaves it pending. Submitting a pending or published post's own content
// again changes nothing. Requests use Service.Submit, which also checks that the author may post.
func Save(tx *gorm.DB, authorID uuid.UUID, submission Submission, now time.Time) (Post, error) {
	post, err := findOrBuildPost(tx, &authorID, submission, now)
	if err != nil {
		return Post{}, err
	}
	digest, err := computeDigest(submission)
	if err != nil {
		return Post{}, err
	}
	if post.ContentDigest == digest && post.Status != StatusRejected && !post.isExpired(now) {
		return post, nil
	}
	if err := post.applyEvent(eventSubmit, now); err != nil {
		return Post{}, err
	}
	post.ContentDigest = digest
	return writeContent(tx, post, authorID, submission)
}

// SaveEditorial creates or edits a post without an author and publishes it at once.
// editorID is the staff member who uploaded the new images, or uuid.Nil for launch content.
func SaveEditorial(tx *gorm.DB, editorID uuid.UUID, submission Submission, now time.Time) (Post, error) {
	post, err := findOrBuildPost(tx, nil, submission, now)
	if err != nil {
		return Post{}, err
	}
	for _, event := range []Event{eventSubmit, EventApprove} {
		if err := post.applyEvent(event, now); err != nil {
			return Post{}, err
		}
	}
	return writeContent(tx, post, editorID, submission)
}

func findOrBuildPost(tx *gorm.DB, authorID *uuid.UUID, submission Submission, now time.Time) (Post, error) {
	// A first submission has no row to lock, and its retry can arrive before it commits.
	if err := database.AcquireLock(tx, "post:"+submission.ID.String()); err != nil {
		return Post{}, fmt.Errorf("lock post id %s: %w", submission.ID, err)
	}
	post, exists, err := FindForUpdate(tx, submission.ID)
	switch {
	case err != nil:
		return Post{}, err
	case submission.ID == uuid.Nil:
		return Post{}, apierror.InvalidField("id", "format")
	case !exists:
		return buildPost(tx, authorID, submission, now)
	case !isSameID(post.AuthorID, authorID) || !isSameID(post.ParentID, submission.ParentID) || !post.Kind.canChangeTo(submission.Kind):
		return Post{}, apierror.NotFound("post")
	default:
		return post, nil
	}
}

// buildPost continues the revisions of a deleted post with the same id, so that a decision on that post is stale.
func buildPost(tx *gorm.DB, authorID *uuid.UUID, submission Submission, now time.Time) (Post, error) {
	post := Post{ID: submission.ID, Kind: submission.Kind, AuthorID: authorID, ParentID: submission.ParentID, CreatedAt: now}
	if err := tx.Raw("SELECT revision FROM deleted_posts WHERE id = ?", post.ID).Scan(&post.Revision).Error; err != nil {
		return Post{}, fmt.Errorf("load the last revision of post id %s: %w", post.ID, err)
	}
	return post, nil
}

func writeContent(tx *gorm.DB, post Post, uploaderID uuid.UUID, submission Submission) (Post, error) {
	if count, limit := len(submission.ImageIDs), maxImageCounts[submission.Kind]; count > limit {
		message := fmt.Sprintf("imageIds must have at most %d items, received %d", limit, count)
		return Post{}, apierror.InvalidRequest(message, []apierror.Violation{{Field: "imageIds", Rule: "maxItems"}})
	}
	images, err := media.ResolveImages(tx, uploaderID, submission.ImageIDs, slices.Concat(post.Images, submission.LiveImages))
	if err != nil {
		return Post{}, err
	}
	post.Kind = submission.Kind
	post.Title = submission.Title
	post.Subtitle = submission.Subtitle
	post.Body = submission.Body
	post.Images = images
	post.Fields = append([]Field{}, submission.Fields...)

	if err := upsertRow(tx, &post); err != nil {
		return Post{}, err
	}
	if submission.Detail != nil {
		if err := upsertRow(tx, submission.Detail); err != nil {
			return Post{}, err
		}
	}
	return post, media.AttachImages(tx, post.ID, images)
}

func upsertRow(tx *gorm.DB, row any) error {
	err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Omit(clause.Associations).Create(row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apierror.Conflict("duplicate_post", "the author already has a post of this kind for this target")
	}
	if err != nil {
		return fmt.Errorf("upsert %T: %w", row, err)
	}
	return nil
}

func computeDigest(submission Submission) (string, error) {
	encoded, err := json.Marshal(submission)
	if err != nil {
		return "", fmt.Errorf("encode submission %s: %w", submission.ID, err)
	}
	return fmt.Sprintf("%x", sha256.Sum256(encoded)), nil
}

func isSameID(first, second *uuid.UUID) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
