package guide

import (
	"fmt"
	"slices"
	"strings"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/textlimit"
	"jianlin/server/internal/platform/weblink"
)

const (
	maxBlockTextLength = 1000
	maxItemTitleLength = 100
)

var blockTypesWithItems = []api.GuideBlockType{api.GuideBlockTypeSteps, api.GuideBlockTypeChecklist, api.GuideBlockTypeFacts}

// normalizeEach calls normalize for each value with its field path, such as "blocks.2", and stops at the first error.
func normalizeEach[T any](field string, values []T, normalize func(field string, value T) (T, error)) ([]T, error) {
	normalized := make([]T, len(values))
	for index, value := range values {
		var err error
		if normalized[index], err = normalize(fmt.Sprintf("%s.%d", field, index), value); err != nil {
			return nil, err
		}
	}
	return normalized, nil
}

func normalizeBlock(field string, block api.GuideBlock) (api.GuideBlock, error) {
	text, err := textlimit.Trim(field+".text", block.Text, 1, maxBlockTextLength)
	if err != nil {
		return api.GuideBlock{}, err
	}
	items := api.GetValue(block.Items)
	if slices.Contains(blockTypesWithItems, block.Type) {
		items, err = normalizeItems(field+".items", items)
		return api.GuideBlock{Type: block.Type, Text: text, Items: &items}, err
	}
	if len(items) > 0 {
		return api.GuideBlock{}, apierror.InvalidField(field+".items", "maxItems")
	}
	return api.GuideBlock{Type: block.Type, Text: text}, nil
}

func normalizeItems(field string, items []api.GuideBlockItem) ([]api.GuideBlockItem, error) {
	if len(items) == 0 {
		return nil, apierror.InvalidField(field, "minItems")
	}
	normalized, err := normalizeEach(field, items, normalizeItem)
	if err != nil {
		return nil, err
	}
	// The app stores a checked item by its title, so that reordering a checklist keeps the reader's progress.
	seenTitles := map[string]bool{}
	for _, item := range normalized {
		if seenTitles[item.Title] {
			return nil, apierror.InvalidField(field, "uniqueItems")
		}
		seenTitles[item.Title] = true
	}
	return normalized, nil
}

func normalizeItem(field string, item api.GuideBlockItem) (api.GuideBlockItem, error) {
	title, err := textlimit.Trim(field+".title", item.Title, 1, maxItemTitleLength)
	return api.GuideBlockItem{Title: title, Detail: api.OmitZero(strings.TrimSpace(api.GetValue(item.Detail)))}, err
}

func normalizeLink(field string, link api.GuideLink) (api.GuideLink, error) {
	title, err := textlimit.Trim(field+".title", link.Title, 1, maxItemTitleLength)
	if err != nil {
		return api.GuideLink{}, err
	}
	linkURL, err := weblink.Parse(field+".url", link.URL)
	if err != nil {
		return api.GuideLink{}, err
	}
	return api.GuideLink{Title: title, URL: linkURL.String(), Official: link.Official}, nil
}

// listTexts returns every string of the blocks, for the text index.
func listTexts(blocks []api.GuideBlock) []string {
	var texts []string
	for _, block := range blocks {
		texts = append(texts, block.Text)
		for _, item := range api.GetValue(block.Items) {
			texts = append(texts, item.Title, api.GetValue(item.Detail))
		}
	}
	return texts
}
