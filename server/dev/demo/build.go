package demo

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"mime"
	"net/mail"
	"path"
	"slices"
	"strings"
	"time"

	"github.com/jhillyerd/enmime/v2"
)

// buildMessages links a conversation's emails as a mail client does: by References and a quote.
func buildMessages(owner account, thread conversation, now time.Time) ([]Message, error) {
	otherParty, err := mail.ParseAddress(thread.With)
	if err != nil {
		return nil, fmt.Errorf("parse with %q: %w", thread.With, err)
	}
	var messages []Message
	var messageIDs []string
	var quotedHistory string
	for index, source := range thread.Emails {
		sentAt := now.AddDate(0, 0, -source.DaysAgo).Add(-source.Ago).Truncate(time.Second)
		from, to := *otherParty, mail.Address{Name: owner.Name, Address: owner.Address}
		if source.Sent {
			from, to = to, from
		}
		messageID := fmt.Sprintf("<%.8x.%d@demo.example>", sha256.Sum256([]byte(owner.Address+thread.Subject)), index)
		builder := newBuilder(thread, messageIDs).From(from.Name, from.Address).To(to.Name, to.Address).
			Date(sentAt).Header("Message-ID", messageID)

		source.Text += quotedHistory
		raw, err := encodeEmail(builder, source)
		if err != nil {
			return nil, fmt.Errorf("encode email %d: %w", index, err)
		}
		messages = append(messages, Message{
			Account: owner.Address, IMAPMailbox: getIMAPMailbox(thread, source), IsSeen: !source.Unread, SentAt: sentAt, Raw: raw,
		})
		messageIDs = append(messageIDs, messageID)
		quotedHistory = quoteText(source.Text, from, sentAt)
	}
	return messages, nil
}

func newBuilder(thread conversation, earlierMessageIDs []string) enmime.MailBuilder {
	builder := enmime.Builder().Subject(thread.Subject)
	if thread.Cc != "" {
		builder = builder.Header("Cc", thread.Cc)
	}
	if len(earlierMessageIDs) == 0 {
		return builder
	}
	return builder.Subject("Re: "+thread.Subject).
		Header("In-Reply-To", earlierMessageIDs[len(earlierMessageIDs)-1]).
		Header("References", strings.Join(earlierMessageIDs, " "))
}

func encodeEmail(builder enmime.MailBuilder, source email) ([]byte, error) {
	for name, value := range source.Headers {
		builder = builder.Header(name, value)
	}
	if source.Text != "" {
		builder = builder.Text([]byte(source.Text))
	}
	builder, err := addFiles(builder, source)
	if err != nil {
		return nil, err
	}
	root, err := builder.Build()
	if err != nil {
		return nil, err
	}
	var raw bytes.Buffer
	if err := root.Encode(&raw); err != nil {
		return nil, err
	}
	// The data files end lines with LF, and RFC 5322 requires CRLF.
	return []byte(strings.NewReplacer("\r\n", "\r\n", "\n", "\r\n").Replace(raw.String())), nil
}

func addFiles(builder enmime.MailBuilder, source email) (enmime.MailBuilder, error) {
	if source.HTML != "" {
		content, err := dataFiles.ReadFile(path.Join("html", source.HTML))
		if err != nil {
			return builder, err
		}
		builder = builder.HTML(content)
	}
	for _, name := range slices.Concat(source.Attachments, source.InlineImages) {
		content, err := dataFiles.ReadFile(path.Join("attachments", name))
		if err != nil {
			return builder, err
		}
		if contentType := mime.TypeByExtension(path.Ext(name)); slices.Contains(source.InlineImages, name) {
			builder = builder.AddInline(content, contentType, name, name)
		} else {
			builder = builder.AddAttachment(content, contentType, name)
		}
	}
	return builder, nil
}

func getIMAPMailbox(thread conversation, source email) string {
	switch {
	case source.Sent:
		return "Sent"
	case thread.Archived:
		return "Archive"
	default:
		return "INBOX"
	}
}

func quoteText(text string, author mail.Address, sentAt time.Time) string {
	var quoted strings.Builder
	fmt.Fprintf(&quoted, "\nOn %s, %s <%s> wrote:\n", sentAt.Format("Mon, 2 Jan 2006 at 15:04"), author.Name, author.Address)
	for line := range strings.Lines(text) {
		quoted.WriteString(strings.TrimSpace("> "+line) + "\n")
	}
	return quoted.String()
}
