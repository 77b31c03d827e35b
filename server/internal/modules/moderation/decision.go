package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/nickname"
	"jianlin/server/internal/modules/notification"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/shop"
	"jianlin/server/internal/platform/textlimit"
)

const maxReasonLength = 200

// DecidePost commits the new status, the approval's effect, the audit entry and the notification together.
func (s *Service) DecidePost(ctx context.Context, decision post.Decision) (err error) {
	if decision.Event != post.EventApprove {
		if decision.Reason, err = trimReason(decision.Reason); err != nil {
			return err
		}
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.applyDecision(ctx, tx, decision)
	})
}

func (s *Service) applyDecision(ctx context.Context, tx *gorm.DB, decision post.Decision) error {
	if err := lockAuthor(tx, decision.PostID); err != nil {
		return err
	}
	decided, err := post.Decide(tx, decision, s.now())
	if err != nil {
		return err
	}
	if decision.Event == post.EventApprove {
		err = applyApprovalEffect(ctx, tx, decided)
	} else {
		err = incrementRejectionCount(tx, decided.AuthorID)
	}
	if err != nil {
		return err
	}
	entry := audit.Entry{Action: "post." + string(decision.Event), TargetID: decided.ID.String(), Summary: decision.Reason}
	if err := audit.Record(ctx, tx, entry); err != nil {
		return err
	}
	return notification.NotifyAuthor(tx, decided, decision.Event)
}

// lockAuthor takes the user's row before the post's, in the order of account deletion, so that the two cannot deadlock.
func lockAuthor(tx *gorm.DB, postID uuid.UUID) error {
	return tx.Exec("SELECT FROM users WHERE id = (SELECT author_id FROM posts WHERE id = ?) FOR KEY SHARE", postID).Error
}

// applyApprovalEffect applies an approved change request. For the other kinds, the status is the whole effect.
func applyApprovalEffect(ctx context.Context, tx *gorm.DB, approved post.Post) error {
	switch approved.Kind {
	case post.KindNickname:
		return nickname.ApplyChange(tx, approved)
	case post.KindShopClaim:
		return shop.ApplyClaim(ctx, tx, approved)
	case post.KindShopOnboarding:
		return shop.ApplyOnboarding(ctx, tx, approved)
	case post.KindShopEdit:
		return shop.ApplyEdit(ctx, tx, approved)
	default:
		return nil
	}
}

func trimReason(reason string) (string, error) {
	return textlimit.Trim("reason", reason, 1, maxReasonLength)
}
