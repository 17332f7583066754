package markup

import (
	"iter"
	"slices"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// maxDepth is the deepest nesting that Balance keeps. Browsers stop nesting at 512.
const maxDepth = 200

// Balance gives every start tag of tokens, void elements included, exactly one end tag. It adds
// the end tags that HTML implies, and drops stray end tags and the tags nested beyond maxDepth.
func Balance(tokens iter.Seq[html.Token]) iter.Seq[html.Token] {
	return func(yield func(html.Token) bool) {
		stack := elementStack{yield: yield}
		for token := range tokens {
			switch {
			case token.Type == html.TextToken || IsStylesheet(token):
				stack.emitToken(token)
			case token.Type == html.StartTagToken:
				stack.openElement(token)
			default:
				stack.closeElement(token.Data)
			}
			if stack.isStopped {
				return
			}
		}
		stack.closeFrom(0)
	}
}

type elementStack struct {
	names     []string
	yield     func(html.Token) bool
	isStopped bool
}

func (stack *elementStack) emitToken(token html.Token) {
	stack.isStopped = stack.isStopped || !stack.yield(token)
}

func (stack *elementStack) openElement(tag html.Token) {
	// These have no effect on the layout, and old mail opens and closes them at any depth.
	if tag.DataAtom == atom.Html || tag.DataAtom == atom.Head || tag.DataAtom == atom.Form {
		return
	}
	stack.closeImpliedElements(tag)
	if len(stack.names) >= maxDepth && !IsVoid(tag.DataAtom) && tag.DataAtom != atom.A {
		if isBlock(tag.DataAtom) {
			stack.addLineBreak()
		}
		return
	}
	stack.emitToken(tag)
	stack.names = append(stack.names, tag.Data)
	if IsVoid(tag.DataAtom) {
		stack.closeFrom(len(stack.names) - 1)
	}
}

func (stack *elementStack) addLineBreak() {
	stack.openElement(html.Token{Type: html.StartTagToken, DataAtom: atom.Br, Data: "br"})
}

func (stack *elementStack) closeImpliedElements(opening html.Token) {
	if isBlock(opening.DataAtom) {
		stack.closeNearest("p", "table")
	}
	switch opening.Data {
	case "td", "th":
		stack.closeNearest("td", "table")
		stack.closeNearest("th", "table")
	case "tr", "tbody", "a":
		stack.closeNearest(opening.Data, "table")
	case "li":
		stack.closeNearest("li", "ul", "ol", "table")
	}
}

func (stack *elementStack) closeElement(name string) {
	switch name {
	case "br":
		// Browsers read </br> as <br>.
		stack.addLineBreak()
	case "body":
		stack.closeNearest(name)
	default:
		stack.closeNearest(name, "table")
	}
}

// closeNearest closes the innermost element called name, unless one of boundaries is open inside it.
func (stack *elementStack) closeNearest(name string, boundaries ...string) {
	for index, candidate := range slices.Backward(stack.names) {
		if candidate == name {
			stack.closeFrom(index)
			return
		}
		if slices.Contains(boundaries, candidate) {
			return
		}
	}
}

func (stack *elementStack) closeFrom(index int) {
	for _, name := range slices.Backward(stack.names[index:]) {
		stack.emitToken(html.Token{Type: html.EndTagToken, DataAtom: atom.Lookup([]byte(name)), Data: name})
	}
	stack.names = stack.names[:index]
}

// IsVoid reports whether HTML writes element without an end tag.
func IsVoid(element atom.Atom) bool {
	switch element {
	case atom.Area, atom.Base, atom.Br, atom.Col, atom.Embed, atom.Frame, atom.Hr, atom.Img, atom.Input,
		atom.Link, atom.Meta, atom.Param, atom.Source, atom.Track, atom.Wbr:
		return true
	default:
		return false
	}
}

func isBlock(element atom.Atom) bool {
	switch element {
	case atom.Address, atom.Article, atom.Aside, atom.Body, atom.Center, atom.Dd, atom.Div, atom.Dl, atom.Dt, atom.Figure,
		atom.Footer, atom.Header, atom.Li, atom.Main, atom.Nav, atom.Section, atom.Table, atom.Tr:
		return true
	default:
		return isParagraph(element)
	}
}

func isParagraph(element atom.Atom) bool {
	switch element {
	case atom.P, atom.Blockquote, atom.Pre, atom.Hr, atom.Ul, atom.Ol, atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6:
		return true
	default:
		return false
	}
}
