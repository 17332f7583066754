// Package oauth obtains, refreshes and revokes the tokens that open Gmail and Outlook mailboxes.
package oauth

import (
	"slices"
	"strings"

	"golang.org/x/oauth2"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/model"
)

// Config holds the deployer's app registrations. A provider without a client ID is not offered.
type Config struct {
	Google    Registration `envPrefix:"GOOGLE_"`
	Microsoft Registration `envPrefix:"MICROSOFT_"`
}

// Registration identifies the deployment to one provider.
type Registration struct {
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
}

// Endpoints locates a provider's authorization server and mail servers.
type Endpoints struct {
	AuthURL  string
	TokenURL string
	// RevokeURL is empty when the provider cannot revoke a token.
	RevokeURL string
	IMAP      mail.Endpoint
	SMTP      mail.Endpoint
	// PersonalSMTP replaces SMTP for personal Microsoft accounts.
	PersonalSMTP mail.Endpoint
}

// Providers holds the providers that the deployment offers.
type Providers map[model.Provider]*Provider

// NewProviders returns the providers that config registers, at their public endpoints.
func NewProviders(config Config, publicURL string) Providers {
	providers := Providers{}
	if config.Google.ClientID != "" {
		providers[model.ProviderGmail] = NewGoogleProvider(config.Google, publicURL, Endpoints{
			AuthURL:   "https://accounts.google.com/o/oauth2/v2/auth",
			TokenURL:  "https://oauth2.googleapis.com/token",
			RevokeURL: "https://oauth2.googleapis.com/revoke",
			IMAP:      mail.Endpoint{Host: "imap.gmail.com", Port: 993, UseTLS: true},
			SMTP:      mail.Endpoint{Host: "smtp.gmail.com", Port: 465, UseTLS: true},
		})
	}
	if config.Microsoft.ClientID != "" {
		providers[model.ProviderOutlook] = NewMicrosoftProvider(config.Microsoft, publicURL, Endpoints{
			AuthURL:      "https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
			TokenURL:     "https://login.microsoftonline.com/common/oauth2/v2.0/token",
			IMAP:         mail.Endpoint{Host: "outlook.office365.com", Port: 993, UseTLS: true},
			SMTP:         mail.Endpoint{Host: "smtp.office365.com", Port: 587},
			PersonalSMTP: mail.Endpoint{Host: "smtp-mail.outlook.com", Port: 587},
		})
	}
	return providers
}

// NewGoogleProvider returns a provider that speaks Google's dialect to endpoints.
func NewGoogleProvider(registration Registration, publicURL string, endpoints Endpoints) *Provider {
	mailScopes := []string{"https://mail.google.com/"}
	return &Provider{
		config:     newOAuth2Config(registration, publicURL, endpoints, slices.Concat(mailScopes, []string{"openid", "email"})),
		endpoints:  endpoints,
		mailScopes: mailScopes,
		// Google returns a refresh token for a repeated authorization only with prompt=consent.
		authOptions: []oauth2.AuthCodeOption{oauth2.AccessTypeOffline, oauth2.ApprovalForce},
	}
}

// NewMicrosoftProvider returns a provider that speaks Microsoft's dialect to endpoints.
func NewMicrosoftProvider(registration Registration, publicURL string, endpoints Endpoints) *Provider {
	mailScopes := []string{"https://outlook.office.com/IMAP.AccessAsUser.All", "https://outlook.office.com/SMTP.Send"}
	scopes := slices.Concat(mailScopes, []string{"offline_access", "openid", "email", "profile"})
	return &Provider{
		config:     newOAuth2Config(registration, publicURL, endpoints, scopes),
		endpoints:  endpoints,
		mailScopes: mailScopes,
		// Without select_account, Microsoft silently reuses the account that is signed in.
		authOptions: []oauth2.AuthCodeOption{oauth2.SetAuthURLParam("prompt", "select_account")},
	}
}

func newOAuth2Config(registration Registration, publicURL string, endpoints Endpoints, scopes []string) oauth2.Config {
	return oauth2.Config{
		ClientID:     registration.ClientID,
		ClientSecret: registration.ClientSecret,
		Endpoint:     oauth2.Endpoint{AuthURL: endpoints.AuthURL, TokenURL: endpoints.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
		RedirectURL:  GetRedirectURL(publicURL),
		Scopes:       scopes,
	}
}

// GetRedirectURL returns the redirect URI that the deployer registers with each provider.
func GetRedirectURL(publicURL string) string {
	return strings.TrimSuffix(publicURL, "/") + "/oauth/callback"
}
