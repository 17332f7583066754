package mime

import (
	"path"
	"regexp"
	"strings"
	"unicode"

	"github.com/jhillyerd/enmime/v2"

	"dunlin/server/internal/mail/markup"
)

const (
	maxFileNameLength  = 255
	maxExtensionLength = 16
	// maxInlineImageSize tells a logo from a pasted photo or scan, which the reader may want to save.
	maxInlineImageSize = 100_000
)

var (
	mediaTypePattern = regexp.MustCompile(`^[\w.+-]{1,127}/[\w.+-]{1,127}$`)
	// The standard library's table depends on the host's mime.types file.
	extensionByMediaType = map[string]string{
		"message/rfc822": ".eml", "message/global": ".eml", "text/calendar": ".ics", "text/plain": ".txt",
		"text/html": ".html", "text/vcard": ".vcf", "application/pdf": ".pdf",
		"image/png": ".png", "image/jpeg": ".jpg", "image/gif": ".gif", "image/webp": ".webp",
	}
)

// Attachment is a file of a message, with the bytes that its sender attached.
type Attachment struct {
	// Name is never empty and has no directory.
	Name      string
	Mime      string
	ContentID string
	// IsInline marks an image that only serves the HTML body, which shows it by its ContentID.
	IsInline bool
	Content  []byte
}

func newAttachment(part *enmime.Part) Attachment {
	mediaType := part.ContentType
	if !mediaTypePattern.MatchString(mediaType) {
		mediaType = "application/octet-stream"
	}
	name := cleanFileName(part.FileName)
	if name == "" {
		name = "attachment" + extensionByMediaType[mediaType]
	}
	return Attachment{
		Name:      name,
		Mime:      mediaType,
		ContentID: cleanLine(markup.DecodeContentID(parseMessageID(part.Header.Get("Content-Id"))), maxMessageIDLength),
		IsInline:  part.Disposition != "attachment",
		Content:   part.Content,
	}
}

// markInlineImages leaves IsInline set only on the small images that the HTML shows.
func (message *Message) markInlineImages() {
	if len(message.Attachments) == 0 {
		return
	}
	isReferenced := markup.FindContentIDs(message.BodyHTML)
	for index, attachment := range message.Attachments {
		message.Attachments[index].IsInline = attachment.IsInline && isReferenced[attachment.ContentID] && len(attachment.Content) <= maxInlineImageSize
	}
}

// isProtocolPart matches the parts that are meant for mail software, not for the reader.
func isProtocolPart(part *enmime.Part) bool {
	if part.Disposition == "attachment" && part.FileName != "" {
		return false
	}
	switch part.ContentType {
	case "text/x-amp-html", "text/watch-html", "text/rfc822-headers", "message/global-headers", "message/disposition-notification",
		"application/pgp-signature", "application/pgp-encrypted", "application/pkcs7-signature", "application/x-pkcs7-signature":
		return true
	default:
		return isDeliveryStatus(part)
	}
}

// cleanFileName replaces path separators, and drops the direction controls that disguise an extension.
func cleanFileName(name string) string {
	name = strings.Map(func(character rune) rune {
		switch {
		case character == '/' || character == '\\':
			return '_'
		case unicode.Is(unicode.Bidi_Control, character):
			return -1
		default:
			return character
		}
	}, decodeHeaderText(name, maxMediaTypeLength))
	if strings.Trim(name, ".") == "" {
		return ""
	}
	extension := path.Ext(name)
	if len(extension) > maxExtensionLength {
		extension = ""
	}
	return truncateText(strings.TrimSuffix(name, extension), maxFileNameLength-len(extension)) + extension
}
