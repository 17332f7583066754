package standin

import (
	"fmt"
	"net/http"
	"strings"
)

// UnsubscribeTransport accepts requests to .example hosts without connecting anywhere.
type UnsubscribeTransport struct {
	// Fallback handles other hosts. When it is nil, those requests fail.
	Fallback http.RoundTripper
}

// RoundTrip implements http.RoundTripper.
func (transport UnsubscribeTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if strings.HasSuffix(request.URL.Hostname(), ".example") {
		return &http.Response{StatusCode: http.StatusOK, Body: http.NoBody, Request: request}, nil
	}
	if transport.Fallback == nil {
		return nil, fmt.Errorf("host %q is not under .example", request.URL.Hostname())
	}
	return transport.Fallback.RoundTrip(request)
}
