package apiclient

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
)

const eventTimeout = 60 * time.Second

// EventStream is an open WebSocket.
type EventStream struct {
	t          testing.TB
	connection *websocket.Conn
}

// DialEvents connects and sends the client's token, without waiting for the answer.
func (client *Client) DialEvents() *EventStream {
	client.T.Helper()
	dialer := websocket.Dialer{TLSClientConfig: client.tlsConfig}
	connection, response, err := dialer.Dial(strings.Replace(client.BaseURL, "http", "ws", 1)+"/events", nil)
	require.NoError(client.T, err)
	defer response.Body.Close()
	client.T.Cleanup(func() { _ = connection.Close() })
	require.NoError(client.T, connection.WriteJSON(api.EventAuthentication{Token: client.Token}))
	return &EventStream{t: client.T, connection: connection}
}

// OpenEvents returns a stream that has received its ready event.
func (client *Client) OpenEvents() *EventStream {
	client.T.Helper()
	stream := client.DialEvents()
	stream.WaitForEvent(api.ServerEventTypeReady)
	return stream
}

// readEvent returns the next event, or the error that ended the stream.
func (stream *EventStream) readEvent() (api.ServerEvent, error) {
	var event api.ServerEvent
	_ = stream.connection.SetReadDeadline(time.Now().Add(eventTimeout))
	err := stream.connection.ReadJSON(&event)
	return event, err
}

// ReadEventsUntil returns the events up to and including the next one of eventType.
func (stream *EventStream) ReadEventsUntil(eventType api.ServerEventType) []api.ServerEvent {
	stream.t.Helper()
	var events []api.ServerEvent
	for {
		event, err := stream.readEvent()
		require.NoError(stream.t, err, "waiting for a %s event", eventType)
		if events = append(events, event); event.Type == eventType {
			return events
		}
	}
}

// WaitForEvent returns the next event of eventType.
func (stream *EventStream) WaitForEvent(eventType api.ServerEventType) api.ServerEvent {
	stream.t.Helper()
	events := stream.ReadEventsUntil(eventType)
	return events[len(events)-1]
}

// WaitForCloseCode discards events until the server closes the stream.
func (stream *EventStream) WaitForCloseCode() int {
	stream.t.Helper()
	for {
		if _, err := stream.readEvent(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(stream.t, err, &closeError)
			return closeError.Code
		}
	}
}
