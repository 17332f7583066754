// Package events fans out change events to every server process through Redis pub/sub.
// Delivery is best effort: subscribers reload their state after a gap.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
)

const (
	redisChannel   = "dunlin:events"
	publishTimeout = 5 * time.Second
)

// envelope addresses an event to subscriptions, each named by a user's or a mailbox's ID.
type envelope struct {
	RecipientIDs []uuid.UUID     `json:"recipientIds"`
	Event        api.ServerEvent `json:"event"`
}

// Bus publishes events and delivers them to this process's subscriptions. Publish after the
// transaction has committed. A failure to publish is logged, because the change itself succeeded.
type Bus struct {
	redis         *redis.Client
	db            *gorm.DB
	logger        *slog.Logger
	subscriptions subscriptionRegistry
}

// NewBus returns a Bus that delivers nothing until Run is called.
func NewBus(redisClient *redis.Client, db *gorm.DB, logger *slog.Logger) *Bus {
	return &Bus{redis: redisClient, db: db, logger: logger}
}

// Publish sends event to the subscriptions of recipientIDs.
func (bus *Bus) Publish(ctx context.Context, event api.ServerEvent, recipientIDs ...uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(envelope{RecipientIDs: recipientIDs, Event: event})
	if err == nil {
		err = bus.redis.Publish(ctx, redisChannel, payload).Err()
	}
	if err != nil {
		bus.logger.WarnContext(ctx, "publish event", "type", event.Type, "error", err)
	}
}

// PublishToMailboxUsers sets event.MailboxID and sends event to the users who may use that mailbox.
func (bus *Bus) PublishToMailboxUsers(ctx context.Context, mailboxID uuid.UUID, event api.ServerEvent) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	userIDs, err := model.ListMailboxUserIDs(bus.db.WithContext(ctx), mailboxID)
	if err != nil {
		bus.logger.WarnContext(ctx, "resolve event recipients", "type", event.Type, "error", err)
		return
	}
	event.MailboxID = &mailboxID
	bus.Publish(ctx, event, userIDs...)
}

// PublishThreadsChanged sends one threadsChanged event for a batch of threads.
func (bus *Bus) PublishThreadsChanged(ctx context.Context, mailboxID uuid.UUID, threadIDs ...uuid.UUID) {
	if len(threadIDs) > 0 {
		bus.PublishToMailboxUsers(ctx, mailboxID, api.ServerEvent{Type: api.ServerEventTypeThreadsChanged, ThreadIDs: threadIDs})
	}
}

// PublishCommentsChanged sends a commentsChanged event, which covers a thread's activities too.
func (bus *Bus) PublishCommentsChanged(ctx context.Context, thread model.Thread) {
	bus.PublishToMailboxUsers(ctx, thread.MailboxID, api.ServerEvent{Type: api.ServerEventTypeCommentsChanged, ThreadID: &thread.ID})
}

// PublishMailboxChanged sends a mailboxChanged event.
func (bus *Bus) PublishMailboxChanged(ctx context.Context, mailboxID uuid.UUID) {
	bus.PublishToMailboxUsers(ctx, mailboxID, api.ServerEvent{Type: api.ServerEventTypeMailboxChanged})
}

// PublishUserChanged sends a userChanged event to the user's own devices.
func (bus *Bus) PublishUserChanged(ctx context.Context, userID uuid.UUID) {
	bus.Publish(ctx, api.ServerEvent{Type: api.ServerEventTypeUserChanged}, userID)
}

// Subscribe returns the events for recipientID until ctx ends. A ready event signals that earlier
// events may have been missed.
func (bus *Bus) Subscribe(ctx context.Context, recipientID uuid.UUID) <-chan api.ServerEvent {
	channel := bus.subscriptions.add(recipientID)
	context.AfterFunc(ctx, func() { bus.subscriptions.remove(recipientID, channel) })
	return channel
}

// Run delivers published events to this process's subscriptions until ctx ends.
func (bus *Bus) Run(ctx context.Context) {
	pubSub := bus.redis.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })
	for received := range pubSub.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			bus.subscriptions.signalGap()
		case *redis.Message:
			bus.dispatchPayload(ctx, message.Payload)
		}
	}
}

func (bus *Bus) dispatchPayload(ctx context.Context, payload string) {
	var decoded envelope
	if err := json.Unmarshal([]byte(payload), &decoded); err != nil {
		bus.logger.WarnContext(ctx, "decode event", "error", err)
		return
	}
	bus.subscriptions.dispatch(decoded)
}
