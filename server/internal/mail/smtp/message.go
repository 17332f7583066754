package smtp

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"io"
	netmail "net/mail"
	"net/textproto"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/platform/sliceutil"
)

// Message is an outgoing email. Its message IDs have no angle brackets. Names, the subject and file
// names may hold any text; addresses must be normalized.
type Message struct {
	MessageID string
	InReplyTo string
	// References lists the ancestors, oldest first.
	References []string
	Date       time.Time
	From       mail.Address
	To         []mail.Address
	Cc         []mail.Address
	Bcc        []mail.Address
	Subject    string
	Text       string
	// HTML is an optional alternative to Text.
	HTML        string
	Attachments []Attachment
	// IsAutomatic marks mail that no person wrote (RFC 3834).
	IsAutomatic bool
}

// Attachment is a file of a Message.
type Attachment struct {
	Name string
	Mime string
	// ContentID makes the file an inline part that HTML refers to.
	ContentID string
	Content   []byte
}

// GenerateMessageID returns a unique message ID in the domain of senderAddress.
func GenerateMessageID(senderAddress string) string {
	return strings.ToLower(rand.Text()) + "@" + getDomain(senderAddress)
}

// GetEnvelope returns the sender and each recipient once.
func (message Message) GetEnvelope() Envelope {
	envelope := Envelope{Sender: message.From.Address}
	for _, recipient := range slices.Concat(message.To, message.Cc, message.Bcc) {
		if !slices.Contains(envelope.Recipients, recipient.Address) {
			envelope.Recipients = append(envelope.Recipients, recipient.Address)
		}
	}
	return envelope
}

// Encode returns the bytes that recipients get, which have no Bcc header.
func (message Message) Encode() ([]byte, error) {
	return writeMessage(message.build())
}

// EncodeSentCopy returns the sender's own copy, which records the Bcc recipients.
func (message Message) EncodeSentCopy() ([]byte, error) {
	built := message.build()
	if len(message.Bcc) > 0 {
		built.SetGenHeaderPreformatted(gomail.Header(gomail.HeaderBcc), strings.Join(built.GetBccString(), ","+foldingWhitespace))
	}
	return writeMessage(built)
}

func (message Message) build() *gomail.Msg {
	built := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.setHeaders(built)
	built.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		built.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	}
	for _, attachment := range message.Attachments {
		if attachment.ContentID == "" {
			built.SetAttachments(append(built.GetAttachments(), attachment.buildFile("attachment")))
		} else {
			built.SetEmbeds(append(built.GetEmbeds(), attachment.buildFile("inline")))
		}
	}
	return built
}

func (message Message) setHeaders(built *gomail.Msg) {
	built.SetMessageIDWithValue(message.MessageID)
	built.SetDateWithValue(message.Date)
	built.Subject(formatSubject(message.Subject))
	built.FromMailAddress(convertAddress(message.From))
	built.ToMailAddress(sliceutil.Map(message.To, convertAddress)...)
	built.CcMailAddress(sliceutil.Map(message.Cc, convertAddress)...)
	built.BccMailAddress(sliceutil.Map(message.Bcc, convertAddress)...)
	if len(message.To)+len(message.Cc) == 0 {
		built.SetGenHeader(gomail.Header(gomail.HeaderTo), "undisclosed-recipients:;")
	}
	if inReplyTo := formatMessageIDs(message.InReplyTo); inReplyTo != "" {
		built.SetGenHeaderPreformatted(gomail.HeaderInReplyTo, inReplyTo)
	}
	if references := formatMessageIDs(message.References...); references != "" {
		built.SetGenHeaderPreformatted(gomail.HeaderReferences, references)
	}
	if message.IsAutomatic {
		built.SetGenHeader("Auto-Submitted", "auto-generated")
	}
}

// buildFile sets the headers itself, because go-mail replaces quotes in a file name and encodes a
// non-ASCII one by RFC 2047, which does not apply to parameters.
func (attachment Attachment) buildFile(disposition string) *gomail.File {
	header := textproto.MIMEHeader{}
	header.Set("Content-Type", formatContentType(attachment.Mime))
	header.Set("Content-Disposition", formatDisposition(disposition, attachment.Name))
	if contentID := formatMessageIDs(attachment.ContentID); contentID != "" {
		header.Set("Content-ID", contentID)
	}
	return &gomail.File{
		Name:   attachment.Name,
		Header: header,
		Writer: func(writer io.Writer) (int64, error) { return bytes.NewReader(attachment.Content).WriteTo(writer) },
	}
}

func writeMessage(built *gomail.Msg) ([]byte, error) {
	var buffer bytes.Buffer
	if _, err := built.WriteTo(&buffer); err != nil {
		return nil, fmt.Errorf("encode message %s: %w", built.GetMessageID(), err)
	}
	// SMTP data ends with a line break. A quoted-printable soft break keeps it out of the text.
	if !bytes.HasSuffix(buffer.Bytes(), []byte("\r\n")) {
		buffer.WriteString("=\r\n")
	}
	return buffer.Bytes(), nil
}

func convertAddress(address mail.Address) *netmail.Address {
	return &netmail.Address{Name: ToSingleLine(address.Name), Address: address.Address}
}

func getDomain(address string) string {
	return address[strings.LastIndexByte(address, '@')+1:]
}
