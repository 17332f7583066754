package markup

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// imagePlaceholder is the object replacement character.
const imagePlaceholder = "\ufffc"

// ExtractVisibleText returns the text that a reader of source sees, without hidden text. Lines
// inside a blockquote start with "> ", as in plain text mail.
func ExtractVisibleText(source string) string {
	extractor := newTextExtractor()
	for token := range Balance(Tokenize(source)) {
		extractor.addToken(token)
	}
	return extractor.output.String()
}

// Span is a range of byte offsets.
type Span struct {
	Start, End int
}

// MapVisibleText is ExtractVisibleText with a placeholder character for each image. The span at
// index i is the text inside the element or text node that token i of Balance(Tokenize(source)) starts.
func MapVisibleText(source string) (text string, spans []Span) {
	extractor := newTextExtractor()
	var openIndexes []int
	for token := range Balance(Tokenize(source)) {
		start := extractor.output.Len()
		extractor.addToken(token)
		switch {
		case token.Type == html.EndTagToken:
			spans[openIndexes[len(openIndexes)-1]].End = start
			openIndexes = openIndexes[:len(openIndexes)-1]
		case token.Type == html.StartTagToken && !IsStylesheet(token):
			openIndexes = append(openIndexes, len(spans))
			if token.DataAtom == atom.Img {
				extractor.writeText(imagePlaceholder)
			}
		}
		spans = append(spans, Span{Start: start, End: extractor.output.Len()})
	}
	return extractor.output.String(), spans
}

// textContext is the state of an open element.
type textContext struct {
	appearance
	isQuoted       bool
	isPreformatted bool
}

type textExtractor struct {
	cascade  *cascade
	contexts []textContext
	output   strings.Builder
	// Separators are written before the next word, so that the text neither starts nor ends with one.
	pendingLineBreakCount int
	hasPendingSpace       bool
}

func newTextExtractor() *textExtractor {
	return &textExtractor{cascade: newCascade(), contexts: []textContext{{}}}
}

func (extractor *textExtractor) addToken(token html.Token) {
	switch {
	case IsStylesheet(token):
		extractor.cascade.addStylesheet(token.Data)
	case token.Type == html.StartTagToken:
		extractor.enterElement(token)
	case token.Type == html.EndTagToken:
		extractor.leaveElement(token.DataAtom)
	default:
		extractor.writeText(token.Data)
	}
}

func (extractor *textExtractor) getContext() textContext {
	return extractor.contexts[len(extractor.contexts)-1]
}

func (extractor *textExtractor) enterElement(tag html.Token) {
	parent := extractor.getContext()
	context := textContext{
		appearance:     extractor.cascade.getAppearance(parent.appearance, tag),
		isQuoted:       parent.isQuoted || tag.DataAtom == atom.Blockquote,
		isPreformatted: parent.isPreformatted || tag.DataAtom == atom.Pre,
	}
	extractor.contexts = append(extractor.contexts, context)
	if tag.DataAtom == atom.Br && !context.isRemoved {
		extractor.pendingLineBreakCount++
	}
	extractor.separateElement(tag.DataAtom)
}

func (extractor *textExtractor) leaveElement(element atom.Atom) {
	extractor.separateElement(element)
	extractor.contexts = extractor.contexts[:len(extractor.contexts)-1]
}

func (extractor *textExtractor) separateElement(element atom.Atom) {
	switch {
	case extractor.getContext().isRemoved:
	case isParagraph(element):
		extractor.pendingLineBreakCount = 2
	case isBlock(element):
		extractor.pendingLineBreakCount = max(extractor.pendingLineBreakCount, 1)
	case element == atom.Td || element == atom.Th:
		extractor.hasPendingSpace = true
	}
}

func (extractor *textExtractor) writeText(text string) {
	context := extractor.getContext()
	if !extractor.cascade.isVisible(context.appearance) {
		extractor.hasPendingSpace = extractor.hasPendingSpace || !context.isRemoved
		return
	}
	wordStart := 0
	for index, character := range text {
		isSpace := unicode.IsSpace(character)
		if !isSpace && (character <= unicode.MaxASCII || !isInvisibleCharacter(character, index == wordStart)) {
			continue
		}
		extractor.writeWord(text[wordStart:index], context.isQuoted)
		wordStart = index + utf8.RuneLen(character)
		extractor.hasPendingSpace = extractor.hasPendingSpace || isSpace
		if character == '\n' && context.isPreformatted {
			extractor.pendingLineBreakCount++
		}
	}
	extractor.writeWord(text[wordStart:], context.isQuoted)
}

// isInvisibleCharacter matches the zero-width characters that pad a preheader or encode hidden
// text. Joiners inside a word stay, because Persian, Indic scripts and emoji need them.
func isInvisibleCharacter(character rune, startsWord bool) bool {
	const graphemeJoiner, zeroWidthNonJoiner, zeroWidthJoiner = '\u034f', '\u200c', '\u200d'
	if character == zeroWidthNonJoiner || character == zeroWidthJoiner {
		return startsWord
	}
	return character == graphemeJoiner || unicode.Is(unicode.Cf, character)
}

func (extractor *textExtractor) writeWord(word string, isQuoted bool) {
	if word == "" {
		return
	}
	isFirstWord := extractor.output.Len() == 0
	switch {
	case isFirstWord:
	case extractor.pendingLineBreakCount > 0:
		extractor.output.WriteString(strings.Repeat("\n", min(extractor.pendingLineBreakCount, 2)))
	case extractor.hasPendingSpace:
		extractor.output.WriteByte(' ')
	}
	if isQuoted && (isFirstWord || extractor.pendingLineBreakCount > 0) {
		extractor.output.WriteString("> ")
	}
	extractor.output.WriteString(word)
	extractor.pendingLineBreakCount, extractor.hasPendingSpace = 0, false
}
