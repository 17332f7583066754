// Package mime turns the raw bytes of an email into the fields that Dunlin stores. It never fails:
// every string is valid UTF-8 of bounded length without NUL, and what cannot be read gets a notice.
package mime

import (
	"bytes"
	"errors"
	"io"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jhillyerd/enmime/v2"
	"github.com/jhillyerd/enmime/v2/mediatype"

	"dunlin/server/internal/mail"
)

// MaxMessageSize is the size in bytes above which only the header of a message is read.
const MaxMessageSize = 50_000_000

const (
	maxPartCount = 1_000
	maxPartDepth = 30
	// maxLineCount bounds the header fields of parts, which enmime does not. Base64 of MaxMessageSize
	// has less than half as many lines.
	maxLineCount = 1_500_000
	// maxMediaTypeLength bounds Content-Type and Content-Disposition, whose repair is not linear.
	maxMediaTypeLength = 8_000
)

// The values of Message.Notice, as the API names them.
const (
	NoticeTooLarge   = "tooLarge"
	NoticeTooComplex = "tooComplex"
	NoticeUnparsable = "unparsable"
)

// Message is a parsed email. Message IDs have no angle brackets, and addresses are in lower case.
type Message struct {
	MessageID string
	// AlternateMessageIDs are the IDs that the message had before a provider replaced them.
	AlternateMessageIDs []string
	// ReferencedMessageIDs holds References, In-Reply-To and the ID of a bounced message, oldest first.
	ReferencedMessageIDs []string
	From                 mail.Address
	To, Cc, Bcc, ReplyTo []mail.Address
	Subject              string
	// Date is zero when the header field is missing or invalid.
	Date time.Time

	// BodyText is the text part, or VisibleText for an email that has only HTML.
	BodyText string
	// BodyHTML is not sanitized.
	BodyHTML string
	// VisibleText is what a reader sees: the text of BodyHTML without hidden text, or else BodyText.
	VisibleText string
	// Snippet is the start of VisibleText on one line, without quoted history.
	Snippet     string
	Attachments []Attachment
	// Notice names why the body is missing or truncated; it is empty for a complete message.
	Notice string

	IsAutomatic            bool
	IsBulk                 bool
	BouncedRecipients      []string
	UnsubscribeURL         string
	HasOneClickUnsubscribe bool
}

// Parse reads a whole email. The result shares no memory with raw.
func Parse(raw []byte) Message {
	header, body := splitHeader(raw)
	message := ParseHeader(header)
	if len(raw) > MaxMessageSize {
		message.Notice = NoticeTooLarge
		return message
	}
	if bytes.Count(body, []byte("\n")) > maxLineCount {
		message.Notice = NoticeTooComplex
		return message
	}

	root, err := newPartParser().ReadParts(io.MultiReader(bytes.NewReader(header), bytes.NewReader(body)))
	_, hasTooManyParts := errors.AsType[*enmime.TooManyPartsError](err)
	switch {
	case hasTooManyParts, err == nil && getMultipartDepth(root) > maxPartDepth:
		message.Notice = NoticeTooComplex
	case err != nil:
		message.Notice = NoticeUnparsable
	default:
		message.addContent(root)
	}
	return message
}

// ParseHeader reads only the header fields of raw, which need not have a body.
func ParseHeader(raw []byte) Message {
	header, _ := splitHeader(raw)
	fields := readHeader(header)
	// Old clients write header fields in the body's charset without encoding them.
	if !utf8.Valid(header) {
		_, parameters, _, _ := parseMediaType(fields.Get("Content-Type"))
		if charset := strings.ToLower(parameters["charset"]); charset != "" && !strings.HasPrefix(charset, "utf") {
			fields = readHeader(convertToUTF8(header, charset))
		}
	}
	return parseHeaderFields(fields)
}

func newPartParser() *enmime.Parser {
	return enmime.NewParser(
		enmime.MaxMIMEParts(maxPartCount),
		enmime.MaxMIMEDepth(maxPartDepth),
		enmime.MaxStoredPartErrors(1),
		enmime.SkipMalformedParts(true),
		enmime.MultipartWOBoundaryAsSinglePart(true),
		enmime.SetCustomParseMediaType(parseMediaType),
		// enmime's decoding would change the charset of attached text files, and it allocates an
		// error for each invalid base64 byte.
		enmime.RawContent(true),
	)
}

// parseMediaType treats an invalid media type as a missing one, so that its part is not lost.
func parseMediaType(value string) (mediaType string, parameters map[string]string, invalidParameters []string, err error) {
	// enmime takes the remaining parameters for part of a file name that is folded after its "=".
	value = strings.ReplaceAll(truncateText(cleanText(value), maxMediaTypeLength), `name= "`, `name="`)
	if mediaType, parameters, _, err := mediatype.Parse(value); err == nil {
		return mediaType, parameters, nil, nil
	}
	return "", nil, nil, nil
}

func getMultipartDepth(part *enmime.Part) int {
	if !isMultipart(part) {
		return 0
	}
	childDepth := 0
	for child := part.FirstChild; child != nil; child = child.NextSibling {
		childDepth = max(childDepth, getMultipartDepth(child))
	}
	return childDepth + 1
}
