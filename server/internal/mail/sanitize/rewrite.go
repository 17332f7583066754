package sanitize

import (
	"net/url"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"dunlin/server/internal/mail/css"
	"dunlin/server/internal/mail/markup"
)

// urlWhitespaceReplacer does what a browser does to a URL, and url.Parse does not.
var urlWhitespaceReplacer = strings.NewReplacer(" ", "%20", "\n", "", "\r", "", "\t", "")

type rewriter struct {
	body   Body
	rules  []css.Rule
	output strings.Builder
	styles markup.StyleCache
	images *inlineImages
}

// rewriteHTML returns balanced HTML with filtered styles that is not yet sanitized, and the rules
// of its style elements.
func rewriteHTML(source Source) (Body, []css.Rule) {
	rewriter := rewriter{styles: markup.StyleCache{}, images: newInlineImages(source)}
	rewriter.output.Grow(len(source.HTML))
	history := newHistoryFinder(source)
	for token := range markup.Balance(markup.Tokenize(source.HTML)) {
		startsHistory := history.checkNextToken(token)
		rewriter.body.HasQuotedHistory = rewriter.body.HasQuotedHistory || startsHistory
		switch {
		case markup.IsStylesheet(token):
			rewriter.addStylesheet(token.Data)
		case token.Type == html.StartTagToken:
			rewriter.writeStartTag(token, startsHistory)
		case startsHistory:
			rewriter.output.WriteString(`<span class="` + quoteClass + `">` + token.String() + `</span>`)
		case !markup.IsVoid(token.DataAtom):
			rewriter.writeToken(token)
		}
	}
	rewriter.body.HTML = rewriter.output.String()
	return rewriter.body, rewriter.rules
}

// addStylesheet drops the email's own dark mode, which would conflict with the canvas that the app chooses.
func (rewriter *rewriter) addStylesheet(stylesheet string) {
	for _, rule := range css.ParseStylesheet(stylesheet) {
		if len(rule.Style) > 0 && !strings.Contains(strings.ToLower(rule.MediaQuery), "prefers-color-scheme") {
			rewriter.rules = append(rewriter.rules, rule)
			rewriter.recordBackground(rule.Style)
		}
	}
}

func (rewriter *rewriter) recordBackground(style css.Style) {
	rewriter.body.HasOwnColors = rewriter.body.HasOwnColors || style.GetBackground() != ""
}

func (rewriter *rewriter) writeStartTag(tag html.Token, isHistory bool) {
	inlineStyle := rewriter.styles.ParseStyle(markup.GetAttribute(tag, "style"))
	fullStyle := append(markup.AppendPresentationalStyle(nil, tag), inlineStyle...)
	rewriter.recordBackground(fullStyle)

	switch tag.DataAtom {
	case atom.Body:
		// The div that replaces the body ignores bgcolor and text, so they become filtered declarations.
		inlineStyle = css.ParseStyle(fullStyle.String())
	case atom.A:
		setAttribute(&tag, "href", normalizeLink(markup.GetAttribute(tag, "href")))
	case atom.Img:
		imageURL := rewriter.images.resolveSource(tag)
		if isTracker(tag, imageURL, fullStyle) {
			rewriter.body.TrackerCount++
			return
		}
		rewriter.body.HasRemoteImages = rewriter.body.HasRemoteImages || isRemote(imageURL)
		setAttribute(&tag, "src", imageURL)
	default:
	}
	setAttribute(&tag, "style", inlineStyle.String())
	setQuoteClass(&tag, isHistory)
	rewriter.writeToken(tag)
}

func (rewriter *rewriter) writeToken(token html.Token) {
	if token.Type != html.TextToken {
		token.Data = getElementName(token.DataAtom)
	}
	rewriter.output.WriteString(token.String())
}

// getElementName gives a span for an unknown element, such as Word's <o:p>, which browsers style as
// one, and for the elements whose children bluemonday would escape as raw text.
func getElementName(element atom.Atom) string {
	switch element {
	case atom.Body:
		return "div"
	case 0, atom.Noscript, atom.Noembed, atom.Noframes, atom.Textarea, atom.Xmp, atom.Plaintext:
		return "span"
	default:
		return element.String()
	}
}

// setAttribute replaces every attribute called name. An empty value removes them.
func setAttribute(tag *html.Token, name, value string) {
	tag.Attr = slices.DeleteFunc(tag.Attr, func(attribute html.Attribute) bool { return attribute.Key == name })
	if value != "" {
		tag.Attr = append(tag.Attr, html.Attribute{Key: name, Val: value})
	}
}

// setQuoteClass also removes the class from an email that uses it to hide text from the reader.
func setQuoteClass(tag *html.Token, isHistory bool) {
	classes := slices.DeleteFunc(strings.Fields(markup.GetAttribute(*tag, "class")), func(class string) bool {
		return strings.EqualFold(class, quoteClass)
	})
	if isHistory {
		classes = append(classes, quoteClass)
	}
	setAttribute(tag, "class", strings.Join(classes, " "))
}

// normalizeLink repairs what browsers accept and url.Parse rejects. It returns "" for a URL that
// stays invalid, and for a data URL, which the allow list admits for images.
func normalizeLink(link string) string {
	link = urlWhitespaceReplacer.Replace(strings.TrimSpace(link))
	if strings.HasPrefix(link, "//") || strings.HasPrefix(link, "www.") {
		link = "https://" + strings.TrimPrefix(link, "//")
	}
	parsed, err := url.Parse(link)
	if err != nil {
		parsed, err = url.Parse(strings.ReplaceAll(link, "%", "%25"))
	}
	if err != nil || parsed.Scheme == "data" {
		return ""
	}
	return parsed.String()
}
