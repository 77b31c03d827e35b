package geo

import "errors"

func newInvalidParameterError(parameter, requirement string) error {
	return errors.New(parameter + " " + requirement)
}
