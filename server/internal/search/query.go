package search

import (
	"slices"
	"strings"
)

// maxQueryWordCount bounds the cost of a query. Further words are ignored.
const maxQueryWordCount = 24

// ParseQuery returns one tsquery literal for each distinct word of query. Any string is valid:
// punctuation only separates words, and one without a word gives no literal.
func ParseQuery(query string) []string {
	var literals []string
	for word := range splitWords(query) {
		if literal := formatQueryWord(word); !slices.Contains(literals, literal) && len(literals) < maxQueryWordCount {
			literals = append(literals, literal)
		}
	}
	return literals
}

// formatQueryWord matches a word by its prefix, and a longer run of an unspaced script by all of
// its full-length terms.
func formatQueryWord(word word) string {
	terms := slices.Collect(word.splitTerms())
	if len(terms) < gramRuneCount {
		return "'" + terms[0] + "':*"
	}
	fullTermCount := min(len(terms)-gramRuneCount+1, maxTermRuneCount)
	return "'" + strings.Join(terms[:fullTermCount], "' & '") + "'"
}

// NewMatcher returns a function that reports whether each word of query starts a word of a text,
// or occurs in a run of an unspaced script. It applies the rules of ParseQuery in memory.
func NewMatcher(query string) func(text string) bool {
	queryWords := slices.Collect(splitWords(query))
	return func(text string) bool {
		textWords := slices.Collect(splitWords(text))
		for _, queryWord := range queryWords {
			if !slices.ContainsFunc(textWords, queryWord.isFoundIn) {
				return false
			}
		}
		return true
	}
}

func (word word) isFoundIn(textWord word) bool {
	if word.class == classUnspaced {
		return strings.Contains(textWord.text, word.text)
	}
	return strings.HasPrefix(textWord.text, word.text)
}
