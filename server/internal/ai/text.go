package ai

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/rivo/uniseg"
)

const ellipsis = "…"

// Scripts without spaces have no word boundary that can be found without a dictionary, so their
// words are estimated from the typical word length.
const (
	cjkCharactersPerWord            = 2
	southeastAsianCharactersPerWord = 4
)

// CountWords counts space-separated words, and estimates the words of scripts without spaces.
func CountWords(text string) int {
	var wordCount, cjkCount, southeastAsianCount int
	isInWord := false
	for _, character := range text {
		switch {
		case unicode.IsSpace(character):
			isInWord = false
		case !unicode.IsLetter(character) && !unicode.IsNumber(character):
		case unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana) || character == 'ー':
			cjkCount++
			isInWord = false
		case unicode.In(character, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar, unicode.Tibetan):
			southeastAsianCount++
			isInWord = false
		case !isInWord:
			wordCount++
			isInWord = true
		}
	}
	return wordCount + divideRoundingUp(cjkCount, cjkCharactersPerWord) +
		divideRoundingUp(southeastAsianCount, southeastAsianCharactersPerWord)
}

func divideRoundingUp(dividend, divisor int) int { return (dividend + divisor - 1) / divisor }

// shortenLine returns text on one line of at most maxLength characters. An ellipsis marks a cut.
func shortenLine(text string, maxLength int) string {
	line := strings.Join(strings.Fields(removeControlCharacters(text)), " ")
	if utf8.RuneCountInString(line) <= maxLength {
		return line
	}
	prefix := KeepPrefix(line, maxLength-1)
	if spaceIndex := strings.LastIndexByte(prefix, ' '); spaceIndex > len(prefix)*3/4 {
		prefix = prefix[:spaceIndex]
	}
	return strings.TrimRight(prefix, " ,;:") + ellipsis
}

// KeepPrefix returns at most the first maxLength characters of text, without splitting a grapheme.
func KeepPrefix(text string, maxLength int) string {
	if len(text) <= maxLength {
		return text
	}
	length := 0
	for rest, state := text, -1; rest != ""; {
		startIndex := len(text) - len(rest)
		var grapheme string
		grapheme, rest, _, state = uniseg.FirstGraphemeClusterInString(rest, state)
		if length += utf8.RuneCountInString(grapheme); length > maxLength {
			return text[:startIndex]
		}
	}
	return text
}

func keepSuffix(text string, maxLength int) string {
	characters := []rune(text)
	return string(characters[max(0, len(characters)-maxLength):])
}

// limitWords cuts text after the last sentence that fits in maxWordCount, or within the first
// sentence when even that is too long.
func limitWords(text string, maxWordCount int) string {
	endIndex := 0
	for rest, state := text, -1; rest != ""; {
		_, rest, state = uniseg.FirstSentenceInString(rest, state)
		if CountWords(text[:len(text)-len(rest)]) > maxWordCount {
			break
		}
		endIndex = len(text) - len(rest)
	}
	// A cut that leaves little more than the greeting is worse than one within a sentence.
	if endIndex == len(text) || CountWords(text[:endIndex]) >= maxWordCount/2 {
		return strings.TrimSpace(text[:endIndex])
	}
	for graphemes := uniseg.NewGraphemes(text); graphemes.Next(); {
		_, nextIndex := graphemes.Positions()
		if CountWords(text[:nextIndex]) > maxWordCount {
			break
		}
		endIndex = nextIndex
	}
	return strings.TrimSpace(text[:endIndex]) + ellipsis
}

// removeControlCharacters drops what a reader cannot see but a model can, such as Unicode tag
// characters, and NUL, which PostgreSQL rejects. Joiners stay, because Persian and emoji need them.
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if ' ' <= character && character <= '~' {
			return character
		}
		isNeeded := character == '\n' || character == '\t' || unicode.Is(unicode.Join_Control, character)
		if !isNeeded && unicode.In(character, unicode.Cc, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point) {
			return -1
		}
		return character
	}, text)
}
