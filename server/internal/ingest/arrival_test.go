package ingest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

var (
	firstEmail  = email{id: "first", age: time.Hour}
	secondEmail = email{id: "second", references: []string{"first"}}
)

func TestNewMailMakesATriagedThreadPending(t *testing.T) {
	f := newFixture(t)
	f.importEmails(imap.RoleInbox, firstEmail)
	f.updateThread("first", model.Thread{TriageState: model.TriageStateFailed, TriageAttemptCount: 3})

	f.receiveEmails(imap.RoleInbox, secondEmail)

	thread := f.loadThread("first")
	assert.Equal(t, model.TriageStatePending, thread.TriageState)
	assert.Zero(t, thread.TriageAttemptCount)
	assert.False(t, thread.IsBacklog)
}

func TestNewMailResetsTheFollowUp(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	f.updateThread("first", model.Thread{FollowUpState: model.FollowUpStateDone, FollowUpSince: new(f.Clock.Now())})

	f.receiveEmails(imap.RoleSent, secondEmail)

	thread := f.loadThread("first")
	assert.Equal(t, model.FollowUpStateNone, thread.FollowUpState)
	assert.Nil(t, thread.FollowUpSince)
}

func TestNewMailEndsASnoozeOnlyWhenItIsIncoming(t *testing.T) {
	for role, expected := range map[imap.Role]model.ThreadStatus{imap.RoleInbox: model.ThreadStatusOpen, imap.RoleSent: model.ThreadStatusSnoozed} {
		t.Run(string(role), func(t *testing.T) {
			f := newFixture(t)
			f.receiveEmails(imap.RoleInbox, firstEmail)
			f.updateThread("first", model.Thread{Status: model.ThreadStatusSnoozed, SnoozeUntil: new(f.Clock.Now().Add(time.Hour))})

			f.receiveEmails(role, secondEmail)

			assert.Equal(t, expected, f.loadThread("first").Status)
		})
	}
}

func TestNewMailNotifiesTheAssignee(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	f.updateThread("first", model.Thread{AssigneeUserID: f.mailbox.OwnerUserID})

	f.receiveEmails(imap.RoleInbox, secondEmail)

	var notification model.Notification
	require.NoError(t, f.DB.Take(&notification, "user_id = ?", f.mailbox.OwnerUserID).Error)
	assert.Equal(t, f.loadThread("second").LastMessageID, notification.CauseID)
}

func TestFirstSyncTriagesOnlyTheNewestThreads(t *testing.T) {
	f := newFixture(t)
	f.config.BackfillLimit = 2

	f.importEmails(imap.RoleInbox, email{id: "newest"})
	f.importEmails(imap.RoleInbox, email{id: "oldest", age: 2 * time.Hour}, email{id: "middle", age: time.Hour})

	assert.Equal(t, model.TriageStatePending, f.loadThread("middle").TriageState)
	assert.Equal(t, model.TriageStateDeferred, f.loadThread("oldest").TriageState)
	assert.Nil(t, f.loadThread("oldest").TriageDueAt)
}

func TestImportOfOlderMailDoesNotRepeatTriage(t *testing.T) {
	f := newFixture(t)
	f.importEmails(imap.RoleInbox, secondEmail)
	f.updateThread("second", model.Thread{TriageState: model.TriageStateDone})

	f.importEmails(imap.RoleInbox, firstEmail)

	assert.Equal(t, model.TriageStateDone, f.loadThread("second").TriageState)
}

func TestInboxThreadIsTriagedWhenItsReplyWasImportedFirst(t *testing.T) {
	f := newFixture(t)
	f.importEmails(imap.RoleSent, secondEmail)

	f.importEmails(imap.RoleInbox, firstEmail)

	assert.Equal(t, model.TriageStatePending, f.loadThread("first").TriageState)
}

func TestMailOutsideTheInboxIsDeferred(t *testing.T) {
	f := newFixture(t)

	f.receiveEmails(imap.RoleCustom, firstEmail)

	assert.Equal(t, model.TriageStateDeferred, f.loadThread("first").TriageState)
}

func TestMailIsDeferredWhileAIIsOff(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.mailbox).Update("ai_enabled", false).Error)

	f.receiveEmails(imap.RoleInbox, firstEmail)

	assert.Equal(t, model.TriageStateDeferred, f.loadThread("first").TriageState)
}

func TestFirstSyncLooksForQuestionsInRecentSentMailOnly(t *testing.T) {
	f := newFixture(t)

	f.importEmails(imap.RoleSent, email{id: "recent", age: model.MaxQuestionAge}, email{id: "old", age: model.MaxQuestionAge + time.Hour})

	assert.NotNil(t, f.loadThread("recent").TriageDueAt)
	assert.Nil(t, f.loadThread("old").TriageDueAt)
}
