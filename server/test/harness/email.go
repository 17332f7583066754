package harness

import (
	"cmp"
	"fmt"
	"maps"
	"mime"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

// Email is a plain-text test message. Empty fields get defaults.
type Email struct {
	From    string
	To      string
	Subject string
	Body    string
	// MessageID and InReplyTo have no angle brackets.
	MessageID string
	InReplyTo string
	Date      time.Time
	// Headers adds or replaces header fields, such as Content-Type.
	Headers map[string]string
}

// BuildRaw returns the email in RFC 5322 format.
func (email Email) BuildRaw() []byte {
	headers := map[string]string{
		"From":         cmp.Or(email.From, "Priya Nair <priya@client.example>"),
		"To":           email.To,
		"Subject":      mime.QEncoding.Encode("utf-8", email.Subject),
		"Date":         email.Date.Format(time.RFC1123Z),
		"Message-ID":   "<" + cmp.Or(email.MessageID, uuid.NewString()+"@client.example") + ">",
		"MIME-Version": "1.0",
		"Content-Type": "text/plain; charset=utf-8",
	}
	if email.InReplyTo != "" {
		headers["In-Reply-To"] = "<" + email.InReplyTo + ">"
	}
	maps.Copy(headers, email.Headers)

	var raw strings.Builder
	for _, name := range slices.Sorted(maps.Keys(headers)) {
		fmt.Fprintf(&raw, "%s: %s\r\n", name, headers[name])
	}
	fmt.Fprintf(&raw, "\r\n%s\r\n", cmp.Or(email.Body, "Hello."))
	return []byte(raw.String())
}

// NewMultipartEmail returns a multipart/mixed email. Each part is a header, a blank line and a body.
func NewMultipartEmail(subject string, parts ...string) Email {
	body := "--part\n" + strings.Join(parts, "\n--part\n") + "\n--part--"
	return Email{
		Subject: subject,
		Headers: map[string]string{"Content-Type": "multipart/mixed; boundary=part"},
		Body:    strings.ReplaceAll(body, "\n", "\r\n"),
	}
}

// NewEmailWithAttachment returns an email with one PDF file whose content depends on subject.
func NewEmailWithAttachment(subject string) Email {
	return NewMultipartEmail(subject,
		"Content-Type: text/plain\n\nThe file is attached.",
		"Content-Type: application/pdf\nContent-Disposition: attachment; filename=scope.pdf\n\n%PDF "+subject)
}
