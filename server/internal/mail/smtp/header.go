package smtp

import (
	"encoding/base64"
	"fmt"
	"mime"
	"net/url"
	"regexp"
	"slices"
	"strings"
)

const (
	foldingWhitespace = "\r\n "
	// maxUnfoldedLength leaves room for the field name in a line of 998 bytes (RFC 5322 section 2.1.1).
	maxUnfoldedLength = 900
	// chunkRuneCount keeps an encoded word within the 75 characters of RFC 2047 section 2.
	chunkRuneCount = 11
)

var (
	controlCharacterPattern = regexp.MustCompile(`[\p{Cc}\p{Zl}\p{Zp}]+`)
	// messageIDPattern accepts the printable ASCII characters other than angle brackets.
	messageIDPattern = regexp.MustCompile(`^[!-;=?-~]{1,900}$`)
)

// ToSingleLine replaces line breaks and other control characters with spaces, as a header needs.
func ToSingleLine(text string) string {
	return strings.TrimSpace(controlCharacterPattern.ReplaceAllString(text, " "))
}

// formatSubject encodes the ASCII subjects that go-mail would pass through although they cannot be
// folded, or would be decoded by the recipient as encoded words.
func formatSubject(subject string) string {
	subject = ToSingleLine(subject)
	if len(subject) <= maxUnfoldedLength && !strings.Contains(subject, "=?") {
		return subject
	}
	var words []string
	for chunk := range slices.Chunk([]rune(subject), chunkRuneCount) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(chunk)))+"?=")
	}
	return strings.Join(words, " ")
}

// formatMessageIDs drops the IDs that a header cannot hold, since they come from received mail.
func formatMessageIDs(messageIDs ...string) string {
	var formatted []string
	for _, messageID := range messageIDs {
		if messageIDPattern.MatchString(messageID) {
			formatted = append(formatted, "<"+messageID+">")
		}
	}
	return strings.Join(formatted, foldingWhitespace)
}

// formatContentType replaces a composite type, which must not be base64 (RFC 2045 section 6.4).
func formatContentType(contentType string) string {
	mediaType, _, err := mime.ParseMediaType(contentType)
	topLevelType, _, hasSubtype := strings.Cut(mediaType, "/")
	if err != nil || !hasSubtype || topLevelType == "multipart" || topLevelType == "message" {
		return "application/octet-stream"
	}
	return mediaType
}

// formatDisposition splits a file name that exceeds one line into RFC 2231 continuations.
func formatDisposition(disposition, fileName string) string {
	fileName = ToSingleLine(fileName)
	if formatted := mime.FormatMediaType(disposition, map[string]string{"filename": fileName}); len(formatted) <= maxUnfoldedLength {
		return formatted
	}
	sections := []string{disposition}
	for index, chunk := range slices.Collect(slices.Chunk([]rune(fileName), chunkRuneCount)) {
		value := strings.ReplaceAll(url.QueryEscape(string(chunk)), "+", "%20")
		if index == 0 {
			value = "utf-8''" + value
		}
		sections = append(sections, fmt.Sprintf("filename*%d*=%s", index, value))
	}
	return strings.Join(sections, ";"+foldingWhitespace)
}
