package housing

import (
	"cmp"
	"context"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/contact"
	"jianlin/server/internal/platform/searchtext"
	"jianlin/server/internal/platform/textlimit"
)

var intentLabels = map[post.Kind]map[api.Deal]string{
	post.KindPersonalListing: {api.DealRent: "出租", api.DealSale: "出售"},
	post.KindWantedListing:   {api.DealRent: "求租", api.DealSale: "求购"},
}

// SubmitUserListing creates or edits the signed-in member's listing id, which then awaits moderation.
func (s *Service) SubmitUserListing(ctx context.Context, id uuid.UUID, input api.UserListingInput) (post.Post, error) {
	input, err := normalizeInput(input)
	if err != nil {
		return post.Post{}, err
	}
	area, err := s.catalog.ResolveArea(ctx, input.Property.AreaID)
	if err != nil {
		return post.Post{}, err
	}
	property := NewProperty(input.Property, area)
	if !input.IsWanted && property.isHome() && property.Bedrooms == nil {
		return post.Post{}, apierror.InvalidField("property.bedrooms", "required")
	}

	kind := toPostKind(input.IsWanted)
	intentLabel := intentLabels[kind][property.Deal]
	detail := UserListingDetail{
		PostID:      id,
		Property:    property,
		ContactName: input.ContactName,
		Phone:       input.Phone,
		Telegram:    api.GetValue(input.Telegram),
	}
	// Visitors search too, so the index holds only what they may read.
	detail.Tokens = searchtext.NewTokens(searchtext.Document{
		Names:    []string{contact.MaskText(input.Title, detail.Telegram)},
		Keywords: append(property.ListKeywords(area), intentLabel),
		Body:     []string{contact.MaskText(input.Description, detail.Telegram)},
	})
	return s.posts.Submit(ctx, post.Submission{
		ID:       id,
		Kind:     kind,
		Title:    input.Title,
		Subtitle: strings.Join([]string{intentLabel, property.formatPrice(), area.Name}, " · "),
		Body:     input.Description,
		ImageIDs: input.ImageIds,
		Fields:   buildModerationFields(intentLabel, detail, area),
		Detail:   &detail,
	})
}

func normalizeInput(input api.UserListingInput) (api.UserListingInput, error) {
	var titleErr, descriptionErr, nameErr, phoneErr error
	input.Title, titleErr = textlimit.Trim("title", input.Title, 4, 40)
	input.Description, descriptionErr = textlimit.Trim("description", input.Description, 10, 2000)
	input.ContactName, nameErr = textlimit.Trim("contactName", input.ContactName, 1, 20)
	input.Phone, phoneErr = contact.ParsePhone("phone", input.Phone)
	username, telegramErr := contact.ParseOptionalTelegram("telegram", api.GetValue(input.Telegram))
	input.Telegram = api.OmitZero(username)
	return input, cmp.Or(titleErr, descriptionErr, nameErr, phoneErr, telegramErr)
}

func buildModerationFields(intentLabel string, detail UserListingDetail, area catalog.Area) []post.Field {
	var size string
	if detail.SizeM2 != nil {
		size = strconv.FormatFloat(*detail.SizeM2, 'f', -1, 64) + "㎡"
	}
	return post.OmitEmptyFields([]post.Field{
		{Label: "供求", Value: intentLabel},
		{Label: "类型", Value: propertyTypeLabels[detail.PropertyType]},
		{Label: "区域", Value: area.City.Name + " · " + area.Name},
		{Label: "户型", Value: detail.formatLayout()},
		{Label: "面积", Value: size},
		{Label: "价格", Value: detail.formatPrice()},
		{Label: "联系人", Value: detail.ContactName},
		{Label: "电话", Value: detail.Phone},
		{Label: "Telegram", Value: detail.Telegram},
	})
}
