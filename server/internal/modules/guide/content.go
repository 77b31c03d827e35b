package guide

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/database"
)

// launchSlugs name the files of content/guides, in the order in which the guides are listed until they have votes.
var launchSlugs = []string{
	"visa-extension", "work-permit", "driving-licence", "bank-account", "sim-registration", "lost-documents", "police-help",
	"company-registration", "tax-filing", "customs", "medical-insurance", "school-enrolment", "utilities-transfer",
}

type launchGuide struct {
	Slug string
	api.EditorialGuideInput
}

// DeriveLaunchID returns the id that the launch guide with this slug has in every database.
func DeriveLaunchID(slug string) uuid.UUID {
	return content.DeriveID("guide:" + slug)
}

// InsertLaunchContent publishes each launch guide once.
func InsertLaunchContent(tx *gorm.DB) error {
	// Among guides with equal scores, the one saved last is listed first.
	for _, slug := range slices.Backward(launchSlugs) {
		if err := database.RunOnce(tx, "guide:"+slug, func() error { return insertLaunchGuide(tx, slug) }); err != nil {
			return err
		}
	}
	return nil
}

func insertLaunchGuide(tx *gorm.DB, slug string) error {
	guide, err := content.ReadJSON[launchGuide]("guides/" + slug + ".json")
	if err != nil {
		return err
	}
	submission, err := buildEditorialSubmission(DeriveLaunchID(guide.Slug), guide.EditorialGuideInput)
	if err != nil {
		return err
	}
	_, err = post.SaveEditorial(tx, uuid.Nil, submission, tx.NowFunc())
	return err
}
