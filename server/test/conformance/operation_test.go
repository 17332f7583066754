//go:build conformance

package conformance

import (
	"io"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/deployment"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

func TestGracefulShutdownFinishesRunningSend(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	mailbox := f.startServerWithMailbox()
	waitUntilPaused, resume := harness.PauseSMTPStep(t, f.account, mailserver.SMTPStepEndOfData)
	draft := f.client.QueueDraft(apiclient.NewDraftInput(mailbox.ID))
	waitUntilPaused()

	require.NoError(t, f.process.Command.Process.Signal(syscall.SIGTERM))
	testinfra.WaitUntil(t, "the API stops listening", func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(f.process.URL, "https://"))
		return err != nil || connection.Close() != nil
	})
	resume()

	require.NoError(t, f.process.Command.Wait())
	f.startServer()
	assert.Equal(t, api.SendStateSent, apiclient.Get[api.Draft](f.client, draft.GetPath("")).SendState)
	assert.Len(t, f.account.ListSubmissions(), 1)
}

func TestMissingVariableStopsTheServer(t *testing.T) {
	t.Parallel()
	servers := deployment.New(t)
	delete(servers.Environment, "AI_MODEL")

	output, err := servers.NewCommand().CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "AI_MODEL")
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	process := deployment.New(t).StartProcess()
	readBody := func(url string) string {
		response, err := process.NewClient().HTTP.Get(url)
		require.NoError(t, err)
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		return string(body)
	}

	assert.NotContains(t, readBody(process.URL+"/metrics"), "go_goroutines")
	assert.Contains(t, readBody(process.MetricsURL), "go_goroutines")
}

func TestLogCarriesTheRequestID(t *testing.T) {
	t.Parallel()
	process := deployment.New(t).StartProcess()

	response := process.NewClient().Send(http.MethodGet, "/me", nil)

	require.NoError(t, process.Stop())
	assert.Contains(t, process.ReadLog(), `"requestId":"`+response.Header.Get("X-Request-Id")+`"`)
}

func TestLogHoldsNoSecretOrMailContent(t *testing.T) {
	t.Parallel()
	const privateText = "Confidential"
	f := newFaultFixture(t)
	draft := apiclient.NewDraftInput(f.startServerWithMailbox().ID)
	draft.Subject, draft.Body = privateText, privateText
	f.modelProxy.InjectFault(func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "cannot process "+privateText, http.StatusInternalServerError)
	}, 1)

	f.deliverEmail(harness.Email{Subject: privateText, Body: privateText})
	f.assertProcessedOnce(1)
	f.client.ListThreads("query=" + privateText)
	f.client.SendDraft(draft)

	require.NoError(t, f.process.Stop())
	log := f.process.ReadLog()
	for _, secret := range []string{privateText, harness.AccountPassword, f.client.Token, f.Environment["JWT_SECRET"], draft.To[0].Address} {
		assert.NotContains(t, log, secret)
	}
	// The same six digits can occur by chance within a timestamp.
	assert.NotRegexp(t, `[^.\w]`+f.ReadSignInCode(f.client.User.Email)+`\b`, log)
}
