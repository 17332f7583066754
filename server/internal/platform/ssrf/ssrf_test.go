package ssrf_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/platform/ssrf"
)

func TestPublicAddressesAreAllowed(t *testing.T) {
	for _, address := range []string{"93.184.216.34", "::ffff:93.184.216.34", "2a00:1450::1"} {
		assert.True(t, ssrf.IsAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestOtherAddressesAreRefused(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.1.1", "172.16.0.1", "192.168.0.1", "224.0.0.1",
		"::1", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::", "fd00::1", "fe80::1%eth0",
	} {
		assert.False(t, ssrf.IsAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestAllowedNetworkIsAnException(t *testing.T) {
	assert.True(t, ssrf.IsAllowed(netip.MustParseAddr("10.1.2.3"), []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}))
}

func TestTransportRefusesLoopbackListener(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	defer server.Close()

	_, err := ssrf.NewTransport().DialContext(t.Context(), "tcp", server.Listener.Addr().String())

	assert.ErrorIs(t, err, ssrf.ErrAddressNotAllowed)
}
