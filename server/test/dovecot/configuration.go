package dovecot

import (
	"bytes"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"os"
	"os/user"
	"text/template"

	"dunlin/server/dev/mailserver"
)

//go:embed dovecot.conf.tmpl
var configurationTemplate string

const oauth2Configuration = `introspection_mode = post
introspection_url = %s
username_attribute = username
active_attribute = active
active_value = true
`

func (server *Server) writeConfiguration() error {
	mailUser, err := findMailUser()
	if err != nil {
		return err
	}
	mailGroup, err := user.LookupGroupId(mailUser.Gid)
	if err != nil {
		return err
	}
	if err := reservePorts(&server.Port, &server.StartTLSPort); err != nil {
		return err
	}
	var configuration bytes.Buffer
	err = template.Must(template.New("").Parse(configurationTemplate)).Execute(&configuration, struct {
		*Server
		IsRoot    bool
		MailUser  *user.User
		MailGroup *user.Group
		Password  string
	}{server, os.Geteuid() == 0, mailUser, mailGroup, Password})

	return errors.Join(
		err,
		os.Chmod(server.Directory, 0o755),
		os.Mkdir(server.getPath("mail"), 0o700),
		giveToMailUser(server.getPath("mail")),
		os.WriteFile(server.getPath("dovecot.conf"), configuration.Bytes(), 0o644),
		os.WriteFile(server.getPath("oauth2.conf"), fmt.Appendf(nil, oauth2Configuration, server.introspection.URL), 0o644),
		os.WriteFile(server.getPath("certificate.pem"), server.Certificate.PEM, 0o600),
		os.WriteFile(server.getPath("key.pem"), server.Certificate.KeyPEM, 0o600),
	)
}

// findMailUser returns the owner of the mail files. Dovecot refuses to read them as root.
func findMailUser() (*user.User, error) {
	if os.Geteuid() == 0 {
		return user.Lookup("nobody")
	}
	return user.Current()
}

// reservePorts sets each of ports to a different port that is free at the moment.
func reservePorts(ports ...*int) error {
	for _, port := range ports {
		listener, err := net.Listen("tcp", net.JoinHostPort(mailserver.Host, "0"))
		if err != nil {
			return fmt.Errorf("find a free port: %w", err)
		}
		defer listener.Close()
		*port = int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	}
	return nil
}

// newIntrospectionHandler answers Dovecot's questions about access tokens (RFC 7662).
func (server *Server) newIntrospectionHandler() http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		username := ""
		if server.FindTokenOwner != nil {
			username = server.FindTokenOwner(request.FormValue("token"))
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(map[string]any{"active": username != "", "username": username})
	}
}
