package merchantadmin

import (
	"github.com/google/uuid"

	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/shop"
	"jianlin/server/internal/platform/contentversion"
)

func computeProfileVersion(target merchant.Merchant) string {
	return contentversion.Compute(shop.ReadProfile(&target))
}

func computeOwnerVersion(ownerID *uuid.UUID) string {
	return contentversion.Compute(ownerID)
}
