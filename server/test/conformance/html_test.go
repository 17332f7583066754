//go:build conformance

package conformance

import (
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"

	"dunlin/server/test/harness"
)

var designDeclarationPattern = regexp.MustCompile(`[\w-]*(color|width|display):[^;]+`)

func TestSanitizedHTMLKeepsTextColorsAndWidths(t *testing.T) {
	paths, err := fs.Glob(openCorpus(), "html/*.html")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	var rawMessages [][]byte
	for _, path := range paths {
		headers := map[string]string{"Content-Type": "text/html; charset=utf-8"}
		rawMessages = append(rawMessages, harness.Email{MessageID: path, Headers: headers, Body: string(readCorpusFile(t, path))}.BuildRaw())
	}

	messages := getMessagesByID(startEnvironment(t).syncInbox(rawMessages))

	for _, path := range paths {
		assert.Equal(t, describeDesign(t, string(readCorpusFile(t, path))), describeDesign(t, messages[path].BodyHTML), path)
	}
}

// describeDesign lists, in document order, the words of source and the colour, width and display
// of each element. It parses as a browser does, independently of the sanitizer.
func describeDesign(t *testing.T, source string) []string {
	t.Helper()
	document, err := html.Parse(strings.NewReader(source))
	require.NoError(t, err)
	var description []string
	for node := range document.Descendants() {
		if node.Type == html.TextNode && !slices.Contains([]string{"style", "script", "title"}, node.Parent.Data) {
			description = append(description, strings.Fields(node.Data)...)
		}
		description = append(description, listDesignDeclarations(node)...)
	}
	return description
}

func listDesignDeclarations(element *html.Node) []string {
	var declarations []string
	for _, attribute := range element.Attr {
		value := strings.Join(strings.Fields(strings.ToLower(attribute.Val)), "")
		switch attribute.Key {
		case "width":
			declarations = append(declarations, "width:"+value)
		case "bgcolor":
			declarations = append(declarations, "background-color:"+value)
		case "style":
			declarations = append(declarations, designDeclarationPattern.FindAllString(value, -1)...)
		}
	}
	slices.Sort(declarations)
	return slices.Compact(declarations)
}
