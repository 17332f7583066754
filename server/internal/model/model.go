// Package model holds the GORM models that several domain packages share, and the access scopes.
// A table that one package alone uses has its model in that package.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, which keeps primary key inserts at the end of the index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
