package cursor

import "errors"

func newInvalidCursorError() error {
	return errors.New("cursor must be the nextCursor of the same list")
}
