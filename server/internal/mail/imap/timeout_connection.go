package imap

import (
	"context"
	"net"
	"sync"
	"sync/atomic"
	"time"
)

// timeoutConnection closes itself when its context ends, or when no byte moves for timeout between
// startTimeout and stopTimeout. Deadlines cannot do this: go-imap overwrites them, and sets none
// while it waits for a response to begin.
type timeoutConnection struct {
	net.Conn
	timeout        time.Duration
	hasTimedOut    atomic.Bool
	releaseContext func() bool

	mutex sync.Mutex
	timer *time.Timer
}

func newTimeoutConnection(ctx context.Context, connection net.Conn, timeout time.Duration) *timeoutConnection {
	return &timeoutConnection{
		Conn:           connection,
		timeout:        timeout,
		releaseContext: context.AfterFunc(ctx, func() { _ = connection.Close() }),
	}
}

func (connection *timeoutConnection) Read(buffer []byte) (int, error) {
	defer connection.extendTimeout()
	return connection.Conn.Read(buffer)
}

func (connection *timeoutConnection) Write(buffer []byte) (int, error) {
	defer connection.extendTimeout()
	return connection.Conn.Write(buffer)
}

func (connection *timeoutConnection) Close() error {
	connection.releaseContext()
	return connection.Conn.Close()
}

func (connection *timeoutConnection) startTimeout() {
	connection.mutex.Lock()
	defer connection.mutex.Unlock()
	connection.timer = time.AfterFunc(connection.timeout, func() {
		connection.hasTimedOut.Store(true)
		_ = connection.Close()
	})
}

func (connection *timeoutConnection) extendTimeout() {
	connection.mutex.Lock()
	defer connection.mutex.Unlock()
	if connection.timer != nil {
		connection.timer.Reset(connection.timeout)
	}
}

func (connection *timeoutConnection) stopTimeout() {
	connection.mutex.Lock()
	defer connection.mutex.Unlock()
	connection.timer.Stop()
	connection.timer = nil
}
