package sanitize

import (
	"strings"

	"golang.org/x/net/html"

	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/mail/quote"
)

// historyFinder applies the rules of package quote to the visible text of an HTML email, and maps
// the result back to its nodes. It therefore needs no knowledge of each mail program's markup.
type historyFinder struct {
	textLength int
	// tokenSpans and historySpans hold what is not yet consumed.
	tokenSpans   []markup.Span
	historySpans []markup.Span
	// markedDepth is the number of open elements from the marked one inwards.
	markedDepth int
}

func newHistoryFinder(source Source) *historyFinder {
	if !source.IsReply {
		return &historyFinder{}
	}
	text, tokenSpans := markup.MapVisibleText(source.HTML)
	finder := &historyFinder{textLength: len(text), tokenSpans: tokenSpans}
	// A node's span starts before the line breaks that precede it, whereas a section ends after them.
	offset, previousEnd := 0, 0
	for _, section := range quote.SplitSections(text) {
		end := offset + len(strings.TrimRight(section.Text, "\n"))
		if section.IsHistory {
			finder.historySpans = append(finder.historySpans, markup.Span{Start: previousEnd, End: end})
		}
		offset, previousEnd = offset+len(section.Text), end
	}
	return finder
}

// checkNextToken must be called with every token in order. It reports whether token starts an
// outermost node that holds only history.
func (finder *historyFinder) checkNextToken(token html.Token) bool {
	if len(finder.historySpans) == 0 {
		return false
	}
	span := finder.tokenSpans[0]
	finder.tokenSpans = finder.tokenSpans[1:]

	isInsideMarked := finder.markedDepth > 0
	switch {
	case markup.IsStylesheet(token):
		return false
	case token.Type == html.EndTagToken:
		finder.markedDepth = max(finder.markedDepth-1, 0)
		return false
	case token.Type == html.TextToken:
		return !isInsideMarked && span.End > span.Start && finder.isHistory(span)
	case isInsideMarked || finder.isHistory(span):
		finder.markedDepth++
		return !isInsideMarked
	default:
		return false
	}
}

func (finder *historyFinder) isHistory(node markup.Span) bool {
	for len(finder.historySpans) > 1 && finder.historySpans[0].End < node.Start {
		finder.historySpans = finder.historySpans[1:]
	}
	history := finder.historySpans[0]
	// The line breaks at the edges of history separate the new text before it from the new text after it.
	if node.Start == node.End && history.End < finder.textLength {
		return history.Start < node.Start && node.End < history.End
	}
	return history.Start <= node.Start && node.End <= history.End
}
