package markup

import (
	"cmp"
	"strings"

	"golang.org/x/net/html"

	"dunlin/server/internal/mail/css"
)

const (
	maxUnreadableFontSize = 2
	// These limits keep the cost of the cascade linear in the size of the HTML.
	maxMatchedDeclarations = 100
	maxSelectorCount       = 2_000
)

// appearance is the inherited state that decides whether a reader can see a run of text.
type appearance struct {
	isRemoved   bool
	isInvisible bool
	isTooSmall  bool
	color       string
	background  string
}

// cascade applies inline styles and the rules whose selector is one element name, class or ID.
type cascade struct {
	styleBySelector map[string]css.Style
	inlineStyles    StyleCache
	// hasUnknownBackground is true when a rule that is not applied could put a background behind any text.
	hasUnknownBackground bool
	styleBuffer          css.Style
}

func newCascade() *cascade {
	return &cascade{styleBySelector: map[string]css.Style{}, inlineStyles: StyleCache{}}
}

func (cascade *cascade) addStylesheet(stylesheet string) {
	for _, rule := range css.ParseStylesheet(stylesheet) {
		if rule.MediaQuery != "" {
			continue
		}
		hasBackground := rule.Style.GetBackground() != ""
		for selector := range strings.SplitSeq(rule.Selector, ",") {
			if strings.ContainsAny(selector, " >+~[:*") || strings.LastIndexAny(selector, ".#") > 0 {
				cascade.hasUnknownBackground = cascade.hasUnknownBackground || hasBackground
			} else if len(cascade.styleBySelector) < maxSelectorCount {
				cascade.styleBySelector[selector] = appendBounded(cascade.styleBySelector[selector], rule.Style)
			}
		}
	}
}

// getStyle returns a style that is valid until the next call.
func (cascade *cascade) getStyle(tag html.Token) css.Style {
	style := AppendPresentationalStyle(cascade.styleBuffer[:0], tag)
	if len(cascade.styleBySelector) > 0 {
		style = appendBounded(style, cascade.styleBySelector[tag.Data])
		for class := range strings.FieldsSeq(GetAttribute(tag, "class")) {
			style = appendBounded(style, cascade.styleBySelector["."+class])
		}
		style = appendBounded(style, cascade.styleBySelector["#"+GetAttribute(tag, "id")])
	}
	style = append(style, cascade.inlineStyles.ParseStyle(GetAttribute(tag, "style"))...)
	cascade.styleBuffer = style
	return style
}

func appendBounded(style, addition css.Style) css.Style {
	if len(style)+len(addition) > maxMatchedDeclarations {
		return style
	}
	return append(style, addition...)
}

func (cascade *cascade) getAppearance(parent appearance, tag html.Token) appearance {
	style := cascade.getStyle(tag)
	if len(style) == 0 {
		return parent
	}
	child := parent
	child.isRemoved = parent.isRemoved || style.IsHidden()
	child.background = cmp.Or(style.GetBackground(), parent.background)
	if color := style.GetValue("color"); isOverride(color) {
		child.color = color
	}
	if visibility := style.GetValue("visibility"); isOverride(visibility) {
		child.isInvisible = visibility == "hidden" || visibility == "collapse"
	}
	if fontSize := style.GetValue("font-size", "font"); isOverride(fontSize) {
		child.isTooSmall = css.IsLengthAtMost(fontSize, maxUnreadableFontSize)
	}
	return child
}

func (cascade *cascade) isVisible(text appearance) bool {
	if text.isRemoved || text.isInvisible || text.isTooSmall || css.IsTransparent(text.color) {
		return false
	}
	return cascade.hasUnknownBackground || text.color == "" || !css.IsSameColor(text.color, cmp.Or(text.background, "white"))
}

// isOverride reports whether the value of an inherited property replaces the parent's.
func isOverride(value string) bool {
	return value != "" && value != "inherit"
}
