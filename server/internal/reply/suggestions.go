package reply

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/ai"
	"dunlin/server/internal/followup"
	"dunlin/server/internal/mail/quote"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/sliceutil"
)

// maxSourceTextLength bounds the time that a huge message adds to the search for details.
const maxSourceTextLength = 50_000

// Suggestion is a body that the user may pick, with what to check before sending it.
type Suggestion struct {
	Label string
	Body  string
	// UnverifiedDetails are amounts, links and addresses in neither the thread nor the instruction.
	UnverifiedDetails   []string
	UnansweredQuestions []string
}

// DraftRequest describes a new email to write.
type DraftRequest struct {
	MailboxID   uuid.UUID
	Instruction string
	Subject     string
	To          []model.Address
}

// SuggestReplies returns replies, or nudges when the last message that a person wrote is outgoing.
func (service *Service) SuggestReplies(ctx context.Context, userID, threadID uuid.UUID, instruction string) ([]Suggestion, error) {
	db := service.DB.WithContext(ctx)
	thread, err := model.FindAccessibleThread(db, userID, threadID)
	if err != nil {
		return nil, err
	}
	mailbox, err := ai.FindEnabledMailbox(db, userID, thread.MailboxID)
	if err != nil {
		return nil, err
	}
	messages, err := ai.LoadRecentMessages(db, thread.ID)
	if err != nil {
		return nil, err
	}
	messages = followup.RemoveLaterForwards(thread, messages)

	request := ai.SuggestionRequest{
		Kind:          ai.SuggestionKindReply,
		RecipientName: thread.Correspondent.Name,
		Instruction:   strings.TrimSpace(instruction),
		OpenQuestions: thread.OpenQuestions,
		Thread:        ai.BuildThread(thread.Subject, messages),
	}
	if message, isFound := followup.FindLastHumanMessage(messages); isFound && message.Direction == model.DirectionOut {
		request.Kind, request.RecipientName = ai.SuggestionKindNudge, getFirstRecipientName(message.ToRecipients)
	}
	return service.requestSuggestions(ctx, userID, mailbox, request, listSourceTexts(thread, messages))
}

// SuggestDrafts returns bodies for a new email.
func (service *Service) SuggestDrafts(ctx context.Context, userID uuid.UUID, draft DraftRequest) ([]Suggestion, error) {
	instruction := strings.TrimSpace(draft.Instruction)
	if instruction == "" {
		return nil, apperror.NewInvalidField("instruction", api.ErrorCodeRequired, "must not be blank")
	}
	mailbox, err := ai.FindEnabledMailbox(service.DB.WithContext(ctx), userID, draft.MailboxID)
	if err != nil {
		return nil, err
	}
	request := ai.SuggestionRequest{
		Kind:          ai.SuggestionKindNewEmail,
		RecipientName: getFirstRecipientName(draft.To),
		Instruction:   instruction,
		Thread:        ai.BuildThread(draft.Subject, nil),
	}
	return service.requestSuggestions(ctx, userID, mailbox, request, append(listAddresses(draft.To), draft.Subject))
}

func (service *Service) requestSuggestions(
	ctx context.Context, userID uuid.UUID, mailbox model.Mailbox, request ai.SuggestionRequest, sourceTexts []string,
) ([]Suggestion, error) {
	user, err := model.FindUser(service.DB.WithContext(ctx), userID)
	if err != nil {
		return nil, err
	}
	request.UserName, request.ToneProfile = cmp.Or(user.DisplayName, mailbox.SenderName), user.ToneProfile
	outputs, err := service.provider.SuggestReplies(ctx, request)
	if err != nil {
		return nil, service.reportModelFailure(ctx, err)
	}

	knownDetails := indexDetails(append(sourceTexts, mailbox.Address), request.Instruction)
	suggestions := make([]Suggestion, len(outputs))
	for index, output := range outputs {
		suggestions[index] = Suggestion{
			Label:               output.Label,
			Body:                output.Body,
			UnverifiedDetails:   knownDetails.listUnverified(output.Body),
			UnansweredQuestions: listUnansweredQuestions(request, output),
		}
	}
	return suggestions, nil
}

// listUnansweredQuestions is empty for a nudge, whose open questions are the user's own.
func listUnansweredQuestions(request ai.SuggestionRequest, suggestion ai.Suggestion) []string {
	questions := []string{}
	for index, question := range request.OpenQuestions {
		if request.Kind == ai.SuggestionKindReply && !suggestion.IsQuestionAnswered[index] {
			questions = append(questions, question)
		}
	}
	return questions
}

// listSourceTexts returns what the user can see in the thread, quoted history included.
func listSourceTexts(thread model.Thread, messages []model.Message) []string {
	texts := append(listAddresses(thread.Participants), thread.Subject)
	for _, message := range messages {
		texts = append(texts, ai.KeepPrefix(quote.GetVisibleText(message.BodyText, message.BodyHTML), maxSourceTextLength))
	}
	return texts
}

func listAddresses(parties []model.Address) []string {
	return sliceutil.Map(parties, func(party model.Address) string { return party.Address })
}

func getFirstRecipientName(recipients []model.Address) string {
	if len(recipients) == 0 {
		return ""
	}
	return recipients[0].Name
}
