package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err means that PostgreSQL is unreachable, overloaded or shutting down, or that a
// migration has just changed a table of the transaction.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		class := serverError.Code[:2]
		return class == "08" || class == "53" || class == "57" || isOutdatedStatement(err)
	}
	// pgx returns the socket's own error when the server dies under an open connection.
	_, isSocketError := errors.AsType[*net.OpError](err)
	return isSocketError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn)
}

// isOutdatedStatement reports the refusal of a prepared `SELECT *` whose table now has other columns.
func isOutdatedStatement(err error) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && serverError.Routine == "RevalidateCachedQuery"
}

// RedactError returns the text of err for a log, without PostgreSQL's message, which can quote bound values.
func RedactError(err error) string {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	// Messages of classes 23 (constraints) and 42 (unknown objects) name identifiers only, except for syntax errors.
	if !isServerError || strings.HasPrefix(serverError.Code, "23") ||
		(strings.HasPrefix(serverError.Code, "42") && serverError.Code != syntaxErrorCode) {
		return err.Error()
	}
	return strings.ReplaceAll(err.Error(), serverError.Message, "raised in "+serverError.Routine)
}

const syntaxErrorCode = "42601"
