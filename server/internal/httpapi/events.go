package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"dunlin/server/api"
	"dunlin/server/internal/auth"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/events"
)

const (
	authenticationTimeout = 10 * time.Second
	frameWriteTimeout     = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
	maxClientFrameSize    = 4096
	closeUnauthorized     = 4401
)

type eventHandler struct {
	auth   *auth.Service
	events *events.Bus
}

func (handler eventHandler) streamEvents(c echo.Context) error {
	// The first frame authenticates, not a cookie, so another origin gains nothing by connecting.
	upgrader := websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return fmt.Errorf("upgrade to WebSocket: %w", err)
	}
	defer connection.Close()

	closeCode := websocket.CloseGoingAway
	if err := handler.serveConnection(c.Request().Context(), connection); apperror.GetCode(err) == api.ErrorCodeUnauthorized {
		closeCode = closeUnauthorized
	}
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(frameWriteTimeout))
	return nil
}

func (handler eventHandler) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	connection.SetReadLimit(maxClientFrameSize)
	_ = connection.SetReadDeadline(time.Now().Add(authenticationTimeout))
	var authentication api.EventAuthentication
	if err := connection.ReadJSON(&authentication); err != nil {
		return fmt.Errorf("read first frame: %w", err)
	}
	session, err := handler.auth.AuthenticateToken(ctx, authentication.Token)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		readUntilClosed(connection)
	}()
	return handler.forwardEvents(ctx, connection, authentication.Token, handler.events.Subscribe(ctx, session.UserID))
}

func (handler eventHandler) forwardEvents(ctx context.Context, connection *websocket.Conn, token string, userEvents <-chan api.ServerEvent) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	err := writeEvent(connection, api.ServerEvent{Type: api.ServerEventTypeReady})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameWriteTimeout))
		case event := <-userEvents:
			err = handler.forwardEvent(ctx, connection, token, event)
		}
	}
	return err
}

func (handler eventHandler) forwardEvent(ctx context.Context, connection *websocket.Conn, token string, event api.ServerEvent) error {
	// A revocation publishes userChanged, and ready means that one may have been missed.
	if event.Type == api.ServerEventTypeUserChanged || event.Type == api.ServerEventTypeReady {
		if _, err := handler.auth.AuthenticateToken(ctx, token); err != nil {
			return err
		}
	}
	return writeEvent(connection, event)
}

func writeEvent(connection *websocket.Conn, event api.ServerEvent) error {
	_ = connection.SetWriteDeadline(time.Now().Add(frameWriteTimeout))
	return connection.WriteJSON(event)
}

// readUntilClosed discards frames; reading is what processes pongs and the client's close frame.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}
