package rulebased

import (
	"slices"
	"strings"
	"unicode"
)

// stopWordList identifies a language by its script and, where several share it, by common words.
type stopWordList struct {
	Tag string
	// Script is a key of unicode.Scripts.
	Script string
	Words  string
}

// detectLanguage returns the language of text's main script that has the most stop words in text.
// A tie goes to the language that is listed first.
func (provider *Provider) detectLanguage(text string) string {
	text = urlPattern.ReplaceAllString(text, "")
	script, textWords := provider.detectScript(text), splitWords(text)
	bestTag, bestCount := defaultLanguageTag, -1
	for _, list := range provider.stopWords {
		if list.Script != script {
			continue
		}
		matchCount := 0
		for stopWord := range strings.FieldsSeq(list.Words) {
			if slices.Contains(textWords, stopWord) {
				matchCount++
			}
		}
		if matchCount > bestCount {
			bestTag, bestCount = list.Tag, matchCount
		}
	}
	return bestTag
}

// detectScript prefers any other script to Latin, in which mail of every language writes names.
func (provider *Provider) detectScript(text string) string {
	bestScript, bestCount := "Latin", countCharacters(text, unicode.Latin)/5
	for _, list := range provider.stopWords {
		if list.Script == "Latin" {
			continue
		}
		if characterCount := countCharacters(text, unicode.Scripts[list.Script]); characterCount > bestCount {
			bestScript, bestCount = list.Script, characterCount
		}
	}
	if bestScript == "Han" && countCharacters(text, unicode.Hiragana) > 0 {
		return "Hiragana"
	}
	return bestScript
}

func countCharacters(text string, table *unicode.RangeTable) int {
	characterCount := 0
	for _, character := range text {
		if unicode.Is(table, character) {
			characterCount++
		}
	}
	return characterCount
}
