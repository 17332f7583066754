package apiclient

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"dunlin/server/api"
)

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// FindRoute returns the operation of the OpenAPI file that request calls.
func FindRoute(request *http.Request) (route *routers.Route, pathParameters map[string]string, err error) {
	router, err := loadRouter()
	if err != nil {
		return nil, nil, err
	}
	return router.FindRoute(request)
}

func validateResponse(request *http.Request, response Response) error {
	route, pathParameters, err := FindRoute(request)
	if err != nil {
		return err
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON},
	})
}
