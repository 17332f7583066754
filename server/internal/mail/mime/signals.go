package mime

import (
	"net/textproto"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

const maxURLLength = 4_000

// isAutomatic follows RFC 3834 and the fields that responders used before it.
func isAutomatic(header textproto.MIMEHeader) bool {
	autoSubmitted := getKeyword(header, "Auto-Submitted")
	return autoSubmitted != "" && autoSubmitted != "no" ||
		getKeyword(header, "Precedence") == "auto_reply" ||
		header.Get("X-Autoreply") != "" || header.Get("X-Autorespond") != "" ||
		header.Get("Return-Path") == "<>" ||
		strings.Contains(strings.ToLower(header.Get("From")), "mailer-daemon")
}

func isBulk(header textproto.MIMEHeader) bool {
	return header.Get("List-Id") != "" || header.Get("List-Unsubscribe") != "" ||
		slices.Contains([]string{"bulk", "list", "junk"}, getKeyword(header, "Precedence"))
}

// getKeyword returns the lower-case value of a field without its parameters and comments.
func getKeyword(header textproto.MIMEHeader, name string) string {
	value := header.Get(name)
	if index := strings.IndexAny(value, " ;("); index >= 0 {
		value = value[:index]
	}
	return strings.ToLower(value)
}

// parseUnsubscribe returns the best link of List-Unsubscribe, and whether RFC 8058 applies to it.
func parseUnsubscribe(header textproto.MIMEHeader) (link string, isOneClick bool) {
	links := findBracketedValues(enmime.DecodeRFC2047(header.Get("List-Unsubscribe")))
	for _, scheme := range []string{"https://", "http://", "mailto:"} {
		for _, link := range links {
			if strings.HasPrefix(strings.ToLower(link), scheme) && len(link) <= maxURLLength {
				return link, scheme == "https://" && allowsOneClick(header)
			}
		}
	}
	return "", false
}

// allowsOneClick leaves the DKIM check of RFC 8058 to the provider, whose result is the first
// Authentication-Results field. Mail from a provider that records no result passes.
func allowsOneClick(header textproto.MIMEHeader) bool {
	results := strings.ToLower(header.Get("Authentication-Results"))
	return strings.EqualFold(header.Get("List-Unsubscribe-Post"), "List-Unsubscribe=One-Click") &&
		(results == "" || strings.Contains(results, "dkim=pass"))
}
