package apitest

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
)

// SubmitGuide sends input as the guide id. Fields that input leaves empty get valid values.
func (m *Member) SubmitGuide(t testing.TB, id uuid.UUID, input api.GuideInput) Response {
	t.Helper()
	input.Type = cmp.Or(input.Type, api.GuideTypeExperience)
	input.Section = cmp.Or(input.Section, api.GuideSectionOther)
	input.Title = cmp.Or(input.Title, "雨季出门小经验")
	input.Body = cmp.Or(input.Body, "下午常有阵雨，随身带一件雨衣。")
	return m.Put(t, "/me/guides/"+id.String(), input)
}

// PublishGuide submits a new guide and has it approved, a second after the previous post.
func (s *Server) PublishGuide(t testing.TB, author *Member, input api.GuideInput) api.PostState {
	t.Helper()
	return s.publishSubmitted(t, author.SubmitGuide(t, uuid.New(), input))
}

// GetGuide returns a guide that the caller can see.
func (c *Client) GetGuide(t testing.TB, id uuid.UUID) api.Guide {
	t.Helper()
	return DecodeJSON[api.Guide](t, c.Get(t, "/guides/"+id.String()))
}

// SubmitComment sends text as the comment id on a guide.
func (m *Member) SubmitComment(t testing.TB, id, guideID uuid.UUID, text string) Response {
	t.Helper()
	return m.Put(t, "/me/comments/"+id.String(), api.CommentInput{GuideID: guideID, Text: text})
}

// PublishComment submits a new comment and has it approved, a second after the previous post.
func (s *Server) PublishComment(t testing.TB, author *Member, guideID uuid.UUID, text string) api.PostState {
	t.Helper()
	return s.publishSubmitted(t, author.SubmitComment(t, uuid.New(), guideID, text))
}

// publishSubmitted advances the clock first, so that lists have a defined order.
func (s *Server) publishSubmitted(t testing.TB, submission Response) api.PostState {
	t.Helper()
	s.Clock.Advance(time.Second)
	return s.PublishPost(t, DecodeJSON[api.PostState](t, submission))
}
