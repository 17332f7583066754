package thread_test

import (
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

func (fixture listFixture) createThreadOfEachKind() {
	now := fixture.service.Clock.Now()
	const archived, awaitingMe = model.ThreadStatusArchived, model.FollowUpStateAwaitingMe
	fixture.createThreads(
		model.Thread{Subject: "urgent", Priority: model.PriorityHigh, FollowUpState: awaitingMe},
		model.Thread{Subject: "invoice", Category: model.CategoryFinance},
		model.Thread{Subject: "read", IsRead: true},
		model.Thread{Subject: "assigned", MailboxID: fixture.sharedID, AssigneeUserID: &fixture.userID},
		model.Thread{Subject: "unassigned", MailboxID: fixture.sharedID},
		model.Thread{Subject: "snoozed", Status: model.ThreadStatusSnoozed, Priority: model.PriorityHigh},
		model.Thread{Subject: "sent", Status: archived, HasOutgoing: true, FollowUpState: model.FollowUpStateAwaitingThem},
		model.Thread{Subject: "trashed", Status: model.ThreadStatusTrashed, HasOutgoing: true, FollowUpState: awaitingMe},
		model.Thread{Subject: "follow-up later", Status: archived, FollowUpState: awaitingMe, FollowUpSnoozeUntil: new(now.Add(time.Hour))},
		model.Thread{Subject: "follow-up due", Status: archived, FollowUpState: awaitingMe, FollowUpSnoozeUntil: &now},
		model.Thread{Subject: "foreign", MailboxID: fixture.strangerMailboxID, Priority: model.PriorityHigh},
	)
}

func TestListThreadsAppliesFilter(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	fixture.createThreadOfEachKind()

	type params = api.ListThreadsParams
	for name, testCase := range map[string]struct {
		params   params
		expected []string
	}{
		"priority tab":       {params{Tab: new(api.ThreadTabPriority)}, []string{"urgent"}},
		"other tab":          {params{Tab: new(api.ThreadTabOther)}, []string{"invoice", "read", "assigned", "unassigned"}},
		"assigned tab":       {params{Tab: new(api.ThreadTabAssigned)}, []string{"assigned"}},
		"unassigned tab":     {params{Tab: new(api.ThreadTabUnassigned)}, []string{"unassigned"}},
		"status":             {params{Status: new(api.ThreadStatusSnoozed)}, []string{"snoozed"}},
		"category":           {params{Category: new(api.CategoryFinance)}, []string{"invoice"}},
		"tab and mailbox":    {params{Tab: new(api.ThreadTabOther), MailboxID: &fixture.personalID}, []string{"invoice", "read"}},
		"team":               {params{TeamID: &fixture.teamID}, []string{"assigned", "unassigned"}},
		"assignee":           {params{AssigneeUserID: &fixture.userID}, []string{"assigned"}},
		"own and unassigned": {params{Tab: new(api.ThreadTabPriority), ExcludeTeammates: new(true)}, []string{"urgent"}},
		"sent":               {params{HasOutgoing: new(true)}, []string{"sent"}},
		"follow-ups":         {params{FollowUpState: new(api.FollowUpStateAwaitingMe)}, []string{"urgent", "follow-up due"}},
		"query and status":   {params{Query: new("s"), Status: new(api.ThreadStatusArchived)}, []string{"sent"}},
		"blank query":        {params{Query: new(" "), Tab: new(api.ThreadTabPriority)}, []string{"urgent"}},
		"query with no word": {params{Query: new("?!")}, nil},
		"foreign mailbox":    {params{MailboxID: &fixture.strangerMailboxID}, nil},
		"foreign match":      {params{Query: new("foreign")}, nil},
	} {
		assert.Equal(t, testCase.expected, fixture.listSubjects(testCase.params), name)
	}
}

func TestCountThreadsCountsUnreadThreadsAndOpenFollowUps(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	fixture.createThreadOfEachKind()

	for params, expected := range map[api.GetThreadCountsParams]api.ThreadCounts{
		{}:                                      {Priority: 1, Other: 3, Assigned: 1, Unassigned: 1, FollowUps: 3},
		{MailboxID: &fixture.sharedID}:          {Other: 2, Assigned: 1, Unassigned: 1},
		{Category: new(api.CategoryFinance)}:    {Other: 1},
		{MailboxID: &fixture.strangerMailboxID}: {},
	} {
		actual, err := fixture.service.CountThreads(t.Context(), fixture.userID, params)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestPagesCoverEachThreadOnceAcrossMailboxesAndEqualDates(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	var threads []model.Thread
	for index := range 20 {
		threads = append(threads, model.Thread{
			Subject:       strconv.Itoa(index),
			MailboxID:     []uuid.UUID{fixture.personalID, fixture.sharedID}[index%2],
			LastMessageAt: fixture.service.Clock.Now().Add(time.Duration(index/5) * time.Microsecond),
		})
	}
	expected := getSubjects(fixture.createThreads(threads...))
	slices.Reverse(expected)

	assert.Equal(t, expected, fixture.listSubjects(api.ListThreadsParams{Limit: new(3)}))
}

func TestListThreadsRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)

	_, err := fixture.service.ListThreads(t.Context(), fixture.userID, api.ListThreadsParams{Cursor: new("page-2")})

	assert.Equal(t, api.ErrorCodeInvalidRequest, apperror.GetCode(err))
}
