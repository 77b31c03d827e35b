package database

import (
	"strings"

	"gorm.io/gorm/clause"
)

var literalEscaper = strings.NewReplacer(`'`, `''`, `\`, `\\`)

// Literal is a query argument that becomes part of the SQL text, so that a generic plan is made for its value.
// Each value gets a prepared statement of its own: use it only for a small, fixed set, such as the catalog's ids.
type Literal string

// Build implements clause.Expression.
func (l Literal) Build(builder clause.Builder) {
	_, _ = builder.WriteString("E'" + literalEscaper.Replace(string(l)) + "'")
}
