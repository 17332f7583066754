package triage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/triage"
)

func (f *fixture) saveLowPriorityRule() triage.SortingRule {
	f.t.Helper()
	input := api.SortingRuleInput{MailboxID: f.mailbox.ID, SenderAddress: senderAddress, Priority: new(api.PriorityLow)}
	rule, err := f.SaveSortingRule(f.t.Context(), f.userID, input)
	require.NoError(f.t, err)
	return rule
}

func TestSortingRuleOverridesOnlyItsOwnField(t *testing.T) {
	f := newFixture(t)
	f.saveLowPriorityRule()

	f.receiveMessage()
	f.runDueJobs()

	thread := f.loadThread()
	assert.Equal(t, model.PriorityLow, thread.Priority)
	assert.True(t, thread.IsPriorityFromRule)
	assert.Equal(t, model.CategoryWork, thread.Category)
}

func TestSortingRuleAppliesWhenAIIsDisabled(t *testing.T) {
	f := newFixture(t)
	f.saveLowPriorityRule()
	f.disableAI()

	f.receiveMessage()
	f.runDueJobs()

	assert.Equal(t, model.PriorityLow, f.loadThread().Priority)
}

func TestManualChangeOverridesSortingRule(t *testing.T) {
	f := newFixture(t)
	f.saveLowPriorityRule()
	f.receiveMessage()
	f.updateThread(model.Thread{Priority: model.PriorityHigh, IsPriorityManual: true})

	f.runDueJobs()

	assert.Equal(t, model.PriorityHigh, f.loadThread().Priority)
}

func TestSecondRuleForSenderUpdatesTheFirst(t *testing.T) {
	f := newFixture(t)
	expected := f.saveLowPriorityRule()
	expected.Category = model.CategoryFinance

	actual, err := f.SaveSortingRule(t.Context(), f.userID, api.SortingRuleInput{
		MailboxID: f.mailbox.ID, SenderAddress: " Priya@Client.example ", Category: new(api.CategoryFinance),
	})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestSortingRuleNeedsCategoryOrPriority(t *testing.T) {
	f := newFixture(t)

	_, err := f.SaveSortingRule(t.Context(), f.userID, api.SortingRuleInput{MailboxID: f.mailbox.ID, SenderAddress: senderAddress})

	assert.Equal(t, api.ErrorCodeInvalidRequest, apperror.GetCode(err))
}

func TestOtherUserCannotDeleteSortingRule(t *testing.T) {
	f := newFixture(t)

	err := f.DeleteSortingRule(t.Context(), model.NewID(), f.saveLowPriorityRule().ID)

	assert.ErrorIs(t, err, gorm.ErrRecordNotFound)
}
