package harness

import (
	"sync"
	"sync/atomic"
	"testing"

	"dunlin/server/dev/mailserver"
	"dunlin/server/test/testinfra"
)

// PauseSMTPStep holds account's submissions at pausedStep until resume is called or the test ends.
func PauseSMTPStep(t testing.TB, account *mailserver.Account, pausedStep mailserver.SMTPStep) (waitUntilPaused, resume func()) {
	var isPaused atomic.Bool
	resumed := make(chan struct{})
	account.SetSMTPHook(func(step mailserver.SMTPStep) error {
		if step == pausedStep {
			isPaused.Store(true)
			<-resumed
		}
		return nil
	})
	resume = sync.OnceFunc(func() { close(resumed) })
	t.Cleanup(resume)
	return func() { testinfra.WaitUntil(t, "the submission is at "+string(pausedStep), isPaused.Load) }, resume
}
