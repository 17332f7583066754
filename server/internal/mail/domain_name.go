package mail

import (
	"strings"

	"golang.org/x/net/idna"
	"golang.org/x/net/publicsuffix"
)

// GetRegisteredName returns "acme-labs" for mail.acme-labs.co.uk, in Unicode. It returns "" for a
// domain that nobody can register.
func GetRegisteredName(domain string) string {
	registeredDomain, err := publicsuffix.EffectiveTLDPlusOne(domain)
	if err != nil {
		return ""
	}
	label, _, _ := strings.Cut(registeredDomain, ".")
	name, err := idna.ToUnicode(label)
	if err != nil {
		return ""
	}
	return name
}
