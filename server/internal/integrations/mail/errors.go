package mail

import (
	"errors"
	"fmt"

	"github.com/emersion/go-smtp"
)

// IsPermanentRefusal reports whether err is an SMTP reply that a retry would receive again.
func IsPermanentRefusal(err error) bool {
	refusal, isRefusal := errors.AsType[*smtp.SMTPError](err)
	return isRefusal && !refusal.Temporary()
}

// RedactError returns err in a form that may be logged. The text of an SMTP reply often quotes the recipient.
func RedactError(err error) error {
	if refusal, isRefusal := errors.AsType[*smtp.SMTPError](err); isRefusal {
		return fmt.Errorf("SMTP server replied with code %d", refusal.Code)
	}
	return err
}
