package shop

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"

	"jianlin/server/api"
)

// profileChanges maps the JSON name of each changed field of a profile to its new value; null clears the field.
// Storing only the changes lets an approval keep what staff corrected while the edit was pending.
type profileChanges map[string]json.RawMessage

func computeChanges(live, submitted api.ShopProfile) (profileChanges, error) {
	liveFields, liveErr := convertThroughJSON[profileChanges](live)
	changes, submittedErr := convertThroughJSON[profileChanges](submitted)
	if err := errors.Join(liveErr, submittedErr); err != nil {
		return nil, err
	}
	for name, liveValue := range liveFields {
		submittedValue, isSubmitted := changes[name]
		if !isSubmitted {
			changes[name] = json.RawMessage("null")
		} else if bytes.Equal(liveValue, submittedValue) {
			delete(changes, name)
		}
	}
	return changes, nil
}

func applyChanges(live api.ShopProfile, changes profileChanges) (api.ShopProfile, error) {
	fields, err := convertThroughJSON[profileChanges](live)
	if err != nil {
		return api.ShopProfile{}, err
	}
	maps.Copy(fields, changes)
	return convertThroughJSON[api.ShopProfile](fields)
}

func convertThroughJSON[Target any](source any) (Target, error) {
	var target Target
	encoded, err := json.Marshal(source)
	if err != nil {
		return target, fmt.Errorf("encode %T: %w", source, err)
	}
	if err := json.Unmarshal(encoded, &target); err != nil {
		return target, fmt.Errorf("decode %T: %w", target, err)
	}
	return target, nil
}
