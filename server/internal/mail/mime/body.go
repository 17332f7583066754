package mime

import (
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/mail/quote"
)

// maxBodySize is the size in bytes at which the text and the HTML of a message are each truncated.
const maxBodySize = 5_000_000

// bodyPart is a text or HTML part that is shown as the message, not as an attachment.
type bodyPart struct {
	content string
	isHTML  bool
}

// bodyParts lists the parts to show, in order, to a reader who prefers text and to one who prefers HTML.
type bodyParts struct {
	text []bodyPart
	html []bodyPart
}

func (message *Message) addContent(root *enmime.Part) {
	parts := message.collectParts(root)
	if hasHTML(parts.html) {
		message.BodyHTML = message.limitBody(joinParts(parts.html, bodyPart.getHTML))
	}
	isHTMLOnly := len(parts.text) == 1 && parts.text[0].isHTML
	if !isHTMLOnly {
		message.BodyText = message.limitBody(joinParts(parts.text, bodyPart.getText))
	}
	message.VisibleText = quote.GetVisibleText(message.BodyText, message.BodyHTML)
	if isHTMLOnly {
		message.BodyText = message.VisibleText
	}
	message.Snippet = buildSnippet(message.VisibleText)
	message.markInlineImages()
	message.addDeliveryReport(root)
}

// collectParts decodes part and its descendants, adds the attachments to message and returns the rest.
func (message *Message) collectParts(part *enmime.Part) bodyParts {
	if !isMultipart(part) {
		return message.collectLeaf(part)
	}
	if part.FirstChild == nil {
		message.Notice = NoticeUnparsable
	}
	var parts bodyParts
	for child := part.FirstChild; child != nil; child = child.NextSibling {
		childParts := message.collectParts(child)
		if part.ContentType == "multipart/alternative" {
			parts = chooseAlternative(parts, childParts)
		} else {
			parts = bodyParts{text: append(parts.text, childParts.text...), html: append(parts.html, childParts.html...)}
		}
	}
	return parts
}

func (message *Message) collectLeaf(part *enmime.Part) bodyParts {
	part.Content = decodeTransferEncoding(part.Content, getKeyword(part.Header, "Content-Transfer-Encoding"))
	if !isBody(part) {
		if !isProtocolPart(part) {
			message.Attachments = append(message.Attachments, newAttachment(part))
		}
		return bodyParts{}
	}
	if len(part.Content) > maxBodySize {
		part.Content, message.Notice = part.Content[:maxBodySize], NoticeTooLarge
	}
	leaf := bodyPart{content: decodeBody(part), isHTML: part.ContentType == "text/html"}
	if leaf.content == "" {
		return bodyParts{}
	}
	return bodyParts{text: []bodyPart{leaf}, html: []bodyPart{leaf}}
}

// chooseAlternative keeps the first plain text version and the last HTML version (RFC 2046 section 5.1.4).
func chooseAlternative(chosen, candidate bodyParts) bodyParts {
	if len(candidate.text) == 0 {
		return chosen
	}
	if len(chosen.text) == 0 || hasHTML(chosen.text) {
		chosen.text = candidate.text
	}
	if len(chosen.html) == 0 || hasHTML(candidate.html) {
		chosen.html = candidate.html
	}
	return chosen
}

func (message *Message) limitBody(body string) string {
	if len(body) > maxBodySize {
		message.Notice = NoticeTooLarge
	}
	return truncateText(body, maxBodySize)
}

func isMultipart(part *enmime.Part) bool {
	return part.FirstChild != nil || strings.HasPrefix(part.ContentType, "multipart/") && part.Boundary != ""
}

func isBody(part *enmime.Part) bool {
	isText := slices.Contains([]string{"", "text", "text/plain", "text/html", "text/enriched"}, part.ContentType) ||
		strings.HasPrefix(part.ContentType, "multipart/")
	isFirstPart := part.Parent == nil || part.Parent.FirstChild == part || part.Parent.ContentType == "multipart/alternative"
	return isText && part.Disposition != "attachment" && (part.FileName == "" || isFirstPart)
}

func hasHTML(parts []bodyPart) bool {
	return slices.ContainsFunc(parts, func(part bodyPart) bool { return part.isHTML })
}

// joinParts stops after the part that exceeds maxBodySize.
func joinParts(parts []bodyPart, getContent func(bodyPart) string) string {
	var contents []string
	for index, size := 0, 0; index < len(parts) && size <= maxBodySize; index++ {
		contents = append(contents, getContent(parts[index]))
		size += len(contents[index])
	}
	return strings.Join(contents, "\n\n")
}

func (part bodyPart) getText() string {
	if part.isHTML {
		return markup.ExtractVisibleText(part.content)
	}
	return part.content
}

func (part bodyPart) getHTML() string {
	if part.isHTML {
		return part.content
	}
	return markup.ConvertText(part.content)
}
