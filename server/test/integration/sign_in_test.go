package integration

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/dev/standin"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

const signInAddress = "mara.keller@studio.example"

func requestSignInCode(h *harness.Harness) string {
	h.NewClient().RequireSuccess(http.MethodPost, "/auth/request", api.SignInCodeRequest{Email: signInAddress})
	return h.ReadSignInCode(signInAddress)
}

func requireCodeAccepted(h *harness.Harness, code string) api.Session {
	return apiclient.Call[api.Session](h.NewClient(), http.MethodPost, "/auth/verify", api.SignInVerification{Email: signInAddress, Code: code})
}

func requireCodeRejected(h *harness.Harness, code string) api.ErrorCode {
	return h.NewClient().RequireError(http.MethodPost, "/auth/verify", api.SignInVerification{Email: signInAddress, Code: code}).Code
}

func submitIncorrectCodes(h *harness.Harness, attemptCount int) {
	for range attemptCount {
		requireCodeRejected(h, "incorrect")
	}
}

func TestSignInDerivesDisplayNameFromAddress(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Mara Keller", harness.Start(t).SignIn(signInAddress).User.DisplayName)
}

func TestSignInIgnoresCapitalsAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	assert.Equal(t, h.SignIn(signInAddress).User.ID, h.SignIn("  Mara.Keller@Studio.Example ").User.ID)
}

func TestSignInAcceptsCodePastedWithSpaces(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)

	assert.Equal(t, signInAddress, requireCodeAccepted(h, code[:3]+" "+code[3:]+"\n").User.Email)
}

func TestSignInCodeWorksOnce(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)
	requireCodeAccepted(h, code)

	assert.Equal(t, api.ErrorCodeCodeExpired, requireCodeRejected(h, code))
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)

	h.Clock.Advance(10 * time.Minute)

	assert.Equal(t, api.ErrorCodeCodeExpired, requireCodeRejected(h, code))
}

func TestSignInAcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)

	submitIncorrectCodes(h, 4)

	assert.NotEmpty(t, requireCodeAccepted(h, code).Token)
}

func TestSignInCountsConcurrentAttempts(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)

	var attempts sync.WaitGroup
	for range 5 {
		attempts.Go(func() { submitIncorrectCodes(h, 1) })
	}
	attempts.Wait()

	assert.Equal(t, api.ErrorCodeTooManyAttempts, requireCodeRejected(h, code))
}

func TestSignInLimitsFailedAttemptsPerDay(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	for range 4 {
		requestSignInCode(h)
		submitIncorrectCodes(h, 5)
	}

	assert.Equal(t, api.ErrorCodeTooManyAttempts, requireCodeRejected(h, requestSignInCode(h)))
}

func TestSignInLimitsCodesPerHour(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	for range 5 {
		requestSignInCode(h)
	}

	failure := h.NewClient().RequireError(http.MethodPost, "/auth/request", api.SignInCodeRequest{Email: signInAddress})

	assert.Equal(t, api.ErrorCodeTooManyCodes, failure.Code)
}

func TestSignInLimitsRequestsPerIPAddress(t *testing.T) {
	t.Parallel()
	h := harness.Start(t, func(h *harness.Harness) { h.Config.AuthRequestsPerMinute = 1 })
	requestSignInCode(h)

	failure := h.NewClient().RequireError(http.MethodPost, "/auth/request", api.SignInCodeRequest{Email: "theo@studio.example"})

	assert.Equal(t, api.ErrorCodeRateLimited, failure.Code)
}

func TestUndeliveredCodeDoesNotReplacePreviousCode(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)
	h.SystemMailer.SetFailure(errors.New("connection refused"))

	failure := h.NewClient().RequireError(http.MethodPost, "/auth/request", api.SignInCodeRequest{Email: signInAddress})

	assert.Equal(t, api.ErrorCodeEmailDeliveryFailed, failure.Code)
	requireCodeAccepted(h, code)
}

func TestMagicLinkOpensAppWithoutConsumingCode(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := requestSignInCode(h)
	link := standin.ExtractMagicLink(h.ReadSystemEmail(signInAddress).Text)

	page := h.NewClient().RequireSuccess(http.MethodGet, strings.TrimPrefix(link, h.Config.PublicURL), nil)

	assert.Contains(t, string(page.Body), `href="dunlin://sign-in?code=`+code)
	requireCodeAccepted(h, code)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	phone, tablet := h.SignIn(signInAddress), h.SignIn(signInAddress)

	phone.RequireSuccess(http.MethodPost, "/auth/sign-out", nil)

	assert.Equal(t, http.StatusUnauthorized, phone.Send(http.MethodGet, "/me", nil).Status)
	assert.Equal(t, http.StatusOK, tablet.Send(http.MethodGet, "/me", nil).Status)
}

func TestSignOutClosesEventStream(t *testing.T) {
	t.Parallel()
	client := harness.Start(t).SignIn(signInAddress)
	stream := client.OpenEvents()

	client.RequireSuccess(http.MethodPost, "/auth/sign-out", nil)

	assert.Equal(t, 4401, stream.WaitForCloseCode())
}

func TestEventStreamRejectsMissingToken(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 4401, harness.Start(t).NewClient().DialEvents().WaitForCloseCode())
}

func TestSignInEmailFollowsRequestedLocale(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	h.NewClient().RequireSuccess(http.MethodPost, "/auth/request", api.SignInCodeRequest{Email: signInAddress, Locale: new("ar")})

	assert.Contains(t, h.ReadSystemEmail(signInAddress).HTML, `<html lang="ar" dir="rtl">`)
}
