//go:build conformance

package conformance

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/deployment"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

func TestServerKilledDuringFirstSyncResumesIt(t *testing.T) {
	t.Parallel()
	const emailCount = 60
	f := newFaultFixture(t)
	// The sync runs newest first, so it stalls on the oldest email's upload after storing others.
	f.deliverAttachment()
	f.deliverEmails(emailCount - 1)
	f.s3Proxy.InjectFault(deployment.WithholdResponse, 1)
	// A call that is answered in the instant of a crash must be repeated, so none is answered before it.
	f.Environment["TRIAGE_CONCURRENCY"] = "1"
	f.modelProxy.InjectFault(deployment.WithholdResponse, 1)
	f.startServer()
	mailbox := apiclient.Call[api.Mailbox](f.client, http.MethodPost, "/mailboxes", harness.NewMailboxCreation(f.account))
	testinfra.WaitUntil(t, "the upload starts", f.s3Proxy.HasAppliedFaults)
	testinfra.WaitUntil(t, "a stored email reaches the model", f.modelProxy.HasAppliedFaults)

	f.process.Kill()
	f.startServer()

	f.client.WaitForSyncState(mailbox.ID, api.SyncStateOk)
	f.assertProcessedOnce(emailCount)
	f.assertAttachmentIsIntact()
}

func TestServerKilledDuringTriageRepeatsIt(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	f.startServerWithMailbox()
	f.modelProxy.InjectFault(deployment.WithholdResponse, 1)
	f.deliverEmails(1)
	testinfra.WaitUntil(t, "the model call starts", f.modelProxy.HasAppliedFaults)

	f.process.Kill()
	f.startServer()

	f.assertProcessedOnce(1)
}

func TestServerKilledDuringDeletionCompletesIt(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	f.deliverAttachment()
	mailbox := f.startServerWithMailbox()
	f.client.CreateDraft(apiclient.NewDraftInput(mailbox.ID)).Upload("estimate.pdf", []byte("Estimate"))
	f.s3Proxy.InjectFault(deployment.WithholdResponse, 2)
	f.client.RequireSuccess(http.MethodDelete, "/me", nil)
	testinfra.WaitUntil(t, "the purge reaches S3", f.s3Proxy.HasAppliedFaults)

	f.process.Kill()
	f.StartProcess()

	testinfra.WaitUntil(t, "the user is purged", func() bool { return f.QueryInteger("SELECT count(*) FROM users") == 0 })
	keys, err := f.Bucket.ListKeys(t.Context(), "")
	require.NoError(t, err)
	assert.Empty(t, keys)
	assert.Zero(t, f.QueryInteger("SELECT count(*) FROM messages"))
}

func TestSecondProcessTakesOverMailboxOfKilledProcess(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	f.startServerWithMailbox()
	f.deliverEmails(1)
	f.assertProcessedOnce(1)
	watchingProcess := f.process
	f.startServer()

	watchingProcess.Kill()
	f.deliverEmails(1)

	f.assertProcessedOnce(2)
}
