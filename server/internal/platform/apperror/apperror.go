// Package apperror defines the errors that API clients can act on. Package httpapi maps each code
// to its HTTP status, gorm.ErrRecordNotFound to 404, and any other error to 500.
package apperror

import (
	"errors"
	"fmt"

	"dunlin/server/api"
)

// Error is a failure with a code that the app translates. Its message is sent to the client.
type Error struct {
	Code api.ErrorCode
	// Fields maps the name of each rejected request field to the cause.
	Fields map[string]api.ErrorCode
	err    error
}

// New returns an Error whose message is formatted as by fmt.Errorf.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, err: fmt.Errorf(format, args...)}
}

// NewInvalidField returns an invalidRequest Error that gives code as the cause for field.
func NewInvalidField(field string, code api.ErrorCode, format string, args ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, "%s: %w", field, fmt.Errorf(format, args...)).WithField(field, code)
}

// WithField adds the cause for one request field and returns e.
func (e *Error) WithField(field string, code api.ErrorCode) *Error {
	if e.Fields == nil {
		e.Fields = map[string]api.ErrorCode{}
	}
	e.Fields[field] = code
	return e
}

// WithCause returns an error that wraps e and cause. The log shows both, and the client only e.
func (e *Error) WithCause(cause error) error { return fmt.Errorf("%w: %w", e, cause) }

func (e *Error) Error() string { return e.err.Error() }

func (e *Error) Unwrap() error { return e.err }

// GetCode returns the code in err's chain, or internal when there is none.
func GetCode(err error) api.ErrorCode {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return api.ErrorCodeInternal
}
