package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/ai"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/fakeai"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

const (
	quoteQuestion = "Can you send a quote?"
	startQuestion = "Could we start in March?"
)

func (f mailboxFixture) receiveQuestions() api.Thread {
	result := fakeai.NewTriageResult()
	result.Questions = []string{quoteQuestion, startQuestion}
	f.AI.SetTriageResult(result)
	return f.mailbox.ReceiveEmail(harness.Email{Subject: "Scope", MessageID: "scope@client.example", Body: "Our budget is €900."})
}

func (f mailboxFixture) sendFromOtherClient(email harness.Email) api.Thread {
	email.From, email.To = f.mailbox.Address, "Dev Shah <dev@client.example>"
	f.AppendEmail(f.mailbox.Account, mailserver.Sent, email)
	f.client.RequireSuccess(http.MethodPost, "/mailbox-syncs", nil)
	return f.client.WaitForThread(email.Subject, func(thread api.Thread) bool { return thread.HasOutgoing })
}

func (f mailboxFixture) disableAI() {
	f.client.RequireSuccess(http.MethodPatch, "/mailboxes/"+f.mailbox.ID.String(), api.MailboxUpdate{AIEnabled: new(false)})
}

func TestFailedTriageCanBeTriedAgain(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.AI.SetError(&ai.StatusError{StatusCode: http.StatusUnauthorized})
	f.AppendEmail(f.mailbox.Account, mailserver.Inbox, harness.Email{Subject: "Scope"})
	thread := f.client.WaitForThread("Scope", func(thread api.Thread) bool { return thread.TriageState == api.TriageStateFailed })
	f.AI.SetError(nil)

	f.client.RequireSuccess(http.MethodPost, "/threads/"+thread.ID.String()+"/triage", nil)

	assert.Equal(t, new(fakeai.Summary), f.client.WaitForThread("Scope", apiclient.IsTriaged).Summary)
}

func TestNewMailIsTriagedAheadOfBacklog(t *testing.T) {
	t.Parallel()
	const backlogCount = 10
	f := newMailboxFixture(t, func(h *harness.Harness) { h.Config.Worker.TriageConcurrency = 1 })
	release := f.AI.BlockCalls()
	account := f.MailServer.AddAccount("mara@home.example", harness.AccountPassword)
	for range backlogCount {
		f.AppendEmail(account, mailserver.Inbox, harness.Email{Subject: "Old"})
	}
	f.client.ConnectMailbox(harness.NewMailboxCreation(account))
	testinfra.WaitUntil(t, "the first backlog call starts", func() bool { return len(f.AI.ListInputs()) == 1 })
	f.AppendEmail(f.mailbox.Account, mailserver.Inbox, harness.Email{Subject: "New"})
	testinfra.WaitUntil(t, "the new mail's task is enqueued", func() bool { return f.Redis.Exists("asynq:{triage}:pending") })

	release()

	testinfra.WaitUntil(t, "all mail is triaged", func() bool { return len(f.AI.ListInputs()) == backlogCount+1 })
	secondRequest, _ := f.AI.ListInputs()[1].(ai.TriageRequest)
	assert.Equal(t, "New", secondRequest.Thread.Subject)
}

func TestTeamSortingRuleAppliesToSharedMailbox(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	admin, member := h.SignIn("mara@studio.example"), h.SignIn("theo@studio.example")
	mailbox := h.ConnectSharedMailbox(admin, admin.CreateTeam(member).ID, "support@studio.example")
	rule := api.SortingRuleInput{MailboxID: mailbox.ID, SenderAddress: "bank@client.example", Category: new(api.CategoryFinance)}

	member.RequireSuccess(http.MethodPost, "/sorting-rules", rule)

	assert.Equal(t, api.CategoryFinance, mailbox.ReceiveEmail(harness.Email{From: rule.SenderAddress, Subject: "Notice"}).Category)
}

func TestSortingRuleIsListedUntilRemoved(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := api.SortingRuleInput{MailboxID: f.mailbox.ID, SenderAddress: "bank@client.example", Priority: new(api.PriorityLow)}
	rule := apiclient.Call[api.SortingRule](f.client, http.MethodPost, "/sorting-rules", input)
	require.Equal(t, []api.SortingRule{rule}, apiclient.Get[api.SortingRuleList](f.client, "/sorting-rules").Items)

	f.client.RequireSuccess(http.MethodDelete, "/sorting-rules/"+rule.ID.String(), nil)

	assert.Empty(t, apiclient.Get[api.SortingRuleList](f.client, "/sorting-rules").Items)
}

func TestReplyFromOtherClientEndsAwaitingMe(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	require.Equal(t, api.FollowUpStateAwaitingMe, f.receiveQuestions().FollowUpState)

	thread := f.sendFromOtherClient(harness.Email{Subject: "Scope", InReplyTo: "scope@client.example"})

	assert.Equal(t, api.FollowUpStateNone, thread.FollowUpState)
}

func TestUnansweredQuestionIsListedAfterThreeDays(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.AI.SetQuestions(quoteQuestion)
	f.sendFromOtherClient(harness.Email{Subject: "Paper"})

	f.Clock.Advance(72 * time.Hour)

	thread := f.client.WaitForThread("Paper", func(thread api.Thread) bool { return thread.FollowUpState == api.FollowUpStateAwaitingThem })
	assert.Equal(t, []string{quoteQuestion}, thread.OpenQuestions)
}
