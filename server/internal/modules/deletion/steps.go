package deletion

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Reference is a column with a foreign key to users. Each one is in one of the two lists below, whatever its
// ON DELETE action, so that what happens to a table is always a decision. A test compares the lists with the schema.
type Reference struct {
	Table  string
	Column string
}

// ListOwnedReferences returns the columns whose rows are deleted with the account.
func ListOwnedReferences() []Reference {
	return []Reference{
		{Table: "devices", Column: "user_id"},
		{Table: "email_tokens", Column: "user_id"},
		{Table: "favorites", Column: "user_id"},
		{Table: "feedback", Column: "user_id"},
		{Table: "useful_votes", Column: "user_id"},
		{Table: "notifications", Column: "user_id"},
		{Table: "blocks", Column: "user_id"},
		{Table: "blocks", Column: "blocked_user_id"},
		{Table: "posts", Column: "author_id"},
	}
}

// ListRetainedReferences returns the columns that are cleared because their rows outlive the account.
func ListRetainedReferences() []Reference {
	return []Reference{
		{Table: "audit_entries", Column: "actor_id"},
		{Table: "merchants", Column: "owner_id"},
		{Table: "reports", Column: "reporter_id"},
		{Table: "reports", Column: "poster_id"},
		// After the commit, DeleteAccount deletes the images that no shop or report shows.
		{Table: "images", Column: "uploader_id"},
	}
}

func deleteOwnedRows(tx *gorm.DB, userID uuid.UUID) error {
	for _, reference := range ListOwnedReferences() {
		condition := clause.Eq{Column: reference.Column, Value: userID}
		if err := tx.Table(reference.Table).Where(condition).Delete(nil).Error; err != nil {
			return fmt.Errorf("delete from %s by %s: %w", reference.Table, reference.Column, err)
		}
	}
	return nil
}

func clearRetainedReferences(tx *gorm.DB, userID uuid.UUID) error {
	for _, reference := range ListRetainedReferences() {
		condition := clause.Eq{Column: reference.Column, Value: userID}
		if err := tx.Table(reference.Table).Where(condition).Update(reference.Column, nil).Error; err != nil {
			return fmt.Errorf("clear %s.%s: %w", reference.Table, reference.Column, err)
		}
	}
	return nil
}
