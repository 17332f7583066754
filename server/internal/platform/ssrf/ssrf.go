// Package ssrf keeps hosts that users or emails supply from reaching the deployment's own network.
package ssrf

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

// DialTimeout bounds name resolution and connection setup.
const DialTimeout = 15 * time.Second

// ErrAddressNotAllowed reports an address that is neither public nor in an allowed network.
var ErrAddressNotAllowed = errors.New("address is not public")

// reservedNetworks are the ranges of the IANA special-purpose registries that
// netip.Addr.IsGlobalUnicast and IsPrivate let through.
var reservedNetworks = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),
	netip.MustParsePrefix("100.64.0.0/10"),
	netip.MustParsePrefix("192.0.0.0/24"),
	netip.MustParsePrefix("192.0.2.0/24"),
	netip.MustParsePrefix("192.88.99.0/24"),
	netip.MustParsePrefix("198.18.0.0/15"),
	netip.MustParsePrefix("198.51.100.0/24"),
	netip.MustParsePrefix("203.0.113.0/24"),
	netip.MustParsePrefix("240.0.0.0/4"),
	netip.MustParsePrefix("::/3"), // Includes NAT64 and IPv4-compatible addresses.
	netip.MustParsePrefix("2001::/23"),
	netip.MustParsePrefix("2001:db8::/32"),
	netip.MustParsePrefix("2002::/16"),
	netip.MustParsePrefix("4000::/2"),
	netip.MustParsePrefix("8000::/1"),
}

// IsAllowed reports whether address is public unicast or lies in allowedNetworks.
func IsAllowed(address netip.Addr, allowedNetworks []netip.Prefix) bool {
	address = address.Unmap().WithZone("")
	containsAddress := func(network netip.Prefix) bool { return network.Contains(address) }
	if slices.ContainsFunc(allowedNetworks, containsAddress) {
		return true
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !slices.ContainsFunc(reservedNetworks, containsAddress)
}

// NewDialer returns a dialer that checks each resolved address just before connecting to it,
// so a DNS answer that changes after validation cannot bypass the check.
func NewDialer(allowedNetworks []netip.Prefix) *net.Dialer {
	return &net.Dialer{
		Timeout: DialTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			addressAndPort, err := netip.ParseAddrPort(address)
			if err != nil || !IsAllowed(addressAndPort.Addr(), allowedNetworks) {
				return fmt.Errorf("%w: %s", ErrAddressNotAllowed, address)
			}
			return nil
		},
	}
}

// NewTransport returns an HTTP transport that reaches public addresses only and uses no proxy.
func NewTransport() *http.Transport {
	return &http.Transport{
		DialContext:         NewDialer(nil).DialContext,
		TLSHandshakeTimeout: DialTimeout,
		DisableKeepAlives:   true,
	}
}
