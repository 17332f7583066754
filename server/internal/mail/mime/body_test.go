package mime_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/mail/mime"
)

func TestParseReadsAMessageWithCRLineEndings(t *testing.T) {
	source := "Subject: Offer\n" + buildMultipart("mixed", "\none\ntwo", buildAttachmentPart("filename=offer.pdf"))

	expected := parseSource(source)
	actual := mime.Parse([]byte(strings.ReplaceAll(source, "\n", "\r") + "\r\n"))

	assert.Equal(t, "Offer", actual.Subject)
	assert.Equal(t, expected, actual)
}

func TestParseDecodesBodyText(t *testing.T) {
	const base64Header, quotedHeader = "Content-Transfer-Encoding: base64\n\n", "Content-Transfer-Encoding: Quoted-Printable\n\n"
	for name, testCase := range map[string]struct{ source, expected string }{
		"no content type":           {"Subject: x\n\none\ntwo\n", "one\ntwo"},
		"invalid content type":      {"Content-Type: ;;\n\ntext", "text"},
		"quoted-printable":          {quotedHeader + "caf=C3=A9 au =\nlait", "café au lait"},
		"invalid escape":            {quotedHeader + "a=b =Z1 100=", "a=b =Z1 100"},
		"base64":                    {base64Header + "SGVs\nbG8=\n", "Hello"},
		"base64 padded per line":    {base64Header + "SGU=\nbGxv\n", "Hello"},
		"base64 with invalid bytes": {base64Header + "SG!Vs bG8", "Hello"},
		"declared charset":          {"Content-Type: text/plain; charset=koi8-r\n\n\xe4\xc1", "Да"},
		"ISO-2022-JP":               {"Content-Type: text/plain; charset=iso-2022-jp\n\n\x1b$B$O$$\x1b(B", "はい"},
		"UTF-8 declared as Latin-1": {"Content-Type: text/plain; charset=iso-8859-1\n\ncafé", "café"},
		"Latin-1 declared as UTF-8": {"Content-Type: text/plain; charset=utf-8\n\ncaf\xe9", "café"},
		"unknown charset":           {"Content-Type: text/plain; charset=none\n\ntext", "text"},
		"charset in a meta element": {"Content-Type: text/html\n\n<meta charset=\"windows-1251\">\xc4\xe0", "Да"},
		"NUL bytes":                 {"Subject: x\n\na\x00b", "ab"},
		"flowed":                    {"Content-Type: text/plain; format=flowed\n\none \ntwo\n> a \n> b\n-- \nAna", "one two\n> a b\n-- \nAna"},
		"flowed with DelSp":         {"Content-Type: text/plain; format=flowed; delsp=yes\n\n会 \n議", "会議"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseSource(testCase.source).BodyText)
		})
	}
}

func TestParseKeepsBothAlternatives(t *testing.T) {
	message := parseSource(buildMultipart("alternative", textPart, htmlPart))

	assert.Equal(t, "plain version", message.BodyText)
	assert.Equal(t, "<p>rich version</p>", message.BodyHTML)
}

func TestParseTakesVisibleTextFromTheHTMLAlternative(t *testing.T) {
	assert.Equal(t, "rich version", parseSource(buildMultipart("alternative", textPart, htmlPart)).VisibleText)
}

func TestParseIgnoresAnEmptyTextAlternative(t *testing.T) {
	assert.Equal(t, "rich version", parseSource(buildMultipart("alternative", "Content-Type: text/plain\n\n \n", htmlPart)).BodyText)
}

func TestParseJoinsEveryTextPart(t *testing.T) {
	message := parseSource(buildMultipart("mixed", textPart, imagePart, "\nfooter without a type"))

	assert.Equal(t, "plain version\n\nfooter without a type", message.BodyText)
}

func TestParseAddsATextPartToTheHTMLBody(t *testing.T) {
	message := parseSource(buildMultipart("mixed", buildMultipart("alternative", textPart, htmlPart), "\n<footer>"))

	assert.Regexp(t, `(?s)^<p>rich version</p>.*&lt;footer&gt;`, message.BodyHTML)
}

func TestSnippetOmitsQuotedHistory(t *testing.T) {
	message := parseSource("Subject: x\n\nSounds\ngood.\n\nOn 5 May 2026, Ana wrote:\n> Lunch?")

	assert.Equal(t, "Sounds good.", message.Snippet)
}

func TestSnippetEndsAfter200Characters(t *testing.T) {
	assert.Equal(t, strings.Repeat("語", 200), parseSource("Subject: x\n\n"+strings.Repeat("語", 500)).Snippet)
}

func buildDeliveryReport() string {
	status := "Content-Type: message/delivery-status\n\nReporting-MTA: dns; mx.example.com\n\n" +
		"Final-Recipient: rfc822; Gone@example.com\nAction: failed\n\nFinal-Recipient: rfc822; slow@example.com\nAction: delayed\n"
	return buildMultipart("report", textPart, status, "Content-Type: text/rfc822-headers\n\nMessage-ID: <original@x>\n")
}

func TestBounceNamesOnlyFailedRecipients(t *testing.T) {
	assert.Equal(t, []string{"gone@example.com"}, parseSource(buildDeliveryReport()).BouncedRecipients)
}

func TestBounceReferencesTheReturnedMessage(t *testing.T) {
	assert.Equal(t, []string{"original@x"}, parseSource(buildDeliveryReport()).ReferencedMessageIDs)
}

func TestBounceIsAutomatic(t *testing.T) {
	assert.True(t, parseSource(buildDeliveryReport()).IsAutomatic)
}
