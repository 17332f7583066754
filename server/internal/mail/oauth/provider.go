package oauth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"dunlin/server/internal/mail"
)

const requestTimeout = 20 * time.Second

// Provider runs the authorization code flow with PKCE against one provider.
type Provider struct {
	config      oauth2.Config
	endpoints   Endpoints
	mailScopes  []string
	authOptions []oauth2.AuthCodeOption
}

// Tokens is the result of an authorization or a refresh.
type Tokens struct {
	AccessToken         string
	AccessTokenLifetime time.Duration
	RefreshToken        string
}

// Grant is a completed authorization.
type Grant struct {
	Tokens
	// Subject identifies the account at the provider and, unlike its address, never changes.
	Subject string
	// Addresses are the normalized addresses that the ID token claims, the primary one first.
	// Only a login shows which of them is the account's login name.
	Addresses []string
	IMAP      mail.Endpoint
	SMTP      mail.Endpoint
}

// GenerateVerifier returns a random PKCE code verifier (RFC 7636).
func GenerateVerifier() string { return oauth2.GenerateVerifier() }

// BuildAuthorizationURL returns the consent page. A non-empty loginHint preselects that account.
func (provider *Provider) BuildAuthorizationURL(state, verifier, loginHint string) string {
	options := append([]oauth2.AuthCodeOption{oauth2.S256ChallengeOption(verifier)}, provider.authOptions...)
	if loginHint != "" {
		options = append(options, oauth2.SetAuthURLParam("login_hint", loginHint))
	}
	return provider.config.AuthCodeURL(state, options...)
}

// ExchangeCode redeems an authorization code.
func (provider *Provider) ExchangeCode(ctx context.Context, code, verifier string) (Grant, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	token, err := provider.config.Exchange(ctx, code, oauth2.VerifierOption(verifier))
	if err != nil {
		return Grant{}, fmt.Errorf("exchange authorization code: %w", classifyTokenError(err))
	}
	if err := provider.checkScopes(token); err != nil {
		return Grant{}, err
	}
	claims, err := parseIDToken(token)
	if err != nil {
		return Grant{}, err
	}

	grant := Grant{
		Tokens:    convertToken(token),
		Subject:   claims.getStableSubject(),
		Addresses: claims.listAddresses(),
		IMAP:      provider.endpoints.IMAP,
		SMTP:      provider.endpoints.SMTP,
	}
	if len(grant.Addresses) == 0 {
		return Grant{}, errors.New("the ID token has no address in email or preferred_username")
	}
	if claims.TenantID == personalAccountTenantID {
		grant.SMTP = provider.endpoints.PersonalSMTP
	}
	return grant, nil
}

// checkScopes accepts an absent scope field, which means "as requested" (RFC 6749 section 5.1).
func (provider *Provider) checkScopes(token *oauth2.Token) error {
	if token.RefreshToken == "" {
		return fmt.Errorf("%w: offline access", ErrScopeMissing)
	}
	grantedScopes, _ := token.Extra("scope").(string)
	for _, scope := range provider.mailScopes {
		// Microsoft can omit the resource prefix from a granted scope.
		matchesScope := func(granted string) bool {
			return strings.HasSuffix("/"+strings.ToLower(scope), "/"+strings.ToLower(granted))
		}
		if grantedScopes != "" && !slices.ContainsFunc(strings.Fields(grantedScopes), matchesScope) {
			return fmt.Errorf("%w: %s", ErrScopeMissing, scope)
		}
	}
	return nil
}

// RefreshTokens returns a new access token. The refresh token can change too, and must be stored.
func (provider *Provider) RefreshTokens(ctx context.Context, refreshToken string) (Tokens, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	token, err := provider.config.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	if err != nil {
		return Tokens{}, fmt.Errorf("refresh access token: %w", classifyTokenError(err))
	}
	return convertToken(token), nil
}

// RevokeToken does nothing without a RevokeURL. Google ends every token of the same account with it.
func (provider *Provider) RevokeToken(ctx context.Context, refreshToken string) error {
	if provider.endpoints.RevokeURL == "" {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	form := url.Values{"token": {refreshToken}}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, provider.endpoints.RevokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke token: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke token: HTTP status %d", response.StatusCode)
	}
	return nil
}

func convertToken(token *oauth2.Token) Tokens {
	return Tokens{
		AccessToken:         token.AccessToken,
		AccessTokenLifetime: time.Duration(token.ExpiresIn) * time.Second,
		RefreshToken:        token.RefreshToken,
	}
}
