// Package policy keeps the versions of the user agreement and the privacy policy, and who has accepted which.
package policy

import (
	"time"

	"gorm.io/gorm"
)

// Version is one published edition of both documents. It never changes.
type Version struct {
	Number        int `gorm:"column:version"`
	Agreement     string
	PrivacyPolicy string
	ChangeSummary string
	PublishedAt   time.Time `gorm:"autoCreateTime"`
}

// TableName implements GORM's Tabler.
func (Version) TableName() string {
	return "policy_versions"
}

// GetLatestVersionNumber returns the version that a member must have accepted to post.
func GetLatestVersionNumber(db *gorm.DB) (int, error) {
	var number int
	err := db.Model(&Version{}).Select("max(version)").Scan(&number).Error
	return number, err
}
