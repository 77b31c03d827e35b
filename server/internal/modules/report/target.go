package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
)

// targetQueries select the columns of targetRow for each type of target that is not a post.
var targetQueries = map[api.ReportTargetType]string{
	api.ReportTargetTypeUser: `SELECT nickname AS title, id AS poster_id FROM users WHERE id = ?`,
	api.ReportTargetTypeMerchant: `
		SELECT name AS title, owner_id AS poster_id,
			concat_ws(chr(10), nullif(address, ''), nullif(array_to_string(phones, ' '), ''), nullif(intro, ''), nullif(scope, '')) AS body,
			coalesce(cover, '[]') || ambience_images || menu_images AS images
		FROM merchants WHERE id = ? AND status = 'active'`,
	api.ReportTargetTypeAttraction:    `SELECT name AS title, intro AS body FROM attractions WHERE id = ? AND NOT is_hidden`,
	api.ReportTargetTypeAgencyListing: `SELECT title, description AS body FROM agency_listings WHERE id = ?`,
}

type targetRow struct {
	Title    string
	Body     string
	Images   media.Images
	PosterID *uuid.UUID
}

type target struct {
	snapshot Snapshot
	posterID *uuid.UUID
}

func loadTarget(tx *gorm.DB, targetType api.ReportTargetType, id uuid.UUID, now time.Time) (target, error) {
	if targetType == api.ReportTargetTypePost {
		// The reporter's blocks do not apply, so that blocking first does not prevent a report.
		var reported post.Post
		result := tx.Scopes(post.VisibleTo(uuid.Nil, now)).Where("id = ?", id).Find(&reported)
		return target{snapshot: BuildSnapshot(reported), posterID: reported.AuthorID}, checkTargetFound(result, targetType)
	}
	var row targetRow
	result := tx.Raw(targetQueries[targetType], id).Scan(&row)
	snapshot := Snapshot{Title: row.Title, Body: row.Body, Images: row.Images}
	return target{snapshot: snapshot, posterID: row.PosterID}, checkTargetFound(result, targetType)
}

func checkTargetFound(result *gorm.DB, targetType api.ReportTargetType) error {
	if result.Error != nil {
		return fmt.Errorf("load the reported %s: %w", targetType, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.NotFound(string(targetType))
	}
	return nil
}
