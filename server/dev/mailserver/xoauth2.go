package mailserver

import (
	"regexp"
)

var xoauth2Pattern = regexp.MustCompile("^user=([^\x01]*)\x01auth=Bearer ([^\x01]*)\x01\x01$")

// xoauth2Server is a sasl.Server that rejects a token as Gmail does: with a JSON challenge first,
// and with the error only after the client's empty response.
type xoauth2Server struct {
	// logIn receives the client's credentials; its error becomes the final response.
	logIn    func(username, accessToken string) error
	loginErr error
}

func (exchange *xoauth2Server) Next(response []byte) (challenge []byte, isDone bool, err error) {
	if exchange.loginErr != nil {
		return nil, true, exchange.loginErr
	}
	if response == nil {
		return nil, false, nil
	}
	var username, accessToken string
	if match := xoauth2Pattern.FindSubmatch(response); match != nil {
		username, accessToken = string(match[1]), string(match[2])
	}
	if exchange.loginErr = exchange.logIn(username, accessToken); exchange.loginErr == nil {
		return nil, true, nil
	}
	return []byte(`{"status":"400","schemes":"Bearer"}`), false, nil
}

func (server *Server) isAccessTokenValid(username, accessToken string) bool {
	return server.CheckAccessToken != nil && server.CheckAccessToken(username, accessToken)
}
