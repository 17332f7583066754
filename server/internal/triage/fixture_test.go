package triage_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/triage"
	"dunlin/server/test/fakeai"
	"dunlin/server/test/testinfra"
)

const (
	ownAddress    = "mara@studio.example"
	senderAddress = "priya@client.example"
	question      = "Does Friday work?"

	incomingHeader  = "From: " + senderAddress + "\r\nTo: " + ownAddress
	outgoingHeader  = "From: " + ownAddress + "\r\nTo: " + senderAddress
	automaticHeader = incomingHeader + "\r\nAuto-Submitted: auto-replied"
)

// fixture is a mailbox with one thread. No worker runs, so each test decides when a job does.
type fixture struct {
	*triage.Service
	t        *testing.T
	clock    *clockwork.FakeClock
	provider *fakeai.Provider
	userID   uuid.UUID
	mailbox  model.Mailbox
	// isBacklog marks the messages that are stored next as part of a first sync.
	isBacklog bool
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	infrastructure := testinfra.New(t)
	f := &fixture{t: t, clock: testinfra.NewClock(), provider: fakeai.NewProvider(), userID: model.NewID()}
	infrastructure.Clock = f.clock
	f.Service = triage.NewService(infrastructure, f.provider)
	f.mailbox = model.Mailbox{
		ID: model.NewID(), Owner: model.Owner{OwnerUserID: &f.userID}, Address: ownAddress, AIEnabled: true, EncryptedCredentials: []byte{1},
	}
	require.NoError(t, f.DB.Create(&model.User{ID: f.userID, Email: ownAddress}).Error)
	require.NoError(t, f.DB.Create(&f.mailbox).Error)
	return f
}

func (f *fixture) storeMessage(role imap.Role, header string, sentAt time.Time) {
	f.t.Helper()
	f.storeMessageWithBody(role, header, "Hello.", sentAt)
}

func (f *fixture) storeMessageWithBody(role imap.Role, header, body string, sentAt time.Time) {
	f.t.Helper()
	source := ingest.IMAPMailbox{ID: model.NewID(), MailboxID: f.mailbox.ID, Mailbox: imap.Mailbox{Name: uuid.NewString(), Role: role}}
	require.NoError(f.t, f.DB.Create(&source).Error)
	raw := fmt.Appendf(nil, "%s\r\nMessage-ID: <%s@client.example>\r\nReferences: <root@client.example>\r\n\r\n%s", header, source.ID, body)
	fetched := ingest.FetchedMessage{Message: imap.Message{UID: 1, Content: raw, ReceivedAt: sentAt}}

	ingester := ingest.NewService(f.Infrastructure, ingest.Config{BackfillLimit: 10})
	batch, err := ingester.PrepareBatch(f.t.Context(), source, []ingest.FetchedMessage{fetched}, f.isBacklog)
	require.NoError(f.t, err)
	require.NoError(f.t, ingester.StoreBatch(f.t.Context(), batch))
}

func (f *fixture) receiveMessage() { f.storeMessage(imap.RoleInbox, incomingHeader, f.clock.Now()) }

func (f *fixture) sendMessage() { f.storeMessage(imap.RoleSent, outgoingHeader, f.clock.Now()) }

func (f *fixture) loadThread() model.Thread {
	f.t.Helper()
	var thread model.Thread
	require.NoError(f.t, f.DB.Take(&thread).Error)
	return thread
}

func (f *fixture) updateThread(changes model.Thread) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Where("mailbox_id = ?", f.mailbox.ID).Updates(&changes).Error)
}

func (f *fixture) disableAI() {
	f.t.Helper()
	require.NoError(f.t, f.DB.Model(&f.mailbox).Update("ai_enabled", false).Error)
}

// runDueJobs does what one poll of the worker does, and returns the types of the tasks that ran.
func (f *fixture) runDueJobs() []queue.TaskType {
	f.t.Helper()
	var taskTypes []queue.TaskType
	for _, job := range f.ListJobs() {
		threadIDs, err := job.FindDue(f.t.Context())
		require.NoError(f.t, err)
		for _, threadID := range threadIDs {
			taskTypes = append(taskTypes, job.Type)
			if err := job.Handle(f.t.Context(), threadID); err != nil {
				f.t.Log(err)
			}
		}
	}
	return taskTypes
}

func (f *fixture) runJobsAfter(delays ...time.Duration) {
	for _, delay := range delays {
		f.clock.Advance(delay)
		f.runDueJobs()
	}
}

// startSlowTriage starts an attempt whose model call lasts until finish is called.
func (f *fixture) startSlowTriage() (finish func()) {
	f.t.Helper()
	release, threadID, callCount := f.provider.BlockCalls(), f.loadThread().ID, f.countCalls()
	result := make(chan error, 1)
	go func() { result <- f.TriageThread(f.t.Context(), threadID) }()
	testinfra.WaitUntil(f.t, "the model call starts", func() bool { return f.countCalls() > callCount })
	f.provider.UnblockNewCalls()
	return func() {
		release()
		require.NoError(f.t, <-result)
	}
}

func (f *fixture) countCalls() int { return len(f.provider.ListInputs()) }

func newUrgentResult() ai.TriageResult {
	return ai.TriageResult{
		Category: model.CategoryFinance, Priority: model.PriorityHigh, Reason: "Frist am Montag.",
		Summary: "Bittet um Erstattung.", Language: "de", Questions: []string{question},
	}
}

func getStoredResult(thread model.Thread) ai.TriageResult {
	return ai.TriageResult{
		Category: thread.Category, Priority: thread.Priority, Reason: thread.PriorityReason,
		Summary: thread.Summary, Language: thread.SummaryLang, Questions: thread.OpenQuestions,
	}
}
