package oauthserver

import (
	"crypto/rand"
	"encoding/json"
	"net/http"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"dunlin/server/internal/model"
)

const accessTokenLifetimeSeconds = 3600

func (server *Server) issueTokens(writer http.ResponseWriter, request *http.Request) {
	if request.PostFormValue("client_id") != registration.ClientID || request.PostFormValue("client_secret") != registration.ClientSecret {
		writeJSON(writer, http.StatusUnauthorized, map[string]any{"error": "invalid_client"})
		return
	}
	isRefresh := request.PostFormValue("grant_type") == "refresh_token"
	granted, isValid := server.findGrant(server.refreshTokens, request.PostFormValue("refresh_token"))
	if !isRefresh {
		granted, isValid = server.redeemCode(request.PostFormValue("code"), request.PostFormValue("code_verifier"))
	}
	if !isValid {
		writeJSON(writer, http.StatusBadRequest, map[string]any{"error": "invalid_grant"})
		return
	}
	idToken, err := signIDToken(granted)
	if err != nil {
		writeJSON(writer, http.StatusInternalServerError, map[string]any{"error": "server_error"})
		return
	}

	response := map[string]any{
		"token_type":   "Bearer",
		"access_token": server.issueSecret(server.accessTokens, granted),
		"expires_in":   accessTokenLifetimeSeconds,
		"scope":        granted.scope,
		"id_token":     idToken,
	}
	// Microsoft rotates the refresh token and keeps the previous one valid; Google issues it once.
	if granted.isOffline && (!isRefresh || granted.provider == model.ProviderOutlook) {
		response["refresh_token"] = server.issueSecret(server.refreshTokens, granted)
	}
	writeJSON(writer, http.StatusOK, response)
}

func (server *Server) revokeToken(writer http.ResponseWriter, request *http.Request) {
	granted, isValid := server.findGrant(server.refreshTokens, request.PostFormValue("token"))
	if !isValid {
		writeJSON(writer, http.StatusBadRequest, map[string]any{"error": "invalid_token"})
		return
	}
	server.RevokeGrants(granted.address)
}

// issueSecret stores granted in grants under a new random code or token, which it returns.
func (server *Server) issueSecret(grants map[string]grant, granted grant) string {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	secret := rand.Text()
	grants[secret] = granted
	return secret
}

func (server *Server) redeemCode(code, verifier string) (grant, bool) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	granted, isIssued := server.codes[code]
	delete(server.codes, code)
	return granted, isIssued && granted.codeChallenge == oauth2.S256ChallengeFromVerifier(verifier)
}

func signIDToken(granted grant) (string, error) {
	accountID := uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+granted.address)).String()
	claims := jwt.MapClaims{"sub": accountID, "email": granted.address}
	if granted.provider == model.ProviderOutlook {
		claims = jwt.MapClaims{"tid": "demo-tenant", "oid": accountID, "preferred_username": granted.address}
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(registration.ClientSecret))
}

func writeJSON(writer http.ResponseWriter, status int, body map[string]any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}
