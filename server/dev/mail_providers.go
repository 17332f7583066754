package main

import (
	"context"
	"crypto/x509"
	"fmt"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"

	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/oauthserver"
	"dunlin/server/internal/config"
	"dunlin/server/internal/mail/oauth"
)

// startMailProviders runs the demo mail server and its authorization server. Real IMAP servers stay
// reachable, and a provider whose client ID is set uses its real endpoints.
func (e *environment) startMailProviders(ctx context.Context) error {
	portOffset := e.options.portOffset
	mailServer, err := mailserver.Start(mailserver.Config{
		IMAPPort:         imapPort + portOffset,
		IMAPStartTLSPort: imapStartTLSPort + portOffset,
		SMTPPort:         smtpPort + portOffset,
		SMTPStartTLSPort: smtpStartTLSPort + portOffset,
	})
	if err != nil {
		return fmt.Errorf("start the demo mail server: %w; free the port or set DEV_PORT_OFFSET", err)
	}
	context.AfterFunc(ctx, func() { _ = mailServer.Close() })
	e.mailServer = mailServer
	e.oauthServer = oauthserver.New(mailServer, e.options.publicURL)

	dialer := mailServer.NewDialer()
	if dialer.RootCAs, err = x509.SystemCertPool(); err != nil {
		return fmt.Errorf("load the system's certificate authorities: %w", err)
	}
	dialer.RootCAs.AppendCertsFromPEM(mailServer.Certificate.PEM)
	e.dependencies.MailDialer = dialer

	registrations, err := config.ParseSection[oauth.Config](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	e.dependencies.OAuthProviders = e.oauthServer.NewProviders(fmt.Sprintf("http://127.0.0.1:%d", apiPort+portOffset))
	maps.Copy(e.dependencies.OAuthProviders, oauth.NewProviders(registrations, e.options.publicURL))
	return nil
}
