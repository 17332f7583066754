package mailserver

import (
	"crypto/tls"
	"io"
	"log"
	"net"

	"github.com/emersion/go-smtp"
)

// maxMessageSize is Gmail's.
const maxMessageSize = 35_882_577

func (server *Server) startSMTP() error {
	listener, err := server.listen(&server.SMTPPort)
	if err != nil {
		return err
	}
	server.serveSMTP(tls.NewListener(listener, server.Certificate.TLSConfig))

	startTLSListener, err := server.listen(&server.SMTPStartTLSPort)
	if err != nil {
		return err
	}
	server.serveSMTP(startTLSListener)
	return nil
}

func (server *Server) serveSMTP(listener net.Listener) {
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: server, connection: connection}, nil
	}))
	smtpServer.Domain = "localhost"
	smtpServer.TLSConfig = server.Certificate.TLSConfig
	smtpServer.MaxMessageBytes = maxMessageSize
	smtpServer.EnableSMTPUTF8 = true
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	server.closers = append(server.closers, smtpServer)
	go func() { _ = smtpServer.Serve(listener) }()
}
