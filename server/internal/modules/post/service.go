package post

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/ratelimit"
)

// submissionLimit counts edits too, because each one returns the post to the moderation queue.
var submissionLimit = ratelimit.Rule{Name: "post_submission", Limit: 60, Window: 24 * time.Hour, ErrorCode: "post_limit_reached"}

// Service performs an author's actions and applies the visibility rule for the request's user.
type Service struct {
	db      *gorm.DB
	signer  *media.Signer
	limiter *ratelimit.Limiter
	now     func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer *media.Signer, limiter *ratelimit.Limiter, now func() time.Time) *Service {
	return &Service{db: db, signer: signer, limiter: limiter, now: now}
}

// CheckAuthor returns an error if user may not submit or upload anything.
func CheckAuthor(user identity.User) error {
	if user.IsSuspended {
		return apierror.Forbidden("account_suspended", "a suspended user cannot post")
	}
	if !user.HasAcceptedPolicy {
		return apierror.Forbidden("policy_acceptance_required", "the user must accept the current policy version before posting")
	}
	return nil
}

// Submit creates or edits the signed-in member's post and its detail row in one transaction. See Save.
func (s *Service) Submit(ctx context.Context, submission Submission) (Post, error) {
	author := identity.MustGetUser(ctx)
	if err := CheckAuthor(author); err != nil {
		return Post{}, err
	}
	if err := s.limiter.Consume(ctx, submissionLimit, author.ID.String()); err != nil {
		return Post{}, err
	}
	var post Post
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		post, err = Save(tx, author.ID, submission, s.now())
		return err
	})
	return post, err
}

// Delete deletes the signed-in member's post. Its detail row, comments and notifications follow by cascade, and its
// images become orphans.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("id = ? AND author_id = ?", id, identity.MustGetUser(ctx).ID).Delete(&Post{})
	if result.Error != nil {
		return fmt.Errorf("delete post %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.NotFound("post")
	}
	return nil
}

// MapImages returns the post's images, signed if the request's user is its author, who sees them in every status.
func (s *Service) MapImages(ctx context.Context, post Post) []api.Image {
	if post.isAuthoredBy(getViewerID(ctx)) {
		return s.signer.SignImages(post.Images)
	}
	return post.Images.ToAPI()
}

// MapState returns the post's state at the current time.
func (s *Service) MapState(post Post) api.PostState {
	return post.ToAPIState(s.now())
}

// BuildSubmissionKeys returns the cursor keys that order posts by submission time.
func BuildSubmissionKeys() []cursor.Key[Post] {
	return []cursor.Key[Post]{
		cursor.NewKey("posts.submitted_at", func(post Post) time.Time { return post.SubmittedAt }),
		cursor.NewKey("posts.id", func(post Post) uuid.UUID { return post.ID }),
	}
}

func (s *Service) listOwnPosts(ctx context.Context, kinds []Kind, request cursor.Request) (cursor.Page[Post], error) {
	query := s.db.WithContext(ctx).Model(&Post{}).
		Select("posts.*, (SELECT cover FROM merchants WHERE id = posts.parent_merchant_id AND status = 'active') AS merchant_cover").
		Where("author_id = ? AND kind IN ?", identity.MustGetUser(ctx).ID, kinds)
	return cursor.Fetch(request, cursor.Descending(query, BuildSubmissionKeys()...))
}

// getViewerID returns uuid.Nil for a visitor.
func getViewerID(ctx context.Context) uuid.UUID {
	viewer, _ := identity.GetUser(ctx)
	return viewer.ID
}
