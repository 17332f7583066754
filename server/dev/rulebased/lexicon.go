package rulebased

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// lexicon is one file of the languages directory. Keywords are lower case, and "*" ends a prefix.
type lexicon struct {
	// MatchesSubstrings is for languages whose words are not delimited by spaces alone.
	MatchesSubstrings bool `yaml:"matchesSubstrings"`
	Keywords          struct {
		Greeting, Closing, Courtesy, Request, Deadline, Urgent []string
		Finance, Notification, Personal, Work                  []string
	}
	Reasons struct {
		Urgent, Deadline, Known, Question, Information, Automatic, Bulk string
	}
	// Greeting has a [name] placeholder, and AnonymousGreeting has none.
	Greeting          string
	AnonymousGreeting string `yaml:"anonymousGreeting"`
	Closing           string
	// Confirmation answers a question that no AnswerRules entry matches.
	Confirmation     string
	AnswerRules      []rewriteRule `yaml:"answerRules"`
	InstructionRules []rewriteRule `yaml:"instructionRules"`
	// Pronouns maps a word of a question to the word that its answer uses.
	Pronouns                                  map[string]string
	Replies, Acknowledgements, Nudges, Drafts []template
}

// template is the text of a suggestion. It may hold [answers], [question] or [instruction].
type template struct{ Label, Text string }

type rewriteRule struct {
	Pattern     *regexp.Regexp
	Replacement string
}

func rewriteSentence(sentence string, rules []rewriteRule) (rewritten string, isMatched bool) {
	for _, rule := range rules {
		if rule.Pattern.MatchString(sentence) {
			return rule.Pattern.ReplaceAllString(sentence, rule.Replacement), true
		}
	}
	return sentence, false
}

func (words lexicon) countKeywords(text string, keywords []string) int {
	searchText := buildSearchText(text)
	matchCount := 0
	for _, keyword := range keywords {
		if strings.Contains(searchText, words.buildSearchTerm(keyword)) {
			matchCount++
		}
	}
	return matchCount
}

func (words lexicon) hasKeyword(text string, keywords []string) bool {
	return words.countKeywords(text, keywords) > 0
}

func (words lexicon) startsWithKeyword(text string, keywords []string) bool {
	if words.MatchesSubstrings {
		return words.hasKeyword(text, keywords)
	}
	searchText := buildSearchText(text)
	return slices.ContainsFunc(keywords, func(keyword string) bool {
		return strings.HasPrefix(searchText, words.buildSearchTerm(keyword))
	})
}

func (words lexicon) buildSearchTerm(keyword string) string {
	if words.MatchesSubstrings {
		return keyword
	}
	return strings.TrimSuffix(" "+keyword+" ", "* ")
}

func buildSearchText(text string) string { return " " + strings.Join(splitWords(text), " ") + " " }

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number)
	})
}
