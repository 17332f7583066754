package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/fakeai"
	"dunlin/server/test/harness"
)

// threadUpdateFixture has one unread thread that awaits the reader's reply.
type threadUpdateFixture struct {
	*harness.Harness
	reader harness.Reader
	thread api.Thread
}

func newThreadUpdateFixture(t *testing.T) threadUpdateFixture {
	t.Helper()
	h := harness.Start(t)
	result := fakeai.NewTriageResult()
	result.Questions = []string{"Can you come?"}
	h.AI.SetTriageResult(result)
	reader := h.CreateReader()
	return threadUpdateFixture{h, reader, reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Lunch", Body: "Can you come?"})}
}

func (fixture threadUpdateFixture) updateThread(update api.ThreadUpdate) api.Thread {
	return fixture.reader.UpdateThread(fixture.thread.ID, update)
}

func TestThreadUpdateMarksOnlyTheChangedFieldAsManual(t *testing.T) {
	t.Parallel()

	thread := newThreadUpdateFixture(t).updateThread(api.ThreadUpdate{Category: new(api.CategoryFinance)})

	assert.Equal(t, api.CategoryFinance, thread.Category)
	assert.True(t, thread.IsCategoryManual)
	assert.False(t, thread.IsPriorityManual)
}

func TestThreadUpdateOfPriorityDropsTheModelsReason(t *testing.T) {
	t.Parallel()

	thread := newThreadUpdateFixture(t).updateThread(api.ThreadUpdate{Priority: new(api.PriorityHigh)})

	assert.Equal(t, api.PriorityHigh, thread.Priority)
	assert.Nil(t, thread.PriorityReason)
}

func TestThreadUpdateReachesTheUsersOtherDevices(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	stream := fixture.reader.OpenEvents()

	fixture.updateThread(api.ThreadUpdate{Category: new(api.CategoryFinance)})

	assert.Contains(t, stream.WaitForEvent(api.ServerEventTypeThreadsChanged).ThreadIDs, fixture.thread.ID)
}

func TestThreadUpdateLeavesUnseenMailOpenAndUnread(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	fixture.reader.AppendReply(fixture.thread, mailserver.Inbox, "One more thing.")

	thread := fixture.updateThread(api.ThreadUpdate{
		Status: new(api.ThreadStatusArchived), IsRead: new(true), LastSeenMessageID: &fixture.thread.LastMessageID,
	})

	assert.Equal(t, api.ThreadStatusOpen, thread.Status)
	assert.False(t, thread.IsRead)
}

func TestThreadUpdateLeavesDelayedUnseenMailOpen(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	seenMessage := fixture.reader.GetThread(fixture.thread.ID).Messages[0]
	delayed := harness.Email{Subject: "Lunch", InReplyTo: *seenMessage.ProviderMessageID, Date: fixture.thread.LastMessageAt.Add(-time.Hour)}
	require.NoError(t, fixture.reader.Mailbox.Account.Append(mailserver.Inbox, delayed.BuildRaw(), fixture.Clock.Now()))
	fixture.reader.WaitForThread("Lunch", func(thread api.Thread) bool { return thread.MessageCount == 2 })

	thread := fixture.updateThread(api.ThreadUpdate{Status: new(api.ThreadStatusArchived), LastSeenMessageID: &seenMessage.ID})

	assert.Equal(t, api.ThreadStatusOpen, thread.Status)
}

func TestThreadUpdateArchivesAfterTheUsersOwnReply(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	fixture.reader.AppendReply(fixture.thread, mailserver.Sent, "Yes.")

	thread := fixture.updateThread(api.ThreadUpdate{Status: new(api.ThreadStatusArchived), LastSeenMessageID: &fixture.thread.LastMessageID})

	assert.Equal(t, api.ThreadStatusArchived, thread.Status)
}

func TestSnoozedThreadReturnsWhenDue(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	snoozed := fixture.updateThread(api.ThreadUpdate{SnoozeUntil: new(fixture.Clock.Now().Add(time.Hour))})
	assert.Equal(t, api.ThreadStatusSnoozed, snoozed.Status)

	fixture.Clock.Advance(time.Hour)

	reopened := fixture.reader.WaitForThread("Lunch", func(thread api.Thread) bool { return thread.Status == api.ThreadStatusOpen })
	assert.Nil(t, reopened.SnoozeUntil)
}

// snoozeAndReturn reads the thread and snoozes it for an hour, in which other mail arrives.
func (fixture threadUpdateFixture) snoozeAndReturn() api.Thread {
	fixture.updateThread(api.ThreadUpdate{IsRead: new(true), SnoozeUntil: new(fixture.Clock.Now().Add(time.Hour))})
	fixture.Clock.Advance(time.Minute)
	fixture.reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Invoice"})
	fixture.Clock.Advance(time.Hour)
	return fixture.reader.WaitForThread("Lunch", func(thread api.Thread) bool { return thread.Status == api.ThreadStatusOpen })
}

func TestReturnedThreadIsListedFirst(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)

	fixture.snoozeAndReturn()

	first := fixture.reader.ListThreads("status=open")[0]
	assert.Equal(t, "Lunch", first.Subject)
	assert.NotNil(t, first.ReturnedAt)
}

