// Package input cleans the values that people type, and rejects the rest with the field's name.
package input

import (
	"cmp"
	"strings"

	"golang.org/x/text/language"

	"dunlin/server/api"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/platform/apperror"
)

// ParseAddress returns the canonical form of an email address.
func ParseAddress(field, value string) (string, error) {
	address, err := mail.NormalizeAddress(value)
	if err != nil {
		return "", apperror.NewInvalidField(field, api.ErrorCodeInvalidEmail, "%w", err)
	}
	return address, nil
}

// CollapseWhitespace returns value on one line, with single spaces and none at either end.
func CollapseWhitespace(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

// ParseName returns a name or label on one line, and rejects a blank one.
func ParseName(field, value string) (string, error) {
	name := CollapseWhitespace(value)
	if name == "" {
		return "", apperror.NewInvalidField(field, api.ErrorCodeRequired, "must not be blank")
	}
	return name, nil
}

// ParseLocale returns the canonical form of a BCP 47 tag. An empty value is the default locale.
func ParseLocale(field, value string) (string, error) {
	tag, err := language.Parse(cmp.Or(value, i18n.DefaultLocale))
	if err != nil {
		return "", apperror.NewInvalidField(field, api.ErrorCodeInvalidValue, "%q is not a BCP 47 language tag", value)
	}
	return tag.String(), nil
}
