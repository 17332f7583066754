// Package tcpproxy forwards loopback connections, and lets a test take the server behind it down,
// make it hang and bring it back.
package tcpproxy

import (
	"context"
	"io"
	"net"
	"net/netip"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Mode is what a Proxy does with traffic.
type Mode int

// The values of Mode.
const (
	// Up forwards it.
	Up Mode = iota
	// Down closes each connection.
	Down
	// Silent keeps connections open and discards their bytes.
	Silent
)

// Proxy listens on Address until the test ends.
type Proxy struct {
	Address netip.AddrPort

	targetAddress string
	mutex         sync.Mutex
	mode          Mode
	// connectionsCtx ends the connections that were accepted since the last closeConnections.
	connectionsCtx   context.Context
	closeConnections context.CancelFunc
}

// Start returns a Proxy for targetAddress that is Up.
func Start(t testing.TB, targetAddress string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: netip.MustParseAddrPort(listener.Addr().String()), targetAddress: targetAddress}
	proxy.connectionsCtx, proxy.closeConnections = context.WithCancel(context.Background())
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetMode(Down)
	})
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(connection)
		}
	}()
	return proxy
}

// SetMode closes the open connections, except when they are to fall Silent.
func (proxy *Proxy) SetMode(mode Mode) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	if proxy.mode = mode; mode != Silent {
		proxy.closeConnections()
		proxy.connectionsCtx, proxy.closeConnections = context.WithCancel(context.Background())
	}
}

func (proxy *Proxy) getState() (Mode, context.Context) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	return proxy.mode, proxy.connectionsCtx
}

func (proxy *Proxy) forward(client net.Conn) {
	defer client.Close()
	mode, ctx := proxy.getState()
	if mode == Down {
		return
	}
	server, err := net.Dial("tcp", proxy.targetAddress)
	if err != nil {
		return
	}
	defer server.Close()

	ctx, cancel := context.WithCancel(ctx)
	copyBytes := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(gatedWriter{proxy, destination}, source)
	}
	go copyBytes(server, client)
	go copyBytes(client, server)
	<-ctx.Done()
}

type gatedWriter struct {
	proxy       *Proxy
	destination io.Writer
}

func (writer gatedWriter) Write(content []byte) (int, error) {
	if mode, _ := writer.proxy.getState(); mode == Silent {
		return len(content), nil
	}
	return writer.destination.Write(content)
}
