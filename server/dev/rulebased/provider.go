// Package rulebased is the development stand-in for a language model. It works on any email, from
// header signals, keywords and phrase templates, and understands nothing that it reads.
package rulebased

import (
	"embed"
	"fmt"
	"io/fs"
	"path"
	"strings"

	"go.yaml.in/yaml/v3"
)

const defaultLanguageTag = "en"

//go:embed stopwords.yaml languages
var dataFiles embed.FS

// Provider implements ai.Provider.
type Provider struct {
	stopWords []stopWordList
	// lexicons is keyed by language tag.
	lexicons map[string]lexicon
}

// NewProvider loads the embedded language data.
func NewProvider() (*Provider, error) {
	provider := &Provider{lexicons: map[string]lexicon{}}
	if err := decodeDataFile("stopwords.yaml", &provider.stopWords); err != nil {
		return nil, err
	}
	filePaths, err := fs.Glob(dataFiles, "languages/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list language files: %w", err)
	}
	for _, filePath := range filePaths {
		var words lexicon
		if err := decodeDataFile(filePath, &words); err != nil {
			return nil, err
		}
		provider.lexicons[strings.TrimSuffix(path.Base(filePath), ".yaml")] = words
	}
	return provider, nil
}

// getLexicon returns the English lexicon for a language that has none.
func (provider *Provider) getLexicon(languageTag string) lexicon {
	if words, isFound := provider.lexicons[languageTag]; isFound {
		return words
	}
	return provider.lexicons[defaultLanguageTag]
}

func decodeDataFile(filePath string, target any) error {
	content, err := dataFiles.ReadFile(filePath)
	if err == nil {
		err = yaml.Unmarshal(content, target)
	}
	if err != nil {
		return fmt.Errorf("load %s: %w", filePath, err)
	}
	return nil
}
