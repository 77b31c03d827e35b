package merchantimport

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
)

// storedMerchant holds what identifies a merchant of the database.
type storedMerchant struct {
	ID         uuid.UUID
	ExternalID string
	Name       string
	AreaID     string
	Address    string
	matchedRow *importRow
}

// branchKey is shared by the branches of one business in one area.
type branchKey struct{ name, areaID string }

// identityKey identifies a merchant that has no 编号.
type identityKey struct {
	branchKey
	address string
}

func buildIdentityKey(name, areaID, address string) identityKey {
	return identityKey{branchKey{foldIdentity(name), areaID}, foldIdentity(address)}
}

func (r *importRow) getIdentityKey() identityKey {
	return buildIdentityKey(r.Name, r.AreaID, r.Address)
}

// removeDuplicateRows reports and removes each row that repeats the 编号 of another, or that has
// no 编号 and repeats the name, area and address of another.
func removeDuplicateRows(rows []*importRow, report *report) []*importRow {
	rowsByExternalID := map[string]*importRow{}
	rowsByIdentity := map[identityKey]*importRow{}
	for _, row := range slices.Backward(rows) {
		rowsByExternalID[foldExternalID(row.ExternalID)] = row
		key := row.getIdentityKey()
		if other := rowsByIdentity[key]; other == nil || other.ExternalID == "" {
			rowsByIdentity[key] = row
		}
	}
	return slices.DeleteFunc(rows, func(row *importRow) bool {
		original := rowsByExternalID[foldExternalID(row.ExternalID)]
		if row.ExternalID == "" {
			original = rowsByIdentity[row.getIdentityKey()]
		}
		if original != row {
			report.addError(buildDuplicateIssue(row, original))
		}
		return original != row
	})
}

// matcher pairs rows with stored merchants.
type matcher struct {
	byExternalID map[string]*storedMerchant
	byIdentity   map[identityKey][]*storedMerchant
	byBranch     map[branchKey][]*storedMerchant
	report       *report
}

func loadMatcher(tx *gorm.DB, report *report) (*matcher, error) {
	var merchants []*storedMerchant
	err := tx.Model(&merchant.Merchant{}).Select("id, coalesce(external_id, '') AS external_id, name, area_id, address").Scan(&merchants).Error
	if err != nil {
		return nil, fmt.Errorf("load merchant identities: %w", err)
	}
	loaded := &matcher{
		byExternalID: map[string]*storedMerchant{},
		byIdentity:   map[identityKey][]*storedMerchant{},
		byBranch:     map[branchKey][]*storedMerchant{},
		report:       report,
	}
	for _, stored := range merchants {
		if stored.ExternalID != "" {
			loaded.byExternalID[foldExternalID(stored.ExternalID)] = stored
		}
		key := buildIdentityKey(stored.Name, stored.AreaID, stored.Address)
		loaded.byIdentity[key] = append(loaded.byIdentity[key], stored)
		loaded.byBranch[key.branchKey] = append(loaded.byBranch[key.branchKey], stored)
	}
	return loaded, nil
}

// matchRows sets the match of each row that describes a stored merchant. Stronger evidence is
// used for all rows first, so that the order of the rows does not change the result.
func (m *matcher) matchRows(rows []*importRow) {
	for _, resolveRow := range []func(*importRow) (isResolved bool){m.matchByExternalID, m.matchByIdentity, m.matchByBranch} {
		rows = slices.DeleteFunc(slices.Clone(rows), resolveRow)
	}
}

func (m *matcher) matchByExternalID(row *importRow) (isResolved bool) {
	stored, exists := m.byExternalID[foldExternalID(row.ExternalID)]
	return exists && m.assignMatch(row, []*storedMerchant{stored})
}

// matchByIdentity also lets a row give its new 编号 to a merchant that has none.
func (m *matcher) matchByIdentity(row *importRow) (isResolved bool) {
	return m.assignMatch(row, filterMerchants(m.byIdentity[row.getIdentityKey()], func(stored *storedMerchant) bool {
		return row.ExternalID == "" || stored.ExternalID == ""
	}))
}

// matchByBranch handles the same name and area where no address tells the two apart.
func (m *matcher) matchByBranch(row *importRow) (isResolved bool) {
	key := row.getIdentityKey()
	if row.ExternalID == "" && row.Address == "" {
		return m.assignMatch(row, m.byBranch[key.branchKey])
	}
	mayBeStored := slices.ContainsFunc(m.byBranch[key.branchKey], func(stored *storedMerchant) bool {
		return stored.matchedRow == nil && (row.Address == "" || stored.Address == "" || foldIdentity(stored.Address) == key.address)
	})
	switch {
	case mayBeStored && row.ExternalID == "":
		m.report.addError(buildRowIssue(row, api.ImportCodeAmbiguousMatch))
	case mayBeStored:
		m.report.addWarning(buildRowIssue(row, api.ImportCodePossibleDuplicate))
	}
	return mayBeStored
}

func (m *matcher) assignMatch(row *importRow, candidates []*storedMerchant) (isResolved bool) {
	switch {
	case len(candidates) == 0:
		return false
	case len(candidates) > 1:
		m.report.addError(buildRowIssue(row, api.ImportCodeAmbiguousMatch))
	case candidates[0].matchedRow != nil:
		m.report.addError(buildDuplicateIssue(row, candidates[0].matchedRow))
	default:
		row.match, candidates[0].matchedRow = candidates[0], row
	}
	return true
}

func filterMerchants(merchants []*storedMerchant, isKept func(*storedMerchant) bool) []*storedMerchant {
	return slices.DeleteFunc(slices.Clone(merchants), func(stored *storedMerchant) bool { return !isKept(stored) })
}
