package oauth

import (
	"errors"
	"fmt"
	"net/http"
	"regexp"

	"golang.org/x/oauth2"
)

// The failures that callers tell apart.
var (
	ErrCancelled             = errors.New("the user declined the authorization")
	ErrAdminApprovalRequired = errors.New("a tenant administrator must approve the app")
	ErrScopeMissing          = errors.New("a required scope was not granted")
	// ErrGrantInvalid reports an expired or revoked authorization code or refresh token.
	ErrGrantInvalid = errors.New("the grant is expired or revoked")
	// ErrClientInvalid reports a wrong or expired client secret or a deleted client, which only the deployer can fix.
	ErrClientInvalid = errors.New("the provider rejects the client ID or secret")
	ErrRateLimited   = errors.New("the token endpoint limits the request rate")
)

// adminApprovalPattern matches Microsoft's codes for consent that only an administrator can give.
var adminApprovalPattern = regexp.MustCompile(`AADSTS(65001|90094|90095)\b`)

// ClassifyError returns the error for the error and error_description fields of an authorization
// or token response. The description is left out, because it can quote the request.
func ClassifyError(code, description string) error {
	switch {
	case adminApprovalPattern.MatchString(description), code == "admin_policy_enforced":
		return ErrAdminApprovalRequired
	case code == "access_denied", code == "consent_required":
		return ErrCancelled
	case code == "invalid_grant", code == "interaction_required":
		return ErrGrantInvalid
	case code == "invalid_client", code == "unauthorized_client", code == "deleted_client", code == "disabled_client":
		return ErrClientInvalid
	default:
		return fmt.Errorf("the provider answered with error %q", code)
	}
}

func classifyTokenError(err error) error {
	retrieveError, isResponse := errors.AsType[*oauth2.RetrieveError](err)
	if !isResponse {
		return err
	}
	status := retrieveError.Response.StatusCode
	classified := ClassifyError(retrieveError.ErrorCode, retrieveError.ErrorDescription)
	switch {
	case status == http.StatusTooManyRequests:
		classified = ErrRateLimited
	case errors.Is(classified, ErrCancelled):
		// No user takes part in a token request. Google answers access_denied for a restricted account,
		// and Microsoft consent_required when the grant no longer covers the scopes.
		classified = ErrGrantInvalid
	}
	return fmt.Errorf("HTTP status %d: %w", status, classified)
}
