package guide

import (
	"time"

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

// launchEditedAt is the update date that readers see. The date of the migration would overstate how current the text is.
var launchEditedAt = time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC)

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
	for index, slug := range launchSlugs {
		// Among guides with equal scores, the one saved last is listed first.
		savedAt := launchEditedAt.Add(-time.Duration(index) * time.Second)
		if err := database.RunOnce(tx, "guide:"+slug, func() error { return insertLaunchGuide(tx, slug, savedAt) }); err != nil {
			return err
		}
	}
	return nil
}

func insertLaunchGuide(tx *gorm.DB, slug string, savedAt time.Time) error {
	guide, err := content.ReadJSON[launchGuide]("guides/" + slug + ".json")
	if err != nil {
		return err
	}
	input, err := normalizeEditorial(guide.EditorialGuideInput)
	if err != nil {
		return err
	}
	submission := buildEditorialSubmission(DeriveLaunchID(guide.Slug), input)
	backdatedTx := tx.Session(&gorm.Session{NowFunc: func() time.Time { return savedAt }})
	_, err = post.SaveEditorial(backdatedTx, uuid.Nil, submission, savedAt)
	return err
}
