package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/draft"
	"dunlin/server/internal/platform/sliceutil"
)

type draftHandler struct {
	drafts *draft.Service
}

func (handler draftHandler) ListDrafts(ctx context.Context, _ api.ListDraftsRequestObject) (api.ListDraftsResponseObject, error) {
	drafts, err := handler.drafts.ListDrafts(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListDrafts200JSONResponse{Items: sliceutil.Map(drafts, convertDraft)}, nil
}

func (handler draftHandler) GetDraft(ctx context.Context, request api.GetDraftRequestObject) (api.GetDraftResponseObject, error) {
	found, err := handler.drafts.GetDraft(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetDraft200JSONResponse(convertDraft(found)), nil
}

func (handler draftHandler) SaveDraft(ctx context.Context, request api.SaveDraftRequestObject) (api.SaveDraftResponseObject, error) {
	saved, err := handler.drafts.SaveDraft(ctx, getUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SaveDraft200JSONResponse(convertDraft(saved)), nil
}

func (handler draftHandler) DeleteDraft(ctx context.Context, request api.DeleteDraftRequestObject) (api.DeleteDraftResponseObject, error) {
	return api.DeleteDraft204Response{}, handler.drafts.DeleteDraft(ctx, getUserID(ctx), request.ID)
}

func (handler draftHandler) UploadDraftAttachment(ctx context.Context, request api.UploadDraftAttachmentRequestObject) (api.UploadDraftAttachmentResponseObject, error) {
	upload, err := handler.drafts.UploadAttachment(ctx, getUserID(ctx), request.ID, draft.UploadInput{
		ID:   request.AttachmentID,
		Name: request.Params.Name,
		Mime: request.Params.Mime,
		Body: request.Body,
	})
	if err != nil {
		return nil, err
	}
	return api.UploadDraftAttachment200JSONResponse(convertUpload(upload)), nil
}

func (handler draftHandler) DeleteDraftAttachment(ctx context.Context, request api.DeleteDraftAttachmentRequestObject) (api.DeleteDraftAttachmentResponseObject, error) {
	return api.DeleteDraftAttachment204Response{}, handler.drafts.DeleteAttachment(ctx, getUserID(ctx), request.ID, request.AttachmentID)
}

func (handler draftHandler) SendDraft(ctx context.Context, request api.SendDraftRequestObject) (api.SendDraftResponseObject, error) {
	queued, err := handler.drafts.QueueDraft(ctx, getUserID(ctx), request.ID, getOrZero(request.Body))
	if err != nil {
		return nil, err
	}
	return api.SendDraft200JSONResponse(convertDraft(queued)), nil
}

func (handler draftHandler) RetryDraft(ctx context.Context, request api.RetryDraftRequestObject) (api.RetryDraftResponseObject, error) {
	queued, err := handler.drafts.RetryDraft(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RetryDraft200JSONResponse(convertDraft(queued)), nil
}

func (handler draftHandler) CancelDraft(ctx context.Context, request api.CancelDraftRequestObject) (api.CancelDraftResponseObject, error) {
	cancelled, err := handler.drafts.CancelDraft(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelDraft200JSONResponse(convertDraft(cancelled)), nil
}

func convertDraft(source draft.Draft) api.Draft {
	return api.Draft{
		ID:                     source.ID,
		MailboxID:              source.MailboxID,
		ThreadID:               source.ThreadID,
		Kind:                   &source.Kind,
		Origin:                 source.Origin,
		SourceMessageID:        source.SourceMessageID,
		LastSeenMessageID:      source.LastSeenMessageID,
		ForwardedAttachmentIDs: source.ForwardedAttachmentIDs,
		FromAddress:            &source.FromAddress,
		To:                     sliceutil.Map(source.ToRecipients, convertAddress),
		Cc:                     sliceutil.Map(source.CcRecipients, convertAddress),
		Bcc:                    sliceutil.Map(source.BccRecipients, convertAddress),
		Subject:                source.Subject,
		Body:                   source.Body,
		Attachments:            append(sliceutil.Map(source.ForwardedAttachments, convertAttachment), sliceutil.Map(source.Uploads, convertUpload)...),
		SendState:              source.SendState,
		SendAt:                 source.SendAt,
		Error:                  omitZero(source.ErrorCode),
		RejectedRecipients:     source.RejectedRecipients,
		UpdatedAt:              source.UpdatedAt,
	}
}

func convertUpload(source draft.Upload) api.Attachment {
	return api.Attachment{ID: source.ID, DraftID: &source.DraftID, Name: source.Name, Mime: source.Mime, Size: source.Size}
}
