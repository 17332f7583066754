package thread_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/test/testinfra"
)

func TestUpdateThatWaitsForAMergeAppliesToTheSurvivingThread(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	threads := fixture.createThreads(model.Thread{Subject: "survivor"}, model.Thread{Subject: "absorbed"})
	merge := fixture.service.DB.WithContext(t.Context()).Begin()
	require.NoError(t, merge.Create(&model.ThreadAlias{ID: threads[1].ID, ThreadID: threads[0].ID}).Error)
	require.NoError(t, merge.Delete(&threads[1]).Error)

	var update errgroup.Group
	update.Go(func() error {
		_, err := fixture.service.UpdateThread(t.Context(), fixture.userID, threads[1].ID, api.ThreadUpdate{Category: new(api.CategoryFinance)})
		return err
	})
	testinfra.WaitUntil(t, "the update waits for the row lock", func() (isWaiting bool) {
		query := "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		require.NoError(t, fixture.service.DB.Raw(query).Scan(&isWaiting).Error)
		return isWaiting
	})
	require.NoError(t, merge.Commit().Error)

	require.NoError(t, update.Wait())
	assert.Equal(t, []string{"survivor"}, fixture.listSubjects(api.ListThreadsParams{Category: new(api.CategoryFinance)}))
}
