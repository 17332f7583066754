package deployment

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"

	"github.com/stretchr/testify/require"
)

const maxPendingFaultCount = 100

// FaultProxy stands between the server and one of the deployment's HTTP services. A fault lasts for
// a number of requests and not for a time, so a test does not depend on the machine's speed.
type FaultProxy struct {
	pendingFaults chan http.HandlerFunc
}

// DropConnection is the fault of a service that is down.
func DropConnection(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }

// WithholdResponse is the fault of a service that hangs until its client disconnects.
func WithholdResponse(_ http.ResponseWriter, request *http.Request) {
	// net/http notices a disconnect only after the body has been read.
	_, _ = io.Copy(io.Discard, request.Body)
	<-request.Context().Done()
}

// StartFaultProxy routes later processes' requests for the URL in variableName through a proxy.
func (deployment *Deployment) StartFaultProxy(variableName string) *FaultProxy {
	targetURL, err := url.Parse(deployment.Environment[variableName])
	require.NoError(deployment.t, err)
	forwarder := httputil.NewSingleHostReverseProxy(targetURL)
	proxy := &FaultProxy{pendingFaults: make(chan http.HandlerFunc, maxPendingFaultCount)}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		select {
		case fault := <-proxy.pendingFaults:
			fault(writer, request)
		default:
			forwarder.ServeHTTP(writer, request)
		}
	}))
	deployment.t.Cleanup(server.Close)
	deployment.Environment[variableName] = server.URL
	return proxy
}

// InjectFault applies fault to the next requestCount requests.
func (proxy *FaultProxy) InjectFault(fault http.HandlerFunc, requestCount int) {
	for range requestCount {
		proxy.pendingFaults <- fault
	}
}

// HasAppliedFaults reports whether every injected fault has met a request.
func (proxy *FaultProxy) HasAppliedFaults() bool { return len(proxy.pendingFaults) == 0 }
