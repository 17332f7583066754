//go:build conformance

package conformance

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"dunlin/server/api"
)

type threadingExpectation struct {
	File      string
	MessageID string
	ThreadKey string
}

func TestThreadsMatchInEitherArrivalOrder(t *testing.T) {
	expectations := readRecords[threadingExpectation](t, "threading/expected.jsonl")
	var rawMessages [][]byte
	for _, expected := range expectations {
		rawMessages = append(rawMessages, readCorpusFile(t, "threading/"+expected.File))
	}
	environment := startEnvironment(t)

	for _, order := range []string{"forward", "reverse"} {
		threads := &score{t: t, name: "threads that match exactly in " + order + " order"}
		checkThreads(threads, expectations, getMessagesByID(environment.syncInbox(rawMessages)))
		threads.assertPercentage(99)
		slices.Reverse(rawMessages)
	}
}

func checkThreads(threads *score, expectations []threadingExpectation, messages map[string]api.Message) {
	expectedGroups, actualGroups := map[string][]string{}, map[uuid.UUID][]string{}
	for _, expected := range expectations {
		expectedGroups[expected.ThreadKey] = append(expectedGroups[expected.ThreadKey], expected.MessageID)
		if message, isFound := messages[expected.MessageID]; isFound {
			actualGroups[message.ThreadID] = append(actualGroups[message.ThreadID], expected.MessageID)
		}
	}
	for threadKey, expected := range expectedGroups {
		actual := actualGroups[messages[expected[0]].ThreadID]
		threads.recordCheck(slices.Equal(expected, actual), "%s: expected %q, actual %q", threadKey, expected, actual)
	}
}
