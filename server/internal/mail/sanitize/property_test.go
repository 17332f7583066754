package sanitize_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/tdewolff/parse/v2"
	"github.com/tdewolff/parse/v2/css"
	"golang.org/x/net/html"
	"pgregory.net/rapid"

	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/mail/sanitize"
)

const seedCount = 2_000

var (
	layoutFragments = []string{
		"<div>", "</div>", "<p>", "</p>", "<table>", "</table>", "<tr>", "<td>", "</td>", "<ul>", "<li>", "<b>", "</b>", "<br>", "<blockquote>",
		"</blockquote>", "<body>", "</body>", "<o:p>", "<object>", "<frame>", "<form>", "<a href=x>", "</a>", " one ", " two ", " &lt;three&gt; ",
		`<span style="display:none">`, "</span>", "<noscript>", "<textarea>", " " + attribution + "<br>",
	}
	activeFragments = []string{
		"<script>", "</script>", "<style>", "</style>", "<svg>", "<math>", "<noscript>", "</noscript>", "<textarea>", "<title>", "<xmp>",
		"<template>", "<iframe ", "<img ", "<a ", "<p ", "<body ", "<link ", "<video ", "<!--", "-->", "<![CDATA[", ">", "/>", `"`, "'", " ", `\`,
		"onerror=alert(1) ", "href=", "src=", "style=", "bgcolor=", "background=", "javascript:alert(1)", "data:text/html,x", "//example.com/a",
		"a{", "}", ";", "background:", "url(//example.com/a)", "url", "(", ")", "/*", "*/", "@import ", "@media ", "&quot;", "\x00",
	}
	activeElements = strings.Fields("script iframe frame object embed form input button textarea link meta base svg math video audio source")
)

func generateHTML(fragments []string, seed int) string {
	return strings.Join(rapid.SliceOfN(rapid.SampledFrom(fragments), 10, 60).Example(seed), "")
}

func TestSanitizedHTMLIsAlwaysInert(t *testing.T) {
	sanitizer := sanitize.NewSanitizer()
	for seed := range seedCount {
		requireInert(t, sanitizer, generateHTML(activeFragments, seed))
	}
}

func TestSanitizedHTMLAlwaysKeepsItsVisibleWords(t *testing.T) {
	sanitizer := sanitize.NewSanitizer()
	for seed := range seedCount {
		source := generateHTML(layoutFragments, seed)

		body := sanitizer.SanitizeBody(sanitize.Source{HTML: source, IsReply: true})

		require.Equal(t, strings.Fields(markup.ExtractVisibleText(source)), strings.Fields(markup.ExtractVisibleText(body.HTML)), source)
	}
}

func FuzzSanitizedHTMLIsInert(f *testing.F) {
	for seed := range 10 {
		f.Add(generateHTML(layoutFragments, seed) + generateHTML(activeFragments, seed))
	}
	sanitizer := sanitize.NewSanitizer()
	f.Fuzz(func(t *testing.T, source string) { requireInert(t, sanitizer, source) })
}

// requireInert parses the sanitized form of source as a browser does, and fails when it could run
// a script or load anything but an image that HasRemoteImages reports.
func requireInert(t *testing.T, sanitizer *sanitize.Sanitizer, source string) {
	t.Helper()
	body := sanitizer.SanitizeBody(sanitize.Source{HTML: source, IsReply: true})
	description := fmt.Sprintf("%q became %q", source, body.HTML)
	document, err := html.Parse(strings.NewReader(body.HTML))
	require.NoError(t, err, description)
	for node := range document.Descendants() {
		if node.Type == html.ElementNode {
			require.NotContains(t, activeElements, node.Data, description)
		} else if node.Parent.Data == "style" {
			require.False(t, loadsResource(node.Data), description)
		}
		for _, attribute := range node.Attr {
			require.True(t, isInertAttribute(attribute, body), description)
		}
	}
}

func isInertAttribute(attribute html.Attribute, body sanitize.Body) bool {
	scheme, _, _ := strings.Cut(attribute.Val, ":")
	switch attribute.Key {
	case "href":
		return scheme == "http" || scheme == "https" || scheme == "mailto" || scheme == "tel"
	case "src":
		return strings.HasPrefix(attribute.Val, "data:image/") || scheme == "https" && body.HasRemoteImages
	case "style":
		return !loadsResource(attribute.Val)
	default:
		return !strings.HasPrefix(attribute.Key, "on") && attribute.Key != "background" && attribute.Key != "srcset"
	}
}

func loadsResource(style string) bool {
	lexer := css.NewLexer(parse.NewInputString(style))
	for tokenType, data := lexer.Next(); tokenType != css.ErrorToken; tokenType, data = lexer.Next() {
		if tokenType == css.URLToken || strings.EqualFold(string(data), "@import") {
			return true
		}
	}
	return false
}
