package mailserver

import (
	"slices"

	"github.com/emersion/go-smtp"

	"dunlin/server/internal/mail"
)

// SMTPStep is a point in a submission at which an SMTPHook runs.
type SMTPStep string

// The values of SMTPStep, in order.
const (
	SMTPStepAuth       SMTPStep = "AUTH"
	SMTPStepMailFrom   SMTPStep = "MAIL FROM"
	SMTPStepRcptTo     SMTPStep = "RCPT TO"
	SMTPStepDuringData SMTPStep = "during DATA"
	// SMTPStepEndOfData follows the last byte of the message and precedes its delivery.
	SMTPStepEndOfData SMTPStep = "end of DATA"
	// SMTPStepDelivered follows the delivery and precedes the reply that confirms it.
	SMTPStepDelivered SMTPStep = "delivered"
)

// ErrSMTPDisabled is Microsoft's reply to AUTH when SMTP is switched off for the account.
var ErrSMTPDisabled = &smtp.SMTPError{
	Code:         535,
	EnhancedCode: smtp.EnhancedCode{5, 7, 139},
	Message:      "Authentication unsuccessful, SmtpClientAuthentication is disabled for the Tenant.",
}

// SMTPHook may block to simulate a hang, or return ErrDropConnection. An *smtp.SMTPError that it
// returns becomes the reply.
type SMTPHook func(step SMTPStep) error

// Submission is a message that the server accepted for delivery.
type Submission struct {
	Sender     string
	Recipients []string
	Raw        []byte
}

// smtpState is the SMTP side of an Account, guarded by the account's mutex.
type smtpState struct {
	smtpHook       SMTPHook
	storesSentCopy bool
	submissions    []Submission
}

// GetSMTPEndpoint returns the account's settings for the implicit TLS listener.
func (account *Account) GetSMTPEndpoint() mail.Endpoint {
	endpoint := account.GetIMAPEndpoint()
	endpoint.Port = account.server.SMTPPort
	return endpoint
}

// SetSMTPHook replaces the account's hook; nil removes it.
func (account *Account) SetSMTPHook(hook SMTPHook) {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.smtpHook = hook
}

// FailSMTPStep sets a hook that returns err at failingStep.
func (account *Account) FailSMTPStep(failingStep SMTPStep, err error) {
	account.SetSMTPHook(func(step SMTPStep) error {
		if step == failingStep {
			return err
		}
		return nil
	})
}

// EnableSentCopies makes each submission store its own copy in Sent, as Gmail and Outlook do.
func (account *Account) EnableSentCopies() {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.storesSentCopy = true
}

// ListSubmissions returns what the account has sent, oldest first.
func (account *Account) ListSubmissions() []Submission {
	return slices.Clone(account.getSMTPState().submissions)
}

func (account *Account) getSMTPState() smtpState {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	return account.smtpState
}

func (account *Account) recordSubmission(submission Submission) {
	account.mutex.Lock()
	defer account.mutex.Unlock()
	account.submissions = append(account.submissions, submission)
}
