package support

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/contact"
	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/phone"
	"jianlin/server/internal/platform/textlimit"
)

const maxWeChatIDLength = 40

// ListChannels returns the channels in display order. There are none until the staff add some.
func (s *Service) ListChannels(ctx context.Context) ([]Channel, error) {
	return loadChannels(s.db.WithContext(ctx))
}

func loadChannels(db *gorm.DB) ([]Channel, error) {
	channels := []Channel{}
	err := db.Order("sort_order").Find(&channels).Error
	return channels, err
}

// replaceChannels makes inputs the complete list of channels.
func (s *Service) replaceChannels(ctx context.Context, inputs []api.SupportChannel, baseVersion *string) ([]Channel, error) {
	channels := make([]Channel, len(inputs))
	for index, input := range inputs {
		value, err := normalizeChannelValue(input)
		if err != nil {
			return nil, apierror.InvalidField(fmt.Sprintf("items.%d.value", index), "format")
		}
		channels[index] = Channel{SortOrder: index, Kind: input.Kind, Value: value, Note: strings.TrimSpace(api.GetValue(input.Note))}
	}
	summary := strings.Join(api.MapItems(channels, func(channel Channel) string { return channel.Value }), "、")

	return channels, s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "support_channels"); err != nil {
			return err
		}
		stored, err := loadChannels(tx)
		if err != nil {
			return err
		}
		if isRetry, err := contentversion.CheckSave(baseVersion, contentversion.Compute(stored), contentversion.Compute(channels)); isRetry || err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM support_channels").Error; err != nil {
			return err
		}
		if len(channels) > 0 {
			if err := tx.Create(channels).Error; err != nil {
				return err
			}
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "support_channels.update", Summary: summary})
	})
}

func normalizeChannelValue(input api.SupportChannel) (string, error) {
	switch input.Kind {
	case api.SupportChannelKindPhone:
		return phone.Normalize(input.Value)
	case api.SupportChannelKindTelegram:
		return contact.NormalizeTelegram(input.Value)
	case api.SupportChannelKindEmail:
		return account.NormalizeEmail(input.Value)
	default:
		return textlimit.Trim("value", input.Value, 1, maxWeChatIDLength)
	}
}
