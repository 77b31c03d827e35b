package api

// MapItems converts each item. The result is never nil, so an empty list is encoded as [] and not as null.
func MapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// GetValue returns the value of an optional request field, or the zero value when the field is absent.
func GetValue[T any](optional *T) T {
	if optional == nil {
		var zero T
		return zero
	}
	return *optional
}

// OmitZero returns value for an optional response field, which is left out when value is the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
