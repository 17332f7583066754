package ingest

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// threadKey assigns a Message-ID to a thread, whether or not the message with that ID has arrived.
type threadKey struct {
	ID       uuid.UUID
	ThreadID uuid.UUID
}

func listThreadKeyIDs(message *preparedMessage) []uuid.UUID {
	messageIDs := slices.Concat(listOwnMessageIDs(&message.Message), message.ReferencedMessageIDs)
	return sliceutil.Map(messageIDs, func(messageID string) uuid.UUID { return uuid.NewSHA1(message.MailboxID, []byte(messageID)) })
}

// disjointSets maps each element to its parent. An absent element is the root of its set.
type disjointSets map[uuid.UUID]uuid.UUID

func (parents disjointSets) findRoot(element uuid.UUID) uuid.UUID {
	parent, hasParent := parents[element]
	if !hasParent {
		return element
	}
	parents[element] = parents.findRoot(parent)
	return parents[element]
}

func (parents disjointSets) joinSets(left, right uuid.UUID) {
	if leftRoot, rightRoot := parents.findRoot(left), parents.findRoot(right); leftRoot != rightRoot {
		parents[leftRoot] = rightRoot
	}
}

// assignThreads sets the ThreadID of each message. A thread is a connected component of the graph of
// messages and Message-IDs, so the order of arrival cannot change the result. A ThreadID that is
// already set is one more edge.
func (update *mailboxUpdate) assignThreads(messages []*preparedMessage) error {
	components := disjointSets{}
	newKeyIDs := map[uuid.UUID]bool{}
	storedThreadIDs := map[uuid.UUID]bool{}
	for _, message := range messages {
		for _, keyID := range listThreadKeyIDs(message) {
			components.joinSets(keyID, message.ID)
			newKeyIDs[keyID] = true
		}
		if message.ThreadID != uuid.Nil {
			components.joinSets(message.ThreadID, message.ID)
			storedThreadIDs[message.ThreadID] = true
		}
	}
	var storedKeys []threadKey
	if err := update.tx.Find(&storedKeys, "id IN ?", slices.Collect(maps.Keys(newKeyIDs))).Error; err != nil {
		return fmt.Errorf("load thread keys: %w", err)
	}
	for _, key := range storedKeys {
		components.joinSets(key.ThreadID, key.ID)
		storedThreadIDs[key.ThreadID] = true
		delete(newKeyIDs, key.ID)
	}

	threadIDsByRoot, err := update.mergeConnectedThreads(components, slices.Collect(maps.Keys(storedThreadIDs)))
	if err != nil {
		return err
	}
	for _, message := range messages {
		root := components.findRoot(message.ID)
		if threadIDsByRoot[root] == uuid.Nil {
			threadIDsByRoot[root] = update.createThread()
		}
		message.ThreadID = threadIDsByRoot[root]
	}
	return insertRows(update.tx, sliceutil.Map(slices.Collect(maps.Keys(newKeyIDs)), func(keyID uuid.UUID) threadKey {
		return threadKey{ID: keyID, ThreadID: threadIDsByRoot[components.findRoot(keyID)]}
	}))
}

// mergeConnectedThreads leaves one stored thread per component, and returns its ID by the component's root.
func (update *mailboxUpdate) mergeConnectedThreads(components disjointSets, threadIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	if err := update.lockThreads("id IN ?", threadIDs); err != nil {
		return nil, err
	}
	threadIDsByRoot := map[uuid.UUID]uuid.UUID{}
	for root, connectedIDs := range sliceutil.GroupBy(threadIDs, components.findRoot) {
		survivorID, err := update.mergeThreads(connectedIDs)
		if err != nil {
			return nil, err
		}
		threadIDsByRoot[root] = survivorID
	}
	return threadIDsByRoot, nil
}

func (update *mailboxUpdate) createThread() uuid.UUID {
	thread := model.Thread{
		ID:            model.NewID(),
		MailboxID:     update.mailbox.ID,
		Category:      model.CategoryOther,
		Priority:      model.PriorityNormal,
		TriageState:   model.TriageStateDeferred,
		FollowUpState: model.FollowUpStateNone,
	}
	update.threads[thread.ID] = &threadUpdate{Thread: thread}
	return thread.ID
}
