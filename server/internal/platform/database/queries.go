package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ForUpdate is a scope that locks the selected rows until the transaction ends. It does not block
// inserts of rows that reference them.
func ForUpdate(db *gorm.DB) *gorm.DB {
	return db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// LockName holds a lock on name until the transaction ends, for work that has no row to lock.
func LockName(tx *gorm.DB, name string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

// PluckIDs returns the id column of the rows that query selects.
func PluckIDs(query *gorm.DB) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	result := query.Pluck("id", &ids)
	if result.Error != nil {
		return nil, fmt.Errorf("list IDs of %s: %w", result.Statement.Table, result.Error)
	}
	return ids, nil
}
