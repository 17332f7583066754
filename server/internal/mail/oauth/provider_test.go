package oauth_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
)

const (
	publicURL = "https://dunlin.example"
	verifier  = "verifier"
)

var registration = oauth.Registration{ClientID: "client", ClientSecret: "secret"}

type fields = map[string]any

// startTokenEndpoint answers every request with response.
func startTokenEndpoint(t *testing.T, status int, response fields) oauth.Endpoints {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		writer.WriteHeader(status)
		assert.NoError(t, json.NewEncoder(writer).Encode(response))
	}))
	t.Cleanup(server.Close)
	return oauth.Endpoints{TokenURL: server.URL, SMTP: mail.Endpoint{Host: "work"}, PersonalSMTP: mail.Endpoint{Host: "personal"}}
}

func exchangeWithMicrosoft(t *testing.T, claims jwt.MapClaims, overrides fields) (oauth.Grant, error) {
	t.Helper()
	idToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("key"))
	require.NoError(t, err)
	response := fields{"access_token": "access", "refresh_token": "refresh", "expires_in": 3600, "id_token": idToken}
	maps.Copy(response, overrides)
	provider := oauth.NewMicrosoftProvider(registration, publicURL, startTokenEndpoint(t, http.StatusOK, response))
	return provider.ExchangeCode(t.Context(), "code", verifier)
}

func getAuthorizationQuery(t *testing.T, name model.Provider) url.Values {
	t.Helper()
	providers := oauth.NewProviders(oauth.Config{Google: registration, Microsoft: registration}, publicURL+"/")
	parsed, err := url.Parse(providers[name].BuildAuthorizationURL("state", verifier, ""))
	require.NoError(t, err)
	return parsed.Query()
}

func TestOnlyRegisteredProvidersAreOffered(t *testing.T) {
	t.Parallel()
	providers := oauth.NewProviders(oauth.Config{Google: registration}, publicURL)

	assert.Contains(t, providers, model.ProviderGmail)
	assert.NotContains(t, providers, model.ProviderOutlook)
}

func TestGoogleAuthorizationUsesPKCEAndAsksForARefreshToken(t *testing.T) {
	t.Parallel()
	expected := url.Values{
		"access_type":           {"offline"},
		"client_id":             {"client"},
		"code_challenge":        {oauth2.S256ChallengeFromVerifier(verifier)},
		"code_challenge_method": {"S256"},
		"prompt":                {"consent"},
		"redirect_uri":          {"https://dunlin.example/oauth/callback"},
		"response_type":         {"code"},
		"scope":                 {"https://mail.google.com/ openid email"},
		"state":                 {"state"},
	}

	assert.Equal(t, expected, getAuthorizationQuery(t, model.ProviderGmail))
}

func TestMicrosoftAuthorizationAsksWhichAccountToUse(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "select_account", getAuthorizationQuery(t, model.ProviderOutlook).Get("prompt"))
}

func TestExchangeChecksTheGrantedScopes(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		overrides fields
		expected  error
	}{
		"no scope field":   {fields{}, nil},
		"short names":      {fields{"scope": "imap.accessasuser.all SMTP.Send openid"}, nil},
		"SMTP missing":     {fields{"scope": "https://outlook.office.com/IMAP.AccessAsUser.All"}, oauth.ErrScopeMissing},
		"no refresh token": {fields{"refresh_token": ""}, oauth.ErrScopeMissing},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := exchangeWithMicrosoft(t, jwt.MapClaims{"email": "mara@studio.example"}, testCase.overrides)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestMicrosoftAccountIsIdentifiedByTenantAndObject(t *testing.T) {
	t.Parallel()
	grant, err := exchangeWithMicrosoft(t, jwt.MapClaims{"sub": "pairwise", "tid": "tenant", "oid": "object", "email": "mara@studio.example"}, nil)

	require.NoError(t, err)
	assert.Equal(t, "tenant:object", grant.Subject)
}

func TestPhoneNumberIsNotAnAddressCandidate(t *testing.T) {
	t.Parallel()
	grant, err := exchangeWithMicrosoft(t, jwt.MapClaims{"email": "Mara@Studio.example", "preferred_username": "+15550100"}, nil)

	require.NoError(t, err)
	assert.Equal(t, []string{"mara@studio.example"}, grant.Addresses)
}

func TestPersonalMicrosoftAccountHasItsOwnSMTPHost(t *testing.T) {
	t.Parallel()
	grant, err := exchangeWithMicrosoft(t, jwt.MapClaims{"tid": "9188040d-6c67-4c5b-b112-36a304b66dad", "email": "mara@outlook.example"}, nil)

	require.NoError(t, err)
	assert.Equal(t, "personal", grant.SMTP.Host)
}

func TestRefreshKeepsATokenThatIsNotRotated(t *testing.T) {
	t.Parallel()
	endpoints := startTokenEndpoint(t, http.StatusOK, fields{"access_token": "new", "expires_in": 3600})

	actual, err := oauth.NewGoogleProvider(registration, publicURL, endpoints).RefreshTokens(t.Context(), "refresh")

	require.NoError(t, err)
	assert.Equal(t, oauth.Tokens{AccessToken: "new", AccessTokenLifetime: time.Hour, RefreshToken: "refresh"}, actual)
}

func TestTokenErrorDoesNotQuoteTheResponse(t *testing.T) {
	t.Parallel()
	endpoints := startTokenEndpoint(t, http.StatusBadRequest, fields{"error": "invalid_grant", "error_description": "Bad token hunter2"})

	_, err := oauth.NewGoogleProvider(registration, publicURL, endpoints).RefreshTokens(t.Context(), "hunter2")

	require.ErrorIs(t, err, oauth.ErrGrantInvalid)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestClassifyError(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		code, description string
		expected          error
	}{
		{"access_denied", "", oauth.ErrCancelled},
		{"consent_required", "AADSTS65004: User declined to consent to access the app.", oauth.ErrCancelled},
		{"access_denied", "AADSTS90094: The grant requires admin permission.", oauth.ErrAdminApprovalRequired},
		{"invalid_grant", "AADSTS65001: The user or administrator has not consented.", oauth.ErrAdminApprovalRequired},
		{"admin_policy_enforced", "", oauth.ErrAdminApprovalRequired},
		{"invalid_grant", "Token has been expired or revoked.", oauth.ErrGrantInvalid},
		{"invalid_client", "AADSTS7000222: The provided client secret keys are expired.", oauth.ErrClientInvalid},
		{"deleted_client", "The OAuth client was deleted.", oauth.ErrClientInvalid},
		{"disabled_client", "The OAuth client was disabled.", oauth.ErrClientInvalid},
	} {
		assert.Equal(t, testCase.expected, oauth.ClassifyError(testCase.code, testCase.description), testCase)
	}
}
