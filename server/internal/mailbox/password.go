package mailbox

import (
	"cmp"
	"context"
	"net"
	"net/netip"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// CreateMailbox tests settings and connects the mailbox for the user, or for the team with teamID.
func (service *Service) CreateMailbox(ctx context.Context, userID uuid.UUID, teamID *uuid.UUID, typedAddress string, settings api.ConnectionSettings) (View, error) {
	address, err := input.ParseAddress("address", typedAddress)
	if err != nil {
		return View{}, err
	}
	owner := newOwner(userID, teamID)
	if err := checkNewMailbox(service.DB.WithContext(ctx), userID, owner, address); err != nil {
		return View{}, err
	}
	tested, err := service.checkSettings(ctx, settings)
	if err != nil {
		return View{}, err
	}
	return service.insertMailbox(ctx, userID, owner, address, tested)
}

// ReconnectMailbox tests settings and replaces those of an IMAP mailbox.
func (service *Service) ReconnectMailbox(ctx context.Context, userID, mailboxID uuid.UUID, settings api.ConnectionSettings) (View, error) {
	mailbox, err := findManagedMailbox(service.DB.WithContext(ctx), userID, mailboxID)
	if err != nil {
		return View{}, err
	}
	if mailbox.Provider != model.ProviderIMAP {
		return View{}, apperror.New(api.ErrorCodeInvalidRequest, "a %s mailbox reconnects through OAuth", mailbox.Provider)
	}
	tested, err := service.checkSettings(ctx, settings)
	if err != nil {
		return View{}, err
	}
	return service.replaceConnection(ctx, userID, mailbox, tested)
}

func (service *Service) checkSettings(ctx context.Context, settings api.ConnectionSettings) (connection, error) {
	parsed, err := parseSettings(settings)
	if err != nil {
		return connection{}, err
	}
	if err := imapProtocol.checkLogin(ctx, service.dialer, parsed.secret.NewEndpoint(parsed.imap)); err != nil {
		return connection{}, err
	}
	return parsed, smtpProtocol.checkLogin(ctx, service.dialer, parsed.secret.NewEndpoint(parsed.smtp))
}

func parseSettings(settings api.ConnectionSettings) (connection, error) {
	imapHost, err := parseHost("imapHost", settings.IMAPHost)
	if err != nil {
		return connection{}, err
	}
	smtpHost, err := parseHost("smtpHost", settings.SMTPHost)
	if err != nil {
		return connection{}, err
	}
	username, err := input.ParseName("username", settings.Username)
	if err != nil {
		return connection{}, err
	}
	smtpUsername := username
	if settings.SMTPUsername != nil {
		smtpUsername = cmp.Or(input.CollapseWhitespace(*settings.SMTPUsername), username)
	}
	return connection{
		provider: model.ProviderIMAP,
		imap:     model.ServerSettings{Host: imapHost, Port: settings.IMAPPort, UseTLS: settings.UseTLS, Username: username},
		smtp:     model.ServerSettings{Host: smtpHost, Port: settings.SMTPPort, UseTLS: settings.SMTPUseTLS, Username: smtpUsername},
		// A password may start or end with a space, but a line break comes only from pasting.
		secret:  credential.Secret{Password: strings.Trim(settings.Password, "\r\n")},
		canSend: true,
	}, nil
}

// parseHost accepts a host as providers' help pages print it, such as "ssl://IMAP.example.com:993/".
// A port in value is ignored, because the port has its own field.
func parseHost(field, value string) (string, error) {
	host := strings.TrimFunc(norm.NFKC.String(value), func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cf)
	})
	if _, afterScheme, hasScheme := strings.Cut(host, "://"); hasScheme {
		host = afterScheme
	}
	host, _, _ = strings.Cut(host, "/")
	if withoutPort, _, err := net.SplitHostPort(host); err == nil {
		host = withoutPort
	}
	if address, err := netip.ParseAddr(strings.Trim(host, "[]")); err == nil {
		return address.String(), nil
	}
	host, err := idna.New(idna.MapForLookup(), idna.VerifyDNSLength(true)).ToASCII(strings.TrimSuffix(host, "."))
	if err != nil {
		return "", apperror.NewInvalidField(field, api.ErrorCodeInvalidHost, "must be a host name or an IP address")
	}
	return host, nil
}
