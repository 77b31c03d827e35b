package shop

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
)

// SubmitClaim applies for ownership of an unclaimed merchant.
func (s *Service) SubmitClaim(ctx context.Context, merchantID uuid.UUID, input api.ShopEvidence) (post.Post, error) {
	shop, err := s.getActiveShop(ctx, merchantID)
	if err != nil {
		return post.Post{}, err
	}
	evidence, evidenceErr := normalizeEvidence(input)
	if err := cmp.Or(checkUnclaimed(shop), evidenceErr); err != nil {
		return post.Post{}, err
	}
	// The listed address and phones let the moderator verify the claim independently of the applicant.
	fields := append(buildEvidenceFields(evidence),
		post.Field{Label: "已收录的地址", Value: shop.Address},
		post.Field{Label: "已收录的电话", Value: strings.Join(shop.Phones, "\n")},
	)
	return s.submitForShop(ctx, shop, post.Submission{Kind: post.KindShopClaim, Fields: fields}, Detail{Evidence: &evidence})
}

// SubmitEdit applies to change the fields of the member's shop in which input differs from the live profile.
func (s *Service) SubmitEdit(ctx context.Context, merchantID uuid.UUID, input api.ShopProfile) (post.Post, error) {
	shop, shopErr := s.getOwnedShop(ctx, merchantID)
	names, namesErr := loadCatalogNames(ctx, s.db)
	if err := cmp.Or(shopErr, namesErr); err != nil {
		return post.Post{}, err
	}
	profile, err := normalizeOwnerProfile(input, names)
	if err != nil {
		return post.Post{}, err
	}
	changes, err := computeChanges(ReadProfile(shop), profile)
	if err != nil {
		return post.Post{}, err
	}
	if len(changes) == 0 {
		return post.Post{}, apierror.BadRequest("shop_unchanged", "the submitted profile equals the live profile")
	}
	fields := buildEditFields(shop, profile, changes, names)
	labels := api.MapItems(fields, func(field post.Field) string { return field.Label })
	submission := post.Submission{Kind: post.KindShopEdit, Subtitle: strings.Join(labels, "、"), Fields: fields, LiveImages: shop.ListImages()}
	return s.submitForShop(ctx, shop, submission, Detail{ProfileChanges: changes})
}

// SubmitOnboarding creates or edits the application id to list a new shop.
func (s *Service) SubmitOnboarding(ctx context.Context, id uuid.UUID, input api.ShopOnboardingInput) (post.Post, error) {
	names, err := loadCatalogNames(ctx, s.db)
	if err != nil {
		return post.Post{}, err
	}
	profile, profileErr := normalizeOwnerProfile(input.Profile, names)
	evidence, evidenceErr := normalizeEvidence(input.Evidence)
	if err := cmp.Or(profileErr, evidenceErr); err != nil {
		return post.Post{}, err
	}
	changes, changesErr := computeChanges(ReadProfile(&merchant.Merchant{}), profile)
	duplicateFields, duplicatesErr := s.buildDuplicateFields(ctx, profile, names)
	if err := cmp.Or(changesErr, duplicatesErr); err != nil {
		return post.Post{}, err
	}
	fields := slices.Concat(duplicateFields, buildProfileFields(profile, names), buildEvidenceFields(evidence))
	return s.posts.Submit(ctx, post.Submission{
		ID:       id,
		Kind:     post.KindShopOnboarding,
		Title:    profile.Name,
		ImageIDs: listImageIDs(fields),
		Fields:   fields,
		Detail:   &Detail{PostID: id, ProfileChanges: changes, Evidence: &evidence},
	})
}

// submitForShop completes submission and submits it in place of the member's open application of the same kind.
func (s *Service) submitForShop(ctx context.Context, shop *merchant.Merchant, submission post.Submission, detail Detail) (post.Post, error) {
	open, err := s.findOpenApplication(ctx, submission.Kind, shop.ID)
	if err != nil {
		return post.Post{}, err
	}
	detail.PostID = cmp.Or(open.ID, uuid.New())
	submission.ID = detail.PostID
	submission.ParentID = &shop.ID
	submission.Title = shop.Name
	submission.ImageIDs = listImageIDs(submission.Fields)
	submission.Detail = &detail
	return s.posts.Submit(ctx, submission)
}
