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
				stack.emit(token)
			case token.Type == html.StartTagToken:
				stack.openElement(token)
			default:
				stack.closeElement(token.DataAtom)
			}
			if stack.isStopped {
				return
			}
		}
		stack.closeFrom(0)
	}
}

type elementStack struct {
	elements  []atom.Atom
	yield     func(html.Token) bool
	isStopped bool
}

func (stack *elementStack) emit(token html.Token) {
	stack.isStopped = stack.isStopped || !stack.yield(token)
}

func (stack *elementStack) openElement(tag html.Token) {
	// These and unknown elements, such as Word's <o:p>, have no effect on the layout.
	if tag.DataAtom == 0 || tag.DataAtom == atom.Html || tag.DataAtom == atom.Head || tag.DataAtom == atom.Form {
		return
	}
	stack.closeImpliedElements(tag.DataAtom)
	if len(stack.elements) >= maxDepth && !IsVoid(tag.DataAtom) && tag.DataAtom != atom.A {
		if isBlock(tag.DataAtom) {
			stack.addLineBreak()
		}
		return
	}
	stack.emit(tag)
	stack.elements = append(stack.elements, tag.DataAtom)
	if IsVoid(tag.DataAtom) {
		stack.closeFrom(len(stack.elements) - 1)
	}
}

func (stack *elementStack) addLineBreak() {
	stack.openElement(html.Token{Type: html.StartTagToken, DataAtom: atom.Br, Data: "br"})
}

func (stack *elementStack) closeImpliedElements(opening atom.Atom) {
	if isBlock(opening) {
		stack.closeNearest(atom.P, atom.Table)
	}
	switch opening {
	case atom.Td, atom.Th:
		stack.closeNearest(atom.Td, atom.Table)
		stack.closeNearest(atom.Th, atom.Table)
	case atom.Tr, atom.Tbody, atom.A:
		stack.closeNearest(opening, atom.Table)
	case atom.Li:
		stack.closeNearest(atom.Li, atom.Ul, atom.Ol, atom.Table)
	default:
	}
}

func (stack *elementStack) closeElement(element atom.Atom) {
	switch element {
	case atom.Br:
		// Browsers read </br> as <br>.
		stack.addLineBreak()
	case atom.Body:
		stack.closeNearest(atom.Body)
	default:
		stack.closeNearest(element, atom.Table)
	}
}

// closeNearest closes the innermost open element, unless one of boundaries is open inside it.
func (stack *elementStack) closeNearest(element atom.Atom, boundaries ...atom.Atom) {
	for index, candidate := range slices.Backward(stack.elements) {
		if candidate == element {
			stack.closeFrom(index)
			return
		}
		if slices.Contains(boundaries, candidate) {
			return
		}
	}
}

func (stack *elementStack) closeFrom(index int) {
	for _, element := range slices.Backward(stack.elements[index:]) {
		stack.emit(html.Token{Type: html.EndTagToken, DataAtom: element, Data: element.String()})
	}
	stack.elements = stack.elements[:index]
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