func TestReturnedThreadIsUnread(t *testing.T) {
	t.Parallel()

	assert.False(t, newThreadUpdateFixture(t).snoozeAndReturn().IsRead)
}

func TestReturnedThreadNotifiesItsOwner(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)

	fixture.snoozeAndReturn()

	assert.Equal(t, &fixture.thread.ID, fixture.reader.WaitForNotification(api.NotificationKindSnoozeEnded).ThreadID)
}

func TestSnoozedThreadLeavesFollowUps(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)

	fixture.updateThread(api.ThreadUpdate{SnoozeUntil: new(fixture.Clock.Now().Add(time.Hour))})

	assert.Empty(t, fixture.reader.ListThreads("followUpState=awaitingMe"))
}

func TestSnoozeNeedsAPlausibleTime(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)

	for expected, snoozeUntil := range map[api.ErrorCode]*time.Time{
		api.ErrorCodeRequired:   nil,
		api.ErrorCodeOutOfRange: new(fixture.Clock.Now().AddDate(100, 0, 0)),
	} {
		update := api.ThreadUpdate{Status: new(api.ThreadStatusSnoozed), SnoozeUntil: snoozeUntil}

		assert.Equal(t, expected, fixture.reader.RequireError(http.MethodPatch, "/threads/"+fixture.thread.ID.String(), update).Fields["snoozeUntil"])
	}
}

func TestUndoOfADoneFollowUpRestoresTheDaysWaiting(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	fixture.Clock.Advance(48 * time.Hour)
	fixture.updateThread(api.ThreadUpdate{FollowUpState: new(api.FollowUpStateDone)})
	assert.Empty(t, fixture.reader.ListThreads("followUpState=awaitingMe"))

	fixture.updateThread(api.ThreadUpdate{FollowUpState: new(api.FollowUpStateAwaitingMe)})

	assert.Equal(t, []api.Thread{fixture.thread}, fixture.reader.ListThreads("followUpState=awaitingMe"))
}

func TestUndoOfAFollowUpSnoozeListsItAgain(t *testing.T) {
	t.Parallel()
	fixture := newThreadUpdateFixture(t)
	fixture.updateThread(api.ThreadUpdate{FollowUpSnoozeUntil: nullable.NewNullableWithValue(fixture.Clock.Now().Add(time.Hour))})
	assert.Empty(t, fixture.reader.ListThreads("followUpState=awaitingMe"))

	fixture.updateThread(api.ThreadUpdate{FollowUpSnoozeUntil: nullable.NewNullNullable[time.Time]()})

	assert.Len(t, fixture.reader.ListThreads("followUpState=awaitingMe"), 1)
}
