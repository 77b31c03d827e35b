// Package shop lets members claim, onboard and edit merchants. Each application is a post that stays private;
// approval applies it to the merchant.
package shop

import (
	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
)

const tableName = "shop_applications"

// Detail is the part of an application that the posts table does not hold.
type Detail struct {
	PostID uuid.UUID `gorm:"primaryKey"`
	// ProfileChanges is nil for a claim. For an onboarding it is the difference from an empty profile.
	ProfileChanges profileChanges `gorm:"serializer:json"`
	// Evidence is nil for an edit.
	Evidence *api.ShopEvidence `gorm:"serializer:json"`
}

// TableName names the table for GORM.
func (Detail) TableName() string {
	return tableName
}

type application struct {
	post.Post
	Detail
}
