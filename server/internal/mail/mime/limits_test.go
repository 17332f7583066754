package mime_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
)

func nestMultipart(depth int) string {
	source := textPart
	for range depth {
		source = buildMultipart("mixed", source)
	}
	return source
}

func TestParseReadsOnlyTheHeaderOfAnOversizedMessage(t *testing.T) {
	raw := make([]byte, 60_000_000)
	copy(raw, "Subject: Video\r\n\r\n")

	assert.Equal(t, mime.Message{Subject: "Video", Notice: mime.NoticeTooLarge}, mime.Parse(raw))
}

func TestParseSetsNoticePastALimit(t *testing.T) {
	for name, testCase := range map[string]struct{ source, expected string }{
		"1,000 parts":      {buildMultipart("mixed", slices.Repeat([]string{textPart}, 1_000)...), ""},
		"10,000 parts":     {buildMultipart("mixed", slices.Repeat([]string{textPart}, 10_000)...), mime.NoticeTooComplex},
		"30 levels":        {nestMultipart(30), ""},
		"31 levels":        {nestMultipart(31), mime.NoticeTooComplex},
		"2 million fields": {buildMultipart("mixed", strings.Repeat("a:b\n", 2_000_000)), mime.NoticeTooComplex},
		"6 MB of text":     {"\n" + strings.Repeat("word\n", 1_000_000), mime.NoticeTooLarge},
		"missing boundary": {"Content-Type: multipart/mixed; boundary=b\n\nno part follows", mime.NoticeUnparsable},
	} {
		t.Run(name, func(t *testing.T) {
			message := parseSource("Subject: Kept\n" + testCase.source)

			assert.Equal(t, testCase.expected, message.Notice)
			assert.Equal(t, "Kept", message.Subject)
		})
	}
}

func TestParseReadsPastAOneMegabyteHeader(t *testing.T) {
	for name, padding := range map[string]string{
		"one line":     "X-Padding: " + strings.Repeat("x", 1_000_000),
		"folded lines": "To: " + strings.Repeat("a@example.com,\n ", 70_000) + "z@example.com",
		"many fields":  strings.Repeat("Received: x\n", 100_000) + "Received: y",
	} {
		t.Run(name, func(t *testing.T) {
			message := parseFields(padding, "Subject: Kept")

			assert.Equal(t, "Kept", message.Subject)
			assert.Equal(t, "body", message.BodyText)
		})
	}
}

func TestParseTruncatesALongSubjectAtACharacterBoundary(t *testing.T) {
	assert.Equal(t, strings.Repeat("語", 333), parseFields("Subject: "+strings.Repeat("語", 400_000)).Subject)
}

func TestParseKeepsTheFirstAndTheNewestReferences(t *testing.T) {
	var messageIDs []string
	for index := range 300 {
		messageIDs = append(messageIDs, fmt.Sprintf("%d@x", index))
	}

	message := parseFields("References: <" + strings.Join(messageIDs, "> <") + ">")

	assert.Equal(t, slices.Concat(messageIDs[:1], messageIDs[201:]), message.ReferencedMessageIDs)
}

func FuzzParseReturnsStorableText(f *testing.F) {
	f.Add("From: =?utf-8?Q?a=00?= <a\xff@x>\nTo: b\x00@x\nMessage-ID: <\xff>\nList-Unsubscribe: <https://\x00>\n\n\xff\x00")
	f.Add("Content-Type: text/html; charset=utf-16\nContent-Transfer-Encoding: quoted-printable\n\n&#0;=00<p style=\"a:b\">")
	f.Add(buildMultipart("related", htmlPart, "Content-Type: image/png\nContent-ID: <%00%ff>\n\nx", buildAttachmentPart("filename*=utf-8''%00%ff")))
	f.Add(buildDeliveryReport())
	f.Fuzz(func(t *testing.T, raw string) {
		for _, text := range listTexts(mime.Parse([]byte(raw))) {
			require.True(t, utf8.ValidString(text) && !strings.Contains(text, "\x00"), "PostgreSQL rejects %q", text)
		}
	})
}

func listTexts(message mime.Message) []string {
	texts := slices.Concat(message.AlternateMessageIDs, message.ReferencedMessageIDs, message.BouncedRecipients, []string{
		message.MessageID, message.Subject, message.BodyText, message.BodyHTML, message.VisibleText, message.Snippet, message.UnsubscribeURL,
	})
	for _, address := range slices.Concat([]mail.Address{message.From}, message.To, message.Cc, message.Bcc, message.ReplyTo) {
		texts = append(texts, address.Name, address.Address)
	}
	for _, attachment := range message.Attachments {
		texts = append(texts, attachment.Name, attachment.Mime, attachment.ContentID)
	}
	return texts
}
