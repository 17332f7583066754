package mailsync

import (
	"context"
	"slices"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/queue"
)

const (
	// pageSize is the number of UIDs in one IMAP command.
	pageSize     = 250
	maxBatchSize = 2 << 20
	// maxBatchesInFlight lets a stage run ahead, because batches of equal size differ in what they cost it.
	maxBatchesInFlight = 6
	// maxBytesInFlight admits a larger message only when it is alone.
	maxBytesInFlight = maxBatchesInFlight * maxBatchSize
	// batchesPerIndexFlush is large, because a term costs one index update per flush however often it occurs.
	batchesPerIndexFlush = 100
)

// download is a pipeline whose three stages overlap: fetch, prepare (parse and upload) and store.
// Batches are stored in the order in which they were fetched.
type download struct {
	*session
	source *imapMailbox
	// afterBatch runs after each commit.
	afterBatch func() error

	bytesInFlight *semaphore.Weighted
	fetched       chan fetchedBatch
	prepared      chan preparedBatch
}

type fetchedBatch struct {
	messages     []ingest.FetchedMessage
	reservedSize int64
}

type preparedBatch struct {
	ingest.Batch
	reservedSize int64
}

// newDownload returns a download from source, which must be selected, for one call of run.
func (session *session) newDownload(source *imapMailbox) *download {
	return &download{
		session:       session,
		source:        source,
		afterBatch:    func() error { return nil },
		bytesInFlight: semaphore.NewWeighted(maxBytesInFlight),
		fetched:       make(chan fetchedBatch, maxBatchesInFlight),
		prepared:      make(chan preparedBatch, maxBatchesInFlight),
	}
}

// run stores the messages with uids, which are either all backlog or all new mail.
func (download *download) run(ctx context.Context, uids []imap.UID) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return download.prepareBatches(ctx) })
	group.Go(func() error { return download.storeBatches(ctx) })

	var fetchErr error
	for page := range slices.Chunk(uids, pageSize) {
		if fetchErr = download.fetchPage(ctx, page); fetchErr != nil {
			break
		}
	}
	// What was fetched before a fault is still stored, so a provider that throttles loses no progress.
	close(download.fetched)
	if err := group.Wait(); err != nil {
		return err
	}
	return fetchErr
}

func (download *download) prepareBatches(ctx context.Context) error {
	defer close(download.prepared)
	for fetched := range download.fetched {
		isBacklog := fetched.messages[0].UID < download.source.BacklogUID
		batch, err := download.ingest.PrepareBatch(ctx, download.source.IMAPMailbox, fetched.messages, isBacklog)
		if err != nil {
			return err
		}
		if err := sendOrCancel(ctx, download.prepared, preparedBatch{batch, fetched.reservedSize}); err != nil {
			return err
		}
	}
	return nil
}

func (download *download) storeBatches(ctx context.Context) error {
	for prepared := range download.prepared {
		if err := download.ingest.StoreBatch(ctx, prepared.Batch); err != nil {
			return err
		}
		download.bytesInFlight.Release(prepared.reservedSize)
		download.indexFlushLimiter.Do(func() { download.Queue.Enqueue(ctx, queue.FlushSearchIndex, download.mailbox.ID) })
		if err := download.afterBatch(); err != nil {
			return err
		}
	}
	return nil
}

func sendOrCancel[Value any](ctx context.Context, channel chan<- Value, value Value) error {
	select {
	case channel <- value:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
