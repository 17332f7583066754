package mime

import (
	"cmp"
	netmail "net/mail"
	"net/textproto"
	"regexp"
	"slices"
	"strings"
	"time"
)

const (
	maxSubjectLength = 1_000
	// maxMessageIDLength is the line limit of RFC 5322, which an ID cannot be folded to exceed.
	maxMessageIDLength = 998
	maxReferenceCount  = 100
)

var (
	bracketedPattern = regexp.MustCompile(`<([^<>]*)>`)
	// placeholderMessageIDs are what faulty senders write for no parent. They would join unrelated mail.
	placeholderMessageIDs = []string{"", "0", "null", "(null)", "nil", "none", "undefined", "false", "@"}
	// net/mail reads the zone names of RFC 5322 section 4.3 as UTC.
	obsoleteZoneReplacer = strings.NewReplacer(
		" EST", " -0500", " EDT", " -0400", " CST", " -0600", " CDT", " -0500",
		" MST", " -0700", " MDT", " -0600", " PST", " -0800", " PDT", " -0700",
	)
)

func parseHeaderFields(header textproto.MIMEHeader) Message {
	message := Message{
		MessageID:   parseMessageID(header.Get("Message-Id")),
		To:          parseAddresses(header.Values("To")...),
		Cc:          parseAddresses(header.Values("Cc")...),
		Bcc:         parseAddresses(header.Values("Bcc")...),
		ReplyTo:     parseAddresses(header.Get("Reply-To")),
		From:        parseSender(cmp.Or(header.Get("From"), header.Get("Sender"))),
		Subject:     decodeHeaderText(header.Get("Subject"), maxSubjectLength),
		Date:        parseDate(header.Get("Date")),
		IsAutomatic: isAutomatic(header),
		IsBulk:      isBulk(header),
	}
	for _, name := range []string{"X-Google-Original-Message-Id", "X-Microsoft-Original-Message-Id"} {
		if messageID := parseMessageID(header.Get(name)); messageID != "" {
			message.AlternateMessageIDs = append(message.AlternateMessageIDs, messageID)
		}
	}
	message.addReferences(parseMessageIDs(header.Get("References"))...)
	// Old clients follow the parent's ID with its sender's address, which looks like a second ID.
	message.addReferences(parseMessageID(header.Get("In-Reply-To")))
	message.addBouncedRecipients(header.Get("X-Failed-Recipients"))
	message.UnsubscribeURL, message.HasOneClickUnsubscribe = parseUnsubscribe(header)
	return message
}

// addReferences keeps the thread's first ID and the newest ones when there are too many.
func (message *Message) addReferences(messageIDs ...string) {
	references := message.ReferencedMessageIDs
	for _, messageID := range messageIDs {
		isPlaceholder := slices.Contains(placeholderMessageIDs, strings.ToLower(messageID))
		if isPlaceholder || messageID == message.MessageID || slices.Contains(references, messageID) {
			continue
		}
		if len(references) == maxReferenceCount {
			references = slices.Delete(references, 1, 2)
		}
		references = append(references, messageID)
	}
	message.ReferencedMessageIDs = references
}

func parseMessageID(value string) string {
	if messageIDs := parseMessageIDs(value); len(messageIDs) > 0 {
		return messageIDs[0]
	}
	return ""
}

func parseMessageIDs(value string) []string {
	messageIDs := findBracketedValues(value)
	if words := strings.Fields(cleanText(value)); len(words) == 1 && !strings.ContainsAny(value, "<>") {
		messageIDs = words
	}
	for index, messageID := range messageIDs {
		messageIDs[index] = truncateText(messageID, maxMessageIDLength)
	}
	return messageIDs
}

// findBracketedValues returns the non-empty values in angle brackets, without folding white space.
func findBracketedValues(field string) []string {
	var values []string
	for _, match := range bracketedPattern.FindAllStringSubmatch(cleanText(field), -1) {
		if value := strings.Join(strings.Fields(match[1]), ""); value != "" {
			values = append(values, value)
		}
	}
	return values
}

func parseDate(value string) time.Time {
	if date, err := netmail.ParseDate(obsoleteZoneReplacer.Replace(value)); err == nil {
		return date
	}
	if date, err := time.Parse(time.RFC3339, value); err == nil {
		return date
	}
	return time.Time{}
}
