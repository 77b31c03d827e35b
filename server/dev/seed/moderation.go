package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/notification"
)

type demoReport struct {
	api.ReportInput
	// Target is a post's title, a merchant's name or a nickname.
	Target   string
	HoursAgo int
}

var reportTargetQueries = map[api.ReportTargetType]string{
	api.ReportTargetTypePost:     "SELECT id FROM posts WHERE title = ?",
	api.ReportTargetTypeMerchant: "SELECT id FROM merchants WHERE name = ?",
	api.ReportTargetTypeUser:     "SELECT id FROM users WHERE nickname = ?",
}

func seedReports(ctx context.Context, environment environment) error {
	rows, err := readData[[]demoReport](environment, "reports.json")
	if err != nil {
		return err
	}
	now := environment.clock.Now()
	for _, row := range rows {
		if err := environment.tx.Raw(reportTargetQueries[row.TargetType], row.Target).Row().Scan(&row.TargetID); err != nil {
			return fmt.Errorf("find the reported %s %q: %w", row.TargetType, row.Target, err)
		}
		row.InstallationID = uuid.New()
		environment.clock.Set(now.Add(-time.Duration(row.HoursAgo) * time.Hour))
		if err := environment.services.Report.CreateReport(ctx, row.ReportInput); err != nil {
			return fmt.Errorf("report %q: %w", row.Target, err)
		}
	}
	return nil
}

// markOldNotificationsRead leaves only the results of the last two days unread.
func markOldNotificationsRead(_ context.Context, environment environment) error {
	cutoff := environment.clock.Now().AddDate(0, 0, -2)
	return environment.tx.Model(&notification.Notification{}).Where("created_at < ?", cutoff).Update("is_read", true).Error
}
