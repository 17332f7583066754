package harness

import (
	"slices"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"
)

// ListTablesContaining searches every column of every table for text, ignoring case.
func (h *Harness) ListTablesContaining(text string) []string {
	h.T.Helper()
	tables, err := h.DB.Migrator().GetTables()
	require.NoError(h.T, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		var hasMatch bool
		query := "SELECT EXISTS (SELECT FROM ? AS entry WHERE strpos(lower(entry::text), lower(?)) > 0)"
		require.NoError(h.T, h.DB.Raw(query, clause.Table{Name: table}, text).Scan(&hasMatch).Error)
		return !hasMatch
	})
}
