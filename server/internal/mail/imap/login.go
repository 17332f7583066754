package imap

import (
	"errors"

	goimap "github.com/emersion/go-imap/v2"
	"github.com/emersion/go-sasl"

	"dunlin/server/internal/mail"
)

func (client *Client) logIn(endpoint mail.Endpoint) error {
	if err := client.authenticate(endpoint); err != nil {
		return classifyLoginError(err, endpoint)
	}
	// go-imap discards the pre-login capabilities only after the login has returned. One more
	// response guarantees that it has done so.
	if err := client.protocol.Noop().Wait(); err != nil {
		return err
	}
	client.capabilities = client.protocol.Caps()
	if client.capabilities == nil {
		return errors.New("no CAPABILITY response")
	}
	// Microsoft advertises IMAP4rev2 without implementing it. go-imap consults this same map to
	// choose the encoding of names and the commands that IMAP4rev2 implies.
	if client.capabilities.Has(goimap.CapIMAP4rev1) {
		delete(client.capabilities, goimap.CapIMAP4rev2)
	}
	return client.sendID()
}

func (client *Client) authenticate(endpoint mail.Endpoint) error {
	switch {
	case endpoint.AccessToken != "":
		return client.protocol.Authenticate(xoauth2Client{username: endpoint.Username, accessToken: endpoint.AccessToken})
	case client.protocol.Caps().Has(goimap.CapLoginDisabled):
		return client.protocol.Authenticate(sasl.NewPlainClient("", endpoint.Username, endpoint.Password))
	default:
		return client.protocol.Login(endpoint.Username, endpoint.Password).Wait()
	}
}

// sendID is required by 163 and 126, which otherwise refuse SELECT as "Unsafe Login".
func (client *Client) sendID() error {
	if !client.capabilities.Has(goimap.CapID) {
		return nil
	}
	_, err := client.protocol.ID(&goimap.IDData{Name: "Dunlin"}).Wait()
	if IsRejected(err) {
		return nil
	}
	return err
}

// xoauth2Client is the sasl.Client for the one OAuth mechanism that Gmail and Microsoft share.
type xoauth2Client struct {
	username    string
	accessToken string
}

func (login xoauth2Client) Start() (mechanism string, initialResponse []byte, err error) {
	return "XOAUTH2", []byte("user=" + login.username + "\x01auth=Bearer " + login.accessToken + "\x01\x01"), nil
}

// Next acknowledges the error challenge, after which the server gives its reason. It sends the dummy
// response of RFC 7628, because go-imap encodes an empty one as "=", which Dovecot rejects as invalid
// base64. The reason, which may be throttling, would then be lost.
func (xoauth2Client) Next([]byte) ([]byte, error) {
	return []byte{1}, nil
}
