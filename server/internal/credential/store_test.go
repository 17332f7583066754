package credential_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/test/testinfra"
)

var oldKey, newKey = encryption.Key{1}, encryption.Key{2}

// fixture is an Outlook mailbox whose access token "access0" expires in an hour. The nth refresh
// returns "access<n>" and "refresh<n>", and accepts only the newest refresh token.
type fixture struct {
	*credential.Store
	t       *testing.T
	clock   *clockwork.FakeClock
	mailbox model.Mailbox
	// tokenError, when set, is the error code with which each refresh fails.
	tokenError    atomic.Pointer[string]
	isRateLimited atomic.Bool
	refreshCount  atomic.Int32
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	infrastructure := testinfra.New(t)
	f := &fixture{t: t, clock: testinfra.NewClock()}
	infrastructure.Clock = f.clock
	tokenServer := httptest.NewServer(http.HandlerFunc(f.refreshTokens))
	t.Cleanup(tokenServer.Close)
	provider := oauth.NewMicrosoftProvider(oauth.Registration{}, "", oauth.Endpoints{TokenURL: tokenServer.URL})
	f.Store = credential.NewStore(infrastructure, newKeyring(t, oldKey), oauth.Providers{model.ProviderOutlook: provider})

	user := model.User{ID: model.NewID()}
	f.mailbox = model.Mailbox{ID: model.NewID(), Owner: model.Owner{OwnerUserID: &user.ID}, Provider: model.ProviderOutlook, SyncState: model.SyncStateOK}
	tokens := oauth.Tokens{AccessToken: "access0", AccessTokenLifetime: time.Hour, RefreshToken: "refresh0"}
	var err error
	f.mailbox.EncryptedCredentials, err = f.EncryptSecret(f.mailbox.ID, credential.NewOAuthSecret(tokens, f.clock.Now()))
	require.NoError(t, err)
	require.NoError(t, f.DB.Create(&user).Error)
	require.NoError(t, f.DB.Create(&f.mailbox).Error)
	return f
}

func newKeyring(t *testing.T, keys ...encryption.Key) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(keys)
	require.NoError(t, err)
	return keyring
}

func (f *fixture) refreshTokens(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	if f.isRateLimited.Load() {
		writer.WriteHeader(http.StatusTooManyRequests)
		return
	}
	if code := f.tokenError.Load(); code != nil {
		writer.WriteHeader(http.StatusBadRequest)
		_, _ = fmt.Fprintf(writer, `{"error": %q}`, *code)
		return
	}
	count := f.refreshCount.Add(1)
	assert.Equal(f.t, fmt.Sprint("refresh", count-1), request.PostFormValue("refresh_token"))
	_, _ = fmt.Fprintf(writer, `{"access_token": "access%d", "refresh_token": "refresh%d", "expires_in": 3600}`, count, count)
}

func (f *fixture) loadMailbox() model.Mailbox {
	var mailbox model.Mailbox
	require.NoError(f.t, f.DB.Take(&mailbox).Error)
	return mailbox
}

func (f *fixture) updateMailbox(column string, value any) {
	require.NoError(f.t, f.DB.Model(&model.Mailbox{ID: f.mailbox.ID}).Update(column, value).Error)
}

func (f *fixture) getAccessToken() string {
	endpoint, err := f.GetIMAPEndpoint(f.t.Context(), f.loadMailbox())
	require.NoError(f.t, err)
	return endpoint.AccessToken
}

func (f *fixture) recordAuthError() {
	require.NoError(f.t, f.RecordAuthError(f.t.Context(), f.mailbox, api.ErrorCodeIMAPAuthFailed))
}

func TestValidAccessTokenIsReused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.clock.Advance(45 * time.Minute)

	assert.Equal(t, "access0", f.getAccessToken())
}

func TestEachRefreshUsesTheTokenFromThePreviousOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, expected := range []string{"access1", "access2"} {
		f.clock.Advance(55 * time.Minute)
		assert.Equal(t, expected, f.getAccessToken())
	}
}

func TestOnlyARevokedGrantIsAnAuthenticationFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.clock.Advance(time.Hour)

	for code, expected := range map[string]mail.Cause{
		"invalid_grant":           mail.CauseAuthentication,
		"interaction_required":    mail.CauseAuthentication,
		"consent_required":        mail.CauseAuthentication,
		"access_denied":           mail.CauseAuthentication,
		"invalid_client":          mail.CauseUnreachable,
		"temporarily_unavailable": mail.CauseUnreachable,
	} {
		f.tokenError.Store(&code)
		_, err := f.GetIMAPEndpoint(t.Context(), f.mailbox)

		require.Error(t, err)
		assert.Equal(t, expected, mail.GetCause(err), code)
	}
}

func TestRateLimitedRefreshIsThrottling(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.clock.Advance(time.Hour)
	f.isRateLimited.Store(true)

	_, err := f.GetIMAPEndpoint(t.Context(), f.mailbox)

	assert.Equal(t, mail.CauseThrottled, mail.GetCause(err))
}

func TestRefreshDoesNotRestoreErasedCredentials(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.clock.Advance(time.Hour)
	f.updateMailbox("encrypted_credentials", nil)

	_, err := f.GetIMAPEndpoint(t.Context(), f.mailbox)

	require.NoError(t, err)
	assert.Empty(t, f.loadMailbox().EncryptedCredentials)
}

func TestCredentialsDoNotOpenAnotherMailbox(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := model.Mailbox{ID: model.NewID(), EncryptedCredentials: f.mailbox.EncryptedCredentials}

	_, err := f.GetIMAPEndpoint(t.Context(), other)

	assert.ErrorIs(t, err, encryption.ErrNoMatchingKey)
}

func TestRepeatedAuthErrorAlertsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.recordAuthError()
	f.recordAuthError()

	var kinds []model.NotificationKind
	require.NoError(t, f.DB.Model(&model.Notification{}).Pluck("kind", &kinds).Error)
	assert.Equal(t, []model.NotificationKind{model.NotificationKindReconnectRequired}, kinds)
	assert.Equal(t, model.SyncStateAuthError, f.loadMailbox().SyncState)
}

func TestAuthErrorOfAReplacedConnectionIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateMailbox("connection_id", model.NewID())

	f.recordAuthError()

	assert.Equal(t, model.SyncStateOK, f.loadMailbox().SyncState)
}

func TestRejectedOlderAccessTokenIsReplacedWithoutAnAuthError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.clock.Advance(20 * time.Minute)

	f.recordAuthError()

	assert.Equal(t, model.SyncStateOK, f.loadMailbox().SyncState)
	assert.Equal(t, "access1", f.getAccessToken())
}

func TestRotatedCredentialsNoLongerNeedTheOldKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rotating := credential.NewStore(f.Infrastructure, newKeyring(t, newKey, oldKey), nil)
	outdatedIDs, err := rotating.FindOutdatedMailboxIDs(t.Context())
	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{f.mailbox.ID}, outdatedIDs)

	require.NoError(t, rotating.RotateKey(t.Context(), f.mailbox.ID))

	f.Store = credential.NewStore(f.Infrastructure, newKeyring(t, newKey), nil)
	assert.Equal(t, "access0", f.getAccessToken())
}
