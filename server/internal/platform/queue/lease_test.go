package queue_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/platform/queue"
	"dunlin/server/test/testinfra"
)

func TestRunWithLease(t *testing.T) {
	db := testinfra.New(t).DB
	tryRun := func(id uuid.UUID, work func()) (hasRun bool) {
		require.NoError(t, queue.RunWithLease(t.Context(), db, queue.WatchMailbox, id, func(context.Context) error {
			hasRun = true
			work()
			return nil
		}))
		return hasRun
	}

	t.Run("skips work while the lease is held", func(t *testing.T) {
		id := uuid.New()
		assert.True(t, tryRun(id, func() { assert.False(t, tryRun(id, func() {})) }))
	})
	t.Run("releases the lease on return", func(t *testing.T) {
		id := uuid.New()
		tryRun(id, func() {})
		assert.True(t, tryRun(id, func() {}))
	})
	t.Run("takes over an expired lease", func(t *testing.T) {
		id := uuid.New()
		assert.True(t, tryRun(id, func() {
			require.NoError(t, db.Exec("UPDATE leases SET expires_at = now()").Error)
			assert.True(t, tryRun(id, func() {}))
		}))
	})
}
