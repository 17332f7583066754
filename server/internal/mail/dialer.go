package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"net/netip"
	"os"
	"strconv"

	"dunlin/server/internal/platform/ssrf"
)

// Endpoint is an IMAP or SMTP server and the login for it.
type Endpoint struct {
	Host string
	Port int
	// UseTLS selects implicit TLS. When it is false, the adapter must complete STARTTLS.
	UseTLS   bool
	Username string
	Password string
	// AccessToken selects XOAUTH2 in place of Password.
	AccessToken string
}

// Dialer connects to mail servers whose hosts users supply.
type Dialer struct {
	// AllowedNetworks are reachable in addition to public addresses.
	AllowedNetworks []netip.Prefix
	// RootCAs verifies certificates; nil selects the system's authorities.
	RootCAs *x509.CertPool
}

// NewTLSConfig returns the configuration for a TLS or STARTTLS handshake with host.
func (dialer Dialer) NewTLSConfig(host string) *tls.Config {
	return &tls.Config{ServerName: host, RootCAs: dialer.RootCAs, MinVersion: tls.VersionTLS12}
}

// Dial connects to endpoint and, with UseTLS, returns a *tls.Conn whose handshake is complete.
// A failure is a *ConnectionError.
func (dialer Dialer) Dial(ctx context.Context, endpoint Endpoint) (net.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, ssrf.DialTimeout)
	defer cancel()

	address := net.JoinHostPort(endpoint.Host, strconv.Itoa(endpoint.Port))
	connection, err := ssrf.NewDialer(dialer.AllowedNetworks).DialContext(ctx, "tcp", address)
	if errors.Is(err, ssrf.ErrAddressNotAllowed) {
		return nil, &ConnectionError{Cause: CauseHostNotAllowed, Err: err}
	}
	if err != nil {
		return nil, &ConnectionError{Cause: CauseUnreachable, Err: err}
	}
	if !endpoint.UseTLS {
		return connection, nil
	}

	tlsConnection := tls.Client(connection, dialer.NewTLSConfig(endpoint.Host))
	if err := tlsConnection.HandshakeContext(ctx); err != nil {
		_ = connection.Close()
		return nil, &ConnectionError{Cause: classifyHandshakeError(err), Err: err}
	}
	return tlsConnection, nil
}

// classifyHandshakeError treats a closed connection as an outage: a load balancer accepts
// connections for a server that is down.
func classifyHandshakeError(err error) Cause {
	if _, isSyscallError := errors.AsType[*os.SyscallError](err); isSyscallError || errors.Is(err, io.EOF) {
		return CauseUnreachable
	}
	return CauseTLS
}
