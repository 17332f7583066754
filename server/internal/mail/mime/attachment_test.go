package mime_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/mime"
)

func parseAttachment(t *testing.T, bodyPart, attachmentPart string) mime.Attachment {
	t.Helper()
	attachments := parseSource(buildMultipart("mixed", bodyPart, attachmentPart)).Attachments
	require.Len(t, attachments, 1)
	return attachments[0]
}

func TestParseCleansAttachmentName(t *testing.T) {
	for name, testCase := range map[string]struct{ parameters, expected string }{
		"RFC 2231":           {`filename*=utf-8''%E8%AB%8B%E6%B1%82.pdf`, "請求.pdf"},
		"RFC 2047":           {`filename="=?iso-8859-1?Q?caf=E9.pdf?="`, "café.pdf"},
		"folded after =":     {"filename=\n \"=?utf-8?Q?a.pdf?=\"; size=7", "a.pdf"},
		"path":               {`filename="../../a.pdf"`, ".._.._a.pdf"},
		"direction override": {"filename=\"a\u202efdp.exe\"", "afdp.exe"},
		"only dots":          {`filename=".."`, "attachment.pdf"},
		"missing":            {`size=7`, "attachment.pdf"},
		"too long":           {`filename="` + strings.Repeat("a", 400) + `.pdf"`, strings.Repeat("a", 251) + ".pdf"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseAttachment(t, textPart, buildAttachmentPart(testCase.parameters)).Name)
		})
	}
}

func TestParseKeepsTheBytesOfAnAttachedTextFile(t *testing.T) {
	part := "Content-Type: text/plain; charset=iso-8859-1\nContent-Disposition: attachment; filename=a.txt\n\ncaf\xe9"

	assert.Equal(t, []byte("caf\xe9"), parseAttachment(t, textPart, part).Content)
}

func TestParseMarksAnImageThatTheHTMLShowsAsInline(t *testing.T) {
	assert.True(t, parseAttachment(t, "Content-Type: text/html\n\n<img src=\"cid:logo%40example.com\">", imagePart).IsInline)
}

func TestParseListsAPhotoThatIsPastedIntoTheHTML(t *testing.T) {
	photoPart := "Content-Type: image/jpeg\nContent-ID: <photo>\n\n" + strings.Repeat("x", 200_000)

	assert.False(t, parseAttachment(t, "Content-Type: text/html\n\n<img src=\"cid:photo\">", photoPart).IsInline)
}

func TestParseListsAnImageThatTheHTMLDoesNotShow(t *testing.T) {
	assert.False(t, parseAttachment(t, htmlPart, imagePart).IsInline)
}

func TestParseListsAnEnclosedMessageAsAFile(t *testing.T) {
	assert.Equal(t, "attachment.eml", parseAttachment(t, textPart, "Content-Type: message/rfc822\n\nSubject: inner\n\ntext").Name)
}

func TestParseOmitsADetachedSignature(t *testing.T) {
	assert.Empty(t, parseSource(buildMultipart("signed", textPart, "Content-Type: application/pgp-signature\n\nsignature")).Attachments)
}
