package sanitize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/mail/sanitize"
)

const (
	attribution  = "On Tue, 5 May 2026 at 09:00, Ana wrote:"
	gmailHistory = `<div class="gmail_quote"><div>` + attribution + `<br></div><blockquote>Lunch?</blockquote></div>`
)

// getCollapsedText returns what the reader sees while the app hides quoted history.
func getCollapsedText(body sanitize.Body) string {
	text, _ := markup.MapVisibleText("<style>.dunlin-quote{display:none}</style>" + body.HTML)
	return text
}

func TestSanitizeMarksQuotedHistory(t *testing.T) {
	for name, testCase := range map[string]struct{ html, expected string }{
		"Gmail":      {`<div>Yes.</div><br>` + gmailHistory, "Yes."},
		"Apple Mail": {`Yes.<div><br><blockquote type="cite">` + attribution + `<br>Lunch?</blockquote></div>`, "Yes."},
		"Outlook": {
			`<div><p>Yes.</p><hr><div><b>From:</b> Ana<br><b>Sent:</b> Tuesday<br><b>To:</b> Bo<br><b>Subject:</b> Lunch</div><p>Lunch?</p></div>`, "Yes.",
		},
		"loose text":            {`Yes.<br>-----Original Message-----<br>Lunch?`, "Yes."},
		"text on both sides":    {`Hi,<br>` + gmailHistory + `yes.`, "Hi,\nyes."},
		"an image as the reply": {`<img src="https://example.com/a.png">` + gmailHistory, "\ufffc"},
	} {
		t.Run(name, func(t *testing.T) {
			body := sanitizeSource(sanitize.Source{HTML: testCase.html, IsReply: true})

			assert.True(t, body.HasQuotedHistory)
			assert.Equal(t, testCase.expected, getCollapsedText(body))
		})
	}
}

func TestSanitizeMarksNoHistoryOutsideAReply(t *testing.T) {
	assert.False(t, sanitizeHTML("FYI"+gmailHistory).HasQuotedHistory)
}

func TestSanitizeMarksNoHistoryWhenNothingElseRemains(t *testing.T) {
	assert.False(t, sanitizeSource(sanitize.Source{HTML: gmailHistory, IsReply: true}).HasQuotedHistory)
}

func TestSanitizeRemovesAForgedQuoteClass(t *testing.T) {
	assert.Equal(t, `<p class="a">text</p>`, sanitizeHTML(`<p class="a Dunlin-Quote">text</p>`).HTML)
}

func TestSanitizeSeparatesTheHistoryOfPlainText(t *testing.T) {
	body := sanitizeSource(sanitize.Source{Text: "Yes.\n\n" + attribution + "\n> Lunch?", IsReply: true})

	assert.Equal(t, "Yes.", body.NewText)
	assert.Equal(t, "Yes.", getCollapsedText(body))
}
