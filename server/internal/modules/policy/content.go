package policy

import (
	"gorm.io/gorm"

	"jianlin/server/content"
	"jianlin/server/internal/platform/database"
)

// InsertLaunchContent publishes the first version.
func InsertLaunchContent(tx *gorm.DB) error {
	agreement, err := content.Files.ReadFile("policies/agreement.md")
	if err != nil {
		return err
	}
	privacyPolicy, err := content.Files.ReadFile("policies/privacy.md")
	if err != nil {
		return err
	}
	version := Version{Number: 1, Agreement: string(agreement), PrivacyPolicy: string(privacyPolicy), ChangeSummary: "首次发布"}
	return database.InsertOnce(tx, "policy:1", &version)
}
