package ingest

// GroupBy returns the items by key, each group in its original order.
func GroupBy[Item any, Key comparable](items []Item, getKey func(Item) Key) map[Key][]Item {
	groups := map[Key][]Item{}
	for _, item := range items {
		key := getKey(item)
		groups[key] = append(groups[key], item)
	}
	return groups
}

func mapSlice[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, 0, len(items))
	for _, item := range items {
		results = append(results, convert(item))
	}
	return results
}

func filterSlice[Item any](items []Item, isKept func(Item) bool) []Item {
	return GroupBy(items, isKept)[true]
}

// filterOrKeepAll is filterSlice, except that it returns all items when it would return none.
func filterOrKeepAll[Item any](items []Item, isKept func(Item) bool) []Item {
	if kept := filterSlice(items, isKept); kept != nil {
		return kept
	}
	return items
}
