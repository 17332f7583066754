package events

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"dunlin/server/api"
)

const subscriptionBufferSize = 128

// subscriptionRegistry maps recipient IDs to the channels that this process has open for them.
type subscriptionRegistry struct {
	mutex    sync.Mutex
	channels map[uuid.UUID][]chan api.ServerEvent
}

func (registry *subscriptionRegistry) add(recipientID uuid.UUID) chan api.ServerEvent {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	if registry.channels == nil {
		registry.channels = map[uuid.UUID][]chan api.ServerEvent{}
	}
	channel := make(chan api.ServerEvent, subscriptionBufferSize)
	registry.channels[recipientID] = append(registry.channels[recipientID], channel)
	return channel
}

func (registry *subscriptionRegistry) remove(recipientID uuid.UUID, channel chan api.ServerEvent) {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	registry.channels[recipientID] = slices.DeleteFunc(registry.channels[recipientID], func(other chan api.ServerEvent) bool {
		return other == channel
	})
	if len(registry.channels[recipientID]) == 0 {
		delete(registry.channels, recipientID)
	}
}

func (registry *subscriptionRegistry) dispatch(message envelope) {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	for _, recipientID := range message.RecipientIDs {
		for _, channel := range registry.channels[recipientID] {
			sendWithoutBlocking(channel, message.Event)
		}
	}
}

func (registry *subscriptionRegistry) signalGap() {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	for _, channels := range registry.channels {
		for _, channel := range channels {
			sendWithoutBlocking(channel, api.ServerEvent{Type: api.ServerEventTypeReady})
		}
	}
}

// sendWithoutBlocking keeps a slow subscriber from delaying the others. The buffer's last slot
// takes a ready event, which tells the subscriber to reload what was dropped after it.
// The registry's mutex makes this the only sender.
func sendWithoutBlocking(channel chan api.ServerEvent, event api.ServerEvent) {
	switch freeSlotCount := cap(channel) - len(channel); {
	case freeSlotCount > 1:
		channel <- event
	case freeSlotCount == 1:
		channel <- api.ServerEvent{Type: api.ServerEventTypeReady}
	}
}
