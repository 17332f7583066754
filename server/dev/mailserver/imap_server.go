package mailserver

import (
	"bytes"
	"crypto/tls"
	"io"
	"log"
	"net"
	"slices"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
)

func (server *Server) startIMAP() error {
	listener, err := server.listen(&server.IMAPPort)
	if err != nil {
		return err
	}
	listener = tls.NewListener(listener, server.Certificate.TLSConfig)
	if server.isHidden(imap.CapIdle) {
		listener = idleHidingListener{listener}
	}
	// InsecureAuth is needed because imapserver cannot see the TLS layer inside idleHidingListener.
	server.serveIMAP(listener, imapserver.Options{InsecureAuth: true})

	startTLSListener, err := server.listen(&server.IMAPStartTLSPort)
	if err != nil {
		return err
	}
	server.serveIMAP(startTLSListener, imapserver.Options{TLSConfig: server.Certificate.TLSConfig})
	return nil
}

func (server *Server) serveIMAP(listener net.Listener, options imapserver.Options) {
	options.Caps = imap.CapSet{}
	for _, capability := range []imap.Cap{imap.CapIMAP4rev1, imap.CapMove, imap.CapUIDPlus, imap.CapSpecialUse} {
		if !server.isHidden(capability) {
			options.Caps[capability] = struct{}{}
		}
	}
	options.Logger = log.New(io.Discard, "", 0)
	options.NewSession = func(connection *imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
		return &imapSession{server: server, connection: connection}, nil, nil
	}
	imapServer := imapserver.New(&options)
	server.closers = append(server.closers, imapServer)
	go func() { _ = imapServer.Serve(listener) }()
}

func (server *Server) isHidden(capability imap.Cap) bool {
	return slices.Contains(server.HiddenCapabilities, capability)
}

// idleHidingListener removes IDLE from capability responses; imapserver always advertises it.
type idleHidingListener struct{ net.Listener }

func (listener idleHidingListener) Accept() (net.Conn, error) {
	connection, err := listener.Listener.Accept()
	return idleHidingConnection{connection}, err
}

type idleHidingConnection struct{ net.Conn }

func (connection idleHidingConnection) Write(response []byte) (int, error) {
	_, err := connection.Conn.Write(bytes.ReplaceAll(response, []byte(" ENABLE IDLE "), []byte(" ENABLE ")))
	return len(response), err
}
