package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"dunlin/server/api"
)

// example is one line of the labelled file. Category and Priority are optional labels.
type example struct {
	Subject         string       `json:"subject"`
	Text            *string      `json:"text"`
	ContainsRequest *bool        `json:"containsRequest"`
	Category        api.Category `json:"category"`
	Priority        api.Priority `json:"priority"`
}

// parseExamples checks the whole file, so that a bad line is reported before any model call is paid for.
func parseExamples(content []byte) ([]example, error) {
	content, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, err
	}
	var examples []example
	for index, line := range bytes.Split(content, []byte("\n")) {
		if len(bytes.TrimSpace(line)) == 0 {
			continue
		}
		parsed, err := parseExample(line)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", index+1, err)
		}
		examples = append(examples, parsed)
	}
	if len(examples) == 0 {
		return nil, errors.New("file has no examples")
	}
	return examples, nil
}

func parseExample(line []byte) (example, error) {
	var parsed example
	switch err := json.Unmarshal(line, &parsed); {
	case !utf8.Valid(line):
		return example{}, errors.New("text is not valid UTF-8; save the file as UTF-8")
	case err != nil:
		return example{}, fmt.Errorf("expected one JSON object per line: %w", err)
	case parsed.Text == nil:
		return example{}, errors.New(`"text" is missing`)
	case parsed.ContainsRequest == nil:
		return example{}, errors.New(`"containsRequest" is missing`)
	case parsed.Category != "" && !parsed.Category.Valid():
		return example{}, fmt.Errorf("unknown category %q", parsed.Category)
	case parsed.Priority != "" && !parsed.Priority.Valid():
		return example{}, fmt.Errorf("unknown priority %q", parsed.Priority)
	}
	return parsed, nil
}

// sampleExamples takes evenly spaced examples, because labelled files are often sorted by label.
func sampleExamples(examples []example, limit int) []example {
	if limit == 0 || limit >= len(examples) {
		return examples
	}
	sample := make([]example, limit)
	for index := range sample {
		sample[index] = examples[index*len(examples)/limit]
	}
	return sample
}
