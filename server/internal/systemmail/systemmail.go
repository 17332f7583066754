// Package systemmail writes and sends Dunlin's own emails, and renders the page that the sign-in
// email links to. All share one card layout.
package systemmail

import (
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"net/url"
	"slices"
	"strings"

	"dunlin/server/api"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/platform/apperror"
)

//go:embed card.html
var cardHTML string

// Links holds the addresses that emails and pages point to.
type Links struct {
	PublicURL string
	// AppLinkBase is the prefix of links that open the app, such as "dunlin://".
	AppLinkBase string
}

// Sender sends system emails in the recipient's locale.
type Sender struct {
	mailer   mail.SystemMailer
	catalog  *i18n.Catalog
	links    Links
	template *template.Template
}

// NewSender returns a Sender that delivers through mailer.
func NewSender(mailer mail.SystemMailer, catalog *i18n.Catalog, links Links) *Sender {
	return &Sender{mailer: mailer, catalog: catalog, links: links, template: template.Must(template.New("card").Parse(cardHTML))}
}

// SendSignInCode emails code and its magic link to address.
func (sender *Sender) SendSignInCode(ctx context.Context, locale, address, code string) error {
	content := sender.newCard(locale, "signIn", i18n.Values{"code": code})
	query := url.Values{"email": {address}, "code": {code}, "locale": {content.Locale}}
	content.Code = code
	content.ButtonURL = buildLink(sender.links.PublicURL+"/auth/link", query)
	return sender.sendCard(ctx, address, content)
}

// SendInvitation emails address that inviterName has invited it to a team.
func (sender *Sender) SendInvitation(ctx context.Context, locale, address, inviterName, teamName string) error {
	values := i18n.Values{"name": inviterName, "team": teamName, "email": address}
	return sender.sendCard(ctx, address, sender.newCard(locale, "invitation", values))
}

// RenderMagicLinkPage returns the HTML page that hands address and code to the app.
func (sender *Sender) RenderMagicLinkPage(locale, address, code string) (string, error) {
	content := sender.newCard(locale, "magicLink", i18n.Values{"email": address})
	content.Code = code
	content.ButtonURL = buildLink(sender.links.AppLinkBase+"sign-in", url.Values{"email": {address}, "code": {code}})
	return sender.renderCard(content)
}

type card struct {
	Locale, Direction, Tagline       string
	Subject, Heading, Body, Footnote string
	Code, ButtonLabel                string
	ButtonURL                        template.URL
}

func (sender *Sender) newCard(locale, keyPrefix string, values i18n.Values) card {
	translator := sender.catalog.GetTranslator(locale)
	return card{
		Locale:      translator.Locale,
		Direction:   translator.GetDirection(),
		Tagline:     translator.Translate("tagline", nil),
		Subject:     translator.Translate(keyPrefix+".subject", values),
		Heading:     translator.Translate(keyPrefix+".heading", values),
		Body:        translator.Translate(keyPrefix+".body", values),
		ButtonLabel: translator.Translate(keyPrefix+".button", values),
		Footnote:    translator.Translate(keyPrefix+".footnote", values),
	}
}

// buildLink marks the link as trusted, because html/template rejects the app's URL scheme.
func buildLink(base string, query url.Values) template.URL {
	return template.URL(base + "?" + query.Encode())
}

func (sender *Sender) renderCard(content card) (string, error) {
	var page strings.Builder
	if err := sender.template.Execute(&page, content); err != nil {
		return "", fmt.Errorf("render card.html: %w", err)
	}
	return page.String(), nil
}

func (sender *Sender) sendCard(ctx context.Context, address string, content card) error {
	html, err := sender.renderCard(content)
	if err != nil {
		return err
	}
	paragraphs := []string{content.Heading, content.Code, content.Body, string(content.ButtonURL), content.Footnote}
	paragraphs = slices.DeleteFunc(paragraphs, func(paragraph string) bool { return paragraph == "" })
	email := mail.SystemEmail{To: address, Subject: content.Subject, Text: strings.Join(paragraphs, "\n\n"), HTML: html}
	if err := sender.mailer.SendSystemEmail(ctx, email); err != nil {
		return apperror.New(api.ErrorCodeEmailDeliveryFailed, "the SMTP server did not accept the email").WithCause(err)
	}
	return nil
}
