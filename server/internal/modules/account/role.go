package account

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/identity"
)

// GrantRole gives role to the account with the email address or phone number identifier.
func GrantRole(ctx context.Context, db *gorm.DB, identifier string, role identity.Role) (User, error) {
	if role != identity.RoleMember && role != identity.RoleModerator {
		return User{}, fmt.Errorf("role must be member or moderator, received %q", role)
	}
	normalize := normalizePhone
	if strings.Contains(identifier, "@") {
		normalize = NormalizeEmail
	}
	normalized, err := normalize(identifier)
	if err != nil {
		return User{}, fmt.Errorf("account must be an email address or a phone number, received %q", identifier)
	}

	var user User
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&user).Clauses(clause.Returning{}).Where("? IN (email, phone)", normalized).Update("role", role)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return fmt.Errorf("no account has %s; sign up in the app first", normalized)
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "user.grant_role", TargetID: user.ID.String(), Summary: string(role)})
	})
	return user, err
}
