package markup

import (
	"strings"

	"golang.org/x/net/html"

	"dunlin/server/internal/mail/css"
)

// StyleCache holds parsed style attributes. A designed email repeats a few of them hundreds of times.
type StyleCache map[string]css.Style

// ParseStyle is css.ParseStyle with memoization.
func (cache StyleCache) ParseStyle(attribute string) css.Style {
	style, isCached := cache[attribute]
	if !isCached {
		style = css.ParseStyle(attribute)
		cache[attribute] = style
	}
	return style
}

// AppendPresentationalStyle appends the declarations that a tag's legacy attributes stand for.
func AppendPresentationalStyle(style css.Style, tag html.Token) css.Style {
	for _, attribute := range tag.Attr {
		value := strings.TrimSpace(attribute.Val)
		switch attribute.Key {
		case "bgcolor":
			style = append(style, css.Declaration{Property: "background-color", Value: value})
		case "color", "text":
			style = append(style, css.Declaration{Property: "color", Value: value})
		case "width", "height":
			style = append(style, css.Declaration{Property: attribute.Key, Value: value})
		case "hidden":
			style = append(style, css.Declaration{Property: "display", Value: "none"})
		}
	}
	return style
}
