// Package logging adds the request ID in a context to every log record written with that context.
package logging

import (
	"context"
	"log/slog"
)

type requestIDKey struct{}

// WithRequestID returns a context whose log records carry requestID.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

// NewLogger returns a logger that writes to handler.
func NewLogger(handler slog.Handler) *slog.Logger {
	return slog.New(requestIDHandler{handler})
}

type requestIDHandler struct{ slog.Handler }

func (handler requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("requestId", requestID))
	}
	return handler.Handler.Handle(ctx, record)
}

func (handler requestIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return requestIDHandler{handler.Handler.WithAttrs(attributes)}
}

func (handler requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{handler.Handler.WithGroup(name)}
}
