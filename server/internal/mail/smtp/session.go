// Package smtp encodes messages and submits them over SMTP.
//
// It issues each command through go-mail's protocol client, because the step at which a submission
// fails decides whether it may be repeated, and go-mail's SendError hides the rejected recipients.
package smtp

import (
	"context"
	"errors"
	"net"
	"slices"
	"strings"
	"time"

	gosmtp "github.com/wneessen/go-mail/smtp"

	"dunlin/server/internal/mail"
)

const (
	loginTimeout = 20 * time.Second
	quitTimeout  = 2 * time.Second
	// anonymousHelloName keeps the server's host name out of the Received header of users' mail.
	anonymousHelloName = "[127.0.0.1]"
)

// Session is an authenticated connection.
type Session struct {
	connection net.Conn
	client     *gosmtp.Client
	// stopCancellation detaches the connection from the context that opened it.
	stopCancellation func() bool
}

type sessionOptions struct {
	helloName       string
	allowsPlaintext bool
}

// OpenSession connects and logs in. The session ends with ctx. A failure is a *mail.ConnectionError.
func OpenSession(ctx context.Context, dialer mail.Dialer, endpoint mail.Endpoint) (*Session, error) {
	return openSession(ctx, dialer, endpoint, sessionOptions{helloName: anonymousHelloName})
}

// TestConnection logs in and out. A failure is a *mail.ConnectionError.
func TestConnection(ctx context.Context, dialer mail.Dialer, endpoint mail.Endpoint) error {
	session, err := OpenSession(ctx, dialer, endpoint)
	if err != nil {
		return err
	}
	session.Close()
	return nil
}

func openSession(ctx context.Context, dialer mail.Dialer, endpoint mail.Endpoint, options sessionOptions) (*Session, error) {
	connection, err := dialer.Dial(ctx, endpoint)
	if err != nil {
		return nil, err
	}
	session := &Session{
		connection:       connection,
		stopCancellation: context.AfterFunc(ctx, func() { _ = connection.Close() }),
	}
	if err := session.logIn(dialer, endpoint, options); err != nil {
		session.Close()
		return nil, err
	}
	return session, nil
}

func (session *Session) logIn(dialer mail.Dialer, endpoint mail.Endpoint, options sessionOptions) error {
	if err := session.exchangeGreetings(endpoint.Host, options.helloName); err != nil {
		return newConnectionError("greeting", mail.CauseUnreachable, err)
	}
	offersStartTLS, _ := session.client.Extension("STARTTLS")
	if !endpoint.UseTLS && (offersStartTLS || !options.allowsPlaintext) {
		if err := session.client.StartTLS(dialer.NewTLSConfig(endpoint.Host)); err != nil {
			return newConnectionError("STARTTLS", mail.CauseTLS, err)
		}
	}
	if endpoint.Username == "" {
		return nil
	}
	mechanism, err := session.selectMechanism(endpoint, options.allowsPlaintext)
	if err != nil {
		return newConnectionError("AUTH", mail.CauseProtocolDisabled, err)
	}
	if err := session.client.Auth(mechanism); err != nil {
		return newConnectionError("AUTH", classifyAuthFailure(err), err)
	}
	return nil
}

func (session *Session) exchangeGreetings(host, helloName string) error {
	if err := session.connection.SetDeadline(time.Now().Add(loginTimeout)); err != nil {
		return err
	}
	client, err := gosmtp.NewClient(session.connection, host)
	if err != nil {
		return err
	}
	session.client = client
	return client.Hello(helloName)
}

func (session *Session) selectMechanism(endpoint mail.Endpoint, allowsPlaintext bool) (gosmtp.Auth, error) {
	_, advertised := session.client.Extension("AUTH")
	mechanisms := strings.Fields(strings.ToUpper(advertised))
	switch {
	case endpoint.AccessToken != "":
		return gosmtp.XOAuth2Auth(endpoint.Username, endpoint.AccessToken), nil
	case slices.Contains(mechanisms, "PLAIN"):
		return gosmtp.PlainAuth("", endpoint.Username, endpoint.Password, endpoint.Host, allowsPlaintext), nil
	case slices.Contains(mechanisms, "LOGIN"):
		return gosmtp.LoginAuth(endpoint.Username, endpoint.Password, endpoint.Host, allowsPlaintext), nil
	default:
		return nil, errors.New("the server offers neither PLAIN nor LOGIN")
	}
}

// Close ends the session. It reports no error, because a failed QUIT does not undo a delivery.
func (session *Session) Close() {
	if session.client != nil {
		_ = session.client.UpdateDeadline(quitTimeout)
		_ = session.client.Quit()
	}
	session.stopCancellation()
	_ = session.connection.Close()
}
