package moderation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/report"
	"jianlin/server/internal/platform/cursor"
)

func (h *Handler) toAPIPostPage(ctx context.Context, page cursor.Page[post.Post]) (api.ModeratedPostPage, error) {
	items, err := h.toAPIPosts(ctx, page.Rows)
	return api.ModeratedPostPage{Items: items, NextCursor: page.NextCursor}, err
}

func (h *Handler) toAPIPosts(ctx context.Context, posts []post.Post) ([]api.ModeratedPost, error) {
	authorIDs := make([]*uuid.UUID, len(posts))
	for index, row := range posts {
		authorIDs[index] = row.AuthorID
	}
	authors, err := h.service.loadUserRecords(ctx, authorIDs)
	if err != nil {
		return nil, err
	}
	items := make([]api.ModeratedPost, len(posts))
	for index, row := range posts {
		items[index] = h.toAPIPost(row, authors)
	}
	return items, nil
}

func (h *Handler) toAPIPost(row post.Post, authors userRecords) api.ModeratedPost {
	return api.ModeratedPost{
		State:   row.ToAPIState(h.service.now()),
		Content: h.toAPIContent(report.BuildSnapshot(row)),
		Author:  authors.findRecord(row.AuthorID),
	}
}

func (h *Handler) toAPIReports(ctx context.Context, reports []report.Report) ([]api.Report, error) {
	targetIDs, posterIDs := make([]uuid.UUID, len(reports)), make([]*uuid.UUID, len(reports))
	for index, row := range reports {
		targetIDs[index], posterIDs[index] = row.TargetID, row.PosterID
	}
	posts, err := h.service.loadPosts(ctx, targetIDs...)
	if err != nil {
		return nil, err
	}
	posters, err := h.service.loadUserRecords(ctx, posterIDs)
	if err != nil {
		return nil, err
	}
	items := make([]api.Report, len(reports))
	for index, row := range reports {
		items[index] = h.toAPIReport(row, posts, posters)
	}
	return items, nil
}

func (h *Handler) toAPIReport(row report.Report, posts []post.Post, posters userRecords) api.Report {
	item := api.Report{
		ID:               row.ID,
		TargetType:       row.TargetType,
		TargetID:         row.TargetID,
		Reason:           row.Reason,
		IsUrgent:         row.Priority == report.UrgentPriority,
		Note:             row.Note,
		Snapshot:         h.toAPIContent(row.Snapshot),
		SnapshotRevision: row.Snapshot.Revision,
		Poster:           posters.findRecord(row.PosterID),
		CreatedAt:        row.CreatedAt,
		ResolvedAt:       row.ResolvedAt,
	}
	if row.Status != report.StatusOpen {
		item.Resolution = new(api.ReportResolution(row.Status))
	}
	// A client chooses a post's id, so it can equal the id of a target of another type.
	index := slices.IndexFunc(posts, func(candidate post.Post) bool { return candidate.ID == row.TargetID })
	if index >= 0 && row.TargetType == api.ReportTargetTypePost {
		item.CurrentPost = new(h.toAPIPost(posts[index], posters))
	}
	return item
}

// toAPIContent lists each image under its field, and the remaining images on their own.
func (h *Handler) toAPIContent(snapshot report.Snapshot) api.PostContent {
	fields := make([]api.PostField, len(snapshot.Fields))
	remaining := slices.Clone(snapshot.Images)
	for index, field := range snapshot.Fields {
		fields[index] = api.PostField{Label: field.Label, Value: field.Value, PreviousValue: field.PreviousValue}
		if len(field.ImageIDs) > 0 {
			fields[index].Images = new(h.signer.SignImages(snapshot.Images.SelectByIDs(field.ImageIDs)))
		}
		if len(field.PreviousImages) > 0 {
			fields[index].PreviousImages = new(h.signer.SignImages(field.PreviousImages))
		}
		remaining = slices.DeleteFunc(remaining, func(image media.Image) bool { return slices.Contains(field.ImageIDs, image.ID) })
	}
	return api.PostContent{Title: snapshot.Title, Body: snapshot.Body, Fields: fields, Images: h.signer.SignImages(remaining)}
}
