package classified

import (
	"cmp"
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/contact"
	"jianlin/server/internal/platform/searchtext"
	"jianlin/server/internal/platform/textlimit"
)

// dollarAmountPattern matches an amount or a range that names no currency other than the dollar, such as 800-1,200/月.
var dollarAmountPattern = regexp.MustCompile(`^\$? ?(\d[\d,.]*(?:[-~]\d[\d,.]*)?(?:/\p{Han}{1,2})?)$`)

// Submit creates, edits or resubmits the signed-in member's classified.
func (s *Service) Submit(ctx context.Context, id uuid.UUID, input api.ClassifiedInput) (post.Post, error) {
	title, titleErr := textlimit.Trim("title", input.Title, 4, 40)
	body, bodyErr := textlimit.Trim("body", input.Body, 10, 2000)
	detail, detailErr := parseDetail(id, input)
	if err := cmp.Or(titleErr, bodyErr, detailErr); err != nil {
		return post.Post{}, err
	}
	city, err := catalog.LoadCity(s.db.WithContext(ctx), input.City)
	if err != nil {
		return post.Post{}, err
	}
	detail.Tokens = searchtext.NewTokens(searchtext.Document{
		Names:    []string{title},
		Keywords: []string{categoryLabels[detail.Category].name, city.Name, detail.Employer},
		Body:     []string{body, detail.Workplace},
	})
	return s.posts.Submit(ctx, post.Submission{
		ID:       id,
		Kind:     post.KindClassified,
		Title:    title,
		Subtitle: detail.PriceText,
		Body:     body,
		ImageIDs: input.ImageIds,
		Fields:   buildFields(detail, city.Name),
		Detail:   &detail,
	})
}

func parseDetail(id uuid.UUID, input api.ClassifiedInput) (Detail, error) {
	detail := Detail{PostID: id, Category: input.Category, CityID: input.City}
	var employerErr, workplaceErr, priceErr, contactErr error
	minPriceLength := 0
	if input.Category == api.ClassifiedCategoryJob {
		minPriceLength = 1
		detail.Employer, employerErr = textlimit.Trim("employer", api.GetValue(input.Employer), 2, 40)
		detail.Workplace, workplaceErr = textlimit.Trim("workplace", api.GetValue(input.Workplace), 4, 80)
	}
	detail.PriceText, priceErr = textlimit.Trim("priceText", normalizePrice(api.GetValue(input.PriceText)), minPriceLength, 30)
	detail.Phone, detail.Telegram, contactErr = parseContact(api.GetValue(input.Phone), api.GetValue(input.Telegram))
	return detail, cmp.Or(employerErr, workplaceErr, priceErr, contactErr)
}

// normalizePrice writes a bare amount in dollars and leaves any other text, such as 面议, as typed.
func normalizePrice(text string) string {
	if match := dollarAmountPattern.FindStringSubmatch(strings.TrimSpace(norm.NFKC.String(text))); match != nil {
		return "$" + match[1]
	}
	return text
}

func parseContact(phoneText, telegramText string) (number, username string, err error) {
	number, phoneErr := contact.ParseOptionalPhone("phone", phoneText)
	username, telegramErr := contact.ParseOptionalTelegram("telegram", telegramText)
	if err := cmp.Or(phoneErr, telegramErr); err != nil {
		return "", "", err
	}
	if number == "" && username == "" {
		return "", "", apierror.InvalidField("phone", "required")
	}
	return number, username, nil
}

func buildFields(detail Detail, cityName string) []post.Field {
	labels := categoryLabels[detail.Category]
	return post.OmitEmptyFields([]post.Field{
		{Label: "类别", Value: labels.name},
		{Label: "城市", Value: cityName},
		{Label: "招聘单位", Value: detail.Employer},
		{Label: "工作地点", Value: detail.Workplace},
		{Label: labels.price, Value: detail.PriceText},
		{Label: "电话", Value: detail.Phone},
		{Label: "Telegram", Value: detail.Telegram},
	})
}
