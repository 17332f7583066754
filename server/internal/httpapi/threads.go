package httpapi

import (
	"context"
	"mime"

	"dunlin/server/api"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/thread"
)

type threadHandler struct {
	threads *thread.Service
}

func (handler threadHandler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	page, err := handler.threads.ListThreads(ctx, getUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListThreads200JSONResponse{Items: sliceutil.Map(page.Threads, convertThread), NextCursor: omitZero(page.NextCursor)}, nil
}

func (handler threadHandler) GetThreadCounts(ctx context.Context, request api.GetThreadCountsRequestObject) (api.GetThreadCountsResponseObject, error) {
	counts, err := handler.threads.CountThreads(ctx, getUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.GetThreadCounts200JSONResponse(counts), nil
}

func (handler threadHandler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	detail, err := handler.threads.GetThread(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetThread200JSONResponse(convertThreadDetail(detail)), nil
}

func (handler threadHandler) UpdateThread(ctx context.Context, request api.UpdateThreadRequestObject) (api.UpdateThreadResponseObject, error) {
	updatedThread, err := handler.threads.UpdateThread(ctx, getUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateThread200JSONResponse(convertThread(updatedThread)), nil
}

func (handler threadHandler) UnsubscribeFromThread(ctx context.Context, request api.UnsubscribeFromThreadRequestObject) (api.UnsubscribeFromThreadResponseObject, error) {
	result, err := handler.threads.Unsubscribe(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.UnsubscribeFromThread200JSONResponse(result), nil
}

func (handler threadHandler) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	attachment, content, err := handler.threads.OpenAttachment(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": attachment.Name})
	// The generated response closes Body.
	return api.DownloadAttachment200ApplicationOctetStreamResponse{
		Body:          content,
		ContentLength: attachment.Size,
		Headers:       api.DownloadAttachment200ResponseHeaders{ContentDisposition: disposition},
	}, nil
}
