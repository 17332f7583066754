// Package sliceutil has the slice functions that the standard library lacks.
package sliceutil

// Map converts each item. It never returns nil, which JSON would encode as null.
func Map[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// Filter returns the items for which isKept is true in a new slice, or nil when there are none.
func Filter[Item any](items []Item, isKept func(Item) bool) []Item {
	var kept []Item
	for _, item := range items {
		if isKept(item) {
			kept = append(kept, item)
		}
	}
	return kept
}

// GroupBy returns the items by key, each group in its original order.
func GroupBy[Item any, Key comparable](items []Item, getKey func(Item) Key) map[Key][]Item {
	groups := map[Key][]Item{}
	for _, item := range items {
		key := getKey(item)
		groups[key] = append(groups[key], item)
	}
	return groups
}
