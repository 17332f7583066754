package rulebased

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"

	"dunlin/server/internal/ai"
)

const (
	namePlaceholder           = "[name]"
	maxShortSentenceWordCount = 14
)

var (
	greetingTraitPattern = regexp.MustCompile(`(?i)(?:greeting:|(?:greets|opens) with) *["“]?([^"”\n.]+)`)
	closingTraitPattern  = regexp.MustCompile(`(?i)(?:sign-off:|(?:signs? off|closes) with) *["“]?([^"”\n.]+)`)
	greetedNamePattern   = regexp.MustCompile(`( \p{Lu}[\p{L}.-]*)+`)
	greetingPattern      = regexp.MustCompile(`^[^,!:\n]+[,!:]?`)
)

// DescribeTone implements ai.Provider. It writes in English whatever the locale.
func (provider *Provider) DescribeTone(_ context.Context, request ai.ToneRequest) (string, error) {
	var greeting, closing string
	var sentences []string
	for _, sample := range request.Samples {
		words := provider.getLexicon(provider.detectLanguage(sample))
		greeting, closing = cmp.Or(greeting, words.findGreeting(sample)), cmp.Or(closing, words.findClosing(sample))
		sentences = append(sentences, words.listSentences(sample)...)
	}

	var traits []string
	if greeting != "" {
		traits = append(traits, "Greeting: "+greeting)
	}
	if closing != "" {
		traits = append(traits, "Sign-off: "+closing)
	}
	if ai.CountWords(strings.Join(sentences, " ")) <= maxShortSentenceWordCount*len(sentences) {
		traits = append(traits, "Writes short, direct sentences.")
	} else {
		traits = append(traits, "Writes full, detailed sentences.")
	}
	if strings.ContainsAny(strings.Join(request.Samples, ""), "!！") {
		traits = append(traits, "Sounds upbeat, with the odd exclamation mark.")
	} else {
		traits = append(traits, "Sounds calm, without exclamation marks.")
	}
	return strings.Join(traits, "\n"), nil
}

func (words lexicon) findGreeting(sample string) string {
	greeting := strings.TrimSpace(greetingPattern.FindString(sample))
	if words.removeGreeting(greeting) == greeting {
		return ""
	}
	return greetedNamePattern.ReplaceAllString(greeting, " "+namePlaceholder)
}

func (words lexicon) findClosing(sample string) string {
	for _, line := range slices.Backward(strings.Split(sample, "\n")) {
		if words.isClosing(line) {
			return strings.TrimSpace(line)
		}
	}
	return ""
}

// buildSalutations returns the greeting and the sign-off, with the names filled in.
func (provider *Provider) buildSalutations(words lexicon, request ai.SuggestionRequest) (greeting, closing string) {
	greeting = provider.findTrait(greetingTraitPattern, request.ToneProfile, words)
	if recipientName := getFirstName(request.RecipientName); recipientName != "" {
		greeting = strings.ReplaceAll(cmp.Or(greeting, words.Greeting), namePlaceholder, recipientName)
	} else {
		greeting = strings.ReplaceAll(cmp.Or(greeting, words.AnonymousGreeting), " "+namePlaceholder, "")
	}
	closing = cmp.Or(provider.findTrait(closingTraitPattern, request.ToneProfile, words), words.Closing)
	if userName := getFirstName(request.UserName); !strings.Contains(closing, userName) {
		closing += "\n" + userName
	}
	return greeting, closing
}

// findTrait returns a salutation from toneProfile, unless it belongs to another language than words.
func (provider *Provider) findTrait(pattern *regexp.Regexp, toneProfile string, words lexicon) string {
	match := pattern.FindStringSubmatch(toneProfile)
	if match == nil {
		return ""
	}
	salutation := strings.TrimSpace(match[1])
	for _, otherWords := range provider.lexicons {
		if otherWords.hasSalutation(salutation) && !words.hasSalutation(salutation) {
			return ""
		}
	}
	return salutation
}

func (words lexicon) hasSalutation(text string) bool {
	return words.startsWithKeyword(text, slices.Concat(words.Keywords.Greeting, words.Keywords.Closing))
}

// getFirstName reads both "Priya Nair" and "Nair, Priya".
func getFirstName(fullName string) string {
	givenNames := strings.TrimSpace(fullName[strings.LastIndexByte(fullName, ',')+1:])
	firstName, _, _ := strings.Cut(givenNames, " ")
	return firstName
}
