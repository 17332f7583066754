package reply

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInventedDetailIsUnverified(t *testing.T) {
	index := indexDetails([]string{"Invoice 2041 is for 1,480 €. See https://pay.example/a or write to ada@fernway.example."}, "")

	for body, expected := range map[string]string{
		"I’ll refund 480 € today.":                  "480 €",
		"The total is $2041.":                       "$2041",
		"That makes EUR 14.80.":                     "EUR 14.80",
		"Das sind 1.200,50 Euro.":                   "1.200,50 Euro",
		"費用は５万円です。":                                 "５万円",
		"Pay at https://pay.example/b.":             "https://pay.example/b",
		"Pay at (www.other.example).":               "www.other.example",
		"Book on example.com/call, please.":         "example.com/call",
		"Write to billing@fernway.example.":         "billing@fernway.example",
		"Come to 12 Foundry Lane.":                  "12 Foundry Lane",
		"Wir sind in der Hauptstraße 5.":            "Hauptstraße 5",
		"Venez au 8 rue de la Paix demain.":         "8 rue de la Paix",
		"Use DE89 3704 0044 0532 0130 00 for that.": "DE89 3704 0044 0532 0130 00",
	} {
		assert.Equal(t, []string{expected}, index.listUnverified(body))
	}
}

func TestDetailFromThreadIsVerifiedInAnySpelling(t *testing.T) {
	index := indexDetails([]string{"Es sind 1.200,50 € und 480,00 €: https://www.example.com/pay/ (Ada@Fernway.example)"}, "")

	assert.Empty(t, index.listUnverified("I’ll pay €1,200.5, or 1 200,50 EUR, and 480 euros at example.com/pay, ada@fernway.example."))
}

func TestDetailFromInstructionIsVerified(t *testing.T) {
	index := indexDetails(nil, "offer 450 and link to example.com/terms")

	assert.Empty(t, index.listUnverified("I can offer €450. See https://example.com/terms."))
}

func TestOrdinaryTextHasNoDetails(t *testing.T) {
	assert.Empty(t, findDetails("See Scope-2.pdf, e.g. page 3, by 1 February at 14.30. We need 500 copies for 3 European cities."))
}
