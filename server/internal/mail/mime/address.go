package mime

import (
	netmail "net/mail"
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"dunlin/server/internal/mail"
)

const (
	maxAddressCount  = 200
	maxAddressLength = 320
	maxNameLength    = 300
)

var (
	bracketedAddressPattern = regexp.MustCompile(`<\s*([^\s<>]+)\s*>`)
	bareAddressPattern      = regexp.MustCompile(`([^\s<>,;:"()\[\]]+@[^\s<>,;:"'()\[\]]+)`)
)

// parseSender returns a name without an address for a sender such as "Mail Delivery System <>".
func parseSender(field string) mail.Address {
	if addresses := parseAddresses(field); len(addresses) > 0 {
		return addresses[0]
	}
	return mail.Address{Name: strings.Trim(decodeHeaderText(field, maxNameLength), `"<> `)}
}

func parseAddresses(fields ...string) []mail.Address {
	list := cleanText(strings.Join(fields, ", "))
	if list == "" {
		return nil
	}
	parsedAddresses, err := enmime.ParseAddressList(list)
	if err != nil {
		parsedAddresses = findAddresses(decodeHeaderText(list, maxFieldSize))
	}

	var addresses []mail.Address
	for _, parsed := range parsedAddresses[:min(len(parsedAddresses), maxAddressCount)] {
		address := cleanLine(strings.ToLower(parsed.Address), maxAddressLength)
		name := cleanLine(parsed.Name, maxNameLength)
		if strings.EqualFold(strings.Trim(name, "'"), address) {
			name = ""
		}
		if address != "" {
			addresses = append(addresses, mail.Address{Name: name, Address: address})
		}
	}
	return addresses
}

// findAddresses reads a list that breaks RFC 5322, taking the text before each address as its name.
func findAddresses(list string) []*netmail.Address {
	matches := bracketedAddressPattern.FindAllStringSubmatchIndex(list, maxAddressCount)
	if len(matches) != 1 || !strings.HasSuffix(list, ">") {
		matches = bareAddressPattern.FindAllStringSubmatchIndex(list, maxAddressCount)
	}
	var addresses []*netmail.Address
	offset := 0
	for _, match := range matches {
		name := strings.Trim(list[offset:match[0]], ` ,;:"<>()[]`)
		addresses = append(addresses, &netmail.Address{Name: name, Address: list[match[2]:match[3]]})
		offset = match[1]
	}
	return addresses
}
