package ingest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
)

func TestVacuumGivesThePlannerStatistics(t *testing.T) {
	f := newFixture(t)
	f.importEmails(imap.RoleInbox, firstEmail)

	require.NoError(t, f.VacuumThreadTables(t.Context()))

	var tableNames []string
	require.NoError(t, f.DB.Raw("SELECT DISTINCT tablename FROM pg_stats").Scan(&tableNames).Error)
	assert.Subset(t, tableNames, []string{"threads", "thread_participants", "search_documents"})
}
