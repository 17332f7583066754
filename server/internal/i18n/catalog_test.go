package i18n

import (
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var placeholderPattern = regexp.MustCompile(`{{\w+}}`)

func loadTestCatalog(t *testing.T) *Catalog {
	catalog, err := LoadCatalog()
	require.NoError(t, err)
	return catalog
}

func listPlaceholdersByKey(translator Translator) map[string][]string {
	placeholders := map[string][]string{}
	for key, message := range translator.messages {
		placeholders[key] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(message, -1)))
	}
	return placeholders
}

func TestEveryLocaleHasEnglishKeysAndPlaceholders(t *testing.T) {
	catalog := loadTestCatalog(t)
	expected := listPlaceholdersByKey(catalog.GetTranslator("en"))

	for _, translator := range catalog.translators {
		assert.Equal(t, expected, listPlaceholdersByKey(translator), translator.Locale)
	}
}

func TestEveryLocaleMatchesItself(t *testing.T) {
	catalog := loadTestCatalog(t)

	for _, translator := range catalog.translators {
		assert.Equal(t, translator.Locale, catalog.GetTranslator(translator.Locale).Locale)
	}
}

func TestRegionalAndUnknownLocalesFallBack(t *testing.T) {
	catalog := loadTestCatalog(t)

	for locale, expected := range map[string]string{"pt-BR": "pt", "de-AT": "de", "zh-TW": "zh-Hant", "no": "nb", "sw": "en", "": "en"} {
		assert.Equal(t, expected, catalog.GetTranslator(locale).Locale, locale)
	}
}
