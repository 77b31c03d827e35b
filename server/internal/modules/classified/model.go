// Package classified holds second-hand, job and wanted posts.
package classified

import (
	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/searchtext"
)

const tableName = "classifieds"

// Detail is the part of a classified that the posts table does not hold. An absent text is empty.
type Detail struct {
	PostID    uuid.UUID `gorm:"primaryKey"`
	Category  api.ClassifiedCategory
	CityID    api.CityID
	PriceText string
	// Employer and Workplace are set only for a job.
	Employer  string
	Workplace string
	Phone     string
	Telegram  string
	searchtext.Tokens
}

// TableName names the table for GORM.
func (Detail) TableName() string {
	return tableName
}

// Classified is a post joined with its detail.
type Classified struct {
	post.Post
	Detail
}

// categoryLabels are the Chinese names of each category and of its price, for moderators and for search.
var categoryLabels = map[api.ClassifiedCategory]struct{ name, price string }{
	api.ClassifiedCategorySecondhand: {name: "二手", price: "价格"},
	api.ClassifiedCategoryJob:        {name: "招聘", price: "薪资"},
	api.ClassifiedCategoryWanted:     {name: "求购", price: "预算"},
}
