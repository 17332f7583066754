package oauth

import (
	"errors"
	"fmt"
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
	// ErrClientInvalid reports a wrong or expired client secret, which only the deployer can fix.
	ErrClientInvalid = errors.New("the provider rejects the client ID or secret")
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
	case code == "invalid_client", code == "unauthorized_client":
		return ErrClientInvalid
	default:
		return fmt.Errorf("the provider answered with error %q", code)
	}
}

func classifyTokenError(err error) error {
	if retrieveError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		classified := ClassifyError(retrieveError.ErrorCode, retrieveError.ErrorDescription)
		return fmt.Errorf("HTTP status %d: %w", retrieveError.Response.StatusCode, classified)
	}
	return err
}
