// Package sanitize turns the stored body of an email into an HTML fragment that is safe to show.
// A first pass rewrites styles, links and images so that the design survives; bluemonday then
// removes every element, attribute and URL that is not on the allow list.
package sanitize

import (
	"strings"

	"github.com/microcosm-cc/bluemonday"

	"dunlin/server/internal/mail/css"
	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/mail/quote"
)

// quoteClass is the class by which the app collapses quoted history.
const quoteClass = "dunlin-quote"

// Source is the stored body of an email.
type Source struct {
	Text string
	// HTML is shown in place of Text unless it is empty.
	HTML string
	// ImageByContentID holds the attachments that HTML refers to by cid URLs.
	ImageByContentID map[string][]byte
	// IsReply enables the marking of quoted history. In any other email a quotation is content.
	IsReply bool
}

// Body is a sanitized fragment and what the app needs to know to show it.
type Body struct {
	HTML string
	// NewText is set for plain text that has quoted history, and is the text without it.
	NewText          string
	HasQuotedHistory bool
	HasRemoteImages  bool
	// HasOwnColors is true when the HTML paints a background, and so needs a light canvas.
	HasOwnColors bool
	TrackerCount int
}

// Sanitizer is safe for concurrent use.
type Sanitizer struct {
	policy *bluemonday.Policy
}

// NewSanitizer compiles the allow list.
func NewSanitizer() *Sanitizer {
	return &Sanitizer{policy: newPolicy()}
}

// SanitizeBody returns a fragment without scripts, forms or frames. Its only remote resources are
// the https sources of img elements.
func (sanitizer *Sanitizer) SanitizeBody(source Source) Body {
	if source.HTML == "" {
		return convertPlainText(source)
	}
	body, rules := rewriteHTML(source)
	body.HTML = sanitizer.policy.Sanitize(body.HTML)
	if len(rules) > 0 {
		body.HTML = "<style>" + css.FormatStylesheet(rules) + "</style>" + body.HTML
	}
	return body
}

func convertPlainText(source Source) Body {
	sections := []quote.Section{{Text: source.Text}}
	if source.IsReply {
		sections = quote.SplitSections(source.Text)
	}
	var fragment strings.Builder
	for _, section := range sections {
		block := markup.ConvertText(section.Text)
		if section.IsHistory {
			block = `<div class="` + quoteClass + `">` + block + `</div>`
		}
		fragment.WriteString(block)
	}
	if len(sections) == 1 {
		return Body{HTML: fragment.String()}
	}
	return Body{HTML: fragment.String(), HasQuotedHistory: true, NewText: quote.JoinNewText(sections)}
}
