package integration

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

// newSharedMailboxFixture returns a team, and a mailboxFixture for its admin and its shared mailbox.
func newSharedMailboxFixture(t *testing.T, options ...harness.Option) (harness.Team, mailboxFixture) {
	h := harness.Start(t, options...)
	team := h.CreateTeam()
	return team, mailboxFixture{h, team.Admin, team.Mailbox}
}

// queueSecondReply has the admin answer first, and returns the member's failed reply.
func queueSecondReply(t *testing.T, team harness.Team) apiclient.Draft {
	team.Admin.SendDraft(apiclient.NewReplyInput(team.Thread))
	second := team.Member.QueueDraft(apiclient.NewReplyInput(team.Thread))
	require.Equal(t, api.ErrorCodeAlreadyAnswered, second.WaitForError())
	return second
}

func TestSimultaneousRepliesOfTwoMembersProduceOneDelivery(t *testing.T) {
	t.Parallel()
	team, f := newSharedMailboxFixture(t)
	input := apiclient.NewReplyInput(team.Thread)
	first, second := team.Admin.CreateDraft(input), team.Member.CreateDraft(input)

	var requests sync.WaitGroup
	requests.Go(func() { first.Post("/send", nil) })
	requests.Go(func() { second.Post("/send", nil) })
	requests.Wait()

	testinfra.WaitUntil(t, "both drafts are sent or failed", func() bool { return first.IsSettled() && second.IsSettled() })
	assert.ElementsMatch(t, []*api.ErrorCode{nil, new(api.ErrorCodeAlreadyAnswered)}, []*api.ErrorCode{first.Load().Error, second.Load().Error})
	f.requireOneSubmission()
}

func TestUnsyncedReplyFromAnotherMailClientStopsAReply(t *testing.T) {
	t.Parallel()
	team, f := newSharedMailboxFixture(t, func(h *harness.Harness) { h.Config.Sync.PollInterval = time.Hour })
	f.AppendEmail(f.mailbox.Account, mailserver.Sent, harness.Email{From: f.mailbox.Address, Subject: "Re: Refund", InReplyTo: "refund@client.example"})

	draft := team.Member.QueueDraft(apiclient.NewReplyInput(team.Thread))

	assert.Equal(t, api.ErrorCodeAlreadyAnswered, draft.WaitForError())
	assert.Empty(t, f.mailbox.Account.ListSubmissions())
}

func TestReplyThatMayHaveBeenSentStopsAReply(t *testing.T) {
	t.Parallel()
	team, f := newSharedMailboxFixture(t)
	f.failSMTPStepOnce(mailserver.SMTPStepDelivered, mailserver.ErrDropConnection)
	f.advanceClockUntil("the first reply has failed", team.Admin.QueueDraft(apiclient.NewReplyInput(team.Thread)).IsSettled)

	assert.Equal(t, api.ErrorCodeAlreadyAnswered, team.Member.QueueDraft(apiclient.NewReplyInput(team.Thread)).WaitForError())
}

func TestSendAnywayDeliversASecondReply(t *testing.T) {
	t.Parallel()
	team, _ := newSharedMailboxFixture(t)
	second := queueSecondReply(t, team)

	second.Post("/retry", nil)

	second.WaitForState(api.SendStateSent)
}

func TestReplyIsSentOnceItsAuthorHasSeenTheOtherReply(t *testing.T) {
	t.Parallel()
	team, _ := newSharedMailboxFixture(t)
	second := queueSecondReply(t, team)

	second.Post("/cancel", nil)
	second.Save(apiclient.NewReplyInput(team.Member.WaitForThread("Refund")))
	second.Post("/send", nil)

	second.WaitForState(api.SendStateSent)
}

func TestOwnRepliesForwardsAndAutomaticRepliesDoNotStopAReply(t *testing.T) {
	t.Parallel()
	team, f := newSharedMailboxFixture(t)
	reply, forward := apiclient.NewReplyInput(team.Thread), apiclient.NewReplyInput(team.Thread)
	forward.Kind = new(api.DraftKindForward)
	team.Member.SendDraft(reply)
	team.Admin.SendDraft(forward)
	f.AppendEmail(f.mailbox.Account, mailserver.Sent, harness.Email{
		From: f.mailbox.Address, InReplyTo: "refund@client.example", Headers: map[string]string{"Auto-Submitted": "auto-replied"},
	})

	team.Member.SendDraft(reply)

	assert.Len(t, team.Member.GetThread(team.Thread.ID).Messages, 5)
}

func TestTeamCanReplyDuringAnIMAPOutage(t *testing.T) {
	t.Parallel()
	team, f := newSharedMailboxFixture(t)
	f.mailbox.Account.StartIMAPOutage()

	f.advanceClockUntil("the reply is sent", team.Member.QueueDraft(apiclient.NewReplyInput(team.Thread)).IsSettled)

	f.requireOneSubmission()
}

func TestTimelineShowsWhoSentAReply(t *testing.T) {
	t.Parallel()
	team, _ := newSharedMailboxFixture(t)

	team.Member.SendDraft(apiclient.NewReplyInput(team.Thread))

	activities := apiclient.Get[api.ActivityList](team.Admin, team.GetThreadPath("/activities")).Items
	require.Len(t, activities, 1)
	assert.Equal(t, api.ActivityKindReplied, activities[0].Kind)
	assert.Equal(t, team.Member.User.ID, activities[0].Actor.UserID)
}

func TestScheduledDraftOfARemovedMemberIsNotSent(t *testing.T) {
	t.Parallel()
	team, f := newSharedMailboxFixture(t)
	draft := team.Member.CreateDraft(apiclient.NewReplyInput(team.Thread))
	draft.Post("/send", api.SendOptions{SendAt: new(f.Clock.Now().Add(time.Second))})

	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Member), nil)

	f.advanceClockUntil("the draft has failed", func() bool { return f.loadDelivery(draft).SendState == api.SendStateFailed })
	assert.Empty(t, f.mailbox.Account.ListSubmissions())
}
