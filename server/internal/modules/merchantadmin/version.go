package merchantadmin

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"

	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/shop"
	"jianlin/server/internal/platform/apierror"
)

// computeProfileVersion returns a digest that changes whenever the merchant's profile does, whoever changes it.
func computeProfileVersion(target *merchant.Merchant) string {
	encoded, _ := json.Marshal(shop.ReadProfile(target)) // A generated API type always encodes.
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:])
}

// checkProfileVersion keeps a form that was opened earlier from overwriting a later change.
func checkProfileVersion(target *merchant.Merchant, expectedVersion *string) error {
	if expectedVersion == nil || *expectedVersion == computeProfileVersion(target) {
		return nil
	}
	return apierror.New(http.StatusConflict, "stale_profile", "the profile has changed since profileVersion "+*expectedVersion)
}
