// Package comment holds a team thread's internal timeline. The Comment model lives here rather than
// in package model, and a lint rule keeps the sending and AI packages from importing it.
package comment

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/queue"
)

// isNotDeleted leaves a deleted account out of a preload, also before its row is purged.
const isNotDeleted = "deletion_requested_at IS NULL"

// Comment is an internal note on a team thread. Author is nil for a former member.
type Comment struct {
	ID           uuid.UUID
	ThreadID     uuid.UUID
	AuthorUserID *uuid.UUID
	Text         string
	CreatedAt    time.Time

	Author *model.User `gorm:"foreignKey:AuthorUserID"`
}

// Service implements comments, activities and typing announcements.
type Service struct {
	platform.Infrastructure
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure) *Service {
	return &Service{Infrastructure: infrastructure}
}

// ListComments returns a thread's comments, oldest first.
func (service *Service) ListComments(ctx context.Context, userID, threadID uuid.UUID) ([]Comment, error) {
	return listTimelineEntries[Comment](service.DB.WithContext(ctx), userID, threadID, "Author")
}

// ListActivities returns a thread's assignments and sent replies, oldest first.
func (service *Service) ListActivities(ctx context.Context, userID, threadID uuid.UUID) ([]model.Activity, error) {
	return listTimelineEntries[model.Activity](service.DB.WithContext(ctx), userID, threadID, "Actor", "Assignee")
}

func listTimelineEntries[Entry any](db *gorm.DB, userID, threadID uuid.UUID, userAssociations ...string) ([]Entry, error) {
	thread, err := model.FindAccessibleThread(db, userID, threadID)
	if err != nil {
		return nil, err
	}
	query := db.Where("thread_id = ?", thread.ID).Order("created_at, id")
	for _, association := range userAssociations {
		query = query.Preload(association, isNotDeleted)
	}
	var entries []Entry
	if err := query.Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list timeline of thread %s: %w", thread.ID, err)
	}
	return entries, nil
}

// CreateComment adds a comment and notifies the mentioned members. With request.ID it is safe to repeat.
func (service *Service) CreateComment(ctx context.Context, userID, threadID uuid.UUID, request api.CommentInput) (Comment, error) {
	db := service.DB.WithContext(ctx)
	thread, teammateIDs, err := findTeamThread(db, userID, threadID)
	if err != nil {
		return Comment{}, err
	}
	comment := Comment{ID: model.NewID(), ThreadID: thread.ID, AuthorUserID: &userID, Text: strings.TrimSpace(request.Text)}
	if comment.Text == "" {
		return Comment{}, apperror.NewInvalidField("text", api.ErrorCodeRequired, "must not be blank")
	}
	if request.ID != nil {
		comment.ID = *request.ID
	}
	mentionedIDs := slices.DeleteFunc(teammateIDs, func(id uuid.UUID) bool { return !slices.Contains(request.MentionedUserIDs, id) })
	if err := db.Transaction(func(tx *gorm.DB) error { return storeComment(tx, thread, &comment, mentionedIDs) }); err != nil {
		return Comment{}, fmt.Errorf("create comment on thread %s: %w", thread.ID, err)
	}

	service.Events.PublishCommentsChanged(ctx, thread)
	if len(mentionedIDs) > 0 {
		service.Queue.Enqueue(ctx, queue.DeliverNotifications, comment.ID)
	}
	return comment, nil
}

func storeComment(tx *gorm.DB, thread model.Thread, comment *Comment, mentionedIDs []uuid.UUID) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(comment).Error; err != nil {
		return err
	}
	// The conditions reject an ID that belongs to another author's or another thread's comment.
	err := tx.Preload("Author").Take(comment, "id = ? AND thread_id = ? AND author_user_id = ?", comment.ID, thread.ID, comment.AuthorUserID).Error
	if err != nil {
		return err
	}
	return model.CreateNotifications(tx, model.Notification{
		Kind:        model.NotificationKindMentioned,
		CauseID:     comment.ID,
		MailboxID:   thread.MailboxID,
		ThreadID:    &thread.ID,
		ActorUserID: comment.AuthorUserID,
	}, mentionedIDs...)
}

// AnnounceTyping tells the other members that userID is writing a reply.
func (service *Service) AnnounceTyping(ctx context.Context, userID, threadID uuid.UUID) error {
	thread, teammateIDs, err := findTeamThread(service.DB.WithContext(ctx), userID, threadID)
	if err != nil {
		return err
	}
	service.Events.Publish(ctx, api.ServerEvent{Type: api.ServerEventTypeTyping, ThreadID: &thread.ID, UserID: &userID}, teammateIDs...)
	return nil
}

// findTeamThread also returns the IDs of the team's other active members.
func findTeamThread(db *gorm.DB, userID, threadID uuid.UUID) (model.Thread, []uuid.UUID, error) {
	thread, err := model.FindAccessibleThread(db, userID, threadID)
	if err != nil {
		return model.Thread{}, nil, err
	}
	mailbox, err := model.FindAccessibleMailbox(db, userID, thread.MailboxID)
	if err != nil {
		return model.Thread{}, nil, err
	}
	if mailbox.TeamID == nil {
		return model.Thread{}, nil, apperror.New(api.ErrorCodeForbidden, "thread %s is not in a shared mailbox", threadID)
	}
	memberIDs, err := model.ListMailboxUserIDs(db, mailbox.ID)
	return thread, slices.DeleteFunc(memberIDs, func(id uuid.UUID) bool { return id == userID }), err
}
