package ingest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

func (f *fixture) changeStatus(status model.ThreadStatus) {
	require.NoError(f.t, RecordStatusChange(f.DB, f.loadThread(firstEmail.id), status))
}

// listPendingMoves returns entries such as "first to archive".
func (f *fixture) listPendingMoves() []string {
	var moves []string
	require.NoError(f.t, f.DB.Raw("SELECT subject || ' to ' || role FROM pending_moves JOIN messages ON id = message_id").Scan(&moves).Error)
	return moves
}

func TestDeriveStatus(t *testing.T) {
	testCases := map[string]struct {
		rolesByMessage [][]imap.Role
		expected       model.ThreadStatus
	}{
		"one message in INBOX":         {[][]imap.Role{{imap.RoleTrash}, {imap.RoleInbox, imap.RoleAllMail}}, model.ThreadStatusOpen},
		"no location":                  {[][]imap.Role{{}}, model.ThreadStatusArchived},
		"partly deleted":               {[][]imap.Role{{imap.RoleCustom}, {imap.RoleTrash}}, model.ThreadStatusArchived},
		"deleted except for the reply": {[][]imap.Role{{imap.RoleTrash}, {imap.RoleSent, imap.RoleAllMail}}, model.ThreadStatusTrashed},
		"in Junk":                      {[][]imap.Role{{imap.RoleJunk}}, model.ThreadStatusSpam},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			messages := sliceutil.Map(testCase.rolesByMessage, func(roles []imap.Role) messageSummary { return messageSummary{Roles: roles} })
			assert.Equal(t, testCase.expected, deriveStatus(messages, model.ThreadStatusOpen))
		})
	}
}

func TestExpungedSpamStaysSpam(t *testing.T) {
	assert.Equal(t, model.ThreadStatusSpam, deriveStatus([]messageSummary{{}}, model.ThreadStatusSpam))
}

func TestUndoOfAnArchiveLeavesFiledMailWhereItIs(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleCustom, firstEmail)
	f.receiveEmails(imap.RoleInbox, secondEmail)
	f.changeStatus(model.ThreadStatusArchived)

	f.changeStatus(model.ThreadStatusOpen)

	assert.Equal(t, []string{"second to inbox"}, f.listPendingMoves())
}

func TestPendingMoveOverridesSyncedLocations(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	f.changeStatus(model.ThreadStatusArchived)

	f.importEmails(imap.RoleInbox, firstEmail)

	assert.Equal(t, model.ThreadStatusArchived, f.loadThread("first").Status)
}

func TestPendingFlagOverridesSyncedFlags(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	require.NoError(t, RecordReadChange(f.DB, f.loadThread("first"), true))

	f.importEmails(imap.RoleInbox, firstEmail)

	assert.True(t, f.loadThread("first").IsRead)
}

func TestNewMailReopensAThreadWithAPendingArchive(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	f.changeStatus(model.ThreadStatusArchived)

	f.receiveEmails(imap.RoleInbox, secondEmail)

	assert.Equal(t, model.ThreadStatusOpen, f.loadThread("first").Status)
}

func TestDeletingAThreadLeavesRepliesInSent(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	f.receiveEmails(imap.RoleSent, secondEmail)

	f.changeStatus(model.ThreadStatusTrashed)

	assert.Equal(t, []string{"first to trash"}, f.listPendingMoves())
}

func TestReturnToTheInboxLeavesSeparatelyDeletedMessagesInTrash(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleArchive, firstEmail)
	f.receiveEmails(imap.RoleTrash, secondEmail)

	f.changeStatus(model.ThreadStatusOpen)

	assert.Equal(t, []string{"first to inbox"}, f.listPendingMoves())
}

func TestSnoozeMovesNothing(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)

	f.changeStatus(model.ThreadStatusSnoozed)

	assert.Empty(t, f.listPendingMoves())
}

func TestUndoSurvivesTheCompletionOfTheUndoneMove(t *testing.T) {
	f := newFixture(t)
	f.receiveEmails(imap.RoleInbox, firstEmail)
	f.changeStatus(model.ThreadStatusArchived)
	f.changeStatus(model.ThreadStatusOpen)

	require.NoError(t, f.CompleteMoves(t.Context(), f.mailbox.ID, imap.RoleArchive, []uuid.UUID{f.loadMessages()[0].ID}))

	assert.Equal(t, []string{"first to inbox"}, f.listPendingMoves())
}
