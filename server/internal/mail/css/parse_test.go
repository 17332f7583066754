package css_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tdewolff/parse/v2"
	csslexer "github.com/tdewolff/parse/v2/css"

	"dunlin/server/internal/mail/css"
)

func TestParseStyleKeepsOnlySafeDeclarations(t *testing.T) {
	for attribute, expected := range map[string]string{
		`COLOR: rgb(1, 2, 3) ! important; font-family: "A B", serif`: `color:rgb(1,2,3)!important;font-family:"A B",serif`,
		`width: calc((100% - 8px) / 2)`:                              `width:calc((100% - 8px)/2)`,
		`background: #123 url(https://example.com/a.png)`:            `background:#123`,
		`background: u\72l(https://example.com/a.png); margin: 0`:    `margin:0`,
		`background: ur\6c/**/(//example.com/a.png)`:                 ``,
		`background: image-set("https://example.com/a.png" 1x)`:      ``,
		`width: expression(alert(1)); behavior: x`:                   ``,
		`position: fixed; min-height: 100vh; top: 0`:                 `top:0`,
		`invalid; margin: 0; color: "unterminated`:                   `margin:0`,
	} {
		assert.Equal(t, expected, css.ParseStyle(attribute).String(), attribute)
	}
}

var expectedByStylesheet = map[string]string{
	`<!-- a, b > i { color: red } -->`:                            `a,b>i{color:red}`,
	`@media screen and (max-width: 600px) { a{top:0} b{top:0} }`:  `@media screen and (max-width:600px){a{top:0}b{top:0}}`,
	`@import "https://example.com/a.css"; a{top:0}`:               `a{top:0}`,
	`@font-face { src: url(https://example.com/a.woff) }a{top:0}`: `a{top:0}`,
	`@keyframes move { from { top: 0 } } a{top:0}`:                `a{top:0}`,
	`a{color:red};b{color:blue}`:                                  `a{color:red}b{color:blue}`,
	`a:after{content:"</style>"}`:                                 `a:after{content:"\3c /style>"}`,
}

func TestParseStylesheetKeepsRulesetsAndMediaQueries(t *testing.T) {
	for stylesheet, expected := range expectedByStylesheet {
		assert.Equal(t, expected, css.FormatStylesheet(css.ParseStylesheet(stylesheet)), stylesheet)
	}
}

func FuzzFormattedStylesheetLoadsNothing(f *testing.F) {
	for stylesheet := range expectedByStylesheet {
		f.Add(stylesheet)
	}
	f.Add(`a{b:url/**/(x);c:"\";d:url(x)";e:'url(x)';f:\<(;g:"@import url(x)"}`)
	f.Fuzz(func(t *testing.T, stylesheet string) {
		formatted := css.FormatStylesheet(css.ParseStylesheet(stylesheet))
		lexer := csslexer.NewLexer(parse.NewInputString(formatted))
		for tokenType, data := lexer.Next(); tokenType != csslexer.ErrorToken; tokenType, data = lexer.Next() {
			isOtherAtRule := tokenType == csslexer.AtKeywordToken && string(data) != "@media"
			require.False(t, isOtherAtRule || tokenType == csslexer.URLToken, "%q holds %q", formatted, data)
		}
	})
}
