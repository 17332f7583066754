package search

import (
	"iter"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	// maxTermRuneCount truncates long words. A query is truncated alike, so it still matches.
	maxTermRuneCount = 32
	// gramRuneCount is the length of the overlapping terms of a script without spaces.
	gramRuneCount = 3
)

type characterClass int

const (
	classSeparator characterClass = iota
	classSpaced
	classUnspaced
	classSymbol
)

var (
	unspacedScripts = []*unicode.RangeTable{
		unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
	}
	// accents are the marks that people leave out when typing: Latin, Greek and Cyrillic diacritics,
	// Hebrew points, and Arabic elongation and vowels. The marks of Indic scripts and Thai are letters.
	accents = &unicode.RangeTable{R16: []unicode.Range16{
		{Lo: 0x0300, Hi: 0x036f, Stride: 1}, {Lo: 0x0591, Hi: 0x05bd, Stride: 1}, {Lo: 0x05bf, Hi: 0x05c7, Stride: 1},
		{Lo: 0x0640, Hi: 0x0640, Stride: 1}, {Lo: 0x064b, Hi: 0x065f, Stride: 1},
	}}
	// letterReplacer folds the letters that Unicode does not decompose into a base and an accent.
	letterReplacer = strings.NewReplacer(
		"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ς", "σ", "ی", "ي", "ک", "ك",
	)
)

// word is a run of folded characters of one class.
type word struct {
	text  string
	class characterClass
}

// splitWords yields the words of text without case and accents. Punctuation separates words, so
// an address or a file name is found by any of its parts.
func splitWords(text string) iter.Seq[word] {
	return func(yield func(word) bool) {
		folded := foldText(text) + " "
		start, wordClass := 0, classSeparator
		for index, character := range folded {
			class := classifyCharacter(character, wordClass)
			if class == wordClass && class != classSymbol {
				continue
			}
			if wordClass != classSeparator && !yield(word{text: folded[start:index], class: wordClass}) {
				return
			}
			start, wordClass = index, class
		}
	}
}

func foldText(text string) string {
	if !strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII }) {
		return strings.ToLower(text)
	}
	return letterReplacer.Replace(strings.Map(foldCharacter, norm.NFKD.String(text)))
}

func foldCharacter(character rune) rune {
	if character > unicode.MaxASCII && unicode.In(character, accents, unicode.Cf, unicode.Variation_Selector) {
		return -1
	}
	return unicode.ToLower(character)
}

func classifyCharacter(character rune, previousClass characterClass) characterClass {
	const prolongedSoundMark = 'ー'
	switch {
	case 'a' <= character && character <= 'z', '0' <= character && character <= '9':
		return classSpaced
	case character <= unicode.MaxASCII, character == utf8.RuneError:
		return classSeparator
	case unicode.IsMark(character):
		return previousClass
	case unicode.In(character, unicode.So, unicode.Sc):
		return classSymbol
	case !unicode.IsLetter(character) && !unicode.IsNumber(character):
		return classSeparator
	case character == prolongedSoundMark, unicode.In(character, unspacedScripts...):
		return classUnspaced
	default:
		return classSpaced
	}
}

// splitTerms yields the word itself or, in a script without spaces, a term from each character on.
func (word word) splitTerms() iter.Seq[string] {
	return func(yield func(string) bool) {
		if word.class != classUnspaced {
			yield(truncateRunes(word.text, maxTermRuneCount))
			return
		}
		for index := range word.text {
			if !yield(truncateRunes(word.text[index:], gramRuneCount)) {
				return
			}
		}
	}
}

func truncateRunes(text string, maxRuneCount int) string {
	if len(text) <= maxRuneCount {
		return text
	}
	runeCount := 0
	for index := range text {
		if runeCount == maxRuneCount {
			return text[:index]
		}
		runeCount++
	}
	return text
}
