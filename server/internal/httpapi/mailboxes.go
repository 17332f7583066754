package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/mailbox"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

type mailboxHandler struct {
	mailboxes *mailbox.Service
}

func (handler mailboxHandler) ListMailboxes(ctx context.Context, _ api.ListMailboxesRequestObject) (api.ListMailboxesResponseObject, error) {
	views, err := handler.mailboxes.ListMailboxes(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListMailboxes200JSONResponse{Items: sliceutil.Map(views, convertMailbox)}, nil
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

func convertMailbox(source mailbox.View) api.Mailbox {
	converted := api.Mailbox{
		ID:                source.ID,
		OwnerUserID:       source.OwnerUserID,
		TeamID:            source.TeamID,
		ConnectedByUserID: source.ConnectedBy,
		Provider:          api.MailboxProvider(source.Provider),
		Address:           source.Address,
		Label:             source.Label,
		SenderName:        omitZero(source.SenderName),
		Signature:         omitZero(source.Signature),
		Aliases:           append([]string{}, source.Aliases...),
		AIEnabled:         source.AIEnabled,
		CanSend:           source.CanSend,
		CanManage:         source.CanManage,
		IMAPHost:          &source.IMAP.Host,
		IMAPPort:          &source.IMAP.Port,
		UseTLS:            source.IMAP.UseTLS,
		SMTPHost:          &source.SMTP.Host,
		SMTPPort:          &source.SMTP.Port,
		SMTPUseTLS:        &source.SMTP.UseTLS,
		SyncState:         api.SyncState(source.SyncState),
		SyncErrorCode:     omitZero(api.ErrorCode(source.SyncErrorCode)),
		LastSyncAt:        source.LastSyncAt,
	}
	if source.CanManage {
		converted.Username, converted.SMTPUsername = omitZero(source.IMAP.Username), omitZero(source.SMTP.Username)
	}
	if source.SyncState == model.SyncStateSyncing && source.TotalCount > 0 {
		converted.SyncProgress = &api.SyncProgress{SyncedCount: source.SyncedCount, TotalCount: source.TotalCount}
	}
	return converted
}
