package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes.
const (
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
)

// IsInvalidText reports whether PostgreSQL rejected a value for a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == characterNotInRepertoire || pgError.Code == untranslatableCharacter)
}

// IsUnreachable reports whether err is a failure to connect to PostgreSQL.
func IsUnreachable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isConnectError
}
