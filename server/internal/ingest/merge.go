package ingest

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// tablesWithThreadID are moved to the surviving thread of a merge. thread_participants is derived anew.
var tablesWithThreadID = []string{
	"activities", "comments", "drafts", "messages", "notifications", "search_documents", "thread_aliases", "thread_keys",
}

// mergeThreads keeps the locked thread with the newest message, whose triage and follow-up are the
// current ones, and returns its ID.
func (update *mailboxUpdate) mergeThreads(threadIDs []uuid.UUID) (uuid.UUID, error) {
	threads := sliceutil.Map(threadIDs, func(id uuid.UUID) *threadUpdate { return update.threads[id] })
	slices.SortFunc(threads, compareNewestFirst)
	survivor := threads[0]
	for _, absorbed := range threads[1:] {
		inheritUserState(&survivor.Thread, absorbed.Thread)
		inheritTriage(&survivor.Thread, absorbed.Thread, update.now)
		if err := update.replaceThread(absorbed.ID, survivor.ID); err != nil {
			return uuid.Nil, fmt.Errorf("merge thread %s into %s: %w", absorbed.ID, survivor.ID, err)
		}
	}
	return survivor.ID, nil
}

func (update *mailboxUpdate) replaceThread(absorbedID, survivorID uuid.UUID) error {
	// This stronger lock waits for a comment that is being inserted, which the delete would cascade to.
	absorbed := model.Thread{ID: absorbedID}
	if err := update.tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&absorbed).Error; err != nil {
		return err
	}
	for _, table := range tablesWithThreadID {
		if err := update.tx.Table(table).Where("thread_id = ?", absorbedID).Update("thread_id", survivorID).Error; err != nil {
			return fmt.Errorf("update %s: %w", table, err)
		}
	}
	if err := update.tx.Delete(&absorbed).Error; err != nil {
		return err
	}
	delete(update.threads, absorbedID)
	update.changedThreadIDs = append(update.changedThreadIDs, absorbedID)
	return update.tx.Create(&model.ThreadAlias{ID: absorbedID, ThreadID: survivorID}).Error
}

func inheritUserState(survivor *model.Thread, absorbed model.Thread) {
	survivor.AssigneeUserID = cmp.Or(survivor.AssigneeUserID, absorbed.AssigneeUserID)
	if absorbed.IsCategoryManual && !survivor.IsCategoryManual {
		survivor.Category, survivor.IsCategoryManual = absorbed.Category, true
	}
	if absorbed.IsPriorityManual && !survivor.IsPriorityManual {
		survivor.Priority, survivor.IsPriorityManual = absorbed.Priority, true
		survivor.PriorityReason, survivor.IsPriorityFromRule = absorbed.PriorityReason, false
	}
	if absorbed.Status == model.ThreadStatusSnoozed && !isInInbox(survivor.Status) {
		survivor.Status, survivor.SnoozeUntil = absorbed.Status, absorbed.SnoozeUntil
	}
}

// inheritTriage keeps mail that was, or was about to be, triaged from ending up without triage.
func inheritTriage(survivor *model.Thread, absorbed model.Thread, now time.Time) {
	losesTriage := survivor.TriageState == model.TriageStateDeferred && absorbed.TriageState != model.TriageStateDeferred
	if losesTriage || absorbed.TriageState == model.TriageStatePending {
		survivor.TriageState, survivor.TriageDueAt = model.TriageStatePending, &now
	}
}

func compareNewestFirst(left, right *threadUpdate) int {
	return cmp.Or(right.LastMessageAt.Compare(left.LastMessageAt), slices.Compare(right.ID[:], left.ID[:]))
}
