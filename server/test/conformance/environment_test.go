//go:build conformance

package conformance

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/standin"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/deployment"
	"dunlin/server/test/dovecot"
)

// environment is the production binary and a Dovecot that it trusts.
type environment struct {
	t          *testing.T
	deployment *deployment.Deployment
	process    *deployment.Process
	dovecot    *dovecot.Server
}

func startEnvironment(t *testing.T) environment {
	t.Helper()
	services := deployment.New(t)
	server, err := dovecot.Start(dovecot.Config{Certificate: services.MailServer.Certificate})
	require.NoError(t, err)
	t.Cleanup(func() { _ = server.Close() })
	return environment{t: t, deployment: services, process: services.StartProcess(), dovecot: server}
}

// syncInbox returns a new user whose only mailbox has finished its first sync of rawMessages.
func (environment environment) syncInbox(rawMessages [][]byte) *apiclient.Client {
	environment.t.Helper()
	messages := make([]dovecot.Message, len(rawMessages))
	for index, raw := range rawMessages {
		messages[index] = dovecot.Message{Raw: raw, ReceivedAt: time.Now().Add(time.Duration(index-len(messages)) * time.Second)}
	}
	address := uuid.NewString() + "@corpus.example"
	require.NoError(environment.t, environment.dovecot.WriteInbox(address, slices.Values(messages)))

	smtpAccount := environment.deployment.MailServer.AddAccount(address, dovecot.Password)
	client := environment.process.SignIn(address)
	client.ConnectMailbox(standin.NewMailboxCreation(environment.dovecot.GetIMAPEndpoint(address), smtpAccount.GetSMTPEndpoint()))
	return client
}

// getMessagesByID opens every thread, and maps each Message-ID to its message.
func getMessagesByID(client *apiclient.Client) map[string]api.Message {
	client.T.Helper()
	messages := map[string]api.Message{}
	for _, thread := range client.ListThreads("") {
		for _, message := range client.GetThread(thread.ID).Messages {
			require.NotNil(client.T, message.ProviderMessageID, "message %q has no providerMessageId", message.Subject)
			messages[*message.ProviderMessageID] = message
		}
	}
	return messages
}
