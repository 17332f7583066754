// Package oauthserver stands in for the authorization servers of Google and Microsoft, in the dev
// entry and in tests. Its tokens open the accounts of a mailserver.Server and end with the process.
package oauthserver

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
)

// PathPrefix is where a Server expects to be mounted.
const PathPrefix = "/dev/oauth/"

var registration = oauth.Registration{ClientID: "dunlin-dev", ClientSecret: "dunlin-dev-secret"}

// grant is one consent. An authorization code and the tokens that follow from it refer to it.
type grant struct {
	provider      model.Provider
	address       string
	scope         string
	codeChallenge string
	isOffline     bool
}

// Server is an http.Handler for the paths under PathPrefix.
type Server struct {
	*http.ServeMux
	mailServer *mailserver.Server
	publicURL  string

	mutex         sync.Mutex
	codes         map[string]grant
	accessTokens  map[string]grant
	refreshTokens map[string]grant
}

// New returns a Server that redirects to the API at publicURL, and makes mailServer accept its
// tokens. It must be called before anybody connects to mailServer.
func New(mailServer *mailserver.Server, publicURL string) *Server {
	server := &Server{
		ServeMux:      http.NewServeMux(),
		mailServer:    mailServer,
		publicURL:     publicURL,
		codes:         map[string]grant{},
		accessTokens:  map[string]grant{},
		refreshTokens: map[string]grant{},
	}
	server.HandleFunc("GET "+PathPrefix+"{provider}/authorize", server.showConsentPage)
	server.HandleFunc("POST "+PathPrefix+"{provider}/authorize", server.recordDecision)
	server.HandleFunc("POST "+PathPrefix+"token", server.issueTokens)
	server.HandleFunc("POST "+PathPrefix+"revoke", server.revokeToken)
	mailServer.CheckAccessToken = server.isAccessTokenValid
	return server
}

// NewProviders returns Gmail and Outlook at this Server. A browser opens the consent page under
// the public URL; the API process reaches the other endpoints under loopbackURL.
func (server *Server) NewProviders(loopbackURL string) oauth.Providers {
	imap := mail.Endpoint{Host: mailserver.Host, Port: server.mailServer.IMAPPort, UseTLS: true}
	startTLSSMTP := mail.Endpoint{Host: mailserver.Host, Port: server.mailServer.SMTPStartTLSPort}
	return oauth.Providers{
		model.ProviderGmail: oauth.NewGoogleProvider(registration, server.publicURL, oauth.Endpoints{
			AuthURL:   server.publicURL + PathPrefix + "gmail/authorize",
			TokenURL:  loopbackURL + PathPrefix + "token",
			RevokeURL: loopbackURL + PathPrefix + "revoke",
			IMAP:      imap,
			SMTP:      mail.Endpoint{Host: mailserver.Host, Port: server.mailServer.SMTPPort, UseTLS: true},
		}),
		model.ProviderOutlook: oauth.NewMicrosoftProvider(registration, server.publicURL, oauth.Endpoints{
			AuthURL:      server.publicURL + PathPrefix + "outlook/authorize",
			TokenURL:     loopbackURL + PathPrefix + "token",
			IMAP:         imap,
			SMTP:         startTLSSMTP,
			PersonalSMTP: startTLSSMTP,
		}),
	}
}

// RevokeGrants ends all tokens of an account, as a password change at the provider does.
func (server *Server) RevokeGrants(address string) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	isOfAccount := func(_ string, granted grant) bool { return granted.address == address }
	maps.DeleteFunc(server.accessTokens, isOfAccount)
	maps.DeleteFunc(server.refreshTokens, isOfAccount)
}

// HasGrant reports whether an account has a refresh token that is not revoked.
func (server *Server) HasGrant(address string) bool {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	grants := slices.Collect(maps.Values(server.refreshTokens))
	return slices.ContainsFunc(grants, func(granted grant) bool { return granted.address == address })
}

// isAccessTokenValid treats an Outlook user as a delegate of every account in the same domain.
func (server *Server) isAccessTokenValid(username, accessToken string) bool {
	granted, isIssued := server.findGrant(server.accessTokens, accessToken)
	_, domain, _ := strings.Cut(granted.address, "@")
	isDelegate := granted.provider == model.ProviderOutlook && strings.HasSuffix(username, "@"+domain)
	return isIssued && (granted.address == username || isDelegate)
}

func (server *Server) findGrant(grants map[string]grant, secret string) (grant, bool) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	granted, isIssued := grants[secret]
	return granted, isIssued
}
