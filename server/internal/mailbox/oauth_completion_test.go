package mailbox

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
)

func TestLoginNameIsTheClaimThatTheServerAccepts(t *testing.T) {
	const expected = "m.lind@tenant.example"
	fakeProtocol := imapProtocol
	fakeProtocol.testConnection = func(_ context.Context, _ mail.Dialer, endpoint mail.Endpoint) error {
		if endpoint.Username != expected {
			return &mail.ConnectionError{Cause: mail.CauseAuthentication}
		}
		return nil
	}

	actual, err := new(Service).findLogin(t.Context(), fakeProtocol, mail.Endpoint{}, credential.Secret{}, []string{"mara@studio.example", expected})

	require.NoError(t, err)
	assert.Equal(t, expected, actual.Username)
}
