package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsConstraintViolation reports whether PostgreSQL refused a statement because of the named constraint.
func IsConstraintViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}
