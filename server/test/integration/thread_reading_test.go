package integration

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/platform/storage"
	"dunlin/server/test/harness"
)

const readingQuotedBody = "Yes.\r\n\r\nOn 5 May 2026, Mara wrote:\r\n> Lunch?"

func newEmailWithInlineImage() harness.Email {
	return harness.NewMultipartEmail("Logo",
		"Content-Type: text/html\n\n<img src=\"cid:logo\">",
		"Content-Type: image/png\nContent-ID: <logo>\nContent-Transfer-Encoding: base64\n\niVBORw0KGgo=")
}

func newEmailWithReport() harness.Email {
	return harness.NewMultipartEmail("Résumé",
		"Content-Type: text/html; charset=utf-8\n\n请查收本月的发票<p hidden>concealed</p>",
		"Content-Type: application/pdf\nContent-Disposition: attachment; filename*=utf-8''M%C3%A4rz_report.pdf\n\n%PDF-1.7")
}

func TestThreadServesSanitizedHTML(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()

	message := reader.ReceiveMessage(harness.NewMultipartEmail("News",
		"Content-Type: text/html\n\n<p onclick=\"run()\">Hi</p><script>run()</script><img src=\"https://news.example/o\" width=1 height=1>"))

	assert.Equal(t, "<p>Hi</p>", message.BodyHTML)
	assert.Equal(t, 1, message.TrackerCount)
}

func TestThreadSeparatesTheQuotedHistoryOfAReply(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	thread := reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Lunch"})

	reply := reader.AppendReply(thread, mailserver.Inbox, readingQuotedBody).Messages[1]

	assert.Equal(t, new("Yes."), reply.NewText)
}

func TestThreadDoesNotCollapseAForwardedEmail(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()

	message := reader.ReceiveMessage(harness.Email{Subject: "Fwd: Lunch", InReplyTo: "lunch@client.example", Body: readingQuotedBody})

	assert.False(t, message.HasQuotedHistory)
}

func TestThreadEmbedsAnInlineImageInsteadOfListingIt(t *testing.T) {
	t.Parallel()

	message := harness.Start(t).CreateReader().ReceiveMessage(newEmailWithInlineImage())

	assert.Equal(t, `<img src="data:image/png;base64,iVBORw0KGgo=">`, message.BodyHTML)
	assert.Empty(t, message.Attachments)
}

func TestThreadListsAnInlineImageThatTheStoreCannotServe(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	reader := h.CreateReader()
	thread := reader.Mailbox.ReceiveEmail(newEmailWithInlineImage())

	require.NoError(t, h.Storage.DeletePrefix(t.Context(), storage.GetMailboxPrefix(reader.Mailbox.ID)))

	assert.Len(t, reader.GetThread(thread.ID).Messages[0].Attachments, 1)
}

func TestAttachmentDownloadsWithItsNameAndSize(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	attachment := reader.ReceiveMessage(newEmailWithReport()).Attachments[0]

	response := reader.RequireSuccess(http.MethodGet, "/attachments/"+attachment.ID.String(), nil)

	assert.Equal(t, "%PDF-1.7", string(response.Body))
	assert.Equal(t, "8", response.Header.Get("Content-Length"))
	assert.Equal(t, "attachment; filename*=utf-8''M%C3%A4rz_report.pdf", response.Header.Get("Content-Disposition"))
}

func TestAttachmentThatTheStoreCannotServeIsUnavailable(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	reader := h.CreateReader()
	attachment := reader.ReceiveMessage(newEmailWithReport()).Attachments[0]

	require.NoError(t, h.Storage.DeletePrefix(t.Context(), storage.GetMailboxPrefix(reader.Mailbox.ID)))

	assert.Equal(t, api.ErrorCodeUnavailable, reader.RequireError(http.MethodGet, "/attachments/"+attachment.ID.String(), nil).Code)
}

func TestSearchCoversWhatTheReaderSees(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	reader.Mailbox.ReceiveEmail(newEmailWithReport())

	for query, expectedCount := range map[string]int{
		"NAIR": 1, "priya@client.example": 1, "studio": 1, "resum": 1, "发票": 1, "marz report.pdf": 1, "concealed": 0, "resume absent": 0,
	} {
		assert.Len(t, reader.ListThreads("query="+url.QueryEscape(query)), expectedCount, query)
	}
}

func TestSearchAcceptsAnyTypedString(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()

	for _, query := range []string{"", `x' OR '1'='1`, `(x & !y:* | "\`, "% _ ? @name", "x\x00y", "\xff\xfe", "🎉", strings.Repeat("x y ", 250)} {
		assert.Empty(t, reader.ListThreads("query="+url.QueryEscape(query)), query)
	}
}
