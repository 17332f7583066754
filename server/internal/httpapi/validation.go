package httpapi

import (
	"errors"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	validator "github.com/oapi-codegen/echo-middleware"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
)

// newRequestValidators checks requests against spec. Uploads have a validator of their own, which
// leaves the body unread so that it streams.
func newRequestValidators(spec *openapi3.T) []echo.MiddlewareFunc {
	spec.Security = nil // requireSession has checked the token.
	return []echo.MiddlewareFunc{
		newRequestValidator(spec, false, func(c echo.Context) bool { return isUpload(c) || c.Path() == eventsRoute }),
		newRequestValidator(spec, true, func(c echo.Context) bool { return !isUpload(c) }),
	}
}

func newRequestValidator(spec *openapi3.T, excludeBody bool, shouldSkip func(echo.Context) bool) echo.MiddlewareFunc {
	return validator.OapiRequestValidatorWithOptions(spec, &validator.Options{
		Skipper:              shouldSkip,
		DoNotValidateServers: true,
		Options: openapi3filter.Options{
			ExcludeRequestBody: excludeBody,
			MultiError:         true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
			},
		},
		MultiErrorHandler: func(failures openapi3.MultiError) *echo.HTTPError {
			if errors.Is(failures, echo.ErrStatusRequestEntityTooLarge) {
				return echo.ErrStatusRequestEntityTooLarge
			}
			return echo.ErrBadRequest.WithInternal(newValidationError(failures))
		},
	})
}

// newValidationError writes its own message, because the validator's quotes the request,
// passwords included.
func newValidationError(failures openapi3.MultiError) error {
	fields := map[string]api.ErrorCode{}
	collectFieldErrors(failures, nil, fields)
	if len(fields) == 0 {
		return apperror.New(api.ErrorCodeInvalidRequest, "the request body must be a JSON object with Content-Type application/json")
	}
	var descriptions []string
	for _, field := range slices.Sorted(maps.Keys(fields)) {
		descriptions = append(descriptions, field+" ("+string(fields[field])+")")
	}
	validationError := apperror.New(api.ErrorCodeInvalidRequest, "invalid fields: %s", strings.Join(descriptions, ", "))
	validationError.Fields = fields
	return validationError
}

// collectFieldErrors walks the validator's error tree node by node, so it matches concrete types.
func collectFieldErrors(err error, path []string, fields map[string]api.ErrorCode) {
	switch node := err.(type) { //nolint:errorlint // errors.As would skip the intermediate nodes.
	case openapi3.MultiError:
		for _, child := range node {
			collectFieldErrors(child, path, fields)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			path = []string{node.Parameter.Name}
			fields[node.Parameter.Name] = api.ErrorCodeInvalidValue
		}
		collectFieldErrors(node.Err, path, fields)
	case *openapi3.SchemaError:
		path = slices.Concat(path, node.JSONPointer())
		if subschemaFailures, ok := errors.AsType[openapi3.MultiError](node.Origin); ok {
			collectFieldErrors(subschemaFailures, path, fields)
		} else if len(path) > 0 {
			fields[strings.Join(path, ".")] = getFieldErrorCode(node.SchemaField)
		}
	}
}

func getFieldErrorCode(schemaKeyword string) api.ErrorCode {
	switch schemaKeyword {
	case "required", "minLength", "minItems":
		return api.ErrorCodeRequired
	case "maxLength", "maxItems":
		return api.ErrorCodeTooLong
	case "minimum", "maximum":
		return api.ErrorCodeOutOfRange
	default:
		return api.ErrorCodeInvalidValue
	}
}
