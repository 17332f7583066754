package queue

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// A lease expires by PostgreSQL's clock, which all processes share.
const (
	leaseDuration      = 12 * time.Second
	leaseRenewInterval = 4 * time.Second
)

// errLeaseLost is the cancellation cause of work whose lease could not be renewed.
var errLeaseLost = errors.New("lease lost")

// RunWithLease runs work unless another call, in any process, holds the lease on (taskType, id);
// then it returns nil at once. A crashed holder's lease expires within 12 seconds, whereas asynq
// alone needs 1 to 2 minutes to notice the crash.
func RunWithLease(ctx context.Context, db *gorm.DB, taskType TaskType, id uuid.UUID, work func(context.Context) error) error {
	held := lease{db: db, name: getLeasePrefix(taskType) + id.String(), holderID: uuid.New()}
	if isAcquired, err := held.acquire(ctx); err != nil || !isAcquired {
		return err
	}

	workCtx, cancel := context.WithCancelCause(ctx)
	var renewal sync.WaitGroup
	renewal.Go(func() { cancel(held.renewUntilDone(workCtx)) })
	defer func() {
		cancel(nil)
		renewal.Wait()
		held.release(ctx)
	}()
	return work(workCtx)
}

// WithoutLease is a scope for FindDue queries that skips rows whose idColumn has a live lease.
func WithoutLease(taskType TaskType, idColumn string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(
			"NOT EXISTS (SELECT FROM leases WHERE leases.name = ? || ?::text AND leases.expires_at > now())",
			getLeasePrefix(taskType), gorm.Expr(idColumn),
		)
	}
}

func getLeasePrefix(taskType TaskType) string { return taskType.Name + ":" }

type lease struct {
	db       *gorm.DB
	name     string
	holderID uuid.UUID
}

func (l lease) acquire(ctx context.Context) (bool, error) {
	if isAcquired, err := l.insertRow(ctx); err != nil || isAcquired {
		return isAcquired, err
	}
	// Deleting every expired lease also removes those of rows that no longer exist.
	if err := l.db.WithContext(ctx).Exec(`
		DELETE FROM leases WHERE name IN (SELECT name FROM leases WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)`,
	).Error; err != nil {
		return false, fmt.Errorf("delete expired leases: %w", err)
	}
	return l.insertRow(ctx)
}

func (l lease) insertRow(ctx context.Context) (isInserted bool, err error) {
	result := l.db.WithContext(ctx).Exec(
		"INSERT INTO leases VALUES (?, ?, now() + make_interval(secs => ?)) ON CONFLICT DO NOTHING",
		l.name, l.holderID, leaseDuration.Seconds(),
	)
	if result.Error != nil {
		return false, fmt.Errorf("acquire lease %q: %w", l.name, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// renewUntilDone gives each renewal only the time that the lease has left, so that work stops
// before another process can take over.
func (l lease) renewUntilDone(ctx context.Context) error {
	ticker := time.NewTicker(leaseRenewInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
		renewCtx, cancel := context.WithTimeout(ctx, leaseDuration-leaseRenewInterval)
		result := l.db.WithContext(renewCtx).Exec(
			"UPDATE leases SET expires_at = now() + make_interval(secs => ?) WHERE name = ? AND holder_id = ?",
			leaseDuration.Seconds(), l.name, l.holderID,
		)
		cancel()
		if result.RowsAffected == 0 {
			return errors.Join(fmt.Errorf("renew lease %q: %w", l.name, errLeaseLost), result.Error)
		}
	}
}

// release ignores a failure, because the lease then expires by itself.
func (l lease) release(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseRenewInterval)
	defer cancel()
	l.db.WithContext(ctx).Exec("DELETE FROM leases WHERE name = ? AND holder_id = ?", l.name, l.holderID)
}
