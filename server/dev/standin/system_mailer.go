package standin

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"dunlin/server/internal/mail"
)

var (
	signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)
	magicLinkPattern  = regexp.MustCompile(`https?://\S+/auth/link\S+`)
)

// SystemMailer keeps system emails in memory instead of sending them.
type SystemMailer struct {
	// OnSend, if set, is called with each email.
	OnSend func(mail.SystemEmail)

	mutex   sync.Mutex
	emails  []mail.SystemEmail
	failure error
}

// SendSystemEmail implements mail.SystemMailer.
func (mailer *SystemMailer) SendSystemEmail(_ context.Context, email mail.SystemEmail) error {
	mailer.mutex.Lock()
	defer mailer.mutex.Unlock()
	if mailer.failure != nil {
		return mailer.failure
	}
	mailer.emails = append(mailer.emails, email)
	if mailer.OnSend != nil {
		mailer.OnSend(email)
	}
	return nil
}

// SetFailure makes every later send return failure; nil restores delivery.
func (mailer *SystemMailer) SetFailure(failure error) {
	mailer.mutex.Lock()
	defer mailer.mutex.Unlock()
	mailer.failure = failure
}

// FindLastEmail returns the newest email to address.
func (mailer *SystemMailer) FindLastEmail(address string) (email mail.SystemEmail, isFound bool) {
	mailer.mutex.Lock()
	defer mailer.mutex.Unlock()
	for _, email := range slices.Backward(mailer.emails) {
		if email.To == address {
			return email, true
		}
	}
	return mail.SystemEmail{}, false
}

// ExtractSignInCode returns the first 6-digit number in an email's text part.
func ExtractSignInCode(text string) string { return signInCodePattern.FindString(text) }

// ExtractMagicLink returns the magic link in an email's text part, or "" for other emails.
func ExtractMagicLink(text string) string { return magicLinkPattern.FindString(text) }
