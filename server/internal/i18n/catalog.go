// Package i18n translates the text that the server writes for people: system emails, the
// magic-link page and notifications.
package i18n

import (
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"path"
	"slices"
	"strings"

	"golang.org/x/text/language"
)

// DefaultLocale is the source language, and the locale for a language without a translation.
const DefaultLocale = "en"

//go:embed locales/*.json
var localeFiles embed.FS

// Values maps the name in a {{placeholder}} to its text.
type Values map[string]string

// Translator holds the messages of one locale.
type Translator struct {
	Locale   string
	messages map[string]string
}

// Translate returns the message for key. Placeholders inside values are not expanded.
func (translator Translator) Translate(key string, values Values) string {
	replacements := make([]string, 0, 2*len(values))
	for name, value := range values {
		replacements = append(replacements, "{{"+name+"}}", value)
	}
	return strings.NewReplacer(replacements...).Replace(translator.messages[key])
}

// GetDirection returns the value of HTML's dir attribute for the locale.
func (translator Translator) GetDirection() string {
	if slices.Contains([]string{"ar", "fa", "he"}, translator.Locale) {
		return "rtl"
	}
	return "ltr"
}

// Catalog holds the translators of all locales.
type Catalog struct {
	translators []Translator
	matcher     language.Matcher
}

// LoadCatalog parses the embedded locale files.
func LoadCatalog() (*Catalog, error) {
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		return nil, fmt.Errorf("list locale files: %w", err)
	}
	var translators []Translator
	for _, filePath := range paths {
		translator, err := loadTranslator(filePath)
		if err != nil {
			return nil, err
		}
		if translator.Locale == DefaultLocale {
			// The matcher falls back to its first tag.
			translators = slices.Insert(translators, 0, translator)
		} else {
			translators = append(translators, translator)
		}
	}
	tags := make([]language.Tag, len(translators))
	for index, translator := range translators {
		tags[index] = language.Make(translator.Locale)
	}
	return &Catalog{translators: translators, matcher: language.NewMatcher(tags)}, nil
}

func loadTranslator(filePath string) (Translator, error) {
	translator := Translator{Locale: strings.TrimSuffix(path.Base(filePath), ".json")}
	content, err := localeFiles.ReadFile(filePath)
	if err != nil {
		return Translator{}, fmt.Errorf("read %s: %w", filePath, err)
	}
	if err := json.Unmarshal(content, &translator.messages); err != nil {
		return Translator{}, fmt.Errorf("parse %s: %w", filePath, err)
	}
	return translator, nil
}

// GetTranslator returns the closest translation for a BCP 47 tag, such as pt for pt-BR.
func (catalog *Catalog) GetTranslator(locale string) Translator {
	_, index, _ := catalog.matcher.Match(language.Make(locale))
	return catalog.translators[index]
}
