// Package guide holds editorial guides, members' experiences and questions, and their useful votes.
package guide

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/searchtext"
)

const (
	tableName      = "guides"
	minTitleLength = 4
	maxTitleLength = 50
	excerptLength  = 80
)

// Guide is the detail row of a guide post.
type Guide struct {
	PostID uuid.UUID `gorm:"primaryKey"`
	// SavedAt is the time of the last edit. It is stored here so that one index covers a filter and its sort.
	SavedAt     time.Time `gorm:"autoUpdateTime"`
	UsefulCount int       `gorm:"->"`
	ScoreBonus  int
	// Score is UsefulCount + ScoreBonus, the key of the recommended sort.
	Score   int `gorm:"->"`
	Type    api.GuideType
	Section api.GuideSection
	// CityID is nil for a nationwide guide.
	CityID *api.CityID
	// Blocks and Links are empty unless the guide is editorial.
	Blocks []api.GuideBlock `gorm:"serializer:json"`
	Links  []api.GuideLink  `gorm:"serializer:json"`
	searchtext.Tokens
}

// guideRow is a guide with its post.
type guideRow struct {
	post.Post
	Guide
}

// The token columns are large, and no response needs them.
var (
	summaryColumns = []string{"saved_at", "useful_count", "score", "type", "section", "city_id"}
	detailColumns  = []string{"saved_at", "useful_count", "type", "section", "city_id", "blocks", "links"}
)

type usefulVote struct {
	GuideID uuid.UUID `gorm:"primaryKey"`
	UserID  uuid.UUID `gorm:"primaryKey"`
}

// The names below are shown to moderators and in "my posts", and a section's name is searchable.
var (
	typeNames = map[api.GuideType]string{
		api.GuideTypeExperience: "经验",
		api.GuideTypeQuestion:   "提问",
	}
	sectionNames = map[api.GuideSection]string{
		api.GuideSectionVisa:       "签证",
		api.GuideSectionWorkPermit: "劳工证",
		api.GuideSectionDriving:    "驾照",
		api.GuideSectionBusiness:   "公司税务",
		api.GuideSectionCustoms:    "海关物流",
		api.GuideSectionTelecom:    "手机网络",
		api.GuideSectionBanking:    "银行",
		api.GuideSectionUtilities:  "租房水电",
		api.GuideSectionHealth:     "医疗保险",
		api.GuideSectionEducation:  "子女教育",
		api.GuideSectionSafety:     "安全求助",
		api.GuideSectionOther:      "生活日常",
	}
)

func buildTokens(section api.GuideSection, title string, texts ...string) searchtext.Tokens {
	return searchtext.NewTokens(searchtext.Document{Names: []string{title}, Keywords: []string{sectionNames[section]}, Body: texts})
}
