package quote

import (
	"regexp"
	"strings"
)

// An attribution is the sentence above a quotation: "On 5 May 2026, Ana <ana@example.com> wrote:".
const (
	maxAttributionLength    = 400
	maxAttributionLineCount = 5
)

var (
	finalVerbPattern = regexp.MustCompile(`(?i)(\b(wrote|writes|sent|ha scritto|geschreven|escreveu|va escriure|a scris|menulis|kirjoitti|kirjutas)|` +
		`a écrit|escribió|napisał|napisała|napsal|napísal|napisao|írta|yazdı|rašė|rakstīja|đã viết|έγραψε|написал|написала|написа|пишет|пише|` +
		`写道|寫道|書きました|のメッセージ|작성|เขียนว่า|ने लिखा|نوشت)(\(a\)|\(а\))?[\s\p{Zs}]*[:：]?$`)
	// In these languages the sender's name or the date follows the verb.
	medialVerbPattern = regexp.MustCompile(`(?i)\b(schrieb|schreef|skrev|skrifaði)|كتب|מאת`)
	openingPattern    = regexp.MustCompile(`^(-+ ?)?(On|Am|Le|El|Il|Op|Den|Em|Dnia|Dne|W dniu|På|Pe|Pada|Vào) .*\d`)
	yearPattern       = regexp.MustCompile(`(^|\D)(19|20)\d\d(\D|$)|\b\d\d?[./]\d\d?[./]\d\d\b`)
	clockTimePattern  = regexp.MustCompile(`\d:\d\d|[ ,]\d\d?\.\d\d[ ,]`)
	inlinePattern     = regexp.MustCompile(`(-+ )?\bOn (Mon|Tue|Wed|Thu|Fri|Sat|Sun)[a-z]*, `)
	// finalAddressPattern matches the form without a verb, which Gmail uses in many languages.
	finalAddressPattern = regexp.MustCompile(`@[^\s@]+ ?>[\s\p{Zs}]*[:：]?$`)
)

// isAttribution judges a sentence that is directly above quoted lines.
func isAttribution(sentence string) bool {
	if !canEndAttribution(sentence) {
		return false
	}
	hasYear := yearPattern.MatchString(sentence)
	if strings.HasSuffix(sentence, " sent:") {
		return hasYear && clockTimePattern.MatchString(sentence)
	}
	return finalVerbPattern.MatchString(sentence) ||
		medialVerbPattern.MatchString(sentence) && (hasYear || strings.Contains(sentence, "@")) ||
		hasYear && finalAddressPattern.MatchString(sentence)
}

// isCertainAttribution judges a sentence that no quoted line confirms, so it must have the date
// and the time or address that only a mail program writes.
func isCertainAttribution(sentence string) bool {
	return !strings.HasSuffix(sentence, ">") && yearPattern.MatchString(sentence) &&
		(strings.Contains(sentence, "@") || clockTimePattern.MatchString(sentence)) && isAttribution(sentence)
}

// findAttribution returns the index of the line at which an attribution starts that ends with the
// last of lines. Mail programs wrap a long attribution.
func findAttribution(lines []string, isMatch func(sentence string) bool) (start int, isFound bool) {
	if len(lines) == 0 || !canEndAttribution(lines[len(lines)-1]) {
		return 0, false
	}
	for index := len(lines) - 1; index >= max(0, len(lines)-maxAttributionLineCount); index-- {
		if index < len(lines)-1 && !canContinue(lines[index], lines[index+1]) {
			break
		}
		isWrapped := index < len(lines)-1
		if isQuoted(lines[index]) || isWrapped && !canStartWrappedAttribution(lines[index]) {
			continue
		}
		if isMatch(strings.Join(lines[index:], " ")) {
			start, isFound = index, true
			if yearPattern.MatchString(lines[index]) || openingPattern.MatchString(lines[index]) {
				break
			}
		}
	}
	return start, isFound
}

// findInlineAttribution returns the offset in line at which an English attribution starts, or 0.
func findInlineAttribution(line string) int {
	if isQuoted(line) || !strings.HasSuffix(strings.TrimSpace(line), "wrote:") {
		return 0
	}
	if matches := inlinePattern.FindAllStringIndex(line, -1); len(matches) > 0 {
		return matches[len(matches)-1][0]
	}
	return 0
}

func canEndAttribution(line string) bool {
	return len(line) <= maxAttributionLength && (endsWithColon(line) || strings.HasSuffix(line, "wrote") || strings.HasSuffix(line, ">"))
}

// canContinue reports whether one attribution can span two adjacent lines. A break before the
// bracket that closes an address makes nextLine look quoted.
func canContinue(line, nextLine string) bool {
	switch {
	case len(line) > maxAttributionLength || isQuoted(line):
		return false
	case isQuoted(nextLine):
		return strings.Contains(line, "@")
	default:
		return line != "" || nextLine == "<"
	}
}

func canStartWrappedAttribution(line string) bool {
	return strings.HasSuffix(line, "<") || strings.Contains(line, "<") && strings.Contains(line, "@") ||
		openingPattern.MatchString(line) && yearPattern.MatchString(line) && clockTimePattern.MatchString(line)
}

func endsWithColon(line string) bool {
	return strings.HasSuffix(line, ":") || strings.HasSuffix(line, "：")
}
