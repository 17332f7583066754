// Package mail holds what the protocol adapters in its subdirectories share: addresses, server
// endpoints, the dialer and the causes of a failed connection.
package mail

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"
)

// maxAddressLength is the limit of RFC 5321 section 4.5.3.1.3, without the angle brackets.
const maxAddressLength = 254

// ErrInvalidAddress reports input that is not one email address.
var ErrInvalidAddress = errors.New("invalid email address")

// Address is a sender or recipient.
type Address struct {
	Name    string
	Address string
}

// NormalizeAddress returns the canonical form of an address that a person typed or pasted: lower
// case, with an ASCII domain and without spaces, invisible characters, a display name or "mailto:".
func NormalizeAddress(input string) (string, error) {
	cleaned := strings.TrimSpace(strings.ToLower(strings.Map(dropFormatCharacter, norm.NFKC.String(input))))
	cleaned = strings.NewReplacer(" @ ", "@", " @", "@", "@ ", "@", ". ", ".").Replace(cleaned)
	parsed, err := netmail.ParseAddress(strings.TrimPrefix(cleaned, "mailto:"))
	if err != nil {
		return "", fmt.Errorf("%w: expected local-part@domain", ErrInvalidAddress)
	}
	localPart, domain, _ := strings.Cut(parsed.Address, "@")
	if strings.ContainsAny(localPart, " \t\"(),:;<>[\\]") {
		return "", fmt.Errorf("%w: quoted local parts are not supported", ErrInvalidAddress)
	}
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(asciiDomain, ".") {
		return "", fmt.Errorf("%w: the domain is not a fully qualified host name", ErrInvalidAddress)
	}
	address := localPart + "@" + asciiDomain
	if len(address) > maxAddressLength {
		return "", fmt.Errorf("%w: length %d exceeds %d bytes", ErrInvalidAddress, len(address), maxAddressLength)
	}
	return address, nil
}

// dropFormatCharacter removes the zero-width and direction marks that copying from a page adds.
func dropFormatCharacter(character rune) rune {
	if unicode.Is(unicode.Cf, character) {
		return -1
	}
	return character
}
