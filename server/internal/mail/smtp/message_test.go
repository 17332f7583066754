package smtp_test

import (
	"bytes"
	stdmime "mime"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/mail/smtp"
)

var (
	priya = mail.Address{Name: "Priya Nair", Address: "priya@client.example"}
	theo  = mail.Address{Name: "Théo", Address: "theo@studio.example"}
)

// awkwardTexts must read back unchanged from a subject, a name and a file name.
var awkwardTexts = []string{
	`Nair, Priya "PN" (Sales); <priya@other.example>`,
	`Zoë "Z" Müller, Köln`,
	"見積書 第3四半期",
	"عرض السعر",
	"Launch 🚀 100% = done?",
	strings.Repeat("長", 80),
}

func newMessage() smtp.Message {
	return smtp.Message{
		MessageID: "id@studio.example",
		Date:      time.Date(2027, time.January, 10, 9, 30, 0, 0, time.UTC),
		From:      mail.Address{Name: "Mara", Address: "mara@studio.example"},
		To:        []mail.Address{priya},
		Subject:   "Hello",
		Text:      "Hello Priya",
	}
}

// encodeMessage also checks the limits that every SMTP server enforces.
func encodeMessage(t *testing.T, message smtp.Message) []byte {
	t.Helper()
	raw, err := message.Encode()
	require.NoError(t, err)
	for line := range bytes.Lines(raw) {
		require.Regexp(t, `^[ -~\t]{0,998}\r\n$`, string(line))
	}
	return raw
}

func readHeader(t *testing.T, raw []byte) netmail.Header {
	t.Helper()
	parsed, err := netmail.ReadMessage(bytes.NewReader(raw))
	require.NoError(t, err)
	return parsed.Header
}

func TestSubjectReadsBackUnchanged(t *testing.T) {
	t.Parallel()
	for _, subject := range append([]string{"=?utf-8?q?not_encoded?=", strings.Repeat("x", 998), strings.Repeat("é", 998)}, awkwardTexts...) {
		message := newMessage()
		message.Subject = subject

		actual, err := new(stdmime.WordDecoder).DecodeHeader(readHeader(t, encodeMessage(t, message)).Get("Subject"))

		require.NoError(t, err)
		assert.Equal(t, subject, actual)
	}
}

func TestRecipientNameReadsBackUnchanged(t *testing.T) {
	t.Parallel()
	for _, name := range awkwardTexts {
		message := newMessage()
		message.To = []mail.Address{{Name: name, Address: priya.Address}, theo}

		assert.Equal(t, message.To, mime.Parse(encodeMessage(t, message)).To)
	}
}

func TestAttachmentReadsBackUnchanged(t *testing.T) {
	t.Parallel()
	for _, name := range awkwardTexts {
		message := newMessage()
		message.Attachments = []smtp.Attachment{{Name: name + ".pdf", Mime: "application/pdf", Content: []byte{0, 255, '\n'}}}

		expected := []mime.Attachment{{Name: name + ".pdf", Mime: "application/pdf", Content: []byte{0, 255, '\n'}}}
		assert.Equal(t, expected, mime.Parse(encodeMessage(t, message)).Attachments)
	}
}

func TestLongestFileNameIsSplitIntoContinuations(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Attachments = []smtp.Attachment{{Name: strings.Repeat("長 +", 85)}}

	raw := encodeMessage(t, message)

	fieldIndex := bytes.Index(raw, []byte("Content-Disposition"))
	require.Positive(t, fieldIndex)
	partHeader := readHeader(t, raw[fieldIndex:])
	_, parameters, err := stdmime.ParseMediaType(partHeader.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, message.Attachments[0].Name, parameters["filename"])
}

func TestBodyReadsBackUnchanged(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Text = "こんにちは\n.\nFrom here = there\n-- \n" + strings.Repeat("long ", 400) + "end"

	assert.Equal(t, message.Text, mime.Parse(encodeMessage(t, message)).BodyText)
}

func TestLineBreaksCannotAddAHeader(t *testing.T) {
	t.Parallel()
	const text = "text\r\nX-Injected: 1"
	message := newMessage()
	message.Subject, message.From.Name, message.InReplyTo, message.References = text, text, text, []string{text}
	message.Attachments = []smtp.Attachment{{Name: text, Mime: text, ContentID: text}}

	assert.NotContains(t, string(encodeMessage(t, message)), "\nX-Injected")
}

func TestReplyHasThreadingHeaders(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.InReplyTo, message.References = "parent@client.example", []string{"root@client.example", "parent@client.example"}

	header := readHeader(t, encodeMessage(t, message))

	assert.Equal(t, "<parent@client.example>", header.Get("In-Reply-To"))
	assert.Equal(t, "<root@client.example> <parent@client.example>", header.Get("References"))
}

func TestMessageRevealsNothingAboutTheServer(t *testing.T) {
	t.Parallel()
	expected := netmail.Header{
		"Content-Transfer-Encoding": {"quoted-printable"},
		"Content-Type":              {"text/plain; charset=UTF-8"},
		"Date":                      {"Sun, 10 Jan 2027 09:30:00 +0000"},
		"From":                      {`"Mara" <mara@studio.example>`},
		"Message-Id":                {"<id@studio.example>"},
		"Mime-Version":              {"1.0"},
		"Subject":                   {"Hello"},
		"To":                        {`"Priya Nair" <priya@client.example>`},
	}

	assert.Equal(t, expected, readHeader(t, encodeMessage(t, newMessage())))
}

func TestBccIsInTheEnvelopeAndNotInTheMessage(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Bcc = []mail.Address{theo}

	assert.Equal(t, []string{priya.Address, theo.Address}, message.GetEnvelope().Recipients)
	assert.NotContains(t, string(encodeMessage(t, message)), theo.Address)
}

func TestSentCopyRecordsBcc(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Bcc = []mail.Address{theo, priya}

	raw, err := message.EncodeSentCopy()

	require.NoError(t, err)
	assert.Equal(t, message.Bcc, mime.Parse(raw).Bcc)
}

func TestEnvelopeHasARepeatedRecipientOnce(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Cc = []mail.Address{priya}

	assert.Equal(t, []string{priya.Address}, message.GetEnvelope().Recipients)
}

func TestAttachedEmailKeepsItsBytes(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Attachments = []smtp.Attachment{{Name: "original.eml", Mime: "message/rfc822", Content: shortContent}}

	assert.Equal(t, shortContent, mime.Parse(encodeMessage(t, message)).Attachments[0].Content)
}

func TestLargestAttachmentFitsGmailsAppendLimit(t *testing.T) {
	t.Parallel()
	message := newMessage()
	message.Attachments = []smtp.Attachment{{Name: "video.mp4", Mime: "video/mp4", Content: make([]byte, 25_000_000)}}

	raw, err := message.Encode()

	require.NoError(t, err)
	assert.Less(t, len(raw), 35_651_584)
}
