package merchant

import (
	"slices"
	"strings"

	"jianlin/server/content"
	"jianlin/server/internal/platform/searchtext"
)

// synonyms maps the Chinese name of a brand or a dish to its normalized Latin spellings, so that 星巴克 finds a
// merchant that is listed only as Starbucks.
type synonyms map[string][]string

func loadSynonyms() (synonyms, error) {
	return content.ReadJSON[synonyms]("search-synonyms.json")
}

func (s synonyms) findChineseNames(name string) []string {
	words := " " + searchtext.Normalize(name) + " "
	var chineseNames []string
	for chineseName, spellings := range s {
		if slices.ContainsFunc(spellings, func(spelling string) bool { return strings.Contains(words, " "+spelling+" ") }) {
			chineseNames = append(chineseNames, chineseName)
		}
	}
	return chineseNames
}

func buildDocument(merchant *Merchant, taxonomy taxonomy, synonyms synonyms) searchtext.Document {
	document := searchtext.Document{
		Names:    []string{merchant.Name, merchant.EnglishName, merchant.KhmerName},
		Keywords: append(synonyms.findChineseNames(merchant.Name), merchant.Scope),
		LabelIDs: taxonomy.listLabelIDs(merchant),
	}
	for _, product := range merchant.Products {
		document.Keywords = append(document.Keywords, product.Name)
	}
	return document
}
