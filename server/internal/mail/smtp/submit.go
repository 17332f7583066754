package smtp

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode"
)

const (
	commandTimeout = time.Minute
	// dataTimeout covers the transfer and the final reply (RFC 5321 section 4.5.3.2.6).
	dataTimeout = 10 * time.Minute
)

// Envelope holds the addresses of MAIL FROM and RCPT TO.
type Envelope struct {
	Sender     string
	Recipients []string
}

// Submit delivers content to all of the envelope's recipients or to none.
// A failure is a *SubmissionError, after which the session must be closed.
func (session *Session) Submit(envelope Envelope, content []byte) error {
	_, sizeParameter := session.client.Extension("SIZE")
	if maxSize, _ := strconv.Atoi(sizeParameter); maxSize > 0 && len(content) > maxSize {
		err := fmt.Errorf("%d bytes exceed the server's SIZE of %d", len(content), maxSize)
		return &SubmissionError{Failure: FailureMessageTooLarge, Err: err}
	}
	// A needless SMTPUTF8 makes some relays bounce mail to servers that lack the extension.
	session.client.SkipSMTPUTF8(!containsNonASCII(envelope.Sender) && !slices.ContainsFunc(envelope.Recipients, containsNonASCII))

	if err := session.sendAddress(session.client.Mail, envelope.Sender); err != nil {
		return newSubmissionError("MAIL FROM", err)
	}
	if err := session.sendRecipients(envelope.Recipients); err != nil {
		return err
	}
	return session.sendData(content)
}

func (session *Session) sendAddress(command func(path string) error, address string) error {
	if err := session.client.UpdateDeadline(commandTimeout); err != nil {
		return err
	}
	return command("<" + address + ">")
}

// sendRecipients continues after a rejection, so that the error names every rejected recipient.
func (session *Session) sendRecipients(recipients []string) error {
	rejection := &SubmissionError{Failure: FailureRecipientRejected}
	for _, recipient := range recipients {
		err := session.sendAddress(session.client.Rcpt, recipient)
		if err == nil {
			continue
		}
		recipientReply := getReply(err)
		if !recipientReply.isPermanent() || recipientReply.isQuotaExceeded() {
			return newSubmissionError("RCPT TO", err)
		}
		rejection.RejectedRecipients = append(rejection.RejectedRecipients, recipient)
		// The reply's text usually repeats the address, which must stay out of the log.
		rejection.Err = fmt.Errorf("SMTP RCPT TO: reply code %d", recipientReply.code)
	}
	if rejection.Err != nil {
		return rejection
	}
	return nil
}

func (session *Session) sendData(content []byte) error {
	writer, err := session.client.Data()
	if err != nil {
		return newSubmissionError("DATA", err)
	}
	if err := session.client.UpdateDeadline(dataTimeout); err != nil {
		return newSubmissionError("DATA", err)
	}
	if _, err := writer.Write(content); err != nil {
		// Any further command would first terminate the data, and so deliver a truncated message.
		_ = session.connection.Close()
		return newSubmissionError("message transfer", err)
	}
	err = writer.Close()
	switch {
	case err == nil:
		return nil
	case getReply(err).isNegative():
		return newSubmissionError("end of data", err)
	default:
		return &SubmissionError{Failure: FailureOutcomeUnknown, Err: fmt.Errorf("SMTP end of data: %w", err)}
	}
}

func containsNonASCII(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII })
}
