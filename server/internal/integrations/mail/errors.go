package mail

import (
	"errors"
	"fmt"

	"github.com/emersion/go-smtp"
)

// ErrRecipientRefused marks the one failure that a retry cannot fix. Any other, such as a wrong SMTP password, may be
// corrected while the mail is still useful.
var ErrRecipientRefused = errors.New("the SMTP server permanently refused the recipient")

func markRecipientRefusal(err error) error {
	if refusal, isRefusal := errors.AsType[*smtp.SMTPError](err); isRefusal && !refusal.Temporary() {
		return errors.Join(ErrRecipientRefused, err)
	}
	return err
}

// RedactError returns err in a form that may be logged. The text of an SMTP reply often quotes the recipient.
func RedactError(err error) error {
	if refusal, isRefusal := errors.AsType[*smtp.SMTPError](err); isRefusal {
		return fmt.Errorf("SMTP server replied with code %d", refusal.Code)
	}
	return err
}
