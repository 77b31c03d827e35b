package malformedinput_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var (
	wrongTypes = []any{nil, true, 7, "text", []any{nil}, map[string]any{}}

	unusualStrings = []any{
		"", " \u3000\n", "\x00", "\u202e\u200b\ufeff", `%_\'"&|!:*(); --`, "?", "@name", "👍", "\u17d2\u0301", "-1",
		"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:60Z",
	}

	unusualNumbers = []any{
		0, -1, 0.5, 32768, 2147483648, json.Number("1.0"), json.Number("9223372036854775807"),
		json.Number("-9223372036854775809"), json.Number("1e308"), json.Number("1e999"), json.Number("5e-324"),
	}

	// unusualPositions match the patterns of the location header and the bounds parameter.
	unusualPositions = []any{"0,0", "90,180", "99,999", "0,0,0,0", "12,105,11,104", "-999,-999,999,999", "0,0,0.000000000000000000000001,0.000000000000000000000001"}
)

// generator derives request values from schemas.
type generator struct {
	// validValues holds a value for each field name whose rules the schema cannot express.
	validValues map[string]any
	// existingIDs identify one row of each kind.
	existingIDs []any
}

// buildValidValue returns a value that the handler accepts, so that a variant of one field reaches the code behind it.
func (g generator) buildValidValue(name string, schema *openapi3.Schema) any {
	if value, isListed := g.validValues[name]; isListed && schema.VisitJSON(value) == nil {
		return value
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return g.existingIDs[0]
	case schema.Format == "date-time":
		return "2026-01-01T00:00:00Z"
	case schema.Type.Is("string"):
		return "金边生活小经验分享帖"
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return 1
	case schema.Type.Is("array"):
		return slices.Repeat([]any{g.buildValidValue(name, schema.Items.Value)}, int(schema.MinItems))
	}
	object := map[string]any{}
	properties, requiredNames := listProperties(schema)
	for propertyName, property := range properties {
		if _, isListed := g.validValues[propertyName]; isListed || slices.Contains(requiredNames, propertyName) {
			object[propertyName] = g.buildValidValue(propertyName, property.Value)
		}
	}
	return object
}

// listVariants returns values that differ from the valid one in a single field, at any depth.
func (g generator) listVariants(name string, schema *openapi3.Schema) []any {
	variants := slices.Concat(wrongTypes, schema.Enum, listBoundaryValues(schema))
	switch {
	case len(schema.Enum) > 0:
	case schema.Format == "uuid":
		variants = append(slices.Concat(variants, g.existingIDs), uuid.Nil.String(), uuid.NewString(), uuid.New().URN())
	case schema.Pattern != "":
		variants = slices.Concat(variants, unusualStrings, unusualPositions)
	case schema.Type.Is("string"):
		variants = append(variants, unusualStrings...)
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		variants = append(variants, unusualNumbers...)
	case schema.Type.Is("array"):
		validItem := g.buildValidValue(name, schema.Items.Value)
		variants = append(variants, []any{}, []any{validItem, validItem}, slices.Repeat([]any{validItem}, 300))
		for _, item := range g.listVariants(name, schema.Items.Value) {
			variants = append(variants, slices.Repeat([]any{item}, max(1, int(schema.MinItems))))
		}
	}
	properties, _ := listProperties(schema)
	for _, propertyName := range slices.Sorted(maps.Keys(properties)) {
		for _, value := range g.listVariants(propertyName, properties[propertyName].Value) {
			object := g.buildValidValue(name, schema).(map[string]any)
			object[propertyName] = value
			variants = append(variants, object)
		}
		withoutProperty := g.buildValidValue(name, schema).(map[string]any)
		delete(withoutProperty, propertyName)
		variants = append(variants, withoutProperty)
	}
	return variants
}

func listBoundaryValues(schema *openapi3.Schema) []any {
	var values []any
	if schema.MaxLength != nil {
		length := int(*schema.MaxLength)
		// U+FDFA grows to 18 characters under Unicode normalization, and U+20000 is a four-byte Han character.
		values = append(values, strings.Repeat("a", length), strings.Repeat("a", length+1), strings.Repeat("\ufdfa", length), strings.Repeat("\U00020000", length))
	}
	for _, limit := range []*float64{schema.Min, schema.Max} {
		if limit != nil {
			values = append(values, int(*limit))
		}
	}
	return values
}

// listProperties merges the properties of schema and of its allOf parts.
func listProperties(schema *openapi3.Schema) (properties openapi3.Schemas, requiredNames []string) {
	properties, requiredNames = openapi3.Schemas{}, schema.Required
	maps.Copy(properties, schema.Properties)
	for _, part := range schema.AllOf {
		partProperties, partRequiredNames := listProperties(part.Value)
		maps.Copy(properties, partProperties)
		requiredNames = slices.Concat(requiredNames, partRequiredNames)
	}
	return properties, requiredNames
}

// listAlteredCursors returns copies of a real cursor that still decode, each with one sort key or the segment replaced.
func listAlteredCursors(t *testing.T, cursor string) []any {
	t.Helper()
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	require.NoError(t, err)
	var position struct {
		SegmentIndex int   `json:"s"`
		Keys         []any `json:"k"`
	}
	require.NoError(t, json.Unmarshal(decoded, &position))

	var cursors []any
	addCursor := func(segmentIndex int, keys []any) {
		encoded, err := json.Marshal(map[string]any{"s": segmentIndex, "k": keys})
		require.NoError(t, err)
		cursors = append(cursors, base64.RawURLEncoding.EncodeToString(encoded))
	}
	for _, segmentIndex := range []int{-1, 0, 1, 2, 99} {
		addCursor(segmentIndex, position.Keys)
	}
	for keyIndex := range position.Keys {
		for _, value := range slices.Concat(wrongTypes, unusualStrings, unusualNumbers) {
			addCursor(position.SegmentIndex, slices.Replace(slices.Clone(position.Keys), keyIndex, keyIndex+1, value))
		}
	}
	return cursors
}
