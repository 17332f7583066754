package mail

import "context"

// SystemEmail is mail from Dunlin itself, such as a sign-in code.
type SystemEmail struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// SystemMailer sends a SystemEmail from the deployer's address.
type SystemMailer interface {
	SendSystemEmail(ctx context.Context, email SystemEmail) error
}
