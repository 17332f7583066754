package events

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
)

func newTypingEnvelope(recipientID uuid.UUID) envelope {
	return envelope{RecipientIDs: []uuid.UUID{recipientID}, Event: api.ServerEvent{Type: api.ServerEventTypeTyping}}
}

func TestEventReachesOnlyItsRecipient(t *testing.T) {
	var registry subscriptionRegistry
	recipientID := uuid.New()
	recipientEvents, otherEvents := registry.add(recipientID), registry.add(uuid.New())

	registry.dispatch(newTypingEnvelope(recipientID))

	assert.Len(t, recipientEvents, 1)
	assert.Empty(t, otherEvents)
}

func TestOverflowEndsWithReadyEvent(t *testing.T) {
	var registry subscriptionRegistry
	recipientID := uuid.New()
	channel := registry.add(recipientID)

	for range 2 * subscriptionBufferSize {
		registry.dispatch(newTypingEnvelope(recipientID))
	}

	for len(channel) > 1 {
		<-channel
	}
	assert.Equal(t, api.ServerEventTypeReady, (<-channel).Type)
}
