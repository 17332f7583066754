package quote_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/quote"
)

var historyByFormat = map[string]string{
	"attribution":                  "On Tue, 5 May 2026 at 09:00, Ana <ana@example.com> wrote:\n> Lunch?",
	"wrapped attribution":          "On Tue, 5 May 2026 at 09:00, Ana Lima <\nana@example.com>\nwrote:\n\n> Lunch?",
	"quoted attribution":           "> On 5 May 2026, at 09:00, Ana wrote:\n>\n> Lunch?",
	"attribution without markers":  "On Tue, 5 May 2026 at 09:00, Ana <ana@example.com> wrote:\n\nLunch?",
	"attribution without a verb":   "2026年5月5日(火) 9:00 Ana <ana@example.com>:\n\n> Lunch?",
	"German attribution":           "Am 05.05.26 um 09:00 schrieb Ana Lima:\n> Lunch?",
	"French attribution":           "Le 5 mai 2026 à 09:00, Ana a écrit\u00a0:\n> Lunch?",
	"Chinese attribution":          "Ana <ana@example.com> 于2026年5月5日周二 09:00写道：\n> Lunch?",
	"markers without attribution":  "> Lunch?\n>\n> Ana",
	"original message separator":   "-----Original Message-----\nLunch?",
	"Outlook header block":         "________\nFrom: Ana\nSent: Tuesday\nTo: Bo\nSubject: Lunch\n\nLunch?",
	"translated header block":      "*Von:* ana@example.com\n*An:* Bo\n*Betreff:* Lunch\n\nLunch?",
	"translated forward separator": "--- Doorgestuurd bericht ---\nOnderwerp: Lunch\nVan: ana@example.com\nAan: Bo\n\nLunch?",
}

func TestRemoveHistoryLeavesTheReply(t *testing.T) {
	for format, history := range historyByFormat {
		t.Run(format, func(t *testing.T) {
			assert.Equal(t, "Yes, at noon.", quote.RemoveHistory("Yes, at noon.\n"+history))
		})
	}
}

func TestRemoveHistoryKeepsTextThatResemblesHistory(t *testing.T) {
	for name, text := range map[string]string{
		"sentence with a date": "Hi,\nOn 5 May 2026 at 09:00 we need these:\nchairs",
		"sentence with wrote":  "Hi,\nHere is what I wrote:\nDear board",
		"address and deadline": "Hi,\nSend these to ana@example.com by 5 May 2026, 09:00:\nthe slides",
		"introduced quotation": "The log says:\n> disk full",
		"travel booking":       "Your trip\nFrom: Lisbon\nTo: Porto\nDate: 5 May 2026",
		"answers one by one":   "Ana wrote:\n> Lunch?\nYes.\n> Where?\nAt Rosa's.",
		"forward with no note": "---------- Forwarded message ---------\nFrom: ana@example.com\n\nLunch?",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, text, quote.RemoveHistory(text))
		})
	}
}

func TestRemoveHistoryKeepsAReplyBelowTheQuotation(t *testing.T) {
	assert.Equal(t, "Yes, at noon.", quote.RemoveHistory("Ana wrote:\n> Lunch?\n\nYes, at noon."))
}

func TestRemoveHistoryKeepsAReplyOnTheAttributionLine(t *testing.T) {
	assert.Equal(t, "Hi,\nyes.", quote.RemoveHistory("Hi,\nyes. "+historyByFormat["attribution"]))
}

func TestRemoveHistoryKeepsASignatureAboveTheAttribution(t *testing.T) {
	const reply = "Yes.\nBo <bo@example.com>"

	assert.Equal(t, reply, quote.RemoveHistory(reply+"\n"+historyByFormat["attribution"]))
}

func TestGetVisibleTextIgnoresTheTextAlternativeOfHTML(t *testing.T) {
	assert.Equal(t, "shown", quote.GetVisibleText("never shown", "<p>shown</p>"))
}

func FuzzSplitSectionsLosesNoText(f *testing.F) {
	for _, history := range historyByFormat {
		f.Add("Yes.\n" + history)
	}
	f.Fuzz(func(t *testing.T, text string) {
		var joined strings.Builder
		for _, section := range quote.SplitSections(text) {
			joined.WriteString(section.Text)
		}
		require.Equal(t, text, joined.String())
	})
}
