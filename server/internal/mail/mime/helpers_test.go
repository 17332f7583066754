package mime_test

import (
	"fmt"
	"hash/crc32"
	"strings"

	"dunlin/server/internal/mail/mime"
)

const (
	textPart  = "Content-Type: text/plain\n\nplain version"
	htmlPart  = "Content-Type: text/html\n\n<p>rich version</p>"
	imagePart = "Content-Type: image/png\nContent-ID: <logo@example.com>\nContent-Transfer-Encoding: base64\n\niVBORw0KGgo="
)

// parseSource parses a message that is written with LF line breaks.
func parseSource(source string) mime.Message {
	return mime.Parse([]byte(strings.ReplaceAll(source, "\n", "\r\n")))
}

func parseFields(fields ...string) mime.Message {
	return parseSource(strings.Join(fields, "\n") + "\n\nbody")
}

func buildMultipart(subtype string, parts ...string) string {
	boundary := fmt.Sprintf("%08x", crc32.ChecksumIEEE([]byte(strings.Join(parts, ""))))
	delimiter := "\n--" + boundary
	return "Content-Type: multipart/" + subtype + "; boundary=" + boundary + "\n" +
		delimiter + "\n" + strings.Join(parts, delimiter+"\n") + delimiter + "--\n"
}

func buildAttachmentPart(parameters string) string {
	return "Content-Type: application/pdf\nContent-Disposition: attachment; " + parameters + "\n\ncontent"
}
