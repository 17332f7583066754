package mailbox

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/model"
)

// maxDefaultLabelLength leaves room for a number within the API's limit of 20 characters.
const maxDefaultLabelLength = 17

// brandLabels holds the providers whose name is not their capitalized domain name.
var brandLabels = map[string]string{
	"aol":        "AOL",
	"gmx":        "GMX",
	"googlemail": "Gmail",
	"icloud":     "iCloud",
	"mac":        "iCloud",
	"me":         "iCloud",
	"qq":         "QQ",
}

// chooseLabel names a personal mailbox after its domain ("Gmail") and a shared one after its local
// part ("Support"), and avoids usedLabels.
func chooseLabel(mailbox model.Mailbox, usedLabels []string) string {
	localPart, domain, _ := strings.Cut(mailbox.Address, "@")
	preferred, alternative := getDomainLabel(domain), formatLabel(localPart)
	if mailbox.TeamID != nil {
		preferred, alternative = alternative, preferred
	}
	if !slices.Contains(usedLabels, preferred) {
		return preferred
	}
	label := alternative
	for number := 2; slices.Contains(usedLabels, label); number++ {
		label = preferred + " " + strconv.Itoa(number)
	}
	return label
}

func getDomainLabel(domain string) string {
	name := cmp.Or(mail.GetRegisteredName(domain), domain)
	return cmp.Or(brandLabels[name], formatLabel(name))
}

func formatLabel(name string) string {
	characters := []rune(name)
	if len(characters) > 0 {
		characters[0] = unicode.ToTitle(characters[0])
	}
	return string(characters[:min(len(characters), maxDefaultLabelLength)])
}
