package sanitize_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/mail/sanitize"
)

const pngSignature = "\x89PNG\r\n\x1a\n"

func sanitizeSource(source sanitize.Source) sanitize.Body {
	return sanitize.NewSanitizer().SanitizeBody(source)
}

func sanitizeHTML(html string) sanitize.Body {
	return sanitizeSource(sanitize.Source{HTML: html})
}

func TestSanitizeRemovesActiveContent(t *testing.T) {
	for source, expected := range map[string]string{
		`<script>alert(1)</script>text`:                            `text`,
		`<p onclick="alert(1)">text</p>`:                           `<p>text</p>`,
		`<a href=" java&#10;script:alert(1)">text</a>`:             `<a>text</a>`,
		`<a href="data:image/png;base64,AAAA">text</a>`:            `<a>text</a>`,
		`<iframe src="https://example.com"></iframe>text`:          `text`,
		`<form action="https://example.com"><input>text</form>`:    `text`,
		`<meta http-equiv="refresh" content="0"><base href=/>text`: `text`,
		`<img src="data:image/svg+xml;base64,AAAA" alt="text">`:    `<img alt="text">`,
		`<img srcset="https://example.com/a.png" alt="text">`:      `<img alt="text">`,
		`<table background="https://example.com/a.png"></table>`:   `<table></table>`,
		`<p style="top:0" style="background:url(//a)">text</p>`:    `<p style="top:0">text</p>`,
	} {
		assert.Equal(t, expected, sanitizeHTML(source).HTML, source)
	}
}

func TestSanitizeKeepsTheDesign(t *testing.T) {
	for source, expected := range map[string]string{
		`<head><style>.a { color: red }</style></head><p class=a>text`: `<style>.a{color:red}</style><p class="a">text</p>`,
		`<table width=600 bgcolor=#eee><tr><td align=right>text`:       `<table width="600" bgcolor="#eee"><tr><td align="right">text</td></tr></table>`,
		`<body text="#111" style="margin: 0">text</body>`:              `<div style="color:#111;margin:0">text</div>`,
		`<webversion style="color:red">text</webversion>`:              `<span style="color:red">text</span>`,
		`<frame>text`:                      `text`,
		`<noscript><b>text</b></noscript>`: `<span><b>text</b></span>`,
		`</div></td>text`:                  `text`,
	} {
		assert.Equal(t, expected, sanitizeHTML(source).HTML, source)
	}
}

func TestSanitizeDropsTheDarkModeOfTheEmail(t *testing.T) {
	assert.Equal(t, "text", sanitizeHTML(`<style>@media (prefers-color-scheme: dark) { p { color: #fff } }</style>text`).HTML)
}

func TestSanitizeRepairsLinks(t *testing.T) {
	for link, expected := range map[string]string{
		"https://example.com/a b?c d": "https://example.com/a%20b?c%20d",
		"https://example.com/50%":     "https://example.com/50%25",
		"www.example.com":             "https://www.example.com",
		"mailto:ana@example.com":      "mailto:ana@example.com",
		"tel:+15550100":               "tel:+15550100",
	} {
		assert.Equal(t, `<a href="`+expected+`">text</a>`, sanitizeHTML(`<a href="`+link+`">text</a>`).HTML)
	}
}

func TestSanitizeKeepsALinkNested10000Deep(t *testing.T) {
	const link = `<a href="https://example.com">deep</a>`

	assert.Contains(t, sanitizeHTML(strings.Repeat("<div><font>", 5_000)+link).HTML, link)
}

func TestSanitizeDropsAndCountsTrackingPixels(t *testing.T) {
	for _, attributes := range []string{
		`src="https://example.com/a.gif" width="1" height="1"`,
		`src="https://example.com/a.gif" style="width:0px;height:0px"`,
		`src="https://example.com/a.gif" style="display:none"`,
		`src="https://example.com/wf/open?id=1"`,
	} {
		assert.Equal(t, sanitize.Body{HTML: "text", TrackerCount: 1}, sanitizeHTML("text<img "+attributes+">"), attributes)
	}
}

func TestSanitizeReportsARemoteImage(t *testing.T) {
	expected := sanitize.Body{HTML: `<img src="https://example.com/a.png">`, HasRemoteImages: true}

	assert.Equal(t, expected, sanitizeHTML(`<img src="HTTP://example.com/a.png">`))
}

func TestSanitizeEmbedsAnInlineImage(t *testing.T) {
	body := sanitizeSource(sanitize.Source{HTML: `<img src="cid:logo">`, ImageByContentID: map[string][]byte{"logo": []byte(pngSignature)}})

	assert.Equal(t, sanitize.Body{HTML: `<img src="data:image/png;base64,iVBORw0KGgo=">`}, body)
}

func TestSanitizeEmbedsALargeImageOnce(t *testing.T) {
	image := []byte(pngSignature + strings.Repeat("x", 200_000))

	body := sanitizeSource(sanitize.Source{HTML: strings.Repeat(`<img src="cid:a">`, 1_000), ImageByContentID: map[string][]byte{"a": image}})

	assert.Equal(t, 1, strings.Count(body.HTML, "data:image/png"))
}

func TestSanitizeReportsOwnColorsForABackground(t *testing.T) {
	for source, expected := range map[string]bool{
		`<table bgcolor="#eee"></table>`:            true,
		`<p style="background:#eee">text</p>`:       true,
		`<style>p{background-color:#eee}</style>`:   true,
		`<p style="background:transparent">text<p>`: false,
		`<p style="color:black">text</p>`:           false,
	} {
		assert.Equal(t, expected, sanitizeHTML(source).HasOwnColors, source)
	}
}

func TestSanitizeEscapesPlainText(t *testing.T) {
	assert.Contains(t, sanitizeSource(sanitize.Source{Text: "<script>"}).HTML, "&lt;script&gt;")
}
