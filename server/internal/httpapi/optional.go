package httpapi

// omitZero returns nil for the zero value, which leaves the field out of the response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// getOrZero returns the value of an optional request field.
func getOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
