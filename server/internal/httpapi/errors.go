package httpapi

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/database"
)

// writeError is the one function that turns an error into an HTTP response.
func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	appError := classifyError(err)
	// A failed write means that the client has gone.
	_ = c.JSON(getHTTPStatus(appError.Code), api.ErrorBody{Code: appError.Code, Message: appError.Error(), Fields: appError.Fields})
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Code < http.StatusInternalServerError {
		return classifyEchoError(httpError)
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.New(api.ErrorCodeNotFound, "the resource does not exist or is not accessible")
	case database.IsInvalidText(err):
		return apperror.New(api.ErrorCodeInvalidRequest, "text must be valid UTF-8 without NUL characters")
	case database.IsUnreachable(err):
		return apperror.New(api.ErrorCodeUnavailable, "the database is unavailable")
	default:
		return apperror.New(api.ErrorCodeInternal, "internal error; the server log has details under the X-Request-Id of this response")
	}
}

func classifyEchoError(httpError *echo.HTTPError) *apperror.Error {
	switch httpError.Code {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return apperror.New(api.ErrorCodeNotFound, "no operation matches the method and path")
	case http.StatusRequestEntityTooLarge:
		return apperror.New(api.ErrorCodeRequestTooLarge, "the request body exceeds 1 MB")
	case http.StatusTooManyRequests:
		return apperror.New(api.ErrorCodeRateLimited, "too many sign-in requests from this IP address")
	default:
		return apperror.New(api.ErrorCodeInvalidRequest, "%s", fmt.Sprint(httpError.Message))
	}
}

func getHTTPStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest, api.ErrorCodeCodeIncorrect, api.ErrorCodeCodeExpired:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeMailboxLimitReached, api.ErrorCodeMailboxAlreadyConnected, api.ErrorCodeReconnectRequired,
		api.ErrorCodeAIDisabled, api.ErrorCodeAttachmentMissing, api.ErrorCodeDraftNotEditable,
		api.ErrorCodeAlreadyMember, api.ErrorCodeLastAdmin:
		return http.StatusConflict
	case api.ErrorCodeRequestTooLarge, api.ErrorCodeAttachmentsTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeRateLimited, api.ErrorCodeTooManyAttempts, api.ErrorCodeTooManyCodes, api.ErrorCodeTooManyInvitations:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternal:
		return http.StatusInternalServerError
	case api.ErrorCodeEmailDeliveryFailed:
		return http.StatusBadGateway
	case api.ErrorCodeUnavailable, api.ErrorCodeAIUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusUnprocessableEntity
	}
}
