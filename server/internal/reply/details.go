package reply

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/publicsuffix"
	"golang.org/x/text/unicode/norm"
)

const (
	numberExpression     = `\p{Nd}+(?:[.,'’٫٬]\p{Nd}+|[\p{Zs}]\d{3}\b)*`
	currencyCodes        = `USD|EUR|GBP|CHF|JPY|CNY|RMB|INR|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|HUF|RON|BRL|MXN|ZAR|AED|SAR|KRW|SGD|HKD|RUB|UAH|ILS|IDR|THB|VND`
	currencyBefore       = `(?:\p{Sc}|\b(?:` + currencyCodes + `|Rs\.?|Rp|kr\.?))`
	currencyAfter        = `(?:\p{Sc}|(?:` + currencyCodes + `|(?i:euros?|dollars?|dólares|pounds?|francs?|franken|pesos|reais|rupees|yen|kr|kronor|lei)|Ft|TL)\b|zł|Kč|руб|грн|[万萬]?[円元]|만?원|บาท|درهم|ريال|دينار|دولار|يورو)`
	streetNameExpression = `(?: \p{Ll}{2,5}){0,2}(?: \p{Lu}[\p{L}-]+)+`
	trailingPunctuation  = `.,;:!?)]}'"`
)

var (
	addressPattern = regexp.MustCompile(`[\w.%+-]+@[\w-]+(?:\.[\w-]+)+`)
	linkPattern    = regexp.MustCompile(`(?i:https?://)[^\s<>"\x{3000}-\x{303F}！-／]+|\b[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\b(?:/[!-;=?-~]*)?`)
	ibanPattern    = regexp.MustCompile(`\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){3,7}(?: ?\d{1,3})?\b`)
	// streetPattern covers the English, French, German or Dutch, and southern European word orders.
	streetPattern = regexp.MustCompile(`\b\d+[a-zA-Z]? (?:\p{Lu}\p{L}+ ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Lane|Drive|Boulevard|Blvd|Square)\b` +
		`|\b\d+,? (?:rue|avenue|boulevard)` + streetNameExpression +
		`|\p{Lu}[\p{L}-]+(?: Straße|straße|strasse|str\.|gasse|weg|straat|gracht) \d+` +
		`|\b(?:Calle|Avenida|Via|Piazza|Rua)` + streetNameExpression + `,? \d+`)
	numberPattern = regexp.MustCompile(numberExpression)
	amountPattern = regexp.MustCompile(currencyBefore + `\p{Zs}?` + numberExpression + `|` + numberExpression + `\p{Zs}?` + currencyAfter)
	// A separator before the last one or two digits is the decimal mark; any other groups thousands.
	fractionPattern = regexp.MustCompile(`[.,٫](\p{Nd}{1,2})$`)
	nonDigitPattern = regexp.MustCompile(`\P{Nd}`)
)

// detail is an amount, link, email address, street address or bank account number.
type detail struct {
	text string
	// key is equal for different spellings of one value.
	key string
}

// detailIndex holds the keys of the details that the user has seen or typed.
type detailIndex map[string]bool

func indexDetails(sourceTexts []string, instruction string) detailIndex {
	index := detailIndex{}
	for _, found := range findDetails(strings.Join(sourceTexts, "\n") + "\n" + instruction) {
		index[found.key] = true
	}
	// People leave the currency out of an instruction, as in "offer 450".
	for _, number := range numberPattern.FindAllString(instruction, -1) {
		index[getAmountKey(number)] = true
	}
	return index
}

func (index detailIndex) listUnverified(body string) []string {
	texts := []string{}
	for _, found := range findDetails(body) {
		if !index[found.key] && !slices.Contains(texts, found.text) {
			texts = append(texts, found.text)
		}
	}
	return texts
}

// findDetails removes each match before the next pattern runs, so that the domain of an address
// does not also count as a link.
func findDetails(text string) []detail {
	var details []detail
	for _, kind := range []struct {
		pattern *regexp.Regexp
		getKey  func(string) string
	}{
		{addressPattern, strings.ToLower},
		{linkPattern, getLinkKey},
		{ibanPattern, func(iban string) string { return strings.ReplaceAll(iban, " ", "") }},
		{streetPattern, strings.ToLower},
		{amountPattern, getAmountKey},
	} {
		text = kind.pattern.ReplaceAllStringFunc(text, func(match string) string {
			match = strings.TrimRight(match, trailingPunctuation)
			if key := kind.getKey(match); key != "" {
				details = append(details, detail{text: match, key: key})
			}
			return "\n"
		})
	}
	return details
}

// getLinkKey returns "" for text such as "scope.pdf", which has no scheme and no real top-level domain.
func getLinkKey(link string) string {
	lowerCaseLink := strings.ToLower(link)
	key := lowerCaseLink
	for _, prefix := range []string{"https://", "http://", "www."} {
		key = strings.TrimPrefix(key, prefix)
	}
	host, _, _ := strings.Cut(key, "/")
	topLevelDomain := host[strings.LastIndexByte(host, '.')+1:]
	if _, isDelegated := publicsuffix.PublicSuffix(topLevelDomain); !isDelegated && key == lowerCaseLink {
		return ""
	}
	return strings.TrimSuffix(key, "/")
}

// getAmountKey gives "1.200,50 €" and "EUR 1,200.5" the same key.
func getAmountKey(amount string) string {
	number := norm.NFKC.String(numberPattern.FindString(amount))
	fraction := ""
	if match := fractionPattern.FindStringSubmatch(number); match != nil {
		number, fraction = strings.TrimSuffix(number, match[0]), strings.TrimRight(match[1], "0")
	}
	return nonDigitPattern.ReplaceAllString(number, "") + "." + fraction
}
