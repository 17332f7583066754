package smtp_test

import (
	"bytes"
	"testing"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail/smtp"
)

var shortContent = []byte("Subject: Hello\r\n\r\n.\r\nA line that follows a single dot.\r\n")

func (provider provider) submit(t *testing.T, content []byte, recipients ...string) error {
	t.Helper()
	session, err := smtp.OpenSession(t.Context(), provider.NewDialer(), provider.account.GetSMTPEndpoint())
	require.NoError(t, err)
	defer session.Close()
	return session.Submit(smtp.Envelope{Sender: provider.account.Address, Recipients: recipients}, content)
}

func requireFailure(t *testing.T, expected smtp.Failure, err error) *smtp.SubmissionError {
	t.Helper()
	var submissionError *smtp.SubmissionError
	require.ErrorAs(t, err, &submissionError)
	require.Equal(t, expected, submissionError.Failure, "%v", err)
	return submissionError
}

func TestSubmitDeliversTheExactBytes(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	require.NoError(t, provider.submit(t, shortContent, "priya@client.example", "δοκιμή@client.example"))

	expected := mailserver.Submission{
		Sender:     "mara@studio.example",
		Recipients: []string{"priya@client.example", "δοκιμή@client.example"},
		Raw:        shortContent,
	}
	assert.Equal(t, []mailserver.Submission{expected}, provider.account.ListSubmissions())
}

func TestSubmitNamesEachRejectedRecipientAndDeliversToNobody(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	err := provider.submit(t, shortContent, "rejected1@client.example", "priya@client.example", "rejected2@client.example")

	rejection := requireFailure(t, smtp.FailureRecipientRejected, err)
	assert.Equal(t, []string{"rejected1@client.example", "rejected2@client.example"}, rejection.RejectedRecipients)
	assert.Empty(t, provider.account.ListSubmissions())
}

func TestSubmitClassifiesAFailureByStepAndReply(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	busy := newReply(451, gosmtp.EnhancedCode{4, 3, 0}, "Try again later")
	spam := newReply(554, gosmtp.EnhancedCode{5, 7, 1}, "Message refused")
	tooLarge := newReply(552, gosmtp.EnhancedCode{5, 3, 4}, "Message size exceeds fixed limit")
	dailyLimit := newReply(550, gosmtp.EnhancedCode{5, 4, 5}, "Daily user sending limit exceeded")
	for name, testCase := range map[string]struct {
		step     mailserver.SMTPStep
		reply    error
		expected smtp.Failure
	}{
		"connection cut at MAIL FROM":   {mailserver.SMTPStepMailFrom, mailserver.ErrDropConnection, smtp.FailureTemporary},
		"connection cut at RCPT TO":     {mailserver.SMTPStepRcptTo, mailserver.ErrDropConnection, smtp.FailureTemporary},
		"connection cut after the data": {mailserver.SMTPStepEndOfData, mailserver.ErrDropConnection, smtp.FailureOutcomeUnknown},
		"4xx for a recipient":           {mailserver.SMTPStepRcptTo, busy, smtp.FailureTemporary},
		"4xx after the data":            {mailserver.SMTPStepEndOfData, busy, smtp.FailureTemporary},
		"5xx for the sender":            {mailserver.SMTPStepMailFrom, spam, smtp.FailureMessageRejected},
		"5xx after the data":            {mailserver.SMTPStepEndOfData, spam, smtp.FailureMessageRejected},
		"limit below advertised SIZE":   {mailserver.SMTPStepEndOfData, tooLarge, smtp.FailureMessageTooLarge},
		"daily limit":                   {mailserver.SMTPStepRcptTo, dailyLimit, smtp.FailureQuotaExceeded},
	} {
		t.Run(name, func(t *testing.T) {
			provider.account.FailSMTPStep(testCase.step, testCase.reply)

			_ = requireFailure(t, testCase.expected, provider.submit(t, shortContent, "priya@client.example"))
		})
	}
}

func TestConnectionCutDuringALongTransferIsTemporary(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	provider.account.FailSMTPStep(mailserver.SMTPStepDuringData, mailserver.ErrDropConnection)
	largerThanSocketBuffers := bytes.Repeat([]byte("0123456789012345678901234567\r\n"), 1_000_000)

	_ = requireFailure(t, smtp.FailureTemporary, provider.submit(t, largerThanSocketBuffers, "priya@client.example"))
}

func TestSubmitRefusesAMessageOverTheAdvertisedSizeBeforeTheTransfer(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	provider.account.FailSMTPStep(mailserver.SMTPStepMailFrom, mailserver.ErrDropConnection)

	_ = requireFailure(t, smtp.FailureMessageTooLarge, provider.submit(t, make([]byte, 36_000_000), "priya@client.example"))
}
