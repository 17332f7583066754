package httpapi

import (
	"time"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/thread"
)

func convertThread(source model.Thread) api.Thread {
	return api.Thread{
		ID:                    source.ID,
		MailboxID:             source.MailboxID,
		Subject:               source.Subject,
		Correspondent:         convertAddress(source.Correspondent),
		Participants:          sliceutil.Map(source.Participants, convertAddress),
		Snippet:               source.Snippet,
		LastMessageID:         source.LastMessageID,
		LastMessageAt:         source.LastMessageAt,
		IsLastMessageOutgoing: omitZero(source.IsLastMessageOutgoing),
		MessageCount:          source.MessageCount,
		HasAttachments:        source.HasAttachments,
		HasOutgoing:           source.HasOutgoing,
		IsRead:                source.IsRead,
		Status:                api.ThreadStatus(source.Status),
		SnoozeUntil:           source.SnoozeUntil,
		ReturnedAt:            getReturnTime(source),
		AssigneeUserID:        source.AssigneeUserID,
		Category:              api.Category(source.Category),
		Priority:              api.Priority(source.Priority),
		IsCategoryManual:      source.IsCategoryManual,
		IsPriorityManual:      source.IsPriorityManual,
		IsPriorityFromRule:    omitZero(source.IsPriorityFromRule),
		PriorityReason:        omitZero(source.PriorityReason),
		Summary:               omitZero(source.Summary),
		SummaryLang:           omitZero(source.SummaryLang),
		OpenQuestions:         append([]string{}, source.OpenQuestions...),
		TriageState:           api.TriageState(source.TriageState),
		FollowUpState:         api.FollowUpState(source.FollowUpState),
		FollowUpSince:         source.FollowUpSince,
		FollowUpSnoozeUntil:   source.FollowUpSnoozeUntil,
	}
}

func getReturnTime(source model.Thread) *time.Time {
	if source.ListedAt.After(source.LastMessageAt) {
		return source.ReturnedAt
	}
	return nil
}

// convertThreadDetail copies each field, because the generator flattens allOf into a new struct.
func convertThreadDetail(source thread.Detail) api.ThreadDetail {
	base := convertThread(source.Thread)
	return api.ThreadDetail{
		Messages:       sliceutil.Map(source.Messages, convertMessage),
		CanUnsubscribe: source.CanUnsubscribe,

		ID:                    base.ID,
		MailboxID:             base.MailboxID,
		Subject:               base.Subject,
		Correspondent:         base.Correspondent,
		Participants:          base.Participants,
		Snippet:               base.Snippet,
		LastMessageID:         base.LastMessageID,
		LastMessageAt:         base.LastMessageAt,
		IsLastMessageOutgoing: base.IsLastMessageOutgoing,
		MessageCount:          base.MessageCount,
		HasAttachments:        base.HasAttachments,
		HasOutgoing:           base.HasOutgoing,
		IsRead:                base.IsRead,
		Status:                base.Status,
		SnoozeUntil:           base.SnoozeUntil,
		ReturnedAt:            base.ReturnedAt,
		AssigneeUserID:        base.AssigneeUserID,
		Category:              base.Category,
		Priority:              base.Priority,
		IsCategoryManual:      base.IsCategoryManual,
		IsPriorityManual:      base.IsPriorityManual,
		IsPriorityFromRule:    base.IsPriorityFromRule,
		PriorityReason:        base.PriorityReason,
		Summary:               base.Summary,
		SummaryLang:           base.SummaryLang,
		OpenQuestions:         base.OpenQuestions,
		TriageState:           base.TriageState,
		FollowUpState:         base.FollowUpState,
		FollowUpSince:         base.FollowUpSince,
		FollowUpSnoozeUntil:   base.FollowUpSnoozeUntil,
	}
}

func convertMessage(source thread.Message) api.Message {
	return api.Message{
		ID:                source.ID,
		ThreadID:          source.ThreadID,
		ProviderMessageID: omitZero(source.ProviderMessageID),
		DraftID:           source.DraftID,
		From:              convertAddress(source.Sender),
		To:                sliceutil.Map(source.ToRecipients, convertAddress),
		Cc:                sliceutil.Map(source.CcRecipients, convertAddress),
		ReplyTo:           sliceutil.Map(source.ReplyTo, convertAddress),
		Subject:           source.Subject,
		SentAt:            source.SentAt,
		Direction:         api.MessageDirection(source.Direction),
		IsRead:            source.IsRead,
		IsAutomatic:       source.IsAutomatic,
		Snippet:           source.Snippet,
		BodyText:          source.BodyText,
		NewText:           omitZero(source.Body.NewText),
		BodyHTML:          source.Body.HTML,
		IsPlainText:       source.BodyHTML == "",
		HasQuotedHistory:  source.Body.HasQuotedHistory,
		HasRemoteImages:   source.Body.HasRemoteImages,
		HasOwnColors:      source.Body.HasOwnColors,
		TrackerCount:      source.Body.TrackerCount,
		Notice:            omitZero(api.MessageNotice(source.Notice)),
		BouncedRecipients: source.BouncedRecipients,
		Attachments:       sliceutil.Map(source.Attachments, convertAttachment),
	}
}

func convertAttachment(source model.Attachment) api.Attachment {
	return api.Attachment{ID: source.ID, MessageID: &source.MessageID, Name: source.Name, Mime: source.Mime, Size: source.Size}
}

func convertAddress(source model.Address) api.Address {
	return api.Address{Name: omitZero(source.Name), Address: source.Address}
}
