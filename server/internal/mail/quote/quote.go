// Package quote separates what the sender of an email wrote from the history that it quotes.
// Losing new text is worse than keeping old text, so every rule needs positive evidence.
package quote

import (
	"slices"
	"strings"

	"dunlin/server/internal/mail/markup"
)

// maxLineCount bounds the work on one body. The text after these lines counts as one more line.
const maxLineCount = 10_000

// GetVisibleText returns what a reader of the email sees: the text of bodyHTML without hidden
// text, or bodyText for an email that has no HTML.
func GetVisibleText(bodyText, bodyHTML string) string {
	if bodyHTML == "" {
		return bodyText
	}
	return markup.ExtractVisibleText(bodyHTML)
}

// RemoveHistory returns text without the quoted or forwarded emails in it. Quotations that the
// sender answers one by one stay, and so does all of a text that has no other content.
func RemoveHistory(text string) string {
	return JoinNewText(SplitSections(text))
}

// GetForwardNote returns what the sender wrote above or below a forwarded email, which may be nothing.
func GetForwardNote(text string) string {
	return JoinNewText(splitAtHistory(text))
}

// JoinNewText concatenates the sections that are not history.
func JoinNewText(sections []Section) string {
	var newText strings.Builder
	for _, section := range sections {
		if !section.IsHistory {
			newText.WriteString(section.Text)
		}
	}
	return strings.TrimSpace(newText.String())
}

// Section is a run of whole lines.
type Section struct {
	Text      string
	IsHistory bool
}

// SplitSections divides text into new text and history. The sections concatenate to text.
func SplitSections(text string) []Section {
	sections := splitAtHistory(text)
	if !slices.ContainsFunc(sections, hasNewText) {
		return []Section{{Text: text}}
	}
	return sections
}

func splitAtHistory(text string) []Section {
	rawLines := splitLines(text)
	lines := make([]string, len(rawLines))
	for index, rawLine := range rawLines {
		lines[index] = strings.TrimSpace(rawLine)
	}
	isHistory := markHistory(lines)

	var sections []Section
	start := 0
	for end := 1; end <= len(lines); end++ {
		if end == len(lines) || isHistory[end] != isHistory[start] {
			sections = append(sections, Section{Text: strings.Join(rawLines[start:end], ""), IsHistory: isHistory[start]})
			start = end
		}
	}
	return sections
}

// splitLines keeps the line breaks, and also splits before an attribution that follows new text on its line.
func splitLines(text string) []string {
	// SplitAfterN allocates for as many lines as its limit allows.
	lineCount := min(strings.Count(text, "\n")+1, maxLineCount)
	lines := make([]string, 0, lineCount)
	for _, line := range strings.SplitAfterN(text, "\n", lineCount) {
		if offset := findInlineAttribution(line); offset > 0 {
			lines, line = append(lines, line[:offset]), line[offset:]
		}
		lines = append(lines, line)
	}
	return lines
}

func hasNewText(section Section) bool {
	return !section.IsHistory && strings.TrimSpace(section.Text) != ""
}

// markHistory reports for each trimmed line whether it is history.
func markHistory(lines []string) []bool {
	isHistory := make([]bool, len(lines))
	markRange := func(start, end int) {
		for index := start; index < end; index++ {
			isHistory[index] = true
		}
	}
	embeddedStart := findEmbeddedEmail(lines)
	markRange(embeddedStart, len(lines))

	blocks := findQuotedBlocks(lines[:embeddedStart])
	for _, block := range blocks {
		isTrailing := block.end == embeddedStart || isSignatureDelimiter(lines[block.end])
		if isTrailing && !block.isIntroduced || len(blocks) == 1 && block.isAttributed {
			markRange(block.start, block.end)
		}
	}
	return isHistory
}

// quotedBlock is a run of lines that start with ">", with its attribution and trailing blank lines.
type quotedBlock struct {
	start, end   int
	isAttributed bool
	// isIntroduced is true after a sentence such as "The log says:", which makes the block new text.
	isIntroduced bool
}

func findQuotedBlocks(lines []string) []quotedBlock {
	var blocks []quotedBlock
	for index := 0; index < len(lines); index++ {
		if !isQuoted(lines[index]) {
			continue
		}
		block := quotedBlock{start: index, end: index}
		for block.end < len(lines) && (lines[block.end] == "" || isQuoted(lines[block.end])) {
			block.end++
		}
		precedingLines := trimTrailingBlankLines(lines[:index])
		if start, isFound := findAttribution(precedingLines, isAttribution); isFound {
			block.start, block.isAttributed = start, true
		} else {
			block.isAttributed = isAttribution(strings.TrimLeft(lines[index], "> "))
			block.isIntroduced = !block.isAttributed && len(precedingLines) > 0 && endsWithColon(precedingLines[len(precedingLines)-1])
		}
		blocks = append(blocks, block)
		index = block.end
	}
	return blocks
}

// findEmbeddedEmail returns the index at which an email without ">" markers starts, or len(lines).
// Nothing marks the end of such an email, so it extends to the end of the text.
func findEmbeddedEmail(lines []string) int {
	for index, line := range lines {
		if isOriginalMessageSeparator(line) {
			return index
		}
		if startsHeaderBlock(lines[index:]) {
			return includeLeadingSeparator(lines, index)
		}
		if start, isFound := findAttribution(lines[:index+1], isCertainAttribution); isFound && !startsWithQuote(lines[index+1:]) {
			return start
		}
	}
	return len(lines)
}

func includeLeadingSeparator(lines []string, start int) int {
	precedingLines := trimTrailingBlankLines(lines[:start])
	if last := len(precedingLines) - 1; last >= 0 && isSeparator(precedingLines[last]) {
		return last
	}
	return start
}

func startsWithQuote(lines []string) bool {
	index := slices.IndexFunc(lines, func(line string) bool { return line != "" })
	return index >= 0 && isQuoted(lines[index])
}

func trimTrailingBlankLines(lines []string) []string {
	for len(lines) > 0 && lines[len(lines)-1] == "" {
		lines = lines[:len(lines)-1]
	}
	return lines
}

func isQuoted(line string) bool {
	return strings.HasPrefix(line, ">")
}

// isSignatureDelimiter matches "-- " (RFC 3676) and the rule above a mailing list's footer.
func isSignatureDelimiter(line string) bool {
	return len(line) >= 2 && strings.Trim(line, "-_") == ""
}
