package main

import (
	"cmp"
	"io"
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/labstack/echo/v4"

	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/oauthserver"
	"dunlin/server/dev/standin"
	"dunlin/server/internal/app"
	"dunlin/server/internal/i18n"
)

// controlRoutes let the browser tests and `npm run dev:deliver-mail` act as the outside world.
type controlRoutes struct {
	*environment
	server *app.App
}

// addDevRoutes returns the server's handler with the control routes and the consent page under /dev/.
func addDevRoutes(server *app.App, environment *environment) http.Handler {
	routes := controlRoutes{environment: environment, server: server}
	control := echo.New()
	control.Use(requireLocalProgram)
	control.POST("/dev/sessions", routes.createSession)
	control.GET("/dev/sign-in-codes/:address", routes.getSignInCode)
	control.POST("/dev/mail-accounts", routes.createMailAccount)
	control.POST("/dev/mail-accounts/:address/messages", routes.appendMessage)
	control.GET("/dev/mail-accounts/:address/messages", routes.listMessages)

	mux := http.NewServeMux()
	mux.Handle("/", server.Handler)
	mux.Handle("/dev/", control)
	mux.Handle(oauthserver.PathPrefix, environment.oauthServer)
	return mux
}

// requireLocalProgram refuses other machines and web pages, which these routes would let sign in
// as anybody. Browsers send Sec-Fetch-Site to localhost, and the Host check covers other names.
func requireLocalProgram(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		peer, err := netip.ParseAddrPort(request.RemoteAddr)
		hostname := (&url.URL{Host: request.Host}).Hostname()
		isLocal := err == nil && peer.Addr().IsLoopback() && (hostname == "localhost" || hostname == "127.0.0.1")
		if !isLocal || request.Header.Get("Sec-Fetch-Site") != "" {
			return echo.ErrForbidden
		}
		return next(c)
	}
}

func (routes controlRoutes) createSession(c echo.Context) error {
	var body struct{ Email string }
	if err := c.Bind(&body); err != nil {
		return err
	}
	token, user, err := routes.server.Services.Auth.CreateSession(c.Request().Context(), body.Email, i18n.DefaultLocale)
	if err != nil {
		return err
	}
	profile := echo.Map{"id": user.ID, "email": user.Email, "displayName": user.DisplayName}
	return c.JSON(http.StatusOK, echo.Map{"token": token, "user": profile})
}

func (routes controlRoutes) getSignInCode(c echo.Context) error {
	email, isFound := routes.systemMailer.FindLastEmail(getAddressParameter(c))
	if !isFound {
		return echo.ErrNotFound
	}
	return c.JSON(http.StatusOK, echo.Map{"code": standin.ExtractSignInCode(email.Text), "link": standin.ExtractMagicLink(email.Text)})
}

func (routes controlRoutes) createMailAccount(c echo.Context) error {
	var body struct{ Address, Password string }
	if err := c.Bind(&body); err != nil {
		return err
	}
	password := cmp.Or(body.Password, demoMailPassword)
	account, exists := routes.mailServer.FindAccount(body.Address)
	if exists {
		account.SetPassword(password)
		account.DropIMAPConnections()
	} else {
		account = routes.mailServer.AddAccount(body.Address, password)
	}
	return c.JSON(http.StatusOK, standin.NewMailboxCreation(account.GetIMAPEndpoint(), account.GetSMTPEndpoint()))
}

func (routes controlRoutes) appendMessage(c echo.Context) error {
	account, imapMailbox, err := routes.findIMAPMailbox(c)
	if err != nil {
		return err
	}
	raw, err := io.ReadAll(c.Request().Body)
	if err != nil {
		return err
	}
	if err := account.Append(imapMailbox, raw, time.Now()); err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, err.Error())
	}
	return c.NoContent(http.StatusNoContent)
}

func (routes controlRoutes) listMessages(c echo.Context) error {
	account, imapMailbox, err := routes.findIMAPMailbox(c)
	if err != nil {
		return err
	}
	messages, err := account.ListMessages(imapMailbox)
	if err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, err.Error())
	}
	items := make([]echo.Map, len(messages))
	for index, message := range messages {
		items[index] = echo.Map{"raw": string(message.Raw), "isSeen": message.IsSeen}
	}
	return c.JSON(http.StatusOK, echo.Map{"items": items})
}

func (routes controlRoutes) findIMAPMailbox(c echo.Context) (*mailserver.Account, string, error) {
	account, exists := routes.mailServer.FindAccount(getAddressParameter(c))
	if !exists {
		return nil, "", echo.NewHTTPError(http.StatusNotFound, "the demo mail server has no account "+getAddressParameter(c))
	}
	return account, cmp.Or(c.QueryParam("imapMailbox"), mailserver.Inbox), nil
}

func getAddressParameter(c echo.Context) string {
	// net/http has already rejected a malformed escape.
	address, _ := url.PathUnescape(c.Param("address"))
	return address
}
