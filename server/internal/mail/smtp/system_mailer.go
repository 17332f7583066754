package smtp

import (
	"cmp"
	"context"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"strconv"
	"time"

	"dunlin/server/internal/mail"
)

// systemEmailTimeout is short, because a user waits for the request that sends the email.
const systemEmailTimeout = 25 * time.Second

// Config locates the deployer's own SMTP server.
type Config struct {
	// URL is smtps://user:password@host:port, or smtp:// for STARTTLS.
	URL  string `env:"SMTP_URL,notEmpty"`
	From string `env:"SMTP_FROM,notEmpty"`
}

// SystemMailer implements mail.SystemMailer.
type SystemMailer struct {
	dialer   mail.Dialer
	endpoint mail.Endpoint
	options  sessionOptions
	sender   mail.Address
}

// NewSystemMailer validates config. STARTTLS is mandatory unless allowsPlaintext accepts the host.
// A nil rootCAs selects the system's authorities.
func NewSystemMailer(config Config, allowsPlaintext func(host string) bool, rootCAs *x509.CertPool) (*SystemMailer, error) {
	endpoint, err := parseEndpointURL(config.URL)
	if err != nil {
		return nil, err
	}
	sender, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an email address: %w", err)
	}
	// The deployer chose this host, so it may be on a private network.
	allNetworks := []netip.Prefix{netip.MustParsePrefix("0.0.0.0/0"), netip.MustParsePrefix("::/0")}
	return &SystemMailer{
		dialer:   mail.Dialer{AllowedNetworks: allNetworks, RootCAs: rootCAs},
		endpoint: endpoint,
		options:  sessionOptions{helloName: getDomain(sender.Address), allowsPlaintext: allowsPlaintext(endpoint.Host)},
		sender:   mail.Address(*sender),
	}, nil
}

// parseEndpointURL does not quote rawURL in its error, because it holds a password.
func parseEndpointURL(rawURL string) (mail.Endpoint, error) {
	errInvalidURL := errors.New("SMTP_URL must have the form smtps://user:password@host:port, or smtp:// for STARTTLS")
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return mail.Endpoint{}, errInvalidURL
	}
	defaultPort, isKnownScheme := map[string]string{"smtps": "465", "smtp": "587"}[parsed.Scheme]
	port, err := strconv.ParseUint(cmp.Or(parsed.Port(), defaultPort), 10, 16)
	if err != nil || !isKnownScheme || parsed.Hostname() == "" {
		return mail.Endpoint{}, errInvalidURL
	}
	password, _ := parsed.User.Password()
	return mail.Endpoint{
		Host:     parsed.Hostname(),
		Port:     int(port),
		UseTLS:   parsed.Scheme == "smtps",
		Username: parsed.User.Username(),
		Password: password,
	}, nil
}

// SendSystemEmail submits email on a connection of its own.
func (mailer *SystemMailer) SendSystemEmail(ctx context.Context, email mail.SystemEmail) error {
	message := Message{
		MessageID:   GenerateMessageID(mailer.sender.Address),
		Date:        time.Now(),
		From:        mailer.sender,
		To:          []mail.Address{{Address: email.To}},
		Subject:     email.Subject,
		Text:        email.Text,
		HTML:        email.HTML,
		IsAutomatic: true,
	}
	content, err := message.Encode()
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, systemEmailTimeout)
	defer cancel()
	session, err := openSession(ctx, mailer.dialer, mailer.endpoint, mailer.options)
	if err != nil {
		return fmt.Errorf("connect to SMTP_URL: %w", err)
	}
	defer session.Close()
	return session.Submit(message.GetEnvelope(), content)
}
