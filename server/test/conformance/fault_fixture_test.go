//go:build conformance

package conformance

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/deployment"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

const (
	attachmentSubject = "Report"
	attachmentContent = "Figures for the quarter"
)

// faultFixture is a deployment with one mail account, and a proxy before S3 and the model.
type faultFixture struct {
	*deployment.Deployment
	t                   *testing.T
	account             *mailserver.Account
	s3Proxy, modelProxy *deployment.FaultProxy

	process *deployment.Process
	client  *apiclient.Client
}

func newFaultFixture(t *testing.T) *faultFixture {
	t.Helper()
	f := &faultFixture{Deployment: deployment.New(t), t: t}
	f.Environment["JOB_POLL_INTERVAL"] = "500ms"
	f.account = f.MailServer.AddAccount("inbox@studio.example", harness.AccountPassword)
	f.s3Proxy, f.modelProxy = f.StartFaultProxy("S3_ENDPOINT"), f.StartFaultProxy("AI_BASE_URL")
	return f
}

// startServer makes a new process the one that f.client talks to.
func (f *faultFixture) startServer() {
	f.process = f.StartProcess()
	f.client = f.process.SignIn("mara@studio.example")
}

func (f *faultFixture) startServerWithMailbox() api.Mailbox {
	f.startServer()
	return f.client.ConnectMailbox(harness.NewMailboxCreation(f.account))
}

func (f *faultFixture) deliverEmail(email harness.Email) {
	email.To, email.Date = f.account.Address, time.Now()
	require.NoError(f.t, f.account.Append(mailserver.Inbox, email.BuildRaw(), email.Date))
}

func (f *faultFixture) deliverEmails(emailCount int) {
	for range emailCount {
		f.deliverEmail(harness.Email{Subject: "Note"})
	}
}

func (f *faultFixture) deliverAttachment() {
	f.deliverEmail(harness.Email{Subject: attachmentSubject, Body: attachmentContent, Headers: map[string]string{
		"Content-Type":        "application/pdf",
		"Content-Disposition": "attachment; filename=report.pdf",
	}})
}

func (f *faultFixture) waitForMessages(minCount int) {
	f.t.Helper()
	testinfra.WaitUntil(f.t, "the emails are stored", func() bool { return f.QueryInteger("SELECT count(*) FROM messages") >= minCount })
}

// assertProcessedOnce waits until emailCount emails are triaged, each with one row and one answered model call.
func (f *faultFixture) assertProcessedOnce(emailCount int) {
	f.t.Helper()
	testinfra.WaitUntil(f.t, "the emails are triaged", func() bool {
		return f.QueryInteger("SELECT count(*) FROM threads WHERE triage_state = 'done'") >= emailCount
	})
	assert.Len(f.t, f.client.ListThreads(""), emailCount)
	assert.Equal(f.t, emailCount, f.QueryInteger("SELECT count(*) FROM messages"))
	assert.Len(f.t, f.AI.ListRequestBodies(), emailCount)
}

func (f *faultFixture) assertAttachmentIsIntact() {
	f.t.Helper()
	attachments := f.client.GetThread(f.client.WaitForThread(attachmentSubject).ID).Messages[0].Attachments
	require.Len(f.t, attachments, 1)
	response := f.client.RequireSuccess(http.MethodGet, "/attachments/"+attachments[0].ID.String(), nil)
	assert.Equal(f.t, attachmentContent+"\r\n", string(response.Body))
}
