package policy

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/identity"
)

// Service reads, accepts and publishes versions.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// getLatestVersion returns the version in force.
func (s *Service) getLatestVersion(ctx context.Context) (Version, error) {
	var version Version
	err := s.db.WithContext(ctx).Order("version DESC").Take(&version).Error
	return version, err
}

// acceptVersion records the caller's acceptance, unless a later version replaced the one that they read.
func (s *Service) acceptVersion(ctx context.Context, number int) error {
	db := s.db.WithContext(ctx)
	latestNumber, err := GetLatestVersionNumber(db)
	if err != nil {
		return err
	}
	if number != latestNumber {
		return newStaleVersionError(latestNumber, number)
	}
	return db.Table("users").Where("id = ?", identity.MustGetUser(ctx).ID).Update("policy_version_accepted", number).Error
}

// publishVersion adds the next version, which every member must accept before posting again.
func (s *Service) publishVersion(ctx context.Context, publication api.PolicyPublication) (Version, error) {
	version := Version{
		Number:        publication.Version,
		Agreement:     publication.Agreement,
		PrivacyPolicy: publication.PrivacyPolicy,
		ChangeSummary: strings.TrimSpace(publication.ChangeSummary),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "policy"); err != nil {
			return err
		}
		latestNumber, err := GetLatestVersionNumber(tx)
		if err != nil {
			return err
		}
		if version.Number <= latestNumber {
			version, err = loadRetriedVersion(tx, version)
			return err
		}
		if version.Number != latestNumber+1 {
			return newStaleVersionError(latestNumber+1, version.Number)
		}
		if err := tx.Create(&version).Error; err != nil {
			return err
		}
		entry := audit.Entry{Action: "policy.publish", TargetID: strconv.Itoa(version.Number), Summary: version.ChangeSummary}
		return audit.Record(ctx, tx, entry)
	})
	return version, err
}

// loadRetriedVersion returns the published version with the number of submitted, or a 409 if their texts differ.
func loadRetriedVersion(tx *gorm.DB, submitted Version) (Version, error) {
	var published Version
	if err := tx.Take(&published, "version = ?", submitted.Number).Error; err != nil {
		return Version{}, fmt.Errorf("load policy version %d: %w", submitted.Number, err)
	}
	if published.Agreement != submitted.Agreement || published.PrivacyPolicy != submitted.PrivacyPolicy ||
		published.ChangeSummary != submitted.ChangeSummary {
		return Version{}, apierror.Conflict("stale_version", fmt.Sprintf("version %d is published with another text", submitted.Number))
	}
	return published, nil
}

func newStaleVersionError(expected, actual int) error {
	return apierror.Conflict("stale_policy_version", fmt.Sprintf("version must be %d, received %d", expected, actual))
}
