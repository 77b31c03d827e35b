package merchant

import (
	"slices"
	"strings"

	"jianlin/server/internal/platform/searchtext"
)

// synonyms is the content of search-synonyms.json.
type synonyms struct {
	// Categories maps a category id to its everyday names, so that 理发 finds 美容美发.
	Categories map[string][]string
	// Names maps a Chinese name to its normalized Latin spellings, so that 星巴克 finds a merchant listed as Starbucks.
	Names map[string][]string
}

func (s synonyms) findChineseNames(name string) []string {
	words := " " + searchtext.Normalize(name) + " "
	var chineseNames []string
	for chineseName, spellings := range s.Names {
		if slices.ContainsFunc(spellings, func(spelling string) bool { return strings.Contains(words, " "+spelling+" ") }) {
			chineseNames = append(chineseNames, chineseName)
		}
	}
	return chineseNames
}

func buildDocument(merchant *Merchant, taxonomy taxonomy) searchtext.Document {
	document := searchtext.Document{
		Names:    []string{merchant.Name, merchant.EnglishName, merchant.KhmerName},
		Keywords: append(taxonomy.synonyms.findChineseNames(merchant.Name), merchant.Scope),
		LabelIDs: taxonomy.listLabelIDs(merchant),
	}
	for _, product := range merchant.Products {
		document.Keywords = append(document.Keywords, product.Name)
	}
	return document
}
