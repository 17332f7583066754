package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/mailbox"
	"dunlin/server/internal/model"
)

type mailboxHandler struct {
	mailboxes *mailbox.Service
}

func (handler mailboxHandler) ListMailboxes(ctx context.Context, _ api.ListMailboxesRequestObject) (api.ListMailboxesResponseObject, error) {
	views, err := handler.mailboxes.ListMailboxes(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListMailboxes200JSONResponse{Items: convertAll(views, convertMailbox)}, nil
}

func (handler mailboxHandler) CreateMailbox(ctx context.Context, request api.CreateMailboxRequestObject) (api.CreateMailboxResponseObject, error) {
	body := request.Body
	view, err := handler.mailboxes.CreateMailbox(ctx, getUserID(ctx), body.TeamID, body.Address, api.ConnectionSettings{
		Username:     body.Username,
		Password:     body.Password,
		IMAPHost:     body.IMAPHost,
		IMAPPort:     body.IMAPPort,
		UseTLS:       body.UseTLS,
		SMTPUsername: body.SMTPUsername,
		SMTPHost:     body.SMTPHost,
		SMTPPort:     body.SMTPPort,
		SMTPUseTLS:   body.SMTPUseTLS,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateMailbox200JSONResponse(convertMailbox(view)), nil
}

func (handler mailboxHandler) UpdateMailbox(ctx context.Context, request api.UpdateMailboxRequestObject) (api.UpdateMailboxResponseObject, error) {
	view, err := handler.mailboxes.UpdateMailbox(ctx, getUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateMailbox200JSONResponse(convertMailbox(view)), nil
}

func (handler mailboxHandler) ReconnectMailbox(ctx context.Context, request api.ReconnectMailboxRequestObject) (api.ReconnectMailboxResponseObject, error) {
	view, err := handler.mailboxes.ReconnectMailbox(ctx, getUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReconnectMailbox200JSONResponse(convertMailbox(view)), nil
}

func (handler mailboxHandler) DeleteMailbox(ctx context.Context, request api.DeleteMailboxRequestObject) (api.DeleteMailboxResponseObject, error) {
	return api.DeleteMailbox204Response{}, handler.mailboxes.RemoveMailbox(ctx, getUserID(ctx), request.ID)
}

func (handler mailboxHandler) RequestSync(ctx context.Context, _ api.RequestSyncRequestObject) (api.RequestSyncResponseObject, error) {
	return api.RequestSync204Response{}, handler.mailboxes.RequestSync(ctx, getUserID(ctx))
}

func convertMailbox(view mailbox.View) api.Mailbox {
	converted := api.Mailbox{
		ID:            view.ID,
		OwnerUserID:   view.OwnerUserID,
		TeamID:        view.TeamID,
		Provider:      api.MailboxProvider(view.Provider),
		Address:       view.Address,
		Label:         view.Label,
		SenderName:    omitZero(view.SenderName),
		Signature:     omitZero(view.Signature),
		Aliases:       append([]string{}, view.Aliases...),
		AIEnabled:     view.AIEnabled,
		CanSend:       view.CanSend,
		CanManage:     view.CanManage,
		IMAPHost:      &view.IMAP.Host,
		IMAPPort:      &view.IMAP.Port,
		UseTLS:        view.IMAP.UseTLS,
		SMTPHost:      &view.SMTP.Host,
		SMTPPort:      &view.SMTP.Port,
		SMTPUseTLS:    &view.SMTP.UseTLS,
		SyncState:     api.SyncState(view.SyncState),
		SyncErrorCode: omitZero(api.ErrorCode(view.SyncErrorCode)),
		LastSyncAt:    view.LastSyncAt,
	}
	if view.CanManage {
		converted.Username, converted.SMTPUsername = omitZero(view.IMAP.Username), omitZero(view.SMTP.Username)
	}
	if view.SyncState == model.SyncStateSyncing && view.TotalCount > 0 {
		converted.SyncProgress = &api.SyncProgress{SyncedCount: view.SyncedCount, TotalCount: view.TotalCount}
	}
	return converted
}
