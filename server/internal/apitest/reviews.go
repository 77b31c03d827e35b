package apitest

import (
	"cmp"
	"testing"

	"github.com/google/uuid"

	"jianlin/server/api"
)

// SubmitReview sends input under a new id. It defaults to a five-star review of a merchant.
func (m *Member) SubmitReview(t testing.TB, input api.ReviewInput) Response {
	t.Helper()
	input.TargetType = cmp.Or(input.TargetType, api.ReviewTargetTypeMerchant)
	input.Stars = cmp.Or(input.Stars, 5)
	input.Text = cmp.Or(input.Text, "味道很好，还会再来")
	return m.Put(t, "/me/reviews/"+uuid.NewString(), input)
}

// PublishReview submits a review and has it approved, a second after the previous post.
func (s *Server) PublishReview(t testing.TB, author *Member, input api.ReviewInput) api.PostState {
	t.Helper()
	return s.publishSubmitted(t, author.SubmitReview(t, input))
}

// BuildMerchantReview returns a valid review of the merchant.
func BuildMerchantReview(merchantID uuid.UUID, stars int) api.ReviewInput {
	return api.ReviewInput{TargetType: api.ReviewTargetTypeMerchant, TargetID: merchantID, Stars: stars, Text: "味道不错"}
}
