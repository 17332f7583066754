package contact

import (
	"slices"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"dunlin/server/internal/mail"
)

// mailProviderNames are the domains, without their public suffix, that say nothing about an employer.
var mailProviderNames = strings.Fields(`126 163 aol att bluewin bol btinternet comcast daum docomo email fastmail free freenet gmail gmx
	googlemail hanmail hey hotmail icloud interia laposte libero live mac mail mailbox me msn naver o2 onet orange outlook pm posteo proton
	protonmail qq rediffmail sbcglobal seznam sfr sina t-online tuta tutanota ukr uol verizon wanadoo web wp yahoo yandex ymail zoho`)

// guessOrganization returns "Acme Labs" for ana@mail.acme-labs.co.uk, and "" for a mail provider's address.
func guessOrganization(address string) string {
	_, domain, _ := strings.Cut(address, "@")
	name := mail.GetRegisteredName(domain)
	if slices.Contains(mailProviderNames, name) {
		return ""
	}
	return cases.Title(language.Und).String(strings.ReplaceAll(name, "-", " "))
}
