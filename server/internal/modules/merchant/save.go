package merchant

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/searchtext"
)

// writeBatchSize keeps one statement under PostgreSQL's 65,535 parameters.
const writeBatchSize = 1000

// LoadForUpdate returns a merchant of any status with its products, locked until tx ends.
func LoadForUpdate(tx *gorm.DB, id uuid.UUID) (*Merchant, error) {
	return loadMerchant(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}

// Save inserts or replaces whole merchants with their products, and publishes their images.
// Nil Products keeps the stored products; an empty slice deletes them.
func Save(ctx context.Context, tx *gorm.DB, merchants ...*Merchant) error {
	if err := SaveProfiles(ctx, tx, merchants...); err != nil {
		return err
	}
	for _, merchant := range merchants {
		if err := replaceProducts(tx.WithContext(ctx), merchant); err != nil {
			return fmt.Errorf("save the products of merchant %s: %w", merchant.ID, err)
		}
		if err := media.PublishImages(tx.WithContext(ctx), merchant.ID, merchant.ListImages()); err != nil {
			return err
		}
	}
	return nil
}

// SaveProfiles is Save for a large batch in which no product or image changes. It writes every column, derives the
// search tokens, open minutes and correction terms, and fills in a zero ID, Status or JoinedAt.
func SaveProfiles(ctx context.Context, tx *gorm.DB, merchants ...*Merchant) error {
	if len(merchants) == 0 {
		return nil
	}
	tx = tx.WithContext(ctx)
	taxonomy, err := loadTaxonomy(ctx, tx)
	if err != nil {
		return err
	}
	if err := loadMissingProducts(tx, merchants); err != nil {
		return err
	}

	var searchableTexts []string
	for _, merchant := range merchants {
		if err := validateProfile(merchant, taxonomy); err != nil {
			return err
		}
		document := buildDocument(merchant, taxonomy)
		// Sequential ids make a list in id order read neighbouring table pages.
		merchant.ID = cmp.Or(merchant.ID, uuid.Must(uuid.NewV7()))
		merchant.Status = cmp.Or(merchant.Status, StatusActive)
		merchant.JoinedAt = cmp.Or(merchant.JoinedAt, tx.NowFunc())
		merchant.CityID = taxonomy.cityIDByArea[merchant.AreaID]
		merchant.OpenMinutes = merchant.Hours.FormatMultirange()
		merchant.Tokens = searchtext.NewTokens(document)

		searchableTexts = append(searchableTexts, slices.Concat(document.Names, document.Keywords)...)
		for _, labelID := range document.LabelIDs {
			searchableTexts = append(searchableTexts, taxonomy.labelsByID[labelID].Names...)
		}
	}

	upsert := tx.Omit(clause.Associations).Clauses(clause.OnConflict{UpdateAll: true})
	if err := upsert.CreateInBatches(merchants, writeBatchSize).Error; err != nil {
		return fmt.Errorf("save %d merchants: %w", len(merchants), err)
	}
	return saveCorrectionTerms(tx, searchableTexts)
}

func validateProfile(merchant *Merchant, taxonomy taxonomy) error {
	if err := merchant.Hours.Validate(); err != nil {
		return apierror.InvalidRequest(err.Error(), []apierror.Violation{{Field: "hours", Rule: "format"}})
	}
	return taxonomy.validateClassification(merchant)
}

func loadMerchant(query *gorm.DB, id uuid.UUID) (*Merchant, error) {
	var merchant Merchant
	err := query.Scopes(WithProducts).Take(&merchant, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.NotFound("merchant")
	}
	if err != nil {
		return nil, fmt.Errorf("load merchant %s: %w", id, err)
	}
	return &merchant, nil
}

func loadMissingProducts(tx *gorm.DB, merchants []*Merchant) error {
	merchantIDs := api.MapItems(merchants, func(merchant *Merchant) uuid.UUID { return merchant.ID })
	var products []Product
	if err := tx.Where("merchant_id IN ?", merchantIDs).Order("sort_order").Find(&products).Error; err != nil {
		return fmt.Errorf("load the products of %d merchants: %w", len(merchants), err)
	}
	productsByMerchant := map[uuid.UUID][]Product{}
	for _, product := range products {
		productsByMerchant[product.MerchantID] = append(productsByMerchant[product.MerchantID], product)
	}
	for _, merchant := range merchants {
		if merchant.Products == nil {
			merchant.Products = productsByMerchant[merchant.ID]
		}
	}
	return nil
}

func replaceProducts(tx *gorm.DB, merchant *Merchant) error {
	if err := tx.Delete(&Product{}, "merchant_id = ?", merchant.ID).Error; err != nil {
		return err
	}
	for index := range merchant.Products {
		product := &merchant.Products[index]
		product.ID = cmp.Or(product.ID, uuid.New())
		product.MerchantID = merchant.ID
		product.SortOrder = index
		product.Tokens = searchtext.NewTokens(searchtext.Document{Names: []string{product.Name}})
	}
	return tx.CreateInBatches(merchant.Products, writeBatchSize).Error
}
