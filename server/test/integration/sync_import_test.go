package integration

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/harness"
	"dunlin/server/test/syncsuite"
	"dunlin/server/test/testinfra"
)

const (
	importMessageCount = 120
	// firstPageFetchCount downloads bring the first 100 messages; the import task fetches the rest.
	firstPageFetchCount = 4
)

func newImportFixture(t *testing.T) *syncFixture {
	t.Parallel()
	f := newSyncFixture(t, harness.Start(t, func(h *harness.Harness) {
		h.Config.Ingest.BackfillLimit = 0
		h.Config.Worker.FirstSyncConcurrency = 1
	}))
	for index := range importMessageCount {
		date := f.Harness.Clock.Now().Add(time.Duration(index-importMessageCount) * time.Minute)
		f.Harness.AppendEmail(f.account, mailserver.Inbox, harness.Email{Subject: fmt.Sprint("Email ", index+1), Date: date})
	}
	return f
}

// startStalledImport returns while the provider withholds everything after the first page.
func (f *syncFixture) startStalledImport() {
	resumed := make(chan struct{})
	f.T.Cleanup(func() { close(resumed) })
	f.interceptCommand("FETCH BODY", func(callNumber int) error {
		if callNumber == firstPageFetchCount+1 {
			<-resumed
		}
		return nil
	})
	f.StartFirstSync()
	testinfra.WaitUntil(f.T, "the import stalls", func() bool { return f.countCommands("FETCH BODY") > firstPageFetchCount })
}

func TestFirstSyncShowsTheNewestMailFirstWithItsProgress(t *testing.T) {
	f := newImportFixture(t)

	f.startStalledImport()

	threads := f.ListThreads("")
	require.Len(t, threads, 100)
	assert.Equal(t, "Email 120", threads[0].Subject)
	expected := api.SyncProgress{SyncedCount: 100, TotalCount: importMessageCount}
	assert.Equal(t, &expected, f.WaitForSyncState(f.MailboxID, api.SyncStateSyncing).SyncProgress)
}

func TestFirstSyncDoesNotDelayNewMail(t *testing.T) {
	f := newImportFixture(t)
	f.startStalledImport()

	f.OtherClient.AppendEmail(mailserver.Inbox, harness.Email{Subject: syncsuite.Subject})

	f.WaitForThread(syncsuite.Subject)
}

func TestFirstSyncDoesNotDelayTheUsersChanges(t *testing.T) {
	f := newImportFixture(t)
	f.startStalledImport()

	f.SetStatus(f.WaitForThread("Email 120"), api.ThreadStatusArchived)

	f.OtherClient.WaitForMessageCount(mailserver.Archive, 1)
}

func TestFirstSyncDoesNotDelayTheFirstPageOfAnotherMailbox(t *testing.T) {
	f := newImportFixture(t)
	f.startStalledImport()
	other := newSyncFixture(t, f.Harness)
	other.OtherClient.AppendEmail(mailserver.Inbox, harness.Email{Subject: syncsuite.Subject})

	other.StartFirstSync()

	other.WaitForThread(syncsuite.Subject)
}

func TestFirstSyncResumesAfterARestart(t *testing.T) {
	f := newImportFixture(t)
	f.startStalledImport()

	f.Harness.StopServer()
	f.Harness.StartServer()

	f.WaitForSyncState(f.MailboxID, api.SyncStateOk)
	assert.Len(t, f.ListThreads(""), importMessageCount)
	assert.Equal(t, firstPageFetchCount+2, f.countCommands("FETCH BODY"))
}

func TestFirstSyncResumesAfterADroppedConnection(t *testing.T) {
	f := newImportFixture(t)
	f.dropConnectionAt("FETCH BODY", 2)

	f.Connect()

	assert.Len(t, f.ListThreads(""), importMessageCount)
}
