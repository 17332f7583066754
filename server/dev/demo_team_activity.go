package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"dunlin/server/api"
	"dunlin/server/internal/app"
	"dunlin/server/internal/model"
)

const (
	demoSyncTimeout      = time.Minute
	demoSyncPollInterval = 200 * time.Millisecond
)

type demoTeam struct {
	id, adminID, memberID uuid.UUID
}

// addTeamActivity assigns and comments on the shared mailbox's threads once they have synced.
func addTeamActivity(ctx context.Context, server *app.App, team demoTeam) error {
	ctx, cancel := context.WithTimeout(ctx, demoSyncTimeout)
	defer cancel()
	refund, refundErr := assignSyncedThread(ctx, server, team, "Rechnung 2041 doppelt", team.memberID)
	signage, signageErr := assignSyncedThread(ctx, server, team, "Signage for the new lobby", team.memberID)
	_, proofsErr := assignSyncedThread(ctx, server, team, "Proofs ready for sign-off", team.adminID)
	if err := errors.Join(refundErr, signageErr, proofsErr); err != nil {
		return err
	}

	_, questionErr := server.Services.Comments.CreateComment(ctx, team.adminID, refund.ID, api.CommentInput{
		Text: "@Theo can you check if the second charge went through?",
	})
	_, answerErr := server.Services.Comments.CreateComment(ctx, team.memberID, refund.ID, api.CommentInput{
		Text: "It did. I’ve started the refund and will let him know.",
	})
	_, noteErr := server.Services.Contacts.UpdateContact(ctx, team.adminID, signage.MailboxID, signage.Correspondent.Address, api.ContactUpdate{
		Organization: new("Fernway Hotels"),
		Note:         new("Prefers calls before noon. Invoices go to her finance team."),
	})
	return errors.Join(questionErr, answerErr, noteErr)
}

func assignSyncedThread(ctx context.Context, server *app.App, team demoTeam, query string, assigneeID uuid.UUID) (model.Thread, error) {
	threads := server.Services.Threads
	for {
		page, err := threads.ListThreads(ctx, team.adminID, api.ListThreadsParams{TeamID: &team.id, Query: &query})
		if err != nil {
			return model.Thread{}, fmt.Errorf("find demo thread %q: %w", query, err)
		}
		if len(page.Threads) > 0 {
			return threads.UpdateThread(ctx, team.adminID, page.Threads[0].ID, api.ThreadUpdate{AssigneeUserID: nullable.NewNullableWithValue(assigneeID)})
		}
		time.Sleep(demoSyncPollInterval)
	}
}
