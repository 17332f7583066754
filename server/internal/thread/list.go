package thread

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/search"
)

const (
	defaultPageSize = 50
	newestFirst     = "listed_at DESC, id DESC"
)

// Page is one page of a list. NextCursor is empty on the last one.
type Page struct {
	Threads    []model.Thread
	NextCursor string
}

// ListThreads returns the threads that match every given filter, newest first.
func (service *Service) ListThreads(ctx context.Context, userID uuid.UUID, params api.ListThreadsParams) (Page, error) {
	selection, err := service.selectThreads(ctx, userID, params)
	if err != nil || len(selection.mailboxIDs) == 0 {
		return Page{}, err
	}
	pageSize := defaultPageSize
	if params.Limit != nil {
		pageSize = *params.Limit
	}

	// One extra row tells whether another page follows.
	var threads []model.Thread
	if params.Query != nil && strings.TrimSpace(*params.Query) != "" {
		threads, err = selection.searchThreads(search.ParseQuery(*params.Query), pageSize+1)
	} else {
		err = selection.queryNewest(pageSize + 1).Find(&threads).Error
	}
	if err != nil {
		return Page{}, fmt.Errorf("list threads of user %s: %w", userID, err)
	}
	if len(threads) <= pageSize {
		return Page{Threads: threads}, nil
	}
	return Page{Threads: threads[:pageSize], NextCursor: encodeCursor(threads[pageSize-1])}, nil
}

// selection is the set of threads that pass the filters and follow the cursor.
type selection struct {
	db         *gorm.DB
	mailboxIDs []uuid.UUID
	// filtered has every condition except the one on mailboxIDs.
	filtered *gorm.DB
}

func (service *Service) selectThreads(ctx context.Context, userID uuid.UUID, params api.ListThreadsParams) (selection, error) {
	db := service.DB.WithContext(ctx)
	filtered := queryFilteredThreads(db, userID, params, service.Clock.Now())
	if params.Cursor != nil {
		listedAt, threadID, err := decodeCursor(*params.Cursor)
		if err != nil {
			return selection{}, err
		}
		filtered = filtered.Where("(listed_at, id) < (?, ?)", listedAt, threadID).Session(&gorm.Session{})
	}
	mailboxIDs, err := listMailboxIDs(db, userID, params)
	return selection{db: db, mailboxIDs: mailboxIDs, filtered: filtered}, err
}

// queryNewest merges one ordered index range per mailbox. With "mailbox_id IN" PostgreSQL would
// sort all their threads.
func (selection selection) queryNewest(limit int) *gorm.DB {
	ranges := make([]any, len(selection.mailboxIDs))
	for index, mailboxID := range selection.mailboxIDs {
		ranges[index] = selection.filtered.Where("mailbox_id = ?", mailboxID).Order(newestFirst).Limit(limit)
	}
	return selection.db.Table("(?) AS threads", repeatExpression("(?)", " UNION ALL ", ranges)).Order(newestFirst).Limit(limit)
}

// repeatExpression repeats an SQL expression that has one placeholder, binding each of values in turn.
func repeatExpression[T any](expression, separator string, values []T) clause.Expr {
	arguments := make([]any, len(values))
	for index, value := range values {
		arguments[index] = value
	}
	return gorm.Expr(strings.Join(slices.Repeat([]string{expression}, len(values)), separator), arguments...)
}
