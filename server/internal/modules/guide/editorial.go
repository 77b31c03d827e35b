package guide

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/searchtext"
	"jianlin/server/internal/platform/textlimit"
)

const (
	minSummaryLength = 4
	// editorialScoreBonus is the lead in useful votes that a member's guide needs to rank with an editorial one.
	editorialScoreBonus = 5
)

// ListEditorial returns one page of the editorial guides that match query, most recently updated first.
func (s *Service) ListEditorial(ctx context.Context, query searchtext.Query, request cursor.Request) (api.EditorialGuidePage, error) {
	guides := s.db.WithContext(ctx).Scopes(post.WithDetail(tableName, detailColumns...), keepEditorial, query.Match(tableName))
	page, err := cursor.Fetch(request, cursor.Descending(guides, newestKeys...))
	return api.EditorialGuidePage{Items: api.MapItems(page.Rows, toAPIEditorial), NextCursor: page.NextCursor}, err
}

// getEditorial returns an editorial guide. A member's guide is not found.
func (s *Service) getEditorial(ctx context.Context, id uuid.UUID) (api.EditorialGuide, error) {
	row, err := s.loadGuide(ctx, id, keepEditorial, detailColumns)
	return toAPIEditorial(row), err
}

// saveEditorial creates or replaces an editorial guide and publishes it. Its votes and comments stay.
func (s *Service) saveEditorial(ctx context.Context, id uuid.UUID, input api.EditorialGuideInput, baseVersion *string) (api.EditorialGuide, error) {
	input, err := normalizeEditorial(input)
	if err != nil {
		return api.EditorialGuide{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, storedVersion, err := contentversion.LockRecord(tx, id, computeEditorialVersion, post.WithDetail(tableName, detailColumns...), keepEditorial)
		if err != nil {
			return err
		}
		if isRetry, err := contentversion.CheckSave(baseVersion, storedVersion, computeVersion(post.StatusPublished, input)); isRetry || err != nil {
			return err
		}
		submission := buildEditorialSubmission(id, input)
		if _, err := post.SaveEditorial(tx, identity.MustGetUser(ctx).ID, submission, tx.NowFunc()); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "guide.save", TargetID: id.String(), Summary: submission.Title})
	})
	if err != nil {
		return api.EditorialGuide{}, err
	}
	return s.getEditorial(ctx, id)
}

// deleteEditorial deletes an editorial guide. Its comments, votes and favorites follow by cascade.
func (s *Service) deleteEditorial(ctx context.Context, id uuid.UUID) error {
	guide, err := s.getEditorial(ctx, id)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&post.Post{}, "id = ?", id).Error; err != nil {
			return fmt.Errorf("delete guide %s: %w", id, err)
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "guide.delete", TargetID: id.String(), Summary: guide.Title})
	})
}

func keepEditorial(db *gorm.DB) *gorm.DB {
	return db.Where("posts.author_id IS NULL")
}

// normalizeEditorial checks and trims input. No list in the result is nil.
func normalizeEditorial(input api.EditorialGuideInput) (api.EditorialGuideInput, error) {
	title, titleErr := textlimit.Trim("title", input.Title, minTitleLength, maxTitleLength)
	summary, summaryErr := textlimit.Trim("summary", input.Summary, minSummaryLength, excerptLength)
	blocks, blocksErr := normalizeEach("blocks", input.Blocks, normalizeBlock)
	links, linksErr := normalizeEach("links", input.Links, normalizeLink)
	return api.EditorialGuideInput{
		Section:  input.Section,
		City:     input.City,
		Title:    title,
		Summary:  summary,
		Blocks:   blocks,
		Links:    links,
		ImageIds: new(append([]uuid.UUID{}, api.GetValue(input.ImageIds)...)),
	}, cmp.Or(titleErr, summaryErr, blocksErr, linksErr)
}

// computeVersion includes the status, because saving publishes: a form opened before a takedown must not undo it.
func computeVersion(status post.Status, input api.EditorialGuideInput) string {
	return contentversion.Compute([]any{status, input})
}

// computeEditorialVersion returns the version of the normalized input that row was saved from.
func computeEditorialVersion(row guideRow) string {
	return computeVersion(row.Status, api.EditorialGuideInput{
		Section:  row.Section,
		City:     row.CityID,
		Title:    row.Title,
		Summary:  row.Body,
		Blocks:   row.Blocks,
		Links:    row.Links,
		ImageIds: new(row.Images.ListIDs()),
	})
}

// buildEditorialSubmission takes an input that normalizeEditorial returned.
func buildEditorialSubmission(id uuid.UUID, input api.EditorialGuideInput) post.Submission {
	return post.Submission{
		ID:       id,
		Kind:     post.KindGuide,
		Title:    input.Title,
		Subtitle: sectionNames[input.Section],
		Body:     input.Summary,
		ImageIDs: api.GetValue(input.ImageIds),
		Detail: &Guide{
			PostID:     id,
			ScoreBonus: editorialScoreBonus,
			Type:       api.GuideTypeExperience,
			Section:    input.Section,
			CityID:     input.City,
			Blocks:     input.Blocks,
			Links:      input.Links,
			Tokens:     buildTokens(input.Section, input.Title, append(listTexts(input.Blocks), input.Summary)...),
		},
	}
}

func toAPIEditorial(row guideRow) api.EditorialGuide {
	return api.EditorialGuide{
		ID:          row.ID,
		Version:     computeEditorialVersion(row),
		Section:     row.Section,
		City:        row.CityID,
		Title:       row.Title,
		Summary:     row.Body,
		Blocks:      row.Blocks,
		Links:       row.Links,
		Images:      row.Images.ToAPI(),
		UsefulCount: row.UsefulCount,
		UpdatedAt:   row.SubmittedAt,
	}
}
