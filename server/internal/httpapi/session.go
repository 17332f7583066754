package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"dunlin/server/internal/auth"
	"dunlin/server/internal/model"
)

type sessionKey struct{}

// listPublicRoutes returns "METHOD /path" for each operation that declares `security: []`.
func listPublicRoutes(spec *openapi3.T) []string {
	var routes []string
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				routes = append(routes, method+" "+path)
			}
		}
	}
	return routes
}

func requireSession(authService *auth.Service, publicRoutes []string) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			if slices.Contains(publicRoutes, request.Method+" "+c.Path()) {
				return next(c)
			}
			_, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
			session, err := authService.AuthenticateToken(request.Context(), token)
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), sessionKey{}, session)))
			return next(c)
		}
	}
}

// getSession returns the caller's session. It panics in the handler of a public operation.
func getSession(ctx context.Context) model.Session {
	return ctx.Value(sessionKey{}).(model.Session)
}

func getUserID(ctx context.Context) uuid.UUID { return getSession(ctx).UserID }
