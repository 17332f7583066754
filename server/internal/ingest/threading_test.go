package ingest

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// generateConversation returns a reply tree whose IDs start with name. Each reply cites its parent and
// some earlier ancestors, and the root may never arrive.
func generateConversation(random *rand.Rand, name string) []email {
	ancestries := [][]string{{name + ".0"}}
	for index := range 1 + random.IntN(8) {
		parent := ancestries[random.IntN(len(ancestries))]
		ancestries = append(ancestries, append(slices.Clone(parent), fmt.Sprintf("%s.%d", name, index+1)))
	}
	return sliceutil.Map(ancestries[random.IntN(2):], func(ancestry []string) email {
		lastIndex := len(ancestry) - 1
		references := ancestry[max(0, lastIndex-1-random.IntN(2)):lastIndex]
		return email{id: ancestry[lastIndex], references: references, age: time.Duration(random.IntN(100)) * time.Hour}
	})
}

func TestThreadsDoNotDependOnArrivalOrderOrBatching(t *testing.T) {
	f := newFixture(t)
	for seed := range uint64(25) {
		random := rand.New(rand.NewPCG(seed, 0))
		emails := slices.Concat(generateConversation(random, "a"), generateConversation(random, "b"), generateConversation(random, "c"))
		random.Shuffle(len(emails), func(left, right int) { emails[left], emails[right] = emails[right], emails[left] })
		f.switchToNewMailbox()

		for batch := range slices.Chunk(emails, 1+random.IntN(6)) {
			f.importEmails(imap.RoleArchive, batch...)
		}

		threads := sliceutil.GroupBy(f.loadMessages(), func(message model.Message) uuid.UUID { return message.ThreadID })
		require.Len(t, threads, 3, "seed %d", seed)
		for _, messages := range threads {
			expected := sliceutil.Filter(emails, func(other email) bool { return strings.HasPrefix(other.id, messages[0].Subject[:1]) })
			expectedIDs := sliceutil.Map(expected, func(other email) string { return other.id })
			require.ElementsMatch(t, expectedIDs, sliceutil.Map(messages, func(message model.Message) string { return message.Subject }), "seed %d", seed)
			require.Equal(t, len(expected), f.loadThread(expectedIDs[0]).MessageCount, "seed %d", seed)
		}
	}
}

func TestThreadsDoNotSpanMailboxes(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "question"})
	f.switchToNewMailbox()

	f.receiveEmails(imap.RoleInbox, email{id: "answer", references: []string{"question"}})

	assert.Equal(t, 1, f.loadThread("answer").MessageCount)
}

func TestEqualSubjectsDoNotJoinThreads(t *testing.T) {
	f := newFixture(t)
	batch, err := f.PrepareBatch(t.Context(), f.getSource(imap.RoleInbox), []FetchedMessage{
		{Message: imap.Message{UID: 1, Content: []byte("Subject: Invoice\r\n\r\nMarch")}},
		{Message: imap.Message{UID: 2, Content: []byte("Subject: Invoice\r\n\r\nApril")}},
	}, false)
	require.NoError(t, err)

	require.NoError(t, f.StoreBatch(t.Context(), batch))

	messages := f.loadMessages()
	assert.NotEqual(t, messages[0].ThreadID, messages[1].ThreadID)
}

func TestBounceJoinsTheThreadOfTheReturnedMessage(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleSent, email{id: "offer", isOwn: true})

	f.receiveEmails(imap.RoleInbox, email{id: "bounce", content: strings.Join([]string{
		"Content-Type: multipart/report; report-type=delivery-status; boundary=part", "",
		"--part", "", "Delivery failed.",
		"--part", "Content-Type: message/delivery-status", "", "Reporting-MTA: dns; mx.example", "",
		"Final-Recipient: rfc822; " + otherAddress, "Action: failed", "",
		"--part", "Content-Type: text/rfc822-headers", "", "Message-ID: <offer@test>", "",
		"--part--",
	}, "\r\n")})

	assert.Equal(t, f.loadThread("offer").ID, f.loadThread("bounce").ID)
}

// newMergeFixture has two threads, which the returned function connects.
func newMergeFixture(t *testing.T) (f *fixture, mergeThreads func() model.Thread) {
	f = newFixture(t)
	f.receiveEmails(imap.RoleInbox, email{id: "older", age: 3 * time.Hour}, email{id: "newer", references: []string{"link"}})
	return f, func() model.Thread {
		f.importEmails(imap.RoleArchive, email{id: "link", references: []string{"older"}, age: time.Hour})
		return f.loadThread("newer")
	}
}

func TestMergeKeepsManualOverrides(t *testing.T) {
	f, mergeThreads := newMergeFixture(t)
	f.updateThread("older", model.Thread{Category: model.CategoryFinance, IsCategoryManual: true})
	f.updateThread("newer", model.Thread{Priority: model.PriorityLow, IsPriorityManual: true})

	merged := mergeThreads()

	assert.Equal(t, model.CategoryFinance, merged.Category)
	assert.Equal(t, model.PriorityLow, merged.Priority)
	assert.True(t, merged.IsCategoryManual)
	assert.True(t, merged.IsPriorityManual)
}

func TestMergeKeepsTheAssignee(t *testing.T) {
	f, mergeThreads := newMergeFixture(t)
	f.updateThread("older", model.Thread{AssigneeUserID: f.mailbox.OwnerUserID})

	assert.Equal(t, f.mailbox.OwnerUserID, mergeThreads().AssigneeUserID)
}

func TestMergeKeepsComments(t *testing.T) {
	f, mergeThreads := newMergeFixture(t)
	comment := map[string]any{"id": model.NewID(), "thread_id": f.loadThread("older").ID, "text": "Mine.", "created_at": f.Clock.Now()}
	require.NoError(t, f.DB.Table("comments").Create(comment).Error)

	merged := mergeThreads()

	var threadIDs []uuid.UUID
	require.NoError(t, f.DB.Table("comments").Pluck("thread_id", &threadIDs).Error)
	assert.Equal(t, []uuid.UUID{merged.ID}, threadIDs)
}

func TestIDOfAMergedThreadStillResolves(t *testing.T) {
	f, mergeThreads := newMergeFixture(t)
	olderID := f.loadThread("older").ID

	merged := mergeThreads()

	resolved, err := model.FindAccessibleThread(f.DB, *f.mailbox.OwnerUserID, olderID)
	require.NoError(t, err)
	assert.Equal(t, merged.ID, resolved.ID)
}

func TestMergeCoversEveryTableWithAThreadID(t *testing.T) {
	f := newFixture(t)

	var tables []string
	require.NoError(t, f.DB.Table("information_schema.columns").Where("column_name = 'thread_id'").Pluck("table_name", &tables).Error)

	assert.ElementsMatch(t, append([]string{"thread_participants"}, tablesWithThreadID...), tables)
}
