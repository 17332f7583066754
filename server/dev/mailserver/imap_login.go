package mailserver

import (
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/emersion/go-sasl"
)

func (session *imapSession) AuthenticateMechanisms() []string {
	return []string{sasl.Plain, "XOAUTH2"}
}

func (session *imapSession) Authenticate(mechanism string) (sasl.Server, error) {
	if mechanism == sasl.Plain {
		return sasl.NewPlainServer(func(_, username, password string) error { return session.Login(username, password) }), nil
	}
	return &xoauth2Server{logIn: session.logInWithToken}, nil
}

func (session *imapSession) Login(username, password string) error {
	account, exists := session.server.FindAccount(username)
	session.isMaster = password == session.server.masterPassword
	if !exists {
		return imapserver.ErrAuthFailed
	}
	return session.openAccount(account, session.isMaster || account.hasPassword(password))
}

func (session *imapSession) logInWithToken(username, accessToken string) error {
	account, exists := session.server.FindAccount(username)
	if !exists {
		return imapserver.ErrAuthFailed
	}
	return session.openAccount(account, session.server.isAccessTokenValid(username, accessToken))
}

func (session *imapSession) openAccount(account *Account, isAuthenticated bool) error {
	session.account = account
	if err := session.runHook("LOGIN"); err != nil {
		return err
	}
	if !isAuthenticated {
		return imapserver.ErrAuthFailed
	}
	session.UserSession = imapmemserver.NewUserSession(account.user)
	if !session.isMaster {
		account.mutex.Lock()
		defer account.mutex.Unlock()
		account.sessions[session] = struct{}{}
	}
	return nil
}

func (session *imapSession) Close() error {
	if session.UserSession == nil {
		return nil
	}
	session.account.mutex.Lock()
	delete(session.account.sessions, session)
	session.account.mutex.Unlock()
	return session.UserSession.Close()
}
