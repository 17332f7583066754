package markup_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/mail/markup"
)

func TestExtractVisibleTextFollowsTheLayout(t *testing.T) {
	for source, expected := range map[string]string{
		"<p>one\n  two</p><p>three &amp; four</p>":               "one two\n\nthree & four",
		"<div>one</div><div>t<b>w</b>o<br>three</div>":           "one\ntwo\nthree",
		"<table><tr><td>Total<td>$5<tr><td>Due<td>today</table>": "Total $5\nDue today",
		"Yes<blockquote>one<br>two</blockquote>":                 "Yes\n\n> one\n> two",
		"<pre>one\ntwo</pre>":                                    "one\ntwo",
		"<title/>one&nbsp;&zwnj;&nbsp;&zwnj; two":                "one two",
		"<html><head><meta charset=utf-8><body><o:p>one</o:p>":   "one",
		"می\u200cخواهم":                                          "می\u200cخواهم",
	} {
		assert.Equal(t, expected, markup.ExtractVisibleText(source), source)
	}
}

func TestExtractVisibleTextOmitsHiddenText(t *testing.T) {
	for _, source := range []string{
		`<div style="DISPLAY: /* x */ None !important; display: block"><p>secret</p></div>`,
		`<div hidden>secret</div>`,
		`<span style="visibility:hidden">secret</span>`,
		`<span style="opacity:0">secret</span>`,
		`<span style="font-size:1px"><b>secret</b></span>`,
		`<span style="color:rgba(0,0,0,0)">secret</span>`,
		`<font color="white">secret</font>`,
		`<table bgcolor="#112233"><tr><td style="color:rgb(17, 34, 52)">secret</td></tr></table>`,
		`<div style="max-height:0;overflow:hidden">secret</div>`,
		`<div style="position:absolute;left:-9999px">secret</div>`,
		`<style>p, .preview { display: none }</style><span class="a preview">secret</span>`,
		`<p style="display:none">secret<p>`,
		`<title>secret</title><script>secret</script><!-- secret -->`,
		"\U000e0073\U000e0065\U000e0063",
	} {
		assert.Equal(t, "shown", markup.ExtractVisibleText(source+"shown"), source)
	}
}

func TestExtractVisibleTextKeepsTextThatOnlyLooksHidden(t *testing.T) {
	for _, source := range []string{
		`<div style="font-size:0"><div style="font-size:14px">shown</div></div>`,
		`<div style="font-size:1.2em">shown</div>`,
		`<a style="background:#0a66c2;color:#fff">shown</a>`,
		`<style>.header td { background: navy }</style><span style="color:#fff">shown</span>`,
		`<style>@media print { p { display: none } }</style><p>shown</p>`,
		`<div style="height:0">shown</div>`,
	} {
		assert.Equal(t, "shown", markup.ExtractVisibleText(source), source)
	}
}

func TestExtractVisibleTextReadsHTMLNested10000Deep(t *testing.T) {
	assert.Equal(t, "> deep", markup.ExtractVisibleText(strings.Repeat("<blockquote>", 10_000)+"deep"))
}

func TestExtractVisibleTextKeepsTheTextAfterTheTokenLimit(t *testing.T) {
	assert.Equal(t, "last words", markup.ExtractVisibleText(strings.Repeat("<p>", 200_000)+"last<p>words"))
}

func TestConvertTextEscapesMarkup(t *testing.T) {
	assert.Contains(t, markup.ConvertText("<b>one</b>\ntwo"), "&lt;b&gt;one&lt;/b&gt;<br>two")
}

func TestConvertTextLinksAURLWithoutTheSentencePunctuation(t *testing.T) {
	assert.Contains(t, markup.ConvertText("(see https://example.com/?a=1&b=2)."), `<a href="https://example.com/?a=1&amp;b=2">`)
}
